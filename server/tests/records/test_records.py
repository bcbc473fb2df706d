from letterlock.records import service
from letterlock.records.schemas import MAX_RECORD_BYTES
from tests.factories import AccountFactory
from tests.support.payloads import build_record, create_ciphertext, create_id


def test_record_is_synced(api):
    record_id, record = create_id(), build_record()

    api.put(f"/records/{record_id}", json=record)

    assert api.fetch_entities("record") == {record_id: {"id": record_id, **record}}


def test_last_write_wins(api):
    record_id, second_record = create_id(), build_record()
    api.put(f"/records/{record_id}", json=build_record())

    api.put(f"/records/{record_id}", json=second_record)

    assert api.fetch_entities("record")[record_id]["encContent"] == second_record["encContent"]


def test_create_only_returns_the_existing_record(api):
    record_id, first_record = create_id(), build_record()
    api.put(f"/records/{record_id}", json=first_record)

    response = api.put(f"/records/{record_id}", json=build_record(createOnly=True))

    assert response.json["encContent"] == first_record["encContent"]


def test_same_id_in_another_account_is_another_record(api, sign_in):
    record_id, record = create_id(), build_record()
    api.put(f"/records/{record_id}", json=record)

    sign_in(AccountFactory()).put(f"/records/{record_id}", json=build_record())

    assert api.fetch_entities("record")[record_id]["encContent"] == record["encContent"]


def test_oversized_record_is_rejected(api):
    response = api.put(f"/records/{create_id()}", json=build_record(encContent=create_ciphertext(MAX_RECORD_BYTES + 1)))

    assert response.json["code"] == "validation_failed"


def test_record_count_is_limited(api, monkeypatch):
    monkeypatch.setattr(service, "MAX_RECORD_COUNT", 1)
    api.put(f"/records/{create_id()}", json=build_record())

    response = api.put(f"/records/{create_id()}", json=build_record())

    assert response.json["code"] == "record_limit_reached"
