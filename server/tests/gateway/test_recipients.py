import pytest

from letterlock.mail.schemas import MAX_RECIPIENT_COUNT
from tests.factories import AccountFactory, AliasFactory, get_address
from tests.gateway.messages import build_part

UNKNOWN_ADDRESS_REPLY = (550, b"5.1.1 No such address")


@pytest.fixture
def add_recipient(smtp_client):
    smtp_client.mail("jane@example.com")
    return smtp_client.rcpt


def test_unknown_address_is_refused(add_recipient):
    assert add_recipient("nobody@letterlock.test") == UNKNOWN_ADDRESS_REPLY


def test_disabled_alias_is_refused_like_an_unknown_address(add_recipient):
    assert add_recipient(AliasFactory(state="disabled").address) == UNKNOWN_ADDRESS_REPLY


def test_deleted_alias_is_refused_like_an_unknown_address(add_recipient, user):
    alias = AliasFactory(account_id=user.account.id, address="gone-alias@letterlock.test")
    user.api.delete(f"/aliases/{alias.id}")

    assert add_recipient("gone-alias@letterlock.test") == UNKNOWN_ADDRESS_REPLY


@pytest.mark.parametrize("trait", ["is_full", "is_expired"])
def test_account_without_capacity_is_refused(add_recipient, trait):
    assert add_recipient(get_address(AccountFactory(**{trait: True}))) == (552, b"5.2.2 Storage full")


@pytest.mark.parametrize("address", ["joe@example.org", "joe@letterlock.test.example.org", "joe"])
def test_relaying_is_refused(add_recipient, address):
    assert add_recipient(address) == (550, b"5.7.1 Relaying denied")


def test_recipient_beyond_the_limit_is_deferred(add_recipient, user):
    status_codes = [add_recipient(user.address)[0] for _ in range(MAX_RECIPIENT_COUNT + 1)]

    assert status_codes == [250] * MAX_RECIPIENT_COUNT + [452]


def test_refused_recipient_does_not_stop_the_others(smtp_client, user):
    refusals = smtp_client.sendmail("jane@example.com", ["nobody@letterlock.test", user.address], build_part())

    assert (list(refusals), len(user.list_mail())) == (["nobody@letterlock.test"], 1)


def test_spellings_of_one_address_get_one_copy(smtp_client, user):
    spellings = [user.address.upper(), user.address.replace("@", "+shop@")]

    refusals = smtp_client.sendmail("jane@example.com", spellings, build_part())

    assert (refusals, [mail["deliveredTo"] for mail in user.list_mail()]) == ({}, [user.address])


@pytest.mark.parametrize("address", ["postmaster@letterlock.test", "Abuse+spam@letterlock.test", "Postmaster"])
def test_role_address_reaches_the_operator(smtp_client, user, override_settings, address):
    override_settings(postmaster_username=user.account.username)

    smtp_client.sendmail("jane@example.com", address, build_part())

    assert len(user.list_mail()) == 1


def test_alias_is_taken_from_the_envelope_and_not_from_the_headers(smtp_client, user):
    alias = AliasFactory(account_id=user.account.id)

    smtp_client.sendmail("jane@example.com", alias.address, build_part("To: list@example.com"))

    assert ([mail["aliasId"] for mail in user.list_mail()], alias.received_count) == ([str(alias.id)], 1)
