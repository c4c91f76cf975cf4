from sqlalchemy import JSON
from sqlalchemy.orm import Mapped, mapped_column

from petalfall.database import Base


class BundleVersion(Base):
    __tablename__ = "bundle_versions"

    version: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    published_at: Mapped[str]
    checksum: Mapped[str]
    # JSON, because a PostgreSQL text column cannot hold every string that a bundle can.
    release_notes: Mapped[str | None] = mapped_column(JSON, nullable=False)
    compressed_body: Mapped[bytes] = mapped_column(deferred=True)
