"""Direct conversations, message requests, and deleting a chat."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from letterlock.chat.addresses import get_account_address, resolve_chat_addresses
from letterlock.chat.conversation_entities import build_conversation_changes, record_conversation_changes
from letterlock.chat.errors import MessagesNotAcceptedError, UnknownAddressError
from letterlock.chat.membership import list_active_members, lock_membership
from letterlock.chat.models import ChatMessage, Conversation, ConversationType, Member, Payload
from letterlock.chat.payloads import delete_payloads
from letterlock.contacts.models import PrivacySettings
from letterlock.contacts.privacy import Consent, get_consents
from letterlock.database import db, transaction
from letterlock.errors import ValidationFailedError
from letterlock.server_keys import compute_keyed_hash
from letterlock.sync.change_log import Change


def start_direct_conversation(account_id: UUID, peer_address: str) -> UUID:
    """Return the id of the pair's only conversation. The peer learns of a new one with its first message."""
    with transaction():
        peer_id = resolve_chat_addresses([peer_address]).get(peer_address)
        if peer_id is None:
            raise UnknownAddressError
        if peer_id == account_id:
            raise ValidationFailedError("address must not be the caller's own.")
        conversation, member = lock_membership(account_id, _insert_direct_conversation(account_id, peer_id))
        if conversation.last_position == 0:
            _require_consent(peer_id, get_account_address(account_id))
            member.is_request = False
        record_conversation_changes([member])
    return conversation.id


def activate_direct_conversation(conversation_id: UUID, sender_id: UUID) -> list[Change]:
    """Check the peer's privacy settings for the first message, and return the change that shows them the conversation."""
    peers = [member for member in list_active_members(conversation_id) if member.account_id != sender_id]
    for peer in peers:
        # A peer who has also opened the conversation has consented by doing so.
        if peer.is_request:
            peer.is_request = _require_consent(peer.account_id, get_account_address(sender_id)) is Consent.PENDING
    return build_conversation_changes(peers)


def accept_request(account_id: UUID, conversation_id: UUID) -> None:
    with transaction():
        _, member = lock_membership(account_id, conversation_id)
        member.is_request = False
        record_conversation_changes([member])


def clear_conversation(account_id: UUID, conversation_id: UUID, through_position: int) -> None:
    """Delete the account's copies of the messages up to `through_position`. Its devices follow `cleared_position`."""
    with transaction():
        conversation, member = lock_membership(account_id, conversation_id)
        member.cleared_position = max(member.cleared_position, min(through_position, conversation.last_position))
        record_conversation_changes([member])
        cleared_message_ids = select(ChatMessage.id).where(
            ChatMessage.conversation_id == conversation_id, ChatMessage.position <= member.cleared_position
        )
        delete_payloads(Payload.account_id == account_id, Payload.message_id.in_(cleared_message_ids))


def _insert_direct_conversation(account_id: UUID, peer_id: UUID) -> UUID:
    # Both accounts derive the same id. The hash is keyed so that nobody can take the id first by creating a group with it.
    member_ids = sorted([account_id, peer_id])
    digest = compute_keyed_hash("direct-conversation", ":".join(map(str, member_ids)))
    conversation_id = UUID(bytes=digest[:16], version=4)
    values = {"id": conversation_id, "type": ConversationType.DIRECT, "created_by": account_id}
    if db.session.scalar(insert(Conversation).values(values).on_conflict_do_nothing().returning(Conversation.id)):
        db.session.add_all(
            Member(conversation_id=conversation_id, account_id=member_id, is_request=True) for member_id in member_ids
        )
    return conversation_id


def _require_consent(peer_id: UUID, sender_address: str) -> Consent:
    consent = get_consents(PrivacySettings.who_can_message, [peer_id], sender_address)[peer_id]
    if consent is Consent.REFUSED:
        raise MessagesNotAcceptedError
    return consent
