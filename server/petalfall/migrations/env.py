"""Alembic's entry point, for `migrate_database` and for the `alembic` command."""

from alembic import context
from sqlalchemy import Connection

from petalfall.config import StorageSettings
from petalfall.database import create_database_engine
from petalfall.models import metadata


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=metadata, render_as_batch=True)
    context.run_migrations()


if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    with create_database_engine(StorageSettings().database_url).begin() as new_connection:
        run_migrations(new_connection)
