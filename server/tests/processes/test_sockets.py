"""Socket.IO under gunicorn and gevent, across two API processes."""

import select
import socket
import time

import pytest
import websocket

from letterlock.chat.message_schemas import MAX_MESSAGE_BYTES
from letterlock.flow_control import MAX_QUEUED_BYTES
from letterlock.gunicorn_config import graceful_timeout
from letterlock.units import KIB, MIB
from tests.chat.participant import build_message
from tests.support.clients import SocketClient
from tests.support.deployment import Deployment
from tests.support.payloads import build_mail, build_record, create_ciphertext, create_id
from tests.support.raw_socket import RawSocket, build_socket_url
from tests.support.remote_account import RemoteAccount

FLOOD_EVENT_BYTES = 8 * KIB
# Far more than the kernel's buffers hold.
MAX_FLOOD_EVENT_COUNT = 100 * MIB // FLOOD_EVENT_BYTES

pytestmark = pytest.mark.xdist_group("sockets")


@pytest.fixture(scope="module")
def deployment(tmp_path_factory):
    with Deployment(tmp_path_factory.mktemp("deployment")) as deployment:
        yield deployment


@pytest.fixture(scope="module")
def api_urls(deployment):
    return deployment.start_api().url, deployment.start_api().url


def flood_socket(sender):
    """Emit events until the server stops reading, and return their count."""
    event_count = 0
    while event_count < MAX_FLOOD_EVENT_COUNT and select.select([], [sender], [], 1)[1]:
        sender.emit("typing:changed", "x" * FLOOD_EVENT_BYTES)
        event_count += 1
    return event_count


def open_paused_receiver(account):
    """Return a socket whose small receive buffer soon blocks the server's writes."""
    return RawSocket(account.api_url, account.token, [(socket.SOL_SOCKET, socket.SO_RCVBUF, 64 * KIB)])


def send_large_mails(sender, recipient):
    """Send more than the kernel's buffers hold and less than `MAX_QUEUED_BYTES`, and return the bodies."""
    bodies = [create_ciphertext(150_000) for _ in range(40)]
    for body in bodies:
        sender.send_request("POST", "/mail/send", json=build_mail(sender, [recipient.address], encBody=body))
    return bodies


def measure_stop_seconds(api):
    start_time = time.monotonic()
    api.stop()
    return time.monotonic() - start_time


def test_change_reaches_a_socket_on_the_other_process(api_urls):
    account, record_id = RemoteAccount(api_urls[0], "maya"), create_id()
    client = SocketClient(api_urls[1], account.token)

    account.send_request("PUT", f"/records/{record_id}", json=build_record())

    assert client.wait_for_event("sync:change")["entityId"] == record_id


def test_revocation_disconnects_a_socket_on_the_other_process(api_urls):
    account = RemoteAccount(api_urls[0], "noah")
    client = SocketClient(api_urls[1], account.token)

    account.send_request("POST", "/auth/logout")

    assert client.wait_for_disconnect()


def test_paused_receiver_gets_every_frame_intact(api_urls):
    sender, recipient = RemoteAccount(api_urls[0], "sender"), RemoteAccount(api_urls[0], "recipient")
    receiver = open_paused_receiver(recipient)

    bodies = send_large_mails(sender, recipient)

    assert [receiver.receive_entity("mail")["encBody"] for _ in bodies] == bodies


def test_receiver_that_falls_too_far_behind_is_disconnected(api_urls):
    sender, recipient = RemoteAccount(api_urls[0], "writer"), RemoteAccount(api_urls[0], "reader")
    receiver = open_paused_receiver(recipient)
    sender_socket, conversation_id = RawSocket(api_urls[0], sender.token), sender.start_chat(recipient)
    body = create_ciphertext(MAX_MESSAGE_BYTES)
    message_count = 2 * MAX_QUEUED_BYTES // len(body)

    for _ in range(message_count):
        sender_socket.emit("message:send", build_message(conversation_id, [sender, recipient], encBody=body))
        sender_socket.receive_acknowledgement()

    with pytest.raises((ConnectionError, websocket.WebSocketConnectionClosedException)):
        [receiver.receive_entity("chatMessage") for _ in range(message_count)]


def test_server_stops_reading_while_an_event_is_handled(deployment, api_urls):
    sender = RawSocket(api_urls[0], RemoteAccount(api_urls[0], "ivy").token)

    with deployment.lock_table("sessions"):
        assert flood_socket(sender) < MAX_FLOOD_EVENT_COUNT


def test_every_delayed_event_is_acknowledged(deployment, api_urls):
    sender = RawSocket(api_urls[0], RemoteAccount(api_urls[0], "jon").token)
    with deployment.lock_table("sessions"):
        event_count = flood_socket(sender)

    error_codes = {sender.receive_acknowledgement()["error"]["code"] for _ in range(event_count)}

    assert error_codes == {"validation_failed"}


def test_websocket_compression_is_declined(api_urls):
    offer = {"Sec-WebSocket-Extensions": "permessage-deflate"}

    connection = websocket.create_connection(build_socket_url(api_urls[0]), header=offer)

    assert "sec-websocket-extensions" not in connection.getheaders()


def test_paused_receiver_does_not_delay_the_shutdown(deployment):
    api = deployment.start_api()
    sender, recipient = RemoteAccount(api.url, "kai"), RemoteAccount(api.url, "lea")
    _receiver = open_paused_receiver(recipient)
    send_large_mails(sender, recipient)

    assert measure_stop_seconds(api) < graceful_timeout / 2


def test_socket_that_opens_during_the_shutdown_does_not_delay_it(deployment):
    api = deployment.start_api()
    late_connection = socket.create_connection(("127.0.0.1", api.port))
    early_client = SocketClient(api.url, RemoteAccount(api.url, "max").token)
    api.process.terminate()
    early_client.wait_for_disconnect()

    _late_client = websocket.create_connection(build_socket_url(api.url), socket=late_connection)

    assert measure_stop_seconds(api) < graceful_timeout / 2
