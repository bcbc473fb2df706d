import threading
from concurrent.futures import ThreadPoolExecutor

import pytest

from letterlock import batching
from letterlock.batching import Batcher
from tests.support.clients import TIMEOUT_SECONDS
from tests.support.deployment import wait_until

BLOCKING_NUMBER = 1


class Inverter:
    """Computes reciprocals in batches. The batch of `BLOCKING_NUMBER` runs until `released` is set."""

    def __init__(self, executor):
        self.batches = []
        self.released = threading.Event()
        self._batcher = Batcher(self._invert_numbers)
        self._executor = executor

    def submit_number(self, number):
        """Return a future, once `number` has joined a batch."""
        future = self._executor.submit(self._batcher.process_item, number)
        wait_until(lambda: self._batcher.latest_batch and number in self._batcher.latest_batch.items, "it is in a batch")
        return future

    def _invert_numbers(self, numbers):
        self.batches.append(numbers)
        if numbers == [BLOCKING_NUMBER]:
            self.released.wait()
        return [1 / number for number in numbers]


@pytest.fixture
def blocked_inverter(monkeypatch):
    monkeypatch.setattr(batching, "MAX_DELAY_SECONDS", threading.TIMEOUT_MAX)
    with ThreadPoolExecutor(max_workers=4) as executor:
        inverter = Inverter(executor)
        inverter.submit_number(BLOCKING_NUMBER)
        wait_until(lambda: inverter.batches, "the first batch runs")
        yield inverter
        inverter.released.set()


def test_items_that_arrive_during_a_batch_form_the_next_one(blocked_inverter):
    futures = [blocked_inverter.submit_number(number) for number in (2, 4)]

    blocked_inverter.released.set()

    assert [future.result() for future in futures] == [0.5, 0.25]
    assert blocked_inverter.batches == [[BLOCKING_NUMBER], [2, 4]]


def test_error_reaches_only_the_caller_that_caused_it(blocked_inverter):
    first, invalid, last = (blocked_inverter.submit_number(number) for number in (2, 0, 4))

    blocked_inverter.released.set()

    assert (first.result(), last.result()) == (0.5, 0.25)
    assert isinstance(invalid.exception(), ZeroDivisionError)


def test_batch_size_is_limited(blocked_inverter, monkeypatch):
    monkeypatch.setattr(batching, "MAX_BATCH_SIZE", 2)
    *_, last = [blocked_inverter.submit_number(number) for number in (2, 3, 4)]

    blocked_inverter.released.set()
    last.result()

    assert blocked_inverter.batches == [[BLOCKING_NUMBER], [2, 3], [4]]


def test_blocked_batch_does_not_block_the_next_one(blocked_inverter, monkeypatch):
    monkeypatch.setattr(batching, "MAX_DELAY_SECONDS", 0.01)

    future = blocked_inverter.submit_number(2)

    assert future.result(TIMEOUT_SECONDS) == 0.5
