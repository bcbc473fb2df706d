import pytest

from dev.http_transport import FakeHttpTransport
from dev.resolver import FakeResolver


class RecordingTransport(FakeHttpTransport):
    """Answers from `responses` by URL, and otherwise with a picture. It opens no socket."""

    def __init__(self):
        self.requests = []
        self.responses = {}

    def send(self, request):
        self.requests.append(request)
        return self.responses.get(request.url) or super().send(request)


@pytest.fixture
def transport(override_services):
    transport = RecordingTransport()
    override_services(http_transport=transport)
    return transport


@pytest.fixture
def resolver(override_services):
    resolver = FakeResolver()
    override_services(resolver=resolver)
    return resolver
