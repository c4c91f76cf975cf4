"""Chooses the reader by the content of the file."""

from petalfall.errors import InvalidInputError, TooLargeError
from petalfall.limits import MEBIBYTE
from petalfall.spreadsheets.parsing.headers import is_header, score_header
from petalfall.spreadsheets.reading.csv_reader import read_csv
from petalfall.spreadsheets.reading.grid import MAX_FILE_BYTES, Grid
from petalfall.spreadsheets.reading.xlsx_reader import read_xlsx

ZIP_SIGNATURE = b"PK\x03\x04"
# The container of .xls files and of password-protected .xlsx files.
OLE_SIGNATURE = b"\xd0\xcf\x11\xe0"


def read_grid(content: bytes, sheet_name: str | None) -> Grid:
    if len(content) > MAX_FILE_BYTES:
        message = f"The file is larger than {MAX_FILE_BYTES // MEBIBYTE} MB."
        raise TooLargeError("file_too_large", message, limit=MAX_FILE_BYTES)
    if content.startswith(OLE_SIGNATURE):
        raise InvalidInputError(
            "legacy_workbook",
            "The file is an old .xls workbook or has a password. Save it without a password as "
            '"Excel Workbook (.xlsx)".',
        )
    if content.startswith(ZIP_SIGNATURE):
        grid = read_xlsx(content, sheet_name, is_header)
    else:
        grid = read_csv(content, score_header)
    if not grid.rows and len(grid.sheets) < 2:
        raise InvalidInputError("empty_file", "The file has no rows.")
    return grid
