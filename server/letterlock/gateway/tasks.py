from datetime import timedelta
from uuid import UUID

from celery import shared_task
from sqlalchemy import delete, select

from letterlock.clock import get_current_time
from letterlock.database import db, queue_task, transaction
from letterlock.gateway.models import OutboundMail, UnacknowledgedMail
from letterlock.gateway.relay import attempt_delivery

DUE_BATCH_SIZE = 2000
# Three days of our own retries, then the five days after which most relays stop retrying, and a margin.
BOUNCE_PERIOD = timedelta(days=10)
# As long as most senders retry.
FINGERPRINT_LIFETIME = timedelta(days=5)


@shared_task
def relay_mail(outbound_id: str) -> None:
    attempt_delivery(UUID(outbound_id))


@shared_task
def queue_due_mail() -> None:
    """Queue retries, and any attempt that a crash or Redis lost. The lease makes a duplicate task harmless."""
    is_due = OutboundMail.next_attempt_at <= get_current_time()
    select_due_ids = select(OutboundMail.id).where(is_due).order_by(OutboundMail.next_attempt_at).limit(DUE_BATCH_SIZE)
    with transaction():
        for outbound_id in db.session.scalars(select_due_ids):
            queue_task(relay_mail, str(outbound_id))


@shared_task
def delete_finished_mail() -> None:
    is_past_bounce_period = OutboundMail.created_at < get_current_time() - BOUNCE_PERIOD
    with transaction():
        db.session.execute(delete(OutboundMail).where(OutboundMail.next_attempt_at.is_(None), is_past_bounce_period))


@shared_task
def delete_expired_fingerprints() -> None:
    is_expired = UnacknowledgedMail.stored_at < get_current_time() - FINGERPRINT_LIFETIME
    with transaction():
        db.session.execute(delete(UnacknowledgedMail).where(is_expired))
