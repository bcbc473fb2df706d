"""The Socket.IO server: handshake authentication, payload validation and acknowledgements."""

import uuid
from collections.abc import Callable, Sequence
from typing import Any

import flask_socketio
import gevent.monkey
from flask import Flask, g, request
from pydantic import ValidationError

from letterlock.accounts.authentication import authenticate_session, get_caller
from letterlock.accounts.sessions import register_socket, unregister_socket
from letterlock.accounts.tokens import decode_session_token
from letterlock.config import Settings
from letterlock.context import get_settings
from letterlock.errors import UnauthenticatedError, ValidationFailedError, translate_exception
from letterlock.feature import Feature, SocketEvent
from letterlock.rate_limits import enforce_socket_limit
from letterlock.realtime import ClientManager, build_account_room
from letterlock.schemas import Schema

MAX_SOCKET_MESSAGE_BYTES = 1_000_000
# Flask-SocketIO reuses the handshake's WSGI environment for every event of a connection.
SESSION_ID_KEY = "letterlock.session_id"


def init_socket_api(app: Flask, settings: Settings, features: Sequence[Feature]) -> None:
    socketio = flask_socketio.SocketIO(
        app,
        async_mode="gevent" if gevent.monkey.is_module_patched("socket") else "threading",
        client_manager=ClientManager(settings.redis_url, channel=f"{settings.redis_namespace}:socketio"),
        # Without long polling, several API processes need no sticky routing.
        transports=["websocket"],
        # Concurrent handlers would reorder one sender's messages.
        async_handlers=False,
        max_http_buffer_size=MAX_SOCKET_MESSAGE_BYTES,
        # The handshake is authenticated by a token and never by a cookie, so Origin carries no authority.
        cors_allowed_origins=[],
        json=app.json,
    )
    socketio.on_event("connect", _handle_connect)
    socketio.on_event("disconnect", _handle_disconnect)
    socketio.on_error_default(_acknowledge_exception)
    for feature in features:
        for event in feature.socket_events:
            socketio.on_event(event.name, _build_event_handler(event))


def _handle_connect(auth: object = None) -> None:
    try:
        token = auth.get("token") if isinstance(auth, dict) else None
        if not isinstance(token, str):
            raise UnauthenticatedError
        session_id = decode_session_token(token)
        enforce_socket_limit(get_settings().rate_limit_socket_handshake, f"connect/{session_id}")
        # Registering first leaves no gap: a concurrent revocation either sees this socket or fails the check below.
        register_socket(session_id, _get_socket_id())
        authenticate_session(session_id)
    except Exception as exception:
        error = translate_exception(exception)
        raise flask_socketio.ConnectionRefusedError(error.message, error.build_body()) from exception
    request.environ[SESSION_ID_KEY] = session_id
    flask_socketio.join_room(build_account_room(get_caller().account_id))


def _handle_disconnect(_reason: str) -> None:
    unregister_socket(_get_socket_id())


def _build_event_handler(event: SocketEvent) -> Callable[..., dict[str, Any]]:
    def handle_event(payload: object = None, *_extra_arguments: object) -> dict[str, Any]:
        g.request_id = uuid.uuid4().hex
        authenticate_session(request.environ[SESSION_ID_KEY])
        enforce_socket_limit(get_settings().rate_limit_socket_event, f"{event.name}/{get_caller().account_id}")
        result = event.handler(_validate_payload(event.payload_schema, payload))
        return {"result": result.model_dump(mode="json") if result else None}

    return handle_event


def _validate_payload(schema: type[Schema], payload: object) -> Schema:
    try:
        return schema.model_validate(payload)
    except ValidationError as error:
        messages = {".".join(map(str, failure["loc"])): [failure["msg"]] for failure in error.errors()}
        raise ValidationFailedError(details={"json": messages}) from error


def _acknowledge_exception(exception: Exception) -> dict[str, Any]:
    error = translate_exception(exception)
    return {"error": {**error.build_body(), "status": error.status}}


def _get_socket_id() -> str:
    return str(request.sid)  # type: ignore[attr-defined]
