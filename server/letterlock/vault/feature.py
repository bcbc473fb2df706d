from letterlock.feature import Feature, SyncEntity
from letterlock.vault import routes
from letterlock.vault.items import VAULT_ITEM_ENTITY_TYPE, load_item_entities
from letterlock.vault.keys import VAULT_KEY_ENTITY_TYPE, load_key_entities
from letterlock.vault.schemas import VaultItemEntity, VaultKeyEntity

feature = Feature(
    blueprint=routes.blueprint,
    sync_entities=(
        SyncEntity(VAULT_KEY_ENTITY_TYPE, VaultKeyEntity, load_key_entities),
        SyncEntity(VAULT_ITEM_ENTITY_TYPE, VaultItemEntity, load_item_entities),
    ),
)
