"""Seeded property tests: no input causes a 500, and whatever is accepted can be read back."""

from uuid import uuid4

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from petalfall.bundles.tables import TABLES
from tests.support.api import publish_bundle
from tests.support.bundles import create_bundle
from tests.support.media import (
    add_cover_art,
    create_audio,
    create_jpeg,
    create_located_jpeg,
    decode_image,
)

JSON_VALUES = st.recursive(
    st.none()
    | st.booleans()
    | st.integers()
    | st.floats()
    | st.text(st.characters(codec=None, exclude_categories=()), max_size=8)
    | st.sampled_from(["peach", "rot", "scab", "wdg", "FRAC", 10**400]),
    lambda values: st.lists(values, max_size=2) | st.dictionaries(st.text(), values, max_size=2),
    max_leaves=3,
)
FIELDS = [
    (table_name, field.alias)
    for table_name, table in TABLES.items()
    for field in table.model.model_fields.values()
]
MEDIA_SAMPLES = {
    "jpeg": create_located_jpeg(),
    "progressive": create_jpeg(progressive=True),
    "mp3": add_cover_art(create_audio(), create_jpeg()),
    "adts": create_audio(1, "adts", "aac"),
    "m4a": create_audio(1, "ipod", "aac"),
}


@st.composite
def draw_mutated_bundle(draw):
    bundle = create_bundle()
    table_name, field = draw(st.sampled_from(FIELDS))
    rows = bundle[table_name] = bundle[table_name] or [{}]
    container, key = draw(
        st.sampled_from(
            [(rows[0], field), (rows[0], "unknown"), (rows, 0), (bundle, table_name)]
            + [(bundle, name) for name in ("version", "releaseNotes", "publishedAt")]
        )
    )
    container[key] = draw(JSON_VALUES)
    return bundle


@st.composite
def draw_mutated_bytes(draw, sample):
    content = bytearray(sample)
    for _ in range(draw(st.integers(1, 4))):
        offset = draw(st.integers(0, len(sample) - 1))
        replacement = draw(st.binary(min_size=1, max_size=4))
        content[offset : offset + len(replacement)] = replacement
    return bytes(content[: draw(st.none() | st.integers(0, len(sample)))])


@settings(max_examples=300)
@given(bundle=draw_mutated_bundle())
def test_mutated_bundle_is_refused_or_served_unchanged(editor, bundle):
    if bundle["version"] == 1:
        bundle = bundle | {"version": editor.get("/manifest").json().get("version", 0) + 1}
    response = publish_bundle(editor, bundle)
    assert response.status_code in (201, 409, 422)
    if response.status_code == 201:
        expected = bundle | {"publishedAt": response.json()["publishedAt"]}
        assert editor.get(f"/bundle/{bundle['version']}").json() == expected


@pytest.mark.parametrize("sample_name", MEDIA_SAMPLES)
@settings(max_examples=60)
@given(data=st.data())
def test_mutated_media_is_refused_or_served(editor, sample_name, data):
    path = f"/media/{uuid4()}"
    response = editor.put(path, content=data.draw(draw_mutated_bytes(MEDIA_SAMPLES[sample_name])))
    assert response.status_code in (201, 422)
    served = editor.get(path)
    assert served.status_code == (200 if response.status_code == 201 else 404)
    if served.headers["Content-Type"] == "image/jpeg":
        assert not decode_image(served).getexif()
