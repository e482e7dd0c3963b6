"""Fixed-window attempt counters, shared by all workers through the database."""

from datetime import timedelta
from math import ceil

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, delete, update

from seamport.core.clock import get_now
from seamport.core.errors import RateLimitError
from seamport.core.models import RateLimitCounter


def consume_attempt(session: Session, key: str, max_attempts: int, window: timedelta) -> None:
    """Count one attempt for `key`, and raise 429 beyond `max_attempts` in `window`.

    This commits, so that the attempt still counts when the request fails. Call it before any other write.
    """
    now = get_now()
    session.exec(delete(RateLimitCounter).where(col(RateLimitCounter.expires_at) <= now))
    session.commit()
    statement = (
        insert(RateLimitCounter)
        .values(key=key, attempt_count=1, expires_at=now + window)
        .on_conflict_do_update(index_elements=["key"], set_={"attempt_count": RateLimitCounter.attempt_count + 1})
        .returning(col(RateLimitCounter.attempt_count), col(RateLimitCounter.expires_at))
    )
    attempt_count, expires_at = session.exec(statement).one()
    session.commit()
    if attempt_count > max_attempts:
        minutes = ceil((expires_at - now) / timedelta(minutes=1))
        raise RateLimitError(
            "too_many_attempts",
            f"The limit of {max_attempts} attempts is reached; retry in {minutes} minutes",
            {"limit": max_attempts, "minutes": minutes},
        )


def refund_attempt(session: Session, key: str) -> None:
    """Remove one attempt from the count of `key`, for limits that count failures only."""
    session.exec(
        update(RateLimitCounter)
        .where(col(RateLimitCounter.key) == key)
        .values(attempt_count=RateLimitCounter.attempt_count - 1)
    )
