"""Stock balances, the lock that serialises writes to them, and the low-stock alert."""

from collections.abc import Iterable
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import Session, col, select

from seamport.base_data.models import Material
from seamport.core.actor import Actor, Role
from seamport.core.errors import RuleError
from seamport.core.models import RecordType
from seamport.core.records import get_records
from seamport.core.rows import COMPANY_ID
from seamport.identity.service import list_active_user_ids
from seamport.inventory.models import StockBalance
from seamport.inventory.valuation import ValuedQuantity
from seamport.notifications.models import NotificationKind
from seamport.notifications.service import notify_users

LOW_STOCK_RECIPIENT_ROLES = (Role.ADMIN, Role.BUYER, Role.WAREHOUSE)
SELECT_BALANCES = (
    select(StockBalance)
    .where(StockBalance.company_id == COMPANY_ID, col(StockBalance.material_id).in_(bindparam("material_ids")))
    .execution_options(populate_existing=True)
)


@dataclass(frozen=True)
class StockItem:
    material: Material
    balance: StockBalance

    @property
    def stock(self) -> ValuedQuantity:
        return ValuedQuantity(self.balance.on_hand, self.balance.stock_value)

    @property
    def is_low_stock(self) -> bool:
        return not self.material.archived and self.balance.on_hand < self.material.safety_stock


def load_stock_items(session: Session, actor: Actor, materials: Iterable[Material]) -> dict[UUID, StockItem]:
    """Pair `materials` with their balances. A material without a balance row gets an unsaved one at zero."""
    materials_by_id = {material.id: material for material in materials}
    parameters = {"company_id": actor.company_id, "material_ids": list(materials_by_id)}
    balances = {row.material_id: row for row in session.exec(SELECT_BALANCES, params=parameters)}
    return {
        material_id: StockItem(
            material, balances.get(material_id) or StockBalance(company_id=actor.company_id, material_id=material_id)
        )
        for material_id, material in materials_by_id.items()
    }


def lock_stock_items(session: Session, actor: Actor, material_ids: Iterable[UUID]) -> dict[UUID, StockItem]:
    """Lock the materials in id order and return their balances. The material's row lock guards its balance."""
    items = load_stock_items(session, actor, get_records(session, actor, Material, material_ids, lock=True).values())
    session.add_all(item.balance for item in items.values())
    return items


def lock_stock_item(session: Session, actor: Actor, material_id: UUID) -> StockItem:
    return lock_stock_items(session, actor, [material_id])[material_id]


def validate_in_stock(item: StockItem, qty: Decimal, *, field: str | None = None) -> None:
    if qty > item.balance.on_hand:
        params = {"materialName": item.material.name, "onHand": item.balance.on_hand, "unit": item.material.unit}
        raise RuleError("not_enough_stock", "Not enough stock", params, field=field)


def update_low_stock_alert(session: Session, actor: Actor, item: StockItem, *, can_raise: bool) -> None:
    """Reset the alert of the locked `item` if its stock has recovered; otherwise, with `can_raise`, raise it once."""
    if not item.is_low_stock:
        item.balance.low_stock_alerted = False
    elif can_raise and not item.balance.low_stock_alerted:
        item.balance.low_stock_alerted = True
        notify_users(
            session,
            actor.company_id,
            list_active_user_ids(session, actor.company_id, *LOW_STOCK_RECIPIENT_ROLES),
            kind=NotificationKind.LOW_STOCK,
            code="low_stock",
            params={
                "materialName": item.material.name,
                "onHand": item.balance.on_hand,
                "safetyStock": item.material.safety_stock,
                "unit": item.material.unit,
            },
            ref_type=RecordType.MATERIAL,
            ref_id=item.material.id,
        )


def check_safety_stock(session: Session, actor: Actor, material_id: UUID) -> None:
    """Raise or reset the low-stock alert after the safety stock of `material_id` has changed."""
    update_low_stock_alert(session, actor, lock_stock_item(session, actor, material_id), can_raise=True)
