import dns.zone
import pytest

from letterlock.gateway.signing import build_dkim_record


@pytest.fixture
def zone(app, app_context):
    output = app.test_cli_runner().invoke(args=["dns-records", "--spf", "include:relay.example"]).output
    return dns.zone.from_text(f"$TTL 3600\n{output}", "letterlock.test", check_origin=False)


def read_txt_record(zone, name):
    return b"".join(zone.find_rdataset(name, "TXT")[0].strings).decode()


def test_mx_record_names_the_gateway(zone):
    assert zone.find_rdataset("@", "MX")[0].to_text() == "10 mx"


def test_spf_record_has_the_given_mechanisms(zone):
    assert read_txt_record(zone, "@") == "v=spf1 include:relay.example -all"


def test_dkim_record_publishes_the_signing_key(zone, settings):
    assert read_txt_record(zone, "letterlock._domainkey") == build_dkim_record(settings.dkim_key_path.read_bytes())


def test_dmarc_record_has_a_reject_policy(zone):
    assert read_txt_record(zone, "_dmarc").startswith("v=DMARC1; p=reject")
