"""Finds the header of a grid, and separates data rows from headings, footnotes and damage."""

import re
from collections import Counter
from dataclasses import dataclass, field
from itertools import zip_longest

from petalfall.spreadsheets.parsing.headers import RATE_UNITS, is_header, match_header, score_header
from petalfall.spreadsheets.parsing.ratings import is_rating
from petalfall.spreadsheets.problems import create_problem
from petalfall.spreadsheets.reading.grid import (
    MAX_DATA_ROWS,
    MAX_LEADING_ROWS,
    Grid,
    GridRow,
    check_limit,
)
from petalfall.spreadsheets.schemas import Problem
from petalfall.spreadsheets.text import FOOTNOTE_MARKS

CONTINUED_FIELDS = ("rateText", "phi", "rei", "phiNote", "reiNote", "phiAndRei", "reiAndPhi")
FOOTNOTE_START = re.compile(rf"[#{FOOTNOTE_MARKS}]|(notes?|sources?|key|legend) ?:", re.IGNORECASE)
SUMMARY_LABEL = re.compile(r"((grand |sub-?)?totals?|sum|average|mean)\b:?", re.IGNORECASE)
UNIT_LABEL = re.compile(
    rf"\(.*\)|\[.*\]|(per |/).*|(in )?(hrs?|hours?|days?|weeks?|{RATE_UNITS})(/.*)?", re.IGNORECASE
)
# A unit that spans several columns from the row above their names.
UNIT_BAND = re.compile(
    r"((waiting )?(intervals?|periods?),? )?\(?(in )?(hours|days|weeks)\)?|per .*", re.IGNORECASE
)


@dataclass
class Table:
    header_row: int
    headers: list[str]
    # The text above the header, which may hold the rating legend.
    titles: list[str]
    data_rows: list[GridRow] = field(default_factory=list)
    # Headings and footnotes by row number.
    text_rows: dict[int, str] = field(default_factory=dict)
    # One for each row whose cells cannot be assigned to columns.
    problems: list[Problem] = field(default_factory=list)

    def get_headings(self) -> dict[int, str]:
        last_number = self.data_rows[-1].number if self.data_rows else 0
        return {
            number: text
            for number, text in self.text_rows.items()
            if number < last_number
            and not (FOOTNOTE_START.match(text) or SUMMARY_LABEL.match(text))
        }


def get_distinct_cells(row: GridRow) -> list[str]:
    return list(dict.fromkeys(filter(None, row.cells)))


def find_header_index(rows: list[GridRow], header_row: int | None) -> int:
    if header_row is not None:
        return next((i for i, row in enumerate(rows) if row.number >= header_row), len(rows) - 1)
    candidates = rows[:MAX_LEADING_ROWS]
    scores = [
        score_header(row.cells) if len(get_distinct_cells(row)) > 1 else -1 for row in candidates
    ]
    best_score = max(scores)
    if best_score < 2:
        widths = [len(get_distinct_cells(row)) for row in candidates]
        return next(index for index, width in enumerate(widths) if 2 * width > max(widths))
    # A later table may have more columns, and a preamble such as "Crop, Peach" has fewer.
    return next(index for index, score in enumerate(scores) if score >= max(2, best_score * 0.7))


def is_subheader(upper: GridRow, lower: GridRow) -> bool:
    """Whether `lower` continues the header `upper` with units or pest names."""
    labels = [
        cell for index, cell in enumerate(lower.cells) if cell not in ("", upper.get_cell(index))
    ]
    return (
        lower.number == upper.number + 1
        and lower.get_cell(0) in ("", upper.get_cell(0))
        and (len(set(labels)) > 1 or any(map(UNIT_LABEL.fullmatch, labels)))
        and not any(is_rating(label) or label[0].isdigit() for label in labels)
        and all(
            lower.get_cell(index) in ("", cell) or UNIT_LABEL.fullmatch(lower.get_cell(index))
            for index, cell in enumerate(upper.cells)
            if (match := match_header(cell)) and match.field in ("product", "ingredient")
        )
    )


def is_superheader(upper: GridRow, lower: GridRow) -> bool:
    """Whether `upper` has the names or the units that the header `lower` lacks."""
    is_title = len(get_distinct_cells(upper)) == 1 and upper.cells[0]
    return lower.number == upper.number + 1 and any(
        (match_header(upper_cell) and UNIT_LABEL.fullmatch(lower_cell))
        or (not is_title and UNIT_BAND.fullmatch(upper_cell) and match_header(lower_cell))
        for upper_cell, lower_cell in zip(upper.cells, lower.cells, strict=False)
    )


def combine_labels(upper: str, lower: str) -> str:
    if not upper or not lower or upper == lower:
        return lower or upper
    upper_match = match_header(upper)
    is_band = upper_match is None or upper_match.field in ("efficacy", "pest", "product")
    has_unit = UNIT_LABEL.fullmatch(lower) or UNIT_BAND.fullmatch(upper)
    return lower if is_band and not has_unit else f"{upper} {lower}"


def combine_header_rows(upper: GridRow, lower: GridRow) -> list[str]:
    return [combine_labels(*pair) for pair in zip_longest(upper.cells, lower.cells, fillvalue="")]


def is_other_header(row: GridRow) -> bool:
    if any(cell[:1].isdigit() for cell in row.cells):
        return False
    matches = [match for match in map(match_header, row.cells) if match]
    plain_fields = {match.field for match in matches if not match.qualifier}
    return len(plain_fields) >= 2 and 2 * len(matches) > len(get_distinct_cells(row))


def is_text_row(row: GridRow) -> bool:
    cells = get_distinct_cells(row)
    return (
        len(cells) == 1
        or bool(SUMMARY_LABEL.fullmatch(cells[0]))
        or (len(cells) == 2 and bool(FOOTNOTE_START.match(row.cells[0])))
    )


def separate_shifted_rows(table: Table) -> None:
    """Leave out the CSV rows in which a delimiter too many or too few has moved the values."""
    width = len(table.headers)
    rows = table.data_rows
    lengths = Counter(len(row.cells) for row in rows)
    usual_length = lengths.most_common(1)[0][0] if rows else width
    short_count = sum(count for length, count in lengths.items() if length < width)
    omits_trailing_blanks = short_count > 1 and all(row.cells[-1] for row in rows)
    table.data_rows = []
    for row in rows:
        length = len(row.cells)
        if length > width:
            is_aligned = length == usual_length and not any(row.cells[width:])
        else:
            is_aligned = omits_trailing_blanks or not any(table.headers[length:])
        if is_aligned:
            table.data_rows.append(row)
        else:
            table.problems.append(
                create_problem("cell_count", row.number, actual=length, expected=width)
            )


def is_continuation(table: Table, row: GridRow) -> bool:
    """Whether `row` only adds to a rate or an interval of the data row just above it."""
    indexes = [index for index, cell in enumerate(row.cells[: len(table.headers)]) if cell]
    if len(indexes) != 1 or not table.data_rows or table.data_rows[-1].number != row.number - 1:
        return False
    match = match_header(table.headers[indexes[0]])
    return indexes[0] > 0 and match is not None and match.field in CONTINUED_FIELDS


def classify_rows(table: Table, rows: list[GridRow], header_rows: list[GridRow]) -> None:
    def get_comparable_cells(row: GridRow) -> dict[int, str]:
        return {index: cell.casefold() for index, cell in enumerate(row.cells) if cell}

    repeated_headers = list(map(get_comparable_cells, header_rows))
    other_header_row = None
    for row in rows:
        if get_comparable_cells(row) in repeated_headers:
            other_header_row = None
        elif is_text_row(row):
            text = " ".join(get_distinct_cells(row))
            if is_continuation(table, row):
                number = table.data_rows.pop().number
                table.problems.append(create_problem("continued_row", number, value=text))
            else:
                table.text_rows[row.number] = text
        elif is_other_header(row):
            other_header_row = row.number
        elif other_header_row:
            table.problems.append(
                create_problem("second_table", row.number, headerRow=other_header_row)
            )
        else:
            table.data_rows.append(row)


def find_table(grid: Grid, header_row: int | None) -> Table:
    rows = grid.rows
    if not rows:
        return Table(1, [], [])
    index = find_header_index(rows, header_row)
    start, end = index, index + 1
    if end < len(rows) and is_header(rows[index].cells) and is_subheader(rows[index], rows[end]):
        end += 1
    elif index > 0 and is_superheader(rows[index - 1], rows[index]):
        start -= 1
    check_limit(len(rows) - end, MAX_DATA_ROWS, "rows")

    table = Table(
        header_row=rows[index].number,
        headers=combine_header_rows(rows[start], rows[end - 1]),
        titles=[cell for row in rows[:start] for cell in get_distinct_cells(row)],
    )
    # Rows above the header that look like data belong to a table whose header was not recognized.
    for row in rows[:start]:
        if len(get_distinct_cells(row)) > 2:
            table.problems.append(
                create_problem("text_row", row.number, value=", ".join(get_distinct_cells(row)))
            )
    classify_rows(table, rows[end:], rows[start:end])
    if grid.delimiter:
        separate_shifted_rows(table)
    return table
