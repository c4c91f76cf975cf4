import pytest

from petalfall.auth.throttle import (
    LOCKOUT_SECONDS,
    MAX_CLIENT_COUNT,
    MAX_FAILURE_COUNT,
    FailureThrottle,
    get_client_key,
)
from petalfall.errors import ThrottledError


def create_locked_throttle(get_time=lambda: 0):
    throttle = FailureThrottle(get_time)
    for _ in range(MAX_FAILURE_COUNT):
        throttle.record_failure("locked")
    return throttle


def is_throttled(throttle, client_key):
    try:
        throttle.check_client(client_key)
    except ThrottledError:
        return True
    return False


@pytest.mark.parametrize(
    ("elapsed_seconds", "expected"), [(LOCKOUT_SECONDS - 1, True), (LOCKOUT_SECONDS, False)]
)
def test_lockout_expires(elapsed_seconds, expected):
    times = [0]
    throttle = create_locked_throttle(lambda: times[-1])
    times.append(elapsed_seconds)
    assert is_throttled(throttle, "locked") is expected


def test_lockout_spares_other_clients():
    assert not is_throttled(create_locked_throttle(), "other")


def test_oldest_client_is_evicted_at_capacity():
    throttle = create_locked_throttle()
    for index in range(MAX_CLIENT_COUNT):
        throttle.record_failure(str(index))
    assert not is_throttled(throttle, "locked")


def test_ipv6_subnet_counts_as_one_client():
    assert get_client_key("2001:db8::1") == get_client_key("2001:db8::2")
    assert get_client_key("2001:db8::1") != get_client_key("2001:db8:0:1::1")


def test_ipv4_mapped_address_counts_as_its_ipv4_client():
    assert get_client_key("::ffff:192.0.2.1") == get_client_key("192.0.2.1") == "192.0.2.1"
