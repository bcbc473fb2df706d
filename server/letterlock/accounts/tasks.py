from celery import shared_task
from sqlalchemy import delete

from letterlock.accounts.models import ReservedLocalPart
from letterlock.clock import get_current_time
from letterlock.database import db, transaction


@shared_task
def delete_expired_reservations() -> None:
    with transaction():
        db.session.execute(delete(ReservedLocalPart).where(ReservedLocalPart.expires_at <= get_current_time()))
