"""A small workbook, and copies of it with altered XML."""

import io
from zipfile import ZIP_DEFLATED, ZipFile

from openpyxl.xml.constants import SHARED_STRINGS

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


def create_shared_string_workbook(string_xml):
    """Return `WORKBOOK` with its PHI cell holding a shared string, as Excel writes text."""
    content = replace_in_part(SHEET_PART, b't="n"><v>7</v>', b't="s"><v>1</v>')
    declaration = f'<Override PartName="/xl/sharedStrings.xml" ContentType="{SHARED_STRINGS}"/>'
    output = io.BytesIO()
    with ZipFile(io.BytesIO(content)) as source, ZipFile(output, "w") as target:
        for name in source.namelist():
            target.writestr(
                name, source.read(name).replace(b"</Types>", f"{declaration}</Types>".encode())
            )
        target.writestr("xl/sharedStrings.xml", f"<sst><si/>\n<si>{string_xml}</si>\n</sst>")
    return output.getvalue()
