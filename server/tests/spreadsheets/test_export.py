import base64
import csv
import io

import pytest
from openpyxl import load_workbook

from petalfall.spreadsheets.export_rows import EXPORT_COLUMNS
from petalfall.spreadsheets.exporter import export_tables
from tests.spreadsheets.support import create_tables, describe_layout, import_file, write_csv


def export_content(tables, file_format, crop_id=None):
    return base64.b64decode(export_tables(tables, crop_id, file_format).content_base64)


def export_records(tables, crop_id=None):
    text = export_content(tables, "csv", crop_id).decode("utf-8-sig")
    return list(csv.DictReader(io.StringIO(text)))


def export_sheet(tables):
    return load_workbook(io.BytesIO(export_content(tables, "xlsx"))).active


def create_tables_with(**product_fields):
    tables = create_tables()
    tables["tradeProducts"][0].update(product_fields)
    return tables


def test_exports_one_crop_with_ids():
    (record,) = export_records(create_tables(), "apple")
    assert (record["Product"], record["PHI (days)"], record["Product ID"]) == (
        "Captan 50W",
        "7",
        "50w",
    )


def test_exports_an_ingredient_that_is_rated_without_a_product():
    records = export_records(create_tables(productTargets=[]), "peach")
    assert [(row["Pest"], row["Product"], row["Efficacy (0-4)"]) for row in records] == [
        ("Brown rot", "", "2"),
        ("", "Captan 80 WDG", ""),
    ]


@pytest.mark.parametrize("file_format", ["csv", "xlsx"])
def test_exports_a_template_whose_columns_are_all_recognized(file_format):
    columns = describe_layout(export_content({}, file_format)).columns
    assert len({column.field for column in columns} - {None}) == len(EXPORT_COLUMNS)


def test_freezes_the_header_and_keeps_rates_as_text():
    sheet = export_sheet(create_tables_with(rateText="3-6"))
    assert sheet.freeze_panes == "A2"
    assert (sheet["J2"].value, sheet["J2"].number_format) == ("3-6", "@")
    assert sheet.column_dimensions["J"].number_format == "@"


def test_writes_no_formula_to_xlsx():
    cell = export_sheet(create_tables_with(name="=1+1"))["D2"]
    assert (cell.value, cell.data_type) == ("=1+1", "s")


@pytest.mark.parametrize("text", ["=1+1", "+A1", "-A1", "@SUM(A1)", "3-6"])
def test_writes_no_formula_or_date_to_csv(text):
    assert export_records(create_tables_with(name=f"\t{text}"))[0]["Product"] == f"'{text}"


def test_imports_an_edited_export_as_that_edit_alone():
    records = export_records(create_tables())
    records[1]["PHI (days)"] = "14"
    content = write_csv([list(records[0]), *(record.values() for record in records)])
    (change,) = import_file(content, create_tables()).changes
    assert (change.after["id"], change.after["phiDays"]) == ("50w", 14)
