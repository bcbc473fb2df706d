from functools import partial

import pytest

from letterlock.clock import get_current_time
from letterlock.database import db
from tests.factories import AUTH_VERIFIER, RECOVERY_VERIFIER
from tests.security.payloads import WRONG_VERIFIER, build_recovery, build_totp_login
from tests.support.concurrency import run_concurrently
from tests.support.payloads import build_login, encode_base64


def test_password_alone_releases_nothing(client, account, authenticator):
    response = client.post("/auth/login", json=build_login(account.username))

    assert (response.status_code, response.json["code"], response.json["details"]) == (401, "totp_required", {})


@pytest.mark.parametrize("step_offset", [-1, 0, 1])
def test_code_within_one_step_signs_in(client, account, authenticator, step_offset):
    response = client.post("/auth/totp", json=build_totp_login(account, authenticator, step_offset))

    assert response.json["encPrivKeyPwd"] == encode_base64(account.enc_priv_key_pwd)


@pytest.mark.parametrize("step_offset", [-4, -2, 2])
def test_code_outside_one_step_is_rejected(client, account, authenticator, step_offset):
    response = client.post("/auth/totp", json=build_totp_login(account, authenticator, step_offset))

    assert response.json["code"] == "wrong_totp_code"


def test_correct_code_with_a_wrong_password_is_rejected(client, account, authenticator):
    response = client.post("/auth/totp", json=build_totp_login(account, authenticator, auth_verifier=WRONG_VERIFIER))

    assert response.json["code"] == "wrong_credentials"


@pytest.mark.parametrize("step_offset", [-1, 0])
def test_used_or_earlier_step_is_rejected(client, account, authenticator, step_offset):
    client.post("/auth/totp", json=build_totp_login(account, authenticator))

    response = client.post("/auth/totp", json=build_totp_login(account, authenticator, step_offset))

    assert response.json["code"] == "wrong_totp_code"


def test_parallel_requests_use_a_step_once(app, account, authenticator):
    login = build_totp_login(account, authenticator)

    responses = run_concurrently([partial(app.test_client().post, "/auth/totp", json=login) for _ in range(4)])

    assert [response.status_code for response in responses].count(200) == 1


def test_code_stays_valid_while_the_user_decides_about_a_pending_deletion(client, account, authenticator):
    account.disabled_at = get_current_time()
    db.session.commit()
    login = build_totp_login(account, authenticator)
    refusal = client.post("/auth/totp", json=login)

    response = client.post("/auth/totp", json={**login, "cancelDeletion": True})

    assert (refusal.json["code"], response.status_code) == ("account_deletion_pending", 200)


def test_password_and_recovery_code_turn_totp_off(client, account, authenticator):
    client.post("/auth/totp/reset", json=build_login(account.username) | build_recovery(account.username))

    assert (account.totp_enabled, account.totp_secret_enc) == (False, None)


@pytest.mark.parametrize(
    ("auth_verifier", "recovery_verifier", "expected_code"),
    [(WRONG_VERIFIER, RECOVERY_VERIFIER, "wrong_credentials"), (AUTH_VERIFIER, WRONG_VERIFIER, "wrong_recovery_code")],
)
def test_one_factor_does_not_turn_totp_off(client, account, authenticator, auth_verifier, recovery_verifier, expected_code):
    request = build_login(account.username, auth_verifier) | build_recovery(account.username, recovery_verifier)

    response = client.post("/auth/totp/reset", json=request)

    assert (response.json["code"], account.totp_enabled) == (expected_code, True)
