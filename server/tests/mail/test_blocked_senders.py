from datetime import timedelta

from letterlock.mail.tasks import purge_trash_and_spam
from tests.factories import AccountFactory, get_address
from tests.support.clock import advance_time
from tests.support.mail import list_folder, receive_mail
from tests.support.payloads import build_mail, create_id


def block_address(api, address):
    api.put(f"/blocked-addresses/{create_id()}", json={"address": address})


def list_spam_reasons(api):
    return [message["spamReason"] for message in list_folder(api, "spam")]


def test_external_mail_from_a_blocked_address_goes_to_spam(api, account):
    block_address(api, "seller@example.com")

    receive_mail(get_address(account), from_addr="Seller@Example.com")

    assert list_spam_reasons(api) == ["blocked_sender"]


def test_blocked_user_cannot_evade_the_block_with_a_tag(api, account, recipient_address, recipient_api):
    block_address(recipient_api, get_address(account))

    api.post("/mail/send", json=build_mail(account, [recipient_address], fromAddr=f"{account.username}+tag@letterlock.test"))

    assert list_spam_reasons(recipient_api) == ["blocked_sender"]


def test_blocked_user_is_told_that_the_mail_was_delivered(api, account, recipient_address, recipient_api):
    block_address(recipient_api, get_address(account))

    response = api.post("/mail/send", json=build_mail(account, [recipient_address]))

    assert response.json["results"] == [{"address": recipient_address, "status": "delivered"}]


def test_block_does_not_affect_other_recipients(api, account, recipient_address, recipient_api, sign_in):
    blocking_account = AccountFactory()
    block_address(sign_in(blocking_account), get_address(account))

    api.post("/mail/send", json=build_mail(account, [get_address(blocking_account), recipient_address]))

    assert len(list_folder(recipient_api, "inbox")) == 1


def test_live_event_shows_blocked_mail_in_spam(api, account, published_events):
    block_address(api, "seller@example.com")
    published_events.clear()

    receive_mail(get_address(account), from_addr="seller@example.com")

    assert [published_events[0].payload["entity"]] == list_folder(api, "spam")


def test_blocked_mail_is_purged_after_30_days(api, account):
    block_address(api, "seller@example.com")
    mail_id = receive_mail(get_address(account), from_addr="seller@example.com")

    with advance_time(timedelta(days=30)):
        purge_trash_and_spam()

    assert api.fetch_entities("mail") == {mail_id: None}
