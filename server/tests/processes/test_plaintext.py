"""The server sees plaintext only in mail to and from outside and in proxied URLs. None of it may come to rest."""

import base64
import smtplib
from email.message import EmailMessage

import pytest
import redis

from letterlock.database import Base
from tests.support.deployment import Deployment, find_free_port
from tests.support.remote_account import RemoteAccount

pytestmark = pytest.mark.xdist_group("plaintext")

CONTENT_MARKER = "confidentialcontent"
METADATA_MARKER = "personalmetadata"


def contains_marker(data):
    """Look for the marker as text, and in base64 at each of its three alignments."""
    marker = CONTENT_MARKER.encode()
    return marker in data or any(base64.b64encode(marker[offset : offset + 15]) in data for offset in range(3))


def build_inbound_message(to_address):
    message = EmailMessage()
    message["From"], message["To"], message["Subject"] = f"{METADATA_MARKER}@example.com", to_address, METADATA_MARKER
    message.set_content(CONTENT_MARKER)
    message.add_attachment(CONTENT_MARKER.encode() * 100_000, "application", "pdf", filename=f"{CONTENT_MARKER}.pdf")
    return message


@pytest.fixture(scope="module")
def deployment(tmp_path_factory):
    # Nothing listens at the relay's address, so the outbound mail stays in the spool.
    relay_url = f"smtp+plain://127.0.0.1:{find_free_port()}"
    with Deployment(tmp_path_factory.mktemp("deployment"), log_level="DEBUG", smtp_relay_url=relay_url) as deployment:
        yield deployment


@pytest.fixture(scope="module", autouse=True)
def user(deployment):
    """An account that has received mail, sent mail to the outside and loaded an image."""
    worker = deployment.start_process("worker")
    user = RemoteAccount(deployment.start_api().url, METADATA_MARKER)
    with smtplib.SMTP("127.0.0.1", deployment.start_gateway().port, "client.example.com") as smtp:
        smtp.send_message(build_inbound_message(user.address))
    user.send_request("GET", "/proxy", params={"url": f"https://example.com/{CONTENT_MARKER}.png"})
    send_external_mail(user)
    worker.wait_until(lambda: deployment.execute_sql("SELECT 1 FROM outbound_mail WHERE attempt_count > 0"), "one attempt")
    worker.stop()
    # With the worker stopped, the task of this second mail stays in Redis.
    send_external_mail(user)
    return user


def send_external_mail(user):
    mail = user.build_external_mail(f"{METADATA_MARKER}@example.org", METADATA_MARKER, CONTENT_MARKER)
    user.send_request("POST", "/mail/send", json=mail)


def test_database_holds_no_content(deployment):
    dump = repr([tuple(row) for name in Base.metadata.tables for row in deployment.execute_sql(f"SELECT * FROM {name}")])

    assert METADATA_MARKER in dump
    assert not contains_marker(dump.encode())


def test_redis_holds_no_content(deployment):
    client = redis.Redis.from_url(deployment.settings.redis_url)
    keys = client.keys(f"{deployment.settings.redis_namespace}:*")

    dump = repr({key: client.lrange(key, 0, -1) if client.type(key) == b"list" else client.dump(key) for key in keys})

    assert "relay_mail" in dump
    assert not contains_marker(dump.encode())


def test_objects_temporary_files_and_logs_hold_no_content(deployment):
    paths = [path for path in deployment.directory.rglob("*") if path.is_file()]

    assert {"media", "spool"} <= {part for path in paths for part in path.parts}
    assert [path for path in paths if contains_marker(path.read_bytes())] == []


def test_logs_hold_no_address_subject_token_or_ip_address(deployment, user):
    logs = deployment.read_logs()

    assert "request completed" in logs
    assert [value for value in (METADATA_MARKER, user.token, user.id, "127.0.0.1") if value in logs] == []
