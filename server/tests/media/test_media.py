import errno
import io
from contextlib import suppress
from datetime import timedelta
from uuid import UUID, uuid4

import pytest
from hypothesis import given
from hypothesis import strategies as st
from sqlalchemy import select

from letterlock.crypto.files import CHUNK_SIZE_BYTES
from letterlock.database import db, transaction
from letterlock.media import service
from letterlock.media.models import MediaObject
from letterlock.media.references import add_media_references
from letterlock.media.storage import build_object_key, get_ciphertext_size, get_plaintext_size
from letterlock.media.tasks import RETRY_DELAY, clean_up_media
from tests.device import encrypt_bytes
from tests.factories import AccountFactory
from tests.support.clock import advance_time
from tests.support.payloads import create_id


def add_reference(storage_key, account):
    with transaction():
        add_media_references([UUID(storage_key)], [(account.id, uuid4())])


def clean_up_after(duration):
    with advance_time(duration):
        clean_up_media()


def fail_with_full_disk(*_args):
    raise OSError(errno.ENOSPC, "No space left on device")


def test_uploader_downloads_the_same_bytes(api):
    content = bytes(range(256)) * 4096

    assert api.get(f"/media/{api.upload_media(content)}").data == content


def test_reference_grants_read_access(api, sign_in):
    storage_key, member = api.upload_media(purpose="chat"), AccountFactory()

    add_reference(storage_key, member)

    assert sign_in(member).get(f"/media/{storage_key}").status_code == 200


def test_repeated_upload_keeps_the_first_object(api):
    storage_key = api.upload_media(b"first")

    response = api.post_media(b"other", storage_key=storage_key)

    assert response.status_code == 200
    assert api.get(f"/media/{storage_key}").data == b"first"


def test_storage_key_of_another_account_conflicts(api, sign_in):
    storage_key = api.upload_media()

    assert sign_in(AccountFactory()).post_media(storage_key=storage_key).status_code == 409


def test_full_server_disk_is_reported(api, object_store, monkeypatch):
    monkeypatch.setattr(object_store, "put", fail_with_full_disk)

    assert api.post_media().json["code"] == "server_storage_full"


def test_retry_completes_a_failed_upload(api, object_store, monkeypatch):
    storage_key = create_id()
    with monkeypatch.context() as patch:
        patch.setattr(object_store, "put", fail_with_full_disk)
        api.post_media(b"content", storage_key=storage_key)

    api.post_media(b"content", storage_key=storage_key)

    assert api.get(f"/media/{storage_key}").data == b"content"


@pytest.mark.parametrize(("size_bytes", "expected_status"), [(1000, 200), (1001, 413), (100_000, 413)])
def test_upload_size_is_limited(api, monkeypatch, size_bytes, expected_status):
    monkeypatch.setattr(service, "MAX_OBJECT_BYTES", 1000)

    assert api.post_media(bytes(size_bytes)).status_code == expected_status


def test_full_account_cannot_upload(sign_in):
    assert sign_in(AccountFactory(is_full=True)).post_media().json["code"] == "storage_full"


@pytest.mark.parametrize(("elapsed_hours", "expected_status"), [(23, 403), (24, 200)])
def test_chat_media_has_a_daily_cap(api, override_settings, elapsed_hours, expected_status):
    override_settings(chat_media_daily_bytes=150)
    api.upload_media(bytes(100), "chat")

    with advance_time(timedelta(hours=elapsed_hours)):
        assert api.post_media(bytes(100), "chat").status_code == expected_status


def test_unreferenced_uploads_are_capped(api, override_settings):
    override_settings(unreferenced_upload_bytes=150)
    api.upload_media(bytes(100), "vault")

    assert api.post_media(bytes(100), "mail").json["code"] == "upload_limit_reached"


def test_referenced_uploads_do_not_count_toward_the_cap(api, account, override_settings):
    override_settings(unreferenced_upload_bytes=150)
    add_reference(api.upload_media(bytes(100), "vault"), account)

    assert api.post_media(bytes(100), "vault").status_code == 200


@pytest.mark.parametrize(("elapsed_hours", "expected_status"), [(23, 200), (24, 410)])
def test_chat_media_expires_by_the_clock(api, elapsed_hours, expected_status):
    storage_key = api.upload_media(purpose="chat")

    with advance_time(timedelta(hours=elapsed_hours)):
        assert api.get(f"/media/{storage_key}").status_code == expected_status


def test_deleted_chat_media_still_answers_410(api, account):
    storage_key = api.upload_media(purpose="chat")
    add_reference(storage_key, account)

    with advance_time(timedelta(hours=24)):
        clean_up_media()

        assert api.get(f"/media/{storage_key}").json["code"] == "media_expired"


@pytest.mark.parametrize(("purpose", "expected_object_count"), [("chat", 0), ("mail", 1), ("vault", 1)])
def test_only_chat_media_is_deleted_while_referenced(api, account, object_store, purpose, expected_object_count):
    add_reference(api.upload_media(purpose=purpose), account)

    clean_up_after(timedelta(hours=24))

    assert len(list(object_store.list_keys(""))) == expected_object_count


@pytest.mark.parametrize(("elapsed_hours", "expected_object_count"), [(23, 1), (24, 0)])
def test_unreferenced_upload_is_deleted_after_24_hours(api, object_store, elapsed_hours, expected_object_count):
    api.upload_media()

    clean_up_after(timedelta(hours=elapsed_hours))

    assert len(list(object_store.list_keys(""))) == expected_object_count


def test_interrupted_deletion_is_retried(api, object_store, monkeypatch):
    api.upload_media()
    with monkeypatch.context() as patch, suppress(OSError):
        patch.setattr(object_store, "delete", fail_with_full_disk)
        clean_up_after(timedelta(hours=24))

    clean_up_after(timedelta(hours=24) + RETRY_DELAY)

    assert list(object_store.list_keys("")) == []
    assert db.session.scalars(select(MediaObject)).all() == []


def test_orphan_deletion_keeps_the_objects_that_have_a_row(app, api, object_store):
    storage_key = api.upload_media()
    object_store.put(build_object_key(uuid4()), io.BytesIO(b"orphan"))

    app.test_cli_runner().invoke(args=["delete-orphaned-objects", "--yes"])

    assert list(object_store.list_keys("")) == [build_object_key(UUID(storage_key))]


@pytest.mark.parametrize("size_bytes", [0, 1, CHUNK_SIZE_BYTES, CHUNK_SIZE_BYTES + 1])
def test_ciphertext_size_matches_the_file_format(size_bytes):
    assert get_ciphertext_size(size_bytes) == len(encrypt_bytes(bytes(32), bytes(size_bytes)))


@given(st.integers(0, 2**28))
def test_plaintext_size_inverts_ciphertext_size(size_bytes):
    assert get_plaintext_size(get_ciphertext_size(size_bytes)) == size_bytes
