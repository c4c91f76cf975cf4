"""Lays out a catalog as rows: one for each product, pest and ingredient."""

from collections.abc import Iterator
from typing import Any, NamedTuple

from petalfall.spreadsheets.catalog import Catalog
from petalfall.spreadsheets.schemas import Row
from petalfall.spreadsheets.text import clean_text

CellValue = str | float | None


class ExportColumn(NamedTuple):
    header: str
    source: str
    field: str
    width: int
    is_numeric: bool = False


EXPORT_COLUMNS = [
    ExportColumn("Crop", "crop", "name", 14),
    ExportColumn("Pest", "pest", "name", 26),
    ExportColumn("Kind", "pest", "kind", 10),
    ExportColumn("Product", "product", "name", 28),
    ExportColumn("Active Ingredient", "ingredient", "name", 32),
    ExportColumn("Scheme", "ingredient", "groupScheme", 11),
    ExportColumn("Group", "ingredient", "groupCode", 10),
    ExportColumn("Efficacy (0-4)", "efficacy", "rating", 16, is_numeric=True),
    ExportColumn("Field EIQ", "ingredient", "fieldEIQ", 12, is_numeric=True),
    ExportColumn("Rate/Acre", "product", "rateText", 20),
    ExportColumn("PHI (days)", "product", "phiDays", 13, is_numeric=True),
    ExportColumn("PHI Note", "product", "phiNote", 22),
    ExportColumn("REI (hours)", "product", "reiHours", 14, is_numeric=True),
    ExportColumn("REI Note", "product", "reiNote", 22),
    ExportColumn("Toxicity", "product", "toxicity", 11),
    ExportColumn("Bee Toxicity", "product", "beeToxicity", 14),
    ExportColumn("Organic", "product", "organic", 11),
    ExportColumn("Max Applications", "product", "maxApplicationCount", 19, is_numeric=True),
    ExportColumn("Max per Season", "product", "maxSeasonAmount", 18),
    ExportColumn("Restricted Use", "product", "restrictedUse", 17),
    ExportColumn("EPA Number", "product", "epaNumber", 15),
    ExportColumn("Crop ID", "crop", "id", 14),
    ExportColumn("Pest ID", "pest", "id", 14),
    ExportColumn("Product ID", "product", "id", 14),
    ExportColumn("Ingredient ID", "ingredient", "id", 16),
]


def sort_rows(rows: list[Row]) -> list[Row]:
    return sorted(rows, key=lambda row: (row.get("sortOrder", 0), row["name"].casefold()))


def list_product_records(catalog: Catalog, product: Row) -> list[dict[str, Row]]:
    ingredients = catalog.get_product_ingredients(product["id"]) or [{}]
    return [{"product": product, "ingredient": ingredient} for ingredient in ingredients]


def list_pest_records(catalog: Catalog, pest: Row) -> list[dict[str, Row]]:
    records = [
        record
        for product in sort_rows(catalog.get_pest_products(pest["id"]))
        for record in list_product_records(catalog, product)
    ]
    listed_ids = {record["ingredient"].get("id") for record in records}
    for efficacy in catalog.find_rows("efficacies", "pestId", pest["id"]):
        ingredient = catalog.get_row("activeIngredients", efficacy["ingredientId"])
        if ingredient and ingredient["id"] not in listed_ids:
            records.append({"ingredient": ingredient})
    for record in records:
        ingredient_id = record["ingredient"].get("id")
        record["efficacy"] = catalog.get_row("efficacies", pest["id"], ingredient_id) or {}
    # A pest with an empty table gets one row to fill in.
    return [record | {"pest": pest} for record in records or [{}]]


def list_crop_records(catalog: Catalog, crop: Row) -> Iterator[dict[str, Row]]:
    for pest in sort_rows(catalog.find_rows("pests", "cropId", crop["id"])):
        yield from list_pest_records(catalog, pest)
    for product in sort_rows(catalog.find_rows("tradeProducts", "cropId", crop["id"])):
        if not catalog.get_product_pests(product["id"]):
            yield from list_product_records(catalog, product)


def format_cell(value: Any) -> CellValue:
    if isinstance(value, bool):
        return "yes" if value else "no"
    cell: CellValue = (clean_text(value) or None) if isinstance(value, str) else value
    return cell


def list_export_rows(catalog: Catalog, crops: list[Row]) -> list[list[CellValue]]:
    return [
        [format_cell(sources.get(column.source, {}).get(column.field)) for column in EXPORT_COLUMNS]
        for crop in sort_rows(crops)
        for sources in (record | {"crop": crop} for record in list_crop_records(catalog, crop))
    ]
