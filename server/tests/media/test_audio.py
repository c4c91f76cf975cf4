import pytest

from tests.support.api import get_only_issue
from tests.support.media import add_cover_art, create_audio, create_located_jpeg


def upload_audio(editor, content):
    return editor.put("/media/clip", content=content)


@pytest.mark.parametrize(
    ("container_format", "codec", "content_type"),
    [("mp3", "mp3", "audio/mpeg"), ("adts", "aac", "audio/aac"), ("ipod", "aac", "audio/mp4")],
)
def test_type_and_duration_come_from_the_content(
    client, editor, container_format, codec, content_type
):
    content = create_audio(5, container_format, codec)
    description = upload_audio(editor, content).json()
    assert description["durationSeconds"] == pytest.approx(5, abs=0.3)
    assert client.get("/media/clip").headers["Content-Type"] == content_type


def test_mp3_with_only_credit_tags_is_served_unchanged(client, editor):
    content = create_audio(tags={"title": "Brown rot", "artist": "Extension service"})
    upload_audio(editor, content)
    assert client.get("/media/clip").content == content


@pytest.mark.parametrize(
    ("container_format", "codec"),
    [("ipod", "alac"), ("wav", "pcm_s16le"), ("flac", "flac"), ("matroska", "aac")],
)
def test_other_formats_are_refused(editor, container_format, codec):
    response = upload_audio(editor, create_audio(1, container_format, codec))
    assert get_only_issue(response)["code"] == "unsupported_media"


@pytest.mark.parametrize("content", [b"", b"ID3", b"#EXTM3U\n#EXTINF:1,\nclip.mp3\n"])
def test_file_without_audio_is_refused(editor, content):
    assert get_only_issue(upload_audio(editor, content))["code"] == "unsupported_media"


def test_clip_of_240_seconds_is_accepted(editor):
    assert upload_audio(editor, create_audio(240)).status_code == 201


def test_clip_of_241_seconds_is_refused(editor):
    issue = get_only_issue(upload_audio(editor, create_audio(241)))
    assert (issue["code"], issue["limit"]) == ("audio_too_long", 240)


def test_long_clip_with_a_short_duration_in_its_header_is_refused(editor):
    content = create_audio(100) * 3
    assert get_only_issue(upload_audio(editor, content))["code"] == "audio_too_long"


LOCATED_CLIPS = {
    "cover art": add_cover_art(create_audio(5), create_located_jpeg()),
    "mp3 tag": create_audio(5, tags={"location": "Orchard"}),
    "adts tag": create_audio(5, "adts", "aac", {"location": "Orchard"}, {"write_id3v2": "1"}),
    "mp4 box": create_audio(5, "mp4", "aac", {"location": "+34.68-082.83/Orchard"}),
    "mp4 title": create_audio(5, "ipod", "aac", {"title": "12 Orchard Road"}),
    "quicktime key": create_audio(
        5,
        "mp4",
        "aac",
        {"com.apple.quicktime.location.name": "Orchard"},
        {"movflags": "use_metadata_tags"},
    ),
}


@pytest.mark.parametrize("content", LOCATED_CLIPS.values(), ids=LOCATED_CLIPS)
def test_location_is_removed_and_the_audio_is_kept(client, editor, content):
    assert b"Orchard" in content
    assert upload_audio(editor, content).status_code == 201
    served = client.get("/media/clip").content
    assert b"Orchard" not in served
    description = editor.put("/media/served", content=served).json()
    assert description["durationSeconds"] == pytest.approx(5, abs=0.3)
