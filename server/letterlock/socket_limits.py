"""Fixed-window rate limits of Socket.IO. Unlike Flask-Limiter's, concurrent uses are counted in one round trip to Redis."""

import logging
from functools import cache

import limits
import redis

from letterlock.batching import Batcher
from letterlock.config import REDIS_CLIENT_OPTIONS
from letterlock.context import get_settings
from letterlock.errors import RateLimitedError
from letterlock.rate_limits import build_rate_limit_key

logger = logging.getLogger(__name__)

# Increments each key, and starts the window of a new one. ARGV holds the windows in seconds.
INCREMENT_COUNTERS = """
    local counts = {}
    for index, key in ipairs(KEYS) do
        counts[index] = redis.call("INCR", key)
        redis.call("EXPIRE", key, ARGV[index], "NX")
    end
    return counts
"""

_parse_limit = cache(limits.parse_many)
_get_redis_client = cache(redis.Redis.from_url)


def enforce_socket_limit(limit: str, identifier: str) -> None:
    """Count one use of `limit` by `identifier`. Nothing is refused during a Redis outage: storing chat needs no Redis."""
    key = f"{get_settings().redis_namespace}:limits:{build_rate_limit_key(identifier)}"
    for window in _parse_limit(limit):
        window_seconds = window.get_expiry()
        if _counter_batcher.process_item((f"{key}/{window_seconds}", window_seconds)) > window.amount:
            raise RateLimitedError


def _increment_counters(counters: list[tuple[str, int]]) -> list[int]:
    """Return the new count of each `(key, window_seconds)`."""
    keys, windows_seconds = zip(*counters, strict=True)
    client = _get_redis_client(get_settings().redis_url, **REDIS_CLIENT_OPTIONS)
    try:
        return list(client.eval(INCREMENT_COUNTERS, len(keys), *keys, *windows_seconds))
    except redis.RedisError:
        logger.exception("rate limit counter is unreachable")
        return [0] * len(counters)


_counter_batcher = Batcher(_increment_counters)
