import re
from functools import cache

from publicsuffixlist import PublicSuffixList

from letterlock.gateway.authentication.results import DomainResult, Result
from letterlock.gateway.resolver import DnsError, Resolver

POLICY_TAG = re.compile(r"(\w+)\s*=\s*([^;\s]*)")


def check_dmarc(
    resolver: Resolver, author_domain: str, spf_result: DomainResult, dkim_results: list[DomainResult]
) -> Result:
    """Check whether SPF or DKIM passed for a domain that aligns with `author_domain` (RFC 7489)."""
    try:
        policy = _fetch_policy(resolver, author_domain) or _fetch_policy(resolver, _get_organizational_domain(author_domain))
    except DnsError:
        return Result.TEMPERROR
    if policy is None:
        return Result.NONE
    checks = [(spf_result, policy.get("aspf")), *((dkim_result, policy.get("adkim")) for dkim_result in dkim_results)]
    aligned_results = {check.result for check, mode in checks if _is_aligned(check.domain, author_domain, mode)}
    if Result.PASS in aligned_results:
        return Result.PASS
    return Result.TEMPERROR if Result.TEMPERROR in aligned_results else Result.FAIL


def _fetch_policy(resolver: Resolver, domain: str) -> dict[str, str] | None:
    policies = (dict(POLICY_TAG.findall(record.lower())) for record in resolver.resolve(f"_dmarc.{domain}", "TXT"))
    return next((policy for policy in policies if policy.get("v") == "dmarc1"), None)


def _is_aligned(domain: str, author_domain: str, alignment_mode: str | None) -> bool:
    if alignment_mode == "s":
        return domain == author_domain
    return _get_organizational_domain(domain) == _get_organizational_domain(author_domain)


def _get_organizational_domain(domain: str) -> str:
    return str(_load_public_suffixes().privatesuffix(domain) or domain)


@cache
def _load_public_suffixes() -> PublicSuffixList:
    return PublicSuffixList()
