from unittest.mock import Mock

import pytest
import redis

from tests.factories import AccountFactory
from tests.support.clients import HandshakeRefusedError
from tests.support.deployment import wait_until


def check_username(client, remote_address, **options):
    return client.post(
        "/auth/availability", json={"username": "maya"}, environ_base={"REMOTE_ADDR": remote_address}, **options
    )


def send_empty_event(socket, event_name="message:send"):
    """Return the error code, which is `validation_failed` for an event within the limit."""
    return socket.call(event_name, {})["error"]["code"]


@pytest.fixture
def strict_limits(override_settings, settings):
    override_settings(**{name: "1/hour" for name in type(settings).model_fields if name.startswith("rate_limit_")})


pytestmark = pytest.mark.usefixtures("strict_limits")


@pytest.mark.parametrize(
    "path",
    [
        "/auth/signup",
        "/auth/login",
        "/auth/prelogin",
        "/auth/availability",
        "/keys/lookup",
        "/mail/send",
        "/media",
        "/aliases",
    ],
)
def test_route_is_rate_limited(api, path):
    api.post(path, json={})

    assert api.post(path, json={}).json["code"] == "rate_limited"


def test_account_limit_does_not_affect_other_accounts(api, sign_in):
    api.post("/keys/lookup", json={"addresses": []})

    assert sign_in(AccountFactory()).post("/keys/lookup", json={"addresses": []}).status_code == 200


def test_address_limit_does_not_affect_other_addresses(client):
    check_username(client, "192.0.2.1")

    assert check_username(client, "192.0.2.2").status_code == 200


def test_ipv6_network_shares_one_limit(client):
    check_username(client, "2001:db8::1")

    assert check_username(client, "2001:db8::2").status_code == 429


def test_forwarded_header_is_ignored_without_a_trusted_proxy(client):
    check_username(client, "192.0.2.1")

    assert check_username(client, "192.0.2.1", headers={"X-Forwarded-For": "192.0.2.2"}).status_code == 429


def test_redis_key_holds_no_ip_address(client, settings):
    check_username(client, "192.0.2.1")

    [key] = redis.Redis.from_url(settings.redis_url).keys(f"{settings.redis_namespace}:limits*")
    assert b"192.0.2.1" not in key


def test_event_limit_counts_every_socket_of_the_account(connect_socket, account):
    send_empty_event(connect_socket(account))

    assert send_empty_event(connect_socket(account)) == "rate_limited"


def test_event_limit_does_not_affect_other_accounts(connect_socket, account):
    send_empty_event(connect_socket(account))

    assert send_empty_event(connect_socket(AccountFactory())) == "validation_failed"


def test_event_limit_does_not_affect_other_event_names(connect_socket, account):
    socket = connect_socket(account)
    send_empty_event(socket, "typing:changed")

    assert send_empty_event(socket, "message:send") == "validation_failed"


def test_event_is_handled_while_the_counter_is_unreachable(connect_socket, account, monkeypatch):
    monkeypatch.setattr(redis.Redis, "eval", Mock(side_effect=redis.ConnectionError))

    assert send_empty_event(connect_socket(account)) == "validation_failed"


def test_event_limit_ends_with_its_window(connect_socket, account, override_settings):
    override_settings(rate_limit_socket_event="1/second")
    socket = connect_socket(account)
    wait_until(lambda: send_empty_event(socket) == "rate_limited", "the limit is reached")

    assert wait_until(lambda: send_empty_event(socket) == "validation_failed", "the window has ended")


def test_handshake_is_rate_limited(connect_socket, api):
    connect_socket(token=api.token)

    with pytest.raises(HandshakeRefusedError, match="rate_limited"):
        connect_socket(token=api.token)
