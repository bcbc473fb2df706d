from functools import partial

from letterlock.contacts import routes
from letterlock.contacts.address_lists import BLOCKED_ADDRESSES, CONTACTS, load_entry_entities
from letterlock.contacts.privacy import PRIVACY_ENTITY_TYPE, load_privacy_entities
from letterlock.contacts.schemas import BlockedAddressEntity, ContactEntity, PrivacySettingsEntity
from letterlock.feature import Feature, SyncEntity

feature = Feature(
    blueprint=routes.blueprint,
    sync_entities=(
        SyncEntity(CONTACTS.entity_type, ContactEntity, partial(load_entry_entities, CONTACTS)),
        SyncEntity(BLOCKED_ADDRESSES.entity_type, BlockedAddressEntity, partial(load_entry_entities, BLOCKED_ADDRESSES)),
        SyncEntity(PRIVACY_ENTITY_TYPE, PrivacySettingsEntity, load_privacy_entities),
    ),
)
