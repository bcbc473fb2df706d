from collections import defaultdict
from uuid import UUID

from celery import shared_task
from sqlalchemy import ColumnElement, select

from letterlock.clock import get_current_time
from letterlock.database import db
from letterlock.mail.models import MailMessage
from letterlock.mail.schemas import MAX_BATCH_SIZE
from letterlock.mail.service import delete_mail


@shared_task
def purge_trash_and_spam() -> None:
    is_due = MailMessage.purge_at <= get_current_time()
    while mail_ids_by_account := _find_batch(is_due):
        for account_id, mail_ids in mail_ids_by_account.items():
            # `is_due` is checked again under the account's lock, because the user can have restored a message since.
            delete_mail(account_id, mail_ids, is_due)


def _find_batch(condition: ColumnElement[bool]) -> dict[UUID, list[UUID]]:
    mail_ids_by_account = defaultdict(list)
    for account_id, mail_id in db.session.execute(
        select(MailMessage.account_id, MailMessage.id).where(condition).limit(MAX_BATCH_SIZE)
    ):
        mail_ids_by_account[account_id].append(mail_id)
    return mail_ids_by_account
