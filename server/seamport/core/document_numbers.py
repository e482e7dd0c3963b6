from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col

from seamport.core.actor import Actor
from seamport.core.models import DocumentCounter


def allocate_document_number(session: Session, actor: Actor, prefix: str) -> str:
    """Return the company's next number for `prefix`, such as `SO-0001`. The counter stays locked until commit."""
    statement = (
        insert(DocumentCounter)
        .values(company_id=actor.company_id, prefix=prefix, last_number=1)
        .on_conflict_do_update(
            index_elements=["company_id", "prefix"], set_={"last_number": DocumentCounter.last_number + 1}
        )
        .returning(col(DocumentCounter.last_number))
    )
    return f"{prefix}-{session.exec(statement).scalar_one():04d}"
