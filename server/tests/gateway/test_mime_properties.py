from email.message import EmailMessage
from email.policy import SMTP

import orjson
from hypothesis import given
from hypothesis import strategies as st

from tests.gateway.messages import build_multipart, build_part, parse_bytes

MARKER = b"kept0marker"
CHARSET_LABELS = [b"utf-8", b"utf-7", b"utf-16", b"iso-2022-jp", b"iso-2022-kr", b"euc-jp", b"gbk", b"cp999", b"idna", b""]
FIELD_NAMES = [b"From", b"To", b"Subject", b"Date", b"References", b"List-Unsubscribe", b"Content-Type", b"Content-ID"]
SYNTAX_FRAGMENTS = [
    *(bytes([byte]) for byte in b"\"\\()<>@,;:=' \t\x00\xff"),
    *(b"=?" + label + b"?B?" for label in CHARSET_LABELS),
    *(b"text/plain; charset=" + label for label in CHARSET_LABELS),
    *(b"=?utf-7?Q?+2AA-?=", b"?=", b"\x1b$B", b"\r\n ", b"; name*0*=", b"; name*=utf-16''%d8", b"; format=flowed"),
    *(b"multipart/mixed; boundary=b", b"\r\n--b\r\n", b"\r\n--b--", b"Mon, 1 Jan 1 00:00 +9999"),
]

malformed_values = st.lists(st.sampled_from(SYNTAX_FRAGMENTS) | st.binary(max_size=6), max_size=8).map(b"".join)
transfer_encoding_lines = st.sampled_from(["base64", "quoted-printable", "8bit"]).map("Content-Transfer-Encoding: {}".format)
malformed_lines = st.tuples(st.sampled_from(FIELD_NAMES), malformed_values).map(b": ".join) | transfer_encoding_lines
malformed_parts = st.builds(
    lambda lines, body: build_part(*lines, body=body), st.lists(malformed_lines, max_size=6), malformed_values
)
malformed_messages = st.recursive(
    malformed_parts, lambda parts: st.lists(parts, max_size=3).map(lambda children: build_multipart("mixed", *children))
)
printable_characters = st.characters(categories=["L", "N", "P", "S"], exclude_characters="=")
words = st.text(printable_characters, min_size=1, max_size=30)
marked_parts = st.builds(
    lambda content_type, disposition: build_part(content_type, disposition, body=MARKER),
    st.sampled_from(["text/plain", "text/html", "text/calendar", "message/rfc822", "multipart/mixed", "text", ""]).map(
        "Content-Type: {}".format
    ),
    st.sampled_from(["inline", "attachment", "inline; filename=a", ""]).map("Content-Disposition: {}".format),
)


@given(malformed_messages | st.binary())
def test_any_input_parses_into_values_that_json_and_postgresql_accept(raw_message):
    message = parse_bytes(raw_message)

    serialized = orjson.loads(orjson.dumps(message, default=repr))

    addresses = [mailbox["address"] for mailbox in serialized["authors"] + serialized["to"]]
    assert "\x00" not in "".join([serialized["subject"], *addresses])


@given(transfer_encoding_lines, malformed_values | st.text("Aa+/=\r\n!"))
def test_declared_attachment_size_is_that_of_its_content(transfer_encoding_line, body):
    attachment = parse_bytes(build_part("Content-Type: image/png", transfer_encoding_line, body=body)).attachments[0]

    assert attachment.body.size_bytes == len(attachment.body.read())


@given(marked_parts, st.lists(st.sampled_from(["mixed", "alternative", "related", "digest", "signed"]), max_size=30))
def test_content_at_any_depth_is_shown_or_attached(part, subtypes):
    for level, subtype in enumerate(subtypes):
        part = build_multipart(subtype, part, boundary=f"level{level}")

    message = parse_bytes(part)

    contents = [message.text.encode(), (message.html or "").encode(), *(file.body.read() for file in message.attachments)]
    assert any(MARKER in content for content in contents)


@given(words, st.lists(words, min_size=1, max_size=5), st.sampled_from(["base64", "quoted-printable", "8bit"]))
def test_text_written_by_the_standard_library_is_read_back(subject, lines, transfer_encoding):
    original = EmailMessage(SMTP)
    original["Subject"] = subject
    original.set_content("\n".join(lines), cte=transfer_encoding)

    message = parse_bytes(original.as_bytes())

    assert (message.subject, message.text.splitlines(), message.attachments) == (subject, lines, [])


@given(words, st.binary(max_size=300))
def test_attachment_written_by_the_standard_library_is_read_back(file_name, content):
    original = EmailMessage(SMTP)
    original.add_attachment(content, "application", "octet-stream", filename=f"{file_name}.bin")

    message = parse_bytes(original.as_bytes())

    assert [(file.file_name, file.body.read()) for file in message.attachments] == [(f"{file_name}.bin", content)]
