"""An account sends otherwise valid requests that name another account's entities."""

from types import SimpleNamespace

import pytest

from letterlock.accounts.tokens import decode_session_token
from tests.access.routes import PROTECTED_ROUTES, SOCKET_EVENT_NAMES
from tests.chat.participant import (
    Participant,
    build_group,
    build_invite,
    build_join_request,
    build_key_rotation,
    build_message,
    build_new_members,
    create_invite_link,
)
from tests.factories import AccountFactory, get_address
from tests.support.mail import receive_mail
from tests.support.payloads import (
    build_alias,
    build_draft,
    build_mail,
    build_record,
    create_ciphertext,
    create_id,
)
from tests.support.vault import build_vault_item, build_vault_key, create_vault, create_vault_item

# These act on the caller's own account and take no id of a stored entity.
ROUTES_WITHOUT_IDS = {
    "DELETE /account",
    "GET /account",
    "GET /account/sessions",
    "GET /aliases",
    "GET /billing/products",
    "GET /proxy",
    "GET /sync",
    "GET /vault",
    "PATCH /privacy",
    "POST /account/password/check",
    "POST /account/totp/disable",
    "POST /account/totp/enable",
    "POST /account/totp/setup",
    "POST /auth/logout",
    "POST /billing/purchases",
    "POST /conversations",
    "POST /keys/lookup",
    "POST /proxy/unsubscribe",
    "POST /vault/erase",
    "PUT /account/password",
    "PUT /account/recovery-code",
}


@pytest.fixture
def owner(sign_in, connect_socket):
    account = AccountFactory()
    return Participant(account, sign_in(account), connect_socket)


@pytest.fixture
def ids(owner):
    """The ids of one entity of each kind, all of them `owner`'s."""
    member = Participant(AccountFactory(), None, None)
    ids = SimpleNamespace(member=member.id, draft=create_id(), record=create_id(), contact=create_id(), block=create_id())
    ids.session = decode_session_token(owner.api.token)
    alias = owner.api.post("/aliases", json=build_alias()).json
    ids.alias, ids.mail = alias["id"], receive_mail(alias["address"])
    ids.media = owner.api.upload_media()
    ids.draft_revision = owner.api.put(f"/drafts/{ids.draft}", json=build_draft()).json["revisionId"]
    owner.api.put(f"/records/{ids.record}", json=build_record())
    owner.api.put(f"/contacts/{ids.contact}", json={"address": member.address, "encDetails": create_ciphertext()})
    owner.api.put(f"/blocked-addresses/{ids.block}", json={"address": "seller@example.com"})
    ids.vault_key = create_vault(owner.api)
    ids.vault_item = create_vault_item(owner.api, ids.vault_key)["id"]
    ids.group = owner.create_group(member)
    ids.invite = owner.create_invite(ids.group)
    ids.message = owner.send_message(ids.group, [member])["id"]
    ids.view_once_message = owner.send_photo(ids.group, [member], viewOnce=True)["id"]
    owner.api.put(f"/groups/{ids.group}/join-policy", json={"joinPolicy": "admins"})
    return ids


def build_mail_requests(ids, account):
    """Each request is `(method, url, body, expected_status)`. A 2xx ignores the id or scopes it to the caller."""
    own_address = get_address(account)
    return [
        ("GET", f"/mail?aliasId={ids.alias}", None, 200),
        ("GET", f"/mail/{ids.mail}", None, 404),
        ("PATCH", f"/mail/{ids.mail}", {"read": True}, 404),
        ("PATCH", "/mail", {"ids": [ids.mail], "read": True}, 204),
        ("POST", "/mail/delete", {"ids": [ids.mail]}, 204),
        ("PUT", f"/drafts/{ids.draft}", build_draft(baseRevisionId=ids.draft_revision), 409),
        ("DELETE", f"/drafts/{ids.draft}", None, 204),
        ("POST", "/mail/send", build_mail(account, [own_address], id=ids.mail), 409),
        ("POST", "/mail/send", build_mail(account, [own_address], draftId=ids.draft), 200),
        ("POST", "/mail/send", build_mail(account, [own_address], attachments=[{"storageKey": ids.media}]), 404),
        ("GET", f"/media/{ids.media}", None, 404),
        ("POST", "/media", {"storageKey": ids.media}, 409),
        ("POST", "/aliases", build_alias(id=ids.alias), 409),
        ("PATCH", f"/aliases/{ids.alias}", {"state": "disabled"}, 404),
        ("DELETE", f"/aliases/{ids.alias}", None, 204),
    ]


def build_account_requests(ids):
    vault_key = build_vault_key()
    return [
        ("DELETE", f"/account/sessions/{ids.session}", None, 404),
        ("PUT", f"/records/{ids.record}", build_record(), 200),
        ("PUT", f"/contacts/{ids.contact}", {"address": "other@example.com", "encDetails": create_ciphertext()}, 204),
        ("DELETE", f"/contacts/{ids.contact}", None, 204),
        ("PUT", f"/blocked-addresses/{ids.block}", {"address": "other@example.com"}, 204),
        ("DELETE", f"/blocked-addresses/{ids.block}", None, 204),
        ("PUT", "/vault", vault_key, 200),
        ("PUT", "/vault", build_vault_key(id=ids.vault_key), 409),
        ("PUT", f"/vault/items/{ids.vault_item}", build_vault_item(vault_key["id"]), 200),
        ("DELETE", f"/vault/items/{ids.vault_item}", None, 204),
    ]


def build_chat_requests(ids, account):
    new_members = {"profileVersion": 1, "members": build_new_members([get_address(account)])}
    return [
        ("POST", f"/conversations/{ids.group}/accept", None, 404),
        ("POST", f"/conversations/{ids.group}/clear", {"throughPosition": 1}, 404),
        ("POST", f"/messages/{ids.view_once_message}/claim", None, 404),
        ("POST", "/groups", build_group([]) | {"id": ids.group}, 409),
        ("PUT", f"/groups/{ids.group}/profile", build_key_rotation([]), 404),
        ("PUT", f"/groups/{ids.group}/join-policy", {"joinPolicy": "link"}, 404),
        ("POST", f"/groups/{ids.group}/members", new_members, 404),
        ("POST", f"/groups/{ids.group}/members/{ids.member}/remove", build_key_rotation([]), 404),
        ("POST", f"/groups/{ids.group}/members/{ids.member}/promote", None, 404),
        ("POST", f"/groups/{ids.group}/leave", None, 404),
        ("POST", f"/groups/{ids.group}/invites", build_invite(create_invite_link()), 404),
        ("DELETE", f"/invites/{ids.invite.token}", None, 404),
        ("GET", f"/invites/{ids.invite.token}", None, 403),
        ("POST", f"/invites/{ids.invite.token}/join", build_join_request(ids.invite), 403),
    ]


def build_event_payloads(ids):
    receipt = {"conversationId": ids.group, "messageIds": [ids.message]}
    return {
        "message:send": build_message(ids.group, []),
        "message:edit": {"messageId": ids.message, "encEdit": create_ciphertext(), "revisionNumber": 1},
        "message:delete": {"messageId": ids.message, "scope": "everyone"},
        "receipt:delivered": receipt,
        "receipt:read": receipt,
        "reaction:add": {"messageId": ids.message, "encEmoji": create_ciphertext(), "revisionNumber": 1},
        "capture:report": {"messageId": ids.view_once_message},
        "typing:changed": {"conversationId": ids.group, "isTyping": True},
    }


@pytest.fixture
def foreign_requests(ids, account):
    return [*build_mail_requests(ids, account), *build_account_requests(ids), *build_chat_requests(ids, account)]


def send_request(api, method, url, body):
    return api.post_media(storage_key=body["storageKey"]) if url == "/media" else api.open(url, method=method, json=body)


def match_route(app, method, url):
    rule, _ = app.url_map.bind("localhost").match(url.partition("?")[0], method, return_rule=True)
    return f"{method} {rule.rule}"


def test_every_route_is_covered(app, foreign_requests):
    covered_routes = {match_route(app, method, url) for method, url, _, _ in foreign_requests}

    assert covered_routes == set(PROTECTED_ROUTES) - ROUTES_WITHOUT_IDS


def test_every_route_refuses_or_ignores_foreign_ids(api, foreign_requests):
    statuses = [(method, url, send_request(api, method, url, body).status_code) for method, url, body, _ in foreign_requests]

    assert statuses == [(method, url, expected_status) for method, url, _, expected_status in foreign_requests]


def test_foreign_alias_filter_lists_nothing(api, ids):
    assert api.get(f"/mail?aliasId={ids.alias}").json["items"] == []


def test_every_event_refuses_foreign_ids(account, connect_socket, ids):
    socket = connect_socket(account)

    acknowledgements = {name: socket.call(name, payload) for name, payload in build_event_payloads(ids).items()}

    error_codes = {name: acknowledgement.get("error", {}).get("code") for name, acknowledgement in acknowledgements.items()}
    assert error_codes == dict.fromkeys(SOCKET_EVENT_NAMES, "not_found")


def test_no_request_or_event_changes_the_owners_data(api, connect_socket, owner, ids, foreign_requests):
    socket = connect_socket(token=api.token)
    expected_page = owner.api.get("/sync").json

    for method, url, body, _ in foreign_requests:
        send_request(api, method, url, body)
    for event_name, payload in build_event_payloads(ids).items():
        socket.call(event_name, payload)

    assert owner.api.get("/sync").json == expected_page
