import pytest
import redis

from tests.factories import AccountFactory


def check_username(client, remote_address, **options):
    return client.post(
        "/auth/availability", json={"username": "maya"}, environ_base={"REMOTE_ADDR": remote_address}, **options
    )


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
