import pytest

from tests.support.api import publish_bundle
from tests.support.bundles import create_bundle
from tests.support.process import wait_until
from tests.support.settings import open_editor
from tests.support.smtp import start_smtp_server

RECIPIENTS = ["ana@example.org", "ben@example.org"]


@pytest.fixture
def smtp():
    with start_smtp_server() as server:
        yield server


@pytest.fixture
def settings(settings, smtp):
    mail_settings = {
        "mail_host": "127.0.0.1",
        "mail_port": smtp.server_address[1],
        "mail_security": "none",
        "mail_sender": "petalfall@example.org",
        "mail_recipients": RECIPIENTS,
        "mail_retry_seconds": 0.1,
    }
    return settings.model_copy(update=mail_settings)


def wait_for_messages(smtp, count):
    wait_until(lambda: len(smtp.messages) >= count)
    return smtp.messages


def get_recipients(messages):
    return sorted(message["To"] for message in messages)


def test_each_editor_gets_a_receipt(editor, smtp):
    manifest = publish_bundle(editor, create_bundle()).json()
    messages = wait_for_messages(smtp, 2)
    assert get_recipients(messages) == RECIPIENTS
    assert messages[0]["Subject"] == "Petalfall version 1 is published"
    assert manifest["checksum"] in messages[0].get_content()


def test_note_stays_text_in_the_body(editor, smtp):
    publish_bundle(editor, create_bundle(releaseNotes="<b>Día</b>\r\nBcc: other@example.org"))
    message = wait_for_messages(smtp, 1)[0]
    assert (message["Bcc"], message.get_content_type()) == (None, "text/plain")
    assert "<b>Día</b>" in message.get_content()


def test_stalled_mail_server_does_not_delay_publishing(editor, smtp):
    smtp.may_greet.clear()
    publish_bundle(editor, create_bundle())
    wait_until(lambda: smtp.connection_count)
    assert publish_bundle(editor, create_bundle(version=2)).status_code == 201
    assert smtp.messages == []
    smtp.may_greet.set()
    assert len(wait_for_messages(smtp, 4)) == 4


def test_receipt_survives_a_mail_outage(editor, smtp):
    smtp.is_available = False
    publish_bundle(editor, create_bundle())
    wait_until(lambda: smtp.connection_count >= 2)
    smtp.is_available = True
    assert get_recipients(wait_for_messages(smtp, 2)) == RECIPIENTS


def test_receipt_survives_a_restart_and_is_sent_once(settings, smtp):
    smtp.is_available = False
    with open_editor(settings) as editor:
        publish_bundle(editor, create_bundle())
    smtp.is_available = True
    with open_editor(settings):
        wait_for_messages(smtp, 2)
    with open_editor(settings) as editor:
        publish_bundle(editor, create_bundle(version=2))
        messages = wait_for_messages(smtp, 4)
    assert [message["Subject"].split()[2] for message in messages] == ["1", "1", "2", "2"]


def test_refused_recipient_is_retried_alone(editor, smtp):
    smtp.refused_recipient = RECIPIENTS[0]
    publish_bundle(editor, create_bundle())
    assert get_recipients(wait_for_messages(smtp, 1)) == RECIPIENTS[1:]
    smtp.refused_recipient = None
    assert get_recipients(wait_for_messages(smtp, 2)) == RECIPIENTS


def test_removed_recipient_gets_no_pending_receipt(settings, smtp):
    smtp.is_available = False
    with open_editor(settings) as editor:
        publish_bundle(editor, create_bundle())
    smtp.is_available = True
    with open_editor(settings, mail_recipients=RECIPIENTS[1:]):
        wait_for_messages(smtp, 1)
    assert get_recipients(smtp.messages) == RECIPIENTS[1:]


def test_starttls_never_falls_back_to_plain_text(settings, smtp):
    with open_editor(settings, mail_security="starttls") as editor:
        publish_bundle(editor, create_bundle())
        wait_until(lambda: smtp.connection_count >= 2)
    assert smtp.messages == []
