from datetime import timedelta
from functools import partial

import pytest

from tests.security.payloads import (
    NEW_VERIFIER,
    WRONG_VERIFIER,
    build_new_password,
    build_new_recovery_code,
    build_proof,
    build_recovery,
)
from tests.support.concurrency import run_concurrently
from tests.support.payloads import build_login, encode_base64


@pytest.fixture
def reset_request(client, account):
    reset_token = client.post("/auth/recover", json=build_recovery(account.username)).json["resetToken"]
    return {"resetToken": reset_token, "newPassword": build_new_password()}


def test_recovery_code_releases_its_copy_of_the_seed(client, account):
    response = client.post("/auth/recover", json=build_recovery(account.username))

    assert response.json["encPrivKeyRecovery"] == encode_base64(account.enc_priv_key_recovery)


def test_wrong_code_and_unknown_username_get_the_same_refusal(client, account):
    wrong_code_response = client.post("/auth/recover", json=build_recovery(account.username, WRONG_VERIFIER))
    unknown_username_response = client.post("/auth/recover", json=build_recovery("nobody"))

    assert (wrong_code_response.status_code, wrong_code_response.json) == (401, unknown_username_response.json)


def test_reset_stores_the_new_password(client, account, reset_request):
    client.post("/auth/recover/password", json=reset_request)

    response = client.post("/auth/login", json=build_login(account.username, NEW_VERIFIER))

    assert response.json["encPrivKeyPwd"] == reset_request["newPassword"]["encPrivKeyPwd"]


def test_reset_revokes_every_earlier_session(api, client, reset_request):
    client.post("/auth/recover/password", json=reset_request)

    assert api.get("/account").json["code"] == "unauthenticated"


def test_reset_returns_an_active_session(client, reset_request):
    client.token = client.post("/auth/recover/password", json=reset_request).json["token"]

    assert client.get("/account").status_code == 200


def test_reset_token_works_once(client, reset_request):
    client.post("/auth/recover/password", json=reset_request)

    assert client.post("/auth/recover/password", json=reset_request).json["code"] == "reset_token_invalid"


def test_reset_token_works_once_under_parallel_requests(app, reset_request):
    requests = [partial(app.test_client().post, "/auth/recover/password", json=reset_request) for _ in range(4)]

    assert [response.status_code for response in run_concurrently(requests)].count(200) == 1


def test_reset_token_expires_after_ten_minutes(client, frozen_clock, reset_request):
    frozen_clock.shift(timedelta(minutes=10))

    assert client.post("/auth/recover/password", json=reset_request).json["code"] == "reset_token_invalid"


def test_new_recovery_code_invalidates_a_reset_token(api, client, reset_request):
    api.put("/account/recovery-code", json=build_proof(**build_new_recovery_code()))

    assert client.post("/auth/recover/password", json=reset_request).json["code"] == "reset_token_invalid"


def test_reset_token_is_not_a_bearer_token(client, reset_request):
    client.token = reset_request["resetToken"]

    assert client.get("/account").status_code == 401


def test_bearer_token_is_not_a_reset_token(api, client):
    response = client.post("/auth/recover/password", json={"resetToken": api.token, "newPassword": build_new_password()})

    assert response.json["code"] == "reset_token_invalid"


def test_recovery_code_alone_is_not_enough_with_totp_on(client, account, authenticator):
    assert client.post("/auth/recover", json=build_recovery(account.username)).json["code"] == "totp_required"


def test_recovery_uses_its_totp_step_once(client, account, authenticator):
    request = build_recovery(account.username, totpCode=authenticator.now())

    assert [client.post("/auth/recover", json=request).status_code for _ in range(2)] == [200, 401]
