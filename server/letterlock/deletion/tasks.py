import logging

from celery import shared_task

from letterlock.deletion.service import list_due_account_ids, purge_account

logger = logging.getLogger(__name__)


@shared_task
def purge_due_accounts() -> None:
    for account_id in list_due_account_ids():
        try:
            purge_account(account_id)
        except Exception:
            # One failing account must not delay the others. The next run retries it.
            logger.exception("account purge failed")
