import re

import pytest
from sqlalchemy import update

from letterlock.accounts.models import AccountSession, RevocationReason
from letterlock.database import db, transaction
from letterlock.security.reset_tokens import encode_reset_token
from letterlock.socket_api import MAX_SOCKET_MESSAGE_BYTES
from tests.access.routes import PROTECTED_ROUTES, PUBLIC_ROUTES, SOCKET_EVENT_NAMES, list_routes
from tests.support.clients import HandshakeRefusedError
from tests.support.payloads import create_id


@pytest.fixture
def missing_token():
    return None


@pytest.fixture
def malformed_token():
    return "not.a.token"


@pytest.fixture
def revoked_token(api):
    api.post("/auth/logout")
    return api.token


@pytest.fixture
def reset_token(account):
    """The only token that the server issues before a sign-in is complete."""
    return encode_reset_token(account)


@pytest.fixture(params=["missing_token", "malformed_token", "revoked_token", "reset_token"])
def invalid_token(request):
    return request.getfixturevalue(request.param)


def request_route(client, route):
    method, pattern = route.split()
    return client.open(re.sub(r"<.+?>", create_id(), pattern), method=method)


def call_every_event(socket, payload):
    return {event_name: socket.call(event_name, payload)["error"]["code"] for event_name in SOCKET_EVENT_NAMES}


def test_every_route_is_either_public_or_protected(app):
    assert list_routes(app) == PUBLIC_ROUTES | set(PROTECTED_ROUTES)


def test_every_protected_route_refuses_the_token(client, invalid_token):
    client.token = invalid_token

    statuses = {route: request_route(client, route).status_code for route in PROTECTED_ROUTES}

    assert statuses == dict.fromkeys(PROTECTED_ROUTES, 401)


def test_handshake_refuses_the_token(connect_socket, invalid_token):
    with pytest.raises(HandshakeRefusedError, match="unauthenticated"):
        connect_socket(token=invalid_token)


def test_every_event_refuses_a_revoked_session_whose_socket_stayed_open(account, connect_socket):
    socket = connect_socket(account)
    with transaction():
        db.session.execute(update(AccountSession).values(revocation_reason=RevocationReason.LOGGED_OUT))

    assert call_every_event(socket, {}) == dict.fromkeys(SOCKET_EVENT_NAMES, "unauthenticated")


@pytest.mark.parametrize("payload", [None, {}, [], "text", 7, b"\xff"])
def test_every_event_rejects_a_malformed_payload(account, connect_socket, payload):
    assert call_every_event(connect_socket(account), payload) == dict.fromkeys(SOCKET_EVENT_NAMES, "validation_failed")


def test_oversized_event_closes_the_socket(account, connect_socket):
    socket = connect_socket(account)

    socket.emit("message:send", "x" * MAX_SOCKET_MESSAGE_BYTES)

    assert socket.wait_for_disconnect()
