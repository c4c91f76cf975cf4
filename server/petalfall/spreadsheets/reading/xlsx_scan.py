"""A streaming pass over a worksheet's XML.

It enforces the limits before openpyxl allocates anything, and collects what openpyxl's
read-only mode drops: merged ranges, formulas, hidden rows and the format of inline strings.
"""

import re
from typing import IO

from openpyxl.utils import coordinate_to_tuple

from petalfall.limits import MEBIBYTE
from petalfall.spreadsheets.reading.grid import (
    MAX_CELLS,
    MAX_DATA_ROWS,
    check_expansion,
    check_limit,
    check_row_count,
)
from petalfall.spreadsheets.reading.xlsx_text import RunFormatter, parse_xml

# Excel's own bounds. Formatted empty cells count toward them.
MAX_SHEET_ROWS = 1_048_576
MAX_SHEET_COLUMNS = 16_384
MAX_ELEMENTS = 2 * MAX_CELLS
# The text of one row, which openpyxl holds whole.
MAX_ROW_TEXT_LENGTH = MEBIBYTE
MAX_ROW_ELEMENTS = 8 * MAX_SHEET_COLUMNS
# openpyxl keeps an object for each formatted row, even an empty one.
MAX_FORMATTED_ROWS = 2 * MAX_DATA_ROWS
# Shared strings and merged cells can repeat one long text in any number of cells.
MAX_TEXT_TOTAL = 32 * MEBIBYTE

CHUNK_BYTES = MEBIBYTE
ROW_START = re.compile(rb"<(?:\w+:)?row\b")
ROW_END = re.compile(rb"</(?:\w+:)?row>")
VALUE_END = re.compile(rb"[/:](?:v|is)>")


def check_sheet_size(source: IO[bytes]) -> None:
    """Refuse an oversized sheet by counting bytes, which is far faster than parsing them.

    The row and cell counts are lower bounds. `SheetScan` and the reader count exactly.
    """
    element_count = cell_count = row_count = filled_row_count = 0
    while chunk := source.read(CHUNK_BYTES):
        element_count += chunk.count(b"<") - chunk.count(b"</")
        cell_count += chunk.count(b"<c ") + chunk.count(b"<c>") + chunk.count(b"<c/")
        row_count += len(ROW_START.findall(chunk))
        filled_row_count += sum(map(bool, map(VALUE_END.search, ROW_END.split(chunk)[:-1])))
        check_row_count(filled_row_count)
        check_limit(row_count, MAX_FORMATTED_ROWS, "cells")
        check_limit(cell_count, MAX_CELLS, "cells")
        check_limit(element_count, MAX_ELEMENTS, "cells")


class SheetScan:
    """Cell positions are (row number, 0-based column index)."""

    def __init__(self, source: IO[bytes]) -> None:
        self.merged_ranges: list[str] = []
        self.formula_cells: set[tuple[int, int]] = set()
        self.text_runs: dict[tuple[int, int], list[str]] = {}
        self.hidden_rows: set[int] = set()
        self._row_element_count = self._row_text_length = self._text_length = 0
        self._filled_row_count = self._last_filled_row = 0
        self._row_number = self._column_number = 0
        self._cell: dict[str, str] = {}
        self._is_row_hidden = False
        self._formatter = RunFormatter()
        parse_xml(source, self._start_element, self._add_text, self._formatter.end_element)

    def _get_position(self) -> tuple[int, int]:
        if reference := self._cell.get("r"):
            return self._row_number, coordinate_to_tuple(reference)[1] - 1
        return self._row_number, self._column_number - 1

    def _start_row(self, attributes: dict[str, str]) -> None:
        self._row_number = int(attributes.get("r", self._row_number + 1))
        self._column_number = self._row_element_count = self._row_text_length = 0
        self._is_row_hidden = attributes.get("hidden") in ("1", "true")
        if self._row_number > MAX_SHEET_ROWS:
            raise ValueError(f"Row number {self._row_number} exceeds {MAX_SHEET_ROWS}")

    def _count_value(self) -> None:
        if self._last_filled_row != self._row_number:
            self._last_filled_row = self._row_number
            self._filled_row_count += 1
            if self._is_row_hidden:
                self.hidden_rows.add(self._row_number)
            check_row_count(self._filled_row_count)

    def _start_element(self, name: str, attributes: dict[str, str]) -> None:
        self._row_element_count += 1
        check_limit(self._row_element_count, MAX_ROW_ELEMENTS, "cells")
        self._formatter.start_element(name, attributes)
        if name == "c":
            self._cell = attributes
            self._column_number += 1
        elif name in ("v", "is"):
            self._count_value()
        elif name == "row":
            self._start_row(attributes)
        elif name == "f" and self._cell.get("t") != "str":
            self.formula_cells.add(self._get_position())
        elif name == "mergeCell":
            self.merged_ranges.append(attributes["ref"])
            check_limit(len(self.merged_ranges), 2 * MAX_DATA_ROWS, "cells")

    def _add_text(self, text: str) -> None:
        self._row_text_length += len(text)
        self._text_length += len(text)
        check_expansion(self._row_text_length, MAX_ROW_TEXT_LENGTH)
        check_expansion(self._text_length, MAX_TEXT_TOTAL)
        if self._formatter.is_in_run and self._formatter.is_in_text:
            runs = self.text_runs.setdefault(self._get_position(), [])
            runs.append(self._formatter.format_text(text))
