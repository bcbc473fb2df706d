"""Reads a delivery status notification (RFC 3464). Its text is untrusted, so only addresses and status codes are taken."""

import re

from letterlock.gateway.mime.parts import Part, parse_part
from letterlock.mail.schemas import MAX_RECIPIENT_COUNT

# One block about the message, then one per recipient.
MAX_BLOCK_COUNT = 1 + MAX_RECIPIENT_COUNT
# An enhanced status code of RFC 3463, but not a part of an IP address.
STATUS_CODE = re.compile(r"(?<![\d.])[45]\.(?P<subject>\d)\.(?P<detail>\d{1,3})(?!\.?\d)", re.ASCII)
DEFAULT_REASON = "The message was not accepted."
# By `subject.detail`, or by `subject` alone.
REASONS = {
    "1.1": "The address does not exist.",
    "1.2": "The domain of the address does not exist.",
    "2.1": "The mailbox is disabled.",
    "2.2": "The mailbox is full.",
    "2.3": "The message is too large.",
    "3.4": "The message is too large.",
    "4": "The recipient's mail server could not be reached.",
    "7": "The recipient's mail server blocked the message.",
}


def parse_failed_recipients(delivery_status: str) -> dict[str, str]:
    """Return the reason for each lower-case address that `delivery_status` reports as failed."""
    blocks = delivery_status.encode().split(b"\n\n")[:MAX_BLOCK_COUNT]
    reports = [parse_part(block, 0, len(block)) for block in map(bytes.strip, blocks)]
    return {_get_recipient(report): _describe_status(report) for report in reports if report.get_token("action") == "failed"}


def _get_recipient(report: Part) -> str:
    """Return the address of a value such as `rfc822; jane@example.com`."""
    value = report.get_value("original-recipient") or report.get_value("final-recipient")
    return value.decode(errors="replace").rpartition(";")[2].strip("<> \t").lower()


def _describe_status(report: Part) -> str:
    # Some servers put only the generic 5.0.0 into Status, and the exact code into Diagnostic-Code.
    fields = report.get_value("diagnostic-code") + b" " + report.get_value("status")
    code = STATUS_CODE.search(fields.decode(errors="replace"))
    if code is None:
        return DEFAULT_REASON
    reason = REASONS.get(f"{code['subject']}.{code['detail']}") or REASONS.get(code["subject"], DEFAULT_REASON)
    return f"{reason} (Code {code[0]})"
