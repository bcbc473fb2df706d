"""Record who added each group member."""

import sqlalchemy as sa
from alembic import op

revision = "0011"
down_revision = "0010"


def upgrade() -> None:
    op.add_column("members", sa.Column("added_by", sa.Uuid(), nullable=True))
    op.create_foreign_key(op.f("fk_members_added_by"), "members", "accounts", ["added_by"], ["id"], ondelete="SET NULL")
    op.create_index(op.f("ix_members_added_by"), "members", ["added_by"])


def downgrade() -> None:
    op.drop_column("members", "added_by")
