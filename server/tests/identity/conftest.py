import pytest


@pytest.fixture(autouse=True)
def _isolate_attempt_counters(reset_rate_limits):
    """Identity tests fail sign-ins on purpose, from one client address."""
