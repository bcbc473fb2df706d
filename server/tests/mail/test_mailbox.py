from datetime import timedelta
from functools import partial

import pytest
from sqlalchemy import func, select

from letterlock.database import db
from letterlock.mail.models import MailMessage, SpamReason
from letterlock.mail.tasks import purge_trash_and_spam
from letterlock.pagination import MAX_PAGE_BYTES
from letterlock.sync.change_log import MAX_EVENT_ENTITY_BYTES
from tests.factories import AliasFactory, get_address
from tests.support.clock import advance_time
from tests.support.concurrency import run_concurrently
from tests.support.mail import list_folder, receive_mail
from tests.support.payloads import build_mail, create_id


def list_ids(items):
    return [item["id"] for item in items]


def purge_after(day_count):
    with advance_time(timedelta(days=day_count)):
        purge_trash_and_spam()


@pytest.fixture
def mail_id(account):
    return receive_mail(get_address(account))


def test_pages_list_the_newest_arrival_first(api, account):
    mail_ids = [receive_mail(get_address(account)) for _ in range(3)]

    first_page = api.get("/mail?limit=2").json
    second_page = api.get("/mail", query_string={"limit": 2, "cursor": first_page["nextCursor"]}).json

    assert list_ids(first_page["items"] + second_page["items"]) == mail_ids[::-1]
    assert second_page["nextCursor"] is None


def test_page_is_bounded_in_bytes(api, account):
    mail_ids = [receive_mail(get_address(account), body_size_bytes=MAX_PAGE_BYTES // 2) for _ in range(2)]

    assert list_ids(list_folder(api, "inbox")) == mail_ids[1:]


def test_list_filters_by_alias(api, account, mail_id):
    alias = AliasFactory(account_id=account.id)
    alias_mail_id = receive_mail(alias.address)

    assert list_ids(api.get(f"/mail?aliasId={alias.id}").json["items"]) == [alias_mail_id]


def test_expired_account_still_reads_its_mail(api, mail_id):
    with advance_time(timedelta(days=4)):
        assert api.get(f"/mail/{mail_id}").status_code == 200


def test_update_changes_only_the_given_fields(api, mail_id):
    api.patch(f"/mail/{mail_id}", json={"starred": True})

    message = api.patch(f"/mail/{mail_id}", json={"folder": "archive"}).json

    assert (message["folder"], message["starred"], message["read"]) == ("archive", True, False)


def test_update_is_emitted_to_the_accounts_devices(api, mail_id, published_events):
    api.patch(f"/mail/{mail_id}", json={"read": True})

    assert [event.payload["entity"]["read"] for event in published_events] == [True]


def test_update_of_large_mail_is_announced_by_sync_required(api, account, published_events):
    mail_id = receive_mail(get_address(account), body_size_bytes=MAX_EVENT_ENTITY_BYTES)
    published_events.clear()

    api.patch("/mail", json={"ids": [mail_id], "read": True})

    assert [event.name for event in published_events] == ["sync:required"]


def test_batch_update_ignores_unknown_ids(api, mail_id):
    api.patch("/mail", json={"ids": [create_id(), mail_id], "folder": "trash"})

    assert list_ids(list_folder(api, "trash")) == [mail_id]


def test_permanent_deletion_is_synced(api, mail_id):
    api.post("/mail/delete", json={"ids": [mail_id]})

    assert api.fetch_entities("mail") == {mail_id: None}


def test_repeated_deletion_frees_the_quota_once(api, account, mail_id):
    api.post("/mail/delete", json={"ids": [mail_id]})
    api.post("/mail/delete", json={"ids": [mail_id]})

    assert account.used_bytes == 0


def test_used_bytes_match_stored_sizes_after_concurrent_writes(api, account, recipient, sign_in):
    mail_ids = [receive_mail(get_address(account)) for _ in range(3)]
    requests = [
        *(partial(sign_in(account).post, "/mail/delete", json={"ids": mail_ids}) for _ in range(2)),
        *(
            partial(sign_in(account).post, "/mail/send", json=build_mail(account, [get_address(recipient)]))
            for _ in range(3)
        ),
        *(
            partial(sign_in(recipient).post, "/mail/send", json=build_mail(recipient, [get_address(account)]))
            for _ in range(3)
        ),
    ]

    run_concurrently(requests)

    stored_bytes = db.session.scalar(select(func.sum(MailMessage.size_bytes)).where(MailMessage.account_id == account.id))
    assert api.get("/account").json["usedBytes"] == stored_bytes == 600


@pytest.mark.parametrize("folder", ["trash", "spam"])
def test_folder_is_purged_after_30_days(api, mail_id, folder):
    api.patch(f"/mail/{mail_id}", json={"folder": folder})

    purge_after(30)

    assert api.fetch_entities("mail") == {mail_id: None}


def test_trash_is_kept_for_29_days(api, mail_id):
    api.patch(f"/mail/{mail_id}", json={"folder": "trash"})

    purge_after(29)

    assert list_ids(list_folder(api, "trash")) == [mail_id]


def test_restored_mail_is_not_purged(api, mail_id):
    api.patch(f"/mail/{mail_id}", json={"folder": "trash"})
    api.patch(f"/mail/{mail_id}", json={"folder": "inbox"})

    purge_after(30)

    assert list_ids(list_folder(api, "inbox")) == [mail_id]


def test_mail_that_arrived_as_spam_is_purged(api, account):
    mail_id = receive_mail(get_address(account), spam_reason=SpamReason.DMARC_FAILED)

    purge_after(30)

    assert api.fetch_entities("mail") == {mail_id: None}
