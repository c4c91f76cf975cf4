"""Base model and field types that several domains share."""

from typing import Annotated

from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

from petalfall.limits import MAX_TEXT_LENGTH

Text = Annotated[str, Field(max_length=MAX_TEXT_LENGTH)]


class ApiModel(BaseModel):
    """A model whose attributes are snake_case in Python and camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, serialize_by_alias=True
    )


class Manifest(ApiModel):
    version: int
    published_at: str = Field(description="ISO 8601 time in UTC.")
    checksum: str = Field(description="SHA-256 of the uncompressed bundle, in lowercase hex.")
