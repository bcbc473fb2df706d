from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import bindparam, select

from letterlock.contacts.models import BlockedAddress
from letterlock.database import db, match_any_parameter

SELECT_BLOCKING_ACCOUNT_IDS = select(BlockedAddress.owner_id).where(
    match_any_parameter(BlockedAddress.owner_id, "account_ids"), BlockedAddress.address == bindparam("address")
)


def get_blocking_account_ids(account_ids: Iterable[UUID], sender_address: str) -> set[UUID]:
    """Return those of `account_ids` that have blocked `sender_address`, in any letter case."""
    parameters = {"account_ids": list(account_ids), "address": sender_address.lower()}
    return set(db.session.scalars(SELECT_BLOCKING_ACCOUNT_IDS, parameters))
