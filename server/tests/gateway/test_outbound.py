import hashlib
import random
from datetime import timedelta

import dkim
import pytest

from letterlock.gateway.outbound import UNQUEUED_SPOOL_LIFETIME, delete_account_spool
from letterlock.gateway.signing import build_dkim_record
from letterlock.gateway.tasks import relay_mail
from letterlock.media.feature import feature as media_feature
from letterlock.units import MIB
from tests.factories import AliasFactory
from tests.gateway.messages import parse_bytes
from tests.gateway.users import User
from tests.support.clock import advance_time
from tests.support.payloads import create_ciphertext

pytestmark = pytest.mark.usefixtures("queued_tasks")

RECIPIENT = "joe@example.com"


def test_send_queues_a_task_that_relays_the_mail(user, relay, queued_tasks):
    user.send_mail([RECIPIENT])

    [(_task_name, arguments)] = queued_tasks
    relay_mail.run(*arguments)

    [envelope] = relay.envelopes
    assert (envelope.rcpt_tos, parse_bytes(envelope.original_content).text) == ([RECIPIENT], "See you at noon\n")


def test_duplicate_task_relays_nothing(user, relay, queued_tasks):
    user.send_mail([RECIPIENT])

    for _task_name, arguments in queued_tasks * 2:
        relay_mail.run(*arguments)

    assert len(relay.envelopes) == 1


def test_repeated_request_relays_once(user, relay, run_due_tasks):
    request = user.build_request([RECIPIENT])
    user.api.post("/mail/send", json=request)
    user.api.post("/mail/send", json=request)

    with advance_time(UNQUEUED_SPOOL_LIFETIME):
        run_due_tasks()

    assert len(relay.envelopes) == 1


def test_relayed_mail_has_a_valid_dkim_signature(user, relay, run_due_tasks, settings):
    published_records = {b"letterlock._domainkey.letterlock.test.": build_dkim_record(settings.dkim_key_path.read_bytes())}
    user.send_mail([RECIPIENT], {"subject": "Grüße " * 30, "text": ".\ntrailing space \nGrüße"})

    run_due_tasks()

    assert dkim.verify(relay.envelopes[0].original_content, dnsfunc=lambda name, timeout: published_records[name])


def test_mail_from_an_alias_has_no_identifier_of_the_account(user, relay, run_due_tasks):
    alias = AliasFactory(account_id=user.account.id)
    author = {"name": "Maya Lindqvist", "address": user.address}
    user.send_mail([RECIPIENT], {"from": author, "replyTo": [author]}, fromAddr=alias.address)

    run_due_tasks()

    transmitted_text = relay.envelopes[0].mail_from + relay.envelopes[0].original_content.decode()
    assert f"From: {alias.address}\r\n" in transmitted_text
    assert [value for value in (user.address, "Lindqvist", user.account.id.hex) if value in transmitted_text] == []


def test_bcc_recipient_is_only_in_the_envelope(user, relay, run_due_tasks):
    user.send_mail([RECIPIENT], bccAddrs=["hidden@example.org"])

    run_due_tasks()

    assert relay.envelopes[0].rcpt_tos == [RECIPIENT, "hidden@example.org"]
    assert b"hidden@" not in relay.envelopes[0].original_content


def test_internal_recipient_is_not_relayed(user, relay, run_due_tasks):
    user.send_mail([RECIPIENT, user.address])

    run_due_tasks()

    assert relay.envelopes[0].rcpt_tos == [RECIPIENT]


def test_25_mb_attachment_is_relayed_byte_identical(user, relay, run_due_tasks):
    content = random.Random(1).randbytes(25 * MIB)
    user.send_mail([RECIPIENT], {"attachments": [user.upload_attachment(content)]})

    run_due_tasks()

    [attachment] = parse_bytes(relay.envelopes[0].original_content).attachments
    assert hashlib.sha256(attachment.body.read()).digest() == hashlib.sha256(content).digest()


def test_attachment_is_relayed_after_the_sent_copy_is_deleted(user, relay, run_due_tasks):
    sent_id = user.send_mail([RECIPIENT], {"attachments": [user.upload_attachment(b"figures")]}).json["id"]
    user.api.post("/mail/delete", json={"ids": [sent_id]})
    for cleanup_task in media_feature.periodic_tasks:
        cleanup_task.run()

    run_due_tasks()

    assert parse_bytes(relay.envelopes[0].original_content).attachments[0].body.read() == b"figures"


def test_spool_holds_no_plaintext(user, object_store):
    user.send_mail([RECIPIENT])

    [spool_key] = object_store.list_keys("spool/")
    with object_store.open(spool_key) as stream:
        assert b"See you" not in stream.read()


def test_spool_is_deleted_after_the_relay(user, relay, run_due_tasks, object_store):
    user.send_mail([RECIPIENT])

    run_due_tasks()

    assert list(object_store.list_keys("spool/")) == []


def test_spool_of_a_refused_send_is_deleted_without_being_relayed(user, relay, run_due_tasks, object_store):
    user.send_mail([RECIPIENT], fromAddr=AliasFactory().address)

    with advance_time(UNQUEUED_SPOOL_LIFETIME):
        run_due_tasks()

    assert (relay.envelopes, list(object_store.list_keys("spool/"))) == ([], [])


def test_spool_is_deleted_with_its_account(user, object_store):
    user.send_mail([RECIPIENT])

    delete_account_spool(user.account.id)

    assert list(object_store.list_keys("spool/")) == []


def test_wrong_session_key_is_refused(user):
    request = user.build_request([RECIPIENT]) | {"sessionKey": create_ciphertext(32)}

    assert user.api.post("/mail/send", json=request).json["code"] == "validation_failed"


def test_attachment_that_the_request_does_not_list_is_refused(user):
    request = user.build_request([RECIPIENT], {"attachments": [user.upload_attachment(b"figures")]}) | {"attachments": []}

    assert user.api.post("/mail/send", json=request).json["code"] == "validation_failed"


def test_send_beyond_the_daily_limit_is_refused_and_not_stored(user, override_settings):
    override_settings(trial_daily_recipient_limit=2)
    user.send_mail([RECIPIENT])

    error = user.send_mail([RECIPIENT, "eva@example.org"]).json

    assert (error["code"], error["details"], len(user.list_mail("sent"))) == ("daily_limit_reached", {"limit": 2}, 1)


def test_paid_account_is_not_bound_by_the_trial_limit(sign_in, override_settings):
    override_settings(trial_daily_recipient_limit=0)

    assert User(sign_in, is_paid=True).send_mail([RECIPIENT]).status_code == 200


def test_daily_limit_counts_only_the_last_24_hours(user, override_settings):
    override_settings(trial_daily_recipient_limit=1)
    user.send_mail([RECIPIENT])

    with advance_time(timedelta(hours=24)):
        assert user.send_mail([RECIPIENT]).status_code == 200
