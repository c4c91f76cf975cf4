"""Finds the rows of one file that contradict each other."""

from collections.abc import Hashable, Iterator
from dataclasses import dataclass, field
from typing import Any

from petalfall.spreadsheets.catalog import get_row_key, group_by
from petalfall.spreadsheets.matching.context import TABLES, MatchContext
from petalfall.spreadsheets.matching.statements import MatchedRow, Statement
from petalfall.spreadsheets.parsing.cells import split_group_code
from petalfall.spreadsheets.parsing.intervals import Interval
from petalfall.spreadsheets.parsing.layout import Layout
from petalfall.spreadsheets.problems import create_problem, format_list
from petalfall.spreadsheets.schemas import Choice, ColumnField, Problem
from petalfall.spreadsheets.text import format_number, get_text_key

# An ingredient's values repeat on the row of each of its products, so the editor picks one.
QUESTION_FIELDS: dict[str, ColumnField] = {
    "rating": "efficacy",
    "fieldEIQ": "fieldEIQ",
    "groupCode": "group",
    "groupScheme": "scheme",
}
NAME_FIELDS = {table: name_field for name_field, table in TABLES.items()}


@dataclass(slots=True)
class Claim:
    """The rows that state one value for one field of one catalog row."""

    value: Any
    rows: list[MatchedRow] = field(default_factory=list)
    statements: list[Statement] = field(default_factory=list)


def get_comparable_value(field_name: str, value: Any) -> Hashable:
    """Return the form in which two spellings of one value are equal."""
    if field_name == "groupCode":
        return frozenset(split_group_code(value))
    if isinstance(value, Interval):
        return value.amount, get_text_key(value.note or "")
    if isinstance(value, str):
        return get_text_key(value) or None
    comparable_value: Hashable = value
    return comparable_value


def get_subject_key(row: MatchedRow, statement: Statement) -> tuple[Any, ...]:
    """Identify the statement's row. Directions belong to a crop even if the product has none."""
    crop_id = row.crop["id"] if statement.table == "tradeProducts" else None
    return statement.table, get_row_key(statement.table, statement.row), crop_id


def iterate_values(rows: list[MatchedRow]) -> Iterator[tuple[Any, Any, MatchedRow, Statement]]:
    """Yield ((subject key, field name), value, row, statement) for every stated value."""
    for row in rows:
        for statement in row.statements:
            subject_key = get_subject_key(row, statement)
            for field_name, value in statement.values.items():
                yield (subject_key, field_name), value, row, statement


def find_disputed_claims(rows: list[MatchedRow]) -> dict[Any, list[Claim]]:
    """Return the claims on each field that has several. Only those are kept in memory."""
    first_values: dict[Any, Any] = {}
    claims: dict[Any, dict[Hashable, Claim]] = {
        key: {}
        for key, value, _, _ in iterate_values(rows)
        if first_values.setdefault(key, value) != value
    }
    for key, value, row, statement in iterate_values(rows if claims else []):
        if key in claims:
            claim = claims[key].setdefault(get_comparable_value(key[1], value), Claim(value))
            claim.rows.append(row)
            claim.statements.append(statement)
    return {key: list(by_value.values()) for key, by_value in claims.items() if len(by_value) > 1}


def format_value(value: Any) -> str:
    if isinstance(value, bool):
        return "yes" if value else "no"
    return format_number(value) if isinstance(value, int | float) else str(value)


def list_row_numbers(claims: list[Claim]) -> list[int]:
    """List the numbers so that the first few show every side of the conflict."""
    first_numbers = sorted(claim.rows[0].row_number for claim in claims)
    all_numbers = sorted(row.row_number for claim in claims for row in claim.rows)
    return list(dict.fromkeys(first_numbers + all_numbers))


class ConflictFinder:
    def __init__(self, context: MatchContext, layout: Layout) -> None:
        self._context = context
        self._layout = layout
        self.problems: list[Problem] = []

    def _report(self, name: str, column_field: Any, claims: list[Claim]) -> None:
        code = "conflicting_intervals" if column_field in ("phi", "rei") else "conflicting_rows"
        numbers = list_row_numbers(claims)
        values = {
            "name": name,
            "field": column_field,
            "rows": format_list(numbers),
            "values": format_list(format_value(claim.value) for claim in claims),
        }
        column = self._layout.get_label(column_field)
        self.problems += [create_problem(code, number, column, **values) for number in numbers]

    def _ask_for_value(self, key: tuple[Any, ...], field_name: str, claims: list[Claim]) -> None:
        row, statement = claims[0].rows[0], claims[0].statements[0]
        pest_id = statement.row.get("pestId")
        labels = [format_value(claim.value) for claim in claims]
        answer = self._context.ask(
            sorted(list_row_numbers(claims)),
            key,
            type="whichValue",
            field=QUESTION_FIELDS[field_name],
            name=row.ingredients[0]["name"],
            context=next(
                (item.pest["name"] for item in row.pests if item.pest["id"] == pest_id), None
            ),
            choices=[Choice(id=label, label=label) for label in sorted(labels)],
        )
        if answer is not None:
            for claim in claims:
                for statement in claim.statements:
                    statement.values[field_name] = claims[labels.index(answer)].value

    def _check_values(self, rows: list[MatchedRow]) -> None:
        for (subject_key, field_name), claims in find_disputed_claims(rows).items():
            if field_name in QUESTION_FIELDS:
                self._ask_for_value(subject_key, field_name, claims)
            else:
                statement = claims[0].statements[0]
                column_field = NAME_FIELDS[statement.table] if field_name == "name" else field_name
                self._report(statement.row["name"], column_field, claims)

    def _check_ingredients(self, product_rows: list[MatchedRow]) -> None:
        """A mixture may take a row per ingredient, but its pests must not differ in them."""
        claims: dict[frozenset[str], Claim] = {}
        rows_by_pests = group_by(product_rows, lambda row: tuple(m.pest["id"] for m in row.pests))
        for rows in rows_by_pests.values():
            names = {item["id"]: item["name"] for row in rows for item in row.ingredients}
            claims.setdefault(frozenset(names), Claim(" + ".join(names.values()))).rows += rows
        product = product_rows[0].product
        if product and frozenset().union(*claims) not in claims:
            self._report(product["name"], "ingredient", list(claims.values()))

    def remove_conflicts(self, rows: list[MatchedRow]) -> list[MatchedRow]:
        self._check_values(rows)
        for product_rows in group_product_rows(rows).values():
            self._check_ingredients(product_rows)
        excluded_rows = {problem.row for problem in self.problems} | self._context.pending_rows
        return [row for row in rows if row.row_number not in excluded_rows]


def group_product_rows(rows: list[MatchedRow]) -> dict[tuple[str, str], list[MatchedRow]]:
    """Group the rows that have a product by (product id, crop id)."""
    return group_by(
        (row for row in rows if row.product),
        lambda row: (row.product and row.product["id"], row.crop["id"]),
    )
