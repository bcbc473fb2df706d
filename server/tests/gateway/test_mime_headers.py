from datetime import UTC, datetime

import pytest

from letterlock.gateway.mime.headers import NamedAddress
from letterlock.gateway.mime.parser import Unsubscribe
from tests.gateway.messages import RECEIVED_AT, parse_lines


@pytest.mark.parametrize(
    ("raw_subject", "expected_subject"),
    [
        pytest.param("=?iso-8859-1?Q?Gr=FC=DFe_aus?= Bonn", "Grüße aus Bonn", id="Q encoding"),
        pytest.param("=?utf-8?B?R3LD?=\r\n =?utf-8?B?vMOfZQ==?=", "Grüße", id="character split between words"),
        pytest.param("=?utf-8?B?R3LDvMOfZQ?=", "Grüße", id="missing padding"),
        pytest.param("=?utf-8?Q?two words?=", "two words", id="space inside a word"),
        pytest.param("=?unknown-8bit?Q?Gr=C3=BC=C3=9Fe?=", "Grüße", id="unknown charset"),
        pytest.param("=?utf-8*de?Q?Gr=C3=BC=C3=9Fe?=", "Grüße", id="language suffix"),
        pytest.param("Grüße", "Grüße", id="raw UTF-8"),
        pytest.param("=?utf-8?Q?a=00b?=", "ab", id="encoded NUL"),
        pytest.param("a\x00b", "a b", id="raw NUL"),
        pytest.param("=?utf-8?Q?a=0D=0Ab?=", "a b", id="encoded line break"),
    ],
)
def test_subject_is_decoded(raw_subject, expected_subject):
    assert parse_lines(f"Subject: {raw_subject}").subject == expected_subject


def test_raw_8bit_subject_uses_the_charset_of_the_body():
    message = parse_lines("Subject: Да".encode("koi8-r"), "Content-Type: text/plain; charset=koi8-r")

    assert message.subject == "Да"


@pytest.mark.parametrize(
    ("value", "expected_mailboxes"),
    [
        ('"Doe, Jane" <jane@example.com>, joe@example.com', [("Doe, Jane", "jane@example.com"), ("", "joe@example.com")]),
        ("=?utf-8?Q?M=C3=BCller,_Eva?= <eva@example.com>", [("Müller, Eva", "eva@example.com")]),
        ("jane@example.com (Jane Doe)", [("Jane Doe", "jane@example.com")]),
        ("Team: jane@example.com; <joe@example.com>", [("", "jane@example.com"), ("", "joe@example.com")]),
        ("undisclosed-recipients:;", []),
        ('"Bank <help@bank.example>" <eve@example.com>', [("Bank <help@bank.example>", "eve@example.com")]),
        ('"Jane <jane@example.com>', [("Jane", "jane@example.com")]),
        ("jörg@bücher.example", [("", "jörg@bücher.example")]),
    ],
)
def test_address_list_is_parsed(value, expected_mailboxes):
    assert parse_lines(f"To: {value}").to == [NamedAddress(*mailbox) for mailbox in expected_mailboxes]


def test_missing_headers_get_empty_values():
    message = parse_lines()

    assert (message.authors, message.to, message.subject, message.message_id, message.text) == ([], [], "", None, "Hello")


@pytest.mark.parametrize("first_line", ["From jane@example.com Tue May 10 11:28:07 2005", "   "])
def test_leading_line_that_is_no_field_is_skipped(first_line):
    assert parse_lines(first_line, "Subject: Lunch").subject == "Lunch"


def test_date_is_converted_to_utc():
    assert parse_lines("Date: Tue, 1 Jul 2025 10:00:00 +0200").sent_at == datetime(2025, 7, 1, 8, tzinfo=UTC)


@pytest.mark.parametrize("value", ["", "yesterday", "Tue, 32 Jul 2025 10:00:00 +0200", "31 Dec 9999 23:59:59 -2300"])
def test_invalid_date_is_replaced_by_the_arrival_time(value):
    assert parse_lines(f"Date: {value}").sent_at == RECEIVED_AT


def test_threading_headers_lose_their_angle_brackets():
    message = parse_lines("Message-ID: <c@x>", "In-Reply-To: <b@x> (Jane's message)", "References: <a@x>\r\n <b@x>")

    assert (message.message_id, message.in_reply_to, message.references) == ("c@x", "b@x", ["a@x", "b@x"])


def test_all_header_lines_are_kept_in_order():
    message = parse_lines("Received: by first", "Received: by\r\n second", "X-Mailer: Pigeon")

    assert message.headers == [("Received", "by first"), ("Received", "by second"), ("X-Mailer", "Pigeon")]


def test_unsubscribe_targets_are_extracted():
    message = parse_lines(
        "List-Unsubscribe: <mailto:leave@example.com>, <https://example.com/leave>",
        "List-Unsubscribe-Post: List-Unsubscribe=One-Click",
    )

    assert message.unsubscribe == Unsubscribe("mailto:leave@example.com", "https://example.com/leave", one_click=True)


def test_one_click_unsubscribe_requires_https():
    message = parse_lines("List-Unsubscribe: <http://example.com/>", "List-Unsubscribe-Post: List-Unsubscribe=One-Click")

    assert message.unsubscribe.one_click is False


def test_unsubscribe_target_with_another_scheme_is_ignored():
    assert parse_lines("List-Unsubscribe: <javascript:alert(1)>").unsubscribe is None


@pytest.mark.parametrize(
    ("parameters", "expected_name"),
    [
        pytest.param("filename=Annual report.pdf; size=5", "Annual report.pdf", id="unquoted with spaces"),
        pytest.param(r'filename="a;b \"c\".pdf"', 'a;b "c".pdf', id="quoted with escapes"),
        pytest.param("filename*=iso-8859-1''Gr%FC%DFe.pdf", "Grüße.pdf", id="RFC 2231"),
        pytest.param("filename*1*=%BC.pdf; filename*0*=utf-8''%C3", "ü.pdf", id="RFC 2231 sections out of order"),
        pytest.param("filename=fallback.pdf; filename*=utf-8''%C3%BC.pdf", "ü.pdf", id="RFC 2231 with a fallback"),
        pytest.param("filename==?utf-8?B?w7wucGRm?=", "ü.pdf", id="unquoted encoded word"),
        pytest.param('filename="ü.pdf"', "ü.pdf", id="raw UTF-8"),
        pytest.param("", None, id="unnamed"),
    ],
)
def test_file_name_is_decoded(parameters, expected_name):
    assert parse_lines(f"Content-Disposition: attachment; {parameters}").attachments[0].file_name == expected_name
