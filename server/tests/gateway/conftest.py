import asyncio
import smtplib
import socket
import ssl
import threading
from contextlib import ExitStack, closing, contextmanager

import pytest
import trustme

from letterlock.gateway.handler import GatewayHandler
from letterlock.gateway.listener import SmtpListener
from letterlock.gateway.tasks import queue_due_mail, relay_mail
from tests.gateway.relay_server import RecordingRelay
from tests.gateway.users import User
from tests.support.clients import TIMEOUT_SECONDS


@contextmanager
def serve_in_thread(listener):
    listening_socket = socket.create_server(("127.0.0.1", 0))
    stop_requested = asyncio.Event()
    with closing(asyncio.new_event_loop()) as loop:
        thread = threading.Thread(target=loop.run_until_complete, args=[listener.serve(listening_socket, stop_requested)])
        thread.start()
        yield listening_socket.getsockname()[1]
        loop.call_soon_threadsafe(stop_requested.set)
        thread.join()


@pytest.fixture(scope="session")
def certificate_authority():
    return trustme.CA()


@pytest.fixture(scope="session")
def server_tls_context(certificate_authority):
    tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    certificate_authority.issue_cert("127.0.0.1").configure_cert(tls_context)
    return tls_context


@pytest.fixture
def start_smtp_server():
    """`start_smtp_server(handler, tls_context)` listens on loopback until the test ends, and returns the port."""
    with ExitStack() as stack:
        yield lambda handler, tls_context=None: stack.enter_context(
            serve_in_thread(SmtpListener(handler, "mx.letterlock.test", tls_context))
        )


@pytest.fixture
def gateway_port(app, app_context, start_smtp_server, server_tls_context):
    return start_smtp_server(GatewayHandler(app), server_tls_context)


@pytest.fixture
def connect_smtp(gateway_port):
    with ExitStack() as stack:

        def connect_client():
            client = stack.enter_context(closing(smtplib.SMTP("127.0.0.1", gateway_port, "example.com", TIMEOUT_SECONDS)))
            client.ehlo()
            return client

        yield connect_client


@pytest.fixture
def smtp_client(connect_smtp):
    return connect_smtp()


@pytest.fixture
def user(sign_in):
    return User(sign_in)


@pytest.fixture
def relay(start_smtp_server, override_settings):
    relay = RecordingRelay()
    override_settings(smtp_relay_url=f"smtp+plain://127.0.0.1:{start_smtp_server(relay)}")
    return relay


@pytest.fixture
def run_due_tasks(app, queued_tasks):
    """Discards the published tasks, as a Redis restart would, then runs the periodic job and the tasks that it queues."""

    def run_tasks():
        queued_tasks.clear()
        with app.app_context():
            queue_due_mail.run()
            for _task_name, arguments in queued_tasks:
                relay_mail.run(*arguments)

    return run_tasks
