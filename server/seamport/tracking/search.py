"""One search across orders, styles, parties, purchase orders and materials. Results hold no prices."""

from sqlmodel import Session, col, select

from seamport.base_data.models import Material, Party
from seamport.core.actor import Actor
from seamport.core.records import select_records
from seamport.core.search import match_search
from seamport.purchasing.models import PurchaseOrder
from seamport.purchasing.reads import match_number_or_supplier
from seamport.sales_orders.models import SalesOrder
from seamport.sales_orders.references import get_order_references
from seamport.sales_orders.search import match_order_search
from seamport.samples.models import Sample
from seamport.tracking.schemas import (
    MaterialMatch,
    OrderMatch,
    PartyMatch,
    PurchaseOrderMatch,
    SampleMatch,
    SearchQuery,
    SearchResults,
)


def search_records(session: Session, actor: Actor, query: SearchQuery) -> SearchResults:
    return SearchResults(
        orders=_search_orders(session, actor, query),
        samples=_search_samples(session, actor, query),
        parties=_search_parties(session, actor, query),
        purchase_orders=_search_purchase_orders(session, actor, query),
        materials=_search_materials(session, actor, query),
    )


def _search_orders(session: Session, actor: Actor, query: SearchQuery) -> list[OrderMatch]:
    statement = (
        select_records(actor, SalesOrder)
        .where(match_order_search(session, actor, query.search))
        .order_by(col(SalesOrder.ship_date).desc(), col(SalesOrder.order_no).desc())
    )
    orders = session.exec(statement.limit(query.limit)).all()
    references = get_order_references(session, actor, [order.id for order in orders])
    return [OrderMatch.from_row(references[order.id], customer_po_no=order.customer_po_no) for order in orders]


def _search_samples(session: Session, actor: Actor, query: SearchQuery) -> list[SampleMatch]:
    statement = (
        select_records(actor, Sample)
        .where(match_search(query.search, col(Sample.style_no), col(Sample.name)))
        .order_by(col(Sample.style_no))
    )
    return [SampleMatch.model_validate(sample) for sample in session.exec(statement.limit(query.limit))]


def _search_parties(session: Session, actor: Actor, query: SearchQuery) -> list[PartyMatch]:
    statement = (
        select_records(actor, Party)
        .where(match_search(query.search, col(Party.name), col(Party.contact_name)))
        .order_by(col(Party.archived), col(Party.name))
    )
    return [PartyMatch.model_validate(party) for party in session.exec(statement.limit(query.limit))]


def _search_purchase_orders(session: Session, actor: Actor, query: SearchQuery) -> list[PurchaseOrderMatch]:
    statement = (
        select(PurchaseOrder, Party.name)
        .join(Party)
        .where(PurchaseOrder.company_id == actor.company_id, match_number_or_supplier(session, actor, query.search))
        .order_by(col(PurchaseOrder.created_at).desc(), col(PurchaseOrder.po_no).desc())
    )
    return [
        PurchaseOrderMatch.from_row(purchase_order, supplier_name=supplier_name)
        for purchase_order, supplier_name in session.exec(statement.limit(query.limit))
    ]


def _search_materials(session: Session, actor: Actor, query: SearchQuery) -> list[MaterialMatch]:
    statement = (
        select_records(actor, Material)
        .where(match_search(query.search, col(Material.code), col(Material.name)))
        .order_by(col(Material.archived), col(Material.code))
    )
    return [MaterialMatch.model_validate(material) for material in session.exec(statement.limit(query.limit))]
