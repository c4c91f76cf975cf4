"""Matches whole entries, and expresses each as statements about catalog rows."""

from dataclasses import dataclass
from typing import Any, NamedTuple

from petalfall.bundles.schemas import Scheme
from petalfall.spreadsheets.matching.context import ID_FIELDS, TABLES, MatchContext
from petalfall.spreadsheets.matching.ingredients import (
    SCHEME_BY_KIND,
    IngredientMatcher,
    get_stated_scheme,
)
from petalfall.spreadsheets.matching.pests import PestMatch, PestMatcher
from petalfall.spreadsheets.matching.products import ProductMatcher
from petalfall.spreadsheets.parsing.cells import split_group_code
from petalfall.spreadsheets.parsing.entries import Entry
from petalfall.spreadsheets.parsing.layout import Layout
from petalfall.spreadsheets.problems import RowError, create_problem
from petalfall.spreadsheets.schemas import ColumnField, Problem, Row
from petalfall.spreadsheets.text import clean_text

PRODUCT_FIELDS: tuple[ColumnField, ...] = (
    "rateText",
    "phi",
    "rei",
    "toxicity",
    "beeToxicity",
    "organic",
    "maxApplicationCount",
    "maxSeasonAmount",
    "restrictedUse",
    "epaNumber",
)


class Statement(NamedTuple):
    """`row`, a stored or a new row of `table`, exists and has `values`."""

    table: str
    row: Row
    values: dict[str, Any]


@dataclass(slots=True)
class MatchedRow:
    row_number: int
    crop: Row
    pests: list[PestMatch]
    product: Row | None
    ingredients: list[Row]
    statements: list[Statement]


class RowMatcher:
    def __init__(self, context: MatchContext, layout: Layout, entries: list[Entry]) -> None:
        self._context = context
        self._layout = layout
        self._default_kind = layout.options.kind or layout.suggested_kind
        self._pest_matcher = PestMatcher(context, entries, self._default_kind)
        self._ingredient_matcher = IngredientMatcher(context, entries)
        self._noted_values: set[tuple[str, str]] = set()
        self.problems: list[Problem] = []
        self._crop_entries = []
        for entry in entries:
            try:
                self._crop_entries.append((self._pest_matcher.match_crop(entry), entry))
            except RowError as error:
                self._report_error(entry, error)
        self._product_matcher = ProductMatcher(context, self._crop_entries)

    def _report_error(self, entry: Entry, error: RowError) -> None:
        # An answer may yet remove the cause.
        if entry.row_number not in self._context.pending_rows:
            column = self._layout.get_label(error.column_field)
            self.problems.append(
                create_problem(error.code, entry.row_number, column, **error.values)
            )

    def _note_once(self, code: str, entry: Entry, field: ColumnField, value: str) -> None:
        if (code, value) not in self._noted_values:
            self._noted_values.add((code, value))
            column = self._layout.get_label(field)
            self.problems.append(create_problem(code, entry.row_number, column, value=value))

    def _state_row(self, field: ColumnField, entry: Entry, row: Row, **values: Any) -> Statement:
        """Only a row that is matched by id takes the file's spelling of its name."""
        name = entry.values.get(field)
        is_matched_by_id = entry.values.get(ID_FIELDS[field]) == row["id"]
        if name and is_matched_by_id and name != clean_text(row["name"]):
            values["name"] = name
        if field in ("crop", "pest") and ", " in row["name"] and self._context.is_new(field, row):
            self._note_once("name_list", entry, field, row["name"])
        return Statement(TABLES[field], row, values)

    def _state_ingredient(self, entry: Entry, ingredient: Row, scheme: Scheme | None) -> Statement:
        values: dict[str, Any] = {}
        if "fieldEIQ" in entry.values:
            values["fieldEIQ"] = entry.values["fieldEIQ"]
        if group := entry.values.get("group"):
            values["groupCode"] = group.code
            stored_codes = set(split_group_code(ingredient.get("groupCode")))
            is_regrouped = stored_codes != set(split_group_code(group.code))
            if is_regrouped and not ingredient.get("groupScheme"):
                values["groupScheme"] = scheme
        if "scheme" in entry.values and ingredient.get("groupScheme"):
            values["groupScheme"] = scheme
        return self._state_row("ingredient", entry, ingredient, **values)

    def _state_ingredients(
        self, entry: Entry, row: MatchedRow, scheme: Scheme | None
    ) -> list[Statement]:
        has_rating = any(match.rating is not None for match in row.pests)
        has_measures = has_rating or "fieldEIQ" in entry.values
        if not row.ingredients and (has_measures or "group" in entry.values):
            raise RowError("missing_ingredient", "ingredient")
        if len(row.ingredients) == 1:
            statements = [self._state_ingredient(entry, row.ingredients[0], scheme)]
        else:
            statements = []
            if has_measures:
                name = " + ".join(ingredient["name"] for ingredient in row.ingredients)
                self._note_once("mixture_values", entry, "ingredient", name)
        for match in row.pests:
            is_rated = match.rating is not None and len(row.ingredients) == 1
            # Without a product, only an efficacy row lists an ingredient for the pest.
            for ingredient in row.ingredients if is_rated or not row.product else []:
                key = {"pestId": match.pest["id"], "ingredientId": ingredient["id"]}
                efficacy = self._context.catalog.get_row("efficacies", *key.values())
                values = {"rating": match.rating} if is_rated else {}
                statements.append(
                    Statement("efficacies", efficacy or key | {"rating": None}, values)
                )
        return statements

    def _match_entry(self, crop: Row, entry: Entry) -> MatchedRow:
        values = entry.values
        pests = self._pest_matcher.match_pests(entry, crop)
        product = self._product_matcher.match_product(entry, crop, [item.pest for item in pests])
        kind = pests[0].kind if pests else values.get("kind", self._default_kind)
        scheme = get_stated_scheme(entry) or SCHEME_BY_KIND.get(kind)
        ingredients = self._ingredient_matcher.match_ingredients(entry, product, scheme)
        if product:
            self._product_matcher.ask_about_old_notes(entry, crop, product)
        directions = {str(field): values[field] for field in PRODUCT_FIELDS if field in values}

        if not product and (directions or not (ingredients or "pestId" in values)):
            raise RowError("missing_product", "product")
        # Without a pest, a row can only update a stored product or restore an exported one.
        is_updating = product and (
            "productId" in values or not self._context.is_new("product", product)
        )
        if not pests and (not is_updating or "efficacy" in values):
            raise RowError("missing_pest", "pest")

        row = MatchedRow(entry.row_number, crop, pests, product, ingredients, [])
        row.statements = [
            self._state_row("crop", entry, crop),
            *(self._state_row("pest", entry, match.pest, kind=match.kind) for match in pests),
            *([self._state_row("product", entry, product, **directions)] if product else []),
            *self._state_ingredients(entry, row, scheme),
        ]
        return row

    def match_rows(self) -> list[MatchedRow]:
        """Return the rows that have no problem and wait for no answer."""
        rows = []
        for crop, entry in self._crop_entries:
            try:
                rows.append(self._match_entry(crop, entry))
            except RowError as error:
                self._report_error(entry, error)
        return [row for row in rows if row.row_number not in self._context.pending_rows]
