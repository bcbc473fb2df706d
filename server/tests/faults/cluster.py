"""Two API processes, two gateways and two workers, which reach PostgreSQL, Redis and the relay through proxies."""

import email
import time
from functools import partial

from aiosmtpd.controller import Controller
from sqlalchemy import make_url

from tests.faults.tcp_proxy import TcpProxy
from tests.support.deployment import find_free_port

OUTAGE_SECONDS = 3
DEFAULT_REDIS_PORT = 6379


class RecordingRelay:
    def __init__(self):
        self.subjects = []
        self.port = find_free_port()
        Controller(self, "127.0.0.1", self.port, server_hostname="relay.letterlock.test", ready_timeout=60).start()

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.subjects.append(email.message_from_bytes(envelope.content)["Subject"])
        return "250 OK"


class Cluster:
    def __init__(self, deployment):
        self.deployment = deployment
        self.relay = RecordingRelay()
        database_url, redis_url = make_url(deployment.settings.database_url), make_url(deployment.settings.redis_url)
        self._proxies = {
            "PostgreSQL": TcpProxy(_get_database_address(deployment)),
            "Redis": TcpProxy((redis_url.host, redis_url.port or DEFAULT_REDIS_PORT)),
            "relay": TcpProxy(("127.0.0.1", self.relay.port)),
        }
        settings = {
            "database_url": _route_through_proxy(database_url, self._proxies["PostgreSQL"]),
            "redis_url": _route_through_proxy(redis_url, self._proxies["Redis"]),
            "smtp_relay_url": f"smtp+plain://127.0.0.1:{self._proxies['relay'].port}",
        }
        self.workers = [deployment.start_process("worker", **settings) for _ in range(2)]
        self.beat = deployment.start_process("beat", **settings)
        self.apis = [deployment.start_api(**settings) for _ in range(2)]
        self.gateways = [deployment.start_gateway(**settings) for _ in range(2)]

    def list_faults(self):
        """Return functions by description. Each injects one fault and then ends it."""
        process_groups = {"API": self.apis, "gateway": self.gateways, "worker": self.workers}
        kills = {
            f"kill {name} {number}": process.restart
            for name, processes in process_groups.items()
            for number, process in enumerate(processes, start=1)
        }
        return kills | {f"cut off {name}": partial(_cause_outage, proxy) for name, proxy in self._proxies.items()}


def _cause_outage(proxy):
    with proxy.cut_connections():
        time.sleep(OUTAGE_SECONDS)


def _get_database_address(deployment):
    parameters = deployment.get_database_parameters()
    is_unix_socket = parameters.host.startswith("/")
    return f"{parameters.host}/.s.PGSQL.{parameters.port}" if is_unix_socket else (parameters.host, parameters.port)


def _route_through_proxy(url, proxy):
    return url.set(host="127.0.0.1", port=proxy.port).render_as_string(hide_password=False)
