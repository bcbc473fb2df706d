"""The account as a synced entity."""

from uuid import UUID

from letterlock.accounts.addresses import build_address
from letterlock.accounts.models import Account
from letterlock.accounts.plans import PLAN_COLUMNS, get_plan
from letterlock.accounts.schemas import AccountEntity
from letterlock.database import AnyRow, db
from letterlock.sync.change_log import Change

ACCOUNT_ENTITY_TYPE = "account"
# A row with these columns can be passed instead of an `Account`.
ACCOUNT_ENTITY_COLUMNS = (
    Account.id,
    Account.username,
    Account.vault_bytes,
    Account.totp_enabled,
    Account.created_at,
    *PLAN_COLUMNS,
)


def build_account_entity(account: "Account | AnyRow") -> AccountEntity:
    return AccountEntity(
        id=account.id,
        username=account.username,
        address=build_address(account.username),
        plan=get_plan(account),
        quota_bytes=account.quota_bytes,
        used_bytes=account.used_bytes,
        vault_bytes=account.vault_bytes,
        trial_ends_at=account.trial_ends_at,
        plan_expires_at=account.plan_expires_at,
        totp_enabled=account.totp_enabled,
        created_at=account.created_at,
    )


def build_account_change(account: "Account | AnyRow") -> Change:
    return Change(account.id, ACCOUNT_ENTITY_TYPE, account.id, build_account_entity(account))


def load_account_entities(account_id: UUID, _entity_ids: list[UUID]) -> dict[UUID, AccountEntity]:
    return {account_id: build_account_entity(db.session.get_one(Account, account_id))}
