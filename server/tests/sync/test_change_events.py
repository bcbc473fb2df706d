from contextlib import suppress
from uuid import UUID, uuid4

from letterlock.database import transaction
from letterlock.errors import ConflictError
from letterlock.realtime import MAX_EVENT_LIST_LENGTH, AccountEvent, emit_events, get_socket_server
from letterlock.sync.change_log import MAX_EVENT_ENTITY_BYTES, MAX_EVENTS_PER_ACCOUNT, Change, record_changes
from letterlock.sync.schemas import ChangeEvent
from tests.factories import AccountFactory, get_address
from tests.support.mail import receive_mail
from tests.support.payloads import build_record, create_id


def build_deletion(account):
    return Change(account.id, "record", uuid4(), None)


def commit_changes(changes):
    with transaction():
        record_changes(changes)


def test_socket_receives_the_same_change_as_sync(api, account, connect_socket):
    socket = connect_socket(account)

    api.put(f"/records/{create_id()}", json=build_record())

    page = api.get("/sync").json
    assert socket.wait_for_event("sync:change") == page["changes"][0] | {"syncEpoch": page["syncEpoch"]}


def test_interleaved_batch_is_numbered_alike_in_events_and_log(api, account, published_events):
    other = AccountFactory()

    commit_changes([build_deletion(account), build_deletion(other), build_deletion(account)])

    page = api.get("/sync").json
    emitted_changes = [event.payload for event in published_events if event.account_id == account.id]
    assert emitted_changes == [change | {"syncEpoch": page["syncEpoch"]} for change in page["changes"]]


def test_batch_for_many_accounts_is_one_statement(count_queries):
    changes = [build_deletion(account) for account in AccountFactory.create_batch(5)]

    with count_queries() as statements:
        commit_changes(changes)

    assert len(statements) == 1


def test_rolled_back_change_is_not_emitted(account, published_events):
    with suppress(ConflictError), transaction():
        record_changes([build_deletion(account)])
        raise ConflictError

    assert published_events == []


def test_large_entity_is_announced_by_sync_required(account, published_events):
    receive_mail(get_address(account), body_size_bytes=MAX_EVENT_ENTITY_BYTES)

    assert [event.name for event in published_events] == ["sync:required"]


def test_large_batch_is_announced_by_sync_required(account, published_events):
    commit_changes([build_deletion(account) for _ in range(MAX_EVENTS_PER_ACCOUNT + 1)])

    assert [event.name for event in published_events] == ["sync:required"]


def test_failed_emit_does_not_fail_the_write(api, monkeypatch):
    def fail_to_emit(*_args, **_kwargs):
        raise ConnectionError

    monkeypatch.setattr(get_socket_server(), "emit", fail_to_emit)

    assert api.put(f"/records/{create_id()}", json=build_record()).status_code == 200


def test_event_matches_its_published_schema(api, published_events):
    api.put(f"/records/{create_id()}", json=build_record())

    (event,) = published_events
    assert ChangeEvent.model_validate(event.payload).model_dump(mode="json") == event.payload


def test_socket_receives_only_its_own_accounts_change(account, connect_socket):
    socket = connect_socket(account)
    own_change = build_deletion(account)

    commit_changes([build_deletion(AccountFactory(id=UUID(int=1))), own_change])

    assert socket.wait_for_event("sync:change")["entityId"] == str(own_change.entity_id)


def test_events_keep_their_order_across_redis_messages(published_events):
    account_ids = [uuid4() for _ in range(MAX_EVENT_LIST_LENGTH + 1)]

    emit_events(AccountEvent(account_id, "sync:required") for account_id in account_ids)

    assert [event.account_id for event in published_events] == account_ids
