import os

import pytest
from fastapi.testclient import TestClient
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings

from petalfall.config import ENV_PREFIX
from petalfall.main import create_app
from tests.support.databases import create_database
from tests.support.settings import EDITOR_HEADERS, create_settings

hypothesis_settings.register_profile(
    "seeded", derandomize=True, deadline=None, suppress_health_check=list(HealthCheck)
)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(autouse=True)
def _clear_environment(monkeypatch):
    """Keep a developer's own settings, such as a mail server, out of the tests."""
    for name in list(os.environ):
        if name.startswith(ENV_PREFIX) and name != "PETALFALL_TEST_DATABASE_URL":
            monkeypatch.delenv(name)


@pytest.fixture
def settings(tmp_path):
    with create_database(tmp_path) as database_url:
        yield create_settings(database_url, tmp_path / "media")


@pytest.fixture
def client(settings):
    """A client without credentials."""
    with TestClient(create_app(settings)) as client:
        yield client


@pytest.fixture
def editor(client):
    """A client of the same application that sends the passphrase."""
    editor = TestClient(client.app, headers=EDITOR_HEADERS)
    # One event loop for both clients, as in a real server.
    editor.portal = client.portal
    return editor
