from letterlock.vault.schemas import ENCRYPTED_KEY_BYTES
from tests.support.payloads import create_ciphertext, create_id

NOTE_SIZE_BYTES = 140


def build_vault_key(**overrides):
    return {
        "id": create_id(),
        "salt": create_ciphertext(16),
        "kdfVersion": 1,
        "encVaultKey": create_ciphertext(ENCRYPTED_KEY_BYTES),
        **overrides,
    }


def build_vault_item(vault_key_id, **overrides):
    return {
        "vaultKeyId": vault_key_id,
        "revisionId": create_id(),
        "baseRevisionId": None,
        "type": "note",
        "encTitle": create_ciphertext(40),
        "encContent": create_ciphertext(100),
        **overrides,
    }


def create_vault(api):
    """Return the id of a new vault key."""
    return api.put("/vault", json=build_vault_key()).json["id"]


def create_vault_item(api, vault_key_id, **overrides):
    """Return the response body of storing a new item."""
    return api.put(f"/vault/items/{create_id()}", json=build_vault_item(vault_key_id, **overrides)).json


def revise_vault_item(api, item, **overrides):
    """Return the response body of storing the successor of `item`."""
    revision = build_vault_item(item["vaultKeyId"], baseRevisionId=item["revisionId"], **overrides)
    return api.put(f"/vault/items/{item['id']}", json=revision).json
