"""Engine creation and schema migration."""

from pathlib import Path
from sqlite3 import Connection as SqliteConnection

from alembic import command
from alembic.config import Config
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import Connection, Engine, create_engine, event, make_url
from sqlalchemy.orm import DeclarativeBase

from petalfall.errors import ConflictError


class Base(DeclarativeBase):
    pass


def configure_sqlite(connection: SqliteConnection, _: object) -> None:
    # The driver's implicit transactions leave out DDL and SELECT, so `begin_sqlite` replaces them.
    connection.isolation_level = None
    connection.execute("PRAGMA journal_mode = WAL")
    connection.execute("PRAGMA synchronous = FULL")
    connection.execute("PRAGMA foreign_keys = ON")


def begin_sqlite(connection: Connection) -> None:
    connection.exec_driver_sql("BEGIN")


def create_database_engine(database_url: str) -> Engine:
    url = make_url(database_url)
    if url.get_backend_name() != "sqlite":
        return create_engine(url, pool_pre_ping=True, hide_parameters=True)
    Path(url.database or "").parent.mkdir(parents=True, exist_ok=True)
    engine = create_engine(url, hide_parameters=True, connect_args={"timeout": 30})
    event.listen(engine, "connect", configure_sqlite)
    event.listen(engine, "begin", begin_sqlite)
    return engine


def create_migration_config() -> Config:
    config = Config()
    config.set_main_option("script_location", "petalfall:migrations")
    return config


def list_schema_revisions() -> list[str]:
    """Return the revisions of this release, newest first."""
    scripts = ScriptDirectory.from_config(create_migration_config()).walk_revisions()
    return [script.revision for script in scripts]


def get_schema_revision(connection: Connection) -> str | None:
    """Return the database's revision, or None if it was never migrated."""
    return MigrationContext.configure(connection).get_current_revision()


def migrate_database(engine: Engine) -> None:
    """Upgrade the schema to the newest revision in one transaction."""
    config = create_migration_config()
    with engine.begin() as connection:
        revision = get_schema_revision(connection)
        if revision is not None and revision not in list_schema_revisions():
            message = f"Schema revision {revision} is from a newer release. Install that release."
            raise ConflictError("schema_mismatch", message)
        config.attributes["connection"] = connection
        command.upgrade(config, "head")
