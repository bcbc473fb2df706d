import socket
import threading
from contextlib import contextmanager, suppress


class TcpProxy:
    """Forwards a loopback port to `upstream_address`: `(host, port)`, or the path of a Unix socket."""

    def __init__(self, upstream_address):
        self._upstream_address = upstream_address
        self._listener = socket.create_server(("127.0.0.1", 0))
        self._connections = set()
        self._is_cut = False
        self.port = self._listener.getsockname()[1]
        _start_thread(self._accept_connections)

    @contextmanager
    def cut_connections(self):
        """Close the open connections, and close each new one, until the block ends."""
        self._is_cut = True
        for connection in list(self._connections):
            _shut_down(connection)
        try:
            yield
        finally:
            self._is_cut = False

    def _accept_connections(self):
        while True:
            _start_thread(self._serve_connection, self._listener.accept()[0])

    def _serve_connection(self, client):
        self._connections.add(client)
        with client, suppress(OSError):
            if not self._is_cut:
                client.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
                with self._connect_upstream() as upstream:
                    reply_thread = _start_thread(_forward_bytes, upstream, client)
                    _forward_bytes(client, upstream)
                    reply_thread.join()
        self._connections.discard(client)

    def _connect_upstream(self):
        if isinstance(self._upstream_address, tuple):
            return socket.create_connection(self._upstream_address)
        upstream = socket.socket(socket.AF_UNIX)
        upstream.connect(self._upstream_address)
        return upstream


def _forward_bytes(source, destination):
    with suppress(OSError):
        while data := source.recv(65536):
            destination.sendall(data)
    _shut_down(source)
    _shut_down(destination)


def _shut_down(connection):
    with suppress(OSError):
        connection.shutdown(socket.SHUT_RDWR)


def _start_thread(function, *arguments):
    thread = threading.Thread(target=function, args=arguments, daemon=True)
    thread.start()
    return thread
