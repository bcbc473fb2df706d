from datetime import timedelta

import pytest

from letterlock.gateway import replies
from letterlock.gateway.relay import RETRY_PERIOD
from tests.factories import AliasFactory
from tests.support.clock import advance_time

RECIPIENT = "joe@example.com"


@pytest.fixture
def run_tasks_after(run_due_tasks):
    def run_tasks(delay):
        with advance_time(delay):
            run_due_tasks()

    return run_tasks


def test_temporary_failure_is_retried_without_a_notice(user, relay, run_due_tasks, run_tasks_after):
    relay.data_reply = replies.INTERNAL_FAULT
    user.send_mail([RECIPIENT])
    run_due_tasks()
    relay.data_reply = replies.ACCEPTED

    run_tasks_after(timedelta(minutes=1))

    assert (len(relay.envelopes), user.list_mail()) == (1, [])


def test_retry_delay_doubles(user, relay, run_tasks_after, queued_tasks, override_settings):
    override_settings(relay_first_retry_seconds=3600)
    user.send_mail(["busy@example.com"])

    attempt_hours = []
    for hour in range(8):
        run_tasks_after(timedelta(hours=hour, minutes=hour))
        attempt_hours += [hour] * len(queued_tasks)

    assert attempt_hours == [0, 1, 3, 7]


def test_retry_skips_the_recipients_that_were_accepted(user, relay, run_due_tasks, run_tasks_after):
    user.send_mail([RECIPIENT, "busy@example.com"])
    run_due_tasks()

    run_tasks_after(timedelta(minutes=1))

    assert [envelope.rcpt_tos for envelope in relay.envelopes] == [[RECIPIENT]]


def test_temporary_failure_becomes_a_notice_after_three_days(user, relay, run_tasks_after, object_store):
    user.send_mail(["busy@example.com"])

    run_tasks_after(RETRY_PERIOD)

    assert "busy@example.com\nReason: 450 4.2.1 Mailbox busy" in user.read_mail()[0]["text"]
    assert list(object_store.list_keys("spool/")) == []


def test_persistent_internal_fault_becomes_a_notice_after_three_days(user, run_tasks_after, override_settings, tmp_path):
    (tmp_path / "dkim.pem").write_text("not a key")
    override_settings(dkim_key_path=tmp_path / "dkim.pem")
    user.send_mail([RECIPIENT])

    run_tasks_after(RETRY_PERIOD)

    assert f"{RECIPIENT}\nReason: Our mail server could not send the message." in user.read_mail()[0]["text"]


def test_notice_names_only_the_refused_recipient(user, relay, run_due_tasks):
    user.send_mail([RECIPIENT, "unknown@example.com"])

    run_due_tasks()

    [notice] = user.read_mail()
    assert "unknown@example.com\nReason: 550 5.1.1 No such user here" in notice["text"]
    assert RECIPIENT not in notice["text"]


def test_notice_belongs_to_the_thread_of_the_sent_mail(user, relay, run_due_tasks):
    user.send_mail(["unknown@example.com"])

    run_due_tasks()

    [notice] = user.read_mail()
    assert (notice["subject"], notice["inReplyTo"]) == ("Not delivered: Lunch", "sent@letterlock.test")


def test_notice_arrives_after_the_sending_alias_is_deleted(user, relay, run_due_tasks):
    alias = AliasFactory(account_id=user.account.id)
    user.send_mail(["unknown@example.com"], fromAddr=alias.address)
    user.api.delete(f"/aliases/{alias.id}")

    run_due_tasks()

    assert len(user.list_mail()) == 1


def test_recipient_with_a_non_ascii_local_part_gets_a_notice(user, relay, run_due_tasks):
    user.send_mail(["jörg@example.com"])

    run_due_tasks()

    assert "jörg@example.com" in user.read_mail()[0]["text"]
