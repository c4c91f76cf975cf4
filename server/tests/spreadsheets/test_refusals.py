import pytest

from petalfall.errors import DomainError
from petalfall.limits import MEBIBYTE
from tests.spreadsheets.support import describe_layout, write_xlsx
from tests.spreadsheets.workbooks import SHEET_PART, WORKBOOK, append_sheet_rows, replace_in_part


def get_refusal(content, **options):
    with pytest.raises(DomainError) as error:
        describe_layout(content, **options)
    return error.value.body


@pytest.mark.parametrize("encoding", ["cp1252", "utf-16", "utf-16-le"])
def test_says_how_to_save_a_file_in_another_encoding(encoding):
    refusal = get_refusal("Product,PHI\nBéta,7\n".encode(encoding))
    assert refusal.code == "undecodable_file"
    assert "CSV UTF-8" in refusal.message


@pytest.mark.parametrize(
    ("content", "code"),
    [
        (b"", "empty_file"),
        (b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1", "legacy_workbook"),
        (WORKBOOK[:-200], "unreadable_workbook"),
        (b"," * 300 + b"x", "too_many_columns"),
    ],
    ids=["empty", "xls", "truncated", "columns"],
)
def test_refuses_an_unusable_file(content, code):
    assert get_refusal(content).code == code


def test_names_the_row_of_an_unclosed_quotation_mark():
    refusal = get_refusal(b'Product,PHI\n"Alpha,7\nBeta,3\n')
    assert (refusal.code, refusal.issues[0].row_index) == ("malformed_csv", 1)


def test_refuses_an_unknown_sheet():
    assert get_refusal(WORKBOOK, sheet="Absent").code == "unknown_sheet"


def test_refuses_a_file_above_the_size_limit():
    refusal = get_refusal(b"x" * (10 * MEBIBYTE + 1))
    assert (refusal.code, refusal.limit) == ("file_too_large", 10 * MEBIBYTE)


def test_accepts_rows_up_to_the_limit_and_no_more():
    content = b"Product,PHI\n" + b"Alpha,7\n" * 50_000
    assert describe_layout(content).row_count == 50_000
    refusal = get_refusal(content + b"Alpha,7\n")
    assert (refusal.code, refusal.limit) == ("too_many_rows", 50_000)


def test_refuses_a_workbook_with_too_many_rows():
    content = append_sheet_rows(b"<row><c><v>1</v></c></row>" * 60_000)
    assert get_refusal(content).code == "too_many_rows"


def test_refuses_a_workbook_with_a_million_formatted_rows():
    assert get_refusal(append_sheet_rows(b'<row ht="9"/>' * 1_000_000)).code == "too_many_cells"


def test_refuses_an_oversized_sheet_before_parsing_it():
    malformed_xml = b"<row>&</row>"
    content = append_sheet_rows(malformed_xml + b"<row><c><v>1</v></c></row>" * 60_000)
    assert get_refusal(content).code == "too_many_rows"


def test_refuses_a_workbook_with_an_endless_row():
    content = append_sheet_rows(b"<row>" + b"<c/>" * 200_000 + b"</row>")
    assert get_refusal(content).code == "too_many_cells"


def test_refuses_a_workbook_that_expands_hugely():
    content = replace_in_part("xl/styles.xml", b"<fonts", b" " * 2 * MEBIBYTE + b"<fonts")
    assert get_refusal(content).code == "workbook_too_large"


def test_refuses_a_long_text_merged_over_many_cells():
    rows = [["x" * 20_000, "Alpha"], *[["", "Alpha"]] * 2_000]
    content = write_xlsx(rows, lambda sheet: sheet.merge_cells("A1:A2001"))
    assert get_refusal(content).code == "workbook_too_large"


def test_refuses_xml_entities():
    declaration = b'<!DOCTYPE worksheet [<!ENTITY a "b">]><worksheet'
    content = replace_in_part(SHEET_PART, b"<worksheet", declaration)
    assert get_refusal(content).code == "unreadable_workbook"


def test_clips_a_merged_range_to_the_cells_in_use():
    merge = b'</sheetData><mergeCells><mergeCell ref="B2:XFD1048576"/></mergeCells>'
    layout = describe_layout(replace_in_part(SHEET_PART, b"</sheetData>", merge))
    assert (layout.row_count, len(layout.columns)) == (1, 2)
