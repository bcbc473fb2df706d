"""The listening socket of an SMTP server, and its graceful shutdown."""

import asyncio
import signal
import socket
import ssl
from contextlib import suppress

from letterlock.gateway.connection import SmtpConnection

SHUTDOWN_TIMEOUT_SECONDS = 25
SHUTDOWN_POLL_SECONDS = 0.05


class SmtpListener:
    def __init__(self, handler: object, hostname: str, tls_context: ssl.SSLContext | None = None) -> None:
        self._handler = handler
        self._hostname = hostname
        self._tls_context = tls_context
        self._connections: set[SmtpConnection] = set()

    def serve_until_signal(self, listening_socket: socket.socket) -> None:
        stop_requested = asyncio.Event()
        with asyncio.Runner() as runner:
            for signal_number in (signal.SIGINT, signal.SIGTERM):
                runner.get_loop().add_signal_handler(signal_number, stop_requested.set)
            runner.run(self.serve(listening_socket, stop_requested))

    async def serve(self, listening_socket: socket.socket, stop_requested: asyncio.Event) -> None:
        """Accept connections until `stop_requested` is set, then let the messages in transfer finish."""
        server = await asyncio.get_running_loop().create_server(self._create_connection, sock=listening_socket)
        await stop_requested.wait()
        server.close()
        with suppress(TimeoutError):
            await asyncio.wait_for(self._close_connections(), SHUTDOWN_TIMEOUT_SECONDS)

    def _create_connection(self) -> SmtpConnection:
        return SmtpConnection(
            self._handler, self._connections, hostname=self._hostname, ident="ESMTP", tls_context=self._tls_context
        )

    async def _close_connections(self) -> None:
        while self._connections:
            for connection in self._connections:
                if connection.transport and connection.data_buffer is None:
                    connection.transport.close()
            await asyncio.sleep(SHUTDOWN_POLL_SECONDS)
