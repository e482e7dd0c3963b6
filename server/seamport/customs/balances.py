"""The balance of each contract line, computed from its entries."""

from collections.abc import Collection
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from sqlmodel import Session, and_, col, func, or_, select

from seamport.customs.models import CustomsAllowance, CustomsEntry, CustomsEntryKind

# A material line is identified by its material id, and a product line by its lower-case style number.
LineKey = UUID | str


def get_line_key(line: CustomsAllowance) -> LineKey:
    return line.material_id or (line.style_no or "").lower()


@dataclass(frozen=True)
class LineBalance:
    allowance: CustomsAllowance
    # The total of all entries, and the part of it that is usage.
    recorded_qty: Decimal
    used_qty: Decimal

    @property
    def remaining_qty(self) -> Decimal:
        return self.allowance.qty - self.recorded_qty


def get_line_balances(session: Session, contract_ids: Collection[UUID]) -> dict[UUID, list[LineBalance]]:
    """Return the balances of each contract in line order, in one query."""
    is_entry_of_line = and_(
        CustomsEntry.contract_id == CustomsAllowance.contract_id,
        col(CustomsEntry.voided_at).is_(None),
        or_(
            CustomsEntry.material_id == CustomsAllowance.material_id,
            func.lower(CustomsEntry.style_no) == func.lower(CustomsAllowance.style_no),
        ),
    )
    total_qty = func.sum(CustomsEntry.qty)
    used_qty = total_qty.filter(col(CustomsEntry.kind) == CustomsEntryKind.USAGE)
    statement = (
        select(CustomsAllowance, func.coalesce(total_qty, 0), func.coalesce(used_qty, 0))
        .outerjoin(CustomsEntry, is_entry_of_line)
        .where(col(CustomsAllowance.contract_id).in_(contract_ids))
        .group_by(col(CustomsAllowance.id))
        .order_by(col(CustomsAllowance.position))
    )
    balances: dict[UUID, list[LineBalance]] = {contract_id: [] for contract_id in contract_ids}
    for allowance, recorded, used in session.exec(statement):
        balances[allowance.contract_id].append(LineBalance(allowance, Decimal(recorded), Decimal(used)))
    return balances


def get_contract_balances(session: Session, contract_id: UUID) -> dict[LineKey, LineBalance]:
    balances = get_line_balances(session, [contract_id])[contract_id]
    return {get_line_key(balance.allowance): balance for balance in balances}
