"""Builders for raw messages, faults included."""

from datetime import UTC, datetime

from letterlock.gateway.mime.parser import parse_message

RECEIVED_AT = datetime(2030, 1, 2, 3, 4, 5, tzinfo=UTC)


def build_part(*header_lines, body=b"Hello"):
    lines = [*header_lines, "", body]
    return b"\r\n".join(line if isinstance(line, bytes) else line.encode() for line in lines)


def build_multipart(subtype, *parts, boundary=None, header_lines=()):
    delimiter = f"--{boundary or subtype}".encode()
    body = b"".join(delimiter + b"\r\n" + part + b"\r\n" for part in parts) + delimiter + b"--"
    return build_part(*header_lines, f'Content-Type: multipart/{subtype}; boundary="{boundary or subtype}"', body=body)


def parse_bytes(message):
    return parse_message(message, RECEIVED_AT)


def parse_lines(*header_lines, body=b"Hello"):
    return parse_bytes(build_part(*header_lines, body=body))
