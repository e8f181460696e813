"""Index ping positions"""

from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    # By default vacuum waits for the table to grow by a fifth, which takes weeks on a large one.
    op.execute("""
        ALTER TABLE location_pings SET (
            autovacuum_vacuum_insert_scale_factor = 0, autovacuum_vacuum_insert_threshold = 10000
        )
    """)
    # A blocked ping would hold a connection that an SOS needs, so no statement blocks writes.
    with op.get_context().autocommit_block():
        # An interrupted run leaves an invalid index.
        op.drop_index("ix_location_pings_trail", if_exists=True, postgresql_concurrently=True)
        op.create_index(
            "ix_location_pings_trail",
            "location_pings",
            ["shift_id", "at"],
            postgresql_include=["lat", "lng", "accuracy_m"],
            postgresql_concurrently=True,
        )
        op.drop_index("ix_location_pings_shift_id_at", if_exists=True, postgresql_concurrently=True)
