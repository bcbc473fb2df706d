"""The real transport against loopback servers that the tests start."""

import gzip
import ssl
import threading
from contextlib import ExitStack

import pytest
import trustme
from werkzeug import Request, Response
from werkzeug.serving import make_server

from letterlock.proxy.errors import ImageTooLargeError, RemoteRequestFailedError
from letterlock.proxy.transport import MAX_RESPONSE_BYTES, RemoteRequest, RemoteResponse, RequestsTransport


@pytest.fixture
def received_requests():
    return []


@pytest.fixture
def serve_response(received_requests):
    """`serve_response(response)` returns a URL whose host name does not resolve, and whose port is on loopback."""

    def start_server(response, tls_context=None):
        @Request.application
        def handle_request(request):
            request.get_data()
            received_requests.append(request)
            return response

        server = make_server("127.0.0.1", 0, handle_request, ssl_context=tls_context)
        threading.Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        stack.callback(server.shutdown)
        return f"{'https' if tls_context else 'http'}://images.invalid:{server.port}/"

    with ExitStack() as stack:
        yield start_server


@pytest.fixture
def create_tls_context(monkeypatch):
    """`create_tls_context(host_name)` returns a server context whose certificate requests trusts."""
    authority = trustme.CA()

    def create_context(host_name):
        tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
        authority.issue_cert(host_name).configure_cert(tls_context)
        return tls_context

    with authority.cert_pem.tempfile() as certificate_path:
        monkeypatch.setattr("requests.adapters.DEFAULT_CA_BUNDLE_PATH", certificate_path)
        yield create_context


def send_request(url, form=None):
    return RequestsTransport().send(RemoteRequest(url, "127.0.0.1", form))


def test_request_goes_to_the_given_address_under_the_original_host_name(serve_response, received_requests):
    response = send_request(serve_response(Response("pixels")))

    assert response == RemoteResponse(200, b"pixels")
    assert received_requests[0].host.startswith("images.invalid:")


def test_no_cookie_or_referrer_is_sent(serve_response, received_requests):
    request = RemoteRequest(serve_response(Response(headers={"Set-Cookie": "visitor=7"})), "127.0.0.1")
    transport = RequestsTransport()
    transport.send(request)

    transport.send(request)

    assert set(received_requests[1].headers.keys()) == {"Host", "User-Agent", "Accept", "Accept-Encoding"}


def test_redirect_is_returned_and_not_followed(serve_response):
    url = serve_response(Response(status=302, headers={"Location": "/next"}))

    assert send_request(url) == RemoteResponse(302, location="/next")


def test_form_is_posted(serve_response, received_requests):
    send_request(serve_response(Response()), {"List-Unsubscribe": "One-Click"})

    assert (received_requests[0].method, received_requests[0].get_data()) == ("POST", b"List-Unsubscribe=One-Click")


def test_body_that_decompresses_beyond_the_limit_is_refused(serve_response):
    url = serve_response(Response(gzip.compress(bytes(MAX_RESPONSE_BYTES + 1)), headers={"Content-Encoding": "gzip"}))

    with pytest.raises(ImageTooLargeError):
        send_request(url)


def test_certificate_for_the_host_name_is_accepted(serve_response, create_tls_context):
    assert send_request(serve_response(Response(), create_tls_context("images.invalid"))).status_code == 200


def test_certificate_for_another_name_is_refused(serve_response, create_tls_context):
    with pytest.raises(RemoteRequestFailedError):
        send_request(serve_response(Response(), create_tls_context("127.0.0.1")))
