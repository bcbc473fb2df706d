import pytest
from sqlalchemy import func, select, update

from letterlock.accounts.models import Account
from letterlock.database import db, transaction
from letterlock.media.models import MediaReference
from letterlock.vault.schemas import MAX_CONTENT_BYTES
from tests.factories import AccountFactory
from tests.support.payloads import create_ciphertext, create_id
from tests.support.vault import NOTE_SIZE_BYTES, build_vault_item, create_vault, create_vault_item, revise_vault_item


@pytest.fixture
def vault_key_id(api):
    return create_vault(api)


def create_file_item(api, vault_key_id, content=b"ciphertext"):
    return create_vault_item(api, vault_key_id, type="file", storageKey=api.upload_media(content, purpose="vault"))


def fetch_usage(api):
    account = api.get("/account").json
    return account["usedBytes"], account["vaultBytes"]


def count_media_references():
    return db.session.scalar(select(func.count()).select_from(MediaReference))


def test_revision_is_synced(api, vault_key_id):
    item = create_vault_item(api, vault_key_id)

    revised_item = revise_vault_item(api, item)

    assert api.fetch_entities("vaultItem") == {item["id"]: revised_item}


def test_repeated_save_returns_the_first_result(api, vault_key_id):
    path, revision = f"/vault/items/{create_id()}", build_vault_item(vault_key_id)
    first_item = api.put(path, json=revision).json

    assert api.put(path, json=revision).json == first_item
    assert fetch_usage(api) == (NOTE_SIZE_BYTES, NOTE_SIZE_BYTES)


def test_revision_of_a_stale_base_is_a_conflict(api, vault_key_id):
    item = create_vault_item(api, vault_key_id)
    revise_vault_item(api, item)

    assert revise_vault_item(api, item)["code"] == "revision_conflict"


def test_save_that_arrives_after_its_deletion_is_refused(api, vault_key_id):
    path = f"/vault/items/{create_id()}"
    api.delete(path)

    assert api.put(path, json=build_vault_item(vault_key_id)).json["code"] == "entity_deleted"


def test_renamed_file_is_counted_and_referenced_once(api, vault_key_id):
    item = create_file_item(api, vault_key_id, b"x" * 1000)

    revise_vault_item(api, item, type="file", storageKey=item["storageKey"], encTitle=create_ciphertext(45))

    assert fetch_usage(api) == (1145, 1145)
    assert count_media_references() == 1


def test_deletion_frees_the_quota_and_the_file(api, vault_key_id):
    item = create_file_item(api, vault_key_id)

    api.delete(f"/vault/items/{item['id']}")

    assert fetch_usage(api) == (0, 0)
    assert count_media_references() == 0


@pytest.mark.parametrize(("trait", "expected_code"), [("is_full", "storage_full"), ("is_expired", "subscription_needed")])
def test_account_without_capacity_cannot_add_an_item(sign_in, trait, expected_code):
    api = sign_in(AccountFactory(**{trait: True}))

    assert create_vault_item(api, create_vault(api))["code"] == expected_code


def test_full_account_can_shorten_a_note(api, account, vault_key_id):
    item = create_vault_item(api, vault_key_id)
    with transaction():
        db.session.execute(update(Account).where(Account.id == account.id).values(quota_bytes=1))

    assert revise_vault_item(api, item, encContent=create_ciphertext(60))["sizeBytes"] == 100


def test_largest_note_is_accepted(api, vault_key_id):
    item = create_vault_item(api, vault_key_id, encContent=create_ciphertext(MAX_CONTENT_BYTES))

    assert item["sizeBytes"] > MAX_CONTENT_BYTES


def test_file_without_a_storage_key_is_invalid(api, vault_key_id):
    assert create_vault_item(api, vault_key_id, type="file")["code"] == "validation_failed"


def test_upload_of_another_account_cannot_be_referenced(api, sign_in, vault_key_id):
    storage_key = sign_in(AccountFactory()).upload_media(purpose="vault")

    assert create_vault_item(api, vault_key_id, type="file", storageKey=storage_key)["code"] == "media_not_found"


def test_another_account_cannot_delete_an_item(api, sign_in, vault_key_id):
    item = create_file_item(api, vault_key_id)

    sign_in(AccountFactory()).delete(f"/vault/items/{item['id']}")

    assert api.fetch_entities("vaultItem") == {item["id"]: item}
    assert count_media_references() == 1
