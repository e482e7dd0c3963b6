from datetime import date
from uuid import UUID

from sqlmodel import Session, col

from seamport.activity.service import record_activity
from seamport.core.actor import Actor
from seamport.core.decimals import round_amount
from seamport.core.errors import ConflictError, RuleError
from seamport.core.models import RecordType
from seamport.core.records import find_replayed_record, get_record, get_records, insert_record, update_record
from seamport.core.transitions import validate_transition
from seamport.core.uniqueness import validate_unique_text
from seamport.letters_of_credit.models import LetterOfCredit
from seamport.letters_of_credit.models import LetterOfCreditStatus as Status
from seamport.letters_of_credit.schemas import LetterOfCreditCreate, LetterOfCreditUpdate
from seamport.sales_orders.models import SalesOrder
from seamport.sales_orders.stages import validate_not_ended

# Stored statuses only. An expired credit is stored as received, and a bank may still accept a late presentation.
TRANSITIONS = {
    Status.RECEIVED: {Status.PRESENTED},
    Status.PRESENTED: {Status.PAID, Status.RECEIVED},
    Status.PAID: {Status.PRESENTED},
}


def create_letter_of_credit(session: Session, actor: Actor, request: LetterOfCreditCreate) -> LetterOfCredit:
    if credit := find_replayed_record(session, actor, LetterOfCredit, request.id):
        return credit
    validate_not_ended(get_record(session, actor, SalesOrder, request.order_id, lock=True))
    _validate_expiry(request.latest_ship_date, request.expiry)
    validate_unique_text(session, actor, LetterOfCredit, col(LetterOfCredit.lc_no), request.lc_no, field="lcNo")
    credit = insert_record(
        session,
        actor,
        LetterOfCredit,
        **request.model_dump(exclude={"amount", "received_date"}),
        amount=round_amount(request.amount, request.currency),
        received_date=request.received_date or actor.today,
    )
    _record_credit_activity(session, actor, credit, "lc_received")
    return credit


def update_letter_of_credit(
    session: Session, actor: Actor, credit_id: UUID, request: LetterOfCreditUpdate
) -> LetterOfCredit:
    """Amend a credit that has not been paid. Changing `order_id` corrects a credit entered on the wrong order."""
    current_order_id = get_record(session, actor, LetterOfCredit, credit_id).order_id
    orders = get_records(session, actor, SalesOrder, [current_order_id, request.order_id], lock=True)
    credit = get_record(session, actor, LetterOfCredit, credit_id, lock=True)
    _validate_not_paid(credit)
    if request.order_id and request.order_id != credit.order_id:
        validate_not_ended(orders[request.order_id])
        # The order that loses the credit records the change too.
        _record_credit_activity(session, actor, credit, "lc_updated")
    if request.lc_no:
        lc_no_column = col(LetterOfCredit.lc_no)
        validate_unique_text(session, actor, LetterOfCredit, lc_no_column, request.lc_no, record=credit, field="lcNo")
    update_record(credit, request)
    _validate_expiry(credit.latest_ship_date, credit.expiry)
    credit.amount = round_amount(credit.amount, credit.currency)
    _record_credit_activity(session, actor, credit, "lc_updated")
    return credit


def present_letter_of_credit(
    session: Session, actor: Actor, credit_id: UUID, presented_date: date | None
) -> LetterOfCredit:
    credit = get_record(session, actor, LetterOfCredit, credit_id, lock=True)
    _validate_not_paid(credit)
    _change_status(credit, Status.PRESENTED)
    credit.presented_date = presented_date or actor.today
    _record_credit_activity(session, actor, credit, "lc_presented")
    return credit


def pay_letter_of_credit(session: Session, actor: Actor, credit_id: UUID, paid_date: date | None) -> LetterOfCredit:
    """Mark the credit as paid. The receipt itself is a ledger entry, which carries the rate and bank charge."""
    credit = get_record(session, actor, LetterOfCredit, credit_id, lock=True)
    _change_status(credit, Status.PAID)
    credit.paid_date = paid_date or actor.today
    _record_credit_activity(session, actor, credit, "lc_paid")
    return credit


def revert_letter_of_credit(session: Session, actor: Actor, credit_id: UUID) -> LetterOfCredit:
    """Undo the last status change: paid returns to presented, and presented to received."""
    credit = get_record(session, actor, LetterOfCredit, credit_id, lock=True)
    if credit.status is Status.PAID:
        _change_status(credit, Status.PRESENTED)
        credit.paid_date = None
    else:
        _change_status(credit, Status.RECEIVED)
        credit.presented_date = None
    _record_credit_activity(session, actor, credit, "lc_reverted")
    return credit


def _change_status(credit: LetterOfCredit, status: Status) -> None:
    validate_transition(TRANSITIONS, credit.status, status)
    credit.status = status
    credit.version += 1


def _validate_not_paid(credit: LetterOfCredit) -> None:
    if credit.status is Status.PAID:
        raise ConflictError("lc_paid", f"Letter of credit {credit.lc_no} is paid and read-only")


def _validate_expiry(latest_ship_date: date, expiry: date) -> None:
    if expiry < latest_ship_date:
        raise RuleError(
            "lc_expiry_before_shipment", f"expiry {expiry} is before latestShipDate {latest_ship_date}", field="expiry"
        )


def _record_credit_activity(session: Session, actor: Actor, credit: LetterOfCredit, code: str) -> None:
    params = {"lcNo": credit.lc_no}
    record_activity(
        session, actor, credit.order_id, code, params, ref_type=RecordType.LETTER_OF_CREDIT, ref_id=credit.id
    )
