"""Requests and responses of `/imports` and `/exports`."""

from typing import Annotated, Any, Literal

from pydantic import Base64Bytes, Field

from petalfall.bundles import schemas as bundle_schemas
from petalfall.bundles.schemas import PestKind
from petalfall.schemas import ApiModel, Text

ColumnField = Literal[
    "crop",
    "pest",
    "kind",
    "product",
    "formulation",
    "ingredient",
    "scheme",
    "group",
    "efficacy",
    "pestRating",
    "fieldEIQ",
    "rateText",
    "rateUnit",
    "phi",
    "phiNote",
    "rei",
    "reiNote",
    "toxicity",
    "beeToxicity",
    "organic",
    "maxApplicationCount",
    "maxSeasonAmount",
    "restrictedUse",
    "epaNumber",
    "productAndIngredient",
    "ingredientAndProduct",
    "phiAndRei",
    "reiAndPhi",
    "cropId",
    "pestId",
    "productId",
    "ingredientId",
]
FileFormat = Literal["xlsx", "csv"]
Rating = Annotated[int, Field(ge=0, le=4)]
RatingScale = Literal[4, 5]
Severity = Literal["file", "row", "notice"]
QuestionType = Literal["nearMatch", "newRate", "whichProduct", "whichValue", "oldNote"]

# A bundle row as JSON, so that a change keeps absent and unknown fields as they are.
Row = dict[str, Any]
Tables = dict[str, list[Row]]


class SprayTables(ApiModel):
    """The tables of a draft bundle that spreadsheets hold. Other tables are ignored."""

    crops: list[bundle_schemas.Crop] = Field(default=[])
    pests: list[bundle_schemas.Pest] = Field(default=[])
    mode_groups: list[bundle_schemas.ModeGroup] = Field(default=[])
    active_ingredients: list[bundle_schemas.ActiveIngredient] = Field(default=[])
    efficacies: list[bundle_schemas.Efficacy] = Field(default=[])
    trade_products: list[bundle_schemas.TradeProduct] = Field(default=[])
    product_ingredients: list[bundle_schemas.ProductIngredient] = Field(default=[])
    product_targets: list[bundle_schemas.ProductTarget] = Field(default=[])

    def dump_tables(self) -> Tables:
        return {
            field.alias or name: [row.model_dump(exclude_unset=True) for row in getattr(self, name)]
            for name, field in SprayTables.model_fields.items()
        }


class ImportOptions(ApiModel):
    """The editor's choices. Whatever is absent is taken from the suggestion."""

    sheet: str | None = None
    header_row: int | None = Field(default=None, ge=1)
    columns: dict[int, ColumnField | None] = Field(
        default={}, description="Corrections by 0-based column index; null ignores the column."
    )
    crop: Text | None = Field(default=None, description="Name, if the file has no crop column.")
    pest: Text | None = Field(default=None, description="Name, if the file has no pest column.")
    kind: PestKind | None = Field(default=None, description="For a new pest without a kind cell.")
    heading_field: Literal["crop", "pest"] | None = Field(
        default=None, description="What the one-cell rows between the data rows name."
    )
    fill_blank_cells: bool = Field(
        default=False, description="A blank crop or pest cell repeats the one above."
    )
    product_as_ingredient: bool = Field(
        default=False, description="A product without a known ingredient lends it its name."
    )
    rating_scale: RatingScale | None = Field(default=None, description="The file's top rating.")
    ratings: dict[str, Rating | None] = Field(
        default={}, description="Corrections by `RatingMapping.text`; null is not rated."
    )
    answers: dict[str, str] = Field(default={}, description="Choice id by question id.")
    replace_crop_ids: list[str] = Field(
        default=[], description="Crops whose tables lose whatever the file lacks."
    )


class LayoutRequest(ApiModel):
    content_base64: Base64Bytes
    options: ImportOptions = ImportOptions()


class ImportRequest(LayoutRequest):
    bundle: SprayTables


class Problem(ApiModel):
    code: str
    severity: Severity = Field(
        description="`file`: nothing is imported. `row`: the row is left out. `notice`: neither."
    )
    row: int | None = Field(
        default=None, description="1-based, as a spreadsheet program numbers it."
    )
    column: str | None = Field(default=None, description="Column letter.")
    header: str | None = None
    values: dict[str, str | int] = Field(default={}, description="The values that `message` names.")
    message: str


class ColumnMapping(ApiModel):
    index: int
    letter: str
    header: str
    field: ColumnField | None
    samples: list[str]


class RatingMapping(ApiModel):
    text: str
    rating: Rating | None
    is_recognized: bool
    count: int


class ImportLayout(ApiModel):
    sheets: list[str]
    sheet: str | None
    header_row: int
    row_count: int
    shape: Literal["long", "wide"]
    columns: list[ColumnMapping]
    suggested_kind: PestKind | None
    headings: list[str] = Field(description="Samples of the one-cell rows between data rows.")
    has_blank_cells: bool = Field(description="A crop or pest cell is blank below a filled one.")
    rating_scale: RatingScale | None = Field(description="Null without numbers or plus signs.")
    is_rating_scale_ambiguous: bool = Field(description="The file fits both 0-4 and 0-5.")
    ratings: list[RatingMapping]
    problems: list[Problem] = Field(description="Those about the file as a whole.")


class Choice(ApiModel):
    id: str = Field(description="`new` adds a row; another id names a row or a value.")
    label: str
    product: Row | None = Field(default=None, description="The product that would be updated.")
    pest_names: list[str] = Field(default=[], description="The pests that `product` is listed for.")


class Question(ApiModel):
    """An ambiguity. Its rows are left out until it has an answer."""

    id: str
    type: QuestionType
    field: ColumnField
    name: str
    context: str | None = Field(default=None, description="The crop or pest concerned.")
    value: str | None = Field(default=None, description="The file's rate or interval.")
    choices: list[Choice]
    rows: list[int] = Field(default=[])
    answer: str | None = None


class RowChange(ApiModel):
    table: str
    before: Row | None
    after: Row | None


class CropSummary(ApiModel):
    id: str
    name: str


class ImportPreview(ApiModel):
    row_count: int
    imported_row_count: int
    crops: list[CropSummary] = Field(description="The catalog's crops that the file has rows for.")
    changes: list[RowChange]
    questions: list[Question]
    problems: list[Problem]


class ExportRequest(ApiModel):
    bundle: SprayTables
    crop_id: str | None = Field(default=None, description="Null exports every crop.")
    format: FileFormat


class ExportedFile(ApiModel):
    file_name: str
    content_type: str
    content_base64: str
    row_count: int
