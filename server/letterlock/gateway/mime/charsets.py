"""Text decoding by WHATWG charset label, with detection where the label is absent or wrong."""

import codecs
import re
from contextlib import suppress

import chardet
import webencodings

REPLACEMENT_CHARACTER = "\ufffd"
DETECTION_SAMPLE_BYTES = 2**16
LABEL_TOKEN = re.compile(r"[\w:.-]+", re.ASCII)
# Mail charsets that the web does not use. Other Python codec names, such as "punycode", are not charsets.
NON_WEB_LABEL = re.compile(r"(cp|ibm)\d{3,4}|utf-7|utf-32(be|le)?|iso-2022-kr|hz-gb-2312", re.IGNORECASE)
SUPERSET_CODECS = {"gbk": "gb18030", "iso2022_jp": "iso2022_jp_ext"}
JIS_CODECS = {"iso2022_jp_ext", "euc_jp"}
JIS_ERROR_HANDLER = "letterlock-jis-extensions"


def decode_text(data: bytes, label: str | None) -> str:
    """Decode `data`, declared to be in the charset `label`. Undecodable bytes become REPLACEMENT_CHARACTER."""
    text = _decode_bytes(data, _find_codec(label))
    # The round trip replaces the lone surrogates that UTF-7 can produce, which JSON and PostgreSQL refuse.
    return text.encode(errors="replace").decode().replace("\x00", "").removeprefix("\ufeff")


def _decode_bytes(data: bytes, codec_name: str | None) -> str:
    if data.startswith((codecs.BOM_UTF16_LE, codecs.BOM_UTF16_BE)):
        return _decode_with_codec(data, "utf-16")
    # UTF-8 is often sent unlabelled or as us-ascii or iso-8859-1. An escape byte suggests ISO-2022 instead.
    if codec_name == "cp1252" or (codec_name is None and b"\x1b" not in data):
        with suppress(UnicodeDecodeError):
            return data.decode()
    if codec_name is not None:
        text = _decode_with_codec(data, codec_name)
        if not _is_mostly_undecodable(text):
            return text
    detection = chardet.detect(data[:DETECTION_SAMPLE_BYTES], encoding_era=chardet.EncodingEra.MODERN_WEB)
    return _decode_with_codec(data, _find_codec(detection["encoding"]) or "utf-8")


def _is_mostly_undecodable(text: str) -> bool:
    non_ascii_count = len(text) - len(text.encode("ascii", "ignore"))
    return text.count(REPLACEMENT_CHARACTER) > non_ascii_count / 2


def _find_codec(label: str | None) -> str | None:
    token = LABEL_TOKEN.search(label or "")
    if token is None:
        return None
    if NON_WEB_LABEL.fullmatch(token[0]):
        with suppress(LookupError):
            return codecs.lookup(token[0]).name
    encoding = webencodings.lookup(token[0])
    if encoding is None or encoding.name in {"replacement", "x-user-defined"}:
        return None
    codec_name: str = encoding.codec_info.name
    return SUPERSET_CODECS.get(codec_name, codec_name)


def _decode_with_codec(data: bytes, codec_name: str) -> str:
    return data.decode(codec_name, JIS_ERROR_HANDLER if codec_name in JIS_CODECS else "replace")


def _decode_jis_extension(error: UnicodeError) -> tuple[str, int]:
    """Decode a character of the NEC and IBM rows of JIS X 0208, which Python has only in its cp932 table."""
    assert isinstance(error, UnicodeDecodeError)
    coordinates = [(byte & 0x7F) - 0x21 for byte in error.object[error.start : error.start + 2]]
    if len(coordinates) != 2 or not all(0 <= coordinate < 94 for coordinate in coordinates):
        return REPLACEMENT_CHARACTER, error.end
    # The pointer arithmetic of the Shift_JIS encoder in the WHATWG Encoding Standard.
    lead, trail = divmod(coordinates[0] * 94 + coordinates[1], 188)
    shift_jis = bytes([lead + (0x81 if lead < 0x1F else 0xC1), trail + (0x40 if trail < 0x3F else 0x41)])
    return shift_jis.decode("cp932", "replace")[0], error.start + 2


codecs.register_error(JIS_ERROR_HANDLER, _decode_jis_extension)
