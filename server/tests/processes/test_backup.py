"""The backup and restore procedure of docs/operation.md."""

import shutil
import subprocess

import pytest
import requests

from tests.support.deployment import Deployment
from tests.support.payloads import build_mail, create_id
from tests.support.remote_account import RemoteAccount

ATTACHMENT = b"encrypted attachment"
STORAGE_KEY = create_id()

pytestmark = [
    pytest.mark.xdist_group("backup"),
    pytest.mark.skipif(not shutil.which("pg_dump"), reason="PostgreSQL's client programs are not installed"),
]


def store_mail(deployment):
    account = RemoteAccount(deployment.start_api().url, "maya")
    account.upload_media(STORAGE_KEY, ATTACHMENT)
    mail = build_mail(account, [account.address], subject="Before the backup", attachments=[{"storageKey": STORAGE_KEY}])
    account.send_request("POST", "/mail/send", json=mail)
    return account


def restore_backup(original, restored):
    dump_path = original.directory / "database.dump"
    subprocess.run(["pg_dump", "--format=custom", f"--file={dump_path}", original.settings.database_url], check=True)
    shutil.copytree(original.directory / "objects/media", restored.directory / "objects/media")

    restored.execute_sql("DROP SCHEMA public CASCADE; CREATE SCHEMA public")
    subprocess.run(["pg_restore", "--no-owner", f"--dbname={restored.settings.database_url}", dump_path], check=True)
    restored.run_command("migrate").check_returncode()
    restored.run_command("finish-restore", "--yes").check_returncode()


@pytest.fixture(scope="module")
def account(tmp_path_factory):
    """An account on the restored server, with its token from before the backup."""
    with Deployment(tmp_path_factory.mktemp("restored")) as restored:
        with Deployment(tmp_path_factory.mktemp("original")) as original:
            account = store_mail(original)
            restore_backup(original, restored)
        account.api_url = restored.start_api().url
        yield account


def test_session_from_before_the_restore_is_revoked(account):
    with pytest.raises(requests.HTTPError, match="401"):
        account.send_request("GET", "/account")


def test_mail_is_restored(account):
    page = account.open_new_session().send_request("GET", "/mail?folder=inbox").json()

    assert [mail["subject"] for mail in page["items"]] == ["Before the backup"]


def test_attachment_is_restored(account):
    assert account.open_new_session().send_request("GET", f"/media/{STORAGE_KEY}").content == ATTACHMENT
