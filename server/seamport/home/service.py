from sqlmodel import Session, col, select

from seamport.approvals.service import count_decidable_approvals
from seamport.base_data.models import Party, PartyType
from seamport.core.actor import Actor
from seamport.core.records import count_rows, select_records
from seamport.home.schemas import HomeRead
from seamport.notifications.inbox import select_own_notifications
from seamport.notifications.models import MESSAGE_KINDS, Notification
from seamport.samples.models import Sample
from seamport.tasks.models import Task


def get_home(session: Session, actor: Actor) -> HomeRead:
    open_tasks = select_records(actor, Task).where(Task.assignee_id == actor.user_id, ~col(Task.done))
    unread = select_own_notifications(actor).where(~col(Notification.read))
    is_message = col(Notification.kind).in_(MESSAGE_KINDS)
    has_customer = select_records(actor, Party).where(Party.type == PartyType.CUSTOMER).exists()
    has_sample = select_records(actor, Sample).exists()
    return HomeRead(
        pending_approval_count=count_decidable_approvals(session, actor),
        open_task_count=count_rows(session, open_tasks),
        unread_alert_count=count_rows(session, unread.where(~is_message)),
        unread_message_count=count_rows(session, unread.where(is_message)),
        has_customer_or_sample=session.exec(select(has_customer | has_sample)).one(),
    )
