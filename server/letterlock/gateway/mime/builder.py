"""Construction of an outbound message from an allow-list of validated fields.

The `email.mime` classes are used on purpose. `EmailMessage` decodes encoded words in the values that it is given, so a
subject could inject a line break.
"""

import re
from collections.abc import Callable
from datetime import datetime
from email import encoders
from email.charset import QP, Charset
from email.header import Header
from email.mime.base import MIMEBase
from email.mime.multipart import MIMEMultipart
from email.policy import compat32
from email.utils import format_datetime, formataddr
from urllib.parse import quote

from letterlock.gateway.outbound_content import OutboundAttachment, OutboundContent, OutboundMailbox, encode_address

MAX_REFERENCE_COUNT = 20
MAX_DISPLAY_NAME_LENGTH = 100
MAX_FILE_NAME_LENGTH = 255
FILE_NAME_SECTION_LENGTH = 20
IDENTIFIER = re.compile(r"[!-;=?-~]{1,900}")
# Composite types are left out, because MIME forbids base64 for them.
DISCRETE_MEDIA_TYPE = re.compile(r"(application|audio|font|image|model|text|video)/[a-z0-9.+-]{1,127}")
PLAIN_SUBJECT = re.compile(r"[ -~]{0,900}")


def build_message(
    content: OutboundContent,
    author: OutboundMailbox,
    default_message_id: str,
    sent_at: datetime,
    read_attachment: Callable[[OutboundAttachment], bytes],
) -> bytes:
    message = _build_body(content, read_attachment)
    headers: dict[str, str] = {
        "From": _format_mailboxes([author]),
        "To": _format_mailboxes(content.to) or "undisclosed-recipients:;",
        "Cc": _format_mailboxes(content.cc),
        "Subject": _encode_subject(content.subject),
        "Date": format_datetime(sent_at),
        "Message-ID": _format_identifiers([content.message_id]) or f"<{default_message_id}>",
        "In-Reply-To": _format_identifiers([content.in_reply_to]),
        "References": _format_identifiers([*content.references[:1], *content.references[1:][-MAX_REFERENCE_COUNT:]]),
    }
    for name, value in headers.items():
        if value:
            message[name] = value
    return message.as_bytes(policy=compat32.clone(linesep="\r\n"))


def _build_body(content: OutboundContent, read_attachment: Callable[[OutboundAttachment], bytes]) -> MIMEBase:
    inline_parts: list[MIMEBase] = []
    attached_parts: list[MIMEBase] = []
    for attachment in content.attachments:
        is_inline = bool(attachment.content_id) and f"cid:{attachment.content_id}" in (content.html or "")
        part = _build_attachment(attachment, read_attachment(attachment), "inline" if is_inline else "attachment")
        (inline_parts if is_inline else attached_parts).append(part)
    alternatives = [_build_text_part(content.text or "", "plain")]
    if content.html:
        alternatives.append(_combine_parts("related", [_build_text_part(content.html, "html"), *inline_parts]))
    return _combine_parts("mixed", [_combine_parts("alternative", alternatives), *attached_parts])


def _combine_parts(subtype: str, parts: list[MIMEBase]) -> MIMEBase:
    return parts[0] if len(parts) == 1 else MIMEMultipart(subtype, None, parts)


def _build_text_part(text: str, subtype: str) -> MIMEBase:
    charset = Charset("utf-8")
    charset.body_encoding = QP
    part = MIMEBase("text", subtype)
    part.set_payload(text, charset)
    return part


def _build_attachment(attachment: OutboundAttachment, file_content: bytes, disposition: str) -> MIMEBase:
    declared_type = (attachment.content_type or "").lower()
    content_type = declared_type if DISCRETE_MEDIA_TYPE.fullmatch(declared_type) else "application/octet-stream"
    part = MIMEBase(*content_type.split("/"))
    part.set_payload(file_content)
    encoders.encode_base64(part)
    part["Content-Disposition"] = ";\n ".join([disposition, *_encode_file_name(attachment.file_name or "")])
    if content_id := _format_identifiers([attachment.content_id]):
        part["Content-ID"] = content_id
    return part


def _encode_file_name(full_file_name: str) -> list[str]:
    """Return the filename parameters: one quoted string if that is safe, otherwise RFC 2231 sections."""
    file_name = full_file_name[-MAX_FILE_NAME_LENGTH:]
    if re.fullmatch(r"[\w .()+,-]{1,64}", file_name, re.ASCII):
        return [f'filename="{file_name}"']
    parameters = []
    for section_index, offset in enumerate(range(0, len(file_name), FILE_NAME_SECTION_LENGTH)):
        charset_prefix = "utf-8''" if section_index == 0 else ""
        section = quote(file_name[offset : offset + FILE_NAME_SECTION_LENGTH], safe="")
        parameters.append(f"filename*{section_index}*={charset_prefix}{section}")
    return parameters


def _encode_subject(subject: str) -> str:
    if PLAIN_SUBJECT.fullmatch(subject) and "=?" not in subject:
        return subject
    return Header(subject, "utf-8", header_name="Subject").encode()


def _format_mailboxes(mailboxes: list[OutboundMailbox]) -> str:
    return ",\n ".join(
        formataddr(((mailbox.name or "")[:MAX_DISPLAY_NAME_LENGTH], address))
        for mailbox in mailboxes
        if (address := encode_address(mailbox.address))
    )


def _format_identifiers(identifiers: list[str | None]) -> str:
    """Return the well-formed `identifiers` in angle brackets. Others come from received mail and are dropped."""
    return " ".join(f"<{identifier}>" for identifier in identifiers if identifier and IDENTIFIER.fullmatch(identifier))
