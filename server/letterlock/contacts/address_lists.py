"""The contact list and the block list. Both sync entry by entry, and the last write wins."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import func, select

from letterlock.accounts.locking import lock_account
from letterlock.contacts.models import AddressEntry, BlockedAddress, Contact
from letterlock.contacts.schemas import BlockedAddressEntity, ContactEntity
from letterlock.database import db, transaction
from letterlock.errors import ConflictError
from letterlock.schemas import Schema
from letterlock.sync.change_log import Change, record_changes

MAX_ENTRY_COUNT = 5_000


class AddressListFullError(ConflictError):
    code = "address_list_full"
    message = f"An address list holds at most {MAX_ENTRY_COUNT} entries."


@dataclass(frozen=True)
class AddressList:
    model: type[AddressEntry]
    entity_type: str
    entity_schema: type[Schema]


CONTACTS = AddressList(Contact, "contact", ContactEntity)
BLOCKED_ADDRESSES = AddressList(BlockedAddress, "blockedAddress", BlockedAddressEntity)


def put_entry(address_list: AddressList, owner_id: UUID, entry_id: UUID, request: Schema) -> None:
    model = address_list.model
    with transaction():
        lock_account(owner_id)
        count_other_entries = select(func.count()).where(model.owner_id == owner_id, model.id != entry_id)
        if db.session.execute(count_other_entries).scalar_one() >= MAX_ENTRY_COUNT:
            raise AddressListFullError(details={"limit": MAX_ENTRY_COUNT})
        entry = db.session.merge(model(owner_id=owner_id, id=entry_id, **dict(request)))
        entity = address_list.entity_schema.model_validate(entry)
        record_changes([Change(owner_id, address_list.entity_type, entry_id, entity)])


def delete_entry(address_list: AddressList, owner_id: UUID, entry_id: UUID) -> None:
    with transaction():
        lock_account(owner_id)
        if entry := db.session.get(address_list.model, {"owner_id": owner_id, "id": entry_id}):
            db.session.delete(entry)
            record_changes([Change(owner_id, address_list.entity_type, entry_id, None)])


def load_entry_entities(address_list: AddressList, owner_id: UUID, entry_ids: list[UUID]) -> dict[UUID, Schema]:
    model = address_list.model
    entries = db.session.scalars(select(model).where(model.owner_id == owner_id, model.id.in_(entry_ids)))
    return {entry.id: address_list.entity_schema.model_validate(entry) for entry in entries}
