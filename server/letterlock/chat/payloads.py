"""Each account's copy of a message: access to it, its sync entity, and its deletion."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID, uuid5

from sqlalchemy import ColumnElement, and_, delete, exists, or_, select, update

from letterlock.chat.membership import IS_ACTIVE_MEMBER, lock_membership
from letterlock.chat.message_schemas import ChatMessageEntity
from letterlock.chat.models import ChatMessage, Member, Payload, Reaction
from letterlock.clock import get_current_time
from letterlock.contacts.blocking import get_blocking_account_ids
from letterlock.database import db, match_any
from letterlock.errors import NotFoundError
from letterlock.media.models import MediaPurpose, MediaReference
from letterlock.media.references import release_media
from letterlock.sync.change_log import Change

MESSAGE_ENTITY_TYPE = "chatMessage"


def derive_child_id(message_id: UUID, account_id: UUID) -> UUID:
    """Return the id of the account's only receipt, reaction or capture notice for the message."""
    return uuid5(message_id, str(account_id))


def compute_expiry(read_at: datetime, expires_after_sec: int | None) -> datetime | None:
    return read_at + timedelta(seconds=expires_after_sec) if expires_after_sec else None


def is_payload_unexpired() -> ColumnElement[bool]:
    """Expiry holds by the clock, however late the deletion task runs."""
    return or_(Payload.expires_at.is_(None), Payload.expires_at > get_current_time())


def lock_message(account_id: UUID, message_id: UUID) -> tuple[ChatMessage, Member]:
    """Lock the message's conversation, and return the message with the account's current or former membership."""
    conversation_id = db.session.scalar(select(ChatMessage.conversation_id).where(ChatMessage.id == message_id))
    if conversation_id is None:
        raise NotFoundError
    _, member = lock_membership(account_id, conversation_id)
    return db.session.get_one(ChatMessage, message_id), member


def list_audience_payloads(message: ChatMessage, author_address: str) -> list[Payload]:
    """Return the payloads of the current members who have not blocked the author of an edit or a reaction."""
    payloads = db.session.scalars(
        select(Payload)
        .join(Member, and_(Member.conversation_id == message.conversation_id, Member.account_id == Payload.account_id))
        .where(Payload.message_id == message.id, is_payload_unexpired(), IS_ACTIVE_MEMBER)
    ).all()
    blocking_account_ids = get_blocking_account_ids((payload.account_id for payload in payloads), author_address)
    return [payload for payload in payloads if payload.account_id not in blocking_account_ids]


def build_message_changes(message: ChatMessage, payloads: Sequence[Payload]) -> list[Change]:
    return [
        Change(payload.account_id, MESSAGE_ENTITY_TYPE, message.id, _build_entity(message, payload)) for payload in payloads
    ]


def load_message_entities(account_id: UUID, message_ids: list[UUID]) -> dict[UUID, ChatMessageEntity]:
    rows = db.session.execute(
        select(ChatMessage, Payload, Member.departed_at < ChatMessage.edited_at)
        .join_from(Payload, ChatMessage)
        .join(Member, and_(Member.conversation_id == ChatMessage.conversation_id, Member.account_id == account_id))
        .where(Payload.account_id == account_id, Payload.message_id.in_(message_ids), is_payload_unexpired())
    )
    entities = {}
    for message, payload, is_edited_after_departure in rows:
        entity = _build_entity(message, payload)
        if is_edited_after_departure:
            entity = entity.model_copy(update={"enc_edit": None, "edit_revision_number": 0, "edited_at": None})
        entities[message.id] = entity
    return entities


def delete_payloads(*conditions: ColumnElement[bool]) -> None:
    """Delete payloads and their media references, and erase the messages that no account holds any more.

    The caller has locked their conversations and has already logged its changes, because accounts are locked before media.
    """
    deleted_rows = db.session.execute(
        delete(Payload).where(*conditions).returning(Payload.account_id, Payload.message_id)
    ).all()
    message_ids_by_account = defaultdict(list)
    for account_id, message_id in deleted_rows:
        message_ids_by_account[account_id].append(message_id)
    for account_id, message_ids in message_ids_by_account.items():
        release_media(MediaPurpose.CHAT, message_ids, account_id)
    has_payload = exists().where(Payload.message_id == ChatMessage.id)
    erase_messages(match_any(ChatMessage.id, {row.message_id for row in deleted_rows}), ~has_payload)


def release_member_media(member: Member) -> None:
    """End a former member's access to the conversation's media. The caller has already logged its changes."""
    message_ids = db.session.scalars(
        select(ChatMessage.id)
        .join(MediaReference, MediaReference.entity_id == ChatMessage.id)
        .where(ChatMessage.conversation_id == member.conversation_id, MediaReference.account_id == member.account_id)
    ).all()
    release_media(MediaPurpose.CHAT, set(message_ids), member.account_id)


def erase_messages(*conditions: ColumnElement[bool]) -> None:
    """Erase the ciphertext and the reactions of the messages that match `conditions`."""
    statement = update(ChatMessage).where(*conditions).values(deleted=True, enc_body=None, enc_edit=None, media_keys=[])
    erased_ids = db.session.scalars(statement.returning(ChatMessage.id)).all()
    db.session.execute(delete(Reaction).where(match_any(Reaction.message_id, erased_ids)))


def attach_payload(
    entity: ChatMessageEntity, account_id: UUID, enc_session_key: bytes | None, expires_at: datetime | None
) -> ChatMessageEntity:
    payloads = {account_id: enc_session_key} if enc_session_key else {}
    return entity.model_copy(update={"payloads": payloads, "expires_at": expires_at})


def _build_entity(message: ChatMessage, payload: Payload) -> ChatMessageEntity:
    entity = ChatMessageEntity.model_validate(message)
    return attach_payload(entity, payload.account_id, payload.enc_session_key, payload.expires_at)
