import pytest
from pydantic import ValidationError

from dev.environment import create_development_settings
from letterlock.gateway.relay_client import submit_message
from tests.gateway.messages import build_part
from tests.gateway.relay_server import RecordingRelay

RECIPIENT = "joe@example.com"


def submit_with_starttls(port):
    return submit_message(f"smtp://127.0.0.1:{port}", "letterlock.test", "bounce@letterlock.test", [RECIPIENT], build_part())


def test_relay_with_a_trusted_certificate_gets_the_mail(
    start_smtp_server, server_tls_context, certificate_authority, monkeypatch
):
    relay = RecordingRelay()

    with certificate_authority.cert_pem.tempfile() as certificate_path:
        monkeypatch.setenv("SSL_CERT_FILE", certificate_path)
        failures = submit_with_starttls(start_smtp_server(relay, server_tls_context))

    assert (failures, len(relay.envelopes)) == ({}, 1)


def test_untrusted_certificate_is_a_temporary_failure(start_smtp_server, server_tls_context):
    relay = RecordingRelay()

    failures = submit_with_starttls(start_smtp_server(relay, server_tls_context))

    assert (failures[RECIPIENT].is_permanent, relay.envelopes) == (False, [])


def test_missing_starttls_is_a_temporary_failure(start_smtp_server):
    relay = RecordingRelay()

    failures = submit_with_starttls(start_smtp_server(relay))

    assert (failures[RECIPIENT].is_permanent, relay.envelopes) == (False, [])


def test_settings_refuse_a_remote_relay_without_tls():
    with pytest.raises(ValidationError, match="loopback"):
        create_development_settings(smtp_relay_url="smtp+plain://relay.example")
