"""A small workbook, and copies of it with altered XML."""

import io
from zipfile import ZIP_DEFLATED, ZipFile

from tests.spreadsheets.support import write_xlsx

SHEET_PART = "xl/worksheets/sheet1.xml"
WORKBOOK = write_xlsx([["Product", "PHI"], ["Alpha", 7]])


def replace_in_part(part_name, old, new):
    output = io.BytesIO()
    with ZipFile(io.BytesIO(WORKBOOK)) as source, ZipFile(output, "w", ZIP_DEFLATED) as target:
        for name in source.namelist():
            part = source.read(name)
            target.writestr(name, part.replace(old, new, 1) if name == part_name else part)
    return output.getvalue()


def append_sheet_rows(xml):
    return replace_in_part(SHEET_PART, b"</sheetData>", xml + b"</sheetData>")
