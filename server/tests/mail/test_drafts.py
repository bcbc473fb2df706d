from datetime import timedelta

import pytest

from letterlock.mail import drafts
from letterlock.media.tasks import clean_up_media
from tests.factories import AccountFactory
from tests.support.clock import advance_time
from tests.support.payloads import build_draft, build_mail, create_ciphertext, create_id


def save_revision(api, draft, **overrides):
    return api.put(f"/drafts/{draft['id']}", json=build_draft(baseRevisionId=draft["revisionId"], **overrides))


@pytest.fixture
def draft(api):
    return api.put(f"/drafts/{create_id()}", json=build_draft()).json


def test_draft_is_synced(api, draft):
    assert api.fetch_entities("draft") == {draft["id"]: draft}


def test_revision_replaces_the_body(api, draft):
    enc_body = create_ciphertext()

    save_revision(api, draft, encBody=enc_body)

    assert api.fetch_entities("draft")[draft["id"]]["encBody"] == enc_body


def test_repeated_revision_returns_the_first_result(api, draft):
    revision_id = create_id()
    first_response = save_revision(api, draft, revisionId=revision_id)

    assert save_revision(api, draft, revisionId=revision_id).json == first_response.json


def test_revision_on_a_stale_base_conflicts(api, draft):
    save_revision(api, draft)

    assert save_revision(api, draft).json["code"] == "revision_conflict"


def test_quota_counts_only_the_current_revision(api, account, draft):
    save_revision(api, draft, encBody=create_ciphertext(40))

    assert account.used_bytes == 40


def test_deleting_a_draft_frees_its_quota(api, account, draft):
    api.delete(f"/drafts/{draft['id']}")

    assert account.used_bytes == 0


def test_deleted_draft_cannot_be_saved_again(api, draft):
    api.delete(f"/drafts/{draft['id']}")

    assert save_revision(api, draft).json["code"] == "entity_deleted"


def test_sending_deletes_the_draft(api, account, draft, recipient_address):
    api.post("/mail/send", json=build_mail(account, [recipient_address], draftId=draft["id"]))

    assert api.fetch_entities("draft") == {draft["id"]: None}


def test_sending_replaces_the_quota_of_the_draft_with_that_of_the_sent_copy(api, account, draft, recipient_address):
    api.post("/mail/send", json=build_mail(account, [recipient_address], draftId=draft["id"], encBody=create_ciphertext(40)))

    assert account.used_bytes == 40


def test_first_save_that_arrives_after_the_send_is_refused(api, account, recipient_address):
    draft_id = create_id()
    api.post("/mail/send", json=build_mail(account, [recipient_address], draftId=draft_id))

    assert api.put(f"/drafts/{draft_id}", json=build_draft()).json["code"] == "entity_deleted"


def test_refused_send_keeps_the_draft(api, account, draft, recipient_address):
    with advance_time(timedelta(days=4)):
        api.post("/mail/send", json=build_mail(account, [recipient_address], draftId=draft["id"]))

    assert api.fetch_entities("draft") == {draft["id"]: draft}


def test_expired_account_saves_drafts(sign_in):
    api = sign_in(AccountFactory(is_expired=True))

    assert api.put(f"/drafts/{create_id()}", json=build_draft()).status_code == 200


def test_drafts_of_a_full_account_are_bounded(sign_in, monkeypatch):
    monkeypatch.setattr(drafts, "DRAFT_ALLOWANCE_BYTES", 150)
    api = sign_in(AccountFactory(is_full=True))
    api.put(f"/drafts/{create_id()}", json=build_draft())

    assert api.put(f"/drafts/{create_id()}", json=build_draft()).json["code"] == "storage_full"


def test_attachment_survives_later_revisions(api, draft):
    attachments = [{"storageKey": api.upload_media()}]
    save_revision(api, save_revision(api, draft, attachments=attachments).json, attachments=attachments)

    with advance_time(timedelta(days=2)):
        clean_up_media()

    assert api.get(f"/media/{attachments[0]['storageKey']}").status_code == 200


def test_removed_attachment_is_deleted(api, draft, object_store):
    save_revision(api, save_revision(api, draft, attachments=[{"storageKey": api.upload_media()}]).json)

    clean_up_media()

    assert list(object_store.list_keys("")) == []


def test_draft_cannot_be_moved_to_another_folder(api, draft):
    api.patch("/mail", json={"ids": [draft["id"]], "folder": "inbox"})

    assert api.fetch_entities("draft") == {draft["id"]: draft}
