from letterlock.accounts.tokens import decode_session_token
from tests.factories import AccountFactory


def get_session_id(client):
    return str(decode_session_token(client.token))


def test_list_starts_with_the_callers_session(api, sign_in, account):
    other_device = sign_in(account)

    devices = api.get("/account/sessions").json["items"]

    assert [(device["id"], device["isCurrent"]) for device in devices] == [
        (get_session_id(api), True),
        (get_session_id(other_device), False),
    ]


def test_list_omits_revoked_sessions(api, sign_in, account):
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
