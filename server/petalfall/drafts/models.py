from sqlalchemy import JSON
from sqlalchemy.orm import Mapped, mapped_column

from petalfall.database import Base


class StoredDraft(Base):
    __tablename__ = "drafts"

    id: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    revision: Mapped[int]
    saved_at: Mapped[str]
    media_keys: Mapped[list[str]] = mapped_column(JSON)
    # UTF-8 JSON that only the app interprets.
    content: Mapped[bytes] = mapped_column(deferred=True)
