import json
import logging

import pytest

from letterlock.logs import RedactingFormatter
from tests.support.payloads import create_id

PERSONAL_DATA = "maya@example.com"


@pytest.fixture(autouse=True)
def production_logging(caplog):
    caplog.set_level(logging.INFO, logger="letterlock")
    previous_formatter = caplog.handler.formatter
    caplog.handler.setFormatter(RedactingFormatter())
    yield
    caplog.handler.setFormatter(previous_formatter)


def find_log_entry(caplog, logger_name):
    return next(entry for entry in map(json.loads, caplog.text.splitlines()) if entry["logger"] == logger_name)


def test_access_log_has_the_request_id_of_the_response(client, caplog):
    response = client.get("/config")

    assert find_log_entry(caplog, "letterlock.http_api")["request_id"] == response.headers["X-Request-Id"]


def test_access_log_has_the_route_pattern_instead_of_the_url(api, caplog):
    api.get(f"/mail/{create_id()}?search={PERSONAL_DATA}")

    entry = find_log_entry(caplog, "letterlock.http_api")
    assert entry["route"] == "/mail/<uuid:mail_id>"
    assert set(entry) == {
        "timestamp",
        "level",
        "logger",
        "message",
        "request_id",
        "method",
        "route",
        "status",
        "duration_ms",
    }


def test_exception_is_logged_without_its_message(caplog):
    logging.getLogger("letterlock.test").error("operation failed", exc_info=ValueError(PERSONAL_DATA))

    assert find_log_entry(caplog, "letterlock.test")["exception"]["type"] == "builtins.ValueError"
    assert PERSONAL_DATA not in caplog.text


def test_library_record_is_logged_without_its_arguments(caplog):
    logging.getLogger("library").warning("%s refused", PERSONAL_DATA, extra={"data": PERSONAL_DATA})

    assert find_log_entry(caplog, "library")["message"] == "%s refused"
    assert PERSONAL_DATA not in caplog.text
