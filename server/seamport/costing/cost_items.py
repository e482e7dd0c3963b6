from collections.abc import Sequence
from uuid import UUID

from sqlmodel import Session, col

from seamport.activity.service import record_activity
from seamport.base_data.models import Party, PartyType
from seamport.base_data.parties import get_party
from seamport.core.actor import Actor
from seamport.core.decimals import round_amount
from seamport.core.exchange_rates import resolve_exchange_rate
from seamport.core.pagination import Page, paginate
from seamport.core.records import (
    find_replayed_record,
    get_record,
    get_records,
    insert_record,
    mark_voided,
    select_records,
)
from seamport.core.search import match_search
from seamport.costing.models import CostItem
from seamport.costing.schemas import CostItemAction, CostItemCreate, CostItemQuery, CostItemRead
from seamport.ledger.manual_entries import round_positive_amount
from seamport.ledger.models import LedgerEntry
from seamport.ledger.postings import post_cost_item_payable, void_cost_item_payable
from seamport.sales_orders.models import SalesOrder


def create_cost_item(session: Session, actor: Actor, request: CostItemCreate) -> CostItem:
    if item := find_replayed_record(session, actor, CostItem, request.id):
        return item
    order = get_record(session, actor, SalesOrder, request.order_id)
    if request.supplier_id:
        get_party(session, actor, request.supplier_id, PartyType.SUPPLIER, field="supplierId")
    currency = request.currency or actor.base_currency
    amount = round_positive_amount(request.amount, currency)
    exchange_rate = resolve_exchange_rate(session, actor, currency, request.exchange_rate)
    item = insert_record(
        session,
        actor,
        CostItem,
        date=request.date or actor.today,
        currency=currency,
        exchange_rate=exchange_rate,
        amount=amount,
        base_amount=round_amount(amount * exchange_rate, actor.base_currency),
        **request.model_dump(include={"id", "order_id", "supplier_id", "category", "note"}),
    )
    if item.supplier_id:
        post_cost_item_payable(session, actor, item, item.supplier_id)
    # Sales reads the history but not the cost sheet's source rows, so the entry carries no parameters.
    record_activity(session, actor, order.id, "cost_item_added")
    return item


def void_cost_item(session: Session, actor: Actor, item_id: UUID, reason: str) -> CostItem:
    item = get_record(session, actor, CostItem, item_id, lock=True)
    mark_voided(actor, item, reason)
    void_cost_item_payable(session, actor, item, reason)
    record_activity(session, actor, item.order_id, "cost_item_voided")
    return item


def list_cost_items(session: Session, actor: Actor, query: CostItemQuery) -> Page[CostItemRead]:
    statement = select_records(actor, CostItem).where(match_search(query.search, col(CostItem.note)))
    if query.order_id:
        statement = statement.where(CostItem.order_id == query.order_id)
    items, next_cursor = paginate(session, statement, query, (col(CostItem.date), col(CostItem.id)), descending=True)
    return Page(items=build_cost_item_reads(session, actor, items), next_cursor=next_cursor)


def build_cost_item_read(session: Session, actor: Actor, item: CostItem) -> CostItemRead:
    return build_cost_item_reads(session, actor, [item])[0]


def build_cost_item_reads(session: Session, actor: Actor, items: Sequence[CostItem]) -> list[CostItemRead]:
    suppliers = get_records(session, actor, Party, (item.supplier_id for item in items))
    payables = select_records(actor, LedgerEntry).where(col(LedgerEntry.cost_item_id).in_(item.id for item in items))
    payable_ids = {payable.cost_item_id: payable.id for payable in session.exec(payables)}
    return [
        CostItemRead.from_row(
            item,
            supplier_name=suppliers[item.supplier_id].name if item.supplier_id else None,
            payable_id=payable_ids.get(item.id),
            allowed_actions=[] if item.voided_at else [CostItemAction.VOID],
        )
        for item in items
    ]
