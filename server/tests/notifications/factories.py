from uuid import UUID, uuid4

from sqlmodel import Session

from seamport.core.models import RecordType
from seamport.notifications.models import NotificationKind
from seamport.notifications.service import notify_users


def send_message(sender, recipient, text="The lab dips have arrived", **overrides):
    return sender.post("/messages", {"recipientId": recipient.id, "text": text, **overrides})


def create_received_message(company):
    return send_message(company.get_user("sales"), company.admin)


def create_notification(company, user, **overrides):
    """Store a notification for `user`, by default a low-stock alert."""
    values = {
        "kind": NotificationKind.LOW_STOCK,
        "code": "low_stock",
        "params": {"materialName": "Cotton piqué", "onHand": "90.5000", "safetyStock": "1200", "unit": "m"},
        "ref_type": RecordType.MATERIAL,
        "ref_id": uuid4(),
        **overrides,
    }
    with Session(company.client.app.state.database.engine) as session, session.begin():
        notify_users(session, UUID(company.id), [UUID(user.id)], **values)
