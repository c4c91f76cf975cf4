"""Parses PHI and REI cells. Whatever is not one plain duration becomes a note, never a number."""

import math
import re
from typing import Literal, NamedTuple

from petalfall.spreadsheets.parsing.cells import (
    DECIMAL_NUMBER,
    MAX_NUMBER,
    DecimalStyle,
    is_unknown,
    parse_number,
    refuse_date,
)
from petalfall.spreadsheets.parsing.columns import Column
from petalfall.spreadsheets.parsing.footnotes import Footnotes, is_definition
from petalfall.spreadsheets.parsing.headers import (
    CROP_NAMES,
    DAY_UNITS,
    HOUR_UNITS,
    WEEK_UNITS,
    get_header_words,
)
from petalfall.spreadsheets.problems import RowError
from petalfall.spreadsheets.text import FOOTNOTE_MARKS, format_number, normalize_dashes

Unit = Literal["hours", "days", "weeks"]

HOURS_PER_UNIT: dict[Unit, int] = {"hours": 1, "days": 24, "weeks": 168}
UNIT_PATTERNS: dict[Unit, str] = {"hours": HOUR_UNITS, "days": DAY_UNITS, "weeks": WEEK_UNITS}
DURATION = re.compile(
    rf"(?P<number>{DECIMAL_NUMBER.pattern})[ -]?(?P<unit>{'|'.join(UNIT_PATTERNS.values())})?\.?"
    rf" ?([{FOOTNOTE_MARKS}]+(,[{FOOTNOTE_MARKS}]+)*)?",
    re.IGNORECASE,
)
POSSIBLE_PAIR = re.compile(r"[1-9]\d*,(?!0$)\d+")
NUMBER_LIST = re.compile(r"[\d.]+(( ?[-/] ?| to | or |, )[\d.]+)+", re.IGNORECASE)


class Interval(NamedTuple):
    amount: float | None
    note: str | None

    def __str__(self) -> str:
        amount = None if self.amount is None else format_number(self.amount)
        return " ".join(filter(None, [amount, self.note]))


def find_units(text: str) -> list[Unit]:
    words = get_header_words(text)
    # The letters of "P.H.I." are not units.
    words = words.replace("p h i", "")
    return [
        unit for unit, pattern in UNIT_PATTERNS.items() if re.search(rf"\b({pattern})\b", words)
    ]


def convert_duration(amount: float, unit: Unit, stored_unit: Unit) -> float:
    """Convert to `stored_unit`, rounding up to hundredths so that no wait gets shorter."""
    if unit == stored_unit:
        return amount
    hundredths = round(100 * amount * HOURS_PER_UNIT[unit] / HOURS_PER_UNIT[stored_unit], 6)
    return math.ceil(hundredths) / 100


def add_notes(interval: Interval, notes: list[str]) -> Interval:
    texts = dict.fromkeys(filter(None, [interval.note, *notes]))
    return Interval(interval.amount, "; ".join(texts) or None)


class IntervalParser:
    """Parses the cells of one column into intervals counted in `stored_unit`."""

    def __init__(
        self, column: Column, stored_unit: Unit, style: DecimalStyle, footnotes: Footnotes
    ) -> None:
        stated_unit = footnotes.find_unit(column.field, column.header)
        units = find_units(column.header) or find_units(stated_unit)
        if column.part_index is not None:
            # In "PHI/REI (days/hours)" each has its usual unit; "PHI/REI (hours)" is ambiguous.
            units = [] if len(units) > 1 else list({*units, stored_unit})
        self._header_units = units or [stored_unit]
        self._stored_unit = stored_unit
        self._style = style
        self._footnotes = footnotes
        # A condition in the header, as in "REI (thinning)" or "PHI*", holds for every cell.
        has_condition = column.qualifier and not CROP_NAMES.fullmatch(column.qualifier)
        self._header_notes = [column.header] if has_condition else []
        self._header_notes += [
            note
            for note in footnotes.resolve_marks(column.header)
            if note != column.header and not is_definition(note)
        ]

    def _get_header_unit(self, text: str) -> Unit:
        if len(self._header_units) > 1:
            raise RowError("missing_unit", value=text)
        return self._header_units[0]

    def __call__(self, text: str) -> Interval | None:
        if is_unknown(text):
            return None
        interval = self._parse_text(text)
        return add_notes(interval, [*self._footnotes.resolve_marks(text), *self._header_notes])

    def _parse_text(self, text: str) -> Interval:
        refuse_date(text)
        plain_text = normalize_dashes(text)
        match = DURATION.fullmatch(plain_text)
        if not match:
            if NUMBER_LIST.fullmatch(plain_text):
                return Interval(None, f"{text} {self._get_header_unit(text)}")
            if re.match(r"-\d", plain_text) or not re.search(r"[^\W\d_]|[(<>]", plain_text):
                raise RowError("invalid_number", value=text, limit=MAX_NUMBER)
            return Interval(None, text)

        number = match["number"]
        # Beside decimal points, "7,14" more likely lists two intervals.
        if self._style != "comma" and POSSIBLE_PAIR.fullmatch(number):
            raise RowError("ambiguous_number", value=text)
        unit = find_units(match["unit"])[0] if match["unit"] else self._get_header_unit(text)
        amount = convert_duration(parse_number(number, self._style) or 0, unit, self._stored_unit)
        return Interval(amount, None)
