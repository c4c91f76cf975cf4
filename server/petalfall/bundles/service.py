"""Reading of published versions. The latest is served from memory."""

import gzip
from dataclasses import dataclass
from functools import cached_property

from sqlalchemy import select
from sqlalchemy.orm import Session, sessionmaker

from petalfall.bundles.models import BundleVersion
from petalfall.bundles.schemas import VersionSummary
from petalfall.errors import NotFoundError
from petalfall.limits import MAX_VERSION
from petalfall.schemas import Manifest


@dataclass(frozen=True)
class PublishedBundle:
    """A version with its response bodies, each encoded once."""

    manifest: Manifest
    manifest_body: bytes
    compressed_body: bytes

    @cached_property
    def body(self) -> bytes:
        return gzip.decompress(self.compressed_body)


def decode_version(row: BundleVersion) -> PublishedBundle:
    manifest = Manifest.model_validate(row, from_attributes=True)
    return PublishedBundle(
        manifest=manifest,
        manifest_body=manifest.model_dump_json().encode(),
        compressed_body=row.compressed_body,
    )


class BundleService:
    def __init__(self, sessions: sessionmaker[Session]) -> None:
        self._sessions = sessions
        self.latest: PublishedBundle | None = None

    def reload_latest(self) -> None:
        query = select(BundleVersion).order_by(BundleVersion.version.desc()).limit(1)
        with self._sessions() as session:
            row = session.scalar(query)
            if row is None:
                self.latest = None
            elif self.latest is None or self.latest.manifest.checksum != row.checksum:
                self.latest = decode_version(row)

    def load_version(self, version: int) -> PublishedBundle:
        with self._sessions() as session:
            row = session.get(BundleVersion, version) if 1 <= version <= MAX_VERSION else None
            if row is None:
                raise NotFoundError("version_not_found", f"Version {version} does not exist.")
            return decode_version(row)

    def list_versions(self) -> list[VersionSummary]:
        with self._sessions() as session:
            rows = session.scalars(select(BundleVersion).order_by(BundleVersion.version.desc()))
            return [VersionSummary.model_validate(row, from_attributes=True) for row in rows]
