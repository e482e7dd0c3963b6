"""Checks that the party, the documents and the currency of an entry agree."""

from dataclasses import dataclass
from uuid import UUID

from sqlmodel import Session

from seamport.base_data.models import Party, PartyType
from seamport.base_data.parties import get_party
from seamport.core.actor import Actor
from seamport.core.errors import RuleError
from seamport.core.records import get_record
from seamport.ledger.models import EntryKind
from seamport.purchasing.models import PurchaseOrder
from seamport.sales_orders.models import SalesOrder

PARTY_TYPES = {EntryKind.RECEIVABLE: PartyType.CUSTOMER, EntryKind.PAYABLE: PartyType.SUPPLIER}


@dataclass(frozen=True)
class References:
    party: Party | None
    order: SalesOrder | None
    # The document whose deposits the entry takes or adds to.
    document: SalesOrder | PurchaseOrder | None


def resolve_references(
    session: Session,
    actor: Actor,
    kind: EntryKind,
    currency: str,
    *,
    party_id: UUID | None,
    order_id: UUID | None,
    purchase_order_id: UUID | None,
) -> References:
    """Load and check what an entry of `kind` refers to. The party defaults to that of its document."""
    party = get_record(session, actor, Party, party_id) if party_id else None
    order = get_record(session, actor, SalesOrder, order_id) if order_id else None
    purchase_order = get_record(session, actor, PurchaseOrder, purchase_order_id) if purchase_order_id else None

    is_incoming = kind in (EntryKind.RECEIVABLE, EntryKind.CASH_IN)
    if is_incoming and purchase_order:
        raise build_inapplicable_error("purchaseOrderId", kind)
    document = order if is_incoming else purchase_order
    if document:
        party = _get_document_party(session, actor, document, party, currency)
    if party and kind in PARTY_TYPES:
        get_party(session, actor, party.id, PARTY_TYPES[kind], field="partyId")
    return References(party, order, document)


def build_inapplicable_error(field: str, kind: EntryKind) -> RuleError:
    return RuleError("field_not_applicable", f"{field} does not apply to this {kind} entry", field=field)


def _get_document_party(
    session: Session, actor: Actor, document: SalesOrder | PurchaseOrder, party: Party | None, currency: str
) -> Party:
    if isinstance(document, SalesOrder):
        document_no, party_id, field = document.order_no, document.customer_id, "orderId"
    else:
        document_no, party_id, field = document.po_no, document.supplier_id, "purchaseOrderId"
    if party and party.id != party_id:
        raise RuleError(
            "ledger_party_mismatch", f"{document_no} belongs to another party", {"documentNo": document_no}, field=field
        )
    if currency != document.currency:
        raise RuleError(
            "ledger_currency_mismatch",
            f"{document_no} is in {document.currency}, got {currency}",
            {"documentNo": document_no, "currency": document.currency},
            field=field,
        )
    return party or get_record(session, actor, Party, party_id)
