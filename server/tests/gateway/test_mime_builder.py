import email
import email.policy
from base64 import b64encode
from datetime import UTC, datetime
from uuid import uuid4

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from letterlock.gateway.mime.builder import build_message
from letterlock.gateway.outbound_content import OutboundContent, OutboundMailbox
from tests.gateway.messages import parse_bytes

FILE_CONTENT = bytes(range(256))
INJECTIONS = ["a\r\nInjected: yes", "a\nInjected: yes", "a\u2028Injected: yes", "=?utf-8?q?a=0D=0AInjected:_yes?="]


def build_bytes(author_name="Jane", **fields):
    author = OutboundMailbox(name=author_name, address="jane@letterlock.test")
    sent_at = datetime(2030, 1, 2, tzinfo=UTC)
    return build_message(
        OutboundContent.model_validate(fields), author, "id@letterlock.test", sent_at, lambda _: FILE_CONTENT
    )


def build_parsed_message(**fields):
    return email.message_from_bytes(build_bytes(**fields), policy=email.policy.default)


def build_attachment(**fields):
    return {"storageKey": str(uuid4()), "fileKey": b64encode(bytes(32)).decode(), **fields}


def test_only_allow_listed_headers_are_written():
    message = build_parsed_message(subject="Hi", bcc=[{"address": "joe@example.com"}], headers=[["User-Agent", "Phone"]])

    assert set(message) == {"From", "To", "Subject", "Date", "Message-ID"} | {
        "MIME-Version",
        "Content-Type",
        "Content-Transfer-Encoding",
    }


def test_threading_headers_are_written():
    message = build_parsed_message(messageId="c@x", inReplyTo="b@x", references=["a@x", "b@x"])

    assert (message["Message-ID"], message["In-Reply-To"], message["References"]) == ("<c@x>", "<b@x>", "<a@x> <b@x>")


def test_inline_images_are_related_to_the_html_and_files_follow_the_body():
    attachments = [build_attachment(contentType="image/png", contentId="logo"), build_attachment(contentType="audio/mp4")]

    message = build_parsed_message(text="Hi", html='<img src="cid:logo">', attachments=attachments)

    subtypes = [part.get_content_subtype() for part in message.walk()]
    assert subtypes == ["mixed", "alternative", "plain", "related", "html", "png", "mp4"]


@pytest.mark.parametrize("file_name", ["report.pdf", 'say "hi"; now.txt', "отчёт " * 30 + ".pdf"])
def test_attachment_keeps_its_name_and_bytes(file_name):
    message = build_parsed_message(attachments=[build_attachment(fileName=file_name)])

    assert [(part.get_filename(), part.get_content()) for part in message.iter_attachments()] == [(file_name, FILE_CONTENT)]


def test_international_domain_is_written_in_ascii():
    message = build_parsed_message(to=[{"name": "Müller, Eva", "address": "eva@bücher.example"}])

    assert [(to.display_name, to.domain) for to in message["To"].addresses] == [("Müller, Eva", "xn--bcher-kva.example")]


def test_sharp_s_in_a_domain_is_not_mapped_to_another_domain():
    message = build_parsed_message(to=[{"address": "eva@straße.example"}])

    assert message["To"] == "eva@xn--strae-oqa.example"


@pytest.mark.parametrize("injection", INJECTIONS)
def test_line_break_in_any_field_injects_no_header(injection):
    raw_message = build_bytes(
        author_name=injection,
        subject=injection,
        to=[{"name": injection, "address": "joe@example.com"}, {"address": f"{injection}@example.com"}],
        messageId=injection,
        references=[injection],
        attachments=[build_attachment(fileName=injection, contentType=f"text/{injection}", contentId=injection)],
    )

    assert not any(line.lower().startswith(b"injected") for line in raw_message.splitlines())


@settings(max_examples=60)
@given(st.text(min_size=1, max_size=10), st.integers(1, 99))
def test_any_text_yields_ascii_lines_within_the_smtp_limit(fragment, repeat_count):
    text = fragment * repeat_count

    raw_message = build_bytes(author_name=text, subject=text, text=text, attachments=[build_attachment(fileName=text)])

    assert all(line.isascii() and len(line) <= 998 for line in raw_message.split(b"\r\n"))


def test_international_text_is_read_back():
    message = parse_bytes(build_bytes(subject="Grüße 🔒 " * 20 + "!", text="Grüße 🔒\n.\nJane", html="<p>Grüße</p>"))

    assert (message.subject, message.text, message.html) == ("Grüße 🔒 " * 20 + "!", "Grüße 🔒\n.\nJane", "<p>Grüße</p>")
