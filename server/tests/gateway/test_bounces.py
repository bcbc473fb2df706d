from functools import partial
from smtplib import SMTPDataError

import pytest
from sqlalchemy import update

from letterlock.accounts.models import Account
from letterlock.database import db, transaction
from letterlock.gateway.models import OutboundMail
from letterlock.gateway.tasks import BOUNCE_PERIOD, delete_finished_mail
from tests.factories import AliasFactory
from tests.gateway.messages import build_multipart, build_part
from tests.support.clock import advance_time
from tests.support.concurrency import run_concurrently

RECIPIENT = "joe@example.com"
NOTICE_SUBJECT = "Reported as not delivered: Lunch"
REPORT_SUBJECT = "Delivery report"


def build_status_notification(action="failed", recipient=RECIPIENT, diagnostic_code="552 5.2.2 Mailbox\r\n   is full"):
    status_lines = [
        "Reporting-MTA: dns; relay.example",
        "",
        f"Final-Recipient: rfc822; {recipient}",
        f"Action: {action}",
        "Status: 5.0.0",
        f"Diagnostic-Code: smtp; {diagnostic_code}",
    ]
    status_part = build_part("Content-Type: message/delivery-status", body="\r\n".join(status_lines))
    return build_multipart("report", build_part(), status_part, header_lines=[f"Subject: {REPORT_SUBJECT}"])


def list_subjects(user):
    return [mail["subject"] for mail in user.list_mail()]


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


def test_late_bounce_becomes_a_notice(return_path, smtp_client, user):
    smtp_client.sendmail("", return_path, build_status_notification())

    assert f"{RECIPIENT}\nReason: The mailbox is full. (Code 5.2.2)" in user.read_mail()[0]["text"]


@pytest.mark.parametrize(
    ("diagnostic_code", "expected_reason"),
    [
        ("550-5.1.1 Unknown", "The address does not exist. (Code 5.1.1)"),
        ("550 5.7.26 Unauthenticated", "The recipient's mail server blocked the message. (Code 5.7.26)"),
        ("550 Host 5.1.1.9 is listed", "The message was not accepted. (Code 5.0.0)"),
    ],
)
def test_reason_follows_from_the_status_code(return_path, smtp_client, user, diagnostic_code, expected_reason):
    smtp_client.sendmail("", return_path, build_status_notification(diagnostic_code=diagnostic_code))

    assert f"Reason: {expected_reason}\n" in user.read_mail()[0]["text"]


def test_notice_has_no_text_from_the_bounce(return_path, smtp_client, user):
    smtp_client.sendmail("", return_path, build_status_notification(diagnostic_code="550 Sign in at unlock.example"))

    [notice] = user.read_mail()
    assert (notice["subject"], "unlock.example" in str(notice)) == (NOTICE_SUBJECT, False)


def test_bounce_matches_an_international_domain_in_any_letter_case(user, relay, run_due_tasks, smtp_client):
    user.send_mail(["joe@bücher.example"])
    run_due_tasks()

    smtp_client.sendmail("", relay.envelopes[0].mail_from, build_status_notification(recipient="Joe@xn--bcher-kva.example"))

    assert list_subjects(user) == [NOTICE_SUBJECT]


def test_bounce_for_an_address_that_was_no_recipient_is_ordinary_mail(return_path, smtp_client, user):
    smtp_client.sendmail("", return_path, build_status_notification(recipient="eve@example.org"))

    assert list_subjects(user) == [REPORT_SUBJECT]


def test_bounce_for_mail_without_recipient_hashes_is_ordinary_mail(return_path, smtp_client, user):
    with transaction():
        db.session.execute(update(OutboundMail).values(recipient_hashes=[]))

    smtp_client.sendmail("", return_path, build_status_notification())

    assert list_subjects(user) == [REPORT_SUBJECT]


def test_report_without_the_null_sender_is_ordinary_mail(return_path, smtp_client, user):
    smtp_client.sendmail(RECIPIENT, return_path, build_status_notification())

    assert list_subjects(user) == [REPORT_SUBJECT]


def test_concurrent_bounces_for_one_recipient_give_one_notice(return_path, connect_smtp, user):
    run_concurrently([partial(connect_smtp().sendmail, "", return_path, build_status_notification()) for _ in range(4)])

    assert list_subjects(user).count(NOTICE_SUBJECT) == 1


def test_each_recipient_can_bounce_separately(user, relay, run_due_tasks, smtp_client):
    recipients = [RECIPIENT, "eva@example.org"]
    user.send_mail(recipients)
    run_due_tasks()

    for recipient in recipients:
        smtp_client.sendmail("", relay.envelopes[0].mail_from, build_status_notification(recipient=recipient))

    assert list_subjects(user) == [NOTICE_SUBJECT, NOTICE_SUBJECT]


def test_second_bounce_to_a_deleted_alias_is_refused(deleted_alias_return_path, smtp_client):
    smtp_client.sendmail("", deleted_alias_return_path, build_status_notification())

    with pytest.raises(SMTPDataError) as refusal:
        smtp_client.sendmail("", deleted_alias_return_path, build_status_notification())

    assert refusal.value.smtp_code == 550


def test_late_bounce_arrives_after_the_sending_alias_is_deleted(deleted_alias_return_path, smtp_client, user):
    smtp_client.sendmail("", deleted_alias_return_path, build_status_notification())

    assert list_subjects(user) == [NOTICE_SUBJECT]


def test_late_bounce_arrives_in_a_full_account(return_path, smtp_client, user):
    with transaction():
        db.session.execute(update(Account).where(Account.id == user.account.id).values(used_bytes=Account.quota_bytes))

    smtp_client.sendmail("", return_path, build_status_notification())

    assert list_subjects(user) == [NOTICE_SUBJECT]


def test_other_mail_to_the_return_path_of_a_deleted_alias_is_refused(deleted_alias_return_path, smtp_client, user):
    with pytest.raises(SMTPDataError) as refusal:
        smtp_client.sendmail(RECIPIENT, deleted_alias_return_path, build_part())

    assert (refusal.value.smtp_code, user.list_mail()) == (550, [])


def test_other_mail_to_the_return_path_is_delivered_unchanged(return_path, smtp_client, user):
    smtp_client.sendmail("", return_path, build_status_notification("delayed"))

    assert list_subjects(user) == [REPORT_SUBJECT]


def test_return_path_is_refused_after_the_bounce_period(return_path, smtp_client):
    with advance_time(BOUNCE_PERIOD):
        delete_finished_mail.run()
    smtp_client.mail("")

    assert smtp_client.rcpt(return_path)[0] == 550
