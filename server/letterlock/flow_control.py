"""Bounds the memory of one WebSocket. simple-websocket and Engine.IO queue without a limit, in both directions."""

import socket
import threading
import time
from collections.abc import Iterable, Iterator
from contextlib import contextmanager, suppress
from typing import cast
from weakref import WeakSet
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from letterlock.units import MIB

MAX_QUEUED_BYTES = 16 * MIB
# Above Engine.IO's ping interval and ping timeout together, so it ends only a connection that has stalled.
SOCKET_TIMEOUT_SECONDS = 60
# Where simple-websocket looks for the TCP socket.
WSGI_SOCKET_KEYS = {"gunicorn.socket", "werkzeug.socket"}
CONTROLLED_SOCKET_KEY = "letterlock.socket"


class FlowControlledSocket:
    """A TCP socket that delivers no input while an event is handled or a write is blocked, so TCP slows the peer down."""

    def __init__(self, tcp_socket: socket.socket) -> None:
        tcp_socket.settimeout(SOCKET_TIMEOUT_SECONDS)
        self._socket = tcp_socket
        self._queued_bytes = 0
        self._pause_count = 0
        self._resumed = threading.Event()

    @contextmanager
    def pause_input(self) -> Iterator[None]:
        self._pause_count += 1
        try:
            yield
        finally:
            self._pause_count -= 1
            self._resumed.set()

    def count_queued_bytes(self, size_bytes: int) -> None:
        """Disconnect a peer that is `MAX_QUEUED_BYTES` behind. It catches up through `/sync` after reconnecting."""
        self._queued_bytes += size_bytes
        if self._queued_bytes > MAX_QUEUED_BYTES:
            self.shut_down()

    def recv(self, max_bytes: int) -> bytes:
        # Yields to the handler of the previous input. A read of buffered data would not.
        time.sleep(0)
        data = self._socket.recv(max_bytes)
        while self._pause_count:
            self._resumed.wait()
            self._resumed.clear()
        return data

    def sendall(self, data: bytes) -> None:
        try:
            with self.pause_input():
                self._socket.sendall(data)
        except TimeoutError:
            self.shut_down()
            raise
        # Acknowledgements, pings and frame headers are sent without having been counted.
        self._queued_bytes = max(0, self._queued_bytes - len(data))

    def close(self) -> None:
        self._socket.close()

    def shut_down(self) -> None:
        """End the connection without waiting for the peer. A blocked read or write fails at once."""
        with suppress(OSError):
            self._socket.shutdown(socket.SHUT_RDWR)


_controlled_sockets: WeakSet[FlowControlledSocket] = WeakSet()


class FlowControlMiddleware:
    def __init__(self, application: WSGIApplication) -> None:
        self._application = application

    def __call__(self, environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        if "HTTP_UPGRADE" in environ:
            # Compression would keep about 300 KB of zlib state per socket, and expand one read into megabytes.
            environ.pop("HTTP_SEC_WEBSOCKET_EXTENSIONS", None)
            for key in environ.keys() & WSGI_SOCKET_KEYS:
                environ[key] = environ[CONTROLLED_SOCKET_KEY] = FlowControlledSocket(environ[key])
                _controlled_sockets.add(environ[key])
        return self._application(environ, start_response)


def get_controlled_socket(environ: WSGIEnvironment) -> FlowControlledSocket:
    return cast(FlowControlledSocket, environ[CONTROLLED_SOCKET_KEY])


def shut_down_sockets() -> None:
    for controlled_socket in list(_controlled_sockets):
        controlled_socket.shut_down()
