import json
import shutil

import pytest
from sqlalchemy import text

from petalfall.main import create_api
from tests.support.api import get_error
from tests.support.process import SERVER_DIRECTORY
from tests.support.settings import open_editor

ORIGIN = "http://localhost:5173"


def test_committed_openapi_document_is_current():
    committed = json.loads((SERVER_DIRECTORY / "openapi.json").read_text())
    assert committed == create_api().openapi(), "Run: npm run generate:api"


def test_health_is_ok(client):
    assert client.get("/health").json() == {"status": "ok"}


def test_health_fails_without_the_media_directory(client, settings):
    shutil.rmtree(settings.media_directory)
    assert get_error(client.get("/health")) == (503, "storage_unavailable")


def test_health_fails_without_the_database(client):
    with client.app.state.services.engine.begin() as connection:
        connection.execute(text("ALTER TABLE bundle_versions RENAME TO renamed"))
    assert get_error(client.get("/health")) == (503, "storage_unavailable")


@pytest.mark.parametrize(
    ("method", "path", "expected"),
    [
        ("GET", "/absent", (404, "not_found")),
        ("POST", "/manifest", (405, "method_not_allowed")),
        ("GET", "/taxonomy", (422, "invalid_request")),
    ],
)
def test_framework_errors_use_the_common_body(client, method, path, expected):
    assert get_error(client.request(method, path)) == expected


@pytest.mark.parametrize(("cors_origins", "expected"), [([], None), ([ORIGIN], ORIGIN)])
def test_only_configured_origins_are_allowed(settings, cors_origins, expected):
    with open_editor(settings, cors_origins=cors_origins) as editor:
        response = editor.get("/health", headers={"Origin": ORIGIN})
    assert response.headers.get("Access-Control-Allow-Origin") == expected
