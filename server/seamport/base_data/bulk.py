from collections.abc import Sequence

from sqlmodel import Session

from seamport.base_data.models import BaseDataRecord
from seamport.base_data.schemas import BaseDataCreate
from seamport.core.actor import Actor
from seamport.core.records import insert_rows


def insert_base_data(
    session: Session, actor: Actor, model: type[BaseDataRecord], requests: Sequence[BaseDataCreate]
) -> None:
    """Insert `requests` in bulk. The caller has checked their references and their uniqueness."""
    insert_rows(session, actor, model, [request.model_dump() for request in requests])
