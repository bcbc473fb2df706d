from contextlib import ExitStack

import pytest
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult
from pydantic import ValidationError

from dev.environment import create_development_settings
from letterlock.gateway.relay_client import submit_message
from tests.gateway.messages import build_part
from tests.gateway.relay_server import RecordingRelay
from tests.support.clients import TIMEOUT_SECONDS
from tests.support.deployment import find_free_port

RECIPIENT = "joe@example.com"
CREDENTIALS = "mail%40letterlock.test:pass%2Fword"

for_each_tls_scheme = pytest.mark.parametrize("scheme", ["smtp", "smtps"])


def submit_to_url(relay_url):
    return submit_message(relay_url, "letterlock.test", "bounce@letterlock.test", [RECIPIENT], build_part())


def authenticate_client(_server, _session, _envelope, _mechanism, credentials):
    return AuthResult(success=tuple(credentials) == (b"mail@letterlock.test", b"pass/word"), handled=False)


class AuthenticatingRelay(RecordingRelay):
    async def handle_MAIL(self, server, session, envelope, address, options):  # noqa: N802
        if not session.authenticated:
            return "530 5.7.0 Authentication required"
        envelope.mail_from = address
        return "250 OK"


@pytest.fixture
def relay():
    return AuthenticatingRelay()


@pytest.fixture
def start_relay(relay, server_tls_context):
    """`start_relay(scheme)` serves `relay` with the TLS mode of `scheme` until the test ends, and returns the port."""
    # aiosmtpd recognizes only STARTTLS as TLS when it decides whether to offer AUTH.
    options = {
        "smtp": {"tls_context": server_tls_context},
        "smtps": {"ssl_context": server_tls_context, "auth_require_tls": False},
    }
    with ExitStack() as stack:

        def start_controller(scheme):
            controller = Controller(
                relay,
                "127.0.0.1",
                find_free_port(),
                server_hostname="relay.example",
                ready_timeout=TIMEOUT_SECONDS,
                authenticator=authenticate_client,
                **options[scheme],
            )
            controller.start()
            stack.callback(controller.stop)
            return controller.port

        yield start_controller


@pytest.fixture
def trusted_certificate(certificate_authority, monkeypatch):
    with certificate_authority.cert_pem.tempfile() as certificate_path:
        monkeypatch.setenv("SSL_CERT_FILE", certificate_path)
        yield


@for_each_tls_scheme
def test_relay_gets_the_mail_after_tls_and_login(relay, start_relay, trusted_certificate, scheme):
    failures = submit_to_url(f"{scheme}://{CREDENTIALS}@127.0.0.1:{start_relay(scheme)}")

    assert (failures, len(relay.envelopes)) == ({}, 1)


@for_each_tls_scheme
def test_untrusted_certificate_is_a_temporary_failure(relay, start_relay, scheme):
    failures = submit_to_url(f"{scheme}://{CREDENTIALS}@127.0.0.1:{start_relay(scheme)}")

    assert (failures[RECIPIENT].is_permanent, relay.envelopes) == (False, [])


@for_each_tls_scheme
def test_certificate_of_another_host_is_a_temporary_failure(relay, start_relay, trusted_certificate, scheme):
    failures = submit_to_url(f"{scheme}://{CREDENTIALS}@localhost:{start_relay(scheme)}")

    assert (failures[RECIPIENT].is_permanent, relay.envelopes) == (False, [])


@pytest.mark.parametrize("user_info", ["", "mail:wrong@"], ids=["missing", "wrong"])
def test_refused_credentials_are_a_temporary_failure(relay, start_relay, trusted_certificate, user_info):
    failures = submit_to_url(f"smtp://{user_info}127.0.0.1:{start_relay('smtp')}")

    assert (failures[RECIPIENT].is_permanent, relay.envelopes) == (False, [])


def test_missing_starttls_is_a_temporary_failure(start_smtp_server):
    relay = RecordingRelay()

    failures = submit_to_url(f"smtp://127.0.0.1:{start_smtp_server(relay)}")

    assert (failures[RECIPIENT].is_permanent, relay.envelopes) == (False, [])


@pytest.mark.parametrize(
    ("relay_url", "expected_message"),
    [
        ("smtp+plain://relay.example", "loopback"),
        ("smtp://mail:pass/word@relay.example", "percent-encoded"),
        ("smtp://relay.example:submission", "port"),
        ("smtp://mail:l%C3%B6sen@relay.example", "ASCII"),
    ],
)
def test_settings_refuse_an_unusable_relay_url(relay_url, expected_message):
    with pytest.raises(ValidationError, match=expected_message):
        create_development_settings(smtp_relay_url=relay_url)
