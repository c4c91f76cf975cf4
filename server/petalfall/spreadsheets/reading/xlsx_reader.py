"""Reads one sheet of an XLSX workbook as the text that its cells display."""

import datetime
import io
import re
import warnings
from bisect import bisect_left, bisect_right
from collections.abc import Callable
from typing import Any
from zipfile import ZipFile

from openpyxl.cell.rich_text import CellRichText, TextBlock
from openpyxl.reader.excel import ExcelReader
from openpyxl.utils import range_boundaries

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
from petalfall.spreadsheets.reading.xlsx_scan import SheetScan, format_superscript
from petalfall.spreadsheets.text import clean_text, format_number

# The bound on the expanded size of the parts that each pattern matches. Worksheets are streamed,
# shared strings are held in a list, and openpyxl loads whatever else it reads as an object tree.
PART_LIMITS = {
    r".": 100 * MEBIBYTE,
    r"xl/sharedStrings": 8 * MEBIBYTE,
    r"(?!xl/(worksheets|sharedStrings|media|drawings|comments|embeddings|pivotCache|calcChain))": (
        MEBIBYTE
    ),
}
# Shared strings and merged cells can repeat one long text in any number of cells.
MAX_TEXT_TOTAL = 32 * MEBIBYTE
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
    return (
        f"{format_number(value)} {unit}" if re.search("[A-Za-z%]", unit) else format_number(value)
    )


def format_run(run: TextBlock | str) -> str:
    is_superscript = isinstance(run, TextBlock) and run.font.vertAlign == "superscript"
    return format_superscript(str(run)) if is_superscript else str(run)


def format_cell(cell: Any) -> str:
    value = cell.value
    if isinstance(value, bool):
        return str(value).upper()
    if isinstance(value, int | float):
        return format_numeric_cell(value, cell.number_format)
    if isinstance(value, datetime.datetime):
        return value.date().isoformat()
    if isinstance(value, CellRichText):
        return "".join(map(format_run, value))
    return str(value)


def fill_merged_ranges(rows: list[GridRow], merged_ranges: list[str]) -> None:
    """Copy the value of each range to all of its cells in the non-empty rows."""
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


def read_sheet(sheet: Any, scan: SheetScan) -> Grid:
    grid = Grid([], sheet=sheet.title)
    # Some writers declare a wrong extent, which would cut off rows.
    sheet.reset_dimensions()
    cell_count = text_total = 0
    for number, sheet_row in enumerate(sheet.iter_rows(), start=1):
        cells = []
        for index, cell in enumerate(sheet_row[:MAX_COLUMNS]):
            position = (number, index)
            text = ""
            if cell.value is not None:
                text = scan.rich_texts.get(position) or format_cell(cell)
                text_total += len(text)
                check_expansion(text_total, MAX_TEXT_TOTAL)
                text = clean_text(text)
                if text and cell.font.strike:
                    grid.defects[position] = "struck_out"
            elif position in scan.formula_cells:
                text = "="
                grid.defects[position] = "uncalculated_formula"
            cells.append(text)
        cell_count += len(sheet_row)
        check_limit(cell_count, MAX_CELLS, "cells")
        if any(cells):
            grid.rows.append(GridRow(number, cells))
    fill_merged_ranges(grid.rows, scan.merged_ranges)
    check_expansion(sum(len(cell) for row in grid.rows for cell in row.cells), MAX_TEXT_TOTAL)
    return grid


def read_workbook(
    content: bytes, sheet_name: str | None, is_header: Callable[[list[str]], bool]
) -> Grid:
    check_part_sizes(content)
    reader = ExcelReader(
        io.BytesIO(content), read_only=True, data_only=True, keep_links=False, rich_text=True
    )
    reader.read()
    part_names = {sheet.name: relation.target for sheet, relation in reader.parser.find_sheets()}
    sheets = {
        sheet.title: sheet for sheet in reader.wb.worksheets if sheet.sheet_state == "visible"
    }
    if sheet_name is not None and sheet_name not in sheets:
        raise InvalidInputError("unknown_sheet", f'The workbook has no sheet "{sheet_name}".')

    chosen_grid = None
    for name in [sheet_name] if sheet_name is not None else sheets:
        with reader.archive.open(part_names[name]) as source:
            grid = read_sheet(sheets[name], SheetScan(source))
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
