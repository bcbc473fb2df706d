"""The contract of `ObjectStore`. It also runs against the S3 server at S3_TEST_ENDPOINT_URL when that is set."""

import io
import os
import random
import secrets
from contextlib import closing, suppress
from functools import partial

import boto3
import pytest

from letterlock.storage.factory import create_object_store
from letterlock.storage.object_store import ObjectNotFoundError
from letterlock.units import MIB
from tests.support.concurrency import run_concurrently

S3_ENDPOINT_URL = os.environ.get("S3_TEST_ENDPOINT_URL")


class BrokenStream(io.RawIOBase):
    def readable(self):
        return True

    def read(self, _size=-1):
        raise OSError("the source failed")


@pytest.fixture
def directory_url(tmp_path):
    return tmp_path.as_uri()


@pytest.fixture
def bucket_url(monkeypatch):
    monkeypatch.setenv("AWS_ENDPOINT_URL", S3_ENDPOINT_URL)
    monkeypatch.setenv("AWS_ACCESS_KEY_ID", "letterlock-test")
    monkeypatch.setenv("AWS_SECRET_ACCESS_KEY", "letterlock-test")
    monkeypatch.setenv("AWS_DEFAULT_REGION", "us-east-1")
    monkeypatch.setenv("AWS_EC2_METADATA_DISABLED", "true")
    bucket = boto3.Session().resource("s3").create_bucket(Bucket=f"letterlock-test-{secrets.token_hex(6)}")
    yield f"s3://{bucket.name}"
    bucket.objects.all().delete()
    bucket.delete()


@pytest.fixture(params=["directory_url", "bucket_url"] if S3_ENDPOINT_URL else ["directory_url"])
def store(request):
    return create_object_store(request.getfixturevalue(request.param))


def read_object(store, key):
    with closing(store.open(key)) as stream:
        return stream.read()


@pytest.mark.parametrize("size_bytes", [0, 100, 9 * MIB], ids=["empty", "small", "multipart"])
def test_object_is_read_back_unchanged(store, size_bytes):
    content = random.Random(1).randbytes(size_bytes)

    store.put("media/object", io.BytesIO(content))

    assert read_object(store, "media/object") == content


def test_put_replaces_an_object(store):
    store.put("media/object", io.BytesIO(b"first"))

    store.put("media/object", io.BytesIO(b"second"))

    assert read_object(store, "media/object") == b"second"


def test_concurrent_puts_of_one_key_all_succeed(store):
    content = bytes(MIB)

    run_concurrently([partial(store.put, "media/object", io.BytesIO(content)) for _ in range(8)])

    assert read_object(store, "media/object") == content


def test_failed_put_stores_nothing(store):
    with suppress(OSError):
        store.put("media/object", BrokenStream())

    assert list(store.list_keys("")) == []


def test_deleted_object_is_not_found(store):
    store.put("media/object", io.BytesIO(b"content"))

    store.delete("media/object")

    with pytest.raises(ObjectNotFoundError):
        store.open("media/object")


def test_deleting_a_missing_object_leaves_the_others(store):
    store.put("media/object", io.BytesIO(b"content"))

    store.delete("media/missing")

    assert list(store.list_keys("")) == ["media/object"]


def test_keys_are_listed_by_prefix(store):
    for key in ("media/ab/first", "media/cd/second", "spool/third"):
        store.put(key, io.BytesIO(b"content"))

    assert sorted(store.list_keys("media/")) == ["media/ab/first", "media/cd/second"]
