"""Drives the messenger as one account. Random bytes stand in for ciphertext."""

import base64
import secrets
from dataclasses import dataclass
from functools import cached_property

from letterlock.chat.invites import derive_invite_token
from tests.factories import get_address
from tests.support.payloads import create_ciphertext, create_id, create_wrapped_key


def build_message(conversation_id, readers, **overrides):
    return {
        "id": create_id(),
        "conversationId": conversation_id,
        "kind": "text",
        "envelopeId": create_id(),
        "encBody": create_ciphertext(),
        "payloads": {reader.id: create_wrapped_key() for reader in readers},
        **overrides,
    }


def build_new_members(addresses):
    return [{"address": address, "encGroupKey": create_wrapped_key()} for address in addresses]


def build_group(addresses):
    return {
        "id": create_id(),
        "envelopeId": create_id(),
        "encName": create_ciphertext(),
        "encGroupKey": create_wrapped_key(),
        "members": build_new_members(addresses),
    }


def build_key_rotation(members, profile_version=2):
    return {
        "profileVersion": profile_version,
        "envelopeId": create_id(),
        "encName": create_ciphertext(),
        "encGroupKeys": {member.id: create_wrapped_key() for member in members},
    }


@dataclass(frozen=True)
class InviteLink:
    token: str
    verifier: bytes


def create_invite_link():
    verifier = secrets.token_bytes(32)
    return InviteLink(derive_invite_token(verifier), verifier)


def build_join_request(link):
    return {"verifier": base64.b64encode(link.verifier).decode(), "encGroupKey": create_wrapped_key()}


def build_invite(link, profile_version=1):
    return {
        "token": link.token,
        "profileVersion": profile_version,
        "encGroupKey": create_ciphertext(),
        "encLink": create_ciphertext(),
    }


class Participant:
    def __init__(self, account, api, connect_socket):
        self.account = account
        self.id = str(account.id)
        self.address = get_address(account)
        self.api = api
        self._connect_socket = connect_socket

    @cached_property
    def socket(self):
        return self._connect_socket(token=self.api.token)

    def add_contact(self, other):
        self.api.put(f"/contacts/{create_id()}", json={"address": other.address, "encDetails": create_ciphertext()})

    def block_sender(self, other):
        self.api.put(f"/blocked-addresses/{create_id()}", json={"address": other.address})

    def update_privacy(self, **settings):
        self.api.patch("/privacy", json=settings)

    def post_conversation(self, address):
        return self.api.post("/conversations", json={"address": address})

    def start_chat(self, peer):
        return self.post_conversation(peer.address).json["id"]

    def create_group(self, *members):
        group = build_group(member.address for member in members)
        assert self.api.post("/groups", json=group).json == {"refusals": []}
        return group["id"]

    def add_members(self, group_id, *members, profile_version=1):
        body = {"profileVersion": profile_version, "members": build_new_members(member.address for member in members)}
        return self.api.post(f"/groups/{group_id}/members", json=body)

    def remove_member(self, group_id, member, rotation):
        return self.api.post(f"/groups/{group_id}/members/{member.id}/remove", json=rotation)

    def create_invite(self, group_id, profile_version=1):
        link = create_invite_link()
        assert self.api.post(f"/groups/{group_id}/invites", json=build_invite(link, profile_version)).status_code == 204
        return link

    def join_group(self, link):
        return self.api.post(f"/invites/{link.token}/join", json=build_join_request(link))

    def send_message(self, conversation_id, recipients, **overrides):
        """Send a message that the server must accept, and return the request."""
        message = build_message(conversation_id, [self, *recipients], **overrides)
        acknowledgement = self.socket.call("message:send", message)
        assert "result" in acknowledgement, acknowledgement
        return message

    def send_photo(self, conversation_id, recipients, **overrides):
        media_keys = [self.api.upload_media(purpose="chat")]
        return self.send_message(conversation_id, recipients, kind="album", mediaKeys=media_keys, **overrides)

    def send_receipt(self, state, message, **overrides):
        receipt = {"conversationId": message["conversationId"], "messageIds": [message["id"]], **overrides}
        return self.socket.call(f"receipt:{state}", receipt)

    def send_reaction(self, message, revision_number=1):
        reaction = {"messageId": message["id"], "encEmoji": create_ciphertext(), "revisionNumber": revision_number}
        return self.socket.call("reaction:add", reaction)

    def edit_message(self, message, revision_number=1):
        edit = {"messageId": message["id"], "encEdit": create_ciphertext(), "revisionNumber": revision_number}
        return self.socket.call("message:edit", edit)

    def delete_message(self, message, scope):
        return self.socket.call("message:delete", {"messageId": message["id"], "scope": scope})

    def fetch_conversation(self, conversation_id):
        return self.api.fetch_entities("conversation").get(conversation_id)

    def fetch_roles(self, conversation_id):
        return {member["accountId"]: member["role"] for member in self.fetch_conversation(conversation_id)["members"]}

    def fetch_message(self, message):
        return self.api.fetch_entities("chatMessage").get(message["id"])

    def fetch_values(self, entity_type, field_name):
        """Return `field_name` of every synced entity of `entity_type` that is not deleted."""
        return [entity[field_name] for entity in self.api.fetch_entities(entity_type).values() if entity]

    def download_photo(self, message):
        return self.api.get(f"/media/{message['mediaKeys'][0]}", buffered=True)
