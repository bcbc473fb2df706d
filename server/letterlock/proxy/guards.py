"""Requests to URLs that strangers chose: every hop must be a public address, within limits on redirects and time."""

from ipaddress import IPv4Address, IPv6Address, ip_address, ip_network
from urllib.parse import urljoin

import gevent
from urllib3.util import Url, parse_url

from letterlock.gateway.resolver import DnsError, Resolver
from letterlock.proxy.errors import RemoteRequestFailedError, UrlNotAllowedError
from letterlock.proxy.transport import HttpTransport, RemoteRequest, RemoteResponse

MAX_REDIRECT_COUNT = 5
DEFAULT_PORTS = {"http": 80, "https": 443}
GLOBAL_UNICAST_IPV6 = ip_network("2000::/3")
# Relay, tunnel and documentation ranges that `is_global` accepts in some Python versions.
SPECIAL_PURPOSE_NETWORKS = [ip_network(prefix) for prefix in ("192.0.0.0/24", "192.88.99.0/24", "2002::/16", "3fff::/20")]


class GuardedClient:
    def __init__(self, resolver: Resolver, transport: HttpTransport, timeout_seconds: float) -> None:
        self._resolver = resolver
        self._transport = transport
        self._timeout_seconds = timeout_seconds

    def fetch_body(self, url: str) -> bytes:
        # A socket timeout alone would let a server hold the request by sending one byte at a time.
        with gevent.Timeout(self._timeout_seconds, RemoteRequestFailedError):
            for _ in range(MAX_REDIRECT_COUNT + 1):
                response = self._send_request(url)
                if response.status_code == 200:
                    return response.body
                if not (300 <= response.status_code < 400 and response.location):
                    break
                url = _resolve_location(url, response.location)
        raise RemoteRequestFailedError

    def post_form(self, url: str, form: dict[str, str]) -> None:
        """Send `form` once. A redirect counts as success and is not followed."""
        with gevent.Timeout(self._timeout_seconds, RemoteRequestFailedError):
            if self._send_request(url, form).status_code >= 400:
                raise RemoteRequestFailedError

    def _send_request(self, url: str, form: dict[str, str] | None = None) -> RemoteResponse:
        normalized_url, host = _normalize_url(url)
        addresses = self._resolve_host(host)
        if not all(map(is_public_address, addresses)):
            raise UrlNotAllowedError
        return self._transport.send(RemoteRequest(normalized_url, str(addresses[0]), form))

    def _resolve_host(self, host: str) -> list[IPv4Address | IPv6Address]:
        try:
            return [ip_address(host.strip("[]"))]
        except ValueError:
            return [ip_address(record) for record in self._fetch_address_records(host)]

    def _fetch_address_records(self, host: str) -> list[str]:
        try:
            records = self._resolver.resolve(host, "A") or self._resolver.resolve(host, "AAAA")
        except DnsError as error:
            raise RemoteRequestFailedError from error
        if not records:
            raise RemoteRequestFailedError
        return records


def is_public_address(address: IPv4Address | IPv6Address) -> bool:
    if address.version == 6 and address not in GLOBAL_UNICAST_IPV6:
        return False
    is_special_purpose = any(address in network for network in SPECIAL_PURPOSE_NETWORKS)
    return address.is_global and not address.is_multicast and not is_special_purpose


def _normalize_url(url: str) -> tuple[str, str]:
    """Return `url` without port and fragment, and its host."""
    try:
        parts = parse_url(url)
    except ValueError:
        raise UrlNotAllowedError from None
    if parts.scheme not in DEFAULT_PORTS or not parts.host or parts.auth:
        raise UrlNotAllowedError
    if parts.port not in (None, DEFAULT_PORTS[parts.scheme]):
        raise UrlNotAllowedError
    return Url(parts.scheme, host=parts.host, path=parts.path, query=parts.query).url, parts.host


def _resolve_location(url: str, location: str) -> str:
    try:
        return urljoin(url, location)
    except ValueError:
        raise UrlNotAllowedError from None
