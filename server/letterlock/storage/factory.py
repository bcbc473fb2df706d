from pathlib import Path
from urllib.parse import unquote, urlsplit

from letterlock.storage.directory import DirectoryObjectStore
from letterlock.storage.object_store import ObjectStore


def create_object_store(storage_url: str) -> ObjectStore:
    """Return the store for `storage_url`: `file:///directory` or `s3://bucket`."""
    url = urlsplit(storage_url)
    if url.scheme == "file":
        return DirectoryObjectStore(Path(unquote(url.path)))

    # Importing boto3 adds to the start-up time and memory of every process, so it happens only when S3 is configured.
    from letterlock.storage.s3 import S3ObjectStore

    return S3ObjectStore(url.netloc)
