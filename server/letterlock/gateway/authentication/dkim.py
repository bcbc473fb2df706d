import logging
import re

import dkim

from letterlock.gateway.authentication.results import DomainResult, Result
from letterlock.gateway.mime.parts import parse_part
from letterlock.gateway.resolver import DnsError, Resolver

MAX_SIGNATURE_COUNT = 10
LONG_WHITESPACE_RUN = re.compile(rb"[ \t][ \t]{31,}")
MAX_CANONICALIZATION_STEPS = 10**8

# dkimpy logs the domains of senders.
logging.getLogger("dkimpy").disabled = True


def check_dkim(resolver: Resolver, message: bytes) -> list[DomainResult]:
    """Verify each signature of `message`, because the one that aligns with its author need not be the first."""
    fields = parse_part(message, 0, len(message)).fields
    signature_count = min(sum(name.lower() == "dkim-signature" for name, _ in fields), MAX_SIGNATURE_COUNT)
    if signature_count == 0:
        return []
    # dkimpy's canonicalization takes time quadratic in the length of each run of whitespace.
    if sum(len(run[0]) ** 2 for run in LONG_WHITESPACE_RUN.finditer(message)) > MAX_CANONICALIZATION_STEPS:
        return [DomainResult("", Result.PERMERROR)]
    try:
        verifier = dkim.DKIM(message)
    except (dkim.MessageFormatError, IndexError):
        return [DomainResult("", Result.PERMERROR)]
    return [_verify_signature(resolver, verifier, signature_index) for signature_index in range(signature_count)]


def _verify_signature(resolver: Resolver, verifier: dkim.DKIM, signature_index: int) -> DomainResult:
    def fetch_public_key(name: bytes, timeout: int) -> bytes | None:
        return next((record.encode() for record in resolver.resolve(name.decode(), "TXT") if "p=" in record), None)

    try:
        is_valid = verifier.verify(signature_index, dnsfunc=fetch_public_key)
        # With a body length (the l= tag), anyone can append to a signed message.
        result = Result.PASS if is_valid and b"l" not in verifier.signature_fields else Result.FAIL
    except DnsError:
        result = Result.TEMPERROR
    except Exception:
        # Besides DKIMException, dkimpy raises ValueError, KeyError and IndexError for malformed tags and keys.
        result = Result.FAIL
    return DomainResult(verifier.signature_fields.get(b"d", b"").decode("ascii", "replace").lower(), result)
