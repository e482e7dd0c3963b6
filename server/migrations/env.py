from typing import Literal

from alembic import context
from sqlalchemy import TypeDecorator
from sqlmodel import AutoString

from seamport.core.database import create_database_engine
from seamport.core.settings import DatabaseSettings
from seamport.tables import load_metadata


def render_item(kind: str, item: object, _: object) -> str | Literal[False]:
    """Render SQLModel's column types as plain SQLAlchemy types, so that migrations do not depend on SQLModel."""
    if kind != "type":
        return False
    if isinstance(item, AutoString):
        return "sa.String()"
    if isinstance(item, TypeDecorator):
        return f"sa.{item.impl!r}"
    return False


# The dev tools pass their own settings; the alembic command reads DATABASE_URL.
settings = context.config.attributes.get("settings") or DatabaseSettings()
engine = create_database_engine(settings)
with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=load_metadata(), render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
