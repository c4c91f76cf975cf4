"""Writes export rows as XLSX or CSV, so that no text becomes a formula or a date."""

import base64
import csv
import io
import re
import unicodedata

from openpyxl import Workbook
from openpyxl.cell import WriteOnlyCell
from openpyxl.styles import Font, PatternFill
from openpyxl.utils import get_column_letter

from petalfall.errors import InvalidInputError
from petalfall.spreadsheets.catalog import Catalog
from petalfall.spreadsheets.export_rows import EXPORT_COLUMNS, CellValue, list_export_rows
from petalfall.spreadsheets.schemas import ExportedFile, FileFormat, Tables
from petalfall.spreadsheets.text import format_number

CONTENT_TYPES: dict[FileFormat, str] = {
    "xlsx": "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
    "csv": "text/csv",
}
TEXT_FORMAT = "@"
MAX_SLUG_LENGTH = 40
# What a spreadsheet program would evaluate, or read as a date, when it opens a CSV file.
UNSAFE_CSV_TEXT = re.compile(r"[-=+@']|\d\d?[-/]\d{1,4}$")


def format_csv_cell(value: CellValue) -> str:
    if isinstance(value, str):
        return f"'{value}" if UNSAFE_CSV_TEXT.match(value) else value
    return "" if value is None else format_number(value)


def write_csv(rows: list[list[CellValue]]) -> bytes:
    output = io.StringIO()
    writer = csv.writer(output)
    writer.writerow(column.header for column in EXPORT_COLUMNS)
    writer.writerows(map(format_csv_cell, row) for row in rows)
    # Excel needs the byte-order mark to read UTF-8.
    return output.getvalue().encode("utf-8-sig")


def write_xlsx(rows: list[list[CellValue]]) -> bytes:
    workbook = Workbook(write_only=True)
    sheet = workbook.create_sheet("Spray tables")
    sheet.freeze_panes = "A2"
    sheet.auto_filter.ref = f"A1:{get_column_letter(len(EXPORT_COLUMNS))}{len(rows) + 1}"
    header_cells = []
    for number, column in enumerate(EXPORT_COLUMNS, start=1):
        dimension = sheet.column_dimensions[get_column_letter(number)]
        dimension.width = column.width
        if not column.is_numeric:
            # The format also covers the cells that the editor fills in later.
            dimension.number_format = TEXT_FORMAT
        cell = WriteOnlyCell(sheet, column.header)
        cell.font = Font(bold=True, color="FFFFFF")
        cell.fill = PatternFill("solid", fgColor="1A1953")
        header_cells.append(cell)
    sheet.append(header_cells)

    def create_cell(value: CellValue) -> object:
        if not isinstance(value, str):
            return value
        cell = WriteOnlyCell(sheet, value)
        # openpyxl types a string that starts with "=" as a formula.
        cell.data_type = "s"
        cell.number_format = TEXT_FORMAT
        return cell

    for row in rows:
        sheet.append([create_cell(value) for value in row])
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


def create_slug(name: str) -> str:
    ascii_name = unicodedata.normalize("NFKD", name).encode("ascii", "ignore").decode()
    return "-".join(re.findall("[a-z0-9]+", ascii_name.lower()))[:MAX_SLUG_LENGTH] or "crop"


def export_tables(tables: Tables, crop_id: str | None, file_format: FileFormat) -> ExportedFile:
    catalog = Catalog(tables)
    crops = catalog.tables["crops"]
    subject = "all-crops" if crops else "template"
    if crop_id is not None:
        crop = catalog.get_row("crops", crop_id)
        if crop is None:
            raise InvalidInputError("unknown_crop", f"cropId {crop_id!r} is not in the bundle.")
        crops, subject = [crop], create_slug(crop["name"])
    rows = list_export_rows(catalog, crops)
    content = write_xlsx(rows) if file_format == "xlsx" else write_csv(rows)
    return ExportedFile(
        file_name=f"petalfall-{subject}.{file_format}",
        content_type=CONTENT_TYPES[file_format],
        content_base64=base64.b64encode(content).decode(),
        row_count=len(rows),
    )
