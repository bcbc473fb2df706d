"""Create the contacts tables."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "contacts",
        sa.Column("public_key", sa.LargeBinary(), nullable=True),
        sa.Column("enc_details", sa.LargeBinary(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(["owner_id"], ["accounts.id"], name=op.f("fk_contacts_owner_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("owner_id", "id", name=op.f("pk_contacts")),
        sa.UniqueConstraint("owner_id", "address", name=op.f("uq_contacts_owner_id_address")),
    )
    op.create_table(
        "blocked_addresses",
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["accounts.id"], name=op.f("fk_blocked_addresses_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("owner_id", "id", name=op.f("pk_blocked_addresses")),
        sa.UniqueConstraint("owner_id", "address", name=op.f("uq_blocked_addresses_owner_id_address")),
    )
    op.create_table(
        "privacy_settings",
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("who_can_message", sa.String(32), nullable=False),
        sa.Column("who_can_add_to_groups", sa.String(32), nullable=False),
        sa.Column("biometric_lock", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_privacy_settings_account_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("account_id", name=op.f("pk_privacy_settings")),
    )


def downgrade() -> None:
    op.drop_table("privacy_settings")
    op.drop_table("blocked_addresses")
    op.drop_table("contacts")
