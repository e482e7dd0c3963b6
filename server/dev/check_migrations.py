"""Exits with an error if the migrations do not produce the schema that the models declare."""

from alembic import command

from dev.databases import build_alembic_config, create_temporary_database

if __name__ == "__main__":
    with create_temporary_database("drift") as database_url:
        command.check(build_alembic_config(database_url))
