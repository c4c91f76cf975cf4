"""One table, saved and laid out in the ways that people do."""

import datetime

import pytest
from openpyxl.cell.rich_text import CellRichText, TextBlock
from openpyxl.cell.text import InlineFont
from openpyxl.styles import Font

from tests.spreadsheets.support import describe_layout, import_file, write_csv, write_xlsx

HEADER = ["Crop", "Pest", "Kind", "Product", "Active Ingredient", "EIQ", "Rate/A", "PHI", "REI"]
BODY = [
    ["Peach", "Scab", "disease", "Alpha 50W", "alphazole", 12.5, "1.5-2.25 lb", 7, 24],
    ["Peach", "Scab", "disease", "Béta, Pro", "betamide", 3, "1.333 pt", "Until bloom", 12],
    ["Peach", "Rust", "disease", "Gamma", "gammaconazole", "", "4 oz", 0, ""],
]
ROWS = [HEADER, *BODY]
CHOICES = {"crop": "Peach", "pest": "Scab", "kind": "disease"}


def use_decimal_commas(rows):
    return [[str(cell).replace(".", ",") for cell in row] for row in rows]


def merge_repeated_cells(sheet):
    sheet.merge_cells("A2:A4")
    sheet.merge_cells("B2:B3")


def add_cover_sheet(sheet):
    sheet.parent.create_sheet("Read me", 0).append(["Spring update"])


FORMS = {
    "byte-order mark": b"\xef\xbb\xbf" + write_csv(ROWS),
    "LF": write_csv(ROWS, lineterminator="\n"),
    "CR": write_csv(ROWS, lineterminator="\r"),
    "tabs": write_csv(ROWS, delimiter="\t"),
    "semicolons": write_csv(use_decimal_commas(ROWS), delimiter=";"),
    "separator line": b"sep=;\r\n" + write_csv(use_decimal_commas(ROWS), delimiter=";"),
    "upper-case header": write_csv([[cell.upper() for cell in HEADER], *BODY]),
    "padded cells": write_csv([[f" {cell}\xa0" for cell in row] for row in ROWS]),
    "title rows": write_csv([["Product rates, by crop"], ["Crop", "Peach"], [], *ROWS]),
    "empty rows": write_csv([HEADER, [], BODY[0], [""] * 9, *BODY[1:]]),
    "footnotes": write_csv([*ROWS, [], ["* See the label."], ["Source:", "County office"]]),
    "total row": write_csv([*ROWS, ["Total", "", "", "", "", 15.5, "", 7, 36]]),
    "repeated header": write_csv([HEADER, BODY[0], HEADER, *BODY[1:]]),
    "empty first column": write_csv([["", *row] for row in ROWS]),
    "reversed columns": write_csv([row[::-1] for row in ROWS]),
    "unit row": write_csv([HEADER, [""] * 7 + ["(days)", "(hours)"], *BODY]),
    "XLSX": write_xlsx(ROWS),
    "merged cells": write_xlsx(ROWS, merge_repeated_cells),
    "merged title": write_xlsx([["Peach products"], *ROWS], lambda s: s.merge_cells("A1:I1")),
    "cover sheet": write_xlsx(ROWS, add_cover_sheet),
}


def import_xlsx_cell(header, value, **attributes):
    def edit_sheet(sheet):
        sheet["B2"] = value
        for name, attribute in attributes.items():
            setattr(sheet["B2"], name, attribute)

    return import_file(write_xlsx([["Product", header], ["Alpha"]], edit_sheet), **CHOICES)


def test_reads_the_plain_table():
    products = import_file(write_csv(ROWS)).products
    assert [
        (row["name"], row["rateText"], row["phiDays"], row["reiHours"]) for row in products
    ] == [
        ("Alpha 50W", "1.5-2.25 lb", 7, 24),
        ("Béta, Pro", "1.333 pt", None, 12),
        ("Gamma", "4 oz", 0, None),
    ]


@pytest.mark.parametrize("form", FORMS)
def test_reads_another_form_like_the_plain_table(form):
    result = import_file(FORMS[form])
    assert result.errors == []
    assert result.tables == import_file(write_csv(ROWS)).tables


def test_numbers_rows_as_a_spreadsheet_program_does():
    content = 'Title\n\nProduct,Rate\n"Two\nlines",1 lb\nBeta,3-Jun\n'
    assert [item.row for item in import_file(content, **CHOICES).errors] == [5]


def test_takes_the_unit_from_the_row_below_the_header():
    assert import_file("Product,REI\n,days\nAlpha,2\n", **CHOICES).products[0]["reiHours"] == 48


def test_reads_pest_names_below_a_merged_header():
    def merge_header(sheet):
        for reference in ("A1:A2", "B1:B2", "C1:D1"):
            sheet.merge_cells(reference)

    rows = [["Fungicide", "AI", "Efficacy"], ["", "", "Rust", "Scab"], ["Alpha", "azole", "E", "G"]]
    result = import_file(write_xlsx(rows, merge_header), crop="Pear")
    assert result.get_ratings() == {("Rust", "azole"): 4, ("Scab", "azole"): 3}


@pytest.mark.parametrize("line", ["Beta,1,5 lb,7,12", "Beta,7,12"])
def test_leaves_out_a_row_with_shifted_cells(line):
    result = import_file(f"Product,Rate,PHI,REI\nAlpha,1 lb,7,12\n{line}\n", **CHOICES)
    assert (result.error_codes, result.get_names("tradeProducts")) == (["cell_count"], ["Alpha"])


def test_leaves_out_a_second_table_with_other_columns():
    result = import_file("Product,PHI,REI\nAlpha,7,12\n\nProduct,REI,PHI\nBeta,4,30\n", **CHOICES)
    assert (result.error_codes, result.get_names("tradeProducts")) == (["second_table"], ["Alpha"])


def test_fills_blank_pest_cells_only_on_request():
    content = "Disease,Product,PHI\nScab,Alpha,7\n,Beta,3\n"
    assert import_file(content, crop="Pear").error_codes == ["missing_pest"]
    result = import_file(content, crop="Pear", fill_blank_cells=True)
    assert len(result.tables["productTargets"]) == 2


def test_reads_headings_as_crops_on_request():
    content = "Product,PHI\nApple,\nAlpha,0\nPear,\nAlpha,45\n"
    result = import_file(content, heading_field="crop", pest="Scab", kind="disease")
    crop_names = {crop["id"]: crop["name"] for crop in result.tables["crops"]}
    phis = {crop_names[row["cropId"]]: row["phiDays"] for row in result.products}
    assert phis == {"Apple": 0, "Pear": 45}


def test_reads_the_chosen_header_row():
    content = "Crop,Product\nItem,Wait\nAlpha,7\n"
    result = import_file(content, header_row=2, columns={0: "product", 1: "phi"}, **CHOICES)
    assert result.get_product("Alpha")["phiDays"] == 7


def test_lists_the_sheets_and_reads_the_chosen_one():
    layout = describe_layout(FORMS["cover sheet"], sheet="Read me")
    assert (layout.sheets, layout.sheet, layout.row_count) == (["Read me", "Sheet"], "Read me", 0)


@pytest.mark.parametrize(
    ("header", "value", "attributes", "code"),
    [
        ("Rate", datetime.date(2026, 3, 6), {}, "date_value"),
        ("REI", datetime.timedelta(hours=48), {}, "date_value"),
        ("PHI", "=3+4", {}, "uncalculated_formula"),
        ("PHI", 7, {"font": Font(strike=True)}, "struck_out"),
    ],
)
def test_names_the_defect_of_an_xlsx_cell(header, value, attributes, code):
    assert import_xlsx_cell(header, value, **attributes).error_codes == [code]


def test_reads_the_unit_of_a_number_format():
    assert import_xlsx_cell("REI", 4, number_format='0 "days"').products[0]["reiHours"] == 96


def test_reads_a_percentage_as_displayed():
    assert (
        import_xlsx_cell("Rate", 0.0075, number_format="0.00%").products[0]["rateText"] == "0.75%"
    )


def test_keeps_a_raised_footnote_mark_out_of_the_number():
    value = CellRichText("14", TextBlock(InlineFont(vertAlign="superscript"), "2"))
    (product,) = import_xlsx_cell("PHI", value).products
    assert (product["phiDays"], product["phiNote"]) == (14, "14²")
