import secrets
from typing import Any
from uuid import UUID

from apiflask import APIBlueprint, EmptySchema
from flask import Response, render_template

from letterlock.accounts.authentication import get_caller
from letterlock.chat import conversation_schemas as schemas
from letterlock.chat import conversations, groups, invites, protected_content
from letterlock.rate_limits import limit_by_account

HTML_RESPONSES: dict[int | str, dict[str, Any]] = {
    200: {"description": "The page", "content": {"text/html": {"schema": {"type": "string"}}}}
}

blueprint = APIBlueprint("chat", __name__, template_folder="templates")


@blueprint.post("/conversations")
@limit_by_account(lambda settings: settings.rate_limit_conversation)
@blueprint.input(schemas.DirectConversationRequest, arg_name="body")
@blueprint.output(schemas.ConversationReference)
def start_direct_conversation(body: schemas.DirectConversationRequest) -> schemas.ConversationReference:
    """Create the direct conversation with an address, or return the existing one."""
    return schemas.ConversationReference(id=conversations.start_direct_conversation(get_caller().account_id, body.address))


@blueprint.post("/conversations/<uuid:conversation_id>/accept")
@blueprint.output(EmptySchema, status_code=204)
def accept_request(conversation_id: UUID) -> None:
    """Accept a message request."""
    conversations.accept_request(get_caller().account_id, conversation_id)


@blueprint.post("/conversations/<uuid:conversation_id>/clear")
@blueprint.input(schemas.ClearConversationRequest, arg_name="body")
@blueprint.output(EmptySchema, status_code=204)
def clear_conversation(conversation_id: UUID, body: schemas.ClearConversationRequest) -> None:
    """Delete the caller's copies of the messages up to a position."""
    conversations.clear_conversation(get_caller().account_id, conversation_id, body.through_position)


@blueprint.post("/messages/<uuid:message_id>/claim")
@blueprint.output(EmptySchema, status_code=204)
def claim_view_once(message_id: UUID) -> None:
    """Claim the account's single view of a view-once message. Every other session gets 410 afterwards."""
    protected_content.claim_view_once(get_caller().account_id, get_caller().session_id, message_id)


@blueprint.post("/groups")
@limit_by_account(lambda settings: settings.rate_limit_conversation)
@blueprint.input(schemas.CreateGroupRequest, arg_name="body")
@blueprint.output(schemas.AddMembersResponse)
def create_group(body: schemas.CreateGroupRequest) -> schemas.AddMembersResponse:
    """Create a group with the caller as its admin. A refusal does not stop the other members from being added."""
    return schemas.AddMembersResponse(refusals=groups.create_group(get_caller().account_id, body))


@blueprint.put("/groups/<uuid:conversation_id>/profile")
@blueprint.input(schemas.ProfileRequest, arg_name="body")
@blueprint.output(EmptySchema, status_code=204)
def replace_profile(conversation_id: UUID, body: schemas.ProfileRequest) -> None:
    """Rename a group. A new `envelopeId` also rotates the group key."""
    groups.replace_profile(get_caller().account_id, conversation_id, body)


@blueprint.put("/groups/<uuid:conversation_id>/join-policy")
@blueprint.input(schemas.JoinPolicyRequest, arg_name="body")
@blueprint.output(EmptySchema, status_code=204)
def set_join_policy(conversation_id: UUID, body: schemas.JoinPolicyRequest) -> None:
    """Choose whether the invite link admits people."""
    groups.set_join_policy(get_caller().account_id, conversation_id, body.join_policy)


@blueprint.post("/groups/<uuid:conversation_id>/members")
@limit_by_account(lambda settings: settings.rate_limit_conversation)
@blueprint.input(schemas.AddMembersRequest, arg_name="body")
@blueprint.output(schemas.AddMembersResponse)
def add_members(conversation_id: UUID, body: schemas.AddMembersRequest) -> schemas.AddMembersResponse:
    """Add members. A refusal does not stop the others from being added."""
    return schemas.AddMembersResponse(refusals=groups.add_members(get_caller().account_id, conversation_id, body))


@blueprint.post("/groups/<uuid:conversation_id>/members/<uuid:member_id>/remove")
@blueprint.input(schemas.ProfileRequest, arg_name="body")
@blueprint.output(EmptySchema, status_code=204)
def remove_member(conversation_id: UUID, member_id: UUID, body: schemas.ProfileRequest) -> None:
    """Remove a member, rotate the group key and revoke the invite, in one transaction."""
    groups.remove_member(get_caller().account_id, conversation_id, member_id, body)


@blueprint.post("/groups/<uuid:conversation_id>/members/<uuid:member_id>/promote")
@blueprint.output(EmptySchema, status_code=204)
def promote_member(conversation_id: UUID, member_id: UUID) -> None:
    """Give a member the admin role."""
    groups.promote_member(get_caller().account_id, conversation_id, member_id)


@blueprint.post("/groups/<uuid:conversation_id>/leave")
@blueprint.output(EmptySchema, status_code=204)
def leave_group(conversation_id: UUID) -> None:
    """Leave a group. If the last admin leaves, the earliest-joined member becomes admin."""
    groups.leave_group(get_caller().account_id, conversation_id)


@blueprint.post("/groups/<uuid:conversation_id>/invites")
@limit_by_account(lambda settings: settings.rate_limit_conversation)
@blueprint.input(schemas.CreateInviteRequest, arg_name="body")
@blueprint.output(EmptySchema, status_code=204)
def create_invite(conversation_id: UUID, body: schemas.CreateInviteRequest) -> None:
    """Create the group's invite, unless it already has an active one."""
    invites.create_invite(get_caller().account_id, conversation_id, body)


@blueprint.delete("/invites/<token>")
@blueprint.output(EmptySchema, status_code=204)
def revoke_invite(token: str) -> None:
    """Revoke an invite."""
    invites.revoke_invite(get_caller().account_id, token)


@blueprint.get("/invites/<token>")
@limit_by_account(lambda settings: settings.rate_limit_invite)
@blueprint.output(schemas.InvitePreview)
def preview_invite(token: str) -> schemas.InvitePreview:
    """Return the group's encrypted name and member count, or the error that joining would give."""
    return invites.preview_invite(get_caller().account_id, token)


@blueprint.post("/invites/<token>/join")
@limit_by_account(lambda settings: settings.rate_limit_invite)
@blueprint.input(schemas.JoinGroupRequest, arg_name="body")
@blueprint.output(EmptySchema, status_code=204)
def join_group(token: str, body: schemas.JoinGroupRequest) -> None:
    """Join the invite's group."""
    invites.join_group(get_caller().account_id, token, body)


@blueprint.get("/join/<token>")
@blueprint.doc(responses=HTML_RESPONSES)
def show_invite_page(token: str) -> Response:
    """Serve the page that opens an invite link in the app. It does not reveal whether the invite exists."""
    invites.validate_token(token)
    nonce = secrets.token_urlsafe()
    policy = f"default-src 'none'; script-src 'nonce-{nonce}'; style-src 'nonce-{nonce}'; frame-ancestors 'none'"
    headers = {"Content-Security-Policy": policy, "Referrer-Policy": "no-referrer", "X-Robots-Tag": "noindex"}
    return Response(render_template("invite.html", token=token, nonce=nonce), headers=headers)
