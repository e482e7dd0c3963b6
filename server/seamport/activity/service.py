from collections.abc import Mapping
from uuid import UUID

from sqlmodel import Session

from seamport.activity.models import ActivityEntry
from seamport.core.actor import Actor
from seamport.core.models import RecordType
from seamport.core.records import insert_record
from seamport.core.schemas import encode_params


def record_activity(
    session: Session,
    actor: Actor,
    order_id: UUID,
    code: str,
    params: Mapping[str, object] | None = None,
    *,
    price_params: Mapping[str, object] | None = None,
    ref_type: RecordType | None = None,
    ref_id: UUID | None = None,
) -> None:
    """Append an entry to the history of `order_id`. Every role reads `params`; put money in `price_params`."""
    insert_record(
        session,
        actor,
        ActivityEntry,
        order_id=order_id,
        code=code,
        params=encode_params(params or {}),
        price_params=encode_params(price_params or {}),
        ref_type=ref_type,
        ref_id=ref_id,
    )
