"""Conditions and units that stand outside a cell: in headers, titles, footnotes and headings."""

import pytest

from tests.spreadsheets.support import import_file, import_records


def import_lines(*lines):
    return import_file("\n".join(lines), crop="Cranberry", pest="Fruit rot", kind="disease")


@pytest.mark.parametrize(
    ("lines", "expected"),
    [
        (["Product,PHI*", "A,7", "* 30 days if flooded"], "30 days if flooded"),
        (["Product,PHI*", "A,7", "* PHI = pre-harvest interval"], None),
        (["Product,PHI (fresh market)", "A,7"], "PHI (fresh market)"),
        (["Product,Minimum label PHI", "A,7"], None),
        (["Product,Days to harvest after last application", "A,7"], None),
        (["Product,PHI cranberries", "A,7"], None),
        (["Product,PHI,PHI exceptions", "A,7,If dry"], "If dry"),
        (["Product,PHI", "A,7¹", "1 If dry"], "If dry"),
        (["Product,PHI", "A,7*†", "* If dry", "† By ground"], "If dry; By ground"),
        (["Product,PHI", "A,7*", "* If dry", "* By ground"], "If dry; By ground"),
    ],
)
def test_keeps_the_condition_of_an_interval_as_its_note(lines, expected):
    (product,) = import_lines(*lines).products
    assert (product["phiDays"], product.get("phiNote")) == (7, expected)


@pytest.mark.parametrize(
    ("lines", "expected"),
    [
        (["REI in days", "Product,REI", "A,2"], 48),
        (["Product,REI", "A,2", "REI and PHI are given in days"], 48),
        (["Product,REI*", "A,2", "* Restricted entry interval (days)"], 48),
        ([",Days", "Product,REI", "A,2"], 48),
        (["REI in days", "Product,REI (h)", "A,2"], 2),
        (["Product,REI", "A,2", "* REI in days"], 2),
    ],
)
def test_reads_a_bare_rei_in_the_unit_stated_for_its_column(lines, expected):
    assert import_lines(*lines).products[0]["reiHours"] == expected


@pytest.mark.parametrize(
    ("lines", "expected"),
    [
        (["Product,Rate", "A,6 oz", "All rates are per 100 gal"], "6 oz/100 gal"),
        (["Product,Rate/A", "A,6 oz", "All rates are per 100 gal"], "6 oz"),
        (["Product,Rate", "A,6 oz", "* Rate per 100 gal"], "6 oz"),
        (["Product,Rate (oz)", "A,6*", "* Per 100 gal"], "6 oz (Per 100 gal)"),
        (["Product,Rate", "A,6 oz/1000 ft²", "2 If dry"], "6 oz/1000 ft²"),
        (["Product,Rate (lb ai/A)", "A,1 lb"], "1 lb ai"),
        (["Product,Rate (product not a.i.)", "A,1 lb"], "1 lb"),
        (["Product,Rate/100 gal,Unit", "A,1/2,lb"], "1/2 lb/100 gal"),
        (["Product,Rate,Unit", "A,6*,oz", "* If dry"], "6 oz (If dry)"),
        (["Product,Rate/100 gal,Rate/acre", "A,1 lb,3 lb"], "3 lb"),
        (["Product,PHI,Water rate", "A,7,100 gal"], ""),
        (["Product,Old rate,New rate", "A,1 lb,2 lb"], "2 lb"),
    ],
)
def test_reads_a_rate_with_its_basis(lines, expected):
    assert import_lines(*lines).products[0]["rateText"] == expected


@pytest.mark.parametrize(
    ("lines", "code"),
    [
        (["Product,PHI blueberry", "A,0"], "other_crop_column"),
        (["Product,PHI/REI (hr)", "A,7/12"], "missing_unit"),
        (["Product,PHI/REI", "A,12 h/7 d"], "swapped_intervals"),
        (["Product,Rate", "A,same as above"], "ditto_mark"),
        (["Product,PHI", "A,Not labeled"], "not_labeled"),
        (["Product,PHI", "A,7", ",(30 if flooded)"], "continued_row"),
    ],
)
def test_leaves_out_a_row_whose_directions_are_in_doubt(lines, code):
    result = import_lines(*lines)
    assert (result.error_codes, result.products) == ([code], [])


def test_gives_the_phi_column_of_one_crop_to_that_crop_only():
    result = import_records({"PHI peach": "0"}, {"Crop": "Cranberry", "PHI peach": "0"})
    assert [(item.code, item.row) for item in result.errors] == [("other_crop_column", 3)]


def test_takes_the_organic_flag_from_a_heading_until_the_next_one():
    result = import_lines("Product,PHI", "A,1", "Organic (OMRI)", "B,1", "After bloom", "C,1")
    assert [product["organic"] for product in result.products] == [False, True, False]


def test_takes_no_beneficial_insect_for_a_pest():
    result = import_lines("Product,Ingredient,Aphids,Thrips,Lady beetles", "A,a,G,F,E")
    assert result.get_names("pests") == ["Aphids", "Thrips"]
