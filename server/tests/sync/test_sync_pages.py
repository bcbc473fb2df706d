from functools import partial

from letterlock.pagination import MAX_PAGE_BYTES
from letterlock.sync import service
from tests.factories import AccountFactory, get_address
from tests.support.concurrency import run_concurrently
from tests.support.mail import receive_mail
from tests.support.payloads import build_record, create_id


def put_record(api, record_id=None):
    return api.put(f"/records/{record_id or create_id()}", json=build_record()).json["id"]


def fetch_next_page(api, page):
    return api.get("/sync", query_string={"cursor": f"{page['syncEpoch']}:{page['sequenceNumber']}"}).json


def list_entity_ids(page):
    return [change["entityId"] for change in page["changes"]]


def test_cursor_returns_only_later_changes(api):
    put_record(api)
    first_page = api.get("/sync").json
    later_id = put_record(api)

    assert list_entity_ids(fetch_next_page(api, first_page)) == [later_id]


def test_entity_appears_once_at_its_latest_change(api):
    first_id, second_id = put_record(api), put_record(api)

    put_record(api, first_id)

    assert list_entity_ids(api.get("/sync").json) == [second_id, first_id]


def test_changes_of_other_accounts_are_not_returned(api, sign_in):
    put_record(sign_in(AccountFactory()))

    assert api.get("/sync").json["changes"] == []


def test_page_is_bounded_in_count(api, monkeypatch):
    monkeypatch.setattr(service, "MAX_PAGE_CHANGE_COUNT", 2)
    record_ids = [put_record(api) for _ in range(3)]

    first_page = api.get("/sync").json
    second_page = fetch_next_page(api, first_page)

    assert (list_entity_ids(first_page), first_page["hasMore"]) == (record_ids[:2], True)
    assert (list_entity_ids(second_page), second_page["hasMore"]) == (record_ids[2:], False)


def test_oversized_entity_is_a_page_by_itself(api, account):
    mail_ids = [receive_mail(get_address(account), body_size_bytes=MAX_PAGE_BYTES) for _ in range(2)]

    assert list_entity_ids(api.get("/sync").json) == mail_ids[:1]


def test_query_count_does_not_grow_with_the_page(api, account, count_queries):
    receive_mail(get_address(account))
    with count_queries() as small_page_statements:
        api.get("/sync")
    for _ in range(10):
        receive_mail(get_address(account))

    with count_queries() as large_page_statements:
        api.get("/sync")

    assert len(large_page_statements) == len(small_page_statements)


def test_concurrent_writes_get_consecutive_sequence_numbers(api, account, sign_in):
    run_concurrently([partial(put_record, sign_in(account)) for _ in range(6)])

    assert [change["sequenceNumber"] for change in api.get("/sync").json["changes"]] == [1, 2, 3, 4, 5, 6]


def test_cursor_ahead_of_the_log_is_refused(api):
    page = api.get("/sync").json

    assert fetch_next_page(api, page | {"sequenceNumber": 5})["code"] == "sync_epoch_changed"


def test_finish_restore_invalidates_cursors(app, api, account, sign_in):
    page = api.get("/sync").json

    app.test_cli_runner().invoke(args=["finish-restore", "--yes"])

    assert fetch_next_page(sign_in(account), page)["code"] == "sync_epoch_changed"


def test_finish_restore_revokes_sessions(app, api):
    app.test_cli_runner().invoke(args=["finish-restore", "--yes"])

    assert api.get("/sync").json["code"] == "unauthenticated"
