"""The metadata of every table, for migrations and backups."""

from petalfall.bundles.models import BundleVersion
from petalfall.database import Base
from petalfall.drafts.models import StoredDraft
from petalfall.media.models import MediaFile
from petalfall.notifications.models import PendingReceipt

__all__ = ["BundleVersion", "MediaFile", "PendingReceipt", "StoredDraft", "metadata"]

metadata = Base.metadata
