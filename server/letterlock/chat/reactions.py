from uuid import UUID

from sqlalchemy import and_, or_, select

from letterlock.accounts.addresses import build_address
from letterlock.accounts.models import Account
from letterlock.chat.membership import require_active
from letterlock.chat.message_schemas import ReactionEntity, ReactionRequest
from letterlock.chat.models import ChatMessage, Member, Payload, Reaction
from letterlock.chat.payloads import derive_child_id, is_payload_unexpired, list_audience_payloads, lock_message
from letterlock.clock import get_current_time
from letterlock.database import db, transaction
from letterlock.sync.change_log import Change, record_changes

REACTION_ENTITY_TYPE = "reaction"
REACTION_EVENT = "reaction:add"


def set_reaction(account_id: UUID, request: ReactionRequest) -> None:
    """An outdated `revision_number` is ignored, and so is a reaction to a message that the account no longer has."""
    with transaction():
        message, member = lock_message(account_id, request.message_id)
        require_active(member)
        author = db.session.get_one(Account, account_id)
        viewer_ids = [payload.account_id for payload in list_audience_payloads(message, build_address(author.username))]
        reaction_id = derive_child_id(message.id, account_id)
        stored_reaction = db.session.get(Reaction, reaction_id)
        is_outdated = stored_reaction is not None and request.revision_number <= stored_reaction.revision_number
        if is_outdated or message.deleted or account_id not in viewer_ids:
            return
        reaction = db.session.merge(
            Reaction(id=reaction_id, account_id=account_id, updated_at=get_current_time(), **dict(request))
        )
        entity = _build_entity(reaction, message.conversation_id, author)
        record_changes(
            Change(viewer_id, REACTION_ENTITY_TYPE, reaction_id, entity, REACTION_EVENT) for viewer_id in viewer_ids
        )


def load_reaction_entities(account_id: UUID, reaction_ids: list[UUID]) -> dict[UUID, ReactionEntity]:
    rows = db.session.execute(
        select(Reaction, ChatMessage.conversation_id, Account)
        .join_from(Reaction, Account)
        .join(ChatMessage, ChatMessage.id == Reaction.message_id)
        .join(Payload, and_(Payload.message_id == Reaction.message_id, Payload.account_id == account_id))
        .join(Member, and_(Member.conversation_id == ChatMessage.conversation_id, Member.account_id == account_id))
        .where(
            Reaction.id.in_(reaction_ids),
            is_payload_unexpired(),
            or_(Member.departed_at.is_(None), Reaction.updated_at <= Member.departed_at),
        )
    )
    return {reaction.id: _build_entity(reaction, conversation_id, author) for reaction, conversation_id, author in rows}


def _build_entity(reaction: Reaction, conversation_id: UUID, author: Account) -> ReactionEntity:
    return ReactionEntity(
        id=reaction.id,
        message_id=reaction.message_id,
        conversation_id=conversation_id,
        account_id=author.id,
        author_address=build_address(author.username),
        author_public_key=author.public_key,
        author_signing_public_key=author.signing_public_key,
        enc_emoji=reaction.enc_emoji,
        revision_number=reaction.revision_number,
    )
