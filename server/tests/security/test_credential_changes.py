import pytest

from tests.factories import AUTH_VERIFIER, RECOVERY_VERIFIER
from tests.security.payloads import (
    NEW_VERIFIER,
    WRONG_VERIFIER,
    build_new_password,
    build_new_recovery_code,
    build_proof,
    build_recovery,
)
from tests.support.payloads import build_login


@pytest.mark.parametrize(
    ("method", "path", "fields"),
    [
        ("POST", "/account/password/check", {}),
        ("PUT", "/account/password", {"newPassword": build_new_password()}),
        ("PUT", "/account/recovery-code", build_new_recovery_code()),
        ("POST", "/account/totp/setup", {}),
        ("POST", "/account/totp/enable", {"totpCode": "123456"}),
        ("POST", "/account/totp/disable", {}),
    ],
)
def test_route_needs_the_current_password(api, method, path, fields):
    response = api.open(path, method=method, json=build_proof(WRONG_VERIFIER, **fields))

    assert (response.status_code, response.json["code"]) == (403, "wrong_password")


def test_password_checks_are_rate_limited(api, override_settings):
    override_settings(rate_limit_password_check="1/hour")
    api.post("/account/password/check", json=build_proof(WRONG_VERIFIER))

    assert api.post("/account/password/check", json=build_proof()).status_code == 429


@pytest.mark.parametrize(("auth_verifier", "expected_status"), [(NEW_VERIFIER, 200), (AUTH_VERIFIER, 401)])
def test_only_the_new_password_signs_in(api, client, account, auth_verifier, expected_status):
    api.put("/account/password", json=build_proof(newPassword=build_new_password()))

    response = client.post("/auth/login", json=build_login(account.username, auth_verifier))

    assert response.status_code == expected_status


def test_password_change_keeps_the_callers_session(api):
    api.put("/account/password", json=build_proof(newPassword=build_new_password()))

    assert api.get("/account").status_code == 200


def test_password_change_revokes_other_sessions_without_erasing_them(api, sign_in, account):
    other_device = sign_in(account)

    api.put("/account/password", json=build_proof(newPassword=build_new_password()))

    assert other_device.get("/account").json["code"] == "unauthenticated"


@pytest.mark.parametrize(("recovery_verifier", "expected_status"), [(NEW_VERIFIER, 200), (RECOVERY_VERIFIER, 401)])
def test_only_the_new_recovery_code_recovers(api, client, account, recovery_verifier, expected_status):
    api.put("/account/recovery-code", json=build_proof(**build_new_recovery_code()))

    response = client.post("/auth/recover", json=build_recovery(account.username, recovery_verifier))

    assert response.status_code == expected_status
