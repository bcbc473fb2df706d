from typing import Any

import spf

from letterlock.gateway.authentication.results import DomainResult, Result
from letterlock.gateway.resolver import DnsError, Resolver


def check_spf(resolver: Resolver, client_ip: str, mail_from: str, helo_name: str) -> DomainResult:
    """Check whether `client_ip` may send for the domain of `mail_from`, or of `helo_name` if `mail_from` is empty."""
    local_part, _, domain = (mail_from or f"postmaster@{helo_name}").lower().rpartition("@")
    if not domain:
        return DomainResult(domain, Result.NONE)
    # pyspf splits at the first "@", which a quoted local part could use to have another domain checked.
    sender = f"{local_part.replace('@', '')}@{domain}"
    result, _status_code, _explanation = _SpfQuery(resolver, client_ip, sender, helo_name).check()
    return DomainResult(domain, Result(result))


class _SpfQuery(spf.query):  # type: ignore[misc]
    """pyspf takes no resolver argument, but sends every lookup through its `dns` method."""

    def __init__(self, resolver: Resolver, client_ip: str, sender: str, helo_name: str) -> None:
        super().__init__(client_ip, sender, helo_name)
        self._resolver = resolver

    def dns(self, name: str, qtype: str, cnames: Any = None, ignore_void: bool = False) -> list[Any]:
        try:
            records = self._resolver.resolve(name, qtype)
        except DnsError as error:
            raise spf.TempError(str(error)) from error
        if qtype == "TXT":
            return [[record.encode()] for record in records]
        if qtype == "MX":
            return [(int(preference), host.rstrip(".")) for preference, host in map(str.split, records)]
        return [record.rstrip(".") for record in records]
