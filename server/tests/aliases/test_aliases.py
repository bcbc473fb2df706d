from datetime import timedelta
from functools import partial

import pytest

from letterlock.aliases import service
from letterlock.clock import get_current_time
from letterlock.database import db, transaction
from tests.factories import AccountFactory, AliasFactory, get_address
from tests.support.clock import advance_time
from tests.support.concurrency import run_concurrently
from tests.support.mail import receive_mail
from tests.support.payloads import build_alias, build_mail, build_signup, create_ciphertext


def is_deliverable(api, address):
    return bool(api.post("/keys/lookup", json={"addresses": [address]}).json["items"])


@pytest.fixture
def alias(api):
    return api.post("/aliases", json=build_alias(encLabel=create_ciphertext())).json


@pytest.fixture
def timed_alias(api):
    return api.post("/aliases", json=build_alias(disablesAt=(get_current_time() + timedelta(days=1)).isoformat())).json


def test_created_alias_is_listed(api, alias):
    assert api.get("/aliases").json == {"items": [alias], "limit": 10}


def test_created_alias_is_synced(api, alias):
    assert api.fetch_entities("alias") == {alias["id"]: alias}


def test_alias_is_not_a_valid_username(client, alias):
    response = client.post("/auth/signup", json=build_signup(username=alias["address"].partition("@")[0]))

    assert response.json["code"] == "validation_failed"


def test_repeated_create_returns_the_first_alias(api, alias):
    assert api.post("/aliases", json=build_alias(id=alias["id"])).json == alias


def test_deleted_id_is_not_created_again(api, alias):
    api.delete(f"/aliases/{alias['id']}")

    assert api.post("/aliases", json=build_alias(id=alias["id"])).json["code"] == "entity_deleted"


@pytest.mark.parametrize(("is_paid", "limit"), [(False, 10), (True, 50)])
def test_limit_holds_under_concurrent_requests(sign_in, is_paid, limit):
    account = AccountFactory(is_paid=is_paid)
    AliasFactory.create_batch(limit - 1, account_id=account.id)

    responses = run_concurrently([partial(sign_in(account).post, "/aliases", json=build_alias()) for _ in range(4)])

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


def test_expired_account_cannot_create_an_alias(sign_in):
    response = sign_in(AccountFactory(is_expired=True)).post("/aliases", json=build_alias())

    assert response.json["code"] == "subscription_needed"


def test_expired_account_can_disable_an_alias(api, alias):
    with advance_time(timedelta(days=4)):
        api.patch(f"/aliases/{alias['id']}", json={"state": "disabled"})

    assert not is_deliverable(api, alias["address"])


def test_changing_the_state_keeps_the_label(api, alias):
    assert api.patch(f"/aliases/{alias['id']}", json={"state": "disabled"}).json == alias | {"state": "disabled"}


def test_null_clears_the_label(api, alias):
    assert api.patch(f"/aliases/{alias['id']}", json={"encLabel": None}).json == alias | {"encLabel": None}


@pytest.mark.parametrize(("elapsed_hours", "expected"), [(23, True), (24, False)])
def test_timer_disables_the_alias_by_the_clock(api, timed_alias, elapsed_hours, expected):
    with advance_time(timedelta(hours=elapsed_hours)):
        assert is_deliverable(api, timed_alias["address"]) == expected


def test_enabling_clears_an_ended_timer(api, timed_alias):
    with advance_time(timedelta(days=2)):
        api.patch(f"/aliases/{timed_alias['id']}", json={"state": "active"})

        assert is_deliverable(api, timed_alias["address"])


def test_clearing_an_ended_timer_keeps_the_alias_disabled(api, timed_alias):
    with advance_time(timedelta(days=2)):
        assert api.patch(f"/aliases/{timed_alias['id']}", json={"disablesAt": None}).json["state"] == "disabled"


def test_received_mail_is_counted(api, alias):
    receive_mail(alias["address"])

    assert api.fetch_entities("alias")[alias["id"]]["receivedCount"] == 1


def test_sent_mail_is_not_counted(api, account, alias):
    api.post("/mail/send", json=build_mail(account, [get_address(AccountFactory())], fromAddr=alias["address"]))

    assert api.fetch_entities("alias")[alias["id"]]["receivedCount"] == 0


def test_mail_keeps_the_id_and_address_of_a_deleted_alias(api, alias):
    mail_id = receive_mail(alias["address"])

    api.delete(f"/aliases/{alias['id']}")

    message = api.get(f"/mail/{mail_id}").json
    assert (message["aliasId"], message["deliveredTo"]) == (alias["id"], alias["address"])


def test_address_is_not_reissued_after_its_account_is_gone(account, alias, sign_in, monkeypatch):
    with transaction():
        db.session.delete(account)
    local_parts = iter([alias["address"].partition("@")[0], "fresh-alias"])
    monkeypatch.setattr(service, "generate_local_part", lambda: next(local_parts))

    response = sign_in(AccountFactory()).post("/aliases", json=build_alias())

    assert response.json["address"] == "fresh-alias@letterlock.test"
