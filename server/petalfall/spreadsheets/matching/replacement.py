"""Removes what the file lacks from the crops whose tables the editor asks to replace.

Pests keep their text and pictures, and ingredients are shared between crops, so both stay.
"""

from petalfall.spreadsheets.matching.change_set import ChangeSet
from petalfall.spreadsheets.matching.statements import MatchedRow
from petalfall.spreadsheets.parsing.layout import Layout


def remove_absent_products(changes: ChangeSet, rows: list[MatchedRow], crop_ids: set[str]) -> None:
    catalog = changes.catalog
    product_rows = [(row.product["id"], row) for row in rows if row.product]
    listed_ids = {product_id for product_id, _ in product_rows}
    listed_targets = {
        (product_id, match.pest["id"])
        for product_id, row in product_rows
        for match in row.pests
        if match.is_target
    }
    for key, target in catalog.rows_by_key["productTargets"].items():
        pest = catalog.get_row("pests", target["pestId"])
        if pest and pest["cropId"] in crop_ids and key not in listed_targets:
            changes.remove_rows("productTargets", [target])
    for product in catalog.tables["tradeProducts"]:
        product_crop_ids = catalog.get_product_crop_ids(product)
        if product["id"] not in listed_ids and product_crop_ids and product_crop_ids <= crop_ids:
            changes.remove_rows("tradeProducts", [product])
            for table in ("productIngredients", "productTargets"):
                changes.remove_rows(table, catalog.find_rows(table, "productId", product["id"]))


def remove_absent_ratings(changes: ChangeSet, rows: list[MatchedRow], crop_ids: set[str]) -> None:
    catalog = changes.catalog
    listed_keys = set()
    rated_keys = set()
    for row in rows:
        for match in row.pests:
            keys = {(match.pest["id"], ingredient["id"]) for ingredient in row.ingredients}
            listed_keys |= keys
            if match.rating is not None:
                rated_keys |= keys
    for key, efficacy in catalog.rows_by_key["efficacies"].items():
        pest = catalog.get_row("pests", efficacy["pestId"])
        if not pest or pest["cropId"] not in crop_ids or key in rated_keys:
            continue
        if key not in listed_keys:
            changes.remove_rows("efficacies", [efficacy])
        elif efficacy.get("rating") is not None:
            changes.put_row("efficacies", efficacy | {"rating": None})


def remove_absent_rows(
    changes: ChangeSet, layout: Layout, rows: list[MatchedRow], crop_ids: set[str]
) -> None:
    """A file says nothing about products or ratings unless it has a column for them."""
    if crop_ids and layout.get_columns("product", "productId"):
        remove_absent_products(changes, rows, crop_ids)
    if crop_ids and layout.get_columns("efficacy", "pestRating"):
        remove_absent_ratings(changes, rows, crop_ids)
