"""Material readiness: how far issues, stock and purchase orders cover each open sales order."""

from collections.abc import Collection, Iterable
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from sqlmodel import Session

from seamport.base_data.models import MaterialKind
from seamport.core.actor import Actor
from seamport.core.rows import fetch_order_rows
from seamport.purchasing.readiness_queries import SELECT_READINESS, SELECT_SHORTAGES


class Coverage(NamedTuple):
    """One order's requirement, and the sources of its unissued part in the order in which it draws on them."""

    required_qty: Decimal
    stock_qty: Decimal
    placed_qty: Decimal
    unplaced_qty: Decimal
    shortage_qty: Decimal

    @property
    def is_in_house(self) -> bool:
        """Whether issues and stock cover the requirement."""
        return self.is_ordered and not self.placed_qty

    @property
    def is_ordered(self) -> bool:
        """Whether issues, stock and placed purchase orders cover the requirement."""
        return not (self.unplaced_qty or self.shortage_qty)


class MaterialReadiness(NamedTuple):
    """One order's readiness for one material. Buying uses `with_wastage`; milestones and risks `without_wastage`."""

    order_id: UUID
    material_id: UUID
    name: str
    kind: MaterialKind
    unit: str
    # Issues less returns. It may exceed the requirement.
    issued_qty: Decimal
    # The unissued requirement, with wastage, of the orders that draw on the supply before this one.
    prior_demand: Decimal
    with_wastage: Coverage
    without_wastage: Coverage


class Shortage(NamedTuple):
    """The part of one order's requirement without wastage that no source covers."""

    order_id: UUID
    material_id: UUID
    name: str
    kind: MaterialKind
    unit: str
    shortage_qty: Decimal


def calculate_readiness(session: Session, actor: Actor, order_ids: Collection[UUID]) -> list[MaterialReadiness]:
    """Return the readiness of those of `order_ids` that are open, each in BOM order."""
    return [
        MaterialReadiness._make([*columns, Coverage(*with_wastage), Coverage(*without_wastage)])
        for *columns, with_wastage, without_wastage in fetch_order_rows(session, actor, SELECT_READINESS, order_ids)
    ]


def list_shortages(session: Session, actor: Actor, order_ids: Collection[UUID]) -> list[Shortage]:
    """Return `extract_shortages(calculate_readiness(...))` without computing the other figures."""
    return [Shortage._make(row) for row in fetch_order_rows(session, actor, SELECT_SHORTAGES, order_ids)]


def extract_shortages(readiness: Iterable[MaterialReadiness]) -> list[Shortage]:
    return [
        Shortage(row.order_id, row.material_id, row.name, row.kind, row.unit, row.without_wastage.shortage_qty)
        for row in readiness
        if row.without_wastage.shortage_qty
    ]
