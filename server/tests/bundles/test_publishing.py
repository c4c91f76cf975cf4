import json
from datetime import UTC, datetime

import pytest

from petalfall.bundles import publisher
from tests.support.api import get_error, get_only_issue, list_media_files, publish_bundle
from tests.support.bundles import create_bundle, create_illustrated_bundle
from tests.support.media import create_audio, create_jpeg


def test_rows_and_unknown_fields_are_served_unchanged(client, editor):
    bundle = create_bundle(futureTable=[{"a": None}])
    bundle["tradeProducts"][0] |= {"phiDays": 7, "reiHours": 0.5, "future": {"é": [1]}}
    manifest = publish_bundle(editor, bundle).json()
    expected = bundle | {"publishedAt": manifest["publishedAt"]}
    # Compared as text, because 7 == 7.0 in Python.
    assert json.dumps(client.get("/bundle/1").json()) == json.dumps(expected)


def test_bundle_saved_with_a_byte_order_mark_is_published(client, editor):
    body = json.dumps(create_bundle(releaseNotes="Día"), ensure_ascii=False).encode("utf-8-sig")
    assert publish_bundle(editor, body).status_code == 201
    assert json.loads(client.get("/bundle/1").text)["releaseNotes"] == "Día"


def publish_clip(editor, audio_seconds):
    bundle = create_bundle()
    bundle["pestContents"][0] |= {"audioKey": "rot.mp3", "audioSeconds": audio_seconds}
    return publish_bundle(editor, bundle, {"rot.mp3": create_audio(5)})


@pytest.mark.parametrize(("stated", "expected"), [(150, 5), (0, 5), (6, 6), (None, None)])
def test_audio_seconds_that_contradict_the_file_are_corrected(client, editor, stated, expected):
    publish_clip(editor, stated)
    assert client.get("/bundle/1").json()["pestContents"][0]["audioSeconds"] == expected


def test_retry_of_a_corrected_bundle_is_recognized(editor):
    publish_clip(editor, 150)
    assert get_error(publish_clip(editor, 150)) == (409, "already_published")


def test_server_owns_the_time_and_the_checksum(client, editor):
    publish_bundle(editor, create_bundle(publishedAt="2001-01-01T00:00:00Z", checksum="stale"))
    bundle = client.get("/bundle/1").json()
    assert bundle["publishedAt"] > "2002"
    assert "checksum" not in bundle


def test_publish_time_advances_when_the_clock_goes_back(editor, monkeypatch):
    class PastDatetime(datetime):
        @classmethod
        def now(cls, tz=None):
            return datetime(2001, 1, 1, tzinfo=UTC)

    first = publish_bundle(editor, create_bundle()).json()
    monkeypatch.setattr(publisher, "datetime", PastDatetime)
    second = publish_bundle(editor, create_bundle(version=2)).json()
    assert second["publishedAt"] > first["publishedAt"]


def test_bundle_may_be_a_plain_field_above_one_megabyte(editor):
    text = json.dumps(create_bundle()) + " " * 2_000_000
    assert editor.post("/publish", files={"bundle": (None, text)}).status_code == 201


@pytest.mark.parametrize("version", [0, 1, 3])
def test_version_that_is_not_next_is_409_with_the_manifest(editor, version):
    manifest = publish_bundle(editor, create_bundle()).json()
    response = publish_bundle(editor, create_bundle(version=version, releaseNotes="Other"))
    assert get_error(response) == (409, "version_conflict")
    assert response.json()["manifest"] == manifest


def test_retry_after_a_lost_reply_is_recognized_and_adds_no_version(editor):
    request = (create_illustrated_bundle(), {"rot.jpg": create_jpeg()})
    publish_bundle(editor, *request)
    assert get_error(publish_bundle(editor, *request)) == (409, "already_published")
    assert len(editor.get("/versions").json()) == 1


def test_retry_is_recognized_after_a_colleague_has_published(editor):
    publish_bundle(editor, create_bundle())
    publish_bundle(editor, create_bundle(version=2, releaseNotes="Colleague"))
    response = publish_bundle(editor, create_bundle())
    assert get_error(response) == (409, "already_published")
    assert response.json()["manifest"]["version"] == 2


def test_media_parts_become_available(client, editor):
    publish_bundle(editor, create_illustrated_bundle(), {"rot.jpg": create_jpeg()})
    assert client.get("/media/rot.jpg").status_code == 200


def test_uploaded_media_need_not_be_sent_again(editor):
    editor.put("/media/rot.jpg", content=create_jpeg())
    assert publish_bundle(editor, create_illustrated_bundle()).status_code == 201


@pytest.mark.parametrize(
    ("media", "expected_code"),
    [
        ({}, "missing_media"),
        ({"rot.jpg": b"text"}, "unsupported_media"),
        ({"rot.jpg": create_audio()}, "wrong_media_kind"),
    ],
)
def test_media_refusal_names_the_pest_the_row_and_the_file(editor, media, expected_code):
    issue = get_only_issue(publish_bundle(editor, create_illustrated_bundle(), media))
    assert "rot.jpg" in issue.pop("message")
    assert issue == {
        "code": expected_code,
        "table": "galleryImages",
        "rowIndex": 0,
        "rowKey": "image-1",
        "field": "key",
        "pestId": "rot",
        "pestName": "Brown rot",
        "mediaKey": "rot.jpg",
    }


@pytest.mark.parametrize(
    ("table", "field"), [("crops", "imageKey"), ("pests", "thumbKey"), ("pestContents", "audioKey")]
)
def test_every_media_field_is_checked(editor, table, field):
    bundle = create_bundle()
    bundle[table][0][field] = "absent"
    issue = get_only_issue(publish_bundle(editor, bundle))
    assert (issue["code"], issue["table"], issue["field"]) == ("missing_media", table, field)


def test_publish_cannot_overwrite_a_media_key(editor):
    editor.put("/media/rot.jpg", content=create_jpeg(color="red"))
    media = {"rot.jpg": create_jpeg(color="blue")}
    response = publish_bundle(editor, create_illustrated_bundle(), media)
    assert get_only_issue(response)["code"] == "media_key_conflict"


@pytest.mark.parametrize(
    ("overrides", "other_media"),
    [
        ({"version": 2}, {}),
        ({"crops": []}, {}),
        ({}, {"bad.jpg": b"text"}),
        ({}, {"../outside.jpg": create_jpeg()}),
    ],
)
def test_refused_publish_changes_nothing(client, editor, settings, overrides, other_media):
    media = {"rot.jpg": create_jpeg(), **other_media}
    response = publish_bundle(editor, create_illustrated_bundle(**overrides), media)
    assert response.status_code in (409, 422)
    assert client.get("/manifest").status_code == 404
    assert client.get("/media/rot.jpg").status_code == 404
    assert list_media_files(settings) == []


@pytest.mark.parametrize(
    "request_options",
    [
        {},
        {"json": {}},
        {"files": {"media": ("rot.jpg", b"")}},
        {"files": [("bundle", ("a", b"{}")), ("bundle", ("b", b"{}"))]},
        {"content": b"text", "headers": {"Content-Type": "multipart/form-data; boundary=a"}},
    ],
)
def test_malformed_form_is_422(editor, request_options):
    assert get_error(editor.post("/publish", **request_options)) == (422, "invalid_request")
