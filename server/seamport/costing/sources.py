"""The rows behind a cost sheet, which only admin and finance may read."""

from typing import Any

from sqlalchemy import Select, func, select
from sqlmodel import Session, col

from seamport.base_data.models import Material, Worker
from seamport.core.actor import Actor
from seamport.core.decimals import ZERO, round_amount
from seamport.core.records import select_records
from seamport.core.rows import fetch_rows
from seamport.costing.cost_items import build_cost_item_reads
from seamport.costing.figures import build_write_off_column
from seamport.costing.models import CostItem
from seamport.costing.schemas import CostSourcesRead, LabourCostRow, MaterialCostRow, WriteOffRow
from seamport.inventory.models import StockMovement
from seamport.ledger.models import PAYMENT_KINDS, LedgerEntry
from seamport.payroll.wages import build_wage_column
from seamport.production.models import ProductionRecord
from seamport.sales_orders.models import SalesOrder


def get_cost_sources(session: Session, actor: Actor, order: SalesOrder) -> CostSourcesRead:
    items = select_records(actor, CostItem).filter_by(order_id=order.id)
    items = items.order_by(col(CostItem.date), col(CostItem.created_at))
    entries = select_records(actor, LedgerEntry).filter_by(order_id=order.id)
    gains = (entry.exchange_gain for entry in session.exec(entries) if entry.kind not in PAYMENT_KINDS)
    return CostSourcesRead(
        materials=_list_material_costs(session, order),
        labour=_list_labour_costs(session, actor, order),
        cost_items=build_cost_item_reads(session, actor, session.exec(items).all()),
        write_offs=_list_write_offs(session, actor, order),
        exchange_gain=round_amount(sum(gains, ZERO), actor.base_currency),
    )


def _list_material_costs(session: Session, order: SalesOrder) -> list[MaterialCostRow]:
    amount = func.sum(-col(StockMovement.value)).label("amount")
    statement: Select[Any] = (
        select(
            col(Material.id).label("material_id"),
            col(Material.code),
            col(Material.name),
            col(Material.unit),
            func.sum(-col(StockMovement.qty)).label("qty"),
            amount,
        )
        .join(StockMovement, col(StockMovement.material_id) == Material.id)
        .where(col(StockMovement.order_id) == order.id)
        .group_by(col(Material.id))
        .order_by(amount.desc(), col(Material.code))
    )
    return [MaterialCostRow.model_validate(row) for row in fetch_rows(session, statement) if row.qty or row.amount]


def _list_labour_costs(session: Session, actor: Actor, order: SalesOrder) -> list[LabourCostRow]:
    statement: Select[Any] = (
        select(
            col(Worker.id).label("worker_id"),
            col(Worker.name).label("worker_name"),
            col(ProductionRecord.process),
            func.sum(ProductionRecord.qty).label("pieces"),
            func.sum(build_wage_column(actor.base_currency)).label("amount"),
        )
        .join(ProductionRecord, col(ProductionRecord.worker_id) == Worker.id)
        .where(col(ProductionRecord.order_id) == order.id, col(ProductionRecord.voided_at).is_(None))
        .group_by(col(Worker.id), col(ProductionRecord.process))
        .order_by(func.min(ProductionRecord.date), col(Worker.name))
    )
    return [LabourCostRow.model_validate(row) for row in fetch_rows(session, statement)]


def _list_write_offs(session: Session, actor: Actor, order: SalesOrder) -> list[WriteOffRow]:
    statement: Select[Any] = (
        select(
            col(LedgerEntry.id).label("entry_id"),
            col(LedgerEntry.entry_no),
            col(LedgerEntry.write_off_reason).label("reason"),
            build_write_off_column(actor.base_currency).label("amount"),
        )
        .where(col(LedgerEntry.order_id) == order.id, col(LedgerEntry.voided_at).is_(None))
        .where(col(LedgerEntry.written_off_amount) > ZERO)
        .order_by(col(LedgerEntry.sequence))
    )
    return [WriteOffRow.model_validate(row) for row in fetch_rows(session, statement)]
