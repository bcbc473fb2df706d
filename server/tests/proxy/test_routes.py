import gevent.event
import pytest

from dev.resolver import EXAMPLE_HOST_ADDRESS
from letterlock.proxy.guards import MAX_REDIRECT_COUNT
from letterlock.proxy.transport import RemoteRequest, RemoteResponse

IMAGE_URL = "https://example.com/8x8.png"


def fetch_image(api, url=IMAGE_URL):
    return api.get("/proxy", query_string={"url": url})


def test_image_is_fetched_from_the_address_that_was_checked(api, transport):
    response = fetch_image(api)

    assert (response.status_code, response.content_type) == (200, "image/png")
    assert transport.requests == [RemoteRequest(IMAGE_URL, EXAMPLE_HOST_ADDRESS)]


@pytest.mark.parametrize(
    "url",
    [
        "file:///image.png",
        "ftp://example.com/image.png",
        "//example.com/image.png",
        "https://example.com:8443/",
        "https://user:password@example.com/",
        "https://[invalid/",
        "http://127.0.0.1/",
        "http://[::1]/",
    ],
)
def test_url_outside_the_allowed_form_is_refused(api, transport, url):
    assert (fetch_image(api, url).json["code"], transport.requests) == ("url_not_allowed", [])


@pytest.mark.parametrize(
    "address",
    [
        *("0.0.0.0", "127.0.0.1", "10.0.0.1", "172.16.0.1", "192.168.0.1", "169.254.0.1", "100.64.0.1", "224.0.0.1"),
        *("::1", "fd00::1", "fe80::1", "::ffff:10.0.0.1", "64:ff9b::a00:1", "2002:a00:1::"),
    ],
)
def test_host_with_a_non_public_address_is_refused(api, transport, resolver, address):
    resolver.add_record("internal.test", "AAAA" if ":" in address else "A", address)

    assert (fetch_image(api, "https://internal.test/").json["code"], transport.requests) == ("url_not_allowed", [])


def test_relative_redirect_is_followed(api, transport):
    transport.responses["https://example.com/old"] = RemoteResponse(302, location="/8x8.png")

    response = fetch_image(api, "https://example.com/old")

    assert (response.status_code, transport.requests[-1].url) == (200, IMAGE_URL)


def test_redirect_to_a_non_public_address_is_refused(api, transport, resolver):
    resolver.add_record("internal.test", "A", "10.0.0.1")
    transport.responses[IMAGE_URL] = RemoteResponse(302, location="http://internal.test/")

    assert (fetch_image(api).json["code"], len(transport.requests)) == ("url_not_allowed", 1)


def test_redirect_loop_ends_at_the_limit(api, transport):
    transport.responses[IMAGE_URL] = RemoteResponse(302, location=IMAGE_URL)

    assert (fetch_image(api).json["code"], len(transport.requests)) == ("remote_request_failed", MAX_REDIRECT_COUNT + 1)


def test_unresponsive_server_ends_at_the_timeout(api, transport, override_settings, monkeypatch):
    override_settings(proxy_timeout_seconds=0.01)
    monkeypatch.setattr(transport, "send", lambda request: gevent.event.Event().wait())

    assert fetch_image(api).json["code"] == "remote_request_failed"


@pytest.mark.parametrize("url", ["https://example.com/missing.png", "https://unknown.test/", "https://slow.test/"])
def test_remote_failure_is_reported(api, transport, resolver, url):
    resolver.add_timeout("slow.test")

    assert fetch_image(api, url).json["code"] == "remote_request_failed"


def test_svg_is_refused(api, transport):
    transport.responses[IMAGE_URL] = RemoteResponse(200, b'<svg xmlns="http://www.w3.org/2000/svg"/>')

    assert fetch_image(api).json["code"] == "unsupported_image"


def test_unsubscribe_posts_the_one_click_form(api, transport):
    response = api.post("/proxy/unsubscribe", json={"url": "https://example.com/leave?list=7"})

    form = {"List-Unsubscribe": "One-Click"}
    assert response.status_code == 204
    assert transport.requests == [RemoteRequest("https://example.com/leave?list=7", EXAMPLE_HOST_ADDRESS, form)]


@pytest.mark.parametrize("url", ["http://example.com/leave", "https://127.0.0.1/leave"])
def test_unsubscribe_requires_https_and_a_public_address(api, transport, url):
    assert (api.post("/proxy/unsubscribe", json={"url": url}).status_code, transport.requests) == (422, [])


def test_refused_unsubscribe_is_reported(api, transport):
    response = api.post("/proxy/unsubscribe", json={"url": "https://example.com/missing"})

    assert response.json["code"] == "remote_request_failed"
