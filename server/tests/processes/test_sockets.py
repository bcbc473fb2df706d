"""Socket.IO under gunicorn and gevent, across two API processes."""

import socket

import pytest

from tests.support.clients import SocketClient
from tests.support.deployment import Deployment
from tests.support.payloads import build_mail, build_record, create_ciphertext, create_id
from tests.support.raw_socket import RawSocket
from tests.support.remote_account import RemoteAccount

pytestmark = pytest.mark.xdist_group("sockets")


@pytest.fixture(scope="module")
def api_urls(tmp_path_factory):
    with Deployment(tmp_path_factory.mktemp("deployment")) as deployment:
        yield deployment.start_api().url, deployment.start_api().url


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
    receiver = RawSocket(api_urls[0], recipient.token, [(socket.SOL_SOCKET, socket.SO_RCVBUF, 65536)])
    bodies = [create_ciphertext(150_000) for _ in range(40)]

    for body in bodies:
        sender.send_request("POST", "/mail/send", json=build_mail(sender, [recipient.address], encBody=body))

    assert [receiver.receive_entity("mail")["encBody"] for _ in bodies] == bodies
