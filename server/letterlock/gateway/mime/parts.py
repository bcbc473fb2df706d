"""The structure of a message: header fields and multipart boundaries."""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from functools import cached_property

from letterlock.gateway.mime.headers import parse_parameters
from letterlock.units import KIB

MAX_HEADER_BYTES = 128 * KIB
# An optional mbox "From " line or line of spaces, then fields up to a blank line or the first line that is no field.
HEADER_BLOCK = re.compile(rb"(?:From [^:\s].*\n|[ \t]+\r?\n)?(?:[!-9;-~]++[ \t]*+:.*+(?:\n[ \t].*+)*+\n?)*+(?:\r?\n)?")
HEADER_FIELD = re.compile(rb"^([!-9;-~]++)[ \t]*+:(.*+(?:\n[ \t].*+)*+)", re.MULTILINE)
DELIMITER_SUFFIX = re.compile(rb"(?P<closing>--)?[ \t]*+(?:\r?\n|\Z)")
LEADING_TOKEN = re.compile(rb'["\s]*([\w.+/-]{0,255})')


@dataclass(frozen=True)
class Part:
    fields: list[tuple[str, bytes]]
    message: bytes
    body_start: int
    body_end: int

    @property
    def body(self) -> memoryview:
        return memoryview(self.message)[self.body_start : self.body_end]

    def get_value(self, lowercase_name: str) -> bytes:
        """Return the unfolded value of the first field with this name, or an empty value."""
        return next((value for name, value in self.fields if name.lower() == lowercase_name), b"")

    def get_token(self, lowercase_name: str) -> str:
        """Return the field's value without its parameters, in lower case."""
        token = LEADING_TOKEN.match(self.get_value(lowercase_name))
        return token[1].decode().lower() if token else ""

    @cached_property
    def parameters(self) -> dict[str, bytes]:
        return parse_parameters(self.get_value("content-type"))

    def get_parameter(self, name: str) -> str:
        """Return a case-insensitive Content-Type parameter in lower case, or an empty string."""
        return self.parameters.get(name, b"").decode("ascii", "replace").lower()

    @cached_property
    def raw_file_name(self) -> bytes:
        disposition_parameters = parse_parameters(self.get_value("content-disposition"))
        return disposition_parameters.get("filename") or self.parameters.get("name", b"")


def parse_part(message: bytes, start: int, end: int) -> Part:
    """Split `message[start:end]` into fields and body. Header lines beyond MAX_HEADER_BYTES count as body."""
    header_block = HEADER_BLOCK.match(message, start, min(end, start + MAX_HEADER_BYTES))
    header = header_block[0] if header_block else b""
    fields = [(name.decode(), value.translate(None, b"\r\n").strip()) for name, value in HEADER_FIELD.findall(header)]
    return Part(fields, message, start + len(header), end)


def split_multipart(multipart: Part) -> Iterator[Part]:
    """Yield the children of `multipart`. A missing closing delimiter ends the last child at the end of the body."""
    child_start = None
    for delimiter_start, suffix in _find_delimiters(multipart):
        if child_start is not None:
            yield parse_part(multipart.message, child_start, max(child_start, delimiter_start))
        if suffix["closing"]:
            return
        child_start = suffix.end()
    if child_start is not None:
        yield parse_part(multipart.message, child_start, multipart.body_end)


def _find_delimiters(multipart: Part) -> Iterator[tuple[int, re.Match[bytes]]]:
    """Yield the offset of the line break before each delimiter, and what follows its boundary."""
    boundary = multipart.parameters.get("boundary")
    if not boundary:
        return
    message = multipart.message
    prefix = b"\n--" + boundary
    # The line break that ends the header also precedes a delimiter on the first line of the body.
    search_start = multipart.body_start - 1
    while (offset := message.find(prefix, search_start, multipart.body_end)) != -1:
        search_start = offset + len(prefix)
        if suffix := DELIMITER_SUFFIX.match(message, search_start, multipart.body_end):
            yield (offset - 1 if message.endswith(b"\r", 0, offset) else offset), suffix
