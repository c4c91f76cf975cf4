"""The bundle's tables: row models, unique keys and references."""

from dataclasses import dataclass, field
from typing import Any

from petalfall.bundles import schemas
from petalfall.errors import Issue
from petalfall.media.schemas import MediaKind
from petalfall.serialization import encode_json

RawBundle = dict[str, Any]
RawRow = dict[str, Any]


@dataclass(frozen=True)
class Table:
    model: type[schemas.BundleModel]
    key_fields: tuple[str, ...] = ("id",)
    # Field name: the table whose `id` it holds.
    references: dict[str, str] = field(default_factory=dict)
    media_fields: dict[str, MediaKind] = field(default_factory=dict)


TABLES = {
    "crops": Table(schemas.Crop, media_fields={"imageKey": "image"}),
    "pests": Table(
        schemas.Pest, references={"cropId": "crops"}, media_fields={"thumbKey": "image"}
    ),
    "pestContents": Table(
        schemas.PestContent, ("pestId",), {"pestId": "pests"}, {"audioKey": "audio"}
    ),
    "galleryImages": Table(
        schemas.GalleryImage, references={"pestId": "pests"}, media_fields={"key": "image"}
    ),
    "modeGroups": Table(schemas.ModeGroup, ("scheme", "code")),
    "activeIngredients": Table(schemas.ActiveIngredient),
    "efficacies": Table(
        schemas.Efficacy,
        ("pestId", "ingredientId"),
        {"pestId": "pests", "ingredientId": "activeIngredients"},
    ),
    "tradeProducts": Table(schemas.TradeProduct, references={"cropId": "crops"}),
    "productIngredients": Table(
        schemas.ProductIngredient,
        ("productId", "ingredientId"),
        {"productId": "tradeProducts", "ingredientId": "activeIngredients"},
    ),
    "productTargets": Table(
        schemas.ProductTarget,
        ("productId", "pestId"),
        {"productId": "tradeProducts", "pestId": "pests"},
    ),
}


def get_row_key(table_name: str, row: RawRow) -> str | None:
    """Return the key as the app's `getRowKey` spells it, or None if a key field is invalid."""
    values = [row.get(name) for name in TABLES[table_name].key_fields]
    if table_name == "modeGroups":
        values[0] = values[0] or ""
    strings = [value for value in values if isinstance(value, str)]
    if len(strings) < len(values):
        return None
    if table_name == "modeGroups" or len(strings) == 1:
        return ":".join(strings)
    return encode_json(strings).decode()


def find_pest_name(bundle: RawBundle, pest_id: str) -> str | None:
    for pest in bundle["pests"]:
        if isinstance(pest, dict) and pest.get("id") == pest_id:
            name = pest.get("name")
            return name if isinstance(name, str) else None
    return None


def locate_issue(issue: Issue, bundle: RawBundle, table_name: str, row_index: int) -> Issue:
    """Return a copy of `issue` that names its table, row and pest. The row may be invalid."""
    located = issue.model_copy(update={"table": table_name, "row_index": row_index})
    row = bundle[table_name][row_index]
    if isinstance(row, dict):
        located.row_key = get_row_key(table_name, row)
        pest_id = row.get("id" if table_name == "pests" else "pestId")
        if isinstance(pest_id, str):
            located.pest_id, located.pest_name = pest_id, find_pest_name(bundle, pest_id)
    return located
