"""Checks a base data file against the company's records, and stores all of its new rows or none."""

from collections.abc import Callable, Iterator, Sequence
from dataclasses import dataclass, field
from functools import partial
from typing import Any, TypeVar
from uuid import UUID

from sqlmodel import Session, select

from seamport.base_data.bulk import insert_base_data, lock_base_data
from seamport.base_data.models import BaseDataRecord, Material, Party, PartyType, Worker, Workshop
from seamport.base_data.schemas import MaterialCreate, PartyCreate, WorkerCreate, WorkshopCreate
from seamport.core.actor import Actor, Language
from seamport.core.decimals import ZERO, Price, Quantity, round_amount
from seamport.core.errors import RuleError
from seamport.core.schemas import RequiredText, Schema
from seamport.imports.base_data_columns import CHINESE_VALUES, COLUMNS
from seamport.imports.base_data_rows import SourceRow, read_source_rows
from seamport.imports.schemas import ImportIssue, ImportKind, ImportPreview, ImportPreviewRow, ImportResult
from seamport.imports.sheets import Sheet
from seamport.imports.tables import raise_issues
from seamport.imports.values import format_cell
from seamport.inventory.opening_stock import post_opening_stock
from seamport.inventory.valuation import ValuedQuantity

ItemT = TypeVar("ItemT")

PREVIEW_ROW_COUNT = 50
# Bounds the memory of one INSERT, whose parameter holds every row.
INSERT_BATCH_SIZE = 2_000


class OpeningStock(Schema):
    opening_qty: Quantity = ZERO
    unit_cost: Price | None = None


class WorkshopCell(Schema):
    """The cell of the `workshop_id` column holds the workshop's name."""

    workshop_id: RequiredText


@dataclass
class ImportPlan:
    source_rows: list[SourceRow]
    # The indexes in source_rows of the rows that match an existing record.
    existing_indexes: set[int] = field(default_factory=set)
    # Column values, which take less memory than requests. Referenced models come first.
    new_records: dict[type[BaseDataRecord], list[dict[str, Any]]] = field(default_factory=dict)
    opening_stock: dict[UUID, ValuedQuantity] = field(default_factory=dict)

    def select_new_rows(self, keys: Sequence[str], existing_identities: set[tuple[str, ...]]) -> list[SourceRow]:
        """Return the valid rows whose case-insensitive `keys` match no record, and report repeats within the file."""
        first_row_numbers: dict[tuple[str, ...], int] = {}
        new_rows = []
        for index, source in enumerate(self.source_rows):
            identity = tuple(source.values.get(key, "").lower() for key in keys)
            if not source.is_valid:
                continue
            if row_number := first_row_numbers.get(identity):
                error = RuleError("import_duplicate_row", f"Row {row_number} is the same record", {"row": row_number})
                source.report_error(keys[0], error)
            elif identity in existing_identities:
                self.existing_indexes.add(index)
            else:
                new_rows.append(source)
            first_row_numbers.setdefault(identity, source.row.number)
        return new_rows

    def build_result(self) -> ImportResult:
        existing_count = len(self.existing_indexes)
        return ImportResult(created_count=len(self.source_rows) - existing_count, existing_count=existing_count)


def preview_import(session: Session, actor: Actor, kind: ImportKind, sheets: Sequence[Sheet]) -> ImportPreview:
    plan = _plan_import(session, actor, kind, sheets)
    tables = {id(source.table): source.table for source in plan.source_rows}.values()
    columns = [column for column in COLUMNS[kind] if any(column.key in table.indexes for table in tables)]
    return ImportPreview.from_row(
        plan.build_result(),
        headers=[column.headers[actor.language is Language.ZH] for column in columns],
        rows=[
            ImportPreviewRow(
                is_new=index not in plan.existing_indexes,
                cells=[_format_preview_cell(source, column.key, actor.language) for column in columns],
            )
            for index, source in enumerate(plan.source_rows[:PREVIEW_ROW_COUNT])
        ],
        ignored_columns=list(dict.fromkeys(name for table in tables for name in table.list_ignored_columns())),
    )


def _format_preview_cell(source: SourceRow, key: str, language: Language) -> str:
    text = format_cell(source.values.get(key))
    return CHINESE_VALUES.get(key, {}).get(text, text) if language is Language.ZH else text


def import_base_data(session: Session, actor: Actor, kind: ImportKind, sheets: Sequence[Sheet]) -> ImportResult:
    lock_base_data(session, actor)
    plan = _plan_import(session, actor, kind, sheets)
    for model, records in plan.new_records.items():
        for batch in _split_into_batches(records):
            insert_base_data(session, actor, model, batch)
    for stock_batch in _split_into_batches(list(plan.opening_stock.items())):
        post_opening_stock(session, actor, dict(stock_batch))
    return plan.build_result()


def _split_into_batches(items: Sequence[ItemT]) -> Iterator[Sequence[ItemT]]:
    return (items[start : start + INSERT_BATCH_SIZE] for start in range(0, len(items), INSERT_BATCH_SIZE))


def _plan_import(session: Session, actor: Actor, kind: ImportKind, sheets: Sequence[Sheet]) -> ImportPlan:
    planners: dict[ImportKind, Callable[[Session, Actor, ImportPlan], None]] = {
        ImportKind.MATERIALS: _plan_materials,
        ImportKind.CUSTOMERS: partial(_plan_parties, party_type=PartyType.CUSTOMER),
        ImportKind.SUPPLIERS: partial(_plan_parties, party_type=PartyType.SUPPLIER),
        ImportKind.WORKERS: _plan_workers,
    }
    issues: list[ImportIssue] = []
    plan = ImportPlan(read_source_rows(sheets, kind, issues))
    planners[kind](session, actor, plan)
    raise_issues(sorted(issues, key=lambda issue: (issue.sheet or "", issue.row)))
    return plan


def _get_party_ids_by_name(session: Session, actor: Actor, party_type: PartyType) -> dict[str, UUID]:
    statement = select(Party.name, Party.id).where(Party.company_id == actor.company_id, Party.type == party_type)
    return {name.lower(): party_id for name, party_id in session.exec(statement)}


def _plan_materials(session: Session, actor: Actor, plan: ImportPlan) -> None:
    codes = session.exec(select(Material.code).where(Material.company_id == actor.company_id))
    new_rows = plan.select_new_rows(["code"], {(code.lower(),) for code in codes})
    supplier_ids = _get_party_ids_by_name(session, actor, PartyType.SUPPLIER)
    records = plan.new_records[Material] = []
    for source in new_rows:
        supplier_name = source.values.get("supplier_id", "")
        supplier_id = supplier_ids.get(supplier_name.lower())
        if supplier_name and supplier_id is None:
            params = {"value": supplier_name}
            source.report_error(
                "supplier_id", RuleError("import_unknown_supplier", f"No supplier is {supplier_name!r}", params)
            )
        material = source.build_request(MaterialCreate, supplier_id=supplier_id)
        opening = source.build_request(OpeningStock)
        if material is None or opening is None:
            continue
        records.append(material.model_dump())
        unit_cost = material.purchase_price if opening.unit_cost is None else opening.unit_cost
        if opening.opening_qty and unit_cost is None:
            source.report_error(
                "opening_qty", RuleError("import_cost_missing", "Opening stock needs a unit cost or a price")
            )
        elif opening.opening_qty and unit_cost is not None:
            value = round_amount(opening.opening_qty * unit_cost, actor.base_currency)
            plan.opening_stock[material.id] = ValuedQuantity(opening.opening_qty, value)


def _plan_parties(session: Session, actor: Actor, plan: ImportPlan, *, party_type: PartyType) -> None:
    names = _get_party_ids_by_name(session, actor, party_type)
    defaults = {"type": party_type, "country": "", "currency": actor.base_currency, "payment_terms_days": 0}
    new_rows = plan.select_new_rows(["name"], {(name,) for name in names})
    parties = (source.build_request(PartyCreate, **{**defaults, **source.values}) for source in new_rows)
    plan.new_records[Party] = [party.model_dump() for party in parties if party]


def _plan_workers(session: Session, actor: Actor, plan: ImportPlan) -> None:
    """A workshop that the file names and the company lacks is created."""
    workshops = session.exec(select(Workshop.name, Workshop.id).where(Workshop.company_id == actor.company_id))
    workshop_ids = {name.lower(): workshop_id for name, workshop_id in workshops}
    workers = session.exec(
        select(Worker.name, Workshop.name).join(Workshop).where(Worker.company_id == actor.company_id)
    )
    identities = {(name.lower(), workshop_name.lower()) for name, workshop_name in workers}
    plan.new_records = {Workshop: [], Worker: []}
    for source in plan.select_new_rows(["name", "workshop_id"], {*identities}):
        workshop_name = source.values["workshop_id"]
        if workshop_name.lower() not in workshop_ids:
            if source.build_request(WorkshopCell) is None:
                continue
            workshop = WorkshopCreate(name=workshop_name)
            plan.new_records[Workshop].append(workshop.model_dump())
            workshop_ids[workshop_name.lower()] = workshop.id
        if worker := source.build_request(WorkerCreate, workshop_id=workshop_ids[workshop_name.lower()]):
            plan.new_records[Worker].append(worker.model_dump())
