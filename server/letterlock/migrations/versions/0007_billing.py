"""Create the billing tables."""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.create_table(
        "subscriptions",
        sa.Column("account_id", sa.Uuid(), sa.ForeignKey("accounts.id", ondelete="CASCADE"), primary_key=True),
        sa.Column("product_id", sa.Text(), nullable=False),
        sa.Column("gb", sa.Integer(), nullable=False),
        sa.Column("months", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "prepaid_codes",
        sa.Column("code_hash", sa.LargeBinary(), primary_key=True),
        sa.Column("product_id", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "redemptions",
        sa.Column("receipt_hash", sa.LargeBinary(), primary_key=True),
        sa.Column("purchase_id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), sa.ForeignKey("accounts.id", ondelete="SET NULL"), index=True),
    )


def downgrade() -> None:
    op.drop_table("redemptions")
    op.drop_table("prepaid_codes")
    op.drop_table("subscriptions")
