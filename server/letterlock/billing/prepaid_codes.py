"""Prepaid codes: 128 random bits in base32, of which the server stores only a hash."""

import base64
import hashlib
import re
import secrets
import textwrap

from letterlock.billing.errors import ReceiptInvalidError
from letterlock.billing.models import PrepaidCode
from letterlock.billing.products import PRODUCTS_BY_ID, Product
from letterlock.billing.receipts import VerifiedReceipt
from letterlock.database import db, transaction

CODE_SIZE_BYTES = 16
GROUP_LENGTH = 4
# Base32 has none of these digits, so each is a misread letter.
LOOKALIKE_DIGITS = str.maketrans("018", "OIB")


class PrepaidCodeVerifier:
    def verify_receipt(self, receipt: str) -> VerifiedReceipt:
        with transaction():
            code = db.session.get(PrepaidCode, hash_code(receipt))
        if code is None:
            raise ReceiptInvalidError
        return VerifiedReceipt(code.code_hash, PRODUCTS_BY_ID[code.product_id])


def issue_codes(product: Product, code_count: int) -> list[str]:
    codes = [format_code(secrets.token_bytes(CODE_SIZE_BYTES)) for _ in range(code_count)]
    with transaction():
        db.session.add_all(PrepaidCode(code_hash=hash_code(code), product_id=product.id) for code in codes)
    return codes


def format_code(code_bytes: bytes) -> str:
    return "-".join(textwrap.wrap(base64.b32encode(code_bytes).decode().rstrip("="), GROUP_LENGTH))


def hash_code(entered_code: str) -> bytes:
    """Ignore letter case and separators. The hash needs no key or salt, because 128 random bits cannot be guessed."""
    characters = re.sub(r"[^A-Z0-9]", "", entered_code.upper()).translate(LOOKALIKE_DIGITS)
    return hashlib.sha256(characters.encode()).digest()
