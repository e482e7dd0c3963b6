from collections.abc import Mapping, Sequence

from sqlmodel import Session

from seamport.base_data.models import BaseDataRecord
from seamport.core.actor import Actor
from seamport.core.records import insert_rows


def insert_base_data(
    session: Session, actor: Actor, model: type[BaseDataRecord], records: Sequence[Mapping[str, object]]
) -> None:
    """Insert `records` in bulk. The caller has checked their values, their references and their uniqueness."""
    insert_rows(session, actor, model, records)
