import pytest

from letterlock.chat.conversation_schemas import MAX_MEMBER_COUNT
from tests.chat.participant import build_group, build_invite, build_key_rotation, build_message, create_invite_link
from tests.factories import AccountFactory, get_address
from tests.support.concurrency import run_concurrently


def rename_group(admin, group_id, profile_version=2):
    envelope_id = admin.fetch_conversation(group_id)["profile"]["envelopeId"]
    profile = {**build_key_rotation([], profile_version), "envelopeId": envelope_id}
    return admin.api.put(f"/groups/{group_id}/profile", json=profile)


def test_creator_is_the_only_admin(alice, bob, carol, group_id):
    assert bob.fetch_roles(group_id) == {alice.id: "admin", bob.id: "member", carol.id: "member"}


def test_new_member_is_told_live(alice, bob):
    socket = bob.socket

    group_id = alice.create_group(bob)

    assert socket.wait_for_event("member:changed")["entity"] == bob.fetch_conversation(group_id)


def test_group_of_a_stranger_is_a_request(alice, bob):
    group_id = alice.create_group(bob)

    assert bob.fetch_conversation(group_id)["isRequest"] is True


def test_group_request_names_who_added_the_member(alice, bob, create_participant, group_id):
    dave = create_participant()
    alice.api.post(f"/groups/{group_id}/members/{bob.id}/promote")

    bob.add_members(group_id, dave)

    assert dave.fetch_conversation(group_id)["addedByAddress"] == bob.address


def test_admin_role_passes_over_a_member_who_has_not_accepted(alice, bob, carol):
    carol.add_contact(alice)
    group_id = alice.create_group(bob)
    alice.add_members(group_id, carol)

    alice.api.post(f"/groups/{group_id}/leave")

    assert carol.fetch_roles(group_id) == {bob.id: "member", carol.id: "admin"}


def test_removal_does_not_accept_a_request(alice, bob):
    group_id = alice.create_group(bob)

    alice.remove_member(group_id, bob, build_key_rotation([alice]))

    assert bob.fetch_conversation(group_id)["isRequest"] is True


def test_refusals_do_not_stop_the_other_members(alice, bob, carol):
    bob.update_privacy(whoCanAddToGroups="contacts")
    group = build_group([bob.address, "nobody@letterlock.test", carol.address])

    response = alice.api.post("/groups", json=group)

    assert response.json["refusals"] == [
        {"address": bob.address, "code": "messages_not_accepted"},
        {"address": "nobody@letterlock.test", "code": "unknown_address"},
    ]
    assert set(alice.fetch_roles(group["id"])) == {alice.id, carol.id}


def test_repeated_creation_returns_the_first_result(alice, bob, carol):
    bob.update_privacy(whoCanAddToGroups="nobody")
    group = build_group([bob.address, carol.address])
    first_response = alice.api.post("/groups", json=group)

    second_response = alice.api.post("/groups", json=group)

    assert second_response.json == first_response.json


def test_id_of_another_accounts_group_is_a_conflict(bob, group_id):
    response = bob.api.post("/groups", json={**build_group([]), "id": group_id})

    assert response.status_code == 409


def test_member_beyond_the_limit_is_refused(alice):
    addresses = [get_address(account) for account in AccountFactory.create_batch(MAX_MEMBER_COUNT)]

    response = alice.api.post("/groups", json=build_group(addresses))

    assert response.json["refusals"] == [{"address": addresses[-1], "code": "group_full"}]


def test_new_member_gets_no_earlier_message(alice, bob):
    group_id = alice.create_group()
    message = alice.send_message(group_id, [bob])

    alice.add_members(group_id, bob)

    assert bob.fetch_conversation(group_id)["state"] == "active"
    assert bob.fetch_message(message) is None


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("PUT", "profile", build_key_rotation([])),
        ("PUT", "join-policy", {"joinPolicy": "admins"}),
        ("POST", "members", {"profileVersion": 1, "members": []}),
        ("POST", "members/{member_id}/remove", build_key_rotation([])),
        ("POST", "members/{member_id}/promote", None),
        ("POST", "invites", build_invite(create_invite_link())),
    ],
)
def test_ordinary_member_cannot_manage_the_group(bob, carol, group_id, method, path, body):
    response = bob.api.open(f"/groups/{group_id}/{path.format(member_id=carol.id)}", method=method, json=body)

    assert response.json["code"] == "admin_required"


def test_promoted_member_can_manage_the_group(alice, bob, group_id):
    alice.api.post(f"/groups/{group_id}/members/{bob.id}/promote")

    assert rename_group(bob, group_id).status_code == 204


def test_rename_keeps_the_group_key(alice, bob, group_id):
    old_profile = bob.fetch_conversation(group_id)["profile"]

    rename_group(alice, group_id)

    new_profile = bob.fetch_conversation(group_id)["profile"]
    assert (new_profile["profileVersion"], new_profile["encGroupKey"]) == (2, old_profile["encGroupKey"])


def test_only_one_of_two_concurrent_renames_succeeds(alice, group_id, create_participant):
    second_device = create_participant(alice.account)

    responses = run_concurrently([lambda: rename_group(alice, group_id), lambda: rename_group(second_device, group_id)])

    assert sorted(response.status_code for response in responses) == [204, 409]


def test_member_cannot_be_added_with_a_rotated_key(alice, carol, group_id, remove_carol):
    remove_carol()

    response = alice.add_members(group_id, carol, profile_version=1)

    assert response.json["code"] == "stale_group"


def test_removal_gives_the_remaining_members_the_new_key(alice, bob, carol, group_id):
    rotation = build_key_rotation([alice, bob])

    alice.remove_member(group_id, carol, rotation)

    assert bob.fetch_conversation(group_id)["profile"]["encGroupKey"] == rotation["encGroupKeys"][bob.id]


def test_removal_without_a_key_for_every_member_changes_nothing(alice, carol, group_id):
    response = alice.remove_member(group_id, carol, build_key_rotation([alice]))

    assert response.json["code"] == "stale_group"
    assert carol.fetch_conversation(group_id)["state"] == "active"


def test_removal_that_keeps_the_envelope_is_refused(alice, bob, carol, group_id):
    envelope_id = alice.fetch_conversation(group_id)["profile"]["envelopeId"]

    response = alice.remove_member(group_id, carol, {**build_key_rotation([alice, bob]), "envelopeId": envelope_id})

    assert response.json["code"] == "validation_failed"


def test_removed_member_sees_neither_members_nor_profile(carol, group_id, remove_carol):
    remove_carol()

    conversation = carol.fetch_conversation(group_id)
    assert (conversation["state"], conversation["members"], conversation["profile"]) == ("removed", [], None)


def test_removed_member_cannot_send_on_an_open_socket(alice, carol, group_id, remove_carol):
    socket = carol.socket
    remove_carol()

    acknowledgement = socket.call("message:send", build_message(group_id, [alice]))

    assert acknowledgement["error"]["code"] == "not_a_member"


def test_removed_member_gets_no_further_event(alice, bob, carol, group_id, remove_carol, published_events):
    earlier_message = alice.send_message(group_id, [bob, carol])
    remove_carol()
    published_events.clear()

    alice.send_message(group_id, [bob, carol])
    alice.edit_message(earlier_message)
    alice.send_reaction(earlier_message)
    alice.socket.call("typing:changed", {"conversationId": group_id, "isTyping": True})

    assert {str(event.account_id) for event in published_events} == {alice.id, bob.id}


def test_removed_member_cannot_sync_a_later_edit(alice, carol, group_id, remove_carol):
    message = alice.send_message(group_id, [carol])
    remove_carol()

    alice.edit_message(message)

    assert carol.fetch_message(message)["encEdit"] is None


def test_removed_member_cannot_sync_a_later_reaction(alice, carol, group_id, remove_carol):
    message = alice.send_message(group_id, [carol])
    alice.send_reaction(message, revision_number=1)
    remove_carol()

    alice.send_reaction(message, revision_number=2)

    assert carol.fetch_values("reaction", "revisionNumber") == []


def test_admin_can_add_a_removed_member_again(alice, carol, group_id, remove_carol):
    remove_carol()

    alice.add_members(group_id, carol, profile_version=2)

    assert carol.fetch_conversation(group_id)["state"] == "active"


def test_only_one_of_two_admins_can_remove_the_other(alice, bob, carol, group_id):
    alice.api.post(f"/groups/{group_id}/members/{bob.id}/promote")

    run_concurrently(
        [
            lambda: alice.remove_member(group_id, bob, build_key_rotation([alice, carol])),
            lambda: bob.remove_member(group_id, alice, build_key_rotation([bob, carol])),
        ]
    )

    assert sorted(carol.fetch_roles(group_id).values()) == ["admin", "member"]


def test_earliest_member_succeeds_the_last_admin(alice, bob, carol, group_id):
    alice.api.post(f"/groups/{group_id}/leave")

    assert carol.fetch_roles(group_id) == {bob.id: "admin", carol.id: "member"}


def test_direct_conversation_cannot_be_left(alice, chat_id):
    assert alice.api.post(f"/groups/{chat_id}/leave").status_code == 404
