"""Delivery and read receipts. A read also starts the reader's self-destruct timer."""

from uuid import UUID

from sqlalchemy import bindparam, or_, select
from sqlalchemy.orm import load_only

from letterlock.chat.membership import lock_membership
from letterlock.chat.message_schemas import DeliveryReceiptRequest, ReadReceiptRequest, ReceiptEntity
from letterlock.chat.models import ChatMessage, MemberState, Payload, Receipt, ReceiptState
from letterlock.chat.payloads import compute_expiry, derive_child_id
from letterlock.clock import get_current_time
from letterlock.database import db, match_any_parameter, transaction
from letterlock.sync.change_log import Change, record_changes

RECEIPT_ENTITY_TYPE = "receipt"
RECEIPT_EVENTS = {ReceiptState.DELIVERED: "receipt:delivered", ReceiptState.READ: "receipt:read"}

SELECT_RECEIVED_MESSAGES = (
    select(ChatMessage, Payload, Receipt)
    .join_from(Payload, ChatMessage)
    .outerjoin(Receipt, (Receipt.message_id == ChatMessage.id) & (Receipt.account_id == Payload.account_id))
    .where(
        Payload.account_id == bindparam("account_id"),
        match_any_parameter(Payload.message_id, "message_ids"),
        ChatMessage.conversation_id == bindparam("conversation_id"),
        ChatMessage.sender_id.is_distinct_from(Payload.account_id),
    )
    .options(load_only(ChatMessage.conversation_id, ChatMessage.sender_id, ChatMessage.expires_after_sec))
)


def record_deliveries(account_id: UUID, request: DeliveryReceiptRequest) -> None:
    with transaction():
        _, member = lock_membership(account_id, request.conversation_id)
        if member.state is not MemberState.ACTIVE:
            return
        changes = []
        for message, _, receipt in _load_received_messages(account_id, request):
            if receipt is None:
                changes += build_receipt_changes(add_receipt(message.id, account_id), message, [message.sender_id])
        record_changes(changes)


def record_reads(account_id: UUID, request: ReadReceiptRequest) -> None:
    with transaction():
        _, member = lock_membership(account_id, request.conversation_id)
        is_active = member.state is MemberState.ACTIVE
        is_shared_with_sender = is_active and not member.is_request and not request.is_private
        read_at = get_current_time()
        changes = []
        for message, payload, stored_receipt in _load_received_messages(account_id, request):
            receipt = stored_receipt or add_receipt(message.id, account_id)
            previous_values = (receipt.read_at, receipt.state)
            receipt.read_at = receipt.read_at or read_at
            payload.expires_at = compute_expiry(receipt.read_at, message.expires_after_sec)
            if is_shared_with_sender and receipt.state is ReceiptState.DELIVERED:
                receipt.state, receipt.at = ReceiptState.READ, read_at
            if (receipt.read_at, receipt.state) != previous_values:
                # Any event for a private read, even one with an unchanged state, would reveal the read to the sender.
                changes_sender_view = is_shared_with_sender or (is_active and stored_receipt is None)
                changes += build_receipt_changes(
                    receipt, message, [account_id, message.sender_id if changes_sender_view else None]
                )
        record_changes(changes)


def add_receipt(message_id: UUID, account_id: UUID) -> Receipt:
    receipt = Receipt(
        id=derive_child_id(message_id, account_id),
        message_id=message_id,
        account_id=account_id,
        state=ReceiptState.DELIVERED,
        at=get_current_time(),
    )
    db.session.add(receipt)
    return receipt


def build_receipt_changes(receipt: Receipt, message: ChatMessage, viewer_ids: list[UUID | None]) -> list[Change]:
    """None in `viewer_ids` is skipped, so that a caller can pass the `sender_id` of a deleted account."""
    entities = {
        viewer_id: _build_entity(receipt, message.conversation_id, viewer_id) for viewer_id in viewer_ids if viewer_id
    }
    return [
        Change(viewer_id, RECEIPT_ENTITY_TYPE, receipt.id, entity, RECEIPT_EVENTS[entity.state])
        for viewer_id, entity in entities.items()
    ]


def load_receipt_entities(account_id: UUID, receipt_ids: list[UUID]) -> dict[UUID, ReceiptEntity]:
    rows = db.session.execute(
        select(Receipt, ChatMessage.conversation_id)
        .join_from(Receipt, ChatMessage)
        .where(Receipt.id.in_(receipt_ids), or_(Receipt.account_id == account_id, ChatMessage.sender_id == account_id))
    )
    return {receipt.id: _build_entity(receipt, conversation_id, account_id) for receipt, conversation_id in rows}


def _load_received_messages(
    account_id: UUID, request: DeliveryReceiptRequest
) -> list[tuple[ChatMessage, Payload, Receipt | None]]:
    """Ids of messages that the account sent, or of which it has no copy, are ignored."""
    parameters = {"account_id": account_id, "conversation_id": request.conversation_id, "message_ids": request.message_ids}
    rows = db.session.execute(SELECT_RECEIVED_MESSAGES, parameters)
    return [(message, payload, receipt) for message, payload, receipt in rows]


def _build_entity(receipt: Receipt, conversation_id: UUID, viewer_id: UUID) -> ReceiptEntity:
    own_read_at = receipt.read_at if viewer_id == receipt.account_id else None
    state = ReceiptState.READ if own_read_at else receipt.state
    return ReceiptEntity(
        id=receipt.id,
        message_id=receipt.message_id,
        conversation_id=conversation_id,
        account_id=receipt.account_id,
        state=state,
        at=own_read_at or receipt.at,
        viewed_at=receipt.viewed_at if state is ReceiptState.READ else None,
    )
