"""The order status report that the customer receives. It has no prices, costs, suppliers or internal notes."""

from sqlmodel import Session, col

from seamport.base_data.models import Party
from seamport.core.actor import Actor, Language
from seamport.core.records import get_record, select_records
from seamport.core.size_summary import SizeSummary
from seamport.core.templates import render_template
from seamport.follow_up.models import MilestoneCode, MilestoneStatus
from seamport.identity.models import Company, User
from seamport.notifications.step_names import STEP_NAMES
from seamport.production.progress import calculate_progress_pct, get_process_outputs, get_process_qty
from seamport.sales_orders.lines import list_lines
from seamport.sales_orders.models import OPEN_STAGES, OrderStage, SalesOrder
from seamport.samples.models import Sample
from seamport.shipments.models import Shipment
from seamport.tracking.order_tracking import build_order_tracking

STAGE_NAMES = {
    OrderStage.DRAFT: "Awaiting confirmation",
    OrderStage.PENDING_APPROVAL: "Awaiting confirmation",
    OrderStage.CONFIRMED: "Confirmed",
    OrderStage.IN_PRODUCTION: "In production",
    OrderStage.SHIPPED: "Shipped",
    OrderStage.CLOSED: "Completed",
    OrderStage.CANCELLED: "Cancelled",
}
# Payment milestones are omitted, and so are custom milestones and processes, whose names are internal text.
OMITTED_CODES = frozenset({MilestoneCode.DEPOSIT_RECEIVED, MilestoneCode.BALANCE_RECEIVED, MilestoneCode.CUSTOM})
PROCESS_NAMES = {"cutting": "Cut", "sewing": "Sewn", "packing": "Packed"}


def render_status_report(session: Session, actor: Actor, order: SalesOrder) -> str:
    tracking = build_order_tracking(session, actor, order)
    outputs = get_process_outputs(session, actor, [order.id])[order.id]
    quantities = {name: get_process_qty(outputs, process) for process, name in PROCESS_NAMES.items()}
    quantities["Shipped"] = tracking.shipped_qty
    shipments = session.exec(
        select_records(actor, Shipment)
        .where(Shipment.order_id == order.id, col(Shipment.voided_at).is_(None))
        .order_by(col(Shipment.date), col(Shipment.created_at))
    ).all()
    return render_template(
        "status_report.html",
        company=session.get_one(Company, actor.company_id),
        reference=order.order_no,
        stamp=None,
        today=actor.today,
        order=order,
        stage_name=STAGE_NAMES[order.stage],
        customer=get_record(session, actor, Party, order.customer_id),
        sample=get_record(session, actor, Sample, order.sample_id) if order.sample_id else None,
        owner=get_record(session, actor, User, order.owner_id),
        forecast_ship_date=tracking.forecast_ship_date if order.stage in OPEN_STAGES else None,
        progress=[(name, qty, calculate_progress_pct(qty, order.total_qty)) for name, qty in quantities.items()],
        milestones=[
            (STEP_NAMES[milestone.code][Language.EN], milestone.planned_date, milestone.completed_date)
            for milestone in tracking.milestones
            if milestone.code not in OMITTED_CODES and milestone.status is not MilestoneStatus.SKIPPED
        ],
        shipments=shipments,
        pieces=SizeSummary({(line.colour, line.size): line.qty for line in list_lines(session, order.id)}),
    )
