"""Privacy settings, and what they decide about a sender."""

from collections.abc import Collection
from enum import Enum, auto
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import QueryableAttribute

from letterlock.accounts.locking import lock_account
from letterlock.contacts.blocking import get_blocking_account_ids
from letterlock.contacts.models import Audience, Contact, PrivacySettings
from letterlock.contacts.schemas import PrivacyRequest, PrivacySettingsEntity
from letterlock.database import db, transaction
from letterlock.sync.change_log import Change, record_changes

PRIVACY_ENTITY_TYPE = "privacySettings"


class Consent(Enum):
    GRANTED = auto()
    # The sender is allowed but is not a contact, so the conversation starts as a message request.
    PENDING = auto()
    REFUSED = auto()


def update_privacy_settings(account_id: UUID, request: PrivacyRequest) -> PrivacySettingsEntity:
    changed_fields = request.model_dump(by_alias=False, exclude_none=True)
    with transaction():
        lock_account(account_id)
        settings = db.session.merge(PrivacySettings(account_id=account_id, **changed_fields))
        db.session.flush()
        entity = PrivacySettingsEntity.model_validate(settings)
        record_changes([Change(account_id, PRIVACY_ENTITY_TYPE, account_id, entity)])
    return entity


def load_privacy_entities(account_id: UUID, _entity_ids: list[UUID]) -> dict[UUID, PrivacySettingsEntity]:
    return {account_id: PrivacySettingsEntity.model_validate(db.session.get_one(PrivacySettings, account_id))}


def get_consents(
    setting: QueryableAttribute[Audience], account_ids: Collection[UUID], sender_address: str
) -> dict[UUID, Consent]:
    """Evaluate `setting`, a column of `PrivacySettings`, for each account. A block is indistinguishable from `nobody`."""
    select_audiences = select(PrivacySettings.account_id, setting).where(PrivacySettings.account_id.in_(account_ids))
    audiences = dict(db.session.execute(select_audiences).all())
    select_contact_owners = select(Contact.owner_id).where(
        Contact.owner_id.in_(account_ids), Contact.address == sender_address
    )
    contact_owner_ids = set(db.session.scalars(select_contact_owners))
    blocking_account_ids = get_blocking_account_ids(account_ids, sender_address)

    def decide_consent(account_id: UUID) -> Consent:
        audience = audiences.get(account_id, Audience.EVERYONE)
        if account_id in blocking_account_ids or audience is Audience.NOBODY:
            return Consent.REFUSED
        if account_id in contact_owner_ids:
            return Consent.GRANTED
        return Consent.PENDING if audience is Audience.EVERYONE else Consent.REFUSED

    return {account_id: decide_consent(account_id) for account_id in account_ids}
