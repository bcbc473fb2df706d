"""The DKIM body hash (RFC 6376, section 3.4), computed in blocks.

dkimpy's own needs seconds and several times the message size for a large attachment, and time quadratic in the length
of a run of whitespace.
"""

import hashlib
from collections.abc import Iterator

from letterlock.units import KIB

BLOCK_SIZE_BYTES = 64 * KIB


def compute_body_hash(message: bytes, body_start: int, is_relaxed: bool) -> bytes:
    digest = hashlib.sha256()
    has_content = False
    # Empty lines count only if more content follows them.
    pending_line_break_count = 0
    for raw_block in _split_at_line_ends(message, body_start):
        block = raw_block.replace(b"\r\n", b"\n")
        if is_relaxed:
            block = _collapse_whitespace(block)
        content = block.rstrip(b"\n")
        if content:
            digest.update(b"\r\n" * pending_line_break_count)
            digest.update(content.replace(b"\n", b"\r\n"))
            has_content, pending_line_break_count = True, 0
        pending_line_break_count += len(block) - len(content)
    if has_content or not is_relaxed:
        digest.update(b"\r\n")
    return digest.digest()


def _split_at_line_ends(message: bytes, start: int) -> Iterator[bytes]:
    while start < len(message):
        line_end = message.find(b"\n", start + BLOCK_SIZE_BYTES)
        end = len(message) if line_end == -1 else line_end + 1
        yield message[start:end]
        start = end


def _collapse_whitespace(lines: bytes) -> bytes:
    lines = lines.replace(b"\t", b" ")
    # A search for one byte is many times faster than the ones below, and base64 has no spaces.
    if b" " not in lines:
        return lines
    while b"  " in lines:
        lines = lines.replace(b"  ", b" ")
    return lines.replace(b" \n", b"\n")
