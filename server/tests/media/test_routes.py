import pytest

from tests.support.api import get_error, list_media_files
from tests.support.media import create_audio, create_jpeg

CLIP = create_audio()


@pytest.fixture(autouse=True)
def _upload_clip(editor):
    assert editor.put("/media/clip.mp3", content=CLIP).status_code == 201


def test_range_request_gets_partial_content(client):
    response = client.get("/media/clip.mp3", headers={"Range": "bytes=10-19"})
    assert (response.status_code, response.content) == (206, CLIP[10:20])
    assert response.headers["Content-Range"] == f"bytes 10-19/{len(CLIP)}"


def test_range_past_the_end_is_416(client):
    assert client.get("/media/clip.mp3", headers={"Range": "bytes=999999-"}).status_code == 416


@pytest.mark.parametrize(
    ("method", "expected_body"), [("GET", CLIP), ("HEAD", b"")], ids=["GET", "HEAD"]
)
def test_response_states_its_length(client, method, expected_body):
    response = client.request(method, "/media/clip.mp3")
    assert (int(response.headers["Content-Length"]), response.content) == (len(CLIP), expected_body)


def test_cached_file_is_304(client):
    etag = client.get("/media/clip.mp3").headers["ETag"]
    assert client.get("/media/clip.mp3", headers={"If-None-Match": etag}).status_code == 304


def test_size_does_not_affect_audio(client):
    assert client.get("/media/clip.mp3?size=display").content == CLIP


def test_unknown_size_is_422(client):
    assert get_error(client.get("/media/clip.mp3?size=huge")) == (422, "invalid_request")


@pytest.mark.parametrize("key", ["absent.jpg", "CLIP.mp3", "%00", "..%2Fserver.lock", "a" * 129])
def test_unknown_key_is_404(client, key):
    assert client.get(f"/media/{key}").status_code == 404


@pytest.mark.parametrize("key", [".hidden", "a%20b", "a%00", "a" * 129])
def test_upload_to_an_invalid_key_is_422(editor, key):
    assert get_error(editor.put(f"/media/{key}", content=CLIP)) == (422, "invalid_request")


def test_repeated_upload_stores_nothing_new(editor, settings):
    files = list_media_files(settings)
    assert editor.put("/media/clip.mp3", content=CLIP).status_code == 200
    assert list_media_files(settings) == files


def test_key_is_write_once(client, editor):
    response = editor.put("/media/clip.mp3", content=create_jpeg())
    assert get_error(response) == (409, "media_key_conflict")
    assert client.get("/media/clip.mp3").content == CLIP


def test_missing_keys_are_listed_once_each(editor):
    absent_keys = [f"{index}.jpg" for index in range(1200)]
    response = editor.post("/media/missing", json={"keys": [*absent_keys, "clip.mp3", "0.jpg"]})
    assert response.json() == {"keys": absent_keys}
