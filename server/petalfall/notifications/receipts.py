"""Publish receipts: recorded with the version, and mailed at least once by a background job."""

import logging
import smtplib
from datetime import UTC

from apscheduler.executors.pool import ThreadPoolExecutor
from apscheduler.schedulers.background import BackgroundScheduler
from sqlalchemy import select
from sqlalchemy.orm import Session, sessionmaker

from petalfall.bundles.models import BundleVersion
from petalfall.config import Settings
from petalfall.notifications.mail import compose_receipt, connect_smtp
from petalfall.notifications.models import PendingReceipt

logger = logging.getLogger(__name__)


class ReceiptService:
    def __init__(self, sessions: sessionmaker[Session], settings: Settings) -> None:
        self._sessions = sessions
        self._settings = settings
        # One worker thread, so that two runs never send the same receipt.
        self._scheduler = BackgroundScheduler(
            executors={"default": ThreadPoolExecutor(max_workers=1)},
            job_defaults={"misfire_grace_time": None},
            timezone=UTC,
        )

    def start(self) -> None:
        if self._settings.mail_host:
            self._scheduler.start()
            retry_seconds = self._settings.mail_retry_seconds
            self._scheduler.add_job(self._deliver_receipts, "interval", seconds=retry_seconds)
            self.schedule_delivery()

    def stop(self) -> None:
        if self._scheduler.running:
            self._scheduler.shutdown()

    def create_receipts(self, bundle: BundleVersion) -> list[PendingReceipt]:
        """Return the rows to commit together with `bundle`."""
        recipients = dict.fromkeys(self._settings.mail_recipients)
        return [PendingReceipt(bundle=bundle, recipient=recipient) for recipient in recipients]

    def schedule_delivery(self) -> None:
        if self._scheduler.running:
            self._scheduler.add_job(self._deliver_receipts)

    def _deliver_receipts(self) -> None:
        with self._sessions() as session:
            receipts = list(
                session.scalars(select(PendingReceipt).order_by(PendingReceipt.version))
            )
        if not receipts:
            return
        try:
            with connect_smtp(self._settings) as smtp:
                for receipt in receipts:
                    if self._send_receipt(smtp, receipt):
                        with self._sessions.begin() as session:
                            session.delete(receipt)
        except OSError as error:
            logger.warning("Mail delivery failed and will be retried: %r", error)

    def _send_receipt(self, smtp: smtplib.SMTP, receipt: PendingReceipt) -> bool:
        """Return whether `receipt` is settled. A refused recipient does not hold up the others."""
        if receipt.recipient not in self._settings.mail_recipients:
            return True
        try:
            smtp.send_message(compose_receipt(receipt, self._settings.mail_sender or ""))
        except (smtplib.SMTPRecipientsRefused, smtplib.SMTPDataError) as error:
            logger.warning(
                "Mail to %s was refused and will be retried: %r", receipt.recipient, error
            )
            return False
        return True
