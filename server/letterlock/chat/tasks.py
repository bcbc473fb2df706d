from celery import shared_task
from sqlalchemy import select

from letterlock.chat.models import ChatMessage, Conversation, Payload
from letterlock.chat.payloads import delete_payloads
from letterlock.clock import get_current_time
from letterlock.database import db, transaction

BATCH_CONVERSATION_COUNT = 20


@shared_task
def delete_expired_payloads() -> None:
    """Delete the payloads whose self-destruct timer has ended. Nothing is logged, because each device runs its own timer."""
    is_expired = Payload.expires_at <= get_current_time()
    lock_next_batch = (
        select(Conversation.id)
        .where(Conversation.id.in_(select(ChatMessage.conversation_id).join(Payload).where(is_expired)))
        .order_by(Conversation.id)
        .limit(BATCH_CONVERSATION_COUNT)
        .with_for_update(key_share=True)
    )
    while True:
        with transaction():
            conversation_ids = db.session.scalars(lock_next_batch).all()
            if not conversation_ids:
                return
            delete_payloads(
                is_expired, Payload.message_id == ChatMessage.id, ChatMessage.conversation_id.in_(conversation_ids)
            )
