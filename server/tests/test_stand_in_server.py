"""The stand-in must agree with the real server, or the app's sync tests prove nothing."""

import hashlib

import httpx
import pytest

from tests.support.api import publish_bundle
from tests.support.bundles import create_bundle
from tests.support.process import SERVER_DIRECTORY, TIMEOUT_SECONDS, start_process


@pytest.fixture(scope="module")
def stand_in():
    # -S hides the installed packages, which the stand-in must not need.
    with start_process(["-S", SERVER_DIRECTORY.parent / "dev" / "stand_in_server.py"]) as server:
        yield server.reader


def configure(stand_in, **options):
    return stand_in.put("/control", json={"bundle": create_bundle(), **options}).json()


def test_responses_equal_those_of_the_real_server(stand_in, editor):
    publish_bundle(editor, create_bundle(releaseNotes="Día"))
    configure(stand_in, bundle=editor.get("/bundle/1").json())
    assert stand_in.get("/bundle/1").content == editor.get("/bundle/1").content
    manifest = editor.get("/manifest")
    assert stand_in.get("/manifest").json() == manifest.json()
    headers = {"If-None-Match": manifest.headers["ETag"]}
    assert stand_in.get("/manifest", headers=headers).status_code == 304


@pytest.mark.parametrize("key", ["clip.mp3", "photo.jpg"])
def test_media_is_valid_for_the_real_server(stand_in, editor, key):
    configure(stand_in)
    response = stand_in.get(f"/media/{key}")
    description = editor.put(f"/media/{key}", content=response.content).json()
    assert description["contentType"] == response.headers["Content-Type"]


@pytest.mark.parametrize(
    ("options", "expected"),
    [
        ({"bundle": None}, (404, "application/json")),
        ({"fault": "not_found"}, (404, "application/json")),
        ({"fault": "server_error"}, (500, "application/json")),
        ({"fault": "server_error", "faultPath": "/bundle"}, (200, "application/json")),
        ({"fault": "captive_portal"}, (200, "text/html")),
    ],
)
def test_fault_changes_the_manifest_response(stand_in, options, expected):
    configure(stand_in, **options)
    response = stand_in.get("/manifest")
    assert (response.status_code, response.headers["Content-Type"]) == expected


def test_bad_checksum_serves_valid_json_with_another_hash(stand_in):
    manifest = configure(stand_in, fault="bad_checksum")
    response = stand_in.get("/bundle/1")
    assert response.json()["version"] == 1
    assert hashlib.sha256(response.content).hexdigest() != manifest["checksum"]


@pytest.mark.parametrize("fault", ["delay", "stalled_body"])
def test_slow_fault_makes_the_client_time_out(stand_in, fault):
    configure(stand_in, fault=fault)
    with pytest.raises(httpx.ReadTimeout):
        stand_in.get("/bundle/1", timeout=httpx.Timeout(TIMEOUT_SECONDS, read=0.1))
