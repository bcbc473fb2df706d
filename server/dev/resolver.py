"""A DNS resolver that answers from memory."""

from letterlock.gateway.resolver import DnsError

EXAMPLE_SUFFIXES = (".example.com", ".example.org", ".example.net", ".example")
# The proxy refuses the documentation ranges. Only the fake HTTP transport receives this address, and it opens no socket.
EXAMPLE_HOST_ADDRESS = "93.184.215.14"


class FakeResolver:
    """Knows the records that were added to it, and one address for every host under the example domains."""

    def __init__(self) -> None:
        self._records: dict[tuple[str, str], list[str]] = {}
        self._unreachable_names: set[str] = set()

    def add_record(self, name: str, record_type: str, value: str) -> None:
        self._records.setdefault((name, record_type), []).append(value)

    def add_timeout(self, name: str) -> None:
        self._unreachable_names.add(name)

    def resolve(self, name: str, record_type: str) -> list[str]:
        normalized_name = name.lower().rstrip(".")
        if normalized_name in self._unreachable_names:
            raise DnsError(f"{record_type} query timed out")
        is_example_host = record_type == "A" and f".{normalized_name}".endswith(EXAMPLE_SUFFIXES)
        return self._records.get((normalized_name, record_type), [EXAMPLE_HOST_ADDRESS] if is_example_host else [])


def create_development_resolver() -> FakeResolver:
    """Return a resolver under which mail from bank.example fails DMARC."""
    resolver = FakeResolver()
    resolver.add_record("bank.example", "TXT", "v=spf1 -all")
    resolver.add_record("_dmarc.bank.example", "TXT", "v=DMARC1; p=reject")
    return resolver
