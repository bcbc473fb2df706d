"""The production entry points, run from a built wheel in an environment that cannot import the checkout."""

import contextlib
import subprocess
import sysconfig
import time
import venv
import zipfile

import pytest
import requests
from poetry.core.masonry.api import build_wheel

from letterlock.gunicorn_config import graceful_timeout
from tests.support.clients import SocketClient
from tests.support.deployment import SERVER_DIRECTORY, Deployment
from tests.support.remote_account import RemoteAccount

pytestmark = pytest.mark.xdist_group("wheel")


@pytest.fixture(scope="module")
def python_path(tmp_path_factory):
    directory = tmp_path_factory.mktemp("wheel")
    venv.create(directory, symlinks=True)
    [site_packages] = directory.glob("lib/*/site-packages")
    with contextlib.chdir(SERVER_DIRECTORY), zipfile.ZipFile(directory / build_wheel(str(directory))) as wheel:
        wheel.extractall(site_packages)
    # This shares the dependencies but not the link to the checkout, because .pth files are not read recursively.
    (site_packages / "dependencies.pth").write_text(sysconfig.get_path("purelib"))
    return directory / "bin/python"


@pytest.fixture(scope="module")
def deployment(tmp_path_factory, python_path):
    directory = tmp_path_factory.mktemp("deployment")
    with Deployment(
        directory, (python_path, "-m", "letterlock"), directory, trusted_proxy_count=1, rate_limit_username_check="1/hour"
    ) as deployment:
        yield deployment


@pytest.fixture(scope="module")
def api_url(deployment):
    return deployment.start_api().url


def check_username(api_url, forwarded_for):
    return requests.post(
        f"{api_url}/auth/availability", json={"username": "maya"}, headers={"X-Forwarded-For": forwarded_for}
    )


def test_development_code_is_not_installed(python_path):
    result = subprocess.run([python_path, "-I", "-c", "import dev"], capture_output=True, text=True)

    assert "ModuleNotFoundError" in result.stderr


def test_missing_secret_stops_the_start(deployment):
    result = deployment.run_command("worker", secret_key="")

    assert (result.returncode, result.stderr) == (1, "Invalid settings:\n  SECRET_KEY: Field required\n")


def test_api_serves_the_migrated_database(api_url):
    assert RemoteAccount(api_url, "maya").send_request("GET", "/account").json()["username"] == "maya"


def test_templates_are_packaged(api_url):
    assert requests.get(f"{api_url}/join/{'a' * 21}").status_code == 200


def test_api_allows_no_cross_origin_request(api_url):
    response = requests.get(f"{api_url}/config", headers={"Origin": "https://example.com"})

    assert "Access-Control-Allow-Origin" not in response.headers


def test_clients_behind_the_trusted_proxy_are_limited_separately(api_url):
    check_username(api_url, "192.0.2.1")

    assert check_username(api_url, "192.0.2.2").status_code == 200


def test_forwarded_address_that_the_client_supplied_is_ignored(api_url):
    check_username(api_url, "192.0.2.3")

    assert check_username(api_url, "192.0.2.4, 192.0.2.3").status_code == 429


def test_api_stops_without_waiting_for_open_sockets(deployment):
    api = deployment.start_api()
    socket = SocketClient(api.url, RemoteAccount(api.url, "noah").token)
    start_time = time.monotonic()

    exit_code = api.stop()

    assert (exit_code, socket.wait_for_disconnect()) == (0, True)
    assert time.monotonic() - start_time < graceful_timeout


def test_gateway_stops_cleanly(deployment):
    assert deployment.start_gateway().stop() == 0


def test_beat_and_worker_run_periodic_tasks_at_start(deployment):
    deployment.execute_sql("INSERT INTO reserved_local_parts VALUES ('hash', now())")

    worker = deployment.start_process("worker")
    deployment.start_process("beat")

    worker.wait_until(lambda: not deployment.execute_sql("SELECT * FROM reserved_local_parts"), "the hold is deleted")
    assert worker.stop() == 0
