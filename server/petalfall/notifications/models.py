from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from petalfall.bundles.models import BundleVersion
from petalfall.database import Base


class PendingReceipt(Base):
    """A mail that is still to be sent. Delivery deletes the row."""

    __tablename__ = "pending_receipts"

    version: Mapped[int] = mapped_column(ForeignKey(BundleVersion.version), primary_key=True)
    recipient: Mapped[str] = mapped_column(primary_key=True)

    bundle: Mapped[BundleVersion] = relationship(lazy="joined")
