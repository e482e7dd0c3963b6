"""The plan of each demo order, which the seed steps of every module read. Days are offsets from today."""

from dataclasses import dataclass
from enum import Enum, auto

from dev.demo.catalogue import STYLES, Style
from seamport.sales_orders.models import OrderStage


class Problem(Enum):
    INSPECTION_LATE = auto()
    FABRIC_NOT_ORDERED = auto()
    FABRIC_PO_OVERDUE = auto()
    BALANCE_OVERDUE = auto()


@dataclass(frozen=True)
class OrderPlan:
    """An order runs to its follow-up template up to today, except for `problem`."""

    customer_po_no: str
    style_no: str
    qty: int
    ship_day: int
    stage: OrderStage
    lead_days: int = 82
    # Share of qty that is packed, and shipped, today. Shipped and closed orders are at 100.
    packed_pct: int = 0
    shipped_pct: int = 0
    pays_by_lc: bool = False
    problem: Problem | None = None

    @property
    def style(self) -> Style:
        return STYLES[self.style_no]

    @property
    def order_day(self) -> int:
        return self.ship_day - self.lead_days


def plan_finished_order(
    customer_po_no: str, style_no: str, qty: int, ship_day: int, stage: OrderStage, problem: Problem | None = None
) -> OrderPlan:
    return OrderPlan(customer_po_no, style_no, qty, ship_day, stage, packed_pct=100, shipped_pct=100, problem=problem)


ORDER_PLANS = (
    plan_finished_order("44102", "P2701", 4800, -330, OrderStage.CLOSED),
    plan_finished_order("MA-2210", "T2744", 10000, -295, OrderStage.CLOSED),
    plan_finished_order("KO-7731", "K2710", 3000, -260, OrderStage.CLOSED),
    plan_finished_order("MS-0418", "S2718", 6000, -228, OrderStage.CLOSED),
    plan_finished_order("HK-1180", "H2725", 5400, -196, OrderStage.CLOSED),
    plan_finished_order("44530", "P2701", 7200, -165, OrderStage.CLOSED),
    plan_finished_order("MA-2318", "T2744", 14000, -134, OrderStage.CLOSED),
    plan_finished_order("KO-7902", "K2710", 4000, -103, OrderStage.SHIPPED, Problem.BALANCE_OVERDUE),
    OrderPlan("HK-1244", "H2725", 2400, -60, OrderStage.CANCELLED),
    plan_finished_order("HK-1251", "H2725", 6000, -44, OrderStage.SHIPPED, Problem.BALANCE_OVERDUE),
    plan_finished_order("MS-0533", "S2718", 7200, -8, OrderStage.SHIPPED),
    OrderPlan("MA-2402", "T2744", 9000, 5, OrderStage.IN_PRODUCTION, packed_pct=100, shipped_pct=50),
    OrderPlan("45001", "P2701", 6000, 22, OrderStage.IN_PRODUCTION, packed_pct=40, problem=Problem.INSPECTION_LATE),
    OrderPlan("MS-0561", "S2718", 4800, 30, OrderStage.IN_PRODUCTION, packed_pct=10, pays_by_lc=True),
    OrderPlan("HK-1302", "H2725", 4200, 43, OrderStage.CONFIRMED, problem=Problem.FABRIC_PO_OVERDUE),
    OrderPlan("KO-8015", "K2710", 3200, 56, OrderStage.CONFIRMED, pays_by_lc=True),
    OrderPlan("MA-2455", "T2744", 12000, 67, OrderStage.CONFIRMED, problem=Problem.FABRIC_NOT_ORDERED),
    OrderPlan("45077", "P2701", 2400, 72, OrderStage.CONFIRMED),
    OrderPlan("KO-8102", "K2710", 5000, 95, OrderStage.PENDING_APPROVAL, lead_days=96),
    OrderPlan("MS-0590", "C2731", 3000, 110, OrderStage.DRAFT, lead_days=110),
)
