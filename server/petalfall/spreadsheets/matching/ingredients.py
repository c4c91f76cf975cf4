"""Matches an ingredient cell, whole before split.

A mixture that the catalog does not know stays one ingredient with all of its groups, because
authors list names and groups in different orders, and its rating is not that of either part.
"""

from petalfall.bundles.schemas import PestKind, Scheme
from petalfall.spreadsheets.catalog import group_by
from petalfall.spreadsheets.matching.context import MatchContext, NameIndex
from petalfall.spreadsheets.parsing.cells import split_group_code
from petalfall.spreadsheets.parsing.entries import Entry
from petalfall.spreadsheets.schemas import Row
from petalfall.spreadsheets.text import get_name_key, split_mixture

SCHEME_BY_KIND: dict[PestKind | None, Scheme] = {"disease": "FRAC", "insect": "IRAC"}


def get_stated_scheme(entry: Entry) -> Scheme | None:
    group = entry.values.get("group")
    scheme: Scheme | None = entry.values.get("scheme") or (group and group.scheme)
    return scheme


def get_mixture_key(name: str) -> tuple[str, ...]:
    """Return a key that ignores the order of the parts and the words that join them."""
    return tuple(sorted(map(get_name_key, split_mixture(name)))) or (name,)


class IngredientMatcher:
    def __init__(self, context: MatchContext, entries: list[Entry]) -> None:
        self._context = context
        self._catalog = context.catalog
        ingredients = self._catalog.tables["activeIngredients"]
        self._index = NameIndex(ingredients)
        self._mixtures = group_by(ingredients, lambda row: get_mixture_key(row["name"]))
        self._product_index = NameIndex(self._catalog.tables["tradeProducts"])
        # The rating or EIQ of a mixture fits none of its parts, so it needs a row of its own.
        self._measured_keys = {
            get_mixture_key(entry.values["ingredient"])
            for entry in entries
            if "ingredient" in entry.values
            and (entry.pest_ratings or entry.values.keys() & {"efficacy", "fieldEIQ"})
        }

    def _is_used_for(self, ingredient: Row, scheme: Scheme | None) -> bool:
        catalog = self._catalog
        return any(
            SCHEME_BY_KIND[pest["kind"]] == scheme
            for product in catalog.get_ingredient_products(ingredient["id"])
            for pest in catalog.get_product_pests(product["id"])
        )

    def _select(
        self, rows: list[Row], entry: Entry, scheme: Scheme | None, linked: list[Row]
    ) -> Row | None:
        """Choose among namesakes: the product's own, then by scheme, then one with no scheme."""
        stated_scheme = get_stated_scheme(entry)
        for row in rows:
            if row in linked and (not stated_scheme or row.get("groupScheme") in (None, scheme)):
                return row
        same_scheme = [row for row in rows if scheme in (None, row.get("groupScheme"))]
        candidates = same_scheme or [row for row in rows if not row.get("groupScheme")]
        if len(candidates) > 1:
            candidates = [row for row in candidates if self._is_used_for(row, scheme)] or candidates
        return candidates[0] if candidates else None

    def _find_parts(self, entry: Entry, scheme: Scheme | None, linked: list[Row]) -> list[Row]:
        """Return the parts of a mixture if all are known and have the groups of the entry."""
        names = split_mixture(entry.values["ingredient"])
        found = [self._select(self._index.find_rows(name), entry, scheme, linked) for name in names]
        parts = list({row["id"]: row for row in found if row}.values())
        codes = {code for row in parts for code in split_group_code(row.get("groupCode"))}
        group = entry.values.get("group")
        has_same_groups = group is None or codes == set(split_group_code(group.code))
        has_measures = get_mixture_key(entry.values["ingredient"]) in self._measured_keys
        is_divisible = not has_measures or all(row in linked for row in parts)
        return parts if len(names) > 1 and all(found) and has_same_groups and is_divisible else []

    def _match_name(
        self, name: str, entry: Entry, scheme: Scheme | None, linked: list[Row]
    ) -> list[Row]:
        mixture_key = get_mixture_key(name)
        for rows in (self._index.find_rows(name), self._mixtures.get(mixture_key, [])):
            if ingredient := self._select(rows, entry, scheme, linked):
                return [ingredient]
        if "ingredient" in entry.values and (parts := self._find_parts(entry, scheme, linked)):
            return parts
        near_rows = [
            row
            for near_row in self._index.find_near_rows(name, allow_part=False)
            if (row := self._select(self._index.find_rows(near_row["name"]), entry, scheme, linked))
        ]
        context = self._context
        return [
            context.offer_near_matches(entry, "ingredient", name, near_rows)
            or context.create_row(
                "ingredient", name, scheme, groupScheme=scheme, groupCode=None, fieldEIQ=None
            )
        ]

    def _get_known_ingredients(self, product: Row) -> list[Row]:
        """Return the product's ingredients, or those on which all of its namesakes agree."""
        if not self._context.is_new("product", product):
            return self._catalog.get_product_ingredients(product["id"])
        lists = [
            self._catalog.get_product_ingredients(namesake["id"])
            for namesake in self._product_index.find_rows(product["name"])
        ]
        id_sets = {frozenset(row["id"] for row in rows) for rows in lists}
        return lists[0] if len(id_sets) == 1 else []

    def match_ingredients(
        self, entry: Entry, product: Row | None, scheme: Scheme | None
    ) -> list[Row]:
        if ingredient := self._context.find_by_id("ingredient", entry, self._index):
            return [ingredient]
        linked = self._get_known_ingredients(product) if product else []
        if name := entry.values.get("ingredient"):
            return self._match_name(name, entry, scheme, linked)
        if product and not linked and self._context.options.product_as_ingredient:
            return self._match_name(product["name"], entry, scheme, linked)
        return linked
