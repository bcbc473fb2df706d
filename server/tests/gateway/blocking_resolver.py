import threading

from tests.support.clients import TIMEOUT_SECONDS

SLOW_SENDER = "joe@slow.example"


class BlockingResolver:
    """Blocks lookups of slow.example until `released` is set."""

    def __init__(self):
        self.blocked = threading.Event()
        self.released = threading.Event()

    def resolve(self, name, record_type):
        if name == "slow.example":
            self.blocked.set()
            self.released.wait(2 * TIMEOUT_SECONDS)
        return []
