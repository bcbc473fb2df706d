"""The interface that decides whether a claimed purchase was paid for."""

from dataclasses import dataclass
from typing import Protocol

from letterlock.billing.products import Product


@dataclass(frozen=True)
class VerifiedReceipt:
    # The same for every spelling of one receipt.
    receipt_hash: bytes
    product: Product


class ReceiptVerifier(Protocol):
    def verify_receipt(self, receipt: str) -> VerifiedReceipt:
        """Raise `ReceiptInvalidError` unless `receipt` proves a payment. It is called outside any transaction."""
