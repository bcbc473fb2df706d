"""Return paths, and the bounces that arrive at them.

Every recipient of a message knows its return path, so a bounce is only a claim. It counts once per actual recipient.
"""

import re
from collections.abc import Mapping
from uuid import UUID

from letterlock.accounts.addresses import build_address
from letterlock.accounts.locking import lock_account
from letterlock.database import db
from letterlock.gateway.models import OutboundMail
from letterlock.gateway.notices import BOUNCE_NOTICE, store_notice
from letterlock.server_keys import compute_keyed_hash

RETURN_PATH = re.compile(r"bounce-([0-9a-f]{32})@", re.IGNORECASE | re.ASCII)


def build_return_path(outbound_id: UUID) -> str:
    """Return an envelope sender that identifies one message and reveals nothing about its account."""
    return build_address(f"bounce-{outbound_id.hex}")


def find_outbound_mail(address: str) -> OutboundMail | None:
    """Return the mail whose return path is `address`."""
    match = RETURN_PATH.match(address)
    return db.session.get(OutboundMail, UUID(match[1])) if match else None


def hash_recipient(outbound_id: UUID, ascii_address: str) -> str:
    return compute_keyed_hash("outbound-recipient", f"{outbound_id} {ascii_address.lower()}").hex()


def filter_new_failures(outbound: OutboundMail, reasons: Mapping[str, str]) -> dict[str, str]:
    """Return the entries of `reasons` for the recipients of `outbound` that have not bounced before."""
    return {
        address: reason
        for address, reason in reasons.items()
        if hash_recipient(outbound.id, address) in outbound.recipient_hashes
    }


def record_bounce(returned_mail: OutboundMail, reasons: Mapping[str, str]) -> None:
    """Notify the sender of the new failures among `reasons`, in the caller's transaction."""
    # The lock orders concurrent bounces, so the row is loaded again under it.
    lock_account(returned_mail.account_id)
    outbound = db.session.get_one(OutboundMail, returned_mail.id, populate_existing=True)
    if new_reasons := filter_new_failures(outbound, reasons):
        bounced_hashes = {hash_recipient(outbound.id, address) for address in new_reasons}
        outbound.recipient_hashes = list(set(outbound.recipient_hashes) - bounced_hashes)
        store_notice(outbound, BOUNCE_NOTICE, new_reasons)
