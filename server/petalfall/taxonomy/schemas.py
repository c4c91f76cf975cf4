from pydantic import Field

from petalfall.schemas import ApiModel


class TaxonMatch(ApiModel):
    taxon_key: int | None = Field(description="The GBIF Backbone key, if the name matched.")
    matched: bool
    suggested_name: str | None = Field(default=None, description="Present for a near miss.")
