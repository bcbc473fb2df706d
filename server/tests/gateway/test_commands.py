import dns.zone

from letterlock.gateway.signing import build_dkim_record


def print_zone(app, *options):
    output = app.test_cli_runner().invoke(args=["dns-records", *options]).output
    return dns.zone.from_text(f"$TTL 3600\n{output}", "letterlock.test", check_origin=False)


def read_txt_record(zone, name):
    return b"".join(zone.find_rdataset(name, "TXT")[0].strings).decode()


def test_printed_records_form_a_zone(app, app_context, settings):
    zone = print_zone(app, "--spf", "include:relay.example")

    assert zone.find_rdataset("@", "MX")[0].to_text() == "10 mx"
    assert read_txt_record(zone, "@") == "v=spf1 include:relay.example -all"
    assert read_txt_record(zone, "letterlock._domainkey") == build_dkim_record(settings.dkim_key_path.read_bytes())
    assert read_txt_record(zone, "_dmarc").startswith("v=DMARC1; p=reject")
