"""Create the fingerprints of inbound mail that is stored but not acknowledged."""

import sqlalchemy as sa
from alembic import op

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    op.create_table(
        "unacknowledged_mail",
        sa.Column("fingerprint", sa.LargeBinary(), primary_key=True),
        sa.Column("stored_at", sa.DateTime(timezone=True), nullable=False),
    )


def downgrade() -> None:
    op.drop_table("unacknowledged_mail")
