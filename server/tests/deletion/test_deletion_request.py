from tests.factories import AccountFactory, AliasFactory, get_address


def test_request_needs_the_username(api, account):
    response = api.delete("/account", json={"username": "someone.else"})

    assert response.status_code == 422
    assert account.disabled_at is None


def test_request_signs_out_other_devices(api, account, sign_in):
    other_device = sign_in(account)

    api.delete("/account", json={"username": account.username})

    assert other_device.get("/account").json["code"] == "session_signed_out"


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
