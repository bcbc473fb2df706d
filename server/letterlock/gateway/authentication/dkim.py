import logging
from base64 import b64decode
from collections.abc import Callable
from functools import cache, partial

import dkim

from letterlock.gateway.authentication.body_hash import compute_body_hash
from letterlock.gateway.authentication.results import DomainResult, Result
from letterlock.gateway.mime.parts import parse_part
from letterlock.gateway.resolver import DnsError, Resolver
from letterlock.units import KIB

MAX_SIGNATURE_COUNT = 10
# dkimpy's time grows with the square of a signature's size, and with that size times the number of fields.
MAX_SIGNATURE_BYTES = 4 * KIB
MAX_FIELD_COUNT = 1000
# Enough for a 4096-bit key. Verification time grows with the cube of the key size.
MAX_KEY_RECORD_LENGTH = 1024

# dkimpy logs the domains of senders.
logging.getLogger("dkimpy").disabled = True


def check_dkim(resolver: Resolver, message: bytes) -> list[DomainResult]:
    """Verify each signature of `message`, because the one that aligns with its author need not be the first."""
    root = parse_part(message, 0, len(message))
    signature_count = min(sum(name.lower() == "dkim-signature" for name, _ in root.fields), MAX_SIGNATURE_COUNT)
    get_body_hash = cache(partial(compute_body_hash, message, root.body_start))
    header = message[: root.body_start]
    return [_verify_signature(resolver, header, get_body_hash, index) for index in range(signature_count)]


def _verify_signature(
    resolver: Resolver, header: bytes, get_body_hash: Callable[[bool], bytes], signature_index: int
) -> DomainResult:
    domain = ""
    try:
        verifier = dkim.DKIM(header)
        if _exceeds_size_limits(verifier.headers, signature_index):
            return DomainResult(domain, Result.FAIL)
        tags, signed_names, signatures = verifier.verify_headerprep(signature_index)
        domain = tags[b"d"].decode().lower()
        # Without its bh= tag, dkimpy verifies the header alone.
        signed_body_hash = b64decode(tags.pop(b"bh"))
        is_header_valid = verifier.verify_sig(tags, signed_names, signatures[signature_index], partial(_fetch_key, resolver))
    except DnsError:
        return DomainResult(domain, Result.TEMPERROR)
    except Exception:
        # Besides DKIMException, dkimpy raises ValueError, KeyError and IndexError for malformed headers and keys.
        return DomainResult(domain, Result.FAIL)
    # The whole body is hashed even with an l= tag, which would otherwise let anyone append to a signed message.
    is_valid = is_header_valid and signed_body_hash == get_body_hash(tags.get(b"c", b"").endswith(b"/relaxed"))
    return DomainResult(domain, Result.PASS if is_valid else Result.FAIL)


def _exceeds_size_limits(fields: list[list[bytes]], signature_index: int) -> bool:
    signatures = [value for name, value in fields if name.lower() == b"dkim-signature"]
    return len(fields) > MAX_FIELD_COUNT or len(signatures[signature_index]) > MAX_SIGNATURE_BYTES


def _fetch_key(resolver: Resolver, name: bytes, timeout: int) -> str | None:
    records = resolver.resolve(name.decode(), "TXT")
    return next((record for record in records if "p=" in record and len(record) <= MAX_KEY_RECORD_LENGTH), None)
