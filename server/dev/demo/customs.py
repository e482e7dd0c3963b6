"""One written-off customs contract, and an open one that has fabric left over and expires soon."""

from dataclasses import dataclass, field
from functools import partial
from uuid import UUID, uuid4

from dev.demo.context import Demo
from dev.demo.timeline import Event
from seamport.customs.contracts import create_customs_contract, write_off_customs_contract
from seamport.customs.entries import create_customs_entry
from seamport.customs.models import CustomsEntryKind as Kind
from seamport.customs.schemas import (
    CustomsContractCreate,
    CustomsEntryCreate,
    MaterialAllowanceInput,
    ProductAllowanceInput,
)


@dataclass(frozen=True)
class ContractPlan:
    contract_no: str
    filing_day: int
    expiry_day: int
    qty_by_material_code: dict[str, int]
    qty_by_style_no: dict[str, int]
    # day, kind, material code or style number, qty
    entries: list[tuple[int, Kind, str, int]]
    write_off_day: int | None = None
    id: UUID = field(default_factory=uuid4)


CONTRACT_PLANS = (
    ContractPlan(
        "B3101A000142",
        filing_day=-180,
        expiry_day=-30,
        qty_by_material_code={"F-2001": 3900, "F-2002": 3900},
        qty_by_style_no={"K2710": 4000},
        entries=[
            (-140, Kind.USAGE, "F-2001", 3816),
            (-140, Kind.USAGE, "F-2002", 3816),
            (-103, Kind.EXPORT, "K2710", 4000),
            (-90, Kind.CARRIED_FORWARD, "F-2001", 84),
            (-90, Kind.SOLD_DOMESTICALLY, "F-2002", 84),
        ],
        write_off_day=-80,
    ),
    ContractPlan(
        "B3101A000187",
        filing_day=-85,
        expiry_day=24,
        qty_by_material_code={"F-2101": 5670, "F-2102": 5800},
        qty_by_style_no={"S2718": 7200},
        entries=[
            (-45, Kind.USAGE, "F-2101", 5670),
            (-45, Kind.USAGE, "F-2102", 5670),
            (-8, Kind.EXPORT, "S2718", 7200),
        ],
    ),
)


def plan_customs_events(demo: Demo) -> list[Event]:
    events = []
    for plan in CONTRACT_PLANS:
        events.append(Event(plan.filing_day, partial(_file_contract, demo, plan)))
        for index, (day, kind, line, qty) in enumerate(plan.entries):
            declaration_no = f"3104{demo.get_date(day):%Y%m%d}{index + 1:06d}"
            events.append(Event(day, partial(_record_entry, demo, plan, kind, line, qty, declaration_no)))
        if plan.write_off_day is not None:
            write_off = partial(write_off_customs_contract, demo.session, demo.finance, plan.id)
            events.append(Event(plan.write_off_day, write_off))
    return events


def _file_contract(demo: Demo, plan: ContractPlan) -> None:
    request = CustomsContractCreate(
        id=plan.id,
        contract_no=plan.contract_no,
        expiry=demo.get_date(plan.expiry_day),
        material_allowances=[
            MaterialAllowanceInput(material_id=demo.material_ids[code], qty=qty)
            for code, qty in plan.qty_by_material_code.items()
        ],
        product_allowances=[
            ProductAllowanceInput(style_no=style_no, qty=qty) for style_no, qty in plan.qty_by_style_no.items()
        ],
    )
    create_customs_contract(demo.session, demo.finance, request)


def _record_entry(demo: Demo, plan: ContractPlan, kind: Kind, line: str, qty: int, declaration_no: str) -> None:
    request = CustomsEntryCreate(
        kind=kind,
        material_id=demo.material_ids.get(line),
        style_no=line if kind is Kind.EXPORT else None,
        qty=qty,
        date=demo.finance.today,
        declaration_no=declaration_no,
    )
    create_customs_entry(demo.session, demo.finance, plan.id, request)
