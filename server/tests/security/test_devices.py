from letterlock.accounts.tokens import decode_session_token
from tests.factories import AccountFactory
from tests.security.payloads import NEW_VERIFIER, build_new_password, build_proof
from tests.support.payloads import build_login


def get_session_id(client):
    return str(decode_session_token(client.token))


def change_password(api):
    assert api.put("/account/password", json=build_proof(newPassword=build_new_password())).status_code == 204


def test_list_starts_with_the_callers_session(api, sign_in, account):
    other_device = sign_in(account)

    devices = api.get("/account/sessions").json["items"]

    assert [(device["id"], device["isCurrent"]) for device in devices] == [
        (get_session_id(api), True),
        (get_session_id(other_device), False),
    ]


def test_list_omits_a_device_that_signed_out(api, sign_in, account):
    sign_in(account).post("/auth/logout")

    assert len(api.get("/account/sessions").json["items"]) == 1


def test_list_omits_other_accounts(api, sign_in):
    sign_in(AccountFactory())

    assert len(api.get("/account/sessions").json["items"]) == 1


def test_signed_out_device_is_told_to_erase_its_data(api, sign_in, account):
    other_device = sign_in(account)

    api.delete(f"/account/sessions/{get_session_id(other_device)}")

    assert other_device.get("/account").json["code"] == "session_signed_out"


def test_signed_out_device_loses_its_socket(api, sign_in, account, connect_socket):
    other_device = sign_in(account)
    socket = connect_socket(token=other_device.token)

    api.delete(f"/account/sessions/{get_session_id(other_device)}")

    assert socket.wait_for_disconnect()


def test_another_accounts_session_cannot_be_signed_out(api, sign_in):
    stranger = sign_in(AccountFactory())

    response = api.delete(f"/account/sessions/{get_session_id(stranger)}")

    assert (response.status_code, stranger.get("/account").status_code) == (404, 200)


def test_device_stays_listed_as_inactive_after_a_password_change(api, sign_in, account):
    sign_in(account)

    change_password(api)

    assert [device["isActive"] for device in api.get("/account/sessions").json["items"]] == [True, False]


def test_device_can_be_erased_after_a_password_change(api, sign_in, account):
    lost_device = sign_in(account)
    change_password(api)

    api.delete(f"/account/sessions/{get_session_id(lost_device)}")

    assert lost_device.get("/account").json["code"] == "session_signed_out"


def test_signing_in_again_replaces_the_inactive_entry(api, client, sign_in, account):
    other_device = sign_in(account)
    change_password(api)

    client.post("/auth/login", json={**build_login(account.username, NEW_VERIFIER), "revokedToken": other_device.token})

    assert [device["isActive"] for device in api.get("/account/sessions").json["items"]] == [True, True]


def test_sign_in_ignores_an_invalid_revoked_token(client, account):
    response = client.post("/auth/login", json={**build_login(account.username), "revokedToken": "invalid"})

    assert response.status_code == 200
