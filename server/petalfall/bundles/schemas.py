"""The bundle format. The models validate it; the published bytes come from the raw JSON."""

from typing import Annotated, Literal

from pydantic import AfterValidator, ConfigDict, Field
from pydantic_core import PydanticCustomError, PydanticKnownError

from petalfall.limits import MAX_AUDIO_SECONDS, MAX_GALLERY_IMAGES, MAX_TEXT_LENGTH, MAX_VERSION
from petalfall.media.schemas import MediaKey
from petalfall.schemas import ApiModel, Manifest, Text

# The largest integer that JavaScript represents exactly.
MAX_SAFE_INTEGER = 2**53 - 1
MIN_PEST_NAME_LENGTH = 2


def refuse_blank(text: str) -> str:
    if not text.strip():
        raise PydanticCustomError("blank", "Text must not be blank")
    return text


def check_pest_name(name: str) -> str:
    if len(name.strip()) < MIN_PEST_NAME_LENGTH:
        raise PydanticKnownError("string_too_short", {"min_length": MIN_PEST_NAME_LENGTH})
    return name


RequiredText = Annotated[Text, AfterValidator(refuse_blank)]
PestName = Annotated[
    str, Field(min_length=MIN_PEST_NAME_LENGTH, max_length=80), AfterValidator(check_pest_name)
]
Identifier = Annotated[str, Field(min_length=1, max_length=MAX_TEXT_LENGTH)]
SortOrder = Annotated[int, Field(ge=-MAX_SAFE_INTEGER, le=MAX_SAFE_INTEGER)]
Count = Annotated[int, Field(ge=0, le=MAX_SAFE_INTEGER)]
Quantity = Annotated[float, Field(ge=0, le=MAX_SAFE_INTEGER)]
PestKind = Literal["insect", "disease"]
Scheme = Literal["FRAC", "IRAC"]
Toxicity = Literal["low", "moderate", "high", "unknown"]


class BundleModel(ApiModel):
    """Coerces no value, and keeps the fields that it does not know."""

    model_config = ConfigDict(strict=True, extra="allow", allow_inf_nan=False)


class Crop(BundleModel):
    id: Identifier
    name: RequiredText
    image_key: MediaKey | None = None
    sort_order: SortOrder
    source_citation: Text | None = None


class Pest(BundleModel):
    id: Identifier
    crop_id: Identifier
    kind: PestKind
    name: PestName
    scientific_name: Text | None = None
    taxon_key: Count | None = None
    thumb_key: MediaKey | None = None
    sort_order: SortOrder


class PestContent(BundleModel):
    pest_id: Identifier
    overview: RequiredText
    about: Text | None = None
    chemical_control: Text | None = None
    resistance: Text | None = None
    biological_control: Text | None = None
    cultural_control: Text | None = None
    audio_key: MediaKey | None = None
    audio_seconds: Annotated[int, Field(ge=0, le=MAX_AUDIO_SECONDS)] | None = None
    expert_role: Text | None = None


class GalleryImage(BundleModel):
    id: Identifier
    pest_id: Identifier
    key: MediaKey
    caption: Text | None = None
    credit: Text | None = None
    position: int = Field(ge=1, le=MAX_GALLERY_IMAGES)


class ModeGroup(BundleModel):
    scheme: Scheme | None = None
    code: RequiredText
    label: Text
    color_hex: str = Field(pattern=r"^#[0-9A-Fa-f]{6}$")


class ActiveIngredient(BundleModel):
    id: Identifier
    name: RequiredText
    group_scheme: Scheme | None = None
    group_code: Text | None = None
    field_eiq: Quantity | None = Field(default=None, alias="fieldEIQ")


class Efficacy(BundleModel):
    pest_id: Identifier
    ingredient_id: Identifier
    rating: Annotated[int, Field(ge=0, le=4)] | None = None
    sort_order: SortOrder | None = None


class TradeProduct(BundleModel):
    id: Identifier
    crop_id: Identifier | None = None
    name: RequiredText
    rate_text: Text
    phi_days: Quantity | None = None
    phi_note: Text | None = None
    rei_hours: Quantity | None = None
    rei_note: Text | None = None
    toxicity: Toxicity
    bee_toxicity: Toxicity | None = None
    organic: bool
    max_application_count: Count | None = None
    max_season_amount: Text | None = None
    restricted_use: bool | None = None
    epa_number: Text | None = None


class ProductIngredient(BundleModel):
    product_id: Identifier
    ingredient_id: Identifier


class ProductTarget(BundleModel):
    product_id: Identifier
    pest_id: Identifier
    sort_order: SortOrder | None = None


class BundleHeader(BundleModel):
    version: int = Field(ge=0, le=MAX_VERSION)
    published_at: str | None = Field(default=None, description="Set by the server.")
    release_notes: Text | None = None


class Bundle(BundleHeader):
    crops: list[Crop]
    pests: list[Pest]
    pest_contents: list[PestContent]
    gallery_images: list[GalleryImage]
    mode_groups: list[ModeGroup]
    active_ingredients: list[ActiveIngredient]
    efficacies: list[Efficacy]
    trade_products: list[TradeProduct]
    product_ingredients: list[ProductIngredient]
    product_targets: list[ProductTarget]


class VersionSummary(Manifest):
    release_notes: str | None
