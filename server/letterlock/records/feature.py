from letterlock.feature import Feature, SyncEntity
from letterlock.records import routes
from letterlock.records.schemas import RecordEntity
from letterlock.records.service import RECORD_ENTITY_TYPE, load_record_entities

feature = Feature(
    blueprint=routes.blueprint,
    sync_entities=(SyncEntity(RECORD_ENTITY_TYPE, RecordEntity, load_record_entities),),
)
