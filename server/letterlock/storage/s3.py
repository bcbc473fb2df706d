from collections.abc import Iterator
from typing import IO, cast

import boto3
from boto3.s3.transfer import TransferConfig

from letterlock.storage.object_store import ObjectNotFoundError

# The transfer manager's threads do not cooperate with gevent.
TRANSFER_CONFIG = TransferConfig(use_threads=False)


class S3ObjectStore:
    """Any S3-compatible server. boto3 reads the endpoint and the credentials from its standard `AWS_*` variables."""

    def __init__(self, bucket: str) -> None:
        self._bucket = bucket
        self._client = boto3.Session().client("s3")

    def put(self, key: str, stream: IO[bytes]) -> None:
        self._client.upload_fileobj(stream, self._bucket, key, Config=TRANSFER_CONFIG)

    def open(self, key: str) -> IO[bytes]:
        try:
            return cast(IO[bytes], self._client.get_object(Bucket=self._bucket, Key=key)["Body"])
        except self._client.exceptions.NoSuchKey as error:
            raise ObjectNotFoundError(key) from error

    def delete(self, key: str) -> None:
        self._client.delete_object(Bucket=self._bucket, Key=key)

    def list_keys(self, prefix: str) -> Iterator[str]:
        for page in self._client.get_paginator("list_objects_v2").paginate(Bucket=self._bucket, Prefix=prefix):
            yield from (entry["Key"] for entry in page.get("Contents", []))
