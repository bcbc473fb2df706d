import hashlib
from unittest.mock import patch

import dkim
import pytest
from dkim.canonicalization import Relaxed, Simple
from hypothesis import given
from hypothesis import strategies as st

from dev.dkim_key import generate_dkim_key
from dev.resolver import FakeResolver
from letterlock.gateway.authentication import body_hash
from letterlock.gateway.authentication.dkim import MAX_FIELD_COUNT, MAX_SIGNATURE_BYTES
from letterlock.gateway.authentication.results import Result
from letterlock.gateway.authentication.sender import SmtpSender, authenticate_sender
from letterlock.gateway.signing import build_dkim_record, sign_message
from tests.gateway.messages import build_part, parse_bytes

CLIENT_IP = "192.0.2.10"
DKIM_KEY = generate_dkim_key()
SPF_FRAGMENTS = [
    " a:",
    " mx",
    " ptr",
    " exists:",
    " include:",
    " redirect=",
    " exp=",
    " ip6:",
    " -all",
    "/99",
    ".",
    "%{l}",
    "%{p}",
    "%{",
]
MESSAGE = build_part("From: jane@example.com", body="Hello\r\n")


@pytest.fixture
def resolver():
    resolver = FakeResolver()
    resolver.add_record("_dmarc.example.com", "TXT", "v=DMARC1; p=reject")
    for domain in ("example.com", "mail.example.com", "example.org", "letterlock.test"):
        resolver.add_record(f"test._domainkey.{domain}", "TXT", build_dkim_record(DKIM_KEY))
    return resolver


def add_signature(message, domain):
    return sign_message(message, domain, "test", DKIM_KEY)


def authenticate_message(resolver, message=MESSAGE, mail_from="jane@example.com"):
    sender = SmtpSender(CLIENT_IP, "mail.example.com", mail_from)
    author_addresses = [author.address for author in parse_bytes(message).authors]
    return authenticate_sender(resolver, sender, message, author_addresses, "letterlock.test")


@pytest.mark.parametrize(
    ("record", "expected_result"),
    [
        (f"v=spf1 ip4:{CLIENT_IP} -all", "pass"),
        ("v=spf1 mx -all", "pass"),
        ("v=spf1 include:example.org -all", "pass"),
        ("v=spf1 -all", "fail"),
        ("v=spf1 ~all", "softfail"),
        ("v=spf1 include:example.com -all", "permerror"),
        ("v=spf1 \ufffd", "permerror"),
        ("unrelated", "none"),
    ],
)
def test_spf_record_is_evaluated(resolver, record, expected_result):
    resolver.add_record("example.com", "TXT", record)
    resolver.add_record("example.com", "MX", "10 mail.example.com.")
    resolver.add_record("mail.example.com", "A", CLIENT_IP)
    resolver.add_record("example.org", "TXT", "v=spf1 a:mail.example.com")

    assert authenticate_message(resolver).spf == expected_result


@given(st.text('aö@."%{} '), st.lists(st.sampled_from(SPF_FRAGMENTS), max_size=6).map("".join))
def test_any_sender_and_spf_record_yield_a_result(local_part, mechanisms):
    resolver = FakeResolver()
    resolver.add_record("example.com", "TXT", f"v=spf1 {mechanisms}")

    assert authenticate_message(resolver, mail_from=f"{local_part}@example.com").spf in list(Result)


def test_spf_of_a_bounce_uses_the_helo_name(resolver):
    resolver.add_record("mail.example.com", "TXT", "v=spf1 +all")

    assert authenticate_message(resolver, mail_from="").spf == "pass"


def test_aligned_spf_passes_dmarc(resolver):
    resolver.add_record("example.com", "TXT", "v=spf1 +all")

    assert authenticate_message(resolver).dmarc == "pass"


def test_spf_and_dkim_of_another_domain_fail_dmarc(resolver):
    resolver.add_record("example.org", "TXT", "v=spf1 +all")

    result = authenticate_message(resolver, add_signature(MESSAGE, "example.org"), mail_from="eve@example.org")

    assert (result.spf, result.dkim, result.dmarc, result.spam_reason) == ("pass", "pass", "fail", "dmarc_failed")


def test_aligned_signature_passes_dmarc_when_it_is_not_the_first(resolver):
    message = add_signature(add_signature(MESSAGE, "example.com"), "example.org")

    assert authenticate_message(resolver, message).dmarc == "pass"


def test_subdomain_aligns_by_default(resolver):
    assert authenticate_message(resolver, add_signature(MESSAGE, "mail.example.com")).dmarc == "pass"


def test_parent_domain_does_not_align_under_a_strict_policy(resolver):
    resolver.add_record("_dmarc.mail.example.com", "TXT", "v=DMARC1; p=reject; adkim=s")
    message = add_signature(build_part("From: jane@mail.example.com"), "example.com")

    assert authenticate_message(resolver, message).dmarc == "fail"


def test_subdomain_inherits_the_policy_of_its_organizational_domain(resolver):
    assert authenticate_message(resolver, build_part("From: jane@news.example.com")).dmarc == "fail"


def test_changed_body_fails_dkim(resolver):
    assert authenticate_message(resolver, add_signature(MESSAGE, "example.com") + b"Pay me\r\n").dkim == "fail"


def test_text_appended_after_a_signed_body_length_fails_dkim(resolver):
    signature = dkim.sign(MESSAGE, b"test", b"example.com", DKIM_KEY, length=True)

    assert authenticate_message(resolver, signature + MESSAGE + b"Pay me\r\n").dkim == "fail"


def test_malformed_signature_does_not_hide_a_valid_one(resolver):
    message = b"DKIM-Signature: v=1; a=; ;;\r\n" + add_signature(MESSAGE, "example.com")

    assert authenticate_message(resolver, message).dkim == "pass"


def test_oversized_signature_fails_dkim(resolver):
    signature = dkim.sign(MESSAGE, b"test", b"example.com", DKIM_KEY, include_headers=["from"] * (MAX_SIGNATURE_BYTES // 4))

    assert authenticate_message(resolver, signature + MESSAGE).dkim == "fail"


@pytest.mark.parametrize(("field_count", "expected_result"), [(MAX_FIELD_COUNT, "pass"), (MAX_FIELD_COUNT + 1, "fail")])
def test_dkim_is_verified_up_to_the_field_limit(resolver, field_count, expected_result):
    message = b"X-Trace: 1\r\n" * (field_count - 2) + add_signature(MESSAGE, "example.com")

    assert authenticate_message(resolver, message).dkim == expected_result


def test_changed_header_fails_dkim(resolver):
    assert authenticate_message(resolver, add_signature(MESSAGE, "example.com").replace(b"jane@", b"june@")).dkim == "fail"


def test_relaxed_signature_tolerates_a_huge_run_of_whitespace(resolver):
    signature = dkim.sign(MESSAGE, b"test", b"example.com", DKIM_KEY, canonicalize=(b"relaxed", b"relaxed"))

    assert authenticate_message(resolver, signature + MESSAGE + b" " * 2**20 + b"\r\n").dkim == "pass"


@given(st.lists(st.text("a \t", max_size=5), max_size=8), st.booleans(), st.integers(0, 20))
def test_body_hash_equals_that_of_dkimpy_for_any_block_size(lines, is_relaxed, block_size):
    body = "".join(f"{line}\r\n" for line in lines).encode()

    with patch.object(body_hash, "BLOCK_SIZE_BYTES", block_size):
        digest = body_hash.compute_body_hash(body, 0, is_relaxed)

    assert digest == hashlib.sha256((Relaxed if is_relaxed else Simple).canonicalize_body(body)).digest()


def test_domain_without_a_policy_is_not_spam(resolver):
    result = authenticate_message(resolver, build_part("From: joe@example.org"))

    assert (result.dmarc, result.spam_reason) == ("none", None)


def test_authors_in_several_domains_fail_dmarc(resolver):
    message = build_part("From: eve@example.org", "From: jane@example.com")

    assert authenticate_message(resolver, message).spam_reason == "dmarc_failed"


@pytest.mark.parametrize("name", ["example.com", "test._domainkey.example.com", "_dmarc.example.com"])
def test_dns_timeout_does_not_make_mail_spam(resolver, name):
    resolver.add_timeout(name)

    result = authenticate_message(resolver, add_signature(MESSAGE, "example.com") + b"Changed\r\n")

    assert (result.dmarc, result.spam_reason) == ("temperror", None)


@pytest.mark.parametrize("domain", ["letterlock.test", "LetterLock.Test.", "help.letterlock.test", "ｌetterlock.test"])
def test_our_domain_without_our_signature_is_forged(resolver, domain):
    message = add_signature(build_part(f"From: support@{domain}"), "example.org")

    assert authenticate_message(resolver, message).spam_reason == "forged_internal_sender"


def test_our_domain_with_our_signature_is_not_spam(resolver):
    message = add_signature(build_part("From: jane@letterlock.test"), "letterlock.test")

    assert authenticate_message(resolver, message).spam_reason is None
