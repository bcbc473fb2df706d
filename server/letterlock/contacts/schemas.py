from typing import Annotated
from uuid import UUID

from letterlock.contacts.models import Audience
from letterlock.schemas import Address, Binary, PublicKey, Schema, limit_size
from letterlock.units import KIB

MAX_CONTACT_DETAILS_BYTES = 4 * KIB


class ContactRequest(Schema):
    address: Address
    public_key: PublicKey | None = None
    enc_details: Annotated[Binary, limit_size(MAX_CONTACT_DETAILS_BYTES)]


class ContactEntity(Schema):
    id: UUID
    address: str
    public_key: Binary | None
    enc_details: Binary


class BlockRequest(Schema):
    address: Address


class BlockedAddressEntity(Schema):
    id: UUID
    address: str


class PrivacyRequest(Schema):
    who_can_message: Audience | None = None
    who_can_add_to_groups: Audience | None = None
    biometric_lock: bool | None = None


class PrivacySettingsEntity(Schema):
    who_can_message: Audience
    who_can_add_to_groups: Audience
    biometric_lock: bool
