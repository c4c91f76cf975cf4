"""A streaming pass over a worksheet's XML.

It enforces the limits before openpyxl allocates anything, and collects what openpyxl's
read-only mode drops: merged ranges, formulas and superscripts in inline strings.
"""

from typing import IO
from xml.parsers import expat

from openpyxl.utils import coordinate_to_tuple

from petalfall.limits import MEBIBYTE
from petalfall.spreadsheets.reading.grid import (
    MAX_CELLS,
    MAX_COLUMNS,
    MAX_DATA_ROWS,
    check_expansion,
    check_limit,
    check_row_count,
)
from petalfall.spreadsheets.text import SUPERSCRIPTS

# Excel's own bounds. Formatted empty cells count toward them.
MAX_SHEET_ROWS = 1_048_576
MAX_SHEET_COLUMNS = 16_384
MAX_ELEMENTS = 2 * MAX_CELLS
# The text of one row, which openpyxl holds whole.
MAX_ROW_TEXT_LENGTH = MEBIBYTE
MAX_ROW_ELEMENTS = 8 * MAX_SHEET_COLUMNS

SUPERSCRIPT_TABLE = str.maketrans("0123456789abcdefghijklmnoprstuvwxyz", SUPERSCRIPTS)


def format_superscript(text: str) -> str:
    """Keep a footnote mark distinct: "14" with a raised "2" must not become "142"."""
    return text.lower().translate(SUPERSCRIPT_TABLE)


def refuse_entity(*_: object) -> None:
    raise ValueError("A worksheet must not declare XML entities")


class SheetScan:
    """Cell positions are (row number, 0-based column index)."""

    def __init__(self, source: IO[bytes]) -> None:
        self.merged_ranges: list[str] = []
        self.formula_cells: set[tuple[int, int]] = set()
        self.rich_texts: dict[tuple[int, int], str] = {}
        self._element_count = self._row_element_count = self._row_text_length = 0
        self._filled_row_count = self._last_filled_row = 0
        self._row_number = self._column_number = 0
        self._cell: dict[str, str] = {}
        self._is_in_run = self._is_run_text = self._is_superscript = False

        parser = expat.ParserCreate()
        parser.StartElementHandler = self._start_element
        parser.CharacterDataHandler = self._add_text
        parser.EntityDeclHandler = refuse_entity
        parser.ParseFile(source)

    def _get_position(self) -> tuple[int, int]:
        if reference := self._cell.get("r"):
            return self._row_number, coordinate_to_tuple(reference)[1] - 1
        return self._row_number, self._column_number - 1

    def _start_row(self, attributes: dict[str, str]) -> None:
        self._row_number = int(attributes.get("r", self._row_number + 1))
        self._column_number = self._row_element_count = self._row_text_length = 0
        if self._row_number > MAX_SHEET_ROWS:
            raise ValueError(f"Row number {self._row_number} exceeds {MAX_SHEET_ROWS}")

    def _count_value(self) -> None:
        check_limit(self._get_position()[1] + 1, MAX_COLUMNS, "columns")
        if self._last_filled_row != self._row_number:
            self._last_filled_row = self._row_number
            self._filled_row_count += 1
            check_row_count(self._filled_row_count)

    def _start_element(self, qualified_name: str, attributes: dict[str, str]) -> None:
        name = qualified_name.rpartition(":")[2]
        self._element_count += 1
        self._row_element_count += 1
        if self._element_count > MAX_ELEMENTS or self._row_element_count > MAX_ROW_ELEMENTS:
            check_limit(MAX_CELLS + 1, MAX_CELLS, "cells")
        self._is_run_text = self._is_in_run and name == "t"
        if name == "c":
            self._cell = attributes
            self._column_number += 1
            self._is_in_run = False
        elif name in ("v", "is"):
            self._count_value()
        elif name == "row":
            self._start_row(attributes)
        elif name == "f" and self._cell.get("t") != "str":
            self.formula_cells.add(self._get_position())
        elif name == "r":
            self._is_in_run, self._is_superscript = True, False
        elif name == "vertAlign":
            self._is_superscript = attributes.get("val") == "superscript"
        elif name == "mergeCell":
            self.merged_ranges.append(attributes["ref"])
            check_limit(len(self.merged_ranges), 2 * MAX_DATA_ROWS, "cells")

    def _add_text(self, text: str) -> None:
        self._row_text_length += len(text)
        check_expansion(self._row_text_length, MAX_ROW_TEXT_LENGTH)
        if self._is_run_text:
            position = self._get_position()
            run_text = format_superscript(text) if self._is_superscript else text
            self.rich_texts[position] = self.rich_texts.get(position, "") + run_text
