"""Accepts the receipts of the app's fake billing service as well as prepaid codes."""

import hashlib

from letterlock.billing.prepaid_codes import PrepaidCodeVerifier
from letterlock.billing.products import PRODUCTS
from letterlock.billing.receipts import VerifiedReceipt


class FakeReceiptVerifier:
    def verify_receipt(self, receipt: str) -> VerifiedReceipt:
        """A fake receipt is `fake:<product id>:<unique text>`."""
        for product in PRODUCTS:
            if receipt.startswith(f"fake:{product.id}:"):
                return VerifiedReceipt(hashlib.sha256(receipt.encode()).digest(), product)
        return PrepaidCodeVerifier().verify_receipt(receipt)
