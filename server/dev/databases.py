"""Creates and migrates the databases of development, tests and benchmarks."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url

from seamport.core.settings import DatabaseSettings

SERVER_DIRECTORY = Path(__file__).parent.parent
DEFAULT_DATABASE_URL = "postgresql:///seamport_dev"


def get_dev_database_url() -> str:
    return os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL)


def replace_database_name(database_url: str, database_name: str) -> str:
    return make_url(database_url).set(database=database_name).render_as_string(hide_password=False)


def connect_to_maintenance_database(database_url: str) -> psycopg.Connection:
    return psycopg.connect(replace_database_name(database_url, "postgres"), autocommit=True, connect_timeout=5)


def create_database_if_missing(database_url: str, template_name: str = "template0") -> None:
    database_name = make_url(database_url).database or ""
    with connect_to_maintenance_database(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [database_name]).fetchone():
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE {}")
            connection.execute(statement.format(sql.Identifier(database_name), sql.Identifier(template_name)))


def build_alembic_config(database_url: str) -> Config:
    settings = DatabaseSettings(database_url=database_url)
    return Config(toml_file=SERVER_DIRECTORY / "pyproject.toml", attributes={"settings": settings})


def migrate_database(database_url: str) -> None:
    command.upgrade(build_alembic_config(database_url), "head")


@contextmanager
def create_temporary_database(purpose: str, *, migrate: bool = True, template_name: str = "template0") -> Iterator[str]:
    """Yield the URL of a new database on the dev server, and drop it afterwards."""
    database_name = f"seamport_{purpose}_{uuid4().hex[:12]}"
    database_url = replace_database_name(get_dev_database_url(), database_name)
    create_database_if_missing(database_url, template_name)
    try:
        if migrate:
            migrate_database(database_url)
        yield database_url
    finally:
        with connect_to_maintenance_database(database_url) as connection:
            connection.execute(sql.SQL("DROP DATABASE {} WITH (FORCE)").format(sql.Identifier(database_name)))
