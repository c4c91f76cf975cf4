"""Each limit refuses, names itself and stays in bounded memory, on a real server process."""

import http.client
import json

import pytest

from petalfall import limits
from petalfall.limits import MEBIBYTE
from petalfall.serialization import encode_json
from tests.support.api import get_only_issue, publish_bundle
from tests.support.bundles import create_bundle
from tests.support.media import create_audio, create_jpeg_claiming_size
from tests.support.process import TIMEOUT_SECONDS, track_memory_growth
from tests.support.settings import EDITOR_HEADERS


@pytest.fixture(autouse=True)
def _check_memory(server):
    with track_memory_growth(server.process) as get_growth:
        yield
    assert get_growth() < 100 * MEBIBYTE


def get_size_refusal(response):
    assert response.status_code == 413
    return response.json()["code"], response.json()["limit"]


@pytest.mark.parametrize(
    ("method", "path", "limit"),
    [
        ("POST", "/publish", limits.MAX_REQUEST_BYTES),
        ("PUT", "/media/a.mp3", limits.MAX_AUDIO_BYTES),
        ("PUT", "/drafts/a", limits.MAX_DRAFT_BYTES),
    ],
)
def test_declared_length_is_refused_before_the_body_is_sent(server, method, path, limit):
    connection = http.client.HTTPConnection(server.url.split("//")[1], timeout=TIMEOUT_SECONDS)
    connection.request(method, path, headers=EDITOR_HEADERS | {"Content-Length": limit + 1})
    response = connection.getresponse()
    assert (response.status, json.load(response)["limit"]) == (413, limit)
    connection.close()


def test_undeclared_length_is_refused_at_the_limit(server):
    def stream_form():
        yield b'--a\r\nContent-Disposition: form-data; name="media"; filename="a"\r\n\r\n'
        yield from [bytes(MEBIBYTE)] * 201

    headers = {"Content-Type": "multipart/form-data; boundary=a"}
    response = server.editor.post("/publish", content=stream_form(), headers=headers)
    assert get_size_refusal(response) == ("request_too_large", limits.MAX_REQUEST_BYTES)


def test_undeclared_length_of_a_json_body_is_refused_at_the_limit(server):
    response = server.editor.put("/drafts/a", content=iter([bytes(MEBIBYTE)] * 33))
    assert get_size_refusal(response) == ("request_too_large", limits.MAX_DRAFT_BYTES)


@pytest.mark.parametrize("file_name", ["bundle.json", None])
def test_bundle_past_the_limit_is_refused(server, file_name):
    body = encode_json(create_bundle()).ljust(limits.MAX_BUNDLE_BYTES + 1)
    response = server.editor.post("/publish", files={"bundle": (file_name, body)})
    assert get_size_refusal(response) == ("bundle_too_large", limits.MAX_BUNDLE_BYTES)


def test_bundle_at_the_limit_is_read(server):
    body = encode_json(create_bundle(version=9)).ljust(limits.MAX_BUNDLE_BYTES)
    assert publish_bundle(server.editor, body).status_code == 409


def test_too_many_files_are_refused(server):
    media = {f"{index}.jpg": bytes(150_000) for index in range(limits.MAX_REQUEST_FILES)}
    response = publish_bundle(server.editor, create_bundle(), media)
    assert get_size_refusal(response) == ("too_many_files", limits.MAX_REQUEST_FILES)


def test_audio_part_past_the_byte_limit_is_refused(server):
    media = {"a.mp3": create_audio().ljust(150 * MEBIBYTE, b"\0")}
    issue = get_only_issue(publish_bundle(server.editor, create_bundle(), media))
    assert (issue["code"], issue["limit"]) == ("audio_too_large", limits.MAX_AUDIO_BYTES)


def test_hours_of_audio_within_the_byte_limit_are_refused(server):
    response = server.editor.put("/media/a.mp3", content=create_audio(10) * 1000)
    assert get_only_issue(response)["code"] == "audio_too_long"


def test_jpeg_that_expands_to_hundreds_of_megabytes_is_refused(server):
    response = server.editor.put("/media/a.jpg", content=create_jpeg_claiming_size(9000, 9000))
    assert get_only_issue(response)["code"] == "image_too_many_pixels"
