import threading
from concurrent.futures import ThreadPoolExecutor


def run_concurrently(functions):
    """Start all `functions` at the same moment, each on its own thread, and return their results in order."""
    barrier = threading.Barrier(len(functions))

    def run_function(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))
