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

from sqlalchemy import Connection, Engine, make_url, select
from sqlalchemy.exc import DatabaseError
from sqlalchemy.orm import Session

from petalfall.config import StorageSettings
from petalfall.database import (
    create_database_engine,
    get_schema_revision,
    list_schema_revisions,
    migrate_database,
)
from petalfall.errors import ConflictError, InvalidInputError, NotFoundError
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


def get_archived_database_url(directory: Path) -> str:
    return f"sqlite:///{directory / DATABASE_MEMBER}"


@contextmanager
def open_archived_database(directory: Path) -> Iterator[Connection]:
    """Yield a transaction on the archive's database in `directory`, at the current schema."""
    with open_engine(get_archived_database_url(directory)) as engine:
        migrate_database(engine)
        with engine.begin() as connection:
            yield connection


def copy_tables(source: Connection, target: Connection) -> None:
    for table in metadata.sorted_tables:
        # Few rows at a time: each may hold a whole bundle.
        rows = source.execute(select(table).execution_options(yield_per=10)).mappings()
        for partition in rows.partitions():
            target.execute(table.insert(), [dict(row) for row in partition])


def list_media_files(connection: Connection) -> list[MediaFile]:
    with Session(connection) as session:
        return list(session.scalars(select(MediaFile)))


def check_media_files(files: list[MediaFile], files_directory: Path, source_name: str) -> None:
    for file in files:
        for variant in file.variants:
            if not (files_directory / file.storage_id / variant).is_file():
                message = f"{source_name} lacks {file.storage_id}/{variant}, of media {file.key}."
                raise NotFoundError("media_not_found", message)


def check_database_exists(database_url: str) -> None:
    """Refuse an absent SQLite file, which connecting would create."""
    url = make_url(database_url)
    path = Path(url.database or "").absolute()
    if url.get_backend_name() == "sqlite" and not path.is_file():
        message = f"{path} does not exist. Check PETALFALL_DATABASE_URL."
        raise NotFoundError("database_not_found", message)


def check_schema_revision(connection: Connection) -> None:
    revision, expected = get_schema_revision(connection), list_schema_revisions()[0]
    if revision != expected:
        raise ConflictError(
            "schema_mismatch",
            f"The database has schema revision {revision}, not {expected}. Check "
            "PETALFALL_DATABASE_URL, and run backup from the release that serves it.",
        )


def copy_snapshot(settings: StorageSettings, directory: Path) -> list[MediaFile]:
    """Copy one consistent state of the database into `directory`, and return its media rows."""
    check_database_exists(settings.database_url)
    with open_engine(settings.database_url) as engine, engine.connect() as source:
        # A SQLite transaction in WAL mode is already a snapshot.
        if engine.dialect.name != "sqlite":
            source.execution_options(isolation_level="REPEATABLE READ")
        check_schema_revision(source)
        with open_archived_database(directory) as target:
            copy_tables(source, target)
            return list_media_files(target)


def create_backup(settings: StorageSettings, archive_path: Path) -> None:
    """Write the archive. The server may be running: stored media never changes."""
    if archive_path.exists():
        raise ConflictError("archive_exists", f"{archive_path} already exists.")
    archive_path.parent.mkdir(parents=True, exist_ok=True)
    files_directory = MediaStorage(settings.media_directory).files_directory
    with tempfile.TemporaryDirectory(dir=archive_path.parent) as directory_name:
        directory = Path(directory_name)
        files = copy_snapshot(settings, directory)
        check_media_files(files, files_directory, f"{files_directory} (PETALFALL_MEDIA_DIRECTORY)")
        partial_path = directory / "archive.zip"
        with zipfile.ZipFile(partial_path, "w", strict_timestamps=False) as archive:
            archive.write(directory / DATABASE_MEMBER, DATABASE_MEMBER, zipfile.ZIP_DEFLATED)
            for file in files:
                for variant in file.variants:
                    name = f"{file.storage_id}/{variant}"
                    archive.write(files_directory / name, f"{FILES_MEMBER}/{name}")
        sync_path(partial_path)
        partial_path.rename(archive_path)
    sync_path(archive_path.parent)


def extract_archive(archive_path: Path, directory: Path) -> None:
    message = f"{archive_path} is damaged or is not a Petalfall backup."
    try:
        with zipfile.ZipFile(archive_path) as archive:
            archive.extractall(directory)
        with (
            open_engine(get_archived_database_url(directory)) as engine,
            engine.connect() as connection,
        ):
            revision = get_schema_revision(connection)
    except (zipfile.BadZipFile, zlib.error, EOFError, DatabaseError) as error:
        raise InvalidInputError("invalid_archive", message) from error
    # An absent, empty or foreign database would migrate to one with no content.
    if revision is None:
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
                files = list_media_files(source)
                check_media_files(files, directory / FILES_MEMBER, str(archive_path))
                for file in files:
                    install_files(directory / FILES_MEMBER, file.storage_id, storage)
                sync_path(storage.files_directory)
                for table in reversed(metadata.sorted_tables):
                    target.execute(table.delete())
                copy_tables(source, target)
