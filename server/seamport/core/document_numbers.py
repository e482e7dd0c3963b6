from sqlalchemy import text
from sqlmodel import Session

from seamport.core.actor import Actor

# Text, because SQLAlchemy compiles an ON CONFLICT statement again on every execution.
INCREMENT_COUNTER = text("""
    INSERT INTO document_counters (company_id, prefix, last_number) VALUES (:company_id, :prefix, 1)
    ON CONFLICT (company_id, prefix) DO UPDATE SET last_number = document_counters.last_number + 1
    RETURNING last_number
""")


def allocate_document_number(session: Session, actor: Actor, prefix: str) -> str:
    """Return the company's next number for `prefix`, such as `SO-0001`. The counter stays locked until commit."""
    session.flush()
    number = session.connection().scalar(INCREMENT_COUNTER, {"company_id": actor.company_id, "prefix": prefix})
    return f"{prefix}-{number:04d}"
