"""Builds responses, comparing each credit's terms with its order."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import Session, and_, col, func, select

from seamport.base_data.models import Party
from seamport.core.actor import Actor, Role
from seamport.core.decimals import ZERO, round_amount
from seamport.core.pagination import Page, paginate
from seamport.core.records import get_records, select_records
from seamport.core.search import match_search
from seamport.letters_of_credit.models import LetterOfCredit
from seamport.letters_of_credit.models import LetterOfCreditStatus as Status
from seamport.letters_of_credit.schemas import LetterOfCreditAction as Action
from seamport.letters_of_credit.schemas import LetterOfCreditQuery, LetterOfCreditRead, LetterOfCreditWarning
from seamport.letters_of_credit.terms import (
    calculate_drawable_amount,
    calculate_presentation_deadline,
    get_effective_status,
)
from seamport.sales_orders.models import SalesOrder
from seamport.shipments.models import Shipment
from seamport.trade_docs.models import TradeDoc, TradeDocType

ACTIONS_BY_STORED_STATUS = {
    Status.RECEIVED: [Action.EDIT, Action.PRESENT],
    Status.PRESENTED: [Action.EDIT, Action.PAY, Action.REVERT],
    Status.PAID: [Action.REVERT],
}


def list_letters_of_credit(session: Session, actor: Actor, query: LetterOfCreditQuery) -> Page[LetterOfCreditRead]:
    """List credits by expiry: earliest first for those that still need work, latest first otherwise."""
    searched_columns = (col(LetterOfCredit.lc_no), col(SalesOrder.order_no), col(Party.name))
    statement = (
        select_records(actor, LetterOfCredit)
        .join(SalesOrder, col(SalesOrder.id) == LetterOfCredit.order_id)
        .join(Party, col(Party.id) == SalesOrder.customer_id)
        .where(match_search(query.search, *searched_columns))
    )
    if query.order_id:
        statement = statement.where(LetterOfCredit.order_id == query.order_id)
    if query.status:
        statement = statement.where(_match_effective_status(query.status, actor.today))
    credits, next_cursor = paginate(
        session,
        statement,
        query,
        (col(LetterOfCredit.expiry), col(LetterOfCredit.id)),
        descending=query.status not in (Status.RECEIVED, Status.PRESENTED),
    )
    return Page(items=build_letter_of_credit_reads(session, actor, credits), next_cursor=next_cursor)


def build_letter_of_credit_read(session: Session, actor: Actor, credit: LetterOfCredit) -> LetterOfCreditRead:
    return build_letter_of_credit_reads(session, actor, [credit])[0]


def build_letter_of_credit_reads(
    session: Session, actor: Actor, credits: Sequence[LetterOfCredit]
) -> list[LetterOfCreditRead]:
    orders = get_records(session, actor, SalesOrder, (credit.order_id for credit in credits))
    customers = get_records(session, actor, Party, (order.customer_id for order in orders.values()))
    shipment_dates = _get_last_shipment_dates(session, orders.keys())
    invoiced_amounts = _sum_invoiced_amounts(session, orders.keys())
    drawable_amounts = _sum_drawable_amounts(session, actor, orders.keys())

    reads = []
    for credit in credits:
        order = orders[credit.order_id]
        shipment_date = shipment_dates.get(order.id)
        order_ship_date = _get_order_ship_date(order, shipment_date)
        invoiced_amount = round_amount(invoiced_amounts.get(order.id, ZERO), order.currency)
        drawable_amount = drawable_amounts[order.id, credit.currency]
        reads.append(
            LetterOfCreditRead.from_row(
                credit,
                status=get_effective_status(credit, actor.today),
                order_no=order.order_no,
                customer_name=customers[order.customer_id].name,
                order_currency=order.currency,
                order_ship_date=order_ship_date,
                shipment_date=shipment_date,
                presentation_deadline=calculate_presentation_deadline(
                    shipment_date or credit.latest_ship_date, credit.presentation_days, credit.expiry
                ),
                invoiced_amount=invoiced_amount,
                warnings=_list_warnings(credit, order.currency, order_ship_date, invoiced_amount > drawable_amount),
                allowed_actions=ACTIONS_BY_STORED_STATUS[credit.status] if actor.has_role(Role.FINANCE) else [],
            )
        )
    return reads


def _match_effective_status(status: Status, today: date) -> ColumnElement[bool]:
    is_received = col(LetterOfCredit.status) == Status.RECEIVED
    if status is Status.EXPIRED:
        return and_(is_received, LetterOfCredit.expiry < today)
    if status is Status.RECEIVED:
        return and_(is_received, LetterOfCredit.expiry >= today)
    return col(LetterOfCredit.status) == status


def _get_order_ship_date(order: SalesOrder, last_shipment_date: date | None) -> date:
    planned_date = order.balance_ship_date or order.ship_date
    if last_shipment_date is None:
        return planned_date
    return last_shipment_date if order.shipped_date else max(last_shipment_date, planned_date)


def _list_warnings(
    credit: LetterOfCredit, order_currency: str, order_ship_date: date, is_overdrawn: bool
) -> list[LetterOfCreditWarning]:
    if credit.status is Status.PAID:
        return []
    warnings = []
    if order_ship_date > credit.latest_ship_date:
        warnings.append(LetterOfCreditWarning.SHIP_DATE_TOO_LATE)
    if order_currency != credit.currency:
        warnings.append(LetterOfCreditWarning.CURRENCY_DIFFERS)
    elif is_overdrawn:
        warnings.append(LetterOfCreditWarning.AMOUNT_EXCEEDED)
    return warnings


def _get_last_shipment_dates(session: Session, order_ids: Collection[UUID]) -> dict[UUID, date]:
    statement = (
        select(Shipment.order_id, func.max(Shipment.date))
        .where(col(Shipment.order_id).in_(order_ids), col(Shipment.voided_at).is_(None))
        .group_by(col(Shipment.order_id))
    )
    return dict(session.exec(statement).all())


def _sum_invoiced_amounts(session: Session, order_ids: Collection[UUID]) -> dict[UUID, Decimal]:
    statement = (
        select(TradeDoc.order_id, func.sum(TradeDoc.total_amount))
        .where(
            col(TradeDoc.order_id).in_(order_ids),
            TradeDoc.type == TradeDocType.INVOICE,
            col(TradeDoc.voided_at).is_(None),
        )
        .group_by(col(TradeDoc.order_id))
    )
    return dict(session.exec(statement).all())


def _sum_drawable_amounts(
    session: Session, actor: Actor, order_ids: Collection[UUID]
) -> dict[tuple[UUID, str], Decimal]:
    """Sum all credits of each order by currency, because several credits may share one order's invoices."""
    amounts: dict[tuple[UUID, str], Decimal] = defaultdict(Decimal)
    for credit in session.exec(
        select_records(actor, LetterOfCredit).where(col(LetterOfCredit.order_id).in_(order_ids))
    ):
        amounts[credit.order_id, credit.currency] += calculate_drawable_amount(credit)
    return amounts
