import pyotp

from letterlock.clock import get_current_time
from tests.factories import get_address
from tests.security.payloads import build_proof, build_totp_login
from tests.support.payloads import build_login


def start_setup(api):
    return pyotp.TOTP(api.post("/account/totp/setup", json=build_proof()).json["secret"])


def test_setup_uri_names_the_secret_and_the_account(api, account):
    setup = api.post("/account/totp/setup", json=build_proof()).json

    parsed = pyotp.parse_uri(setup["uri"])

    assert (parsed.secret, parsed.issuer, parsed.name) == (setup["secret"], "Letterlock", get_address(account))


def test_secret_is_stored_encrypted(api, account):
    authenticator = start_setup(api)

    assert authenticator.secret.encode() not in account.totp_secret_enc


def test_unconfirmed_setup_leaves_sign_in_unchanged(api, client, account):
    start_setup(api)

    assert client.post("/auth/login", json=build_login(account.username)).status_code == 200


def test_confirmed_setup_is_synced(api, account):
    authenticator = start_setup(api)

    api.post("/account/totp/enable", json=build_proof(totpCode=authenticator.now()))

    assert api.fetch_entities("account")[str(account.id)]["totpEnabled"] is True


def test_wrong_confirmation_code_leaves_totp_off(api, account):
    expired_code = start_setup(api).at(get_current_time(), counter_offset=-4)

    response = api.post("/account/totp/enable", json=build_proof(totpCode=expired_code))

    assert (response.json["code"], account.totp_enabled) == ("wrong_totp_code", False)


def test_confirmation_code_cannot_sign_in(api, client, account, frozen_clock):
    authenticator = start_setup(api)
    api.post("/account/totp/enable", json=build_proof(totpCode=authenticator.now()))

    response = client.post("/auth/totp", json=build_totp_login(account, authenticator))

    assert response.json["code"] == "wrong_totp_code"


def test_confirmation_without_a_setup_is_refused(api):
    response = api.post("/account/totp/enable", json=build_proof(totpCode="123456"))

    assert response.json["code"] == "totp_setup_missing"


def test_setup_cannot_replace_an_enabled_secret(api, authenticator):
    assert api.post("/account/totp/setup", json=build_proof()).json["code"] == "totp_already_enabled"


def test_disabling_restores_sign_in_by_password(api, client, account, authenticator):
    api.post("/account/totp/disable", json=build_proof())

    assert client.post("/auth/login", json=build_login(account.username)).status_code == 200
