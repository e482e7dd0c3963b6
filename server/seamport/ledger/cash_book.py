"""Payments with a running balance per currency. A bank charge never reaches the account, so it is not in it."""

import datetime as dt
from collections.abc import Sequence
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ColumnElement, case, func, select
from sqlmodel import Session, col

from seamport.core.actor import Actor
from seamport.core.decimals import ZERO
from seamport.core.pagination import Page, paginate
from seamport.core.periods import get_period, get_period_range
from seamport.core.records import select_records
from seamport.core.rows import fetch_rows, match_ids, match_members, sum_where
from seamport.ledger.models import PAYMENT_KINDS, CashTotal, EntryKind, LedgerEntry
from seamport.ledger.reads import build_entry_rows, match_entry_search
from seamport.ledger.schemas import CashBalance, CashBalanceList, CashBookQuery, CashBookRow

IS_PAYMENT = match_members(col(LedgerEntry.kind), PAYMENT_KINDS)
IS_MONEY_IN = col(LedgerEntry.kind) == EntryKind.CASH_IN
SIGNED_AMOUNT = case(
    (col(LedgerEntry.voided_at).is_not(None), ZERO),
    (IS_MONEY_IN, col(LedgerEntry.amount)),
    else_=-col(LedgerEntry.amount),
)
NET_TOTAL = col(CashTotal.in_amount) - col(CashTotal.out_amount)
SORT_COLUMNS = (col(LedgerEntry.date), col(LedgerEntry.sequence))


def list_cash_book(session: Session, actor: Actor, query: CashBookQuery) -> Page[CashBookRow]:
    statement = (
        select_records(actor, LedgerEntry)
        .filter_by(**query.model_dump(include={"currency", "kind", "category"}, exclude_none=True))
        .where(IS_PAYMENT, match_entry_search(session, actor, query.search))
    )
    payments, next_cursor = paginate(session, statement, query, SORT_COLUMNS, descending=True)
    balances = _get_running_balances(session, actor, query.currency, payments) if payments else {}
    items = [CashBookRow.from_row(row, balance=balances[row.id]) for row in build_entry_rows(session, actor, payments)]
    return Page(items=items, next_cursor=next_cursor)


def list_cash_balances(session: Session, actor: Actor) -> CashBalanceList:
    """Return the balance of the base currency, then of each other currency that has a payment."""
    is_this_month = col(CashTotal.period) == get_period(actor.today)
    statement = (
        select(
            col(CashTotal.currency),
            func.sum(NET_TOTAL).label("balance"),
            sum_where(col(CashTotal.in_amount), is_this_month).label("month_in_amount"),
            sum_where(col(CashTotal.out_amount), is_this_month).label("month_out_amount"),
        )
        .where(col(CashTotal.company_id) == actor.company_id)
        .group_by(col(CashTotal.currency))
        .order_by(col(CashTotal.currency))
    )
    base_balance = CashBalance(currency=actor.base_currency, balance=ZERO, month_in_amount=ZERO, month_out_amount=ZERO)
    balances = {row.currency: CashBalance.model_validate(row) for row in fetch_rows(session, statement)}
    return CashBalanceList(items=[balances.pop(actor.base_currency, base_balance), *balances.values()])


def match_month(date: dt.date) -> ColumnElement[bool]:
    return col(LedgerEntry.date).between(*get_period_range(get_period(date)))


def _get_running_balances(
    session: Session, actor: Actor, currency: str, payments: Sequence[LedgerEntry]
) -> dict[UUID, Decimal]:
    """Return the balance after each of `payments`, which are sorted newest first."""
    first_period = get_period(payments[-1].date)
    first_day, _ = get_period_range(first_period)
    opening_balance = (
        select(func.coalesce(func.sum(NET_TOTAL), ZERO))
        .where(col(CashTotal.company_id) == actor.company_id, col(CashTotal.currency) == currency)
        .where(col(CashTotal.period) < first_period)
        .scalar_subquery()
    )
    balance = opening_balance + func.sum(SIGNED_AMOUNT).over(order_by=SORT_COLUMNS)
    balances = (
        select(col(LedgerEntry.id), balance.label("balance"))
        .where(col(LedgerEntry.company_id) == actor.company_id, col(LedgerEntry.currency) == currency, IS_PAYMENT)
        .where(col(LedgerEntry.date).between(first_day, payments[0].date))
        .subquery()
    )
    statement = select(balances).where(match_ids(balances.c.id, (payment.id for payment in payments)))
    return {row.id: row.balance for row in fetch_rows(session, statement)}
