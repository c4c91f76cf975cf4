"""Read-only indexes over the spray tables. References may dangle, as they can in a draft."""

from collections import defaultdict
from collections.abc import Callable, Hashable, Iterable
from typing import Any, TypeVar

from petalfall.spreadsheets.schemas import Row, Tables

T = TypeVar("T")

KEY_FIELDS = {
    "crops": ("id",),
    "pests": ("id",),
    "modeGroups": ("scheme", "code"),
    "activeIngredients": ("id",),
    "efficacies": ("pestId", "ingredientId"),
    "tradeProducts": ("id",),
    "productIngredients": ("productId", "ingredientId"),
    "productTargets": ("productId", "pestId"),
}

RowKey = tuple[Any, ...]


def get_row_key(table: str, row: Row) -> RowKey:
    return tuple(map(row.get, KEY_FIELDS[table]))


def group_by(items: Iterable[T], get_key: Callable[[T], Hashable]) -> dict[Any, list[T]]:
    groups = defaultdict(list)
    for item in items:
        groups[get_key(item)].append(item)
    return dict(groups)


class Catalog:
    def __init__(self, tables: Tables) -> None:
        self.tables = {table: tables.get(table, []) for table in KEY_FIELDS}
        self.rows_by_key = {
            table: {get_row_key(table, row): row for row in rows}
            for table, rows in self.tables.items()
        }
        self._indexes: dict[tuple[str, str], dict[Any, list[Row]]] = {}

    def get_row(self, table: str, *key: Any) -> Row | None:
        return self.rows_by_key[table].get(key)

    def find_rows(self, table: str, field: str, value: Any) -> list[Row]:
        if (table, field) not in self._indexes:
            self._indexes[table, field] = group_by(self.tables[table], lambda row: row.get(field))
        return self._indexes[table, field].get(value, [])

    def _follow_links(self, links: list[Row], field: str, table: str) -> list[Row]:
        return [row for link in links if (row := self.get_row(table, link[field]))]

    def get_product_ingredients(self, product_id: str) -> list[Row]:
        links = self.find_rows("productIngredients", "productId", product_id)
        return self._follow_links(links, "ingredientId", "activeIngredients")

    def get_ingredient_products(self, ingredient_id: str) -> list[Row]:
        links = self.find_rows("productIngredients", "ingredientId", ingredient_id)
        return self._follow_links(links, "productId", "tradeProducts")

    def get_product_pests(self, product_id: str) -> list[Row]:
        links = self.find_rows("productTargets", "productId", product_id)
        return self._follow_links(links, "pestId", "pests")

    def get_pest_products(self, pest_id: str) -> list[Row]:
        links = self.find_rows("productTargets", "pestId", pest_id)
        return self._follow_links(links, "productId", "tradeProducts")

    def get_product_crop_ids(self, product: Row) -> set[str]:
        """A product without `cropId` belongs to every crop that it has a target on."""
        if product.get("cropId"):
            return {product["cropId"]}
        return {pest["cropId"] for pest in self.get_product_pests(product["id"])}
