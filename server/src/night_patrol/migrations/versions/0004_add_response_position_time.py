"""Add the time of a quick response's position"""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.add_column(
        "emergency_responses", sa.Column("position_at", sa.DateTime(timezone=True), nullable=True)
    )
