"""Row locks on accounts. Quota and sequence numbers change only under them."""

from collections.abc import Iterable, Mapping
from uuid import UUID

from sqlalchemy import select, text

from letterlock.accounts.models import Account
from letterlock.database import db, encode_json_parameter, match_any_parameter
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

ADD_USED_BYTES = text("""
    WITH locked AS (SELECT id FROM accounts WHERE id = ANY(CAST(:account_ids AS uuid[])) ORDER BY id FOR NO KEY UPDATE)
    UPDATE accounts SET used_bytes = used_bytes + CAST(CAST(:sizes AS jsonb) -> CAST(locked.id AS text) AS bigint)
    FROM locked WHERE accounts.id = locked.id
    RETURNING accounts.*
""")
CHARGE_ACCOUNTS = select(Account).from_statement(ADD_USED_BYTES).execution_options(populate_existing=True)


def lock_accounts(account_ids: Iterable[UUID]) -> dict[UUID, Account]:
    """Lock and reload the accounts that still exist. Pass every account that the transaction changes in one call."""
    return {account.id: account for account in db.session.scalars(LOCK_ACCOUNTS, {"account_ids": list(account_ids)})}


def charge_accounts(size_bytes_by_account: Mapping[UUID, int]) -> dict[UUID, Account]:
    """`lock_accounts`, which in the same statement adds to each account's `used_bytes`."""
    parameters = {"account_ids": list(size_bytes_by_account), "sizes": encode_json_parameter(size_bytes_by_account)}
    return {account.id: account for account in db.session.scalars(CHARGE_ACCOUNTS, parameters)}


def lock_account(account_id: UUID) -> Account:
    account = lock_accounts([account_id]).get(account_id)
    if account is None:
        raise NotFoundError("The account does not exist.")
    return account
