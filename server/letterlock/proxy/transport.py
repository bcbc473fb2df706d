"""One HTTP exchange with an IP address that the caller has already checked."""

from dataclasses import dataclass
from typing import Any, Protocol
from urllib.parse import urlsplit

import requests
from requests.adapters import HTTPAdapter

from letterlock.proxy.errors import ImageTooLargeError, RemoteRequestFailedError
from letterlock.units import KIB, MIB

MAX_RESPONSE_BYTES = 10 * MIB
READ_SIZE_BYTES = 64 * KIB
SOCKET_TIMEOUT_SECONDS = 5
REQUEST_HEADERS = {"User-Agent": "Mozilla/5.0 (compatible; Letterlock)", "Accept": "image/*,*/*;q=0.5"}


@dataclass(frozen=True)
class RemoteRequest:
    """A GET request, or a POST request if it has a `form`."""

    url: str
    ip_address: str
    form: dict[str, str] | None = None


@dataclass(frozen=True)
class RemoteResponse:
    status_code: int
    body: bytes = b""
    location: str | None = None


class HttpTransport(Protocol):
    def send(self, request: RemoteRequest) -> RemoteResponse:
        """Send `request` without following redirects."""


class RequestsTransport:
    """Uses an adapter without a session, so there is no cookie jar, no proxy and no credentials from the environment."""

    def send(self, request: RemoteRequest) -> RemoteResponse:
        method = "GET" if request.form is None else "POST"
        headers = {**REQUEST_HEADERS, "Host": urlsplit(request.url).netloc}
        adapter = _PinnedAddressAdapter(request.ip_address)
        try:
            prepared_request = requests.Request(method, request.url, headers, data=request.form).prepare()
            with adapter.send(prepared_request, stream=True, timeout=SOCKET_TIMEOUT_SECONDS) as response:
                return RemoteResponse(response.status_code, _read_body(response), response.headers.get("Location"))
        except requests.RequestException:
            # The cause names the URL, which must not reach a log.
            raise RemoteRequestFailedError from None
        finally:
            adapter.close()


def _read_body(response: requests.Response) -> bytes:
    body = bytearray()
    for chunk in response.iter_content(READ_SIZE_BYTES):
        body += chunk
        if len(body) > MAX_RESPONSE_BYTES:
            raise ImageTooLargeError
    return bytes(body)


class _PinnedAddressAdapter(HTTPAdapter):
    """Connects to `ip_address` without a second DNS lookup, and verifies TLS against the host name of the URL."""

    def __init__(self, ip_address: str) -> None:
        super().__init__()
        self._ip_address = ip_address

    def build_connection_pool_key_attributes(self, request: requests.PreparedRequest, verify: Any, cert: Any = None) -> Any:
        host_parameters, pool_options = super().build_connection_pool_key_attributes(request, verify, cert)
        return {**host_parameters, "host": self._ip_address}, {**pool_options, "server_hostname": host_parameters["host"]}
