import time
from collections.abc import Callable
from typing import TypeVar

TIMEOUT_SEC = 90
POLL_INTERVAL_SEC = 0.05

Result = TypeVar("Result")


def wait_until(get_result: Callable[[], Result | None]) -> Result:
    """Return the first truthy result."""
    deadline = time.monotonic() + TIMEOUT_SEC
    while not (result := get_result()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"{get_result} stayed falsy for {TIMEOUT_SEC} s.")
        time.sleep(POLL_INTERVAL_SEC)
    return result
