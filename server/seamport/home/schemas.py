from seamport.core.schemas import Schema


class HomeRead(Schema):
    pending_approval_count: int
    open_task_count: int
    unread_alert_count: int
    unread_message_count: int
    has_customer_or_sample: bool
