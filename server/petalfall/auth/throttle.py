"""Per-client limit on failed passphrase attempts."""

import ipaddress
import math
import time
from collections import OrderedDict
from collections.abc import Callable

from petalfall.errors import ThrottledError

MAX_FAILURE_COUNT = 5
LOCKOUT_SECONDS = 60
MAX_CLIENT_COUNT = 10_000


def get_client_key(host: str) -> str:
    """Return the throttling key of `host`. One IPv6 subscriber controls a whole /64."""
    try:
        address = ipaddress.IPv6Address(host)
    except ValueError:
        return host
    return str(address.ipv4_mapped or ipaddress.IPv6Network((int(address), 64), strict=False))


class FailureThrottle:
    """Locks a client out after `MAX_FAILURE_COUNT` failures, each within a lockout of the last."""

    def __init__(self, get_time: Callable[[], float] = time.monotonic) -> None:
        self._get_time = get_time
        self._failures: OrderedDict[str, tuple[int, float]] = OrderedDict()

    def check_client(self, client_key: str) -> None:
        failure_count, remaining_seconds = self._get_failures(client_key)
        if failure_count >= MAX_FAILURE_COUNT:
            raise ThrottledError(
                "throttled",
                f"{failure_count} wrong passphrases. Retry in {remaining_seconds} s.",
                retry_after_seconds=remaining_seconds,
            )

    def record_failure(self, client_key: str) -> None:
        failure_count, _ = self._get_failures(client_key)
        self._failures[client_key] = (failure_count + 1, self._get_time() + LOCKOUT_SECONDS)
        self._failures.move_to_end(client_key)
        if len(self._failures) > MAX_CLIENT_COUNT:
            self._failures.popitem(last=False)

    def clear_failures(self, client_key: str) -> None:
        self._failures.pop(client_key, None)

    def _get_failures(self, client_key: str) -> tuple[int, int]:
        """Return the failure count and the seconds until it expires."""
        now = self._get_time()
        failure_count, expires_at = self._failures.get(client_key, (0, now))
        return (failure_count, math.ceil(expires_at - now)) if expires_at > now else (0, 0)
