from typing import Annotated, Literal

from pydantic import Field

from petalfall.schemas import ApiModel

MEDIA_KEY_PATTERN = r"^[A-Za-z0-9][A-Za-z0-9._-]{0,127}$"

MediaKey = Annotated[str, Field(pattern=MEDIA_KEY_PATTERN)]
MediaKeyList = Annotated[list[MediaKey], Field(max_length=20_000, fail_fast=True)]
MediaKind = Literal["image", "audio"]
ImageSize = Literal["thumbnail", "display"]


class MediaKeys(ApiModel):
    keys: MediaKeyList


class MediaDescription(ApiModel):
    key: str
    content_type: str
    duration_seconds: float | None = Field(description="Measured length of audio.")
