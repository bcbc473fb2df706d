"""Real server processes on loopback ports, over a database, a Redis namespace and a directory of their own."""

import os
import secrets
import signal
import socket
import subprocess
import sys
import time
from contextlib import contextmanager, suppress
from pathlib import Path
from types import SimpleNamespace

import requests
from sqlalchemy import NullPool, create_engine, make_url, text

from dev.databases import create_database, delete_redis_keys, drop_database
from dev.environment import DEFAULT_SETTINGS, create_development_settings
from letterlock.database import build_database_url

SERVER_DIRECTORY = Path(__file__).parents[2]
TEST_ENTRY = (sys.executable, "-m", "tests.support.server_entry")
TIMEOUT_SECONDS = 120


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def wait_until(condition, description, timeout_seconds=TIMEOUT_SECONDS):
    """Return the first truthy result of `condition`. An OSError, such as a refused connection, counts as false."""
    deadline = time.monotonic() + timeout_seconds
    while time.monotonic() < deadline:
        with suppress(OSError):
            if result := condition():
                return result
        time.sleep(0.1)
    raise TimeoutError(f"timed out after {timeout_seconds} s waiting until {description}")


class ServerProcess:
    def __init__(self, arguments, environment, working_directory, log_path, port):
        self.port = port
        self.url = f"http://127.0.0.1:{port}"
        self.log_path = log_path
        self._options = {"args": arguments, "env": environment, "cwd": working_directory}
        self.start()

    def start(self):
        with self.log_path.open("ab") as log_file:
            self.process = subprocess.Popen(**self._options, stdout=log_file, stderr=log_file, start_new_session=True)

    def stop(self):
        """Send SIGTERM and return the exit code."""
        self.process.terminate()
        return self.process.wait(TIMEOUT_SECONDS)

    def kill(self):
        """Send SIGKILL to the process and to its children, which share its process group."""
        if self.process.poll() is None:
            os.killpg(self.process.pid, signal.SIGKILL)
            self.process.wait()

    def restart(self):
        self.kill()
        self.start()

    def wait_until(self, condition, description):
        wait_until(lambda: self.process.poll() is not None or condition(), description)
        assert self.process.poll() is None, self.log_path.read_text()


class Deployment:
    """A context manager. `settings` are server settings by their lower-case names."""

    def __init__(self, directory, entry=TEST_ENTRY, working_directory=SERVER_DIRECTORY, **settings):
        name = f"letterlock_test_{secrets.token_hex(6)}"
        database_url = make_url(create_development_settings().database_url).set(database=name)
        self.directory = directory
        self._entry = entry
        self._working_directory = working_directory
        self._processes = []
        self._setting_values = {
            **DEFAULT_SETTINGS,
            "database_url": database_url.render_as_string(hide_password=False),
            "database_pool_size": 5,
            "redis_url": create_development_settings().redis_url,
            "redis_namespace": name,
            "storage_url": (directory / "objects").as_uri(),
            **settings,
        }
        self.settings = create_development_settings(**self._setting_values)
        self._engine = create_engine(
            build_database_url(self.settings.database_url), poolclass=NullPool, isolation_level="AUTOCOMMIT"
        )

    def __enter__(self):
        (self.directory / "tmp").mkdir()
        create_database(self.settings.database_url)
        try:
            self.run_command("migrate").check_returncode()
        except BaseException:
            self.__exit__()
            raise
        return self

    def __exit__(self, *_exception):
        for process in self._processes:
            process.kill()
        drop_database(self.settings.database_url)
        delete_redis_keys(self.settings)

    def run_command(self, *arguments, **settings):
        environment = self._build_environment(settings)
        return subprocess.run(
            [*self._entry, *arguments], env=environment, cwd=self._working_directory, capture_output=True, text=True
        )

    def start_process(self, command, **settings):
        port = find_free_port()
        environment = self._build_environment({"api_port": port, "gateway_port": port, **settings})
        log_path = self.directory / f"{command}-{len(self._processes)}.log"
        self._processes.append(ServerProcess([*self._entry, command], environment, self._working_directory, log_path, port))
        return self._processes[-1]

    def start_api(self, **settings):
        api = self.start_process("api", **settings)
        api.wait_until(lambda: requests.get(f"{api.url}/health/ready", timeout=TIMEOUT_SECONDS).ok, "the API is ready")
        return api

    def start_gateway(self, **settings):
        gateway = self.start_process("gateway", **settings)
        gateway.wait_until(lambda: _is_greeting_received(gateway.port), "the gateway is ready")
        return gateway

    def execute_sql(self, statement, **parameters):
        with self._engine.connect() as connection:
            result = connection.execute(text(statement), parameters)
            return result.all() if result.returns_rows else []

    @contextmanager
    def lock_table(self, table_name):
        with self._engine.connect().execution_options(isolation_level="READ COMMITTED") as connection:
            connection.execute(text(f"LOCK TABLE {table_name}"))
            yield

    def get_database_parameters(self):
        """Return what libpq resolved the database URL to. `host` is a directory for a Unix socket."""
        with self._engine.connect() as connection:
            info = connection.connection.driver_connection.info
            return SimpleNamespace(host=info.host, port=info.port, user=info.user, password=info.password)

    def read_logs(self):
        return "".join(process.log_path.read_text() for process in self._processes)

    def _build_environment(self, settings):
        values = {
            "api_host": "127.0.0.1",
            "gateway_host": "127.0.0.1",
            "tmpdir": self.directory / "tmp",
            **self._setting_values,
            **settings,
        }
        return os.environ | {name.upper(): str(value) for name, value in values.items()}


def _is_greeting_received(port):
    with socket.create_connection(("127.0.0.1", port), TIMEOUT_SECONDS) as connection:
        return connection.recv(1024).startswith(b"220")
