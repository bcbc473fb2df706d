from functools import cached_property
from typing import Protocol

import dns.exception
import dns.name
import dns.resolver
from dns.rdata import Rdata
from dns.rdtypes.txtbase import TXTBase

QUERY_TIMEOUT_SECONDS = 4


class DnsError(Exception):
    """A query timed out or no server answered, so it is unknown whether the record exists."""


class Resolver(Protocol):
    def resolve(self, name: str, record_type: str) -> list[str]:
        """Return the records in zone file notation (TXT unquoted and joined), or raise DnsError."""


class SystemResolver:
    """Queries the name servers of the host, with a cache that honours TTLs."""

    @cached_property
    def _resolver(self) -> dns.resolver.Resolver:
        resolver = dns.resolver.Resolver()
        resolver.cache = dns.resolver.LRUCache(max_size=10_000)
        return resolver

    def resolve(self, name: str, record_type: str) -> list[str]:
        try:
            absolute_name = dns.name.from_text(name)
        except dns.exception.DNSException:
            return []
        try:
            answer = self._resolver.resolve(absolute_name, record_type, lifetime=QUERY_TIMEOUT_SECONDS)
        except (dns.resolver.NXDOMAIN, dns.resolver.NoAnswer):
            return []
        except dns.exception.DNSException as error:
            raise DnsError(f"{record_type} query failed with {type(error).__name__}") from None
        return [_format_record(record) for record in answer]


def _format_record(record: Rdata) -> str:
    return b"".join(record.strings).decode("ascii", "replace") if isinstance(record, TXTBase) else record.to_text()
