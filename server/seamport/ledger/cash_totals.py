"""Keeps the monthly totals of payments, from which cash balances are read."""

from decimal import Decimal

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session

from seamport.core.decimals import ZERO
from seamport.core.periods import get_period
from seamport.ledger.models import CashTotal, EntryKind, LedgerEntry


def add_to_cash_total(session: Session, payment: LedgerEntry, amount: Decimal) -> None:
    """Add `amount`, which is negative for a void, to the month of `payment`. The row stays locked until commit."""
    in_amount, out_amount = (amount, ZERO) if payment.kind is EntryKind.CASH_IN else (ZERO, amount)
    key = {"company_id": payment.company_id, "currency": payment.currency, "period": get_period(payment.date)}
    sums = {"in_amount": CashTotal.in_amount + in_amount, "out_amount": CashTotal.out_amount + out_amount}
    statement = insert(CashTotal).values(**key, in_amount=in_amount, out_amount=out_amount)
    session.exec(statement.on_conflict_do_update(index_elements=list(key), set_=sums))
