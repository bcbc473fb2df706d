from datetime import timedelta
from smtplib import SMTPDataError

import pytest
from sqlalchemy import update

from letterlock.accounts.models import Account
from letterlock.database import db, transaction
from letterlock.gateway import replies
from letterlock.gateway.relay import RETRY_PERIOD
from letterlock.gateway.tasks import BOUNCE_PERIOD, delete_finished_mail
from tests.factories import AliasFactory
from tests.gateway.messages import build_multipart, build_part
from tests.support.clock import advance_time

RECIPIENT = "joe@example.com"


def build_status_notification(action):
    status_lines = [
        "Reporting-MTA: dns; relay.example",
        "",
        f"Final-Recipient: rfc822; {RECIPIENT}",
        f"Action: {action}",
        "Diagnostic-Code: smtp; 552 Mailbox\r\n   is full",
    ]
    status_part = build_part("Content-Type: message/delivery-status", body="\r\n".join(status_lines))
    return build_multipart("report", build_part(), status_part, header_lines=["Subject: Delivery report"])


@pytest.fixture
def run_tasks_after(run_due_tasks):
    def run_tasks(delay):
        with advance_time(delay):
            run_due_tasks()

    return run_tasks


@pytest.fixture
def return_path(user, relay, run_due_tasks):
    user.send_mail([RECIPIENT])
    run_due_tasks()
    return relay.envelopes[0].mail_from


@pytest.fixture
def deleted_alias_return_path(user, relay, run_due_tasks):
    alias = AliasFactory(account_id=user.account.id)
    user.send_mail([RECIPIENT], fromAddr=alias.address)
    run_due_tasks()
    user.api.delete(f"/aliases/{alias.id}")
    return relay.envelopes[0].mail_from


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


def test_late_bounce_becomes_a_notice(return_path, smtp_client, user):
    smtp_client.sendmail("", return_path, build_status_notification("failed"))

    assert f"{RECIPIENT}\nReason: 552 Mailbox is full" in user.read_mail()[0]["text"]


def test_late_bounce_arrives_after_the_sending_alias_is_deleted(deleted_alias_return_path, smtp_client, user):
    smtp_client.sendmail("", deleted_alias_return_path, build_status_notification("failed"))

    assert [mail["subject"] for mail in user.list_mail()] == ["Not delivered: Lunch"]


def test_late_bounce_arrives_in_a_full_account(return_path, smtp_client, user):
    with transaction():
        db.session.execute(update(Account).where(Account.id == user.account.id).values(used_bytes=Account.quota_bytes))

    smtp_client.sendmail("", return_path, build_status_notification("failed"))

    assert [mail["subject"] for mail in user.list_mail()] == ["Not delivered: Lunch"]


def test_other_mail_to_the_return_path_of_a_deleted_alias_is_refused(deleted_alias_return_path, smtp_client, user):
    with pytest.raises(SMTPDataError) as refusal:
        smtp_client.sendmail(RECIPIENT, deleted_alias_return_path, build_part())

    assert (refusal.value.smtp_code, user.list_mail()) == (550, [])


def test_other_mail_to_the_return_path_is_delivered_unchanged(return_path, smtp_client, user):
    smtp_client.sendmail("", return_path, build_status_notification("delayed"))

    assert user.list_mail()[0]["subject"] == "Delivery report"


def test_return_path_is_refused_after_the_bounce_period(return_path, smtp_client):
    with advance_time(BOUNCE_PERIOD):
        delete_finished_mail.run()
    smtp_client.mail("")

    assert smtp_client.rcpt(return_path)[0] == 550
