import os
import shutil
from collections.abc import Iterator
from pathlib import Path
from typing import IO
from uuid import uuid4

from letterlock.concurrency import run_in_thread
from letterlock.storage.object_store import ObjectNotFoundError

PARTIAL_SUFFIX = ".partial"


class DirectoryObjectStore:
    """One file per object. Several machines can share it only through a network file system."""

    def __init__(self, root_directory: Path) -> None:
        self._root_directory = root_directory

    def put(self, key: str, stream: IO[bytes]) -> None:
        # Copying and syncing a large file would stall every other greenlet of an API process.
        run_in_thread(_write_file, self._root_directory / key, stream)

    def open(self, key: str) -> IO[bytes]:
        try:
            return (self._root_directory / key).open("rb")
        except FileNotFoundError as error:
            raise ObjectNotFoundError(key) from error

    def delete(self, key: str) -> None:
        path = self._root_directory / key
        path.unlink(missing_ok=True)
        # A process that was killed during `put` leaves its partial file behind.
        for partial_path in path.parent.glob(f"{path.name}.*{PARTIAL_SUFFIX}"):
            partial_path.unlink(missing_ok=True)

    def list_keys(self, prefix: str) -> Iterator[str]:
        for path in (self._root_directory / prefix).rglob("*"):
            if path.is_file() and path.suffix != PARTIAL_SUFFIX:
                yield path.relative_to(self._root_directory).as_posix()


def _write_file(path: Path, stream: IO[bytes]) -> None:
    path.parent.mkdir(parents=True, exist_ok=True)
    partial_path = path.with_name(f"{path.name}.{uuid4().hex}{PARTIAL_SUFFIX}")
    try:
        with partial_path.open("wb") as partial_file:
            shutil.copyfileobj(stream, partial_file)
            partial_file.flush()
            os.fsync(partial_file.fileno())
        partial_path.replace(path)
    finally:
        partial_path.unlink(missing_ok=True)
    _sync_directory(path.parent)


def _sync_directory(directory: Path) -> None:
    """Make a rename in `directory` survive a power failure."""
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)
