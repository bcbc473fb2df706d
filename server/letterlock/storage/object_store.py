from collections.abc import Iterator
from typing import IO, Protocol


class ObjectNotFoundError(Exception):
    pass


class ObjectStore(Protocol):
    """Stores byte streams under slash-separated keys. The server builds every key; none comes from a client verbatim."""

    def put(self, key: str, stream: IO[bytes]) -> None:
        """Store the rest of `stream` durably. A reader sees the whole object or none of it."""

    def open(self, key: str) -> IO[bytes]:
        """Return a stream that the caller closes. Raises `ObjectNotFoundError`."""

    def delete(self, key: str) -> None:
        """Delete the object if it exists."""

    def list_keys(self, prefix: str) -> Iterator[str]:
        """Yield the keys under `prefix`, which is empty or ends with a slash."""
