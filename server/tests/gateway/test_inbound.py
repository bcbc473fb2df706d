import hashlib
import logging
import random
import smtplib
import tracemalloc
from base64 import b64decode, encodebytes
from concurrent.futures import ThreadPoolExecutor

import pytest

from dev.resolver import FakeResolver
from letterlock.gateway.encryption import store_encrypted_attachment
from letterlock.units import MIB
from tests.factories import AliasFactory
from tests.gateway.blocking_resolver import SLOW_SENDER, BlockingResolver
from tests.gateway.messages import build_multipart, build_part, parse_bytes
from tests.gateway.users import User
from tests.support.clients import TIMEOUT_SECONDS

SENDER = "jane@example.com"


def build_message_with_file(content):
    header_lines = ["Content-Type: application/pdf; name=report.pdf", "Content-Transfer-Encoding: base64"]
    file_part = build_part(*header_lines, body=encodebytes(content).replace(b"\n", b"\r\n"))
    return build_multipart("mixed", build_part(), file_part)


def test_mail_decrypts_to_the_content_json(smtp_client, user):
    header_lines = ["From: Jane <jane@example.com>", "Subject: Lunch", "Date: Tue, 1 Jul 2025 12:00:00 +0200"]

    smtp_client.sendmail(SENDER, user.address, build_part(*header_lines))

    assert user.read_mail() == [
        {
            "from": {"name": "Jane", "address": "jane@example.com"},
            "to": [],
            "cc": [],
            "replyTo": [],
            "subject": "Lunch",
            "sentAt": "2025-07-01T10:00:00Z",
            "messageId": None,
            "inReplyTo": None,
            "references": [],
            "text": "Hello\n",
            "html": None,
            "attachments": [],
            "headers": [line.split(": ") for line in header_lines],
            "unsubscribe": None,
            "authentication": {"spf": "none", "dkim": "none", "dmarc": "none"},
            "spamReason": None,
        }
    ]


def test_each_recipient_can_decrypt_its_copy(smtp_client, user, sign_in):
    other_user = User(sign_in)

    smtp_client.sendmail(SENDER, [user.address, other_user.address], build_part())

    assert [content["text"] for content in user.read_mail() + other_user.read_mail()] == ["Hello\n", "Hello\n"]


def test_mail_to_an_alias_opens_with_the_account_key(smtp_client, user):
    smtp_client.sendmail(SENDER, AliasFactory(account_id=user.account.id).address, build_part())

    assert user.read_mail()[0]["text"] == "Hello\n"


def test_missing_from_header_shows_the_envelope_sender(smtp_client, user):
    smtp_client.sendmail(SENDER, user.address, build_part())

    assert user.list_mail()[0]["fromAddr"] == SENDER


def test_25_mb_attachment_arrives_byte_identical(smtp_client, user):
    content = random.Random(1).randbytes(25 * MIB)

    smtp_client.sendmail(SENDER, user.address, build_message_with_file(content))

    [attachment] = user.read_mail()[0]["attachments"]
    assert hashlib.sha256(user.download_attachment(attachment)).digest() == hashlib.sha256(content).digest()


def test_attachment_is_encrypted_without_a_second_copy_in_memory(app_context):
    raw_message = build_message_with_file(bytes(12 * MIB))
    tracemalloc.start()

    store_encrypted_attachment(parse_bytes(raw_message).attachments[0])

    _, peak_bytes = tracemalloc.get_traced_memory()
    tracemalloc.stop()
    assert peak_bytes < 2 * MIB


def test_attachment_reference_holds_the_hash_of_the_stored_ciphertext(smtp_client, user):
    smtp_client.sendmail(SENDER, user.address, build_message_with_file(b"figures"))

    [attachment] = user.read_mail()[0]["attachments"]
    ciphertext = user.api.get(f"/media/{attachment['storageKey']}", buffered=True).data
    assert b64decode(attachment["ciphertextSha256"]) == hashlib.sha256(ciphertext).digest()


def test_slow_message_does_not_stall_another_connection(connect_smtp, user, override_services):
    resolver = BlockingResolver()
    override_services(resolver=resolver)

    with ThreadPoolExecutor() as executor:
        executor.submit(connect_smtp().sendmail, SLOW_SENDER, user.address, build_part())
        resolver.blocked.wait(TIMEOUT_SECONDS)
        connect_smtp().sendmail(SENDER, user.address, build_part())
        senders_while_blocked = [mail["fromAddr"] for mail in user.list_mail()]
        resolver.released.set()

    assert senders_while_blocked == [SENDER]


@pytest.mark.parametrize(
    ("author", "expected_reason"),
    [("alerts@bank.example", "dmarc_failed"), ("support@letterlock.test", "forged_internal_sender")],
)
def test_unauthenticated_mail_goes_to_spam_with_its_reason(smtp_client, user, author, expected_reason):
    smtp_client.sendmail(SENDER, user.address, build_part(f"From: {author}"))

    assert [content["spamReason"] for content in user.read_mail("spam")] == [expected_reason]


def test_dns_timeout_still_delivers_to_the_inbox(smtp_client, user, override_services):
    resolver = FakeResolver()
    resolver.add_timeout("example.com")
    resolver.add_timeout("_dmarc.example.com")
    override_services(resolver=resolver)

    smtp_client.sendmail(SENDER, user.address, build_part(f"From: {SENDER}"))

    assert user.read_mail()[0]["authentication"] == {"spf": "temperror", "dkim": "none", "dmarc": "temperror"}


def test_internal_fault_gets_a_fixed_temporary_reply_and_stores_nothing(smtp_client, user, object_store, monkeypatch):
    def fail_to_store(key, stream):
        raise OSError("disk failure at /srv/objects")

    monkeypatch.setattr(object_store, "put", fail_to_store)

    with pytest.raises(smtplib.SMTPDataError) as refusal:
        smtp_client.sendmail(SENDER, user.address, build_message_with_file(b"figures"))

    assert (refusal.value.args, user.list_mail()) == ((451, b"4.3.0 Temporary failure, try again later"), [])


def test_logs_hold_no_address_subject_or_ip_address(connect_smtp, user, caplog):
    caplog.set_level(logging.DEBUG)

    connect_smtp().sendmail(SENDER, user.address, build_part("Subject: Lunch"))

    assert "message accepted" in caplog.text
    assert [value for value in (SENDER, user.address, "Lunch", "127.0.0.1") if value in caplog.text] == []
