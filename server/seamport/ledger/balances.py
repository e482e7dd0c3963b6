"""Open amounts by party."""

from typing import Any

from sqlalchemy import Select, func, select
from sqlmodel import Session, col

from seamport.base_data.models import Party
from seamport.core.actor import Actor
from seamport.core.decimals import ZERO, round_amount
from seamport.core.rows import fetch_rows, sum_where
from seamport.core.search import match_search
from seamport.ledger.models import CashCategory, EntryKind, LedgerEntry
from seamport.ledger.schemas import PartyBalance, PartyBalanceList, PartyBalanceQuery

PAYMENT_CATEGORIES = {
    EntryKind.RECEIVABLE: CashCategory.CUSTOMER_PAYMENT,
    EntryKind.PAYABLE: CashCategory.SUPPLIER_PAYMENT,
}


def list_party_balances(session: Session, actor: Actor, query: PartyBalanceQuery) -> PartyBalanceList:
    """Return each party and currency with an open entry or an unallocated payment, largest balance first."""
    is_owed = col(LedgerEntry.kind) == query.kind
    is_overdue = is_owed & (col(LedgerEntry.due_date) < actor.today)
    is_payment = col(LedgerEntry.category) == PAYMENT_CATEGORIES[query.kind]
    open_amount, open_base_amount = col(LedgerEntry.open_amount), col(LedgerEntry.open_base_amount)
    party_base_amount = sum_where(open_base_amount, is_owed).label("open_base_amount")
    statement: Select[Any] = (
        select(
            col(LedgerEntry.party_id),
            col(Party.name).label("party_name"),
            col(LedgerEntry.currency),
            func.count().filter(is_owed).label("entry_count"),
            sum_where(open_amount, is_owed).label("open_amount"),
            sum_where(open_amount, is_overdue).label("overdue_amount"),
            sum_where(open_amount, is_payment).label("unallocated_amount"),
            party_base_amount,
            sum_where(open_base_amount, is_overdue).label("overdue_base_amount"),
        )
        .outerjoin(Party, col(Party.id) == LedgerEntry.party_id)
        .where(col(LedgerEntry.company_id) == actor.company_id, open_amount > ZERO, is_owed | is_payment)
        .where(match_search(query.search, col(Party.name)))
        .group_by(col(LedgerEntry.party_id), col(Party.name), col(LedgerEntry.currency))
        .order_by(party_base_amount.desc(), col(Party.name))
    )
    rows = fetch_rows(session, statement)
    zero_amount = round_amount(ZERO, actor.base_currency)
    return PartyBalanceList(
        items=[PartyBalance.model_validate(row) for row in rows],
        open_base_amount=sum((row.open_base_amount for row in rows), zero_amount),
        overdue_base_amount=sum((row.overdue_base_amount for row in rows), zero_amount),
    )
