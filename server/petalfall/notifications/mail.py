"""Composition and SMTP transport of publish receipts."""

import smtplib
import ssl
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime
from email.headerregistry import Address
from email.message import EmailMessage

from petalfall.config import Settings
from petalfall.notifications.models import PendingReceipt

SMTP_TIMEOUT_SECONDS = 20


def compose_receipt(receipt: PendingReceipt, sender: str) -> EmailMessage:
    bundle = receipt.bundle
    published_at = datetime.fromisoformat(bundle.published_at)
    message = EmailMessage()
    message["From"] = Address("Petalfall", addr_spec=sender)
    message["To"] = receipt.recipient
    message["Subject"] = f"Petalfall version {bundle.version} is published"
    message["Date"] = published_at
    # Constant across retries, so that a mailbox can discard a duplicate.
    message["Message-ID"] = f"<{bundle.checksum[:32]}@{Address(addr_spec=sender).domain}>"
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(
        f"Version {bundle.version} was published on {published_at:%Y-%m-%d at %H:%M} UTC.\n\n"
        f"Note for growers:\n{bundle.release_notes or '(none)'}\n\n"
        f"Checksum: {bundle.checksum}\n",
        cte="quoted-printable",
    )
    return message


@contextmanager
def connect_smtp(settings: Settings) -> Iterator[smtplib.SMTP]:
    address = (settings.mail_host or "", settings.mail_port)
    context = ssl.create_default_context()
    with (
        smtplib.SMTP_SSL(*address, timeout=SMTP_TIMEOUT_SECONDS, context=context)
        if settings.mail_security == "tls"
        else smtplib.SMTP(*address, timeout=SMTP_TIMEOUT_SECONDS)
    ) as smtp:
        if settings.mail_security == "starttls":
            smtp.starttls(context=context)
        if settings.mail_username:
            smtp.login(settings.mail_username, settings.mail_password.get_secret_value())
        yield smtp
