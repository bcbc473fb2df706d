from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import func, select

from letterlock.database import db
from letterlock.gateway.authentication.sender import SmtpSender
from letterlock.gateway.deduplication import ACKNOWLEDGEMENT_TIMEOUT
from letterlock.gateway.inbound import receive_message, resolve_recipient
from letterlock.gateway.models import UnacknowledgedMail
from letterlock.gateway.tasks import FINGERPRINT_LIFETIME, delete_expired_fingerprints
from tests.factories import AliasFactory
from tests.gateway.blocking_resolver import SLOW_SENDER, BlockingResolver
from tests.gateway.messages import build_part
from tests.gateway.smtp import disconnect_during_processing, start_data
from tests.support.clients import TIMEOUT_SECONDS
from tests.support.clock import advance_time
from tests.support.deployment import wait_until

SENDER = "jane@example.com"
MESSAGE = build_part("Message-ID: <lunch@example.com>", body="Hello\r\n")
QUEUED_MESSAGE = build_part("Received: by mail.example.com id 4F2A; Tue, 1 Jul 2025 12:00:00 +0200", body="Hello\r\n")


def count_fingerprints():
    return db.session.scalar(select(func.count()).select_from(UnacknowledgedMail))


@pytest.fixture
def store_without_reply(app):
    """Leaves the state of a gateway that was killed between its commit and its 250 reply, some time ago."""

    def store_message(address, message):
        with app.app_context():
            destination = resolve_recipient(address)
        with app.app_context(), advance_time(-ACKNOWLEDGEMENT_TIMEOUT):
            receive_message(SmtpSender("127.0.0.1", "example.com", SENDER), [destination], message)

    return store_message


@pytest.mark.parametrize("message", [MESSAGE, QUEUED_MESSAGE], ids=["Message-ID", "Received"])
def test_retry_of_an_unacknowledged_message_stores_no_second_copy(store_without_reply, smtp_client, user, message):
    store_without_reply(user.address, message)

    smtp_client.sendmail(SENDER, user.address, message)

    assert len(user.list_mail()) == 1


@pytest.mark.parametrize("pipelined_command", [b"", b"QUIT\r\n"], ids=["no command", "pipelined command"])
def test_retry_after_a_lost_reply_stores_no_second_copy(connect_smtp, user, pipelined_command):
    first_client = connect_smtp()
    start_data(first_client, SENDER, user.address)
    first_client.send(MESSAGE + b".\r\n" + pipelined_command)
    # Like a proxy that receives the reply and fails before forwarding it.
    first_client.getreply()
    first_client.close()

    with advance_time(ACKNOWLEDGEMENT_TIMEOUT):
        connect_smtp().sendmail(SENDER, user.address, MESSAGE)

    assert len(user.list_mail()) == 1


def test_next_command_deletes_the_fingerprint(smtp_client, user):
    smtp_client.sendmail(SENDER, user.address, MESSAGE)

    smtp_client.quit()

    assert wait_until(lambda: count_fingerprints() == 0, "the fingerprint is deleted", TIMEOUT_SECONDS)


def test_retry_after_the_sender_timed_out_stores_no_second_copy(connect_smtp, user, override_services):
    resolver = BlockingResolver()
    override_services(resolver=resolver)
    disconnect_during_processing(connect_smtp(), resolver, user.address, MESSAGE)
    resolver.released.set()
    wait_until(user.list_mail, "the first attempt is stored")

    with advance_time(ACKNOWLEDGEMENT_TIMEOUT):
        connect_smtp().sendmail(SLOW_SENDER, user.address, MESSAGE)

    assert len(user.list_mail()) == 1


def test_unacknowledged_message_suppresses_only_one_retry(store_without_reply, smtp_client, user):
    store_without_reply(user.address, MESSAGE)
    smtp_client.sendmail(SENDER, user.address, MESSAGE)

    smtp_client.sendmail(SENDER, user.address, MESSAGE)

    assert len(user.list_mail()) == 2


def test_identical_messages_on_concurrent_connections_are_all_stored(connect_smtp, user):
    def send_copies(client):
        for _ in range(3):
            client.sendmail(SENDER, user.address, MESSAGE)
        client.quit()

    with ThreadPoolExecutor() as executor:
        list(executor.map(send_copies, [connect_smtp() for _ in range(4)]))

    assert len(user.list_mail()) == 12


def test_other_content_with_the_same_message_id_is_stored(store_without_reply, smtp_client, user):
    store_without_reply(user.address, MESSAGE)

    smtp_client.sendmail(SENDER, user.address, MESSAGE.replace(b"Hello", b"Goodbye"))

    assert len(user.list_mail()) == 2


def test_same_message_for_another_address_is_stored(store_without_reply, smtp_client, user):
    store_without_reply(user.address, MESSAGE)

    smtp_client.sendmail(SENDER, AliasFactory(account_id=user.account.id).address, MESSAGE)

    assert len(user.list_mail()) == 2


def test_message_without_message_id_and_received_is_never_suppressed(store_without_reply, smtp_client, user):
    message = build_part("Subject: Disk full", body="Hello\r\n")
    store_without_reply(user.address, message)

    smtp_client.sendmail(SENDER, user.address, message)

    assert len(user.list_mail()) == 2


def test_fingerprint_expires(store_without_reply, user):
    store_without_reply(user.address, MESSAGE)

    with advance_time(FINGERPRINT_LIFETIME):
        delete_expired_fingerprints.run()

    assert count_fingerprints() == 0
