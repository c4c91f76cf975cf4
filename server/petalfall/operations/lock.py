"""Exclusive use of a data set by one process."""

from collections.abc import Iterator
from contextlib import contextmanager

from filelock import FileLock, Timeout

from petalfall.config import StorageSettings
from petalfall.errors import ConflictError


@contextmanager
def lock_storage(settings: StorageSettings) -> Iterator[None]:
    """Exclude other servers and restores: a server caches the latest version in memory."""
    settings.media_directory.mkdir(parents=True, exist_ok=True)
    try:
        held_lock = FileLock(settings.media_directory / "server.lock").acquire(blocking=False)
    except Timeout as error:
        message = f"Another process is using {settings.media_directory}. Stop it first."
        raise ConflictError("storage_in_use", message) from error
    with held_lock:
        yield
