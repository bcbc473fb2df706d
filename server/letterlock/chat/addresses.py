from collections.abc import Iterable
from uuid import UUID

from letterlock.accounts.addresses import build_address, resolve_addresses
from letterlock.accounts.models import Account
from letterlock.database import db


def resolve_chat_addresses(addresses: Iterable[str]) -> dict[str, UUID]:
    """Return account ids by address. An alias is omitted like an unknown address, since a chat would reveal its owner."""
    mailboxes = resolve_addresses(addresses)
    return {address: mailbox.account_id for address, mailbox in mailboxes.items() if mailbox.alias_id is None}


def get_account_address(account_id: UUID) -> str:
    return build_address(db.session.get_one(Account, account_id).username)
