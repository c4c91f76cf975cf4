from sqlalchemy import Double
from sqlalchemy.orm import Mapped, mapped_column

from petalfall.database import Base
from petalfall.media.images import VARIANT_LIMITS
from petalfall.media.schemas import MediaKind


class MediaFile(Base):
    __tablename__ = "media_files"

    key: Mapped[str] = mapped_column(primary_key=True)
    # The directory name. Keys are not used as paths: a file system may ignore their case.
    storage_id: Mapped[str]
    # SHA-256 of the uploaded bytes, which identifies a repeated upload.
    source_checksum: Mapped[str]
    content_type: Mapped[str]
    duration_seconds: Mapped[float | None] = mapped_column(Double)

    @property
    def kind(self) -> MediaKind:
        return "audio" if self.content_type.startswith("audio/") else "image"

    @property
    def variants(self) -> list[str]:
        """The names of the files in the storage directory."""
        return list(VARIANT_LIMITS) if self.kind == "image" else ["full"]
