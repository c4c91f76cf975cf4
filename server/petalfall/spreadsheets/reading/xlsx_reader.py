"""Reads one sheet of an XLSX workbook as the text that its cells display."""

import datetime
import io
import re
import warnings
from bisect import bisect_left, bisect_right
from collections.abc import Callable
from functools import cache
from typing import Any
from zipfile import ZipFile

from openpyxl.packaging.relationship import get_dependents, get_rels_path
from openpyxl.reader.excel import ExcelReader
from openpyxl.styles.stylesheet import apply_stylesheet
from openpyxl.utils import coordinate_to_tuple, range_boundaries
from openpyxl.xml.constants import COMMENTS_NS, SHARED_STRINGS

from petalfall.errors import DomainError, InvalidInputError
from petalfall.limits import MEBIBYTE
from petalfall.spreadsheets.reading.grid import (
    MAX_CELLS,
    MAX_COLUMNS,
    MAX_LEADING_ROWS,
    Grid,
    GridRow,
    check_expansion,
    check_limit,
)
from petalfall.spreadsheets.reading.xlsx_scan import MAX_TEXT_TOTAL, SheetScan, check_sheet_size
from petalfall.spreadsheets.reading.xlsx_text import STRIKE_MARK, parse_xml, read_shared_strings
from petalfall.spreadsheets.text import FOOTNOTE_MARKS, clean_text, format_number

# The bound on the expanded size of the parts that each pattern matches. Worksheets are streamed,
# shared strings are held in a list, and openpyxl loads whatever else it reads as an object tree.
PART_LIMITS = {
    r".": 100 * MEBIBYTE,
    r"xl/sharedStrings": 8 * MEBIBYTE,
    r"xl/comments": 8 * MEBIBYTE,
    r"(?!xl/(worksheets/(?!_rels)|sharedStrings|media|drawings|comments|embeddings|pivotCache"
    r"|calcChain))": MEBIBYTE,
}
# A quoted or escaped literal in a number format, as in `0 "days"`.
FORMAT_LITERALS = re.compile(r'"([^"]*)"|\\(.)')

# openpyxl warns of each feature that it would not write back.
warnings.filterwarnings("ignore", module="openpyxl")


def check_part_sizes(content: bytes) -> None:
    """Check the declared sizes, beyond which `zipfile` inflates nothing."""
    with ZipFile(io.BytesIO(content)) as archive:
        parts = archive.infolist()
    for pattern, limit in PART_LIMITS.items():
        check_expansion(sum(p.file_size for p in parts if re.match(pattern, p.filename)), limit)


def format_numeric_cell(value: float, number_format: str) -> str:
    positive_format = number_format.partition(";")[0]
    if "%" in FORMAT_LITERALS.sub("", positive_format):
        return f"{format_number(value * 100)}%"
    unit = "".join(map("".join, FORMAT_LITERALS.findall(positive_format)))
    is_significant = re.search(f"[A-Za-z%{FOOTNOTE_MARKS}]", unit)
    return f"{format_number(value)} {unit}" if is_significant else format_number(value)


def format_cell(cell: Any) -> str:
    value = cell.value
    if isinstance(value, bool):
        return str(value).upper()
    if isinstance(value, int | float):
        return format_numeric_cell(value, cell.number_format)
    if isinstance(value, datetime.datetime):
        return value.date().isoformat()
    return str(value)


def fill_merged_ranges(grid: Grid, merged_ranges: list[str]) -> None:
    """Copy the value of each range to all of its cells in the non-empty rows."""
    rows = grid.rows
    numbers = [row.number for row in rows]
    width = max((len(row.cells) for row in rows), default=0)
    cell_count = 0
    for reference in merged_ranges:
        first_column, first_row, last_column, last_row = range_boundaries(reference)
        covered_rows = rows[bisect_left(numbers, first_row) : bisect_right(numbers, last_row)]
        last_column = min(last_column, width)
        cell_count += len(covered_rows) * max(last_column - first_column + 1, 1)
        check_limit(cell_count, MAX_CELLS, "cells")
        if covered_rows and covered_rows[0].number == first_row:
            value = covered_rows[0].get_cell(first_column - 1)
            for row in covered_rows:
                row.cells.extend([""] * (last_column - len(row.cells)))
                row.cells[first_column - 1 : last_column] = [value] * (
                    last_column - first_column + 1
                )
                # One number across two columns would be days in one and hours in the other.
                if value.isdigit() and last_column > first_column:
                    grid.interval_defects[row.number, last_column - 1] = "merged_number"


def find_commented_cells(archive: ZipFile, sheet_part: str) -> list[tuple[int, int]]:
    positions = []

    def start_element(name: str, attributes: dict[str, str]) -> None:
        if name == "comment":
            row_number, column_number = coordinate_to_tuple(attributes["ref"])
            positions.append((row_number, column_number - 1))

    relations_part = get_rels_path(sheet_part)
    if relations_part in archive.namelist():
        for relation in get_dependents(archive, relations_part).find(COMMENTS_NS):
            with archive.open(relation.target) as source:
                parse_xml(source, start_element)
    return positions


def read_cells(sheet: Any, scan: SheetScan) -> Grid:
    grid = Grid([], sheet=sheet.title, hidden_rows=sorted(scan.hidden_rows))
    # Some writers declare a wrong extent, which would cut off rows.
    sheet.reset_dimensions()
    cell_count = text_total = 0
    # Equal cells then share one string.
    clean_cell = cache(clean_text)
    for number, sheet_row in enumerate(sheet.iter_rows(), start=1):
        cells = []
        for index, cell in enumerate(sheet_row):
            position = (number, index)
            text = ""
            if cell.value is not None:
                check_limit(index + 1, MAX_COLUMNS, "columns")
                text = "".join(scan.text_runs.get(position, ())) or format_cell(cell)
                text_total += len(text)
                check_expansion(text_total, MAX_TEXT_TOTAL)
                text = clean_cell(text)
                if text and (STRIKE_MARK in text or cell.font.strike):
                    grid.defects[position] = "struck_out"
            elif position in scan.formula_cells:
                text = "="
                grid.defects[position] = "uncalculated_formula"
            cells.append(text)
        cell_count += len(sheet_row)
        check_limit(cell_count, MAX_CELLS, "cells")
        if any(cells):
            grid.rows.append(GridRow(number, cells[:MAX_COLUMNS]))
    fill_merged_ranges(grid, scan.merged_ranges)
    check_expansion(sum(len(cell) for row in grid.rows for cell in row.cells), MAX_TEXT_TOTAL)
    return grid


def read_sheet(sheet: Any, archive: ZipFile, part_name: str) -> Grid:
    with archive.open(part_name) as source:
        grid = read_cells(sheet, SheetScan(source))
    grid.interval_defects |= dict.fromkeys(find_commented_cells(archive, part_name), "cell_comment")
    return grid


def open_workbook(content: bytes) -> tuple[ExcelReader, dict[str, str]]:
    """Run the steps of `load_workbook` that cells need. Also return each sheet's part name."""
    check_part_sizes(content)
    reader = ExcelReader(io.BytesIO(content), read_only=True, data_only=True, keep_links=False)
    reader.read_manifest()
    reader.read_workbook()
    part_names = {sheet.name: relation.target for sheet, relation in reader.parser.find_sheets()}
    # This precedes `read_worksheets`, which parses the whole of a sheet that declares no extent.
    for part_name in set(part_names.values()) & set(reader.valid_files):
        with reader.archive.open(part_name) as source:
            check_sheet_size(source)
    if part := reader.package.find(SHARED_STRINGS):
        with reader.archive.open(part.PartName[1:]) as source:
            reader.shared_strings = read_shared_strings(source)
    apply_stylesheet(reader.archive, reader.wb)
    reader.read_worksheets()
    return reader, part_names


def read_workbook(
    content: bytes, sheet_name: str | None, is_header: Callable[[list[str]], bool]
) -> Grid:
    reader, part_names = open_workbook(content)
    sheets = {
        sheet.title: sheet for sheet in reader.wb.worksheets if sheet.sheet_state == "visible"
    }
    if sheet_name is not None and sheet_name not in sheets:
        raise InvalidInputError("unknown_sheet", f'The workbook has no sheet "{sheet_name}".')

    chosen_grid = None
    for name in [sheet_name] if sheet_name is not None else sheets:
        grid = read_sheet(sheets[name], reader.archive, part_names[name])
        grid.sheets = list(sheets)
        if any(is_header(row.cells) for row in grid.rows[:MAX_LEADING_ROWS]):
            return grid
        chosen_grid = chosen_grid or grid
    return chosen_grid or Grid([])


def read_xlsx(
    content: bytes, sheet_name: str | None, is_header: Callable[[list[str]], bool]
) -> Grid:
    """Read `sheet_name`, or else the first visible sheet that has a header row."""
    try:
        return read_workbook(content, sheet_name, is_header)
    except DomainError:
        raise
    except Exception as error:
        # openpyxl and zipfile have no common error type for a damaged file.
        raise InvalidInputError(
            "unreadable_workbook",
            "The file is damaged or is not an XLSX workbook. Open it in a spreadsheet program "
            'and save it as "Excel Workbook (.xlsx)" or "CSV UTF-8".',
        ) from error
