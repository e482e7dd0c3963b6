from collections.abc import Mapping, Sequence

from sqlmodel import Session

from seamport.base_data.models import BaseDataRecord
from seamport.core.actor import Actor
from seamport.core.records import acquire_advisory_lock, insert_rows


def lock_base_data(session: Session, actor: Actor) -> None:
    """Serialise an import with other imports and with changes of material codes, so that it sees all of their rows."""
    acquire_advisory_lock(session, f"base_data:{actor.company_id}")


def insert_base_data(
    session: Session, actor: Actor, model: type[BaseDataRecord], records: Sequence[Mapping[str, object]]
) -> None:
    """Insert `records` in bulk. The caller has checked their values, their references and their uniqueness."""
    insert_rows(session, actor, model, records)
