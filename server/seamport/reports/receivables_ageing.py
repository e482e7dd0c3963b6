from collections import defaultdict
from collections.abc import Mapping
from decimal import Decimal
from uuid import UUID

from sqlalchemy import func, select
from sqlmodel import Session, col

from seamport.base_data.models import Party
from seamport.core.actor import Actor
from seamport.core.decimals import ZERO, round_amount
from seamport.core.rows import fetch_rows
from seamport.ledger.ageing import AgeingBucketCode, build_bucket_column
from seamport.ledger.models import EntryKind, LedgerEntry
from seamport.reports.schemas import AgeingBucket, AgeingReport, AgeingRow


def build_ageing_report(session: Session, actor: Actor) -> AgeingReport:
    """Return the open receivables at their booked rates, by bucket and by customer, largest first."""
    entries = (
        select(
            col(LedgerEntry.party_id), col(LedgerEntry.open_base_amount), build_bucket_column(actor.today).label("code")
        )
        .where(col(LedgerEntry.company_id) == actor.company_id, col(LedgerEntry.kind) == EntryKind.RECEIVABLE)
        .where(col(LedgerEntry.open_amount) > ZERO)
        .subquery()
    )
    statement = (
        select(entries.c.party_id, col(Party.name), entries.c.code, func.sum(entries.c.open_base_amount))
        .outerjoin(Party, col(Party.id) == entries.c.party_id)
        .group_by(entries.c.party_id, col(Party.name), entries.c.code)
    )
    zero_amounts = dict.fromkeys(AgeingBucketCode, round_amount(ZERO, actor.base_currency))
    totals = zero_amounts.copy()
    amounts_by_party: dict[tuple[UUID | None, str | None], dict[AgeingBucketCode, Decimal]] = defaultdict(
        zero_amounts.copy
    )
    for party_id, party_name, code, amount in fetch_rows(session, statement):
        amounts_by_party[party_id, party_name][code] = amount
        totals[code] += amount

    rows = [_build_row(party_id, name, amounts) for (party_id, name), amounts in amounts_by_party.items()]
    total = _build_row(None, None, totals)
    return AgeingReport(
        total_amount=total.amount,
        overdue_amount=total.overdue_amount,
        buckets=total.buckets,
        rows=sorted(rows, key=lambda row: (-row.amount, row.party_name or "")),
    )


def _build_row(party_id: UUID | None, party_name: str | None, amounts: Mapping[AgeingBucketCode, Decimal]) -> AgeingRow:
    amount = sum(amounts.values(), ZERO)
    return AgeingRow(
        party_id=party_id,
        party_name=party_name,
        amount=amount,
        overdue_amount=amount - amounts[AgeingBucketCode.NOT_DUE],
        buckets=[AgeingBucket(code=code, amount=bucket_amount) for code, bucket_amount in amounts.items()],
    )
