import hashlib

import pytest

from tests.support.api import get_error, publish_bundle
from tests.support.bundles import create_bundle
from tests.support.settings import open_editor


@pytest.fixture
def manifest(editor):
    return publish_bundle(editor, create_bundle()).json()


def test_manifest_is_404_until_a_publish(client):
    assert get_error(client.get("/manifest")) == (404, "not_published")


def test_manifest_equals_the_publish_response(client, manifest):
    assert client.get("/manifest").json() == manifest
    assert set(manifest) == {"version", "publishedAt", "checksum"}


@pytest.mark.usefixtures("manifest")
@pytest.mark.parametrize("path", ["/manifest", "/bundle/1"])
def test_unchanged_resource_is_304(client, path):
    response = client.get(path, headers={"If-None-Match": client.get(path).headers["ETag"]})
    assert (response.status_code, response.content) == (304, b"")


def test_etag_weakened_by_a_proxy_still_matches(client, manifest):
    headers = {"If-None-Match": f'"other", W/"{manifest["checksum"]}"'}
    assert client.get("/manifest", headers=headers).status_code == 304


def test_stale_etag_gets_the_new_manifest(client, editor, manifest):
    publish_bundle(editor, create_bundle(version=2))
    response = client.get("/manifest", headers={"If-None-Match": f'"{manifest["checksum"]}"'})
    assert response.json()["version"] == 2


@pytest.mark.parametrize(
    ("accept_encoding", "content_encoding"),
    [("br, gzip", "gzip"), ("gzip;q=0.5", "gzip"), ("identity", None), ("gzip;q=0, br", None)],
)
def test_checksum_covers_the_uncompressed_body(client, manifest, accept_encoding, content_encoding):
    response = client.get("/bundle/1", headers={"Accept-Encoding": accept_encoding})
    assert response.headers.get("Content-Encoding") == content_encoding
    assert hashlib.sha256(response.content).hexdigest() == manifest["checksum"]


def test_bundle_is_immutable_only_with_its_checksum(client, manifest):
    response = client.get("/bundle/1", params={"checksum": manifest["checksum"]})
    assert "immutable" in response.headers["Cache-Control"]
    assert client.get("/bundle/1").headers["Cache-Control"] == "no-cache"


@pytest.mark.usefixtures("manifest")
@pytest.mark.parametrize("path", ["0", "2", "-1", "latest", "9" * 10, "9" * 30, "1?checksum=abc"])
def test_unknown_version_is_an_uncached_404(client, path):
    response = client.get(f"/bundle/{path}")
    assert get_error(response) == (404, "version_not_found")
    assert response.headers["Cache-Control"] == "no-store"


def test_older_version_keeps_its_bytes(client, editor, manifest):
    publish_bundle(editor, create_bundle(version=2, releaseNotes="Second"))
    assert hashlib.sha256(client.get("/bundle/1").content).hexdigest() == manifest["checksum"]


def test_versions_are_listed_newest_first_with_notes(editor, manifest):
    notes = "Captan: 0 → 1 día\n\0"
    second = publish_bundle(editor, create_bundle(version=2, releaseNotes=notes)).json()
    expected = [second | {"releaseNotes": notes}, manifest | {"releaseNotes": None}]
    assert editor.get("/versions").json() == expected


def test_latest_version_is_served_after_a_restart(settings):
    with open_editor(settings) as editor:
        manifest = publish_bundle(editor, create_bundle()).json()
    with open_editor(settings) as editor:
        assert editor.get("/manifest").json() == manifest
