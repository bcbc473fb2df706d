from bisect import bisect_right
from collections.abc import Callable, Sequence
from itertools import accumulate
from typing import TypeVar

from letterlock.units import MIB

MAX_PAGE_BYTES = 2 * MIB

Item = TypeVar("Item")


def take_page(candidates: Sequence[Item], max_count: int, get_size_bytes: Callable[[Item], int]) -> Sequence[Item]:
    """Return the longest prefix within `max_count` and `MAX_PAGE_BYTES`. An oversized first item is a page by itself."""
    cumulative_sizes = list(accumulate(map(get_size_bytes, candidates[:max_count])))
    return candidates[: max(1, bisect_right(cumulative_sizes, MAX_PAGE_BYTES))]
