"""Combines concurrent calls into one, so that under load they share their round trips and their commit."""

import threading
import time
from collections.abc import Callable, Sequence
from typing import Generic, TypeVar

MAX_BATCH_SIZE = 20
# A batch that waits for a row lock delays the next one by at most this time.
MAX_DELAY_SECONDS = 0.1

Item = TypeVar("Item")
Result = TypeVar("Result")


class Batch(Generic[Item, Result]):
    def __init__(self) -> None:
        self.items: list[Item] = []
        self.is_started = False
        # Stays None if the batch fails.
        self.results: Sequence[Result] | None = None
        # Held until the batch ends. An Event or a Future would allocate a lock for each waiter.
        self.completion_lock = threading.Lock()
        self.completion_lock.acquire()

    def wait_for_completion(self, timeout_seconds: float = -1) -> None:
        if self.completion_lock.acquire(timeout=timeout_seconds):
            self.completion_lock.release()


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
                previous_batch.wait_for_completion(MAX_DELAY_SECONDS)
            # Yields, so that the callers that are ready to run join this batch.
            time.sleep(0)
            self._run_batch(batch)
        batch.wait_for_completion()
        return self._process_items([item])[0] if batch.results is None else batch.results[index]

    def _run_batch(self, batch: Batch[Item, Result]) -> None:
        with self._lock:
            batch.is_started = True
        try:
            batch.results = self._process_items(batch.items)
        except Exception:
            if len(batch.items) == 1:
                raise
        finally:
            batch.completion_lock.release()
