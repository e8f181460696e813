"""Index incident statuses"""

from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    index_name = "ix_incidents_site_id_status_severity"
    with op.get_context().autocommit_block():
        # An interrupted run leaves an invalid index.
        op.drop_index(index_name, if_exists=True, postgresql_concurrently=True)
        op.create_index(
            index_name, "incidents", ["site_id", "status", "severity"], postgresql_concurrently=True
        )
