"""Parses each data row into an entry, or into the problems that leave it out whole."""

from collections.abc import Callable
from dataclasses import dataclass
from functools import cache
from typing import Any, NamedTuple

from petalfall.limits import MAX_TEXT_LENGTH
from petalfall.spreadsheets.parsing import cells
from petalfall.spreadsheets.parsing.columns import Column, expand_pairs
from petalfall.spreadsheets.parsing.headers import find_header_scheme
from petalfall.spreadsheets.parsing.intervals import Interval, IntervalParser, find_units
from petalfall.spreadsheets.parsing.layout import Layout
from petalfall.spreadsheets.parsing.pairs import split_pair
from petalfall.spreadsheets.parsing.ratings import INEFFECTIVE_TEXTS, normalize_rating
from petalfall.spreadsheets.problems import RowError, create_problem
from petalfall.spreadsheets.reading.grid import GridRow
from petalfall.spreadsheets.schemas import ColumnField, Problem
from petalfall.spreadsheets.text import clean_text, get_name_key, get_text_key

Values = dict[ColumnField, Any]
CellParser = Callable[[str], Any]

NOTE_FIELDS: dict[ColumnField, ColumnField] = {"phi": "phiNote", "rei": "reiNote"}
GROUPING_FIELDS: tuple[ColumnField, ...] = ("crop", "pest")


class PestRating(NamedTuple):
    name: str
    rating: int | None
    # False where the cell says that the product does nothing against the pest.
    is_target: bool


@dataclass(slots=True)
class Entry:
    row_number: int
    # The stated values only: a blank cell has no key.
    values: Values
    # The rated pests of a row in the wide shape.
    pest_ratings: list[PestRating]


def create_cell_parser(column: Column, layout: Layout) -> CellParser:
    header, style = column.header, layout.decimal_style
    # In "REI/PHI (hours/days)", each interval has its usual unit.
    unit_header = "" if column.part_index is not None and len(find_units(header)) > 1 else header
    toxicities = "low, moderate, high"
    parsers: dict[ColumnField | None, CellParser] = {
        "kind": lambda text: cells.parse_choice(text, cells.KINDS, "insect, disease"),
        "scheme": lambda text: cells.parse_choice(text, cells.SCHEMES, "FRAC, IRAC"),
        "toxicity": lambda text: cells.parse_choice(text, cells.TOXICITIES, toxicities),
        "beeToxicity": lambda text: cells.parse_choice(text, cells.TOXICITIES, toxicities),
        "organic": lambda text: cells.parse_choice(text, cells.ORGANIC_FLAGS, "yes, no, OMRI"),
        "restrictedUse": lambda text: cells.parse_choice(text, cells.RESTRICTED_FLAGS, "yes, no"),
        "group": lambda text: cells.parse_group(text, find_header_scheme(header)),
        "efficacy": layout.ratings.parse_rating,
        "pestRating": layout.ratings.parse_rating,
        "fieldEIQ": lambda text: cells.parse_number(text, style),
        "maxApplicationCount": lambda text: cells.parse_count(text, style),
        "rateText": lambda text: cells.parse_amount(text, header, style),
        "maxSeasonAmount": lambda text: cells.parse_amount(text, header, style),
        "phi": IntervalParser(unit_header, "days", style, layout.footnotes),
        "rei": IntervalParser(unit_header, "hours", style, layout.footnotes),
    }
    is_id = (column.field or "").endswith("Id")
    parse_value = parsers.get(column.field) or (
        lambda text: None if cells.is_unknown(text) and not is_id else text
    )

    # Most columns repeat a few values thousands of times.
    @cache
    def parse_cell(text: str) -> Any:
        if len(text) > MAX_TEXT_LENGTH:
            raise RowError("too_long", limit=MAX_TEXT_LENGTH)
        if cells.ERROR_VALUE.fullmatch(text):
            raise RowError("error_value", value=text)
        if column.field and column.part_index is not None and not cells.is_unknown(text):
            text = split_pair(text, column.field)[column.part_index]
        return parse_value(text)

    return parse_cell


def add_value(values: Values, field: ColumnField, value: Any) -> None:
    """Store `value`, reconciling it with that of an earlier column for the same field."""
    earlier_value = values.setdefault(field, value)
    if field == "efficacy":
        values[field] = min(earlier_value, value)
    elif earlier_value != value and get_text_key(str(earlier_value)) != get_text_key(str(value)):
        raise RowError(
            "columns_disagree", field=field, value=str(earlier_value), otherValue=str(value)
        )


def combine_companion_cells(values: Values) -> None:
    """Fold notes into intervals, the unit into the rate and the formulation into the name."""
    for field, note_field in NOTE_FIELDS.items():
        if note := values.pop(note_field, None):
            interval = values.get(field, Interval(None, None))
            notes = dict.fromkeys(filter(None, [interval.note, note]))
            values[field] = Interval(interval.amount, "; ".join(notes))
    unit = values.pop("rateUnit", None)
    if unit and "rateText" in values and cells.is_bare_amount(values["rateText"]):
        values["rateText"] += f" {unit}"
    # A rate holds for one formulation only.
    formulation, name = values.pop("formulation", None), values.get("product")
    if formulation and name and not get_name_key(name).endswith(get_name_key(formulation)):
        is_full_name = get_name_key(formulation).startswith(get_name_key(name))
        values["product"] = formulation if is_full_name else f"{name} {formulation}"


class EntryParser:
    def __init__(self, layout: Layout) -> None:
        self._layout = layout
        self._parsers = [
            (column, column.field, create_cell_parser(column, layout))
            for column in expand_pairs(layout.columns)
            if column.field
        ]
        self.problems: list[Problem] = []

    def _parse_row(self, row: GridRow) -> Entry | None:
        entry = Entry(row.number, {}, [])
        problem_count = len(self.problems)
        for column, field, parse_cell in self._parsers:
            text = row.get_cell(column.index)
            try:
                if defect := self._layout.grid.defects.get((row.number, column.index)):
                    raise RowError(defect, value=text)
                if not text or (value := parse_cell(text)) is None:
                    continue
                if field == "pestRating":
                    is_target = value > 0 or normalize_rating(text) not in INEFFECTIVE_TEXTS
                    entry.pest_ratings.append(PestRating(column.pest_name, value, is_target))
                else:
                    add_value(entry.values, field, value)
            except RowError as error:
                problem = create_problem(error.code, row.number, column.label, **error.values)
                # Both parts of a paired column may fail for one cause.
                if problem not in self.problems[problem_count:]:
                    self.problems.append(problem)
        combine_companion_cells(entry.values)
        return entry if len(self.problems) == problem_count else None

    def parse_entries(self) -> list[Entry]:
        layout = self._layout
        table, options = layout.table, layout.options
        headings = table.get_headings() if options.heading_field else {}
        self.problems += table.problems
        self.problems += [
            create_problem("text_row", number, value=text)
            for number, text in table.text_rows.items()
            if number not in headings
        ]

        # The crop and pest of a row that names none.
        defaults: Values = {
            field: clean_text(name)
            for field, name in zip(GROUPING_FIELDS, (options.crop, options.pest), strict=True)
            if name and not layout.get_columns(field)
        }
        filled_columns = layout.get_columns(*GROUPING_FIELDS) if options.fill_blank_cells else []
        pending_headings = sorted(headings.items(), reverse=True)
        entries = []
        for row in table.data_rows:
            while (
                options.heading_field and pending_headings and pending_headings[-1][0] < row.number
            ):
                defaults[options.heading_field] = pending_headings.pop()[1]
            for column in filled_columns:
                if column.field and (text := row.get_cell(column.index)):
                    defaults[column.field] = text
            if entry := self._parse_row(row):
                entry.values = defaults | entry.values
                entries.append(entry)
        return entries
