import io
from collections.abc import Iterable
from typing import IO, Any


def open_block_stream(blocks: Iterable[bytes | memoryview]) -> IO[bytes]:
    """Return a readable stream that takes from `blocks` only as much as each read needs."""
    return io.BufferedReader(_BlockReader(blocks))


class _BlockReader(io.RawIOBase):
    def __init__(self, blocks: Iterable[bytes | memoryview]) -> None:
        self._blocks = (block for block in blocks if block)
        self._unread = memoryview(b"")

    def readable(self) -> bool:
        return True

    def readinto(self, buffer: Any) -> int:
        block = self._unread or memoryview(next(self._blocks, b""))
        byte_count = min(len(buffer), len(block))
        buffer[:byte_count] = block[:byte_count]
        self._unread = block[byte_count:]
        return byte_count
