"""Columns that hold two fields, such as "Trade name (ingredient)" and "REI/PHI"."""

import re

from petalfall.spreadsheets.problems import RowError
from petalfall.spreadsheets.schemas import ColumnField

PAIRED_FIELDS: dict[ColumnField | None, tuple[ColumnField, ColumnField]] = {
    "productAndIngredient": ("product", "ingredient"),
    "ingredientAndProduct": ("ingredient", "product"),
    "phiAndRei": ("phi", "rei"),
    "reiAndPhi": ("rei", "phi"),
}
NAME_PAIR = re.compile(r"([^()]+)(?:\(([^()]+)\))?")
INTERVAL_PAIR = re.compile(r"([^/]+)/([^/]+)")


def split_pair(text: str, field: ColumnField) -> list[str]:
    """Split "a (b)" for names and "a/b" for intervals. Only the second name may be absent."""
    is_interval = field in ("phi", "rei")
    match = (INTERVAL_PAIR if is_interval else NAME_PAIR).fullmatch(text)
    if not match:
        raise RowError("invalid_pair", value=text, example="a/b" if is_interval else "a (b)")
    return [part.strip() for part in match.groups("")]
