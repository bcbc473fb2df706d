"""Edits and deletions of stored messages."""

from uuid import UUID

from sqlalchemy import select

from letterlock.chat.membership import require_active
from letterlock.chat.message_schemas import DeleteMessageRequest, EditMessageRequest
from letterlock.chat.models import ChatMessage, Payload
from letterlock.chat.payloads import (
    MESSAGE_ENTITY_TYPE,
    build_message_changes,
    delete_payloads,
    erase_messages,
    is_payload_unexpired,
    list_audience_payloads,
    lock_message,
)
from letterlock.clock import get_current_time
from letterlock.database import db, transaction
from letterlock.errors import ForbiddenError
from letterlock.media.models import MediaPurpose
from letterlock.media.references import release_media
from letterlock.sync.change_log import Change, record_changes


def edit_message(account_id: UUID, request: EditMessageRequest) -> None:
    """An edit of a deleted message is ignored, and so is one whose `revision_number` is not the highest."""
    with transaction():
        message = _lock_own_message(account_id, request.message_id)
        if message.view_once or message.expires_after_sec:
            raise ForbiddenError("A timed or view-once message cannot be edited.")
        if message.deleted or request.revision_number <= message.edit_revision_number:
            return
        message.enc_edit = request.enc_edit
        message.edit_revision_number = request.revision_number
        message.edited_at = get_current_time()
        record_changes(build_message_changes(message, list_audience_payloads(message, message.sender_address)))


def delete_message(account_id: UUID, request: DeleteMessageRequest) -> None:
    with transaction():
        if request.scope == "everyone":
            _delete_for_everyone(account_id, request.message_id)
        else:
            _delete_for_account(account_id, request.message_id)


def _delete_for_everyone(account_id: UUID, message_id: UUID) -> None:
    message = _lock_own_message(account_id, message_id)
    erase_messages(ChatMessage.id == message_id)
    payloads = db.session.scalars(select(Payload).where(Payload.message_id == message_id, is_payload_unexpired())).all()
    for payload in payloads:
        payload.enc_session_key = None
    record_changes(build_message_changes(message, payloads))
    release_media(MediaPurpose.CHAT, [message_id])


def _delete_for_account(account_id: UUID, message_id: UUID) -> None:
    lock_message(account_id, message_id)
    record_changes([Change(account_id, MESSAGE_ENTITY_TYPE, message_id, None)])
    delete_payloads(Payload.account_id == account_id, Payload.message_id == message_id)


def _lock_own_message(account_id: UUID, message_id: UUID) -> ChatMessage:
    message, member = lock_message(account_id, message_id)
    require_active(member)
    if message.sender_id != account_id:
        raise ForbiddenError("Only the sender can edit a message or delete it for everyone.")
    return message
