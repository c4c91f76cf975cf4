"""The grid that both readers produce, and the limits that they enforce."""

from dataclasses import dataclass, field
from typing import NamedTuple

from petalfall.errors import TooLargeError
from petalfall.limits import MEBIBYTE

MAX_FILE_BYTES = 10 * MEBIBYTE
MAX_DATA_ROWS = 50_000
# The header is searched for within this many non-empty rows.
MAX_LEADING_ROWS = 50
MAX_COLUMNS = 256
MAX_CELLS = 2_000_000


class GridRow(NamedTuple):
    number: int
    cells: list[str]

    def get_cell(self, index: int) -> str:
        return self.cells[index] if index < len(self.cells) else ""


@dataclass
class Grid:
    """The non-empty rows of one sheet."""

    rows: list[GridRow]
    sheet: str | None = None
    sheets: list[str] = field(default_factory=list)
    # None for XLSX.
    delimiter: str | None = None
    # Problem code by (row number, column index), for defects that the text does not show.
    defects: dict[tuple[int, int], str] = field(default_factory=dict)
    # The same for defects that matter only in a PHI or REI cell.
    interval_defects: dict[tuple[int, int], str] = field(default_factory=dict)
    hidden_rows: list[int] = field(default_factory=list)


def check_limit(count: int, limit: int, unit: str) -> None:
    if count > limit:
        raise TooLargeError(
            f"too_many_{unit}", f"The spreadsheet has more than {limit:,} {unit}.", limit=limit
        )


def check_expansion(size: int, limit: int) -> None:
    if size > limit:
        message = f"A part of the workbook expands to more than {limit // MEBIBYTE} MB."
        raise TooLargeError("workbook_too_large", message, limit=limit)


def check_row_count(row_count: int) -> None:
    """Refuse early, while `row_count` still includes the header and the rows above it."""
    check_limit(row_count - MAX_LEADING_ROWS, MAX_DATA_ROWS, "rows")
