import smtplib
import ssl
import tracemalloc

import pytest
from hypothesis import given
from hypothesis import strategies as st

from letterlock.gateway import connection
from letterlock.gateway.connection import MAX_CONNECTION_COUNT_PER_IP, DataBuffer
from letterlock.units import MIB
from tests.gateway.blocking_resolver import BlockingResolver
from tests.gateway.messages import build_part
from tests.gateway.smtp import disconnect_client, disconnect_during_processing, start_data
from tests.support.deployment import wait_until

SENDER = "jane@example.com"


def test_extensions_are_advertised(smtp_client):
    assert smtp_client.esmtp_features == {"size": "41943040", "8bitmime": "", "smtputf8": "", "starttls": "", "help": ""}


def test_mail_is_accepted_over_starttls(smtp_client, user, certificate_authority):
    tls_context = ssl.create_default_context()
    certificate_authority.configure_trust(tls_context)
    smtp_client.starttls(context=tls_context)

    smtp_client.sendmail(SENDER, user.address, build_part())

    assert len(user.list_mail()) == 1


def test_international_sender_is_accepted(smtp_client, user):
    smtp_client.sendmail("jörg@bücher.example", user.address, build_part(), mail_options=["SMTPUTF8"])

    assert user.list_mail()[0]["fromAddr"] == "jörg@bücher.example"


@pytest.mark.parametrize("body", ["a" * 100_000, "one\n.\ntwo", ".hidden"], ids=["long line", "bare line feeds", "dot"])
def test_body_arrives_unchanged(smtp_client, user, body):
    smtp_client.sendmail(SENDER, user.address, build_part(body=body))

    assert user.read_mail()[0]["text"] == f"{body}\n"


@pytest.mark.parametrize("false_terminator", [b"\n.\n", b"\n.\r\n", b"\r\n.\n"])
def test_dot_next_to_a_bare_line_feed_does_not_end_the_data(smtp_client, user, false_terminator):
    start_data(smtp_client, SENDER, user.address)

    smtp_client.send(b"\r\nHello" + false_terminator + b"RSET\r\n.\r\n")
    smtp_client.getreply()

    assert user.read_mail()[0]["text"] == "Hello\n.\nRSET\n"


def test_command_sent_together_with_the_data_is_answered(smtp_client, user):
    start_data(smtp_client, SENDER, user.address)

    smtp_client.send(b"\r\nHello\r\n.\r\nQUIT\r\n")

    assert [smtp_client.getreply()[0], smtp_client.getreply()[0]] == [250, 221]


def test_data_without_a_recipient_is_refused(smtp_client):
    assert smtp_client.docmd("DATA")[0] == 503


@pytest.mark.parametrize(("limit_name", "expected_status"), [("MAX_MESSAGE_BYTES", 552), ("MAX_BUFFERED_BYTES", 452)])
def test_data_beyond_a_size_limit_is_refused(smtp_client, user, monkeypatch, limit_name, expected_status):
    monkeypatch.setattr(connection, limit_name, 1000)

    with pytest.raises(smtplib.SMTPDataError) as refusal:
        smtp_client.sendmail(SENDER, user.address, build_part(body="a" * 1_000_000))

    assert (refusal.value.smtp_code, user.list_mail()) == (expected_status, [])


def test_message_of_a_disconnected_client_counts_toward_the_buffer_limit(connect_smtp, user, override_services, monkeypatch):
    monkeypatch.setattr(connection, "MAX_BUFFERED_BYTES", 1000)
    resolver = BlockingResolver()
    override_services(resolver=resolver)
    message = build_part(body="a" * 600 + "\r\n")
    disconnect_during_processing(connect_smtp(), resolver, user.address, message)

    with pytest.raises(smtplib.SMTPDataError) as refusal:
        connect_smtp().sendmail(SENDER, user.address, message)
    resolver.released.set()
    wait_until(user.list_mail, "the first message is stored")

    assert refusal.value.smtp_code == 452


def test_disconnect_during_the_transfer_frees_the_buffer(smtp_client, user):
    start_data(smtp_client, SENDER, user.address)
    tracemalloc.start()
    smtp_client.send(bytes(8 * MIB))

    disconnect_client(smtp_client)

    allocated_bytes, _ = tracemalloc.get_traced_memory()
    tracemalloc.stop()
    assert allocated_bytes < 2 * MIB


def test_connection_beyond_the_limit_for_one_ip_address_is_deferred(connect_smtp):
    for _ in range(MAX_CONNECTION_COUNT_PER_IP):
        connect_smtp()

    with pytest.raises(smtplib.SMTPConnectError) as refusal:
        connect_smtp()

    assert refusal.value.smtp_code == 421


@given(st.lists(st.text(".a\r", max_size=3).map(str.encode), max_size=5), st.integers(1, 8))
def test_data_is_reassembled_from_blocks_of_any_size(lines, block_size):
    stream = b"".join((b"." if line.startswith(b".") else b"") + line + b"\r\n" for line in lines) + b".\r\n"
    data_buffer = DataBuffer()

    for offset in range(0, len(stream), block_size):
        data_buffer.feed(stream[offset : offset + block_size])

    assert data_buffer.completed.is_set()
    assert data_buffer.take_message() == b"".join(line + b"\r\n" for line in lines)
