"""gunicorn settings of `letterlock api`. The master process imports this module, so it must not import the application."""

import gc
from typing import Any

import gevent

from letterlock.flow_control import shut_down_sockets
from letterlock.units import MIB

SHUTDOWN_POLL_SECONDS = 0.25
# Above the largest upload, whose sender must be able to read an early refusal.
MAX_DISCARDED_BODY_BYTES = 101 * MIB

worker_class = "gevent"
worker_connections = 10_000
graceful_timeout = 30
# Longer than the idle timeout of the peer, which could otherwise reuse a connection as it closes. Node's is 5 seconds.
# Shorter than `graceful_timeout`, because a stopping worker waits for its idle connections.
keepalive = 15
control_socket_disable = True
# gunicorn's warnings about malformed requests quote the client's IP address.
loglevel = "error"


def post_worker_init(worker: Any) -> None:
    # Otherwise every full collection traverses the imported modules, and stops all sockets for about 100 ms.
    gc.freeze()
    gevent.spawn(_close_sockets_on_shutdown, worker)


def post_request(_worker: Any, request: Any, environ: dict[str, Any], _response: Any) -> None:
    """To reuse a connection, gunicorn discards the unread body, however long it is, and serves nobody else meanwhile."""
    if "HTTP_TRANSFER_ENCODING" in environ or int(environ.get("CONTENT_LENGTH") or 0) > MAX_DISCARDED_BODY_BYTES:
        request.force_close()


def _close_sockets_on_shutdown(worker: Any) -> None:
    """A WebSocket never finishes by itself, so it would hold a stopping worker for the whole `graceful_timeout`."""
    # Runs until the process exits, because a stopping worker still accepts connections for up to a second.
    while True:
        gevent.sleep(SHUTDOWN_POLL_SECONDS)
        if not worker.alive:
            # Engine.IO's `disconnect` would wait for each peer in turn, so a stalled one would keep the rest open.
            shut_down_sockets()
