import time
from collections.abc import Callable

# Reached only by a failing test, so it can be long enough for a busy machine.
TIMEOUT_S = 60
POLL_INTERVAL_S = 0.01


def wait_until(condition: Callable[[], object]) -> None:
    deadline_s = time.monotonic() + TIMEOUT_S
    while not condition():
        if time.monotonic() > deadline_s:
            raise TimeoutError(f"condition is still false after {TIMEOUT_S} s")
        time.sleep(POLL_INTERVAL_S)
