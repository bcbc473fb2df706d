"""Sends messages and typing events. Concurrent sends share one transaction of four statements, for any group size."""

from collections import defaultdict
from typing import NamedTuple, TypeAlias
from uuid import UUID

from sqlalchemy import Text, bindparam, func, select, text
from sqlalchemy.orm import aliased

from letterlock.accounts.addresses import build_address
from letterlock.accounts.models import Account
from letterlock.accounts.plans import PLAN_COLUMNS, require_capacity
from letterlock.batching import Batcher
from letterlock.chat.conversations import activate_direct_conversation
from letterlock.chat.errors import NotAMemberError
from letterlock.chat.membership import IS_ACTIVE_MEMBER
from letterlock.chat.message_schemas import (
    ChatMessageEntity,
    SendMessageRequest,
    SendMessageResult,
    TypingEvent,
    TypingRequest,
)
from letterlock.chat.models import ChatMessage, Conversation, ConversationType, Member
from letterlock.chat.payloads import MESSAGE_ENTITY_TYPE, attach_payload, compute_expiry
from letterlock.clock import get_current_time
from letterlock.contacts.models import BlockedAddress
from letterlock.context import get_settings
from letterlock.database import AnyRow, db, encode_json_parameter, match_any_parameter, transaction
from letterlock.errors import NotFoundError, ServiceError
from letterlock.media.models import MediaPurpose
from letterlock.media.references import add_media_references, lock_readable_media
from letterlock.realtime import AccountEvent, emit_events
from letterlock.sync.change_log import Change, record_changes

NEW_MESSAGE_EVENT = "message:new"
TYPING_EVENT = "typing:changed"

MemberRows: TypeAlias = dict[UUID, AnyRow]

LOCK_CONVERSATIONS = (
    select(Conversation.id, Conversation.type, Conversation.last_position)
    .where(match_any_parameter(Conversation.id, "conversation_ids"))
    .order_by(Conversation.id)
    .with_for_update(key_share=True)
)

Sender = aliased(Account, name="sender")
SELECT_BLOCKED_SENDER_IDS = select(Sender.id).where(
    match_any_parameter(Sender.id, "sender_ids"),
    BlockedAddress.owner_id == Member.account_id,
    BlockedAddress.address == Sender.username + "@" + bindparam("mail_domain", type_=Text),
)
# Separate from the lock: a statement that waited for a lock would still read the members from before the wait.
SELECT_MEMBERS = (
    select(
        Member.conversation_id,
        Member.account_id,
        Member.is_request,
        func.array(SELECT_BLOCKED_SENDER_IDS.scalar_subquery()).label("blocked_sender_ids"),
        Account.username,
        Account.public_key,
        Account.signing_public_key,
        *PLAN_COLUMNS,
    )
    .join_from(Member, Account, Account.id == Member.account_id)
    .where(match_any_parameter(Member.conversation_id, "conversation_ids"), IS_ACTIVE_MEMBER)
)

INSERT_MESSAGES = text("""
    WITH messages AS (
        INSERT INTO chat_messages SELECT * FROM json_populate_recordset(CAST(NULL AS chat_messages), :messages)
        RETURNING conversation_id, position
    ), payloads AS (
        INSERT INTO chat_payloads SELECT * FROM json_populate_recordset(CAST(NULL AS chat_payloads), :payloads)
    )
    UPDATE conversations SET last_position = (SELECT max(position) FROM messages WHERE conversation_id = conversations.id)
    WHERE id = ANY(ARRAY(SELECT conversation_id FROM messages))
""")


class Submission(NamedTuple):
    sender_id: UUID
    request: SendMessageRequest


class Delivery(NamedTuple):
    sender_id: UUID
    message: ChatMessageEntity
    # By account id.
    copies: dict[UUID, ChatMessageEntity]


def send_message(sender_id: UUID, request: SendMessageRequest) -> SendMessageResult:
    try:
        return SendMessageResult.model_validate(_message_batcher.process_item(Submission(sender_id, request)))
    except ServiceError:
        # A repeated send always fails, on the primary key at the latest. Looking for it only now saves a query per send.
        message = db.session.scalar(select(ChatMessage).filter_by(id=request.id, sender_id=sender_id))
        if message is None:
            raise
        return SendMessageResult.model_validate(message)


def relay_typing(sender_id: UUID, request: TypingRequest) -> None:
    """A member who has not accepted the conversation neither sends nor receives typing events."""
    members = _load_members([request.conversation_id], [sender_id])[request.conversation_id]
    _require_member(request.conversation_id, sender_id, members)
    if members.pop(sender_id).is_request:
        return
    event_json = TypingEvent(account_id=sender_id, **dict(request)).model_dump_json()
    emit_events(
        AccountEvent(member.account_id, TYPING_EVENT, event_json)
        for member in members.values()
        if not member.is_request and sender_id not in member.blocked_sender_ids
    )


def store_messages(submissions: list[Submission]) -> list[ChatMessageEntity]:
    """Store all `submissions` in their order, or none of them."""
    with transaction():
        deliveries, changes = _prepare_deliveries(submissions)
        _insert_deliveries(deliveries)
        changes += [
            Change(account_id, MESSAGE_ENTITY_TYPE, copy.id, copy, NEW_MESSAGE_EVENT)
            for delivery in deliveries
            for account_id, copy in delivery.copies.items()
        ]
        record_changes(changes)
        for sender_id, message, copies in deliveries:
            lock_readable_media(sender_id, MediaPurpose.CHAT, message.media_keys)
            readers = [(account_id, message.id) for account_id, copy in copies.items() if copy.payloads]
            add_media_references(message.media_keys, readers)
    return [delivery.message for delivery in deliveries]


_message_batcher = Batcher(store_messages)


def _prepare_deliveries(submissions: list[Submission]) -> tuple[list[Delivery], list[Change]]:
    """Lock the conversations and check each submission. The changes show new direct conversations to their recipients."""
    conversation_ids = [submission.request.conversation_id for submission in submissions]
    conversations = db.session.connection().execute(LOCK_CONVERSATIONS, {"conversation_ids": conversation_ids}).all()
    last_positions = {conversation.id: conversation.last_position for conversation in conversations}
    direct_ids = {conversation.id for conversation in conversations if conversation.type is ConversationType.DIRECT}
    members_by_conversation = _load_members(list(last_positions), [submission.sender_id for submission in submissions])

    deliveries, changes = [], []
    for sender_id, request in submissions:
        conversation_id = request.conversation_id
        members = members_by_conversation[conversation_id]
        _require_member(conversation_id, sender_id, members)
        require_capacity(members[sender_id])
        if conversation_id in direct_ids and last_positions[conversation_id] == 0:
            changes += activate_direct_conversation(conversation_id, sender_id)
        last_positions[conversation_id] += 1
        message = _build_message(request, members[sender_id], last_positions[conversation_id])
        deliveries.append(Delivery(sender_id, message, _build_copies(message, sender_id, members)))
    return deliveries, changes


def _load_members(conversation_ids: list[UUID], sender_ids: list[UUID]) -> defaultdict[UUID, MemberRows]:
    parameters = {"conversation_ids": conversation_ids, "sender_ids": sender_ids, "mail_domain": get_settings().mail_domain}
    members_by_conversation: defaultdict[UUID, MemberRows] = defaultdict(dict)
    for member in db.session.connection().execute(SELECT_MEMBERS, parameters).all():
        members_by_conversation[member.conversation_id][member.account_id] = member
    return members_by_conversation


def _require_member(conversation_id: UUID, account_id: UUID, members: MemberRows) -> None:
    if account_id not in members:
        is_former_member = db.session.get(Member, (conversation_id, account_id)) is not None
        raise NotAMemberError if is_former_member else NotFoundError


def _build_message(request: SendMessageRequest, sender: AnyRow, position: int) -> ChatMessageEntity:
    return ChatMessageEntity(
        **dict(request),
        position=position,
        sent_at=get_current_time(),
        sender_id=sender.account_id,
        sender_address=build_address(sender.username),
        sender_public_key=sender.public_key,
        sender_signing_public_key=sender.signing_public_key,
    )


def _build_copies(message: ChatMessageEntity, sender_id: UUID, members: MemberRows) -> dict[UUID, ChatMessageEntity]:
    """Return each account's copy. Payloads for non-members, and for members who blocked the sender, are discarded."""
    copies = {
        account_id: attach_payload(message, account_id, enc_session_key, expires_at=None)
        for account_id, enc_session_key in message.payloads.items()
        if account_id != sender_id and account_id in members and sender_id not in members[account_id].blocked_sender_ids
    }
    sender_key = None if message.view_once else message.payloads.get(sender_id)
    # Sending counts as the sender's read, so the sender's timer starts now.
    copies[sender_id] = attach_payload(
        message, sender_id, sender_key, compute_expiry(message.sent_at, message.expires_after_sec)
    )
    return copies


def _insert_deliveries(deliveries: list[Delivery]) -> None:
    # Each column takes the field of the same name, and is NULL without one.
    messages = [dict(delivery.message) for delivery in deliveries]
    payloads = [
        {
            "message_id": copy.id,
            "account_id": account_id,
            "enc_session_key": copy.payloads.get(account_id),
            "expires_at": copy.expires_at,
        }
        for delivery in deliveries
        for account_id, copy in delivery.copies.items()
    ]
    parameters = {"messages": encode_json_parameter(messages), "payloads": encode_json_parameter(payloads)}
    db.session.connection().execute(INSERT_MESSAGES, parameters)
