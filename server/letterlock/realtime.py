"""Emits Socket.IO events from any process. Redis carries them to the API process that holds the socket."""

from collections.abc import Iterable
from typing import Any
from uuid import UUID

from flask import current_app

from letterlock.schemas import Schema


def build_account_room(account_id: UUID) -> str:
    return f"account:{account_id}"


def emit_to_accounts(account_ids: Iterable[UUID], event_name: str, payload: Schema | None = None) -> None:
    """Emit at once and at most once. Anything that a device must not miss belongs in the change log."""
    rooms = [build_account_room(account_id) for account_id in account_ids]
    # Socket.IO treats an empty room list as a broadcast.
    if rooms:
        get_socket_server().emit(event_name, payload.model_dump(mode="json") if payload else None, to=rooms)


def disconnect_sockets(socket_ids: Iterable[str]) -> None:
    for socket_id in socket_ids:
        get_socket_server().disconnect(socket_id)


def get_socket_server() -> Any:
    return current_app.extensions["socketio"].server
