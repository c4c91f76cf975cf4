"""Builds the parser of a column from its field, its header and the footnotes."""

import re
from collections.abc import Callable
from functools import cache
from typing import Any

from petalfall.limits import MAX_TEXT_LENGTH
from petalfall.spreadsheets.parsing import cells
from petalfall.spreadsheets.parsing.columns import DIRECTION_FIELDS, Column
from petalfall.spreadsheets.parsing.headers import find_header_scheme
from petalfall.spreadsheets.parsing.intervals import Interval, IntervalParser, find_units
from petalfall.spreadsheets.parsing.layout import Layout
from petalfall.spreadsheets.parsing.pairs import split_pair
from petalfall.spreadsheets.problems import RowError
from petalfall.spreadsheets.schemas import ColumnField
from petalfall.spreadsheets.text import FOOTNOTE_MARKS

CellParser = Callable[[str], Any]


def create_rate_parser(column: Column, layout: Layout) -> CellParser:
    header, footnotes = column.header, layout.footnotes
    # A note such as "Rates are per 100 gal" counts only if the header names no basis.
    if not re.search(r"/|\bper\b|acre", header, re.IGNORECASE):
        header += f" {footnotes.find_unit(column.field, header)}"

    def parse_rate(text: str) -> str:
        amount = text.rstrip(FOOTNOTE_MARKS)
        rate = cells.parse_amount(amount, header, layout.decimal_style)
        return footnotes.expand_trailing_marks(rate + text.removeprefix(amount))

    return parse_rate


def check_length(value: object) -> None:
    if isinstance(value, str) and len(value) > MAX_TEXT_LENGTH:
        raise RowError("too_long", limit=MAX_TEXT_LENGTH)


def create_cell_parser(column: Column, layout: Layout) -> CellParser:
    header, style = column.header, layout.decimal_style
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
        "rateText": create_rate_parser(column, layout),
        "maxSeasonAmount": lambda text: cells.parse_amount(text, header, style),
        "phi": IntervalParser(column, "days", style, layout.footnotes),
        "rei": IntervalParser(column, "hours", style, layout.footnotes),
    }
    is_id = (column.field or "").endswith("Id")
    parse_value = parsers.get(column.field) or (
        lambda text: None if cells.is_unknown(text) and not is_id else text
    )

    # Most columns repeat a few values thousands of times.
    @cache
    def parse_cell(text: str) -> Any:
        check_length(text)
        if cells.ERROR_VALUE.fullmatch(text):
            raise RowError("error_value", value=text)
        if cells.DITTO_MARK.fullmatch(text):
            raise RowError("ditto_mark", value=text)
        if column.field in DIRECTION_FIELDS and cells.NOT_LABELED.fullmatch(text):
            raise RowError("not_labeled", value=text)
        if column.field and column.part_index is not None and not cells.is_unknown(text):
            parts = split_pair(text, column.field)
            part, other_part = parts[column.part_index], parts[1 - column.part_index]
            units = find_units(part) + find_units(other_part)
            if column.field == "phi" and units == ["hours", "days"]:
                raise RowError("swapped_intervals", value=text)
            text = part
        value = parse_value(text)
        # Footnotes may have lengthened it.
        check_length(value.note if isinstance(value, Interval) else value)
        return value

    return parse_cell
