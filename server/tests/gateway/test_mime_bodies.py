import pytest

from letterlock.gateway.mime.bodies import MAX_INLINE_TEXT_BYTES, MAX_NESTING_DEPTH, MAX_PART_COUNT
from tests.gateway.messages import build_multipart, build_part, parse_bytes, parse_lines

IMAGE_PART = build_part("Content-Type: image/png", "Content-ID: <logo@x>", "Content-Transfer-Encoding: base64", body="UE5H")


def build_html_part(html):
    return build_part("Content-Type: text/html", body=html)


def describe_attachments(message):
    return [(file.file_name, file.content_type, file.content_id, file.body.read()) for file in message.attachments]


def build_nested_message(depth):
    part = build_part()
    for level in range(depth):
        part = build_multipart("mixed", part, boundary=f"level{level}")
    return part


@pytest.mark.parametrize(
    ("label", "body", "expected_text"),
    [
        ("iso-8859-1", b"\x80 5", "€ 5"),
        ("us-ascii", "Grüße".encode(), "Grüße"),
        ("windows-874", "สวัสดี".encode("cp874"), "สวัสดี"),
        ("gb2312", "镕😀".encode("gb18030"), "镕😀"),
        ("ks_c_5601-1987", "똠".encode("cp949"), "똠"),
        ("shift_jis", "①".encode("cp932"), "①"),
        ("iso-2022-jp", b"\x1b$B-!\x1b(B", "①"),
        ("euc-jp", b"\xad\xa1", "①"),
        ("utf-7", b"Gr+APwA3w-e", "Grüße"),
        ("utf-16", b"\xfe\xff\x00H\x00i", "Hi"),
        ("utf-8", "Viele Grüße aus München".encode("cp1252"), "Viele Grüße aus München"),
        ("base64", b"Hello", "Hello"),
    ],
)
def test_body_is_decoded_for_its_charset_label(label, body, expected_text):
    assert parse_lines(f"Content-Type: text/plain; charset={label}", body=body).text == expected_text


@pytest.mark.parametrize(
    ("text", "codec_name"),
    [
        ("Viele Grüße aus München", "utf-8"),
        ("Viele Grüße aus München", "cp1252"),
        ("Добрый день, высылаю вам документы", "cp1251"),
        ("このメールはテスト用のメールです。", "iso2022_jp"),
    ],
)
def test_undeclared_charset_is_detected(text, codec_name):
    assert parse_lines(body=text.encode(codec_name)).text == text


@pytest.mark.parametrize(
    ("parameters", "body", "expected_text"),
    [
        pytest.param("", "one \r\ntwo\r\nthree", "one two\nthree", id="soft break"),
        pytest.param("; delsp=yes", "un \r\nbroken", "unbroken", id="delsp"),
        pytest.param("", "> one \r\n> two \r\nreply", "> one two \nreply", id="quote"),
        pytest.param("", "-- \r\nJane", "-- \nJane", id="signature separator"),
        pytest.param("", " From here", "From here", id="space stuffing"),
    ],
)
def test_flowed_text_is_unwrapped(parameters, body, expected_text):
    assert parse_lines(f"Content-Type: text/plain; format=flowed{parameters}", body=body).text == expected_text


def test_nul_is_removed_from_the_body():
    assert parse_lines(body=b"a\x00b").text == "ab"


def test_body_without_a_preceding_blank_line_is_kept():
    assert parse_bytes(b"Subject: Lunch\r\nSee you at noon").text == "See you at noon"


def test_alternatives_fill_both_formats():
    message = parse_bytes(build_multipart("alternative", build_part(body="Hi"), build_html_part("<b>Hi</b>")))

    assert (message.text, message.html, message.attachments) == ("Hi", "<b>Hi</b>", [])


def test_text_parts_in_sequence_are_joined():
    message = parse_bytes(build_multipart("mixed", build_part(body="Before"), IMAGE_PART, build_part(body="After")))

    assert message.text == "Before\nAfter"


def test_text_footer_after_html_is_escaped_into_the_html():
    message = parse_bytes(build_multipart("mixed", build_html_part("<b>Hi</b>"), build_part(body="<footer>")))

    assert message.html == '<b>Hi</b>\n<div style="white-space: pre-wrap">&lt;footer&gt;</div>'


def test_inline_image_keeps_its_content_id():
    message = parse_bytes(build_multipart("related", build_html_part('<img src="cid:logo@x">'), IMAGE_PART))

    assert describe_attachments(message) == [(None, "image/png", "logo@x", b"PNG")]


def test_embedded_message_is_attached_unchanged():
    embedded_message = build_multipart("alternative", build_part(), header_lines=["Subject: Inner"])

    message = parse_bytes(build_multipart("mixed", build_part("Content-Type: message/rfc822", body=embedded_message)))

    assert [attachment.body.read() for attachment in message.attachments] == [embedded_message]


@pytest.mark.parametrize(
    ("boundary_parameter", "body", "expected_text"),
    [
        pytest.param("a=b", "--a=b\r\n\r\nHi\r\n--a=b--", "Hi", id="unquoted equals sign"),
        pytest.param("b", "--b\r\n\r\nHi", "Hi", id="no closing delimiter"),
        pytest.param("b", "--b\n\nHi\n--b--\n", "Hi", id="bare line feeds"),
        pytest.param("b", "--b\r\n\r\n--b2\r\n--b--", "--b2", id="boundary is a prefix of a line"),
        pytest.param("b", "Preamble\r\n--b \r\n\r\nHi\r\n--b--\r\nEpilogue", "Hi", id="preamble, padding and epilogue"),
    ],
)
def test_multipart_is_split(boundary_parameter, body, expected_text):
    assert parse_lines(f"Content-Type: multipart/mixed; boundary={boundary_parameter}", body=body).text == expected_text


@pytest.mark.parametrize(("body", "expected_text"), [("SGk", "Hi"), ("SGkh\r\nS", "Hi!")])
def test_base64_with_an_incomplete_last_group_is_decoded(body, expected_text):
    assert parse_lines("Content-Transfer-Encoding: base64", body=body).text == expected_text


def test_oversized_text_becomes_an_attachment():
    body = b"a" * (MAX_INLINE_TEXT_BYTES + 1)

    message = parse_lines(body=body)

    assert (message.text, [attachment.body.read() for attachment in message.attachments]) == ("", [body])


@pytest.mark.parametrize(
    "raw_message",
    [
        pytest.param(build_part("Content-Type: multipart/mixed; boundary=absent"), id="boundary not found"),
        pytest.param(build_part("Content-Transfer-Encoding: base64", body="Not base64!"), id="invalid base64"),
        pytest.param(build_part("Content-Transfer-Encoding: base64", body="SGk=\r\nFooter"), id="text after base64"),
        pytest.param(build_part("Content-Transfer-Encoding: x-uuencode"), id="unsupported transfer encoding"),
        pytest.param(
            build_part("Content-Type: text/plain; charset=utf-8", body="äöü".encode() + b"\xff"), id="invalid byte"
        ),
        pytest.param(build_multipart("mixed", *[build_part()] * (MAX_PART_COUNT + 1)), id="too many parts"),
        pytest.param(build_nested_message(MAX_NESTING_DEPTH + 1), id="nested too deeply"),
    ],
)
def test_original_is_attached_when_content_cannot_be_decoded(raw_message):
    assert describe_attachments(parse_bytes(raw_message)) == [("original.eml", "message/rfc822", None, raw_message)]


@pytest.mark.parametrize("content_type", ["text/x-amp-html", "text/watch-html"])
def test_vendor_version_of_the_body_is_not_an_attachment(content_type):
    parts = [build_part(f"Content-Type: {content_type}"), build_html_part("<p>Hello</p>")]

    message = parse_bytes(build_multipart("alternative", *parts))

    assert (message.html, message.attachments) == ("<p>Hello</p>", [])
