"""The account as a synced entity."""

from uuid import UUID

from letterlock.accounts.addresses import build_address
from letterlock.accounts.models import Account
from letterlock.accounts.plans import get_plan
from letterlock.accounts.schemas import AccountEntity
from letterlock.database import db
from letterlock.sync.change_log import Change

ACCOUNT_ENTITY_TYPE = "account"


def build_account_entity(account: Account) -> AccountEntity:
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


def build_account_change(account: Account) -> Change:
    return Change(account.id, ACCOUNT_ENTITY_TYPE, account.id, build_account_entity(account))


def load_account_entities(account_id: UUID, _entity_ids: list[UUID]) -> dict[UUID, AccountEntity]:
    return {account_id: build_account_entity(db.session.get_one(Account, account_id))}
