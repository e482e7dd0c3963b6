from sqlmodel import Session, case, col, func, select

from seamport.core.actor import Actor
from seamport.core.decimals import ZERO, round_amount
from seamport.ledger.cash_book import IS_MONEY_IN, IS_PAYMENT, match_month
from seamport.ledger.models import CashCategory, EntryKind, LedgerEntry
from seamport.reports.receivables_ageing import build_ageing_report
from seamport.reports.schemas import FinanceSummary


def build_finance_summary(session: Session, actor: Actor) -> FinanceSummary:
    ageing = build_ageing_report(session, actor)
    zero_amount = round_amount(ZERO, actor.base_currency)
    payable_amount = session.exec(
        select(func.coalesce(func.sum(LedgerEntry.open_base_amount), zero_amount)).where(
            LedgerEntry.company_id == actor.company_id,
            LedgerEntry.kind == EntryKind.PAYABLE,
            LedgerEntry.open_amount > ZERO,
        )
    ).one()
    signed_amount = case((IS_MONEY_IN, col(LedgerEntry.base_amount)), else_=-col(LedgerEntry.base_amount))
    net_cash_amount = session.exec(
        select(func.coalesce(func.sum(signed_amount), zero_amount))
        .where(LedgerEntry.company_id == actor.company_id, IS_PAYMENT, match_month(actor.today))
        .where(col(LedgerEntry.voided_at).is_(None), LedgerEntry.category != CashCategory.OPENING_BALANCE)
    ).one()
    return FinanceSummary(
        receivable_amount=ageing.total_amount,
        overdue_amount=ageing.overdue_amount,
        payable_amount=payable_amount,
        month_net_cash_amount=net_cash_amount,
        buckets=ageing.buckets,
    )
