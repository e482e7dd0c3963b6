from collections.abc import Sequence

from sqlalchemy.orm import defer
from sqlmodel import Session, col

from seamport.base_data.models import Party
from seamport.core.actor import Actor
from seamport.core.errors import RuleError
from seamport.core.pagination import Page, paginate
from seamport.core.records import get_record, get_records, select_records
from seamport.core.search import match_reference, match_search
from seamport.sales_orders.models import ENDED_STAGES, SalesOrder
from seamport.sales_orders.search import match_order_search
from seamport.trade_docs.models import TradeDoc, TradeDocType
from seamport.trade_docs.quantities import (
    count_invoiced_pieces,
    count_packed_pieces,
    extend_axis,
    find_mismatched_cells,
    parse_carton_ranges,
    parse_invoice_lines,
)
from seamport.trade_docs.schemas import (
    InvoiceRead,
    PackingListRead,
    TradeDocAction,
    TradeDocMismatch,
    TradeDocQuery,
    TradeDocRead,
    TradeDocSummary,
)
from seamport.trade_docs.service import get_invoice, list_packing_lists, validate_not_voided


def list_trade_docs(session: Session, actor: Actor, query: TradeDocQuery) -> Page[TradeDocSummary]:
    statement = select_records(actor, TradeDoc).options(defer(TradeDoc.lines))  # type: ignore[arg-type]
    if query.search:
        matches_order = match_order_search(session, actor, query.search)
        statement = statement.where(
            match_search(query.search, col(TradeDoc.doc_no))
            | match_reference(session, actor, col(TradeDoc.order_id), SalesOrder, matches_order)
        )
    if query.type:
        statement = statement.where(TradeDoc.type == query.type)
    if query.order_id:
        statement = statement.where(TradeDoc.order_id == query.order_id)
    if query.has_mismatch is not None:
        statement = statement.where(TradeDoc.has_mismatch == query.has_mismatch)
    sort_columns = (col(TradeDoc.created_at), col(TradeDoc.id))
    documents, next_cursor = paginate(session, statement, query, sort_columns, descending=True)

    orders = get_records(session, actor, SalesOrder, (document.order_id for document in documents))
    customers = get_records(session, actor, Party, (order.customer_id for order in orders.values()))
    items = [
        TradeDocSummary.from_row(
            document,
            order_no=orders[document.order_id].order_no,
            currency=orders[document.order_id].currency,
            customer_name=customers[orders[document.order_id].customer_id].name,
        )
        for document in documents
    ]
    return Page(items=items, next_cursor=next_cursor)


def build_trade_doc_read(session: Session, actor: Actor, document: TradeDoc) -> TradeDocRead:
    order = get_record(session, actor, SalesOrder, document.order_id)
    customer = get_record(session, actor, Party, order.customer_id)
    packing_lists = list_packing_lists(session, actor, document)
    is_invoice = document.type is TradeDocType.INVOICE
    pieces = (
        count_invoiced_pieces(parse_invoice_lines(document))
        if is_invoice
        else count_packed_pieces(parse_carton_ranges(document))
    )
    values = {
        "order_no": order.order_no,
        "currency": order.currency,
        "customer_name": customer.name,
        "customer_email": customer.email,
        "colours": extend_axis(order.colours, (colour for colour, _ in pieces)),
        "sizes": extend_axis(order.sizes, (size for _, size in pieces)),
        "mismatch": find_mismatch(session, actor, document),
        "allowed_actions": _list_allowed_actions(document, order, packing_lists),
    }
    if is_invoice:
        return InvoiceRead.from_row(document, **values, packing_lists=packing_lists)
    return PackingListRead.from_row(document, **values, invoice=get_invoice(session, actor, document))


def find_mismatch(session: Session, actor: Actor, document: TradeDoc) -> TradeDocMismatch | None:
    """Compare a packing list with its invoice, or an invoice with each of its packing lists."""
    if document.voided_at:
        return None
    invoice = get_invoice(session, actor, document)
    for packing_list in list_packing_lists(session, actor, invoice) if document is invoice else [document]:
        if cells := find_mismatched_cells(invoice, packing_list):
            return TradeDocMismatch(invoice=invoice, packing_list=packing_list, cells=cells)
    return None


def validate_sendable(session: Session, actor: Actor, document: TradeDoc) -> None:
    """Raise 409 if `document` is voided, and 422 naming the cells if it does not match its counterpart."""
    validate_not_voided(document)
    if mismatch := find_mismatch(session, actor, document):
        invoice_no, packing_list_no = mismatch.invoice.doc_no, mismatch.packing_list.doc_no
        cell_names = ", ".join(f"{cell.colour} / {cell.size}" for cell in mismatch.cells)
        raise RuleError(
            "packing_list_mismatch",
            f"{packing_list_no} does not match {invoice_no} in: {cell_names}",
            {
                "invoiceNo": invoice_no,
                "packingListNo": packing_list_no,
                "cellNames": cell_names,
                "cells": mismatch.cells,
            },
        )


def _list_allowed_actions(
    document: TradeDoc, order: SalesOrder, packing_lists: Sequence[TradeDoc]
) -> list[TradeDocAction]:
    if document.voided_at:
        return []
    actions = [] if document.has_mismatch else [TradeDocAction.SHARE, TradeDocAction.EMAIL]
    if order.stage not in ENDED_STAGES:
        actions += [TradeDocAction.EDIT, TradeDocAction.VOID]
        if document.type is TradeDocType.INVOICE and not packing_lists:
            actions.append(TradeDocAction.CREATE_PACKING_LIST)
    return actions
