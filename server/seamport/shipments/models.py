import datetime as dt
from decimal import Decimal
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint
from sqlmodel import Field

from seamport.core.models import CompanyRow, VersionedRecord, VoidableRecord, build_search_indexes


class Shipment(VoidableRecord, VersionedRecord, table=True):
    __tablename__ = "shipments"
    __table_args__ = (
        UniqueConstraint("company_id", "shipment_no"),
        Index(None, "company_id", "date"),
        *build_search_indexes(__tablename__, "shipment_no", "vessel", "bill_of_lading_no"),
    )

    shipment_no: str
    order_id: UUID = Field(foreign_key="sales_orders.id", index=True)
    date: dt.date
    is_final: bool
    balance_ship_date: dt.date | None = None
    vessel: str = ""
    bill_of_lading_no: str = ""
    total_qty: int
    # In the order's currency, and in the base currency at the order's rate.
    amount: Decimal
    base_amount: Decimal
    # Set when the shipment is voided on a shipped order, which accepts another shipment until this is cleared.
    awaits_replacement: bool = False


class ShipmentLine(CompanyRow, table=True):
    __tablename__ = "shipment_lines"

    shipment_id: UUID = Field(foreign_key="shipments.id", index=True)
    position: int
    colour: str
    size: str
    qty: int
    # Pieces by which the cell's cumulative quantity exceeded its ordered quantity plus tolerance when recorded.
    excess_qty: int = 0
    unit_price: Decimal
    amount: Decimal
