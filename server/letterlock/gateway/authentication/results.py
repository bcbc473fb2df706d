from dataclasses import dataclass
from enum import StrEnum


class Result(StrEnum):
    """The result names of RFC 8601."""

    PASS = "pass"
    FAIL = "fail"
    SOFTFAIL = "softfail"
    NEUTRAL = "neutral"
    NONE = "none"
    TEMPERROR = "temperror"
    PERMERROR = "permerror"


@dataclass(frozen=True)
class DomainResult:
    domain: str
    result: Result
