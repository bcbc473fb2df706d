from datetime import timedelta
from functools import partial

import pytest

from letterlock.aliases.models import AliasState
from tests.factories import AccountFactory, AliasFactory, get_address
from tests.support.clock import advance_time
from tests.support.concurrency import run_concurrently
from tests.support.mail import list_folder
from tests.support.payloads import build_mail, create_ciphertext, encode_base64


def test_recipient_copy_has_the_body_and_its_own_wrapped_key(api, account, recipient_address, recipient_api):
    mail = build_mail(account, [recipient_address])

    api.post("/mail/send", json=mail)

    [message] = list_folder(recipient_api, "inbox")
    assert message["encBody"] == mail["encBody"]
    assert message["encSessionKey"] == mail["recipientKeys"][0]["encSessionKey"]
    assert message["origin"] == "internal_e2e"


def test_sent_copy_has_the_senders_wrapped_key(api, account, recipient_address):
    mail = build_mail(account, [recipient_address])

    api.post("/mail/send", json=mail)

    [message] = list_folder(api, "sent")
    assert (message["id"], message["encSessionKey"]) == (mail["id"], mail["encSessionKey"])


def test_recipient_gets_the_mail_live(api, account, recipient, connect_socket):
    socket = connect_socket(recipient)
    mail = build_mail(account, [get_address(recipient)])

    api.post("/mail/send", json=mail)

    assert socket.wait_for_event("sync:change")["entity"]["envelopeId"] == mail["envelopeId"]


def test_live_event_equals_the_stored_sent_copy(api, account, recipient_address, published_events):
    attachments = [{"storageKey": api.upload_media(), "encName": create_ciphertext()}]
    mail = build_mail(
        account, [recipient_address], subject='"Grüße" \\x00 {}', encBcc=create_ciphertext(), attachments=attachments
    )

    api.post("/mail/send", json=mail)

    entities = {event.payload["entityId"]: event.payload["entity"] for event in published_events}
    assert [entities[mail["id"]]] == list_folder(api, "sent")


def test_mail_to_oneself_is_in_both_inbox_and_sent(api, account):
    api.post("/mail/send", json=build_mail(account, [get_address(account)]))

    assert sorted(message["folder"] for message in api.fetch_entities("mail").values()) == ["inbox", "sent"]


def test_address_in_both_to_and_cc_gets_one_copy(api, account, recipient_address, recipient_api):
    api.post("/mail/send", json=build_mail(account, [recipient_address], ccAddrs=[recipient_address.upper()]))

    assert len(list_folder(recipient_api, "inbox")) == 1


def test_address_with_and_without_a_tag_gets_one_copy(api, account, recipient_address, recipient_api):
    api.post("/mail/send", json=build_mail(account, [recipient_address, recipient_address.replace("@", "+shop@")]))

    assert len(list_folder(recipient_api, "inbox")) == 1


def test_bcc_recipient_gets_a_copy(api, account, recipient_address, recipient_api):
    api.post("/mail/send", json=build_mail(account, [], bccAddrs=[recipient_address]))

    assert [message["deliveredTo"] for message in list_folder(recipient_api, "inbox")] == [recipient_address]


def test_bcc_address_is_in_no_other_copy(api, account, recipient_address, recipient_api):
    bcc_address = get_address(AccountFactory())

    api.post("/mail/send", json=build_mail(account, [recipient_address], bccAddrs=[bcc_address]))

    assert bcc_address not in recipient_api.get("/sync").text + api.get("/sync").text


def test_mail_from_an_alias_carries_the_alias_keys(api, account, recipient_address, recipient_api):
    alias = AliasFactory(account_id=account.id)

    api.post("/mail/send", json=build_mail(account, [recipient_address], fromAddr=alias.address))

    [message] = list_folder(recipient_api, "inbox")
    assert message["senderPublicKey"] == encode_base64(alias.public_key)
    assert message["senderSigningPublicKey"] == encode_base64(alias.signing_public_key)


def test_sending_as_another_account_is_refused(api, account, recipient_address):
    response = api.post("/mail/send", json=build_mail(account, [recipient_address], fromAddr=recipient_address))

    assert response.json["code"] == "sender_not_allowed"


def test_sending_from_a_disabled_alias_is_refused(api, account, recipient_address):
    alias = AliasFactory(account_id=account.id, state=AliasState.DISABLED)

    response = api.post("/mail/send", json=build_mail(account, [recipient_address], fromAddr=alias.address))

    assert response.json["code"] == "sender_not_allowed"


def test_refused_recipients_do_not_stop_the_others(api, account, recipient_address):
    full_address = get_address(AccountFactory(is_full=True))
    expired_address = get_address(AccountFactory(is_expired=True))
    mail = build_mail(account, [full_address, expired_address, "nobody@letterlock.test", recipient_address])

    response = api.post("/mail/send", json=mail)

    assert response.json["results"] == [
        {"address": full_address, "status": "storage_full"},
        {"address": expired_address, "status": "storage_full"},
        {"address": "nobody@letterlock.test", "status": "unknown_address"},
        {"address": recipient_address, "status": "delivered"},
    ]


def test_nothing_is_stored_when_every_recipient_is_refused(api, account):
    response = api.post("/mail/send", json=build_mail(account, ["nobody@letterlock.test"]))

    assert response.json["code"] == "no_recipient_accepted"
    assert list_folder(api, "sent") == []


@pytest.mark.parametrize(("trait", "expected_code"), [("is_full", "storage_full"), ("is_expired", "subscription_needed")])
def test_sender_without_capacity_is_refused(sign_in, recipient_address, trait, expected_code):
    sender = AccountFactory(**{trait: True})

    response = sign_in(sender).post("/mail/send", json=build_mail(sender, [recipient_address]))

    assert response.json["code"] == expected_code


def test_concurrent_repeats_deliver_once(account, sign_in, recipient_address, recipient_api):
    mail = build_mail(account, [recipient_address])

    responses = run_concurrently([partial(sign_in(account).post, "/mail/send", json=mail) for _ in range(4)])

    assert [response.status_code for response in responses] == [200] * 4
    assert len(list_folder(recipient_api, "inbox")) == 1


def test_repeat_after_the_plan_expired_returns_the_first_result(api, account, recipient_address):
    mail = build_mail(account, [recipient_address])
    first_response = api.post("/mail/send", json=mail)

    with advance_time(timedelta(days=4)):
        assert api.post("/mail/send", json=mail).json == first_response.json


def test_repeat_after_the_sent_copy_was_deleted_delivers_nothing(api, account, recipient_address, recipient_api):
    mail = build_mail(account, [recipient_address])
    api.post("/mail/send", json=mail)
    api.post("/mail/delete", json={"ids": [mail["id"]]})

    api.post("/mail/send", json=mail)

    assert len(list_folder(recipient_api, "inbox")) == 1


def test_external_recipient_requires_the_session_key(api, account):
    response = api.post("/mail/send", json=build_mail(account, ["friend@example.com"]))

    assert response.json["code"] == "validation_failed"


def test_session_key_of_end_to_end_mail_is_refused(api, account, recipient_address):
    response = api.post("/mail/send", json=build_mail(account, [recipient_address], sessionKey=create_ciphertext(32)))

    assert response.json["code"] == "validation_failed"


@pytest.mark.parametrize(
    "address", ["no-domain", "a b@letterlock.test", "a@letterlock.test\r\nBcc: b", "Name <a@letterlock.test>"]
)
def test_malformed_address_is_rejected(api, account, address):
    response = api.post("/mail/send", json=build_mail(account, [address]))

    assert "toAddrs.0" in response.json["details"]["json"]
