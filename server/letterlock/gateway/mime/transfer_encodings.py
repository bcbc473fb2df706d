"""Content-Transfer-Encoding decoders that tolerate malformed input and report whether anything was dropped."""

import binascii
import re
import string
from collections.abc import Callable, Iterable, Iterator
from dataclasses import dataclass

import pybase64

from letterlock.units import KIB

BLOCK_SIZE_BYTES = 64 * KIB
UNSUPPORTED_ENCODINGS = {"uuencode", "x-uuencode", "uue", "x-uue", "binhex", "binhex40"}
WHITESPACE = string.whitespace.encode()
BASE64_DIGITS = f"{string.ascii_letters}{string.digits}+/".encode()
NON_BASE64_DIGITS = bytes(range(256)).translate(None, BASE64_DIGITS)
PADDING = re.compile(rb"=[=\s]*")


@dataclass(frozen=True)
class DecodedBody:
    """Content that is decoded on demand, so that a large attachment never needs a second copy in memory."""

    size_bytes: int
    is_intact: bool
    iterate_blocks: Callable[[], Iterable[bytes | memoryview]]

    def read(self) -> bytes:
        return b"".join(self.iterate_blocks())


def decode_body(body: memoryview, transfer_encoding: str) -> DecodedBody:
    if transfer_encoding == "base64":
        return decode_base64(body)
    # Unknown labels are in practice misspellings of 7bit and 8bit.
    content = binascii.a2b_qp(body) if transfer_encoding == "quoted-printable" else body
    return DecodedBody(len(content), transfer_encoding not in UNSUPPORTED_ENCODINGS, lambda: [content])


def decode_base64(encoded: memoryview) -> DecodedBody:
    """Decode up to the first padding character. Wrong padding is tolerated; foreign or trailing text is reported."""
    padding = PADDING.search(encoded)
    unpadded = encoded[: padding.start()] if padding else encoded
    is_intact = padding is None or padding.end() == len(encoded)
    digit_count = 0
    for block in _split_blocks(unpadded):
        non_digits = block.translate(None, BASE64_DIGITS)
        is_intact &= not non_digits.strip(WHITESPACE)
        digit_count += len(block) - len(non_digits)
    return DecodedBody(digit_count * 3 // 4, is_intact, lambda: _decode_base64_blocks(unpadded))


def _decode_base64_blocks(unpadded: memoryview) -> Iterator[bytes]:
    digits = b""
    for block in _split_blocks(unpadded):
        digits += block.translate(None, NON_BASE64_DIGITS)
        aligned_length = len(digits) - len(digits) % 4
        yield pybase64.b64decode(digits[:aligned_length], validate=True)
        digits = digits[aligned_length:]
    # A single digit holds less than one byte.
    if len(digits) > 1:
        yield binascii.a2b_base64(digits + b"==")


def _split_blocks(data: memoryview) -> Iterator[bytes]:
    return (bytes(data[offset : offset + BLOCK_SIZE_BYTES]) for offset in range(0, len(data), BLOCK_SIZE_BYTES))
