"""Content-Transfer-Encoding decoders that salvage what they can and report whether anything was dropped."""

import binascii
import re
import string
from io import BytesIO
from typing import NamedTuple

import pybase64

BLOCK_SIZE_BYTES = 2**18
UNSUPPORTED_ENCODINGS = {"uuencode", "x-uuencode", "uue", "x-uue", "binhex", "binhex40"}
WHITESPACE = string.whitespace.encode()
NON_BASE64_DIGITS = bytes(range(256)).translate(None, f"{string.ascii_letters}{string.digits}+/".encode())
PADDING = re.compile(rb"=[=\s]*")


class DecodedBody(NamedTuple):
    content: bytes
    is_intact: bool


def decode_body(body: memoryview, transfer_encoding: str) -> DecodedBody:
    if transfer_encoding == "base64":
        return decode_base64(body)
    if transfer_encoding == "quoted-printable":
        return DecodedBody(binascii.a2b_qp(body), is_intact=True)
    # Unknown labels are in practice misspellings of 7bit and 8bit.
    return DecodedBody(bytes(body), is_intact=transfer_encoding not in UNSUPPORTED_ENCODINGS)


def decode_base64(encoded: memoryview) -> DecodedBody:
    """Decode up to the first padding character. Missing padding is tolerated; foreign or trailing text is reported."""
    padding = PADDING.search(encoded)
    is_intact = padding is None or padding.end() == len(encoded)
    unpadded = encoded[: padding.start()] if padding else encoded
    output = BytesIO()
    digits = b""
    # Working in blocks keeps temporary copies small and lets other threads run during a large attachment.
    for offset in range(0, len(unpadded), BLOCK_SIZE_BYTES):
        block = bytes(unpadded[offset : offset + BLOCK_SIZE_BYTES]).translate(None, WHITESPACE)
        block_digits = block.translate(None, NON_BASE64_DIGITS)
        is_intact = is_intact and len(block_digits) == len(block)
        digits += block_digits
        aligned_length = len(digits) - len(digits) % 4
        output.write(pybase64.b64decode(digits[:aligned_length], validate=True))
        digits = digits[aligned_length:]
    if len(digits) > 1:
        output.write(binascii.a2b_base64(digits + b"=="))
    return DecodedBody(output.getvalue(), is_intact)
