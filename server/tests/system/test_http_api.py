import pytest
import redis
from sqlalchemy import create_engine

from letterlock.database import db
from letterlock.http_api import MAX_REQUEST_BYTES
from letterlock.rate_limits import limiter
from letterlock.sync import service as sync_service


def fail_sync_with(monkeypatch, exception):
    def raise_exception(*_args):
        raise exception

    monkeypatch.setattr(sync_service, "get_sync_page", raise_exception)


def test_config_names_the_mail_domain(client):
    assert client.get("/config").json["mailDomain"] == "letterlock.test"


def test_config_names_the_privacy_policy(client, override_settings):
    override_settings(privacy_policy_url="https://example.org/privacy")

    assert client.get("/config").json["privacyPolicyUrl"] == "https://example.org/privacy"


def test_server_is_ready_with_its_backing_services(client):
    assert client.get("/health/ready").json == {"status": "ok"}


def test_server_is_not_ready_without_postgresql(client, monkeypatch, tmp_path):
    with monkeypatch.context() as patch:
        patch.setitem(db.engines, None, create_engine(f"postgresql+psycopg:///letterlock?host={tmp_path}"))

        assert client.get("/health/ready").status_code == 503


def test_server_is_not_ready_without_redis(client, monkeypatch):
    monkeypatch.setattr(limiter.storage, "check", lambda: False)

    assert client.get("/health/ready").status_code == 503


def test_unknown_route_has_the_standard_error_body(client):
    assert client.get("/missing").json == {"code": "not_found", "message": "Not Found", "details": {}}


def test_unexpected_exception_text_is_not_returned(api, monkeypatch):
    fail_sync_with(monkeypatch, ValueError("confidential"))

    response = api.get("/sync")

    assert response.json["code"] == "internal_error"
    assert "confidential" not in response.text


def test_backing_service_failure_is_reported_as_transient(api, monkeypatch):
    fail_sync_with(monkeypatch, redis.ConnectionError())

    assert api.get("/sync").json["code"] == "service_unavailable"


@pytest.mark.parametrize(
    "body",
    [b"{", b"\xff", b"[" * 100_000, rb'{"addresses": ["\ud800"]}'],
    ids=["truncated", "binary", "nested", "surrogate"],
)
def test_malformed_json_is_a_bad_request(api, body):
    assert api.post("/keys/lookup", data=body, content_type="application/json").json["code"] == "bad_request"


def test_oversized_body_is_refused(api):
    assert api.post("/mail/send", data=bytes(MAX_REQUEST_BYTES + 1)).json["code"] == "payload_too_large"


def test_public_routes_accept_only_small_bodies(client):
    assert client.post("/auth/login", data=bytes(20_000)).json["code"] == "payload_too_large"
