"""Starts and ends group memberships. The caller holds the conversation lock and logs the change."""

from uuid import UUID

from sqlalchemy import update

from letterlock.chat.addresses import get_account_address, resolve_chat_addresses
from letterlock.chat.conversation_schemas import MAX_MEMBER_COUNT, MemberRefusal, NewMember
from letterlock.chat.errors import GroupFullError, MessagesNotAcceptedError, UnknownAddressError
from letterlock.chat.membership import list_active_members
from letterlock.chat.models import Invite, Member, MemberRole, MemberState
from letterlock.clock import get_current_time
from letterlock.contacts.models import PrivacySettings
from letterlock.contacts.privacy import Consent, get_consents
from letterlock.database import db


def insert_member(
    conversation_id: UUID, account_id: UUID, enc_group_key: bytes, *, added_by: UUID | None = None, is_request: bool = False
) -> Member:
    """Add a member, or reactivate a former one."""
    return db.session.merge(
        Member(
            conversation_id=conversation_id,
            account_id=account_id,
            role=MemberRole.MEMBER,
            state=MemberState.ACTIVE,
            joined_at=get_current_time(),
            added_by=added_by,
            departed_at=None,
            is_request=is_request,
            enc_group_key=enc_group_key,
        )
    )


def insert_members(conversation_id: UUID, admin_id: UUID, new_members: list[NewMember]) -> list[MemberRefusal]:
    """Add each of `new_members` who consents, while there is room, and return the others. Current members are skipped."""
    account_ids = resolve_chat_addresses(new_member.address for new_member in new_members)
    consents = get_consents(PrivacySettings.who_can_add_to_groups, list(account_ids.values()), get_account_address(admin_id))
    member_ids = _get_member_ids(conversation_id)
    refusals = []
    for new_member in new_members:
        account_id = account_ids.get(new_member.address)
        if account_id in member_ids:
            continue
        if account_id is None:
            refusals.append(MemberRefusal(address=new_member.address, code=UnknownAddressError.code))
        elif consents[account_id] is Consent.REFUSED:
            refusals.append(MemberRefusal(address=new_member.address, code=MessagesNotAcceptedError.code))
        elif len(member_ids) >= MAX_MEMBER_COUNT:
            refusals.append(MemberRefusal(address=new_member.address, code=GroupFullError.code))
        else:
            is_request = consents[account_id] is Consent.PENDING
            insert_member(conversation_id, account_id, new_member.enc_group_key, added_by=admin_id, is_request=is_request)
            member_ids.add(account_id)
    return refusals


def list_absent_members(conversation_id: UUID, new_members: list[NewMember]) -> list[MemberRefusal]:
    """Reconstruct the refusals of a group's creation, for a client that repeats the request."""
    addresses = [new_member.address for new_member in new_members]
    account_ids = resolve_chat_addresses(addresses)
    member_ids = _get_member_ids(conversation_id)
    return [
        MemberRefusal(
            address=address, code=MessagesNotAcceptedError.code if address in account_ids else UnknownAddressError.code
        )
        for address in addresses
        if account_ids.get(address) not in member_ids
    ]


def end_membership(member: Member, state: MemberState) -> None:
    """If `member` was the last admin, the earliest-joined member becomes admin, preferring those who have accepted."""
    member.state = state
    member.departed_at = get_current_time()
    member.enc_group_key = None
    remaining_members = list_active_members(member.conversation_id)
    if not remaining_members:
        revoke_invites(member.conversation_id)
    elif member.role is MemberRole.ADMIN and all(other.role is not MemberRole.ADMIN for other in remaining_members):
        min(remaining_members, key=lambda other: other.is_request).role = MemberRole.ADMIN


def revoke_invites(conversation_id: UUID) -> None:
    db.session.execute(update(Invite).where(Invite.conversation_id == conversation_id, ~Invite.revoked).values(revoked=True))


def _get_member_ids(conversation_id: UUID) -> set[UUID]:
    return {member.account_id for member in list_active_members(conversation_id)}
