"""Combines SPF, DKIM and DMARC into the decision between Inbox and Spam."""

from dataclasses import dataclass
from typing import Literal

from letterlock.gateway.authentication.dkim import check_dkim
from letterlock.gateway.authentication.dmarc import check_dmarc
from letterlock.gateway.authentication.results import DomainResult, Result
from letterlock.gateway.authentication.spf import check_spf
from letterlock.gateway.resolver import Resolver

SpamReason = Literal["dmarc_failed", "forged_internal_sender"]
MAX_DOMAIN_LENGTH = 253
DKIM_RESULT_PRECEDENCE = (Result.PASS, Result.TEMPERROR, Result.FAIL)


@dataclass(frozen=True)
class SmtpSender:
    client_ip: str
    helo_name: str
    mail_from: str


@dataclass(frozen=True)
class Authentication:
    spf: Result = Result.NONE
    dkim: Result = Result.NONE
    dmarc: Result = Result.NONE
    spam_reason: SpamReason | None = None


def authenticate_sender(
    resolver: Resolver, sender: SmtpSender, message: bytes, author_addresses: list[str], mail_domain: str
) -> Authentication:
    """Check whether `message` comes from the domain of `author_addresses`. A DNS failure is a result, not an error."""
    spf_result = check_spf(resolver, sender.client_ip, sender.mail_from, sender.helo_name)
    dkim_results = check_dkim(resolver, message)
    author_domains = [_get_domain(address) for address in author_addresses if "@" in address]
    if not author_domains:
        dmarc_result = Result.NONE
    elif len(set(author_domains)) > 1:
        # Otherwise DMARC could pass for the second author while the app displays the first.
        dmarc_result = Result.FAIL
    else:
        dmarc_result = check_dmarc(resolver, author_domains[0], spf_result, dkim_results)

    spam_reason: SpamReason | None = None
    claims_mail_domain = any(f".{domain}".endswith(f".{mail_domain}") for domain in author_domains)
    if claims_mail_domain and DomainResult(mail_domain, Result.PASS) not in dkim_results:
        spam_reason = "forged_internal_sender"
    elif dmarc_result is Result.FAIL:
        spam_reason = "dmarc_failed"
    dkim_result = min((check.result for check in dkim_results), key=DKIM_RESULT_PRECEDENCE.index, default=Result.NONE)
    return Authentication(spf_result.result, dkim_result, dmarc_result, spam_reason)


def _get_domain(address: str) -> str:
    domain = address.rpartition("@")[2].strip(". ").lower()[-MAX_DOMAIN_LENGTH:]
    try:
        return domain.encode("idna").decode()
    except UnicodeError:
        return domain
