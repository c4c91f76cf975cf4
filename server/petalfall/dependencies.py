"""The application's services, and the dependency that hands them to a route."""

from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.orm import sessionmaker

from petalfall.bundles.publisher import Publisher
from petalfall.bundles.service import BundleService
from petalfall.config import Settings
from petalfall.database import create_database_engine, migrate_database
from petalfall.drafts.service import DraftService
from petalfall.media.service import MediaService
from petalfall.media.storage import MediaStorage
from petalfall.notifications.broadcaster import Broadcaster
from petalfall.notifications.receipts import ReceiptService


class Services:
    def __init__(self, settings: Settings) -> None:
        self.engine = create_database_engine(settings.database_url)
        sessions = sessionmaker(self.engine, expire_on_commit=False)
        self.media = MediaService(sessions, MediaStorage(settings.media_directory))
        self.bundles = BundleService(sessions)
        self.drafts = DraftService(sessions, self.media)
        self.receipts = ReceiptService(sessions, settings)
        self.publisher = Publisher(self.bundles, self.media, self.receipts)
        self.broadcaster = Broadcaster()

    def prepare_storage(self) -> None:
        """Migrate the database and check the media directory. Idempotent."""
        migrate_database(self.engine)
        self.media.storage.prepare_directories()
        self.media.check_directory()

    def start(self) -> None:
        self.prepare_storage()
        self.bundles.reload_latest()
        self.receipts.start()

    def stop(self) -> None:
        self.receipts.stop()
        self.engine.dispose()


async def get_services(connection: HTTPConnection) -> Services:
    services: Services = connection.app.state.services
    return services


ServicesDependency = Annotated[Services, Depends(get_services)]
