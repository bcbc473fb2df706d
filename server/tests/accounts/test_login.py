import pytest

from letterlock.accounts import verifiers
from tests.factories import AccountFactory
from tests.support.payloads import build_login, encode_base64

WRONG_VERIFIER = b"w" * 32


def fetch_salt(client, username):
    return client.post("/auth/prelogin", json={"username": username}).json["kdfSalt"]


def test_login_returns_the_encrypted_seed(client, account):
    response = client.post("/auth/login", json=build_login(account.username))

    assert response.json["encPrivKeyPwd"] == encode_base64(account.enc_priv_key_pwd)


@pytest.mark.parametrize("entered_username", ["MAYA", " maya ", "Maya@Letterlock.test"])
def test_login_accepts_the_username_as_people_type_it(client, entered_username):
    AccountFactory(username="maya")

    response = client.post("/auth/login", json=build_login(entered_username))

    assert response.json["account"]["username"] == "maya"


def test_wrong_password_is_refused(client, account):
    response = client.post("/auth/login", json=build_login(account.username, WRONG_VERIFIER))

    assert response.status_code == 401
    assert response.json == {"code": "wrong_credentials", "message": "Wrong username or password", "details": {}}


def test_unknown_username_is_refused_like_a_wrong_password(client, account):
    wrong_password_response = client.post("/auth/login", json=build_login(account.username, WRONG_VERIFIER))

    response = client.post("/auth/login", json=build_login("nobody"))

    assert (response.status_code, response.json) == (wrong_password_response.status_code, wrong_password_response.json)


def test_unknown_username_costs_one_hash_check(client, monkeypatch):
    checked_hashes = []
    monkeypatch.setattr(verifiers.PasswordHasher, "verify", lambda _hasher, value, _verifier: checked_hashes.append(value))

    client.post("/auth/login", json=build_login("nobody"))

    assert checked_hashes == [verifiers.DECOY_HASH]


def test_prelogin_returns_the_stored_salt(client, account):
    assert fetch_salt(client, account.username) == encode_base64(account.kdf_salt)


def test_fake_salt_is_stable(client):
    assert fetch_salt(client, "nobody") == fetch_salt(client, "Nobody@letterlock.test")


def test_fake_salt_differs_between_usernames(client):
    assert fetch_salt(client, "nobody") != fetch_salt(client, "somebody")
