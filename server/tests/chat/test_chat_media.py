from datetime import timedelta

from letterlock.clock import get_current_time
from letterlock.media.tasks import clean_up_media
from tests.chat.participant import build_key_rotation, build_message
from tests.support.concurrency import run_concurrently


def claim_photo(participant, message):
    return participant.api.post(f"/messages/{message['id']}/claim")


def test_only_recipients_can_download(alice, bob, carol, chat_id):
    message = alice.send_photo(chat_id, [bob, carol])

    assert bob.download_photo(message).status_code == 200
    assert carol.download_photo(message).status_code == 404


def test_removal_ends_only_that_members_access(alice, bob, carol, group_id):
    message = alice.send_photo(group_id, [bob, carol])

    alice.remove_member(group_id, carol, build_key_rotation([alice, bob]))

    assert carol.download_photo(message).status_code == 404
    assert bob.download_photo(message).status_code == 200


def test_leaving_ends_access_only_to_that_groups_media(alice, bob, chat_id, group_id):
    group_message = alice.send_photo(group_id, [bob])
    direct_message = alice.send_photo(chat_id, [bob])

    bob.api.post(f"/groups/{group_id}/leave")

    assert bob.download_photo(group_message).status_code == 404
    assert bob.download_photo(direct_message).status_code == 200


def test_media_expires_after_24_hours_by_the_clock(alice, bob, chat_id, time_machine):
    message = alice.send_photo(chat_id, [bob])

    time_machine.move_to(get_current_time() + timedelta(hours=24))

    assert bob.download_photo(message).status_code == 410


def test_upload_of_another_account_cannot_be_referenced(alice, bob, carol, chat_id):
    message = build_message(chat_id, [alice, bob], kind="file", mediaKeys=[carol.api.upload_media(purpose="chat")])

    acknowledgement = alice.socket.call("message:send", message)

    assert acknowledgement["error"]["code"] == "media_not_found"
    assert bob.fetch_message(message) is None


def test_deletion_for_everyone_deletes_the_object(alice, bob, chat_id, object_store):
    alice.delete_message(alice.send_photo(chat_id, [bob]), "everyone")

    clean_up_media()

    assert list(object_store.list_keys("")) == []


def test_sender_of_a_view_once_photo_gets_no_payload(alice, bob, chat_id):
    message = alice.send_photo(chat_id, [bob], viewOnce=True)

    assert alice.fetch_message(message)["payloads"] == {}


def test_claim_deletes_only_the_claimers_payload(alice, bob, carol, group_id):
    message = alice.send_photo(group_id, [bob, carol], viewOnce=True)

    claim_photo(bob, message)

    assert bob.fetch_message(message)["payloads"] == {}
    assert carol.id in carol.fetch_message(message)["payloads"]


def test_claimed_photo_cannot_be_downloaded_again(alice, bob, chat_id):
    message = alice.send_photo(chat_id, [bob], viewOnce=True)

    claim_photo(bob, message)

    assert bob.download_photo(message).status_code == 404


def test_claiming_session_can_repeat_the_claim(alice, bob, chat_id):
    message = alice.send_photo(chat_id, [bob], viewOnce=True)
    claim_photo(bob, message)

    assert claim_photo(bob, message).status_code == 204


def test_only_one_of_two_devices_gets_the_claim(alice, bob, chat_id, create_participant):
    message = alice.send_photo(chat_id, [bob], viewOnce=True)
    second_device = create_participant(bob.account)

    responses = run_concurrently([lambda: claim_photo(bob, message), lambda: claim_photo(second_device, message)])

    assert sorted(response.status_code for response in responses) == [204, 410]


def test_ordinary_photo_cannot_be_claimed(alice, bob, chat_id):
    message = alice.send_photo(chat_id, [bob])

    assert claim_photo(bob, message).json["code"] == "validation_failed"


def test_sender_sees_the_view_on_the_read_receipt(alice, bob, chat_id):
    message = alice.send_photo(chat_id, [bob], viewOnce=True)
    bob.send_receipt("read", message)

    claim_photo(bob, message)

    [viewed_at] = alice.fetch_values("receipt", "viewedAt")
    assert viewed_at is not None


def test_private_read_hides_the_view_from_the_sender(alice, bob, chat_id):
    message = alice.send_photo(chat_id, [bob], viewOnce=True)
    bob.send_receipt("read", message, isPrivate=True)

    claim_photo(bob, message)

    assert alice.fetch_values("receipt", "viewedAt") == [None]


def test_capture_notice_reaches_only_the_sender_and_only_once(alice, bob, carol, group_id):
    message = alice.send_photo(group_id, [bob, carol], viewOnce=True)

    for _ in range(2):
        bob.socket.call("capture:report", {"messageId": message["id"]})

    assert alice.fetch_values("captureNotice", "accountId") == [bob.id]
    assert carol.fetch_values("captureNotice", "accountId") == []
