from datetime import timedelta

from letterlock.deletion import commands, routes, tasks
from letterlock.feature import Feature

feature = Feature(
    blueprint=routes.blueprint,
    periodic_tasks={tasks.purge_due_accounts: timedelta(minutes=10)},
    commands=(commands.delete_account,),
)
