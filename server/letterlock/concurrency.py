from collections.abc import Callable
from typing import ParamSpec, TypeVar

import gevent

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")


def run_in_thread(function: Callable[Parameters, Result], *args: Parameters.args, **kwargs: Parameters.kwargs) -> Result:
    """Run blocking `function` on a native thread, without an application context, while other greenlets continue.

    gevent prints an exception that escapes `function` before re-raising it, so return expected failures as values.
    """
    return gevent.get_hub().threadpool.apply(function, args, kwargs)
