"""Parses each data row into an entry, or into the problems that leave it out whole."""

import re
from dataclasses import dataclass
from typing import Any, NamedTuple

from petalfall.spreadsheets.parsing import cells
from petalfall.spreadsheets.parsing.column_parsers import create_cell_parser
from petalfall.spreadsheets.parsing.columns import DIRECTION_FIELDS, Column, expand_pairs
from petalfall.spreadsheets.parsing.headers import find_crop_stems
from petalfall.spreadsheets.parsing.intervals import Interval, add_notes
from petalfall.spreadsheets.parsing.layout import Layout
from petalfall.spreadsheets.parsing.ratings import INEFFECTIVE_TEXTS, normalize_rating
from petalfall.spreadsheets.problems import RowError, create_problem
from petalfall.spreadsheets.reading.grid import GridRow
from petalfall.spreadsheets.schemas import ColumnField, Problem
from petalfall.spreadsheets.text import clean_text, get_name_key, get_text_key

Values = dict[ColumnField, Any]

NOTE_FIELDS: dict[ColumnField, ColumnField] = {"phi": "phiNote", "rei": "reiNote"}
AMOUNT_FIELDS: dict[ColumnField, str] = {"phi": "phiDays", "rei": "reiHours"}
GROUPING_FIELDS: tuple[ColumnField, ...] = ("crop", "pest")
SECTION = re.compile(
    r"(conventional|organic|omri)([- ]listed)?( (products|materials|options|\w+cides))?"
    r"( \(omri([- ]listed)?\))?:?",
    re.IGNORECASE,
)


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
            values[field] = add_notes(values.get(field, Interval(None, None)), [note])
    unit = values.pop("rateUnit", None)
    if unit and "rateText" in values:
        values["rateText"] = cells.insert_unit(values["rateText"], unit)
    # A rate holds for one formulation only.
    formulation, name = values.pop("formulation", None), values.get("product")
    if formulation and name and not get_name_key(name).endswith(get_name_key(formulation)):
        is_full_name = get_name_key(formulation).startswith(get_name_key(name))
        values["product"] = formulation if is_full_name else f"{name} {formulation}"


def apply_heading(defaults: Values, heading: str, field: ColumnField | None) -> None:
    """An "Organic" or "Conventional" heading holds until the next heading of any kind."""
    defaults.pop("organic", None)
    if match := SECTION.fullmatch(heading):
        defaults["organic"] = match[1].casefold() != "conventional"
    elif field:
        defaults[field] = heading


class EntryParser:
    def __init__(self, layout: Layout) -> None:
        self._layout = layout
        self._parsers = [
            (column, column.field, create_cell_parser(column, layout))
            for column in expand_pairs(layout.columns)
            if column.field
        ]
        self.problems: list[Problem] = []

    def _check_cell(self, row: GridRow, column: Column, crop: str | None) -> None:
        grid, position = self._layout.grid, (row.number, column.index)
        defect = grid.defects.get(position)
        if column.field in NOTE_FIELDS:
            defect = defect or grid.interval_defects.get(position)
        if defect:
            raise RowError(defect, value=row.get_cell(column.index))
        if crop and column.qualifier and column.field in DIRECTION_FIELDS:
            stems = find_crop_stems(column.qualifier)
            if stems and not any(stem in crop.casefold() for stem in stems):
                raise RowError("other_crop_column", crop=crop)

    def _parse_row(self, row: GridRow, defaults: Values) -> Entry | None:
        crop_cells = (row.get_cell(column.index) for column in self._layout.get_columns("crop"))
        crop = next(crop_cells, None) or defaults.get("crop")
        entry = Entry(row.number, {}, [])
        problem_count = len(self.problems)
        for column, field, parse_cell in self._parsers:
            text = row.get_cell(column.index)
            try:
                self._check_cell(row, column, crop)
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
        headings = table.get_headings()
        self.problems += table.problems
        self.problems += [
            create_problem("text_row", number, value=text)
            for number, text in table.text_rows.items()
            if number not in headings or not (options.heading_field or SECTION.fullmatch(text))
        ]

        # The values of a row that does not state its own.
        defaults: Values = {
            field: clean_text(name)
            for field, name in zip(GROUPING_FIELDS, (options.crop, options.pest), strict=True)
            if name and not layout.get_columns(field)
        }
        filled_columns = layout.get_columns(*GROUPING_FIELDS) if options.fill_blank_cells else []
        pending_headings = sorted(headings.items(), reverse=True)
        entries = []
        for row in table.data_rows:
            while pending_headings and pending_headings[-1][0] < row.number:
                apply_heading(defaults, pending_headings.pop()[1], options.heading_field)
            for column in filled_columns:
                if column.field and (text := row.get_cell(column.index)):
                    defaults[column.field] = text
            if entry := self._parse_row(row, defaults):
                entry.values = defaults | entry.values
                entries.append(entry)
        return entries
