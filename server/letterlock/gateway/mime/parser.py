"""Conversion of a received message into the fields of the mail content JSON."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, datetime
from email.utils import parsedate_to_datetime

from letterlock.gateway.mime.bodies import BodyReader, ParsedAttachment
from letterlock.gateway.mime.headers import NamedAddress, decode_encoded_words, decode_raw_value, parse_address_list
from letterlock.gateway.mime.parts import parse_part
from letterlock.gateway.mime.transfer_encodings import decode_body
from letterlock.mail.schemas import MAX_SUBJECT_LENGTH

ANGLE_BRACKETED = re.compile(r"<([^<>]+)>")


@dataclass(frozen=True)
class Unsubscribe:
    mailto: str | None
    url: str | None
    one_click: bool


@dataclass(frozen=True)
class ParsedMessage:
    authors: list[NamedAddress]
    to: list[NamedAddress]
    subject: str
    sent_at: datetime
    message_id: str | None
    in_reply_to: str | None
    text: str
    html: str | None = None
    cc: Sequence[NamedAddress] = ()
    reply_to: Sequence[NamedAddress] = ()
    references: Sequence[str] = ()
    attachments: Sequence[ParsedAttachment] = ()
    headers: Sequence[tuple[str, str]] = ()
    unsubscribe: Unsubscribe | None = None
    # The machine-readable part of a bounce.
    delivery_status: str = ""


def parse_message(message: bytes, received_at: datetime) -> ParsedMessage:
    """Parse any byte string. If some content cannot be decoded, `message` itself is attached as original.eml."""
    root = parse_part(message, 0, len(message))
    reader = BodyReader()
    body = reader.read_part(root)
    original = ParsedAttachment("original.eml", "message/rfc822", None, decode_body(memoryview(message), "binary"))
    headers = [(name, decode_raw_value(value, reader.charset)) for name, value in root.fields]
    first_values = {name.lower(): value for name, value in reversed(headers)}
    return ParsedMessage(
        authors=_collect_addresses(headers, "from"),
        to=_collect_addresses(headers, "to"),
        cc=_collect_addresses(headers, "cc"),
        reply_to=_collect_addresses(headers, "reply-to"),
        subject=decode_encoded_words(first_values.get("subject", ""))[:MAX_SUBJECT_LENGTH],
        sent_at=_parse_date(first_values.get("date", "")) or received_at,
        message_id=next(iter(_parse_message_ids(first_values.get("message-id", ""))), None),
        in_reply_to=next(iter(_parse_message_ids(first_values.get("in-reply-to", ""))), None),
        references=_parse_message_ids(first_values.get("references", "")),
        text=body.text,
        html=body.html or None,
        attachments=reader.attachments if reader.is_intact else [*reader.attachments, original],
        headers=headers,
        unsubscribe=_parse_unsubscribe(first_values),
        delivery_status=reader.delivery_status,
    )


def _collect_addresses(headers: list[tuple[str, str]], lowercase_name: str) -> list[NamedAddress]:
    return [mailbox for name, value in headers if name.lower() == lowercase_name for mailbox in parse_address_list(value)]


def _parse_date(value: str) -> datetime | None:
    try:
        date = parsedate_to_datetime(value)
        return date.replace(tzinfo=date.tzinfo or UTC).astimezone(UTC)
    except (ValueError, OverflowError):
        return None


def _parse_message_ids(value: str) -> list[str]:
    return _find_bracketed_values(value) or [word for word in value.split() if "@" in word]


def _find_bracketed_values(value: str) -> list[str]:
    # Some senders fold a long identifier or URL in its middle.
    return ["".join(content.split()) for content in ANGLE_BRACKETED.findall(value) if content.strip()]


def _parse_unsubscribe(first_values: dict[str, str]) -> Unsubscribe | None:
    targets = _find_bracketed_values(decode_encoded_words(first_values.get("list-unsubscribe", "")))
    targets_by_scheme = {target.partition(":")[0].lower(): target for target in reversed(targets)}
    mailto = targets_by_scheme.get("mailto")
    url = targets_by_scheme.get("https") or targets_by_scheme.get("http")
    if not mailto and not url:
        return None
    allows_post = first_values.get("list-unsubscribe-post", "").lower() == "list-unsubscribe=one-click"
    return Unsubscribe(mailto, url, one_click=allows_post and "https" in targets_by_scheme)
