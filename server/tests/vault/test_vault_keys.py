from tests.factories import AUTH_VERIFIER
from tests.support.payloads import encode_base64
from tests.support.vault import build_vault_key, create_vault, create_vault_item


def erase_vault(api, auth_verifier=AUTH_VERIFIER):
    return api.post("/vault/erase", json={"authVerifier": encode_base64(auth_verifier)})


def test_new_account_has_no_vault_key(api):
    assert api.get("/vault").json["key"] is None


def test_token_alone_does_not_reveal_the_encrypted_seed(api, account):
    assert encode_base64(account.enc_priv_key_pwd) not in api.get("/vault").text


def test_password_change_replaces_the_synced_key(api):
    rewrapped_key = build_vault_key(id=create_vault(api))

    api.put("/vault", json=rewrapped_key)

    assert api.fetch_entities("vaultKey") == {rewrapped_key["id"]: rewrapped_key}


def test_second_vault_does_not_overwrite_the_first(api):
    vault_key_id = create_vault(api)

    response = api.put("/vault", json=build_vault_key())

    assert response.json["code"] == "vault_exists"
    assert api.get("/vault").json["key"]["id"] == vault_key_id


def test_erasure_with_a_wrong_verifier_is_refused(api):
    create_vault(api)

    response = erase_vault(api, auth_verifier=b"x" * 32)

    assert response.json["code"] == "wrong_password"
    assert api.get("/vault").json["key"] is not None


def test_erasure_deletes_the_key_and_the_items(api):
    vault_key_id = create_vault(api)
    item = create_vault_item(api, vault_key_id)

    erase_vault(api)

    assert api.fetch_entities("vaultKey") == {vault_key_id: None}
    assert api.fetch_entities("vaultItem") == {item["id"]: None}


def test_erasure_frees_the_quota(api):
    create_vault_item(api, create_vault(api))

    erase_vault(api)

    assert api.get("/account").json["usedBytes"] == 0


def test_repeated_erasure_succeeds(api):
    create_vault(api)
    erase_vault(api)

    assert erase_vault(api).status_code == 204


def test_erased_key_cannot_be_stored_again(api):
    vault_key_id = create_vault(api)
    erase_vault(api)

    assert api.put("/vault", json=build_vault_key(id=vault_key_id)).json["code"] == "vault_erased"


def test_item_under_an_erased_key_is_refused(api):
    erased_key_id = create_vault(api)
    erase_vault(api)
    create_vault(api)

    assert create_vault_item(api, erased_key_id)["code"] == "vault_erased"
