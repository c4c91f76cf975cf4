"""The media that a bundle refers to: validation, and measured audio durations."""

from collections.abc import Iterator, Mapping
from typing import NamedTuple

from petalfall.bundles.tables import TABLES, RawBundle, locate_issue
from petalfall.errors import Issue
from petalfall.media.errors import RefusedMediaError, create_missing_media_issue
from petalfall.media.models import MediaFile
from petalfall.media.schemas import MediaKind

# Clients round, and differ on whether the encoder's padding counts.
DURATION_TOLERANCE_SECONDS = 1


class MediaReference(NamedTuple):
    table_name: str
    row_index: int
    field: str
    key: str
    kind: MediaKind


def list_media_references(bundle: RawBundle) -> list[MediaReference]:
    return [
        MediaReference(table_name, row_index, field, row[field], kind)
        for table_name, table in TABLES.items()
        for field, kind in table.media_fields.items()
        for row_index, row in enumerate(bundle[table_name])
        if row.get(field) is not None
    ]


def find_media_issues(
    bundle: RawBundle,
    references: list[MediaReference],
    files: Mapping[str, MediaFile],
    refusals: Mapping[str, Issue],
) -> Iterator[Issue]:
    """Yield an issue for each reference to an unusable file, then the remaining `refusals`."""
    for table_name, row_index, field, key, kind in references:
        if key in refusals:
            issue = refusals[key]
        elif key not in files:
            issue = create_missing_media_issue(key)
        elif files[key].kind != kind:
            message = f"Expected {kind}, got {files[key].content_type}."
            issue = RefusedMediaError("wrong_media_kind", message).create_issue(key)
        else:
            continue
        yield locate_issue(issue.model_copy(update={"field": field}), bundle, table_name, row_index)
    referenced_keys = {reference.key for reference in references}
    yield from (issue for key, issue in refusals.items() if key not in referenced_keys)


def correct_audio_seconds(bundle: RawBundle, files: Mapping[str, MediaFile]) -> None:
    """Replace each `audioSeconds` that contradicts the measured duration of its file."""
    for row in bundle["pestContents"]:
        file, stated_seconds = files.get(row.get("audioKey")), row.get("audioSeconds")
        if file is None or file.duration_seconds is None or stated_seconds is None:
            continue
        measured_seconds = round(file.duration_seconds)
        if abs(stated_seconds - measured_seconds) > DURATION_TOLERANCE_SECONDS:
            row["audioSeconds"] = measured_seconds
