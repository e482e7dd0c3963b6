from sqlalchemy import ColumnElement, true
from sqlmodel import Session, col

from seamport.base_data.models import Party
from seamport.core.actor import Actor
from seamport.core.search import match_reference, match_search
from seamport.sales_orders.models import SalesOrder
from seamport.samples.models import Sample


def match_order_search(session: Session, actor: Actor, search: str) -> ColumnElement[bool]:
    """Return a condition that an order's number, customer PO number, customer or style contains `search`."""
    if not search:
        return true()
    matches_customer = match_search(search, col(Party.name))
    matches_style = match_search(search, col(Sample.style_no), col(Sample.name))
    return (
        match_search(search, col(SalesOrder.order_no), col(SalesOrder.customer_po_no))
        | match_reference(session, actor, col(SalesOrder.customer_id), Party, matches_customer)
        | match_reference(session, actor, col(SalesOrder.sample_id), Sample, matches_style)
    )
