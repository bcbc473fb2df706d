"""Row locks on accounts. Quota and sequence numbers change only under them."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import select

from letterlock.accounts.models import Account
from letterlock.database import db, match_any_parameter
from letterlock.errors import NotFoundError

# Every writer locks in id order, which rules out deadlocks. `key_share` selects FOR NO KEY UPDATE,
# which does not block the foreign-key checks of other transactions.
LOCK_ACCOUNTS = (
    select(Account)
    .where(match_any_parameter(Account.id, "account_ids"))
    .order_by(Account.id)
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)


def lock_accounts(account_ids: Iterable[UUID]) -> dict[UUID, Account]:
    """Lock and reload the accounts that still exist. Pass every account that the transaction changes in one call."""
    return {account.id: account for account in db.session.scalars(LOCK_ACCOUNTS, {"account_ids": list(account_ids)})}


def lock_account(account_id: UUID) -> Account:
    account = lock_accounts([account_id]).get(account_id)
    if account is None:
        raise NotFoundError("The account does not exist.")
    return account
