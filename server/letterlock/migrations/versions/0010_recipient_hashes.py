"""Add the hashes by which a bounce is matched to the recipients of outbound mail."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0010"
down_revision = "0009"


def upgrade() -> None:
    op.add_column(
        "outbound_mail", sa.Column("recipient_hashes", postgresql.ARRAY(sa.Text()), nullable=False, server_default="{}")
    )


def downgrade() -> None:
    op.drop_column("outbound_mail", "recipient_hashes")
