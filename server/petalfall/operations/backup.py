"""Backup and restore.

An archive is a ZIP file with `database.sqlite` and `files/STORAGE_ID/VARIANT`, whichever
database the server uses. It therefore also moves content between SQLite and PostgreSQL.
"""

import tempfile
import zipfile
import zlib
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import Connection, Engine, select

from petalfall.config import StorageSettings
from petalfall.database import create_database_engine, create_migration_config, migrate_database
from petalfall.errors import ConflictError, InvalidInputError
from petalfall.media.storage import MediaStorage, sync_path
from petalfall.models import MediaFile, metadata
from petalfall.operations.lock import lock_storage

DATABASE_MEMBER = "database.sqlite"
FILES_MEMBER = "files"


@contextmanager
def open_engine(database_url: str) -> Iterator[Engine]:
    engine = create_database_engine(database_url)
    try:
        yield engine
    finally:
        engine.dispose()


@contextmanager
def open_archived_database(directory: Path) -> Iterator[Connection]:
    """Yield a transaction on the archive's database in `directory`, at the current schema."""
    with open_engine(f"sqlite:///{directory / DATABASE_MEMBER}") as engine:
        migrate_database(engine)
        with engine.begin() as connection:
            yield connection


def copy_tables(source: Connection, target: Connection) -> None:
    for table in metadata.sorted_tables:
        # Few rows at a time: each may hold a whole bundle.
        rows = source.execute(select(table).execution_options(yield_per=10)).mappings()
        for partition in rows.partitions():
            target.execute(table.insert(), [dict(row) for row in partition])


def check_schema_revision(connection: Connection) -> None:
    revision = MigrationContext.configure(connection).get_current_revision()
    expected = ScriptDirectory.from_config(create_migration_config()).get_current_head()
    if revision != expected:
        raise ConflictError(
            "schema_mismatch",
            f"The database has schema revision {revision}, not {expected}. Check "
            "PETALFALL_DATABASE_URL, and run backup from the release that serves it.",
        )


def copy_snapshot(settings: StorageSettings, directory: Path) -> list[str]:
    """Copy one consistent state of the database into `directory`, and return its storage ids."""
    with open_engine(settings.database_url) as engine, engine.connect() as source:
        # A SQLite transaction in WAL mode is already a snapshot.
        if engine.dialect.name != "sqlite":
            source.execution_options(isolation_level="REPEATABLE READ")
        check_schema_revision(source)
        with open_archived_database(directory) as target:
            copy_tables(source, target)
            return list(target.scalars(select(MediaFile.storage_id)))


def create_backup(settings: StorageSettings, archive_path: Path) -> None:
    """Write the archive. The server may be running: stored media never changes."""
    if archive_path.exists():
        raise ConflictError("archive_exists", f"{archive_path} already exists.")
    archive_path.parent.mkdir(parents=True, exist_ok=True)
    files_directory = MediaStorage(settings.media_directory).files_directory
    with tempfile.TemporaryDirectory(dir=archive_path.parent) as directory_name:
        directory = Path(directory_name)
        storage_ids = copy_snapshot(settings, directory)
        partial_path = directory / "archive.zip"
        with zipfile.ZipFile(partial_path, "w", strict_timestamps=False) as archive:
            archive.write(directory / DATABASE_MEMBER, DATABASE_MEMBER, zipfile.ZIP_DEFLATED)
            for storage_id in storage_ids:
                for path in (files_directory / storage_id).iterdir():
                    archive.write(path, f"{FILES_MEMBER}/{storage_id}/{path.name}")
        sync_path(partial_path)
        partial_path.rename(archive_path)
    sync_path(archive_path.parent)


def extract_archive(archive_path: Path, directory: Path) -> None:
    message = f"{archive_path} is damaged or is not a Petalfall backup."
    try:
        with zipfile.ZipFile(archive_path) as archive:
            archive.extractall(directory)
    except (zipfile.BadZipFile, zlib.error, EOFError) as error:
        raise InvalidInputError("invalid_archive", message) from error
    if not (directory / DATABASE_MEMBER).is_file():
        raise InvalidInputError("invalid_archive", message)


def check_empty(connection: Connection) -> None:
    for table in metadata.sorted_tables:
        if connection.execute(select(*table.primary_key).limit(1)).first():
            message = "The database has content. Pass --replace to discard it."
            raise ConflictError("database_not_empty", message)


def install_files(source_directory: Path, storage_id: str, storage: MediaStorage) -> None:
    target_directory = storage.files_directory / storage_id
    target_directory.mkdir(exist_ok=True)
    for path in (source_directory / storage_id).iterdir():
        sync_path(path)
        path.replace(target_directory / path.name)
    sync_path(target_directory)


def restore_backup(settings: StorageSettings, archive_path: Path, *, replace: bool) -> None:
    """Load the archive in one transaction, so that a failure leaves the old content in place."""
    storage = MediaStorage(settings.media_directory)
    with lock_storage(settings), open_engine(settings.database_url) as engine:
        storage.prepare_directories()
        with tempfile.TemporaryDirectory(dir=storage.staging_directory) as directory_name:
            directory = Path(directory_name)
            extract_archive(archive_path, directory)
            migrate_database(engine)
            with open_archived_database(directory) as source, engine.begin() as target:
                if not replace:
                    check_empty(target)
                for storage_id in source.scalars(select(MediaFile.storage_id)):
                    install_files(directory / FILES_MEMBER, storage_id, storage)
                sync_path(storage.files_directory)
                for table in reversed(metadata.sorted_tables):
                    target.execute(table.delete())
                copy_tables(source, target)
