from datetime import timedelta

from letterlock.accounts import routes, tasks
from letterlock.accounts.changes import ACCOUNT_ENTITY_TYPE, load_account_entities
from letterlock.accounts.schemas import AccountEntity
from letterlock.feature import Feature, SyncEntity

feature = Feature(
    blueprint=routes.blueprint,
    public_endpoints=(routes.check_availability, routes.sign_up, routes.get_kdf_parameters, routes.log_in),
    sync_entities=(SyncEntity(ACCOUNT_ENTITY_TYPE, AccountEntity, load_account_entities),),
    periodic_tasks={tasks.delete_expired_reservations: timedelta(hours=1)},
)
