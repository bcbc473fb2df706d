"""The fields of the mail content JSON that go into an outbound message."""

import re
from typing import Annotated
from uuid import UUID

import dns.exception
import dns.name
from pydantic import AfterValidator, Field

from letterlock.gateway.mime.headers import replace_control_characters
from letterlock.mail.schemas import MAX_ATTACHMENT_COUNT, MAX_RECIPIENT_COUNT, MAX_SUBJECT_LENGTH
from letterlock.schemas import MAX_ADDRESS_LENGTH, Schema, Secret

ASCII_ADDRESS = re.compile(r"[\w!#$%&'*+/=?^`{|}~.-]+@[a-z0-9-]+(\.[a-z0-9-]+)+", re.ASCII | re.IGNORECASE)


def encode_address(address: str) -> str | None:
    """Return `address` in ASCII with an IDNA domain, or None if it cannot be written safely in a command or header."""
    local_part, _, domain = address.rpartition("@")
    try:
        # Python's "idna" codec is IDNA 2003, which would turn straße.example into another domain, strasse.example.
        domain_name = dns.name.from_text(domain, idna_codec=dns.name.IDNA_2008_UTS_46)
    except dns.exception.DNSException:
        return None
    ascii_address = f"{local_part}@{domain_name.to_text(omit_final_dot=True)}"
    return ascii_address if ASCII_ADDRESS.fullmatch(ascii_address) else None


HeaderText = Annotated[str, AfterValidator(replace_control_characters)]


class OutboundMailbox(Schema):
    name: HeaderText | None = None
    address: str = Field(max_length=MAX_ADDRESS_LENGTH)


class OutboundAttachment(Schema):
    file_name: HeaderText | None = None
    content_type: str | None = None
    content_id: str | None = None
    storage_key: UUID
    file_key: Secret


class OutboundContent(Schema):
    author: OutboundMailbox | None = Field(None, alias="from")
    to: list[OutboundMailbox] = Field([], max_length=MAX_RECIPIENT_COUNT)
    cc: list[OutboundMailbox] = Field([], max_length=MAX_RECIPIENT_COUNT)
    subject: HeaderText = Field("", max_length=MAX_SUBJECT_LENGTH)
    message_id: HeaderText | None = None
    in_reply_to: str | None = None
    references: list[str] = Field([])
    text: str | None = None
    html: str | None = None
    attachments: list[OutboundAttachment] = Field([], max_length=MAX_ATTACHMENT_COUNT)
