from functools import partial

import pytest

from letterlock.chat.conversation_schemas import MAX_MEMBER_COUNT
from letterlock.chat.invites import derive_invite_token
from tests.chat.participant import InviteLink, build_group, create_invite_link
from tests.factories import AccountFactory, get_address
from tests.support.concurrency import run_concurrently

UNKNOWN_TOKEN = "A" * 21


@pytest.fixture
def joiner(create_participant):
    return create_participant()


@pytest.fixture
def link(alice, group_id):
    return alice.create_invite(group_id)


def test_preview_has_the_encrypted_name_and_member_count(alice, joiner, group_id, link):
    preview = joiner.api.get(f"/invites/{link.token}").json

    assert preview["memberCount"] == 3
    assert preview["profile"]["encName"] == alice.fetch_conversation(group_id)["profile"]["encName"]


def test_joiner_becomes_an_ordinary_member(bob, joiner, group_id, link):
    joiner.join_group(link)

    assert bob.fetch_roles(group_id)[joiner.id] == "member"


def test_token_without_the_verifier_admits_nobody(bob, joiner, group_id, link):
    response = joiner.join_group(InviteLink(link.token, create_invite_link().verifier))

    assert response.json["code"] == "not_found"
    assert joiner.id not in bob.fetch_roles(group_id)


def test_token_is_the_start_of_the_verifiers_hash():
    assert derive_invite_token(bytes(32)) == "Zmh6rfhivXdsj8GLjp-OI"


def test_admin_keeps_the_role_when_opening_the_link(alice, group_id, link):
    alice.join_group(link)

    assert alice.fetch_roles(group_id)[alice.id] == "admin"


def test_only_admins_see_the_invite(alice, bob, group_id, link):
    assert alice.fetch_conversation(group_id)["invite"]["token"] == link.token
    assert bob.fetch_conversation(group_id)["invite"] is None


def test_second_invite_yields_to_the_active_one(alice, group_id, link):
    alice.create_invite(group_id)

    assert alice.fetch_conversation(group_id)["invite"]["token"] == link.token


def test_ordinary_member_cannot_revoke(bob, link):
    assert bob.api.delete(f"/invites/{link.token}").json["code"] == "admin_required"


def test_revoked_invite_is_refused(alice, joiner, link):
    alice.api.delete(f"/invites/{link.token}")

    assert joiner.join_group(link).json["code"] == "invite_revoked"


def test_removal_revokes_the_invite(joiner, link, remove_carol):
    remove_carol()

    assert joiner.join_group(link).json["code"] == "invite_revoked"


def test_departure_of_the_last_member_revokes_the_invite(alice, joiner):
    group_id = alice.create_group()
    link = alice.create_invite(group_id)

    alice.api.post(f"/groups/{group_id}/leave")

    assert joiner.join_group(link).json["code"] == "invite_revoked"


def test_closed_group_refuses_the_link(alice, joiner, group_id, link):
    alice.api.put(f"/groups/{group_id}/join-policy", json={"joinPolicy": "admins"})

    assert joiner.join_group(link).json["code"] == "group_closed"


def test_removed_member_cannot_use_a_new_link(alice, carol, group_id, remove_carol):
    remove_carol()

    response = carol.join_group(alice.create_invite(group_id, profile_version=2))

    assert response.json["code"] == "removed_from_group"


def test_member_who_left_can_rejoin(carol, group_id, link):
    carol.api.post(f"/groups/{group_id}/leave")

    carol.join_group(link)

    assert carol.fetch_conversation(group_id)["state"] == "active"


@pytest.mark.parametrize("invalid_token", [UNKNOWN_TOKEN, "short", "%00" * 21])
def test_unknown_token_is_not_found(joiner, invalid_token):
    assert joiner.api.get(f"/invites/{invalid_token}").status_code == 404


def test_concurrent_joins_stop_at_the_member_limit(alice, create_participant):
    group = build_group(get_address(account) for account in AccountFactory.create_batch(MAX_MEMBER_COUNT - 3))
    alice.api.post("/groups", json=group)
    link = alice.create_invite(group["id"])

    responses = run_concurrently([partial(create_participant().join_group, link) for _ in range(6)])

    assert [response.json["code"] for response in responses if response.status_code != 204] == ["group_full"] * 4
    assert len(alice.fetch_roles(group["id"])) == MAX_MEMBER_COUNT


def test_public_page_links_to_the_app(client):
    response = client.get(f"/join/{UNKNOWN_TOKEN}")

    assert f'href="letterlock://join/{UNKNOWN_TOKEN}"' in response.text


def test_public_page_may_load_nothing(client):
    response = client.get(f"/join/{UNKNOWN_TOKEN}")

    assert response.headers["Content-Security-Policy"].startswith("default-src 'none'")
