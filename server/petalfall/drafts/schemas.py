from pydantic import Field, JsonValue

from petalfall.limits import MAX_VERSION
from petalfall.media.schemas import MediaKeyList
from petalfall.schemas import ApiModel


class DraftSummary(ApiModel):
    id: str
    name: str
    revision: int
    saved_at: str


class Draft(DraftSummary):
    content: JsonValue
    media_keys: list[str]


class DraftUpdate(ApiModel):
    name: str = Field(min_length=1, max_length=200, pattern=r"^[^\x00-\x1f]*$")
    content: JsonValue = Field(description="Any JSON. The server does not interpret it.")
    media_keys: MediaKeyList = Field(description="Keys that the server must already have.")
    base_revision: int = Field(
        ge=0, le=MAX_VERSION, description="The revision to replace, or 0 to create the draft."
    )
