"""Input far past its limit, sent to real processes whose memory is capped below the size of that input."""

import itertools
import smtplib
from contextlib import contextmanager, suppress

import psutil
import pytest
import requests
import websocket

from letterlock.gateway.connection import MAX_MESSAGE_BYTES
from letterlock.http_api import MAX_REQUEST_BYTES
from letterlock.units import KIB, MIB
from tests.chat.participant import build_message
from tests.support.deployment import TIMEOUT_SECONDS, Deployment
from tests.support.payloads import create_id
from tests.support.raw_socket import RawSocket
from tests.support.remote_account import RemoteAccount

MAX_MEMORY_GROWTH_BYTES = 160 * MIB
OVERSIZED_BYTES = 200 * MIB
# CPU time, unlike elapsed time, hardly depends on the load of the machine.
MAX_CPU_SECONDS = 10
JSON_HEADERS = {"Content-Type": "application/json"}

pytestmark = [
    pytest.mark.xdist_group("oversized_input"),
    pytest.mark.skipif(not psutil.LINUX, reason="the memory cap needs prlimit"),
]


@pytest.fixture(scope="module")
def deployment(tmp_path_factory):
    with Deployment(tmp_path_factory.mktemp("deployment")) as deployment:
        yield deployment


@pytest.fixture(scope="module")
def api(deployment):
    return deployment.start_api()


@pytest.fixture(scope="module")
def gateway(deployment):
    return deployment.start_gateway()


@pytest.fixture(scope="module")
def account(api):
    return RemoteAccount(api.url, "maya")


@pytest.fixture
def smtp_client(gateway, account):
    with smtplib.SMTP("127.0.0.1", gateway.port, "example.com", TIMEOUT_SECONDS) as client:
        client.ehlo()
        client.mail("jane@example.com")
        client.rcpt(account.address)
        yield client


@contextmanager
def limit_resources(server):
    """Cap the memory of the process that serves requests, and check that it survives the block and stays fast."""
    parent = psutil.Process(server.process.pid)
    (process,) = parent.children() or [parent]
    process.rlimit(psutil.RLIMIT_DATA, (process.memory_info().data + MAX_MEMORY_GROWTH_BYTES, psutil.RLIM_INFINITY))
    start_cpu_seconds = measure_cpu_seconds(process)
    yield
    assert measure_cpu_seconds(process) - start_cpu_seconds < MAX_CPU_SECONDS
    assert "MemoryError" not in server.log_path.read_text()


def measure_cpu_seconds(process):
    return process.cpu_times().user + process.cpu_times().system


def generate_oversized_blocks(prefix=b"a"):
    return itertools.chain([prefix], itertools.repeat(b"a" * MIB, OVERSIZED_BYTES // MIB))


def repeat_to_size(pattern, size_bytes):
    return pattern * (size_bytes // len(pattern))


def post_refused_body(account, path, body, headers):
    """Return the status. An iterator is sent in chunks, so the server cannot refuse it by its Content-Length."""
    with pytest.raises(requests.HTTPError) as refusal:
        account.send_request("POST", path, data=body, headers=headers)
    return refusal.value.response.status_code


@pytest.mark.parametrize("path", ["/auth/login", "/mail/send"])
def test_oversized_body_is_refused_by_its_length(api, account, path):
    with limit_resources(api):
        assert post_refused_body(account, path, bytes(OVERSIZED_BYTES), JSON_HEADERS) == 413


def test_oversized_chunked_json_is_cut_off(api, account):
    with limit_resources(api):
        assert post_refused_body(account, "/mail/send", generate_oversized_blocks(b'"'), JSON_HEADERS) == 400


def test_oversized_chunked_upload_is_refused(api, account):
    body = generate_oversized_blocks(b'--end\r\nContent-Disposition: form-data; name="file"; filename="file"\r\n\r\n')

    with limit_resources(api):
        assert post_refused_body(account, "/media", body, {"Content-Type": "multipart/form-data; boundary=end"}) == 413


@pytest.mark.parametrize("pattern", [b"[", b"[[]],"], ids=["too deep", "too many values"])
def test_oversized_json_structure_is_refused(api, account, pattern):
    body = b'{"addresses": [' + repeat_to_size(pattern, MAX_REQUEST_BYTES - KIB) + b"0]}"

    with limit_resources(api):
        assert post_refused_body(account, "/keys/lookup", body, JSON_HEADERS) == 400


def test_oversized_socket_event_closes_the_connection(api, account):
    socket = RawSocket(api.url, account.token)

    with limit_resources(api):
        with suppress(ConnectionError):
            socket.send_fragments(generate_oversized_blocks())
        with pytest.raises((ConnectionError, websocket.WebSocketConnectionClosedException)):
            socket.receive_acknowledgement()


def test_chat_message_with_too_many_payloads_gets_one_error(api, account):
    socket = RawSocket(api.url, account.token)

    with limit_resources(api):
        socket.emit("message:send", build_message(create_id(), [], payloads=dict.fromkeys(range(70_000), 0)))

        assert len(socket.receive_acknowledgement()["error"]["details"]["json"]) == 1


def test_oversized_smtp_command_is_refused(gateway, smtp_client):
    with limit_resources(gateway):
        for block in generate_oversized_blocks():
            smtp_client.send(block)

        assert smtp_client.docmd("")[0] == 500


def test_oversized_mail_is_refused(gateway, smtp_client):
    with limit_resources(gateway):
        smtp_client.docmd("DATA")
        for block in generate_oversized_blocks():
            smtp_client.send(block)
        smtp_client.send(b"\r\n.\r\n")

        assert smtp_client.getreply()[0] == 552


@pytest.mark.parametrize(
    "pattern",
    [b"To: jane@example.com\r\n", b"\r\n--b\r\n", b"DKIM-Signature: v=1\r\n"],
    ids=["header block", "parts", "signatures"],
)
def test_mail_with_oversized_structure_is_still_accepted(gateway, smtp_client, pattern):
    message = b"Content-Type: multipart/mixed; boundary=b\r\n" + repeat_to_size(pattern, MAX_MESSAGE_BYTES - KIB)

    with limit_resources(gateway):
        smtp_client.docmd("DATA")
        smtp_client.send(message + b".\r\n")

        assert smtp_client.getreply()[0] == 250
