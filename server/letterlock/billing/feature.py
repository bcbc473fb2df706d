from letterlock.billing import commands, routes
from letterlock.billing.schemas import SubscriptionEntity
from letterlock.billing.service import SUBSCRIPTION_ENTITY_TYPE, load_subscription_entities
from letterlock.feature import Feature, SyncEntity

feature = Feature(
    blueprint=routes.blueprint,
    sync_entities=(SyncEntity(SUBSCRIPTION_ENTITY_TYPE, SubscriptionEntity, load_subscription_entities),),
    commands=(commands.print_new_codes,),
)
