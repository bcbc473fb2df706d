from datetime import timedelta

from letterlock.feature import Feature
from letterlock.media import commands, routes, tasks
from letterlock.media.references import release_account_media

feature = Feature(
    blueprint=routes.blueprint,
    periodic_tasks={tasks.clean_up_media: timedelta(minutes=1)},
    commands=(commands.run_orphan_deletion,),
    purge_account=release_account_media,
)
