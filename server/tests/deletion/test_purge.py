from datetime import timedelta

import pytest
from sqlalchemy import select
from sqlalchemy.exc import NoResultFound

from letterlock.billing.prepaid_codes import issue_codes
from letterlock.billing.products import PRODUCTS
from letterlock.database import Base, db
from letterlock.deletion.service import PURGE_DELAY, USERNAME_RESERVATION_PERIOD, purge_account
from letterlock.deletion.tasks import purge_due_accounts
from letterlock.media.tasks import clean_up_media
from tests.chat.participant import Participant
from tests.factories import AccountFactory
from tests.support.clock import advance_time
from tests.support.mail import list_folder, receive_mail
from tests.support.payloads import build_alias, build_draft, build_mail, build_record, create_id
from tests.support.vault import create_vault, create_vault_item

USERNAME = "departing.user"
MINUTE = timedelta(minutes=1)


@pytest.fixture
def owner(sign_in, connect_socket):
    account = AccountFactory(username=USERNAME)
    return Participant(account, sign_in(account), connect_socket)


@pytest.fixture
def peer(account, api, connect_socket):
    return Participant(account, api, connect_socket)


def purge_owner(owner, elapsed_time=PURGE_DELAY):
    assert owner.api.delete("/account", json={"username": USERNAME}).status_code == 200
    with advance_time(elapsed_time):
        purge_due_accounts()
        clean_up_media()


def read_all_tables():
    """Return the rows of every table that has any, as text by table name."""
    rows_by_table = {table.name: db.session.execute(select(table)).all() for table in Base.metadata.sorted_tables}
    return {name: str([tuple(row) for row in rows]) for name, rows in rows_by_table.items() if rows}


def buy_plan(api, code):
    return api.post("/billing/purchases", json={"id": create_id(), "productId": PRODUCTS[0].id, "receipt": code})


def send_attachment(sender, recipient):
    attachments = [{"storageKey": sender.api.upload_media()}]
    response = sender.api.post("/mail/send", json=build_mail(sender.account, [recipient.address], attachments=attachments))
    assert response.status_code == 200


def create_private_data(owner):
    api = owner.api
    responses = [
        buy_plan(api, issue_codes(PRODUCTS[0], 1)[0]),
        api.post("/aliases", json=build_alias()),
        api.put(f"/records/{create_id()}", json=build_record()),
        api.put(f"/drafts/{create_id()}", json=build_draft(attachments=[{"storageKey": api.upload_media()}])),
        api.post_media(),
    ]
    assert {response.status_code for response in responses} == {200}
    send_attachment(owner, owner)
    receive_mail(owner.address)
    vault_file = {"type": "file", "storageKey": api.upload_media(purpose="vault")}
    assert "id" in create_vault_item(api, create_vault(api), **vault_file)
    owner.update_privacy(biometricLock=True)
    group_id = owner.create_group()
    owner.create_invite(group_id)
    owner.send_photo(group_id, [])


def create_shared_data(owner, peer):
    for sender, recipient in ((owner, peer), (peer, owner)):
        recipient.add_contact(sender)
        send_attachment(sender, recipient)
        for conversation_id in (sender.start_chat(recipient), sender.create_group(recipient)):
            message = sender.send_photo(conversation_id, [recipient])
            recipient.send_receipt("read", message)
            recipient.send_reaction(message)
    owner.block_sender(peer)


def test_purge_leaves_only_tables_of_unlinked_hashes(owner):
    create_private_data(owner)

    purge_owner(owner)

    assert set(read_all_tables()) == {"reserved_local_parts", "prepaid_codes", "redemptions"}


def test_purge_leaves_no_object(owner, object_store):
    create_private_data(owner)

    purge_owner(owner)

    assert list(object_store.list_keys("")) == []


def test_no_table_holds_the_id_of_a_purged_account(owner, peer):
    create_private_data(owner)
    create_shared_data(owner, peer)

    purge_owner(owner)

    assert [name for name, rows in read_all_tables().items() if owner.id in rows] == []


def test_recipient_keeps_the_attachment_of_a_purged_sender(owner, peer):
    send_attachment(owner, peer)

    purge_owner(owner)

    storage_key = list_folder(peer.api, "inbox")[0]["attachments"][0]["storageKey"]
    assert peer.api.get(f"/media/{storage_key}", buffered=True).data == b"ciphertext"


def test_group_of_a_purged_admin_passes_to_its_member(owner, peer):
    peer.add_contact(owner)
    group_id = owner.create_group(peer)

    purge_owner(owner)

    assert peer.fetch_roles(group_id) == {peer.id: "admin"}


def test_account_is_kept_until_the_delay_has_passed(owner):
    purge_owner(owner, PURGE_DELAY - MINUTE)

    assert owner.id in read_all_tables()["accounts"]


def test_purge_of_an_account_that_is_enabled_again_is_rolled_back(owner):
    group_id = owner.create_group()

    with pytest.raises(NoResultFound):
        purge_account(owner.account.id)

    assert owner.fetch_roles(group_id) == {owner.id: "admin"}


@pytest.mark.parametrize(("offset", "is_available"), [(-MINUTE, False), (MINUTE, True)])
def test_username_is_released_90_days_after_the_purge(owner, client, offset, is_available):
    purge_owner(owner)

    with advance_time(PURGE_DELAY + USERNAME_RESERVATION_PERIOD + offset):
        response = client.post("/auth/availability", json={"username": USERNAME})

    assert response.json["available"] is is_available


def test_code_of_a_purged_account_stays_used(owner, peer):
    (code,) = issue_codes(PRODUCTS[0], 1)
    buy_plan(owner.api, code)

    purge_owner(owner)

    assert buy_plan(peer.api, code).json["code"] == "receipt_used"
