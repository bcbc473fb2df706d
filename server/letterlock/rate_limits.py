"""Rate limits in Redis. Keys are keyed hashes that expire with their window, so no IP address is stored."""

import ipaddress
from collections.abc import Callable

from flask import Flask, request
from flask_limiter import Limiter, RouteLimit

from letterlock.accounts.authentication import get_caller
from letterlock.config import REDIS_CLIENT_OPTIONS, Settings
from letterlock.context import get_settings
from letterlock.server_keys import compute_keyed_hash

# One subscriber controls a whole IPv6 network of this size.
IPV6_PREFIX_LENGTH = 64

LimitSelector = Callable[[Settings], str]


def build_rate_limit_key(identifier: str) -> str:
    return compute_keyed_hash("rate-limit", identifier).hex()


def _get_client_network() -> str:
    remote_address = request.remote_addr or ""
    try:
        address = ipaddress.IPv6Address(remote_address)
    except ipaddress.AddressValueError:
        return remote_address
    return str(address.ipv4_mapped or ipaddress.IPv6Network((address, IPV6_PREFIX_LENGTH), strict=False))


limiter = Limiter(key_func=lambda: build_rate_limit_key(_get_client_network()))


def init_rate_limits(app: Flask, settings: Settings) -> None:
    app.config["RATELIMIT_STORAGE_URI"] = settings.redis_url
    app.config["RATELIMIT_STORAGE_OPTIONS"] = {"key_prefix": f"{settings.redis_namespace}:limits", **REDIS_CLIENT_OPTIONS}
    limiter.init_app(app)


def limit_by_ip(select_limit: LimitSelector) -> RouteLimit:
    return limiter.limit(lambda: select_limit(get_settings()))


def limit_by_account(select_limit: LimitSelector) -> RouteLimit:
    return limiter.limit(
        lambda: select_limit(get_settings()), key_func=lambda: build_rate_limit_key(str(get_caller().account_id))
    )
