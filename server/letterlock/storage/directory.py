import os
import shutil
import tempfile
from collections.abc import Iterator
from pathlib import Path
from typing import IO

from letterlock.storage.object_store import ObjectNotFoundError

PARTIAL_SUFFIX = ".partial"


class DirectoryObjectStore:
    """One file per object. Several machines can share it only through a network file system."""

    def __init__(self, root_directory: Path) -> None:
        self._root_directory = root_directory

    def put(self, key: str, stream: IO[bytes]) -> None:
        path = self._root_directory / key
        partial_directory = self._get_partial_directory(key)
        partial_directory.mkdir(parents=True, exist_ok=True)
        try:
            with tempfile.NamedTemporaryFile(dir=partial_directory, delete=False) as partial_file:
                shutil.copyfileobj(stream, partial_file)
                partial_file.flush()
                os.fsync(partial_file.fileno())
            Path(partial_file.name).replace(path)
        finally:
            shutil.rmtree(partial_directory, ignore_errors=True)
        _sync_directory(path.parent)

    def open(self, key: str) -> IO[bytes]:
        try:
            return (self._root_directory / key).open("rb")
        except FileNotFoundError as error:
            raise ObjectNotFoundError(key) from error

    def delete(self, key: str) -> None:
        (self._root_directory / key).unlink(missing_ok=True)
        # A process that was killed during `put` leaves its partial file behind.
        shutil.rmtree(self._get_partial_directory(key), ignore_errors=True)

    def list_keys(self, prefix: str) -> Iterator[str]:
        for directory, _, file_names in os.walk(self._root_directory / prefix):
            if not directory.endswith(PARTIAL_SUFFIX):
                yield from (Path(directory, name).relative_to(self._root_directory).as_posix() for name in file_names)

    def _get_partial_directory(self, key: str) -> Path:
        return self._root_directory / (key + PARTIAL_SUFFIX)


def _sync_directory(directory: Path) -> None:
    """Make a rename in `directory` survive a power failure."""
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)
