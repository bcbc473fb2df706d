"""Sends messages and typing events. This is the hot path: a send is four prebuilt Core statements for any group size."""

from typing import Any, TypeAlias
from uuid import UUID

from sqlalchemy import Row, Text, bindparam, exists, select, text
from sqlalchemy.orm import aliased

from letterlock.accounts.addresses import build_address
from letterlock.accounts.models import Account
from letterlock.accounts.plans import PLAN_COLUMNS, require_capacity
from letterlock.chat.conversations import introduce_direct_conversation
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
from letterlock.database import db, transaction
from letterlock.errors import NotFoundError, ServiceError
from letterlock.media.models import MediaPurpose
from letterlock.media.references import add_media_references, lock_readable_media
from letterlock.realtime import emit_to_accounts
from letterlock.sync.change_log import Change, record_changes

NEW_MESSAGE_EVENT = "message:new"
TYPING_EVENT = "typing:changed"

MemberRows: TypeAlias = "dict[UUID, Row[*tuple[Any, ...]]]"

LOCK_CONVERSATION = (
    select(Conversation.type, Conversation.last_position)
    .where(Conversation.id == bindparam("conversation_id"))
    .with_for_update(key_share=True)
)

Sender = aliased(Account, name="sender")
HAS_BLOCKED_SENDER = exists().where(
    Sender.id == bindparam("sender_id"),
    BlockedAddress.owner_id == Member.account_id,
    BlockedAddress.address == Sender.username + "@" + bindparam("mail_domain", type_=Text),
)
# Separate from the lock: a statement that waited for a lock would still read the members from before the wait.
SELECT_MEMBERS = (
    select(
        Member.account_id,
        Member.is_request,
        HAS_BLOCKED_SENDER.label("has_blocked_sender"),
        Account.username,
        Account.public_key,
        Account.signing_public_key,
        *PLAN_COLUMNS,
    )
    .join_from(Member, Account)
    .where(Member.conversation_id == bindparam("conversation_id"), IS_ACTIVE_MEMBER)
)

INSERT_MESSAGE = text("""
    WITH advanced_conversation AS (
        UPDATE conversations SET last_position = :position WHERE id = :conversation_id
    ), inserted_message AS (
        INSERT INTO chat_messages (
            id, conversation_id, position, sender_id, sender_address, sender_public_key, sender_signing_public_key, kind,
            envelope_id, enc_body, media_keys, expires_after_sec, view_once, sent_at, deleted, edit_revision_number
        ) VALUES (
            :id, :conversation_id, :position, :sender_id, :sender_address, :sender_public_key, :sender_signing_public_key,
            :kind, :envelope_id, :enc_body, CAST(:media_keys AS uuid[]), :expires_after_sec, :view_once, :sent_at, false, 0
        )
    )
    INSERT INTO chat_payloads (message_id, account_id, enc_session_key, expires_at)
    SELECT :id, *
    FROM unnest(CAST(:account_ids AS uuid[]), CAST(:enc_session_keys AS bytea[]), CAST(:expiry_times AS timestamptz[]))
""")


def send_message(sender_id: UUID, request: SendMessageRequest) -> SendMessageResult:
    try:
        with transaction():
            return SendMessageResult.model_validate(_store_message(sender_id, request))
    except ServiceError:
        # A repeated send always fails, on the primary key at the latest. Looking for it only now saves a query per send.
        message = db.session.scalar(select(ChatMessage).filter_by(id=request.id, sender_id=sender_id))
        if message is None:
            raise
        return SendMessageResult.model_validate(message)


def relay_typing(sender_id: UUID, request: TypingRequest) -> None:
    """A member who has not accepted the conversation neither sends nor receives typing events."""
    members = _load_members(request.conversation_id, sender_id)
    if members.pop(sender_id).is_request:
        return
    recipient_ids = [
        member.account_id for member in members.values() if not (member.is_request or member.has_blocked_sender)
    ]
    emit_to_accounts(recipient_ids, TYPING_EVENT, TypingEvent(account_id=sender_id, **dict(request)))


def _store_message(sender_id: UUID, request: SendMessageRequest) -> ChatMessageEntity:
    conversation = db.session.connection().execute(LOCK_CONVERSATION, {"conversation_id": request.conversation_id}).first()
    if conversation is None:
        raise NotFoundError
    members = _load_members(request.conversation_id, sender_id)
    sender = members[sender_id]
    require_capacity(sender)
    changes = []
    if conversation.type is ConversationType.DIRECT and conversation.last_position == 0:
        changes = introduce_direct_conversation(request.conversation_id, sender_id)

    message = ChatMessageEntity(
        **dict(request),
        position=conversation.last_position + 1,
        sent_at=get_current_time(),
        sender_id=sender_id,
        sender_address=build_address(sender.username),
        sender_public_key=sender.public_key,
        sender_signing_public_key=sender.signing_public_key,
    )
    copies = _build_copies(message, sender_id, members)
    _insert_message(message, copies)
    changes += [
        Change(account_id, MESSAGE_ENTITY_TYPE, copy.id, copy, NEW_MESSAGE_EVENT) for account_id, copy in copies.items()
    ]
    record_changes(changes)
    lock_readable_media(sender_id, MediaPurpose.CHAT, message.media_keys)
    add_media_references(message.media_keys, [(account_id, copy.id) for account_id, copy in copies.items() if copy.payloads])
    return message


def _load_members(conversation_id: UUID, sender_id: UUID) -> MemberRows:
    parameters = {"conversation_id": conversation_id, "sender_id": sender_id, "mail_domain": get_settings().mail_domain}
    members = {row.account_id: row for row in db.session.connection().execute(SELECT_MEMBERS, parameters)}
    if sender_id not in members:
        is_former_member = db.session.get(Member, (conversation_id, sender_id)) is not None
        raise NotAMemberError if is_former_member else NotFoundError
    return members


def _build_copies(message: ChatMessageEntity, sender_id: UUID, members: MemberRows) -> dict[UUID, ChatMessageEntity]:
    """Return each account's copy. Payloads for non-members, and for members who blocked the sender, are discarded."""
    copies = {
        account_id: attach_payload(message, account_id, enc_session_key, expires_at=None)
        for account_id, enc_session_key in message.payloads.items()
        if account_id != sender_id and account_id in members and not members[account_id].has_blocked_sender
    }
    sender_key = None if message.view_once else message.payloads.get(sender_id)
    # Sending counts as the sender's read, so the sender's timer starts now.
    copies[sender_id] = attach_payload(
        message, sender_id, sender_key, compute_expiry(message.sent_at, message.expires_after_sec)
    )
    return copies


def _insert_message(message: ChatMessageEntity, copies: dict[UUID, ChatMessageEntity]) -> None:
    parameters = {
        **dict(message),
        "kind": message.kind.value,
        "account_ids": list(copies),
        "enc_session_keys": [copy.payloads.get(account_id) for account_id, copy in copies.items()],
        "expiry_times": [copy.expires_at for copy in copies.values()],
    }
    db.session.connection().execute(INSERT_MESSAGE, parameters)
