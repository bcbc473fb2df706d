from datetime import datetime, timedelta
from functools import partial

import pytest
from sqlalchemy import func, select

from letterlock.accounts.addresses import reserve_local_part
from letterlock.accounts.models import Account, ReservedLocalPart
from letterlock.accounts.tasks import delete_expired_reservations
from letterlock.clock import get_current_time
from letterlock.database import db, transaction
from tests.support.clock import advance_time
from tests.support.concurrency import run_concurrently
from tests.support.payloads import build_signup, encode_base64


def is_available(client, username):
    return client.post("/auth/availability", json={"username": username}).json["available"]


@pytest.fixture
def held_username(app_context):
    with transaction():
        reserve_local_part("former", get_current_time() + timedelta(days=90))
    return "former"


def test_signup_token_opens_the_account(client):
    client.token = client.post("/auth/signup", json=build_signup(username="maya")).json["token"]

    assert client.get("/account").json["address"] == "maya@letterlock.test"


def test_trial_is_one_gigabyte_for_three_days(client):
    account = client.post("/auth/signup", json=build_signup()).json["account"]

    trial_duration = datetime.fromisoformat(account["trialEndsAt"]) - get_current_time()
    assert (account["plan"], account["quotaBytes"], round(trial_duration / timedelta(days=1))) == ("trial", 2**30, 3)


def test_verifiers_are_stored_as_argon2id_hashes(client):
    client.post("/auth/signup", json=build_signup())

    account = db.session.scalar(select(Account))
    assert account.auth_verifier.startswith("$argon2id$")
    assert account.recovery_verifier.startswith("$argon2id$")


@pytest.mark.parametrize("username", ["ab", "a" * 33, "Maya", ".maya", "maya.", "ma..ya", "ma-ya", "maya\n", "mäya"])
def test_malformed_username_is_rejected(client, username):
    response = client.post("/auth/signup", json=build_signup(username=username))

    assert response.json["code"] == "validation_failed"


@pytest.mark.parametrize("username", ["postmaster", "post.master", "mailer.daemon", "abuse", "a.d.m.i.n"])
def test_role_name_is_reserved(client, username):
    response = client.post("/auth/signup", json=build_signup(username=username))

    assert response.json["code"] == "username_taken"


def test_unused_username_is_available(client):
    assert is_available(client, "maya.lind")


def test_existing_username_is_unavailable(client, account):
    assert not is_available(client, account.username)


def test_held_username_is_unavailable(client, held_username):
    assert not is_available(client, held_username)


def test_held_username_is_released_when_the_hold_ends(client, held_username):
    with advance_time(timedelta(days=90)):
        assert is_available(client, held_username)


def test_expired_hold_is_deleted(held_username):
    with advance_time(timedelta(days=90)):
        delete_expired_reservations()

    assert db.session.scalar(select(func.count()).select_from(ReservedLocalPart)) == 0


def test_concurrent_signups_for_one_username_create_one_account(app, app_context):
    requests = [partial(app.test_client().post, "/auth/signup", json=build_signup()) for _ in range(4)]

    responses = run_concurrently(requests)

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


def test_all_zero_public_key_is_rejected(client):
    response = client.post("/auth/signup", json=build_signup(publicKey=encode_base64(bytes(32))))

    assert response.json["code"] == "validation_failed"
