from letterlock.aliases import routes
from letterlock.aliases.changes import ALIAS_ENTITY_TYPE, load_alias_entities
from letterlock.aliases.schemas import AliasEntity
from letterlock.feature import Feature, SyncEntity

feature = Feature(
    blueprint=routes.blueprint,
    sync_entities=(SyncEntity(ALIAS_ENTITY_TYPE, AliasEntity, load_alias_entities),),
)
