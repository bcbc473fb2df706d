from datetime import timedelta

from letterlock.feature import Feature
from letterlock.gateway import commands, tasks
from letterlock.gateway.outbound import delete_account_spool

feature = Feature(
    commands=(commands.run_gateway, commands.print_dns_records),
    periodic_tasks={
        tasks.queue_due_mail: timedelta(seconds=30),
        tasks.delete_finished_mail: timedelta(hours=1),
        tasks.delete_expired_fingerprints: timedelta(hours=1),
    },
    purge_account=delete_account_spool,
)
