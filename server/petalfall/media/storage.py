"""The media directory: `files/STORAGE_ID/VARIANT`, and `staging/` for uncommitted uploads."""

import os
import shutil
import tempfile
import uuid
from collections.abc import Iterable, Mapping
from pathlib import Path


def sync_path(path: Path) -> None:
    """Flush a file's content or a directory's entries to the disk."""
    descriptor = os.open(path, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


class MediaStorage:
    def __init__(self, media_directory: Path) -> None:
        self.files_directory = media_directory / "files"
        self.staging_directory = media_directory / "staging"

    def prepare_directories(self) -> None:
        """Create the directories, and discard uploads that a killed process left behind."""
        shutil.rmtree(self.staging_directory, ignore_errors=True)
        self.staging_directory.mkdir(parents=True, exist_ok=True)
        self.files_directory.mkdir(exist_ok=True)

    def check_writable(self) -> None:
        with tempfile.TemporaryFile(dir=self.files_directory, buffering=0) as file:
            file.write(b"\0")

    def get_path(self, storage_id: str, variant: str) -> Path:
        return self.files_directory / storage_id / variant

    def stage_variants(self, variants: Mapping[str, bytes]) -> str:
        """Write `variants` durably and return their new storage id."""
        storage_id = uuid.uuid4().hex
        directory = self.staging_directory / storage_id
        try:
            directory.mkdir()
            for name, content in variants.items():
                (directory / name).write_bytes(content)
                sync_path(directory / name)
            sync_path(directory)
        except OSError:
            self.discard_staged([storage_id])
            raise
        return storage_id

    def install_staged(self, storage_ids: Iterable[str]) -> None:
        for storage_id in storage_ids:
            (self.staging_directory / storage_id).rename(self.files_directory / storage_id)
        sync_path(self.files_directory)

    def discard_staged(self, storage_ids: Iterable[str]) -> None:
        for storage_id in storage_ids:
            shutil.rmtree(self.staging_directory / storage_id, ignore_errors=True)

    def remove_installed(self, storage_ids: Iterable[str]) -> None:
        for storage_id in storage_ids:
            shutil.rmtree(self.files_directory / storage_id, ignore_errors=True)
