import smtplib
import ssl

import trustme

from tests.support.deployment import TIMEOUT_SECONDS, Deployment


def test_gateway_offers_starttls_with_the_configured_certificate(tmp_path):
    certificate_authority = trustme.CA()
    certificate = certificate_authority.issue_cert("127.0.0.1")
    certificate_path, key_path = tmp_path / "certificate.pem", tmp_path / "key.pem"
    certificate.cert_chain_pems[0].write_to_path(certificate_path)
    certificate.private_key_pem.write_to_path(key_path)
    client_context = ssl.create_default_context()
    certificate_authority.configure_trust(client_context)

    with Deployment(tmp_path) as deployment:
        gateway = deployment.start_gateway(gateway_tls_certificate_path=certificate_path, gateway_tls_key_path=key_path)
        with smtplib.SMTP("127.0.0.1", gateway.port, "example.com", TIMEOUT_SECONDS) as client:
            client.starttls(context=client_context)
            status_code, _ = client.ehlo()

    assert status_code == 250
