from functools import partial

from sqlmodel import Session

from seamport.base_data.models import MaterialKind
from seamport.core.actor import Actor, Language
from seamport.core.spreadsheets import CellFormat, SheetColumn, SheetValue
from seamport.core.units import CHINESE_UNITS
from seamport.exports.tables import (
    ExportTable,
    build_amount_column,
    iterate_pages,
    select_translation,
    validate_row_count,
)
from seamport.inventory.schemas import StockItemRead, StockQuery
from seamport.inventory.stock_reads import count_stock_items, list_stock
from seamport.reports.schemas import StockValueRow
from seamport.reports.stock_value import build_stock_value_report

MAX_MATERIALS = 20_000
KIND_NAMES = {MaterialKind.FABRIC: ("Fabric", "面料"), MaterialKind.TRIM: ("Trim", "辅料")}


def build_stock_table(session: Session, actor: Actor, query: StockQuery) -> ExportTable:
    validate_row_count(count_stock_items(session, actor, query), MAX_MATERIALS)
    columns = [
        *_build_columns(actor.base_currency),
        SheetColumn("On order", "在途", CellFormat.NUMBER),
        SheetColumn("Safety stock", "安全库存", CellFormat.NUMBER),
    ]
    rows = (
        [*_build_cells(item, actor.language), item.on_order, item.safety_stock]
        for items in iterate_pages(partial(list_stock, session, actor), query)
        for item in items
    )
    return ExportTable(columns, rows)


def build_stock_value_table(session: Session, actor: Actor) -> ExportTable:
    rows = [_build_cells(row, actor.language) for row in build_stock_value_report(session, actor).rows]
    return ExportTable(_build_columns(actor.base_currency), rows)


def _build_columns(currency: str) -> list[SheetColumn]:
    return [
        SheetColumn("Code", "编码"),
        SheetColumn("Name", "名称"),
        SheetColumn("Kind", "类别"),
        SheetColumn("Unit", "单位"),
        SheetColumn("On hand", "库存", CellFormat.NUMBER),
        SheetColumn(f"Average cost ({currency})", f"平均成本（{currency}）", CellFormat.NUMBER),
        build_amount_column("Value", "库存金额", currency),
    ]


def _build_cells(item: StockItemRead | StockValueRow, language: Language) -> list[SheetValue]:
    kind = select_translation(language, *KIND_NAMES[item.kind])
    unit = select_translation(language, item.unit, CHINESE_UNITS.get(item.unit, item.unit))
    return [item.code, item.name, kind, unit, item.on_hand, item.avg_cost, item.stock_value]
