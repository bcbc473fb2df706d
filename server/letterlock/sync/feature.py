from letterlock.feature import Feature
from letterlock.sync import commands, routes
from letterlock.sync.change_log import CHANGE_EVENT, SYNC_REQUIRED_EVENT
from letterlock.sync.schemas import ChangeEvent

feature = Feature(
    blueprint=routes.blueprint,
    server_events={CHANGE_EVENT: ChangeEvent, SYNC_REQUIRED_EVENT: None},
    commands=(commands.finish_restore,),
)
