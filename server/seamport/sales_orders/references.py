from collections.abc import Iterable
from uuid import UUID

from sqlmodel import Session, col, select

from seamport.base_data.models import Party
from seamport.core.actor import Actor
from seamport.sales_orders.models import SalesOrder
from seamport.sales_orders.schemas import OrderReference
from seamport.samples.models import Sample


def get_order_references(
    session: Session, actor: Actor, order_ids: Iterable[UUID | None]
) -> dict[UUID, OrderReference]:
    """Load the references of `order_ids` in one query, ignoring None and other companies' ids."""
    expected_ids = {order_id for order_id in order_ids if order_id is not None}
    if not expected_ids:
        return {}
    statement = (
        select(SalesOrder, Party.name, Sample)
        .join(Party, col(Party.id) == SalesOrder.customer_id)
        .outerjoin(Sample, col(Sample.id) == SalesOrder.sample_id)
        .where(SalesOrder.company_id == actor.company_id, col(SalesOrder.id).in_(expected_ids))
    )
    return {order.id: build_order_reference(order, name, sample) for order, name, sample in session.exec(statement)}


def build_order_reference(order: SalesOrder, customer_name: str, sample: Sample | None) -> OrderReference:
    return OrderReference.from_row(
        order,
        customer_name=customer_name,
        style_no=sample.style_no if sample else None,
        style_name=sample.name if sample else None,
        cover_photo_id=sample.cover_photo_id if sample else None,
    )
