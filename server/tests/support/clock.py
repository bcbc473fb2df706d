import time_machine

from letterlock.clock import get_current_time


def advance_time(duration):
    """`with advance_time(duration):` runs the block `duration` in the future."""
    return time_machine.travel(get_current_time() + duration)
