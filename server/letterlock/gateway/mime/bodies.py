"""Flattening of a part tree into one text body, one HTML body and a list of attachments."""

import html
from dataclasses import dataclass

from letterlock.gateway.mime.charsets import REPLACEMENT_CHARACTER, decode_text
from letterlock.gateway.mime.flowed import unwrap_flowed_text
from letterlock.gateway.mime.headers import decode_encoded_words, decode_raw_value
from letterlock.gateway.mime.parts import Part, split_multipart
from letterlock.gateway.mime.transfer_encodings import DecodedBody, decode_body
from letterlock.units import MIB

MAX_PART_COUNT = 200
MAX_NESTING_DEPTH = 20
MAX_INLINE_TEXT_BYTES = 2 * MIB
MAX_FILE_NAME_LENGTH = 255
INLINE_TYPES = {"text/plain", "text/html", "message/delivery-status", "message/disposition-notification"}
# Versions of the body for Gmail and Apple Watch, which would otherwise appear as unnamed attachments.
VENDOR_BODY_TYPES = {"text/x-amp-html", "text/watch-html"}


@dataclass(frozen=True)
class ParsedAttachment:
    file_name: str | None
    content_type: str
    content_id: str | None
    body: DecodedBody


@dataclass(frozen=True)
class Body:
    text: str = ""
    html: str = ""


class BodyReader:
    """Traverses one message. `is_intact` becomes false when any content is dropped or cannot be decoded."""

    def __init__(self) -> None:
        self.attachments: list[ParsedAttachment] = []
        self.charset: str | None = None
        self.delivery_status = ""
        self.is_intact = True
        self._part_count = 0
        self._inline_text_bytes = 0

    def read_part(self, part: Part, depth: int = 0, default_type: str = "text/plain") -> Body:
        declared_type = part.get_token("content-type")
        content_type = declared_type if "/" in declared_type else default_type
        if content_type.startswith("multipart/"):
            return self._read_multipart(part, content_type, depth)
        return self._read_leaf(part, content_type)

    def _read_multipart(self, multipart: Part, content_type: str, depth: int) -> Body:
        default_type = "message/rfc822" if content_type == "multipart/digest" else "text/plain"
        bodies: list[Body] = []
        for child in split_multipart(multipart):
            self._part_count += 1
            if self._part_count > MAX_PART_COUNT or depth >= MAX_NESTING_DEPTH:
                self.is_intact = False
                return _concatenate_bodies(bodies)
            is_redundant = content_type == "multipart/alternative" and child.get_token("content-type") in VENDOR_BODY_TYPES
            if not is_redundant:
                bodies.append(self.read_part(child, depth + 1, default_type))
        if not bodies:
            self.is_intact = False
            return self._read_leaf(multipart, "text/plain")
        return _merge_alternatives(bodies) if content_type == "multipart/alternative" else _concatenate_bodies(bodies)

    def _read_leaf(self, part: Part, content_type: str) -> Body:
        body = decode_body(part.body, part.get_token("content-transfer-encoding"))
        self.is_intact &= body.is_intact
        is_file = bool(part.raw_file_name) or part.get_token("content-disposition") == "attachment"
        is_oversized = self._inline_text_bytes + body.size_bytes > MAX_INLINE_TEXT_BYTES
        if content_type not in INLINE_TYPES or is_file or is_oversized:
            file_name = self._decode_name(part.raw_file_name)
            content_id = self._decode_name(part.get_value("content-id").strip(b"<>"))
            self.attachments.append(ParsedAttachment(file_name, content_type, content_id, body))
            return Body()
        self._inline_text_bytes += body.size_bytes
        text = self._decode_inline_text(part, body.read())
        if content_type == "message/delivery-status":
            self.delivery_status = text
        return Body(html=text) if content_type == "text/html" else Body(text=text)

    def _decode_inline_text(self, part: Part, content: bytes) -> str:
        charset = part.get_parameter("charset")
        self.charset = self.charset or charset
        text = decode_text(content, charset).replace("\r\n", "\n")
        if REPLACEMENT_CHARACTER in text and REPLACEMENT_CHARACTER.encode() not in content:
            self.is_intact = False
        if part.get_parameter("format") == "flowed" and part.get_token("content-type") == "text/plain":
            text = unwrap_flowed_text(text, delete_space=part.get_parameter("delsp") == "yes")
        return "" if text.isspace() else text

    def _decode_name(self, raw_name: bytes) -> str | None:
        # Truncating from the front keeps the file extension.
        return decode_encoded_words(decode_raw_value(raw_name, self.charset))[-MAX_FILE_NAME_LENGTH:] or None


def _merge_alternatives(bodies: list[Body]) -> Body:
    """Take the last, and therefore preferred, alternative of each format."""
    return Body(
        text=next((body.text for body in reversed(bodies) if body.text), ""),
        html=next((body.html for body in reversed(bodies) if body.html), ""),
    )


def _concatenate_bodies(bodies: list[Body]) -> Body:
    """Join sequential parts so that each format is either complete or empty."""
    visible_bodies = [body for body in bodies if body.text or body.html]
    text = "\n".join(body.text for body in visible_bodies) if all(body.text for body in visible_bodies) else ""
    if not any(body.html for body in visible_bodies):
        return Body(text)
    return Body(text, "\n".join(body.html or _convert_to_html(body.text) for body in visible_bodies))


def _convert_to_html(text: str) -> str:
    return f'<div style="white-space: pre-wrap">{html.escape(text, quote=False)}</div>'
