from datetime import timedelta

import pytest

from letterlock.mail.attachments import MAX_TOTAL_ATTACHMENT_BYTES
from letterlock.media.storage import get_ciphertext_size
from letterlock.media.tasks import clean_up_media
from tests.factories import AccountFactory, get_address
from tests.support.clock import advance_time
from tests.support.payloads import build_mail, create_id


def send_attachments(api, sender, to_address, *storage_keys):
    attachments = [{"storageKey": storage_key} for storage_key in storage_keys]
    return api.post("/mail/send", json=build_mail(sender, [to_address], attachments=attachments))


def delete_all_mail(api):
    api.post("/mail/delete", json={"ids": list(api.fetch_entities("mail"))})


@pytest.fixture
def sent_storage_key(api, account, recipient_address):
    storage_key = api.upload_media(b"attachment")
    send_attachments(api, account, recipient_address, storage_key)
    return storage_key


def test_recipient_downloads_the_attachment(recipient_api, sent_storage_key):
    assert recipient_api.get(f"/media/{sent_storage_key}").data == b"attachment"


def test_attachment_counts_toward_both_quotas(account, recipient, sent_storage_key):
    assert account.used_bytes == recipient.used_bytes == 100 + len(b"attachment")


def test_received_attachment_is_forwarded_without_an_upload(recipient, recipient_api, sent_storage_key, sign_in):
    third_account = AccountFactory()

    send_attachments(recipient_api, recipient, get_address(third_account), sent_storage_key)

    assert sign_in(third_account).get(f"/media/{sent_storage_key}").status_code == 200


def test_unreadable_object_cannot_be_attached(sign_in, sent_storage_key):
    other_account = AccountFactory()

    response = send_attachments(sign_in(other_account), other_account, get_address(other_account), sent_storage_key)

    assert response.json["code"] == "media_not_found"


def test_chat_media_cannot_be_attached(api, account, recipient_address):
    response = send_attachments(api, account, recipient_address, api.upload_media(purpose="chat"))

    assert response.json["code"] == "media_not_found"


def test_error_lists_every_missing_object(api, account, recipient_address):
    missing_keys = [create_id(), create_id()]

    response = send_attachments(api, account, recipient_address, api.upload_media(), *missing_keys)

    assert response.json["details"] == {"storageKeys": missing_keys}


@pytest.mark.parametrize(("excess_bytes", "expected_status"), [(0, 200), (1, 413)])
def test_attachments_are_limited_to_25_megabytes_in_total(api, account, recipient_address, excess_bytes, expected_status):
    sizes = [MAX_TOTAL_ATTACHMENT_BYTES - 10, 10 + excess_bytes]
    storage_keys = [api.upload_media(bytes(get_ciphertext_size(size_bytes))) for size_bytes in sizes]

    assert send_attachments(api, account, recipient_address, *storage_keys).status_code == expected_status


def test_object_is_kept_while_one_copy_references_it(api, recipient_api, sent_storage_key):
    delete_all_mail(api)

    with advance_time(timedelta(days=2)):
        clean_up_media()

    assert recipient_api.get(f"/media/{sent_storage_key}").status_code == 200


def test_object_is_deleted_with_its_last_copy(api, recipient_api, sent_storage_key, object_store):
    delete_all_mail(api)
    delete_all_mail(recipient_api)

    clean_up_media()

    assert list(object_store.list_keys("")) == []
