from tests.factories import AccountFactory, AliasFactory, get_address
from tests.security.payloads import build_new_password, build_proof
from tests.support.payloads import build_login


def test_request_needs_the_username(api, account):
    response = api.delete("/account", json={"username": "someone.else"})

    assert response.status_code == 422
    assert account.disabled_at is None


def test_request_signs_out_other_devices(api, account, sign_in):
    other_device = sign_in(account)

    api.delete("/account", json={"username": account.username})

    assert other_device.get("/account").json["code"] == "session_signed_out"


def test_request_signs_out_a_device_that_a_password_change_revoked(api, account, sign_in):
    other_device = sign_in(account)
    api.put("/account/password", json=build_proof(newPassword=build_new_password()))

    api.delete("/account", json={"username": account.username})

    assert other_device.get("/account").json["code"] == "session_signed_out"


def test_other_devices_are_told_about_the_pending_deletion(api, account, sign_in):
    other_device = sign_in(account)

    api.delete("/account", json={"username": account.username})

    assert other_device.get("/account").json["details"] == {"isDeletionPending": True}


def test_cancelled_deletion_is_not_reported_as_pending(api, client, account):
    api.delete("/account", json={"username": account.username})

    client.post("/auth/login", json={**build_login(account.username), "cancelDeletion": True})

    assert api.get("/account").json["details"] == {"isDeletionPending": False}


def test_request_disables_the_address_and_its_aliases(api, account, sign_in):
    addresses = [get_address(account), AliasFactory(account_id=account.id).address]

    api.delete("/account", json={"username": account.username})

    assert sign_in(AccountFactory()).post("/keys/lookup", json={"addresses": addresses}).json["items"] == []


def test_expired_account_can_request_deletion(sign_in):
    account = AccountFactory(is_expired=True)

    assert sign_in(account).delete("/account", json={"username": account.username}).status_code == 200


def test_operator_command_disables_the_account_without_erasing_its_devices(app, api, account):
    app.test_cli_runner().invoke(args=["delete-account", account.username, "--yes"])

    assert api.get("/account").json["code"] == "unauthenticated"
    assert account.disabled_at is not None


def test_operator_command_reports_an_unknown_username(app, app_context):
    result = app.test_cli_runner().invoke(args=["delete-account", "nobody", "--yes"])

    assert "no account has the username 'nobody'" in result.output
