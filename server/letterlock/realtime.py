"""Emits Socket.IO events from any process. Redis carries them to the API process that holds the socket."""

from collections.abc import Iterable
from typing import Any, NamedTuple
from uuid import UUID

import orjson
import socketio
from flask import current_app

from letterlock.flow_control import get_controlled_socket

# Travels only between server processes. Its payload is a list of `[room, event name, payload as JSON text]`.
EVENT_LIST = "letterlock:events"
# Keeps a Redis message far below the 32 MB at which Redis disconnects a subscriber.
MAX_EVENT_LIST_LENGTH = 40


class AccountEvent(NamedTuple):
    account_id: UUID
    name: str
    payload_json: str | None = None


class EventListManager(socketio.Manager):  # type: ignore[misc]
    """Delivers each event of an `EVENT_LIST` to the sockets of this process."""

    def emit(self, event: str, data: Any, namespace: str, **options: Any) -> None:
        if event != EVENT_LIST:
            super().emit(event, data, namespace, **options)
            return
        for room, event_name, payload_json in data:
            for socket_id, _ in self.get_participants(namespace, room):
                # Emitting to a timed-out socket closes it and yields, so the next one can be gone.
                if environ := self.server.get_environ(socket_id):
                    get_controlled_socket(environ).count_queued_bytes(len(payload_json or event_name))
                    super().emit(event_name, payload_json and orjson.Fragment(payload_json), namespace, to=socket_id)


class ClientManager(socketio.RedisManager, EventListManager):  # type: ignore[misc]
    """`RedisManager` carries an event to every process, and there passes it to the next base class."""


def build_account_room(account_id: UUID) -> str:
    return f"account:{account_id}"


def emit_events(events: Iterable[AccountEvent]) -> None:
    """Emit at once, in order and at most once. Anything that a device must not miss belongs in the change log."""
    # Tuples, because python-socketio searches every list for binary data, in Python.
    entries = [(build_account_room(account_id), name, payload_json) for account_id, name, payload_json in events]
    for start in range(0, len(entries), MAX_EVENT_LIST_LENGTH):
        # No socket joins the room `EVENT_LIST`. Without `to`, a manager that does not unpack the list would broadcast it.
        get_socket_server().emit(EVENT_LIST, entries[start : start + MAX_EVENT_LIST_LENGTH], to=EVENT_LIST)


def disconnect_sockets(socket_ids: Iterable[str]) -> None:
    for socket_id in socket_ids:
        get_socket_server().disconnect(socket_id)


def get_socket_server() -> Any:
    return current_app.extensions["socketio"].server
