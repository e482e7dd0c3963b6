"""Raises deadline alerts. Each query has an upper date bound only, so a scan also finds what downtime skipped."""

from collections.abc import Iterable, Iterator, Mapping
from dataclasses import dataclass
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import ARRAY, String, any_, literal
from sqlmodel import Session, col, func, select

from seamport.base_data.models import Party
from seamport.core.actor import Role
from seamport.core.clock import get_local_date, get_now
from seamport.core.models import RecordType
from seamport.core.schemas import encode_params
from seamport.customs.models import CustomsContract, CustomsContractStatus
from seamport.follow_up.models import Milestone, MilestoneCode, MilestoneStatus
from seamport.follow_up.schedule import DUE_DATE, get_due_date
from seamport.identity.models import Company, User
from seamport.letters_of_credit.models import LetterOfCredit, LetterOfCreditStatus
from seamport.notifications.models import Notification, NotificationKind
from seamport.notifications.service import store_notifications
from seamport.notifications.step_names import STEP_NAMES
from seamport.sales_orders.models import ENDED_STAGES, OPEN_STAGES, OrderStage, SalesOrder
from seamport.tasks.models import Task

SHIP_DATE_NOTICE = timedelta(days=7)
LETTER_OF_CREDIT_NOTICE = timedelta(days=14)
CUSTOMS_CONTRACT_NOTICE = timedelta(days=30)


@dataclass(frozen=True)
class Deadline:
    kind: NotificationKind
    code: str
    # The row that holds the date. For a milestone it differs from `ref_id`, which is its order.
    source_id: UUID
    due_date: date
    ref_type: RecordType
    ref_id: UUID
    recipient_ids: set[UUID]
    params: Mapping[str, object]

    @property
    def deduplication_key(self) -> str:
        return f"{self.code}:{self.source_id}:{self.due_date}"


@dataclass(frozen=True)
class Scan:
    session: Session
    company_id: UUID
    today: date
    active_user_roles: Mapping[UUID, Role]

    def get_user_ids(self, *roles: Role) -> set[UUID]:
        return {user_id for user_id, role in self.active_user_roles.items() if role in roles}


def find_ship_deadlines(scan: Scan) -> Iterator[Deadline]:
    statement = (
        select(SalesOrder, Party.name)
        .join(Party, col(Party.id) == SalesOrder.customer_id)
        .where(SalesOrder.company_id == scan.company_id, col(SalesOrder.stage).in_(OPEN_STAGES))
        .where(scan.today + SHIP_DATE_NOTICE >= DUE_DATE)
    )
    for order, customer_name in scan.session.exec(statement):
        yield Deadline(
            kind=NotificationKind.SHIP_DATE,
            code="balance_ship_date" if order.balance_ship_date else "ship_date",
            source_id=order.id,
            due_date=get_due_date(order),
            ref_type=RecordType.ORDER,
            ref_id=order.id,
            recipient_ids={order.owner_id} | scan.get_user_ids(Role.ADMIN),
            params={"orderNo": order.order_no, "customerName": customer_name},
        )


def find_overdue_milestones(scan: Scan) -> Iterator[Deadline]:
    statement = (
        select(Milestone, SalesOrder)
        .join(SalesOrder, col(SalesOrder.id) == Milestone.order_id)
        .where(Milestone.company_id == scan.company_id, Milestone.status == MilestoneStatus.OPEN)
        .where(Milestone.planned_date < scan.today, col(SalesOrder.stage).not_in(ENDED_STAGES))
    )
    for milestone, order in scan.session.exec(statement):
        owner_id = milestone.owner_id or order.owner_id
        step_name = milestone.name if milestone.code is MilestoneCode.CUSTOM else STEP_NAMES[milestone.code]
        yield Deadline(
            kind=NotificationKind.MILESTONE_OVERDUE,
            code="milestone_overdue",
            source_id=milestone.id,
            due_date=milestone.planned_date,
            ref_type=RecordType.ORDER,
            ref_id=order.id,
            recipient_ids={owner_id} if owner_id in scan.active_user_roles else scan.get_user_ids(Role.ADMIN),
            params={"orderNo": order.order_no, "stepName": step_name},
        )


def find_letter_of_credit_deadlines(scan: Scan) -> Iterator[Deadline]:
    last_date = scan.today + LETTER_OF_CREDIT_NOTICE
    statement = (
        select(LetterOfCredit, SalesOrder)
        .join(SalesOrder, col(SalesOrder.id) == LetterOfCredit.order_id)
        .where(LetterOfCredit.company_id == scan.company_id, LetterOfCredit.status == LetterOfCreditStatus.RECEIVED)
        .where(func.least(LetterOfCredit.latest_ship_date, LetterOfCredit.expiry) <= last_date)
        .where(SalesOrder.stage != OrderStage.CANCELLED)
    )
    for credit, order in scan.session.exec(statement):
        due_dates = {"lc_expiry": credit.expiry}
        if order.stage not in (OrderStage.SHIPPED, OrderStage.CLOSED):
            due_dates["lc_latest_shipment"] = credit.latest_ship_date
        # An owner with another role cannot read letters of credit.
        owner_ids = {order.owner_id} & scan.get_user_ids(Role.SALES)
        for code, due_date in due_dates.items():
            if due_date <= last_date:
                yield Deadline(
                    kind=NotificationKind.LC_EXPIRY,
                    code=code,
                    source_id=credit.id,
                    due_date=due_date,
                    ref_type=RecordType.LETTER_OF_CREDIT,
                    ref_id=credit.id,
                    recipient_ids=owner_ids | scan.get_user_ids(Role.ADMIN, Role.FINANCE),
                    params={"lcNo": credit.lc_no, "orderNo": order.order_no},
                )


def find_customs_deadlines(scan: Scan) -> Iterator[Deadline]:
    statement = select(CustomsContract).where(
        CustomsContract.company_id == scan.company_id,
        CustomsContract.status == CustomsContractStatus.OPEN,
        CustomsContract.expiry <= scan.today + CUSTOMS_CONTRACT_NOTICE,
    )
    for contract in scan.session.exec(statement):
        yield Deadline(
            kind=NotificationKind.CUSTOMS_EXPIRY,
            code="customs_expiry",
            source_id=contract.id,
            due_date=contract.expiry,
            ref_type=RecordType.CUSTOMS_CONTRACT,
            ref_id=contract.id,
            recipient_ids=scan.get_user_ids(Role.ADMIN, Role.FINANCE),
            params={"contractNo": contract.contract_no},
        )


def find_due_tasks(scan: Scan) -> Iterator[Deadline]:
    statement = select(Task).where(Task.company_id == scan.company_id, ~col(Task.done), Task.due_date <= scan.today)
    for task in scan.session.exec(statement):
        yield Deadline(
            kind=NotificationKind.TASK,
            code="task_due",
            source_id=task.id,
            due_date=task.due_date,
            ref_type=RecordType.TASK,
            ref_id=task.id,
            recipient_ids={task.assignee_id},
            params={"title": task.title},
        )


DEADLINE_FINDERS = (
    find_due_tasks,
    find_customs_deadlines,
    find_letter_of_credit_deadlines,
    find_overdue_milestones,
    find_ship_deadlines,
)


def raise_deadline_alerts(session: Session, company: Company) -> int:
    """Notify each recipient once per deadline, and return the number of new notifications.

    Returns 0 without waiting if another transaction is scanning `company`.
    """
    lock_key = func.hashtextextended(f"deadlines:{company.id}", 0)
    if not session.exec(select(func.pg_try_advisory_xact_lock(lock_key))).one():
        return 0
    users = session.exec(select(User).where(User.company_id == company.id, col(User.active)))
    today = get_local_date(get_now(), company.time_zone)
    scan = Scan(session, company.id, today, {user.id: user.role for user in users})
    deadlines = [deadline for find_deadlines in DEADLINE_FINDERS for deadline in find_deadlines(scan)]
    raised_alerts = _find_raised_alerts(scan, deadlines)
    notifications = [
        Notification(
            company_id=company.id,
            user_id=recipient_id,
            kind=deadline.kind,
            code=deadline.code,
            params=encode_params({**deadline.params, "date": deadline.due_date}),
            ref_type=deadline.ref_type,
            ref_id=deadline.ref_id,
            deduplication_key=deadline.deduplication_key,
        )
        for deadline in deadlines
        for recipient_id in deadline.recipient_ids
        if (recipient_id, deadline.deduplication_key) not in raised_alerts
    ]
    return store_notifications(session, notifications)


def _find_raised_alerts(scan: Scan, deadlines: Iterable[Deadline]) -> set[tuple[UUID, str | None]]:
    """Return the recipient and key of each stored alert. A deadline is found again on every scan until it is met."""
    keys = literal([deadline.deduplication_key for deadline in deadlines], ARRAY(String))
    statement = select(col(Notification.user_id), col(Notification.deduplication_key)).where(
        col(Notification.user_id).in_(scan.active_user_roles), col(Notification.deduplication_key) == any_(keys)
    )
    return set(scan.session.exec(statement))
