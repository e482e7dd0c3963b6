from sqlalchemy.orm import Mapped
from sqlmodel import Session, col, func

from seamport.core.actor import Actor
from seamport.core.errors import RuleError
from seamport.core.models import CompanyRow
from seamport.core.records import acquire_advisory_lock, select_records


def validate_unique_text(
    session: Session,
    actor: Actor,
    model: type[CompanyRow],
    column: Mapped[str],
    value: str,
    *,
    record: CompanyRow | None = None,
    field: str,
) -> None:
    """Raise 422 on `field` if a row of the company other than `record` has `value` in `column`, ignoring case.

    A unique index on `(company_id, lower(column))` backs this check; the lock turns a race into the same 422.
    """
    acquire_advisory_lock(session, f"unique:{actor.company_id}:{column}:{value.lower()}")
    statement = select_records(actor, model).where(func.lower(column) == func.lower(value))
    if record is not None:
        statement = statement.where(col(model.id) != record.id)
    if session.exec(statement).first():
        raise RuleError("duplicate_value", f"{field} {value!r} is already in use", {"value": value}, field=field)
