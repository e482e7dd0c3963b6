from collections.abc import Mapping
from uuid import UUID

from sqlmodel import Session

from seamport.core.actor import Actor
from seamport.core.decimals import ZERO
from seamport.core.records import insert_rows
from seamport.inventory.models import MovementType, StockBalance, StockMovement
from seamport.inventory.valuation import ValuedQuantity, calculate_unit_cost


def post_opening_stock(session: Session, actor: Actor, stock_by_material: Mapping[UUID, ValuedQuantity]) -> None:
    """Post the first movement and the balance of materials that this transaction created."""
    balances, movements = [], []
    today = actor.today
    for material_id, stock in stock_by_material.items():
        unit_cost = calculate_unit_cost(stock.qty, stock.value, default=ZERO)
        balances.append(
            {"material_id": material_id, "on_hand": stock.qty, "stock_value": stock.value, "avg_cost": unit_cost}
        )
        movements.append(
            {
                "material_id": material_id,
                "type": MovementType.RECEIVE,
                "date": today,
                "qty": stock.qty,
                "unit_cost": unit_cost,
                "value": stock.value,
                "on_hand_after": stock.qty,
            }
        )
    insert_rows(session, actor, StockBalance, balances)
    insert_rows(session, actor, StockMovement, movements)
