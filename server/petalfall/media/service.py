"""Write-once media. A key exists once its row is committed, which follows its files."""

import hashlib
import threading
from collections.abc import Iterable, Iterator
from contextlib import contextmanager

from sqlalchemy import select
from sqlalchemy.orm import Session, sessionmaker

from petalfall.errors import ConflictError, InvalidInputError, NotFoundError, UnavailableError
from petalfall.media.audio import read_audio
from petalfall.media.errors import RefusedMediaError
from petalfall.media.images import JPEG_SIGNATURE, create_image_variants
from petalfall.media.models import MediaFile
from petalfall.media.storage import MediaStorage

KEYS_PER_QUERY = 500


class MediaBatch:
    """Uploads that are validated and staged, and not yet visible."""

    def __init__(self, service: "MediaService") -> None:
        self._service = service
        self.files: dict[str, MediaFile] = {}

    def add_upload(self, key: str, content: bytes) -> MediaFile:
        """Stage `content`, unless `key` already holds it. Raises `RefusedMediaError`."""
        checksum = hashlib.sha256(content).hexdigest()
        if existing := self.files.get(key) or self._service.find_files([key]).get(key):
            if existing.source_checksum != checksum:
                raise RefusedMediaError("media_key_conflict", "The key holds different content.")
            return existing
        file = MediaFile(key=key, source_checksum=checksum, duration_seconds=None)
        if content.startswith(JPEG_SIGNATURE):
            variants = create_image_variants(content)
            file.content_type = "image/jpeg"
        else:
            clip = read_audio(content)
            variants = {"full": clip.content}
            file.content_type, file.duration_seconds = clip.content_type, clip.duration_seconds
        file.storage_id = self._service.storage.stage_variants(variants)
        self.files[key] = file
        return file


class MediaService:
    def __init__(self, sessions: sessionmaker[Session], storage: MediaStorage) -> None:
        self._sessions = sessions
        self.storage = storage
        # One batch at a time bounds decoder memory and rules out a race for a key.
        self._batch_lock = threading.Lock()

    def find_files(self, keys: Iterable[str]) -> dict[str, MediaFile]:
        """Return the stored files among `keys`."""
        key_list = list(keys)
        files = {}
        with self._sessions() as session:
            for start in range(0, len(key_list), KEYS_PER_QUERY):
                condition = MediaFile.key.in_(key_list[start : start + KEYS_PER_QUERY])
                for file in session.scalars(select(MediaFile).where(condition)):
                    files[file.key] = file
        return files

    def find_missing_keys(self, keys: list[str]) -> list[str]:
        files = self.find_files(keys)
        return [key for key in dict.fromkeys(keys) if key not in files]

    def get_file(self, key: str) -> MediaFile:
        if file := self.find_files([key]).get(key):
            return file
        raise NotFoundError("media_not_found", f"No media has the key {key}.")

    def check_directory(self) -> None:
        """Refuse an empty media directory beside a database with media: a wrong path or mount."""
        with self._sessions() as session:
            has_rows = session.scalar(select(MediaFile.key).limit(1)) is not None
        if has_rows and not any(self.storage.files_directory.iterdir()):
            raise UnavailableError(
                "storage_unavailable",
                f"The database refers to media, but {self.storage.files_directory} is empty. "
                "Check PETALFALL_MEDIA_DIRECTORY, or restore a backup.",
            )

    def store_upload(self, key: str, content: bytes) -> tuple[MediaFile, bool]:
        """Return the file, and whether this call created it."""
        with self.open_batch() as batch:
            try:
                file = batch.add_upload(key, content)
            except RefusedMediaError as error:
                issue = error.create_issue(key)
                if error.code == "media_key_conflict":
                    raise ConflictError(error.code, issue.message, issues=[issue]) from error
                raise InvalidInputError("invalid_media", issue.message, issues=[issue]) from error
            self.commit_batch(batch)
            return file, bool(batch.files)

    @contextmanager
    def open_batch(self) -> Iterator[MediaBatch]:
        """Yield a batch. Whatever it holds on exit and has not committed is discarded."""
        with self._batch_lock:
            batch = MediaBatch(self)
            try:
                yield batch
            finally:
                self.storage.discard_staged(file.storage_id for file in batch.files.values())

    def commit_batch(self, batch: MediaBatch, other_rows: Iterable[object] = ()) -> None:
        """Store the files of `batch` and `other_rows` in one transaction."""
        storage_ids = {file.storage_id for file in batch.files.values()}
        try:
            self.storage.install_staged(storage_ids)
            with self._sessions.begin() as session:
                session.add_all([*batch.files.values(), *other_rows])
        except Exception:
            # A commit whose reply was lost may have succeeded, so ask before deleting its files.
            committed_ids = {file.storage_id for file in self.find_files(batch.files).values()}
            self.storage.remove_installed(storage_ids - committed_ids)
            raise
