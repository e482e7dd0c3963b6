"""Tasks, messages, work logs and today's deadline alerts."""

from datetime import timedelta
from functools import partial
from uuid import UUID, uuid4

from sqlmodel import col, update

from dev.demo.context import Demo
from dev.demo.timeline import Event
from seamport.core.actor import Actor
from seamport.core.clock import get_now
from seamport.identity.models import Company
from seamport.notifications.messages import send_message
from seamport.notifications.models import Notification
from seamport.notifications.schemas import MessageCreate
from seamport.tasks.schemas import TaskCreate
from seamport.tasks.service import create_task, set_task_done
from seamport.work_logs.schemas import WorkLogCreate
from seamport.work_logs.service import create_work_log
from seamport.workflows.deadline_alerts import raise_deadline_alerts

UNREAD_PERIOD = timedelta(days=2)
# Days between a task's creation and its due date.
TASK_LEAD_DAYS = 8


def plan_collaboration_events(demo: Demo) -> list[Event]:
    return [
        *_plan_task_events(demo),
        *_plan_message_events(demo),
        *_plan_work_log_events(demo),
        Event(0, partial(_mark_old_notifications_read, demo)),
        Event(0, lambda: raise_deadline_alerts(demo.session, demo.session.get_one(Company, demo.admin.company_id))),
    ]


def _plan_task_events(demo: Demo) -> list[Event]:
    def assign_task(task_id: UUID, creator: Actor, assignee: Actor, title: str, due_day: int, po_no: str) -> None:
        request = TaskCreate(
            id=task_id,
            title=title,
            assignee_id=assignee.user_id,
            due_date=demo.get_date(due_day),
            order_id=demo.order_ids.get(po_no),
        )
        create_task(demo.session, creator, request)

    # Creator, assignee, title, due day, customer PO number, and the day it is done.
    tasks = [
        (demo.admin, demo.sales, "确认 Polo 衫中查时间", -1, "45001", None),
        (demo.admin, demo.sales, "给客户寄产前样", 0, "HK-1302", None),
        (demo.admin, demo.buyer, "催面料厂给出新交期", 0, "HK-1302", None),
        (demo.admin, demo.finance, "跟进逾期尾款", 2, "KO-7902", None),
        (demo.sales, demo.admin, "核定 T 恤翻单报价", 0, "MA-2455", None),
        (demo.sales, demo.warehouse, "盘点胶袋和纸箱", 1, "", None),
        (demo.sales, demo.production, "安排余数装箱", 3, "MA-2402", None),
        (demo.finance, demo.admin, "审核上月工资表", 4, "", None),
        (demo.admin, demo.second_sales, "Book space for the shirt order", 6, "MS-0561", None),
        (demo.admin, demo.sales, "整理唛头资料", -3, "MA-2402", -3),
        (demo.sales, demo.admin, "确认色样意见", -2, "45077", -1),
        (demo.admin, demo.buyer, "比较三家纽扣供应商的报价", -1, "", -1),
    ]
    events = []
    for creator, assignee, title, due_day, po_no, done_day in tasks:
        task_id = uuid4()
        events.append(
            Event(due_day - TASK_LEAD_DAYS, partial(assign_task, task_id, creator, assignee, title, due_day, po_no))
        )
        if done_day is not None:
            events.append(Event(done_day, partial(set_task_done, demo.session, assignee, task_id, done=True)))
    return events


def _plan_message_events(demo: Demo) -> list[Event]:
    messages = [
        (-4, demo.admin, demo.sales, "Polo 衫这周能安排中查吗？"),
        (-3, demo.sales, demo.admin, "验货员周四才有空，我再问问能不能提前。"),
        (-2, demo.buyer, demo.sales, "卫衣面料染厂要返修，交期还没定，有消息我马上告诉你。"),
        (
            -1,
            demo.second_sales,
            demo.admin,
            "The customer confirmed the shipping marks. I will update the order notes.",
        ),
        (0, demo.sales, demo.admin, "已经约好了，明天上午九点到车间。"),
    ]
    return [
        Event(
            day, partial(send_message, demo.session, sender, MessageCreate(recipient_id=recipient.user_id, text=text))
        )
        for day, sender, recipient, text in messages
    ]


def _plan_work_log_events(demo: Demo) -> list[Event]:
    entries = [
        (-3, demo.sales, "整理 T 恤订单的唛头资料并发给工厂。\n与客户确认 Polo 衫洗标内容。"),
        (-2, demo.sales, "去一车间查看 Polo 衫车缝进度。\n联系验货公司预约中查。"),
        (-1, demo.sales, "寄出色样两份。\n核对余数装箱明细。\n明天：确认中查时间。"),
        (-2, demo.second_sales, "Checked the L/C terms against the shirt order.\nAsked the forwarder for sailings."),
        (-1, demo.second_sales, "Shipping marks confirmed.\nSent the weekly status report to two customers."),
        (-1, demo.buyer, "比较三家纽扣供应商的报价。\n卫衣面料仍未到仓，已再次催促染厂。"),
        (-1, demo.production, "Polo 衫车缝正常，包装完成四成。\n二车间一台平车送修。"),
        (-2, demo.admin, "召开周例会，核对本月出货计划。"),
        (-1, demo.admin, "确认色样意见。\n与银行沟通信用证交单安排。"),
        (0, demo.warehouse, "衬衫辅料发往车间。\n整理面料货架。"),
    ]
    return [
        Event(day, partial(create_work_log, demo.session, author, WorkLogCreate(date=demo.get_date(day), text=text)))
        for day, author, text in entries
    ]


def _mark_old_notifications_read(demo: Demo) -> None:
    demo.session.exec(update(Notification).where(col(Notification.at) < get_now() - UNREAD_PERIOD).values(read=True))
