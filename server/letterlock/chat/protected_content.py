"""View-once claims, and notices of screen captures of view-once and timed messages."""

from uuid import UUID

from sqlalchemy import select

from letterlock.chat.errors import AlreadyViewedError
from letterlock.chat.message_schemas import CaptureNoticeEntity, CaptureReport
from letterlock.chat.models import CaptureNotice, ChatMessage, Payload, Receipt, ReceiptState
from letterlock.chat.payloads import build_message_changes, derive_child_id, lock_message
from letterlock.chat.receipts import add_receipt, build_receipt_changes
from letterlock.clock import get_current_time
from letterlock.database import db, transaction
from letterlock.errors import ValidationFailedError
from letterlock.media.models import MediaPurpose
from letterlock.media.references import release_media
from letterlock.sync.change_log import Change, record_changes

CAPTURE_NOTICE_ENTITY_TYPE = "captureNotice"


def claim_view_once(account_id: UUID, session_id: UUID, message_id: UUID) -> None:
    """Delete the account's wrapped key. Only the claiming session may repeat the claim, in case its response was lost."""
    with transaction():
        message, _ = lock_message(account_id, message_id)
        if not message.view_once:
            raise ValidationFailedError("message_id is not a view-once message.")
        payload = db.session.get(Payload, (message_id, account_id))
        if payload and payload.claim_session_id == session_id:
            return
        if payload is None or payload.enc_session_key is None:
            raise AlreadyViewedError
        payload.enc_session_key = None
        payload.claim_session_id = session_id
        record_changes([*build_message_changes(message, [payload]), *_mark_viewed(account_id, message)])
        release_media(MediaPurpose.CHAT, [message_id], account_id)


def report_capture(account_id: UUID, report: CaptureReport) -> None:
    """Notify the message's sender, at most once per message and account."""
    with transaction():
        message, _ = lock_message(account_id, report.message_id)
        if not message.view_once and not message.expires_after_sec:
            raise ValidationFailedError("messageId is neither a view-once nor a timed message.")
        notice_id = derive_child_id(message.id, account_id)
        is_reported = db.session.get(CaptureNotice, notice_id) is not None
        if is_reported or message.sender_id is None or message.sender_id == account_id:
            return
        notice = CaptureNotice(id=notice_id, message_id=message.id, account_id=account_id, captured_at=get_current_time())
        db.session.add(notice)
        entity = _build_notice_entity(notice, message.conversation_id)
        record_changes([Change(message.sender_id, CAPTURE_NOTICE_ENTITY_TYPE, notice_id, entity)])


def load_capture_notice_entities(account_id: UUID, notice_ids: list[UUID]) -> dict[UUID, CaptureNoticeEntity]:
    rows = db.session.execute(
        select(CaptureNotice, ChatMessage.conversation_id)
        .join_from(CaptureNotice, ChatMessage)
        .where(CaptureNotice.id.in_(notice_ids), ChatMessage.sender_id == account_id)
    )
    return {notice.id: _build_notice_entity(notice, conversation_id) for notice, conversation_id in rows}


def _mark_viewed(account_id: UUID, message: ChatMessage) -> list[Change]:
    """The sender learns of the view together with the read receipt, and so not at all if the read is private."""
    receipt = db.session.get(Receipt, derive_child_id(message.id, account_id))
    changes_sender_view = receipt is None or receipt.state is ReceiptState.READ
    receipt = receipt or add_receipt(message.id, account_id)
    receipt.viewed_at = get_current_time()
    return build_receipt_changes(receipt, message, [message.sender_id]) if changes_sender_view else []


def _build_notice_entity(notice: CaptureNotice, conversation_id: UUID) -> CaptureNoticeEntity:
    return CaptureNoticeEntity(
        id=notice.id,
        message_id=notice.message_id,
        conversation_id=conversation_id,
        account_id=notice.account_id,
        captured_at=notice.captured_at,
    )
