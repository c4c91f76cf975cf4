"""Derives the row changes that make the catalog agree with the matched rows."""

from collections import Counter
from typing import Any

from petalfall.spreadsheets.matching.change_set import ChangeSet
from petalfall.spreadsheets.matching.conflicts import (
    get_comparable_value,
    get_subject_key,
    group_product_rows,
)
from petalfall.spreadsheets.matching.context import MatchContext
from petalfall.spreadsheets.matching.mode_groups import add_mode_groups
from petalfall.spreadsheets.matching.replacement import remove_absent_rows
from petalfall.spreadsheets.matching.statements import PRODUCT_FIELDS, MatchedRow, Statement
from petalfall.spreadsheets.parsing.entries import AMOUNT_FIELDS, NOTE_FIELDS
from petalfall.spreadsheets.parsing.intervals import Interval
from petalfall.spreadsheets.parsing.layout import Layout
from petalfall.spreadsheets.schemas import Row

# What a blank cell means when a crop's tables are replaced. Any other field becomes null.
BLANK_VALUES = {
    "rateText": "",
    "phi": Interval(None, None),
    "rei": Interval(None, None),
    "toxicity": "unknown",
    "organic": False,
}


def update_row(row: Row, values: dict[str, Any]) -> Row:
    """Return `row` with those of `values` that differ by more than their spelling."""
    return row | {
        field: value
        for field, value in values.items()
        if field == "name"
        or get_comparable_value(field, value) != get_comparable_value(field, row.get(field))
    }


def merge_statements(rows: list[MatchedRow]) -> dict[Any, Statement]:
    merged: dict[Any, Statement] = {}
    for row in rows:
        for statement in row.statements:
            key = get_subject_key(row, statement)
            values = merged.setdefault(key, statement._replace(values={})).values
            for field, value in statement.values.items():
                values.setdefault(field, value)
    return merged


class ChangeBuilder:
    def __init__(self, context: MatchContext, layout: Layout, replaced_crop_ids: set[str]) -> None:
        self._context = context
        self._catalog = context.catalog
        self._layout = layout
        self._replaced_crop_ids = replaced_crop_ids
        self._changes = ChangeSet(context.catalog)
        self._sort_orders: dict[Any, int] = {}
        # By product id, the number of crops on which the file keeps using that row.
        self._crop_counts: Counter[str] = Counter()

    def _take_sort_order(self, table: str, row: Row) -> int:
        crop_id = row.get("cropId")
        if (table, crop_id) not in self._sort_orders:
            siblings = self._catalog.find_rows(table, "cropId", crop_id)
            last_order = max((sibling["sortOrder"] for sibling in siblings), default=-1)
            self._sort_orders[table, crop_id] = last_order
        self._sort_orders[table, crop_id] += 1
        return self._sort_orders[table, crop_id]

    def _get_product_values(self, statement: Statement, is_replacing: bool) -> dict[str, Any]:
        values = dict(statement.values)
        for field in PRODUCT_FIELDS:
            if is_replacing and self._layout.get_columns(field):
                values.setdefault(field, BLANK_VALUES.get(field))
        for field, amount_field in AMOUNT_FIELDS.items():
            if (interval := values.pop(field, None)) is None:
                continue
            note_field = NOTE_FIELDS[field]
            values[amount_field] = interval.amount
            # A note belongs to its number. One that the editor keeps is in `interval` already.
            clears_note = statement.row.get(amount_field) != interval.amount or (
                is_replacing and self._layout.get_columns(note_field)
            )
            if interval.note or clears_note:
                values[note_field] = interval.note
        return values

    def _assign_crop(self, product: Row, crop_id: str) -> Row:
        """Give a changed product without `cropId` to one crop, as a copy if others use it."""
        own_targets, other_targets = [], []
        for pest in self._catalog.get_product_pests(product["id"]):
            target = self._catalog.rows_by_key["productTargets"][product["id"], pest["id"]]
            if pest["cropId"] == crop_id:
                own_targets.append(target)
            elif not self._changes.is_removed("productTargets", target):
                other_targets.append(target)
        if not other_targets and self._crop_counts[product["id"]] == 1:
            return product | {"cropId": crop_id}
        copy_id = self._context.create_id("product", product["id"], crop_id)
        for target in own_targets:
            if not self._changes.is_removed("productTargets", target):
                self._changes.put_row("productTargets", target | {"productId": copy_id})
        self._changes.remove_rows("productTargets", own_targets)
        self._crop_counts[product["id"]] -= 1
        return product | {"id": copy_id, "cropId": crop_id}

    def _put_product(self, statement: Statement, rows: list[MatchedRow]) -> None:
        stored_product, crop_id = statement.row, rows[0].crop["id"]
        is_replacing = crop_id in self._replaced_crop_ids
        product = update_row(stored_product, self._get_product_values(statement, is_replacing))

        links = self._catalog.find_rows("productIngredients", "productId", product["id"])
        stored_ids = [link["ingredientId"] for link in links]
        stated_ids = list(dict.fromkeys(item["id"] for row in rows for item in row.ingredients))
        # Naming only some of the stored ingredients is like leaving out a row.
        is_complete = is_replacing or not set(stated_ids) <= set(stored_ids)
        ingredient_ids = stated_ids if is_complete and stated_ids else stored_ids

        is_changed = product != stored_product or set(ingredient_ids) != set(stored_ids)
        if is_changed and not product.get("cropId"):
            product = self._assign_crop(product, crop_id)
        if product["id"] == stored_product["id"]:
            stale_links = [link for link in links if link["ingredientId"] not in ingredient_ids]
            self._changes.remove_rows("productIngredients", stale_links)

        self._changes.put_row("tradeProducts", product)
        key = {"productId": product["id"]}
        for ingredient_id in ingredient_ids:
            self._changes.add_link("productIngredients", key | {"ingredientId": ingredient_id})
        for match in (match for row in rows for match in row.pests if match.is_target):
            self._changes.add_link("productTargets", key | {"pestId": match.pest["id"]})

    def build_changes(self, rows: list[MatchedRow]) -> ChangeSet:
        statements = merge_statements(rows)
        remove_absent_rows(self._changes, self._layout, rows, self._replaced_crop_ids)
        for table, row, values in statements.values():
            if table in ("crops", "pests") and "sortOrder" not in row:
                values["sortOrder"] = self._take_sort_order(table, row)
            if table != "tradeProducts":
                self._changes.put_row(table, update_row(row, values))
        rows_by_product = group_product_rows(rows)
        self._crop_counts.update(product_id for product_id, _ in rows_by_product)
        for (product_id, crop_id), product_rows in rows_by_product.items():
            self._put_product(statements["tradeProducts", (product_id,), crop_id], product_rows)
        add_mode_groups(self._changes)
        return self._changes
