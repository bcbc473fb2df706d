"""Return paths, and the notices that tell a sender about undeliverable mail."""

import re
from collections.abc import Mapping
from uuid import UUID, uuid4

from letterlock.accounts.addresses import build_address, resolve_addresses
from letterlock.accounts.models import Account
from letterlock.clock import get_current_time
from letterlock.database import db
from letterlock.gateway.authentication.sender import Authentication
from letterlock.gateway.encryption import store_encrypted_message
from letterlock.gateway.mime.headers import NamedAddress, replace_control_characters
from letterlock.gateway.mime.parser import ParsedMessage
from letterlock.gateway.mime.parts import parse_part
from letterlock.gateway.models import OutboundMail
from letterlock.mail.schemas import MAX_SUBJECT_LENGTH

RETURN_PATH = re.compile(r"bounce-([0-9a-f]{32})@", re.IGNORECASE | re.ASCII)
MAX_REPORT_BLOCK_COUNT = 101
MAX_REPORT_FIELD_LENGTH = 300


def build_return_path(outbound_id: UUID) -> str:
    """Return an envelope sender that identifies one message and reveals nothing about its account."""
    return build_address(f"bounce-{outbound_id.hex}")


def find_outbound_mail(address: str) -> OutboundMail | None:
    """Return the mail whose return path is `address`."""
    match = RETURN_PATH.match(address)
    return db.session.get(OutboundMail, UUID(match[1])) if match else None


def parse_failed_recipients(delivery_status: str) -> dict[str, str]:
    """Return the reason for each recipient that a delivery status notification (RFC 3464) reports as failed."""
    blocks = delivery_status.encode().split(b"\n\n")[:MAX_REPORT_BLOCK_COUNT]
    reports = [parse_part(block, 0, len(block)) for block in map(bytes.strip, blocks)]
    return {
        _decode_report_field(report.get_value("original-recipient") or report.get_value("final-recipient")): (
            _decode_report_field(report.get_value("diagnostic-code") or report.get_value("status"))
        )
        for report in reports
        if report.get_token("action") == "failed"
    }


def store_failure_notice(outbound: OutboundMail, reasons: Mapping[str, str]) -> None:
    """Put a notice in the sender's Inbox that gives the reason for each failed recipient, in the caller's transaction."""
    main_address = build_address(db.session.get_one(Account, outbound.account_id).username)
    mailboxes = resolve_addresses([outbound.from_addr, main_address])
    mailbox = mailboxes.get(outbound.from_addr) or mailboxes.get(main_address)
    if mailbox is None:
        return
    subject = outbound.subject or "(no subject)"
    paragraphs = [
        f"Your message “{subject}” could not be delivered to:",
        *(f"{address}\nReason: {reason}" for address, reason in reasons.items()),
        "Check the address for typing mistakes, then send the message again. Any other recipients are not affected.",
    ]
    notice = ParsedMessage(
        authors=[NamedAddress("Mail delivery", build_address("mailer-daemon"))],
        to=[NamedAddress("", outbound.from_addr)],
        subject=f"Not delivered: {subject}"[:MAX_SUBJECT_LENGTH],
        sent_at=get_current_time(),
        message_id=build_address(str(uuid4())),
        in_reply_to=outbound.message_id,
        text="\n\n".join(paragraphs),
    )
    store_encrypted_message(notice, Authentication(), [], [mailbox])


def _decode_report_field(value: bytes) -> str:
    """Drop the type prefix of a value such as `rfc822; jane@example.com`."""
    text = replace_control_characters(value.decode(errors="replace").split(";", 1)[-1])
    return " ".join(text.split())[:MAX_REPORT_FIELD_LENGTH]
