"""Stateless routes: each request carries the file, the draft's tables and the editor's choices."""

from petalfall.auth.dependencies import create_editor_router
from petalfall.limits import MAX_BUNDLE_BYTES
from petalfall.spreadsheets import exporter, importer
from petalfall.spreadsheets.reading.grid import MAX_FILE_BYTES
from petalfall.spreadsheets.schemas import (
    ExportedFile,
    ExportRequest,
    ImportLayout,
    ImportPreview,
    ImportRequest,
    LayoutRequest,
)

# Base64 makes the file a third larger.
router = create_editor_router("spreadsheets", MAX_BUNDLE_BYTES + MAX_FILE_BYTES * 3 // 2)


@router.post("/imports/layout")
def read_import_layout(request: LayoutRequest) -> ImportLayout:
    """Return the sheets, the column mapping and the rating mapping of a CSV or XLSX file."""
    return importer.read_layout(request.content_base64, request.options).describe()


@router.post("/imports")
def preview_import(request: ImportRequest) -> ImportPreview:
    """Return the row changes that the file makes to `bundle`, with its questions and problems."""
    tables = request.bundle.dump_tables()
    return importer.preview_import(request.content_base64, tables, request.options)


@router.post("/exports")
def export_tables(request: ExportRequest) -> ExportedFile:
    """Return the spray tables of one crop, or of all, as a spreadsheet."""
    return exporter.export_tables(request.bundle.dump_tables(), request.crop_id, request.format)
