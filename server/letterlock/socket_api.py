"""The Socket.IO server: handshake authentication, payload validation and acknowledgements."""

import uuid
from collections.abc import Sequence
from functools import partial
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
from letterlock.flow_control import FlowControlMiddleware, get_controlled_socket
from letterlock.realtime import ClientManager, build_account_room
from letterlock.schemas import Schema
from letterlock.socket_limits import enforce_socket_limit

MAX_SOCKET_MESSAGE_BYTES = 1_000_000
# A key of the handshake's WSGI environment, which lives as long as the connection.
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
    app.wsgi_app = FlowControlMiddleware(app.wsgi_app)  # type: ignore[method-assign]
    socketio.on_event("connect", _handle_connect)
    socketio.on_event("disconnect", _handle_disconnect)
    # Logs a failure of the disconnect handler, after which the socket must still be removed.
    socketio.on_error_default(translate_exception)
    for feature in features:
        for event in feature.socket_events:
            # `socketio.on_event` would build a request context, which costs a tenth of a chat send.
            socketio.server.on(event.name, partial(_acknowledge_event, app, event))


def _handle_connect(auth: object = None) -> None:
    try:
        with get_controlled_socket(request.environ).pause_input():
            request.environ[SESSION_ID_KEY] = _authenticate_handshake(auth)
    except Exception as exception:
        error = translate_exception(exception)
        raise flask_socketio.ConnectionRefusedError(error.message, error.build_body()) from exception
    flask_socketio.join_room(build_account_room(get_caller().account_id))


def _authenticate_handshake(auth: object) -> uuid.UUID:
    token = auth.get("token") if isinstance(auth, dict) else None
    if not isinstance(token, str):
        raise UnauthenticatedError
    session_id = decode_session_token(token)
    enforce_socket_limit(get_settings().rate_limit_socket_handshake, f"connect/{session_id}")
    # Registering first leaves no gap: a concurrent revocation either sees this socket or fails the check below.
    register_socket(session_id, _get_socket_id())
    authenticate_session(session_id)
    return session_id


def _handle_disconnect(_reason: str) -> None:
    with get_controlled_socket(request.environ).pause_input():
        unregister_socket(_get_socket_id())


def _acknowledge_event(
    app: Flask, event: SocketEvent, socket_id: str, payload: object = None, *_extra_arguments: object
) -> dict[str, Any]:
    environ = app.extensions["socketio"].server.get_environ(socket_id)
    with get_controlled_socket(environ).pause_input(), app.app_context():
        g.request_id = uuid.uuid4().hex
        try:
            result = _handle_event(event, environ[SESSION_ID_KEY], payload)
        except Exception as exception:
            error = translate_exception(exception)
            return {"error": {**error.build_body(), "status": error.status}}
        return {"result": result.model_dump(mode="json") if result else None}


def _handle_event(event: SocketEvent, session_id: uuid.UUID, payload: object) -> Schema | None:
    authenticate_session(session_id)
    enforce_socket_limit(get_settings().rate_limit_socket_event, f"{event.name}/{get_caller().account_id}")
    return event.handler(_validate_payload(event.payload_schema, payload))


def _validate_payload(schema: type[Schema], payload: object) -> Schema:
    try:
        return schema.model_validate(payload)
    except ValidationError as error:
        messages = {".".join(map(str, failure["loc"])): [failure["msg"]] for failure in error.errors()}
        raise ValidationFailedError(details={"json": messages}) from error


def _get_socket_id() -> str:
    return str(request.sid)  # type: ignore[attr-defined]
