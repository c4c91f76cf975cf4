"""Publishing: a bundle, its new media and its receipts are stored together or not at all."""

import gzip
import hashlib
import threading
from collections.abc import Iterable
from datetime import UTC, datetime, timedelta

from petalfall.bundles.media_references import (
    correct_audio_seconds,
    find_media_issues,
    list_media_references,
)
from petalfall.bundles.models import BundleVersion
from petalfall.bundles.service import BundleService, decode_version
from petalfall.bundles.tables import RawBundle
from petalfall.bundles.validation import create_json_error, parse_bundle, raise_issues
from petalfall.errors import ConflictError, Issue
from petalfall.media.errors import RefusedMediaError
from petalfall.media.service import MediaBatch, MediaService
from petalfall.notifications.receipts import ReceiptService
from petalfall.schemas import Manifest
from petalfall.serialization import encode_json, format_time

# A media key and the file's content.
Upload = tuple[str, bytes]


def encode_bundle(bundle: RawBundle, published_at: str) -> bytes:
    """Return the bytes that readers download. Rows and unknown fields pass through unchanged."""
    content = {name: value for name, value in bundle.items() if name != "checksum"}
    try:
        return encode_json(content | {"publishedAt": published_at})
    except ValueError as error:
        raise create_json_error(str(error)) from error


def stage_uploads(uploads: Iterable[Upload], batch: MediaBatch) -> dict[str, Issue]:
    """Add `uploads` to `batch`, and return the refusals by media key."""
    refusals = {}
    for key, content in uploads:
        try:
            batch.add_upload(key, content)
        except RefusedMediaError as error:
            refusals[key] = error.create_issue(key)
    return refusals


class Publisher:
    def __init__(
        self, bundles: BundleService, media: MediaService, receipts: ReceiptService
    ) -> None:
        self._bundles = bundles
        self._media = media
        self._receipts = receipts
        self._lock = threading.Lock()

    def publish_bundle(self, body: bytes, uploads: Iterable[Upload]) -> Manifest:
        with self._lock:
            bundle = parse_bundle(body)
            references = list_media_references(bundle)
            with self._media.open_batch() as batch:
                files = self._media.find_files({reference.key for reference in references})
                # First, so that a retry equals the corrected bundle that its version holds.
                correct_audio_seconds(bundle, files)
                self._check_version(bundle)
                refusals = stage_uploads(uploads, batch)
                raise_issues(find_media_issues(bundle, references, files | batch.files, refusals))
                correct_audio_seconds(bundle, batch.files)
                row = self._create_version(bundle)
                self._media.commit_batch(batch, [row, *self._receipts.create_receipts(row)])
            published = self._bundles.latest = decode_version(row)
        self._receipts.schedule_delivery()
        return published.manifest

    def _check_version(self, bundle: RawBundle) -> None:
        # An earlier commit may have succeeded although the connection reported a failure.
        self._bundles.reload_latest()
        latest = self._bundles.latest
        manifest = latest.manifest if latest else None
        next_version = manifest.version + 1 if manifest else 1
        version = bundle["version"]
        if version == next_version:
            return
        if 1 <= version < next_version:
            stored = self._bundles.load_version(version)
            if stored.body == encode_bundle(bundle, stored.manifest.published_at):
                message = f"This bundle is already published as version {version}."
                raise ConflictError("already_published", message, manifest=manifest)
        message = f"The next version is {next_version}, not {version}."
        raise ConflictError("version_conflict", message, manifest=manifest)

    def _create_version(self, bundle: RawBundle) -> BundleVersion:
        time = datetime.now(UTC)
        if latest := self._bundles.latest:
            # Readers order manifests by publishedAt, so it must advance even if the clock does not.
            previous_time = datetime.fromisoformat(latest.manifest.published_at)
            time = max(time, previous_time + timedelta(milliseconds=1))
        published_at = format_time(time)
        body = encode_bundle(bundle, published_at)
        return BundleVersion(
            version=bundle["version"],
            published_at=published_at,
            checksum=hashlib.sha256(body).hexdigest(),
            release_notes=bundle.get("releaseNotes"),
            compressed_body=gzip.compress(body, mtime=0),
        )
