"""The TOTP lockout, counted in the rate limiter's storage. If that storage is unreachable, its error refuses the attempt."""

import math
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from letterlock.clock import get_current_time
from letterlock.rate_limits import build_rate_limit_key, limiter
from letterlock.security.errors import TotpLockedError, WrongTotpCodeError

MAX_FAILURE_COUNT = 5
LOCKOUT_SECONDS = 15 * 60


@contextmanager
def count_totp_attempt(account_id: UUID) -> Iterator[None]:
    """Guard a block that checks one code. The fifth consecutive `WrongTotpCodeError` starts the lockout."""
    lockout_key = build_rate_limit_key(f"totp-lockout/{account_id}")
    attempts_key = build_rate_limit_key(f"totp-attempts/{account_id}")
    if limiter.storage.get(lockout_key):
        raise _build_locked_error(lockout_key)
    # Counting before the check, atomically, lets no more than MAX_FAILURE_COUNT parallel requests test a code.
    attempt_count = limiter.storage.incr(attempts_key, LOCKOUT_SECONDS)
    if attempt_count > MAX_FAILURE_COUNT:
        raise _build_locked_error(attempts_key)
    try:
        yield
    except WrongTotpCodeError as error:
        if attempt_count < MAX_FAILURE_COUNT:
            raise
        limiter.storage.incr(lockout_key, LOCKOUT_SECONDS)
        raise _build_locked_error(lockout_key) from error
    limiter.storage.clear(attempts_key)


def _build_locked_error(blocking_key: str) -> TotpLockedError:
    seconds_left = limiter.storage.get_expiry(blocking_key) - get_current_time().timestamp()
    return TotpLockedError(details={"retryAfterSeconds": max(1, math.ceil(seconds_left))})
