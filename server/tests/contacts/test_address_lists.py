import pytest

from letterlock.contacts import address_lists
from letterlock.contacts.blocking import get_blocking_account_ids
from tests.factories import AccountFactory
from tests.support.payloads import create_ciphertext, create_id


def build_contact(address="ines@example.org"):
    return {"address": address, "publicKey": None, "encDetails": create_ciphertext()}


def test_contact_is_synced(api):
    contact_id, contact = create_id(), build_contact()

    api.put(f"/contacts/{contact_id}", json=contact)

    assert api.fetch_entities("contact") == {contact_id: {"id": contact_id, **contact}}


def test_second_write_replaces_the_details(api):
    contact_id, renamed_contact = create_id(), build_contact()
    api.put(f"/contacts/{contact_id}", json=build_contact())

    api.put(f"/contacts/{contact_id}", json=renamed_contact)

    assert api.fetch_entities("contact")[contact_id]["encDetails"] == renamed_contact["encDetails"]


@pytest.mark.parametrize(("path", "entity_type"), [("contacts", "contact"), ("blocked-addresses", "blockedAddress")])
def test_removal_is_synced_as_a_deletion(api, path, entity_type):
    entry_id = create_id()
    api.put(f"/{path}/{entry_id}", json=build_contact())

    api.delete(f"/{path}/{entry_id}")

    assert api.fetch_entities(entity_type) == {entry_id: None}


def test_another_account_cannot_remove_a_contact(api, sign_in):
    contact_id = create_id()
    api.put(f"/contacts/{contact_id}", json=build_contact())

    sign_in(AccountFactory()).delete(f"/contacts/{contact_id}")

    assert api.fetch_entities("contact")[contact_id] is not None


def test_address_cannot_be_listed_under_a_second_id(api):
    api.put(f"/contacts/{create_id()}", json=build_contact())

    response = api.put(f"/contacts/{create_id()}", json=build_contact())

    assert response.status_code == 409


def test_full_list_refuses_another_entry(api, monkeypatch):
    monkeypatch.setattr(address_lists, "MAX_ENTRY_COUNT", 1)
    api.put(f"/contacts/{create_id()}", json=build_contact())

    response = api.put(f"/contacts/{create_id()}", json=build_contact("theo@example.org"))

    assert response.json["code"] == "address_list_full"


def test_block_matches_any_letter_case_and_only_its_owner(api, account):
    api.put(f"/blocked-addresses/{create_id()}", json={"address": "Offers@example.org"})

    blocking_account_ids = get_blocking_account_ids([account.id, AccountFactory().id], "offers@EXAMPLE.org")

    assert blocking_account_ids == {account.id}
