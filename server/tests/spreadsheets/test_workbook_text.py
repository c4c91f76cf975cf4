"""What a workbook says through formatting rather than through values."""

import pytest
from openpyxl.cell.rich_text import CellRichText, TextBlock
from openpyxl.cell.text import InlineFont
from openpyxl.comments import Comment

from tests.spreadsheets.support import import_file, write_xlsx
from tests.spreadsheets.workbooks import create_shared_string_workbook


def import_workbook(content):
    return import_file(content, crop="Pecan", pest="Scab", kind="disease")


def import_edited_sheet(edit_sheet):
    return import_workbook(write_xlsx([["Product", "PHI", "REI"], ["A", 7, 12]], edit_sheet))


@pytest.mark.parametrize(
    ("string_xml", "expected"),
    [
        ("<t>14 d</t>", (14, None)),
        ("<t>14_x000D_</t>", (14, None)),
        ("<t>14</t><rPh><t>2</t></rPh>", (14, None)),
        ('<r><t>1</t></r><r><rPr><strike val="false"/></rPr><t>4</t></r>', (14, None)),
        ("\n <r>\n <t>1</t>\n </r>\n <r>\n <t>4</t>\n </r>\n", (14, None)),
        ('<r><t>14</t></r><r><rPr><vertAlign val="superscript"/></rPr><t>2</t></r>', (14, "14²")),
    ],
)
def test_reads_a_shared_string_as_displayed(string_xml, expected):
    (product,) = import_workbook(create_shared_string_workbook(string_xml)).products
    assert (product["phiDays"], product.get("phiNote")) == expected


def test_leaves_out_a_partly_struck_shared_string():
    content = create_shared_string_workbook("<r><rPr><strike/></rPr><t>7</t></r><r><t>14</t></r>")
    assert import_workbook(content).error_codes == ["struck_out"]


def test_leaves_out_a_partly_struck_inline_string():
    text = CellRichText(TextBlock(InlineFont(strike=True), "7"), "14")
    assert import_edited_sheet(lambda sheet: sheet.cell(2, 2, text)).error_codes == ["struck_out"]


@pytest.mark.parametrize(("reference", "expected"), [("B2", ["cell_comment"]), ("A2", [])])
def test_leaves_out_a_row_for_a_comment_on_an_interval_only(reference, expected):
    def add_comment(sheet):
        sheet[reference].comment = Comment("30 days if flooded", "Author")

    assert import_edited_sheet(add_comment).error_codes == expected


def test_leaves_out_one_number_merged_over_phi_and_rei():
    result = import_edited_sheet(lambda sheet: sheet.merge_cells("B2:C2"))
    assert result.error_codes == ["merged_number"]


def test_keeps_the_footnote_mark_of_a_number_format():
    def add_mark(sheet):
        sheet["B2"].number_format = '0"*"'

    assert import_edited_sheet(add_mark).products[0]["phiNote"] == "7 *"


def test_says_that_it_reads_a_hidden_row():
    def hide_row(sheet):
        sheet.row_dimensions[2].hidden = True

    result = import_edited_sheet(hide_row)
    assert result.get_names("tradeProducts") == ["A"]
    assert "hidden_rows" in result.codes
