"""Combines concurrent calls into one, so that under load they share their round trips and their commit."""

import threading
import time
from collections.abc import Callable, Sequence
from concurrent.futures import Future
from contextlib import suppress
from dataclasses import dataclass, field
from typing import Generic, TypeVar

MAX_BATCH_SIZE = 20
# A batch that waits for a row lock delays the next one by at most this time.
MAX_DELAY_SECONDS = 0.1

Item = TypeVar("Item")
Result = TypeVar("Result")


@dataclass
class Batch(Generic[Item, Result]):
    items: list[Item] = field(default_factory=list)
    is_started: bool = False
    # Resolves to None if the batch fails. Not an Event: gevent's can lose one waiter's wake-up when another times out.
    results: Future[Sequence[Result] | None] = field(default_factory=Future)


class Batcher(Generic[Item, Result]):
    """The items that arrive while one batch runs form the next. On an idle process, an item is processed at once.

    `process_items` returns one result per item. If it raises, each caller repeats it with its own item alone, so an error
    reaches only the caller that caused it. It must therefore be safe to repeat.
    """

    def __init__(self, process_items: Callable[[list[Item]], Sequence[Result]]) -> None:
        self._process_items = process_items
        self._lock = threading.Lock()
        self.latest_batch: Batch[Item, Result] | None = None

    def process_item(self, item: Item) -> Result:
        """Block until `item` is processed. The first caller of a batch processes it, in its own application context."""
        with self._lock:
            previous_batch = batch = self.latest_batch
            if batch is None or batch.is_started or len(batch.items) == MAX_BATCH_SIZE:
                batch = self.latest_batch = Batch()
            index = len(batch.items)
            batch.items.append(item)
        if index == 0:
            if previous_batch:
                with suppress(TimeoutError):
                    previous_batch.results.result(MAX_DELAY_SECONDS)
            # Yields, so that the callers that are ready to run join this batch.
            time.sleep(0)
            self._run_batch(batch)
        results = batch.results.result()
        return self._process_items([item])[0] if results is None else results[index]

    def _run_batch(self, batch: Batch[Item, Result]) -> None:
        with self._lock:
            batch.is_started = True
        results = None
        try:
            results = self._process_items(batch.items)
        except Exception:
            if len(batch.items) == 1:
                raise
        finally:
            batch.results.set_result(results)
