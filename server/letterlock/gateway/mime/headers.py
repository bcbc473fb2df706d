"""Decoding of header values: raw 8-bit text, encoded words (RFC 2047), parameters (RFC 2231) and address lists."""

import binascii
import re
from contextlib import suppress
from dataclasses import dataclass
from itertools import groupby
from urllib.parse import unquote_to_bytes

from letterlock.gateway.mime.charsets import decode_text
from letterlock.gateway.mime.transfer_encodings import decode_base64

ENCODED_WORD = re.compile(r"=\?(?P<label>[^?\s]++)\?(?P<encoding>[bBqQ])\?(?P<payload>[^?]*+)\?=")
ANY_ENCODED_WORD = r"=\?[^?\s]++\?[bBqQ]\?[^?]*+\?="
ENCODED_WORD_RUN = re.compile(rf"{ANY_ENCODED_WORD}(?:\s*+{ANY_ENCODED_WORD})*")
CONTROL_CHARACTERS = re.compile(r"[\x00-\x1f\x7f\x85\u2028\u2029]+")
PARAMETER = re.compile(rb';\s*+([^=;\s]++)\s*+=\s*+(?:"((?:\\.|[^"\\])*+)"?|([^;]*))')
PARAMETER_SECTION = re.compile(r"(?P<name>[^*]+)\*(?P<index>\d{0,3})\*?")
ADDRESS_TOKEN = re.compile(
    r'"(?P<quoted>(?:\\.|[^"\\])*+)"'
    r"|\((?P<comment>[^()]*+)\)"
    r"|<(?P<angle_address>[^<>]*+)>?"
    r"|(?P<delimiter>[,;:])"
    r'|(?P<word>=\?[^?\s]++\?[bBqQ]\?[^?<>]*+\?=|[^"(<,;:\s]+|\s+)'
)


@dataclass(frozen=True)
class NamedAddress:
    name: str
    address: str


def replace_control_characters(text: str) -> str:
    return CONTROL_CHARACTERS.sub(" ", text).strip()


def decode_raw_value(value: bytes, charset: str | None) -> str:
    """Decode 8-bit header bytes: as UTF-8 (RFC 6532) where valid, otherwise in the `charset` of the body."""
    if b"\x1b" not in value:
        with suppress(UnicodeDecodeError):
            return value.decode()
    return decode_text(value, charset)


def decode_encoded_words(value: str) -> str:
    """Return `value` as one line of display text."""
    return replace_control_characters(ENCODED_WORD_RUN.sub(_decode_word_run, value))


def _decode_word_run(run: re.Match[str]) -> str:
    # Adjacent words are joined before decoding, because senders split multibyte characters between them.
    groups = groupby(ENCODED_WORD.finditer(run[0]), key=lambda word: word["label"].lower())
    return "".join(decode_text(b"".join(map(_decode_word, words)), label) for label, words in groups)


def _decode_word(word: re.Match[str]) -> bytes:
    payload = word["payload"].encode()
    if word["encoding"] in "qQ":
        return binascii.a2b_qp(payload, header=True)
    return decode_base64(memoryview(payload)).read()


def parse_parameters(value: bytes) -> dict[str, bytes]:
    """Return the parameters of a Content-Type or Content-Disposition `value`. RFC 2231 values become UTF-8."""
    parameters: dict[str, bytes] = {}
    sections: dict[str, list[tuple[int, bool, bytes]]] = {}
    for raw_name, quoted_value, unquoted_value in PARAMETER.findall(value):
        name = raw_name.decode("ascii", "replace").lower()
        content = re.sub(rb'\\(["\\])', rb"\1", quoted_value) or unquoted_value.strip()
        if section := PARAMETER_SECTION.fullmatch(name):
            sections.setdefault(section["name"], []).append((int(section["index"] or 0), name.endswith("*"), content))
        else:
            parameters.setdefault(name, content)
    return parameters | {name: _join_sections(sorted(unsorted)) for name, unsorted in sections.items()}


def _join_sections(sections: list[tuple[int, bool, bytes]]) -> bytes:
    label = b""
    chunks: list[bytes] = []
    for _, is_percent_encoded, content in sections:
        chunk = content
        if is_percent_encoded and not chunks and content.count(b"'") >= 2:
            label, _language, chunk = content.split(b"'", 2)
        chunks.append(unquote_to_bytes(chunk) if is_percent_encoded else chunk)
    return decode_text(b"".join(chunks), label.decode("ascii", "replace")).encode()


def parse_address_list(value: str) -> list[NamedAddress]:
    """Return the mailboxes of an address list, with groups flattened."""
    entries: list[list[re.Match[str]]] = [[]]
    for token in ADDRESS_TOKEN.finditer(value):
        if token["delimiter"]:
            entries.append([])
        else:
            entries[-1].append(token)
    return [mailbox for tokens in entries if (mailbox := _build_named_address(tokens))]


def _build_named_address(tokens: list[re.Match[str]]) -> NamedAddress | None:
    comment = " ".join(token["comment"] for token in tokens if token["comment"])
    phrase_tokens = [token for token in tokens if token["word"] or token["quoted"]]
    if angle_addresses := [token["angle_address"] for token in tokens if token["angle_address"]]:
        phrase = "".join(token["word"] or re.sub(r"\\(.)", r"\1", token["quoted"]) for token in phrase_tokens)
        return NamedAddress(decode_encoded_words(phrase.strip() or comment), replace_control_characters(angle_addresses[-1]))
    words = replace_control_characters("".join(token[0] for token in phrase_tokens)).split()
    if not words or "@" not in words[-1]:
        return None
    return NamedAddress(decode_encoded_words(" ".join(words[:-1]) or comment), words[-1])
