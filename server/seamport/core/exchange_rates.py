"""Exchange rates, in base currency units per foreign currency unit."""

from decimal import Decimal

from sqlmodel import Session, col

from seamport.core.actor import Actor
from seamport.core.errors import RuleError
from seamport.core.models import UsedExchangeRate
from seamport.core.records import select_records


def get_last_exchange_rates(session: Session, actor: Actor) -> dict[str, Decimal]:
    statement = (
        select_records(actor, UsedExchangeRate)
        .distinct(col(UsedExchangeRate.currency))
        .order_by(col(UsedExchangeRate.currency), col(UsedExchangeRate.used_at).desc())
    )
    return {used.currency: used.rate for used in session.exec(statement)}


def resolve_exchange_rate(session: Session, actor: Actor, currency: str, exchange_rate: Decimal | None) -> Decimal:
    """Return the rate to store on a document in `currency`, and record it as the last one used.

    The base currency always has rate 1. A foreign currency requires `exchange_rate`.
    """
    if currency == actor.base_currency:
        return Decimal(1)
    if exchange_rate is None:
        raise RuleError(
            "exchange_rate_required",
            f"exchangeRate is required for a document in {currency}",
            {"currency": currency},
            field="exchangeRate",
        )
    if get_last_exchange_rates(session, actor).get(currency) != exchange_rate:
        session.add(UsedExchangeRate(company_id=actor.company_id, currency=currency, rate=exchange_rate))
    return exchange_rate
