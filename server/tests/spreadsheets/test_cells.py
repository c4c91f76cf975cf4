import pytest

from tests.spreadsheets.support import import_file, import_records


@pytest.mark.parametrize(
    ("header", "cell", "expected"),
    [
        ("REI", "12 hr", {"reiHours": 12}),
        ("REI", "336 hr", {"reiHours": 336}),
        ("REI (hours)", "4 days", {"reiHours": 96}),
        ("REI (days)", "2", {"reiHours": 48}),
        ("Re-entry interval", "24h", {"reiHours": 24}),
        ("PHI", "5 d", {"phiDays": 5}),
        ("PHI (d)", "30.0", {"phiDays": 30}),
        ("PHI", "30,0", {"phiDays": 30}),
        ("PHI", "0", {"phiDays": 0}),
        ("P.H.I.", "7", {"phiDays": 7}),
        ("PHI", "2 weeks", {"phiDays": 14}),
        ("PHI", "4 hr", {"phiDays": 0.17}),
        ("Days to harvest", "14-day", {"phiDays": 14}),
        ("PHI", "NA", {"phiDays": None}),
        ("PHI", "Until petal fall", {"phiDays": None, "phiNote": "Until petal fall"}),
        ("PHI", "3-7", {"phiDays": None, "phiNote": "3-7 days"}),
        ("PHI", "7*", {"phiDays": 7, "phiNote": "7*"}),
        ("PHI", "14²", {"phiDays": 14, "phiNote": "14²"}),
        ("REI", "12 (72 to thin)", {"reiHours": None, "reiNote": "12 (72 to thin)"}),
        ("PHI", "\uff11\uff14", {"phiDays": 14}),
        ("REI/PHI", "12 hr/7 d", {"reiHours": 12, "phiDays": 7}),
        ("PHI/REI (days/hours)", "0 / 24", {"reiHours": 24, "phiDays": 0}),
        ("Rate/A", "2 2/3 pt", {"rateText": "2 2/3 pt"}),
        ("Rate/A", "3-6", {"rateText": "3-6"}),
        ("Rate (fl oz/A)", "6 to 8", {"rateText": "6 to 8 fl oz"}),
        ("Rate/100 gal", "1/2 lb", {"rateText": "1/2 lb/100 gal"}),
        ("Rate (L/ha)", "1.5", {"rateText": "1.5 L/ha"}),
        ("Formulation", "DF", {"name": "Alpha 50W DF"}),
        ("Formulation", "50 W", {"name": "Alpha 50W"}),
        ("Organic", "OMRI", {"organic": True}),
        ("OMRI listed", "Yes", {"organic": True}),
        ("Organic", "no", {"organic": False}),
        ("Signal word", "DANGER", {"toxicity": "high"}),
        ("Toxicity to bees", "H", {"beeToxicity": "high", "toxicity": "unknown"}),
        ("Max apps/season", "3", {"maxApplicationCount": 3}),
        ("Max rate per year (lb)", "30", {"maxSeasonAmount": "30 lb", "rateText": ""}),
        ("RUP", "x", {"restrictedUse": True}),
        ("EPA Reg. No.", "100-200", {"epaNumber": "100-200"}),
    ],
)
def test_reads_product_cell(header, cell, expected):
    (product,) = import_records({header: cell}).products
    assert {field: product.get(field) for field in expected} == expected


@pytest.mark.parametrize(
    ("header", "cell", "expected"),
    [
        ("Group", "M04", ("FRAC", "M4")),
        ("Group", "m 3", ("FRAC", "M3")),
        ("Group", "7; 11", ("FRAC", "7+11")),
        ("Group", "3 11", ("FRAC", "3+11")),
        ("Group", "11.0", ("FRAC", "11")),
        ("IRAC Group", "3A, 4A", ("IRAC", "3A+4A")),
        ("FRAC", "IRAC 1A", ("IRAC", "1A")),
        ("MOA code", "n/a", ("FRAC", None)),
    ],
)
def test_reads_group_cell(header, cell, expected):
    (ingredient,) = import_records({"A.I.": "Alphazole", header: cell}).get_ingredients("Alpha 50W")
    assert (ingredient["groupScheme"], ingredient["groupCode"]) == expected


@pytest.mark.parametrize(
    ("header", "cell", "code"),
    [
        ("Rate", "3-Jun", "date_value"),
        ("Rate", "Jun-03", "date_value"),
        ("Rate", "3/6/2026", "date_value"),
        ("Rate", "2026-03-06 00:00:00", "date_value"),
        ("Rate", "46087", "date_value"),
        ("Group", "11-Jul", "date_value"),
        ("REI", "12:00", "date_value"),
        ("PHI", "-3", "invalid_number"),
        ("PHI", "7,14", "ambiguous_number"),
        ("REI/PHI", "12", "invalid_pair"),
        ("PHI", "#REF!", "error_value"),
        ("REI (hours or days)", "2", "missing_unit"),
        ("EIQ", "1,234", "ambiguous_number"),
        ("EIQ", "low", "invalid_number"),
        ("EIQ", "1e999", "invalid_number"),
        ("Max applications", "2.5", "invalid_number"),
        ("Group", "WSSA 9", "invalid_group"),
        ("Organic", "maybe", "invalid_choice"),
        ("Toxicity", "III", "invalid_choice"),
        ("Efficacy", "R", "invalid_rating"),
        ("Rate", "x" * 20_001, "too_long"),
    ],
    ids=lambda value: value[:20],
)
def test_leaves_out_the_whole_row_of_a_bad_cell(header, cell, code):
    result = import_records({header: cell, "Ingredient": "Alphazole"})
    assert [(item.code, item.row, item.column, item.header) for item in result.errors] == [
        (code, 2, "E", header)
    ]
    assert result.changes == []


def test_keeps_the_other_rows_of_a_file_with_a_bad_cell():
    result = import_records({"Rate": "3-Jun"}, {"Product": "Beta", "Rate": "1 lb"})
    assert result.get_names("tradeProducts") == ["Beta"]


def test_takes_the_footnote_of_an_interval_as_its_note():
    content = "Product,PHI\nAlpha,7*\n* 21 days if applied by air\n"
    (product,) = import_file(content, crop="Peach", pest="Scab", kind="disease").products
    assert (product["phiDays"], product["phiNote"]) == (7, "21 days if applied by air")


def test_appends_a_unit_column_to_the_rate():
    assert import_records({"Rate": "6", "Unit": "fl oz"}).products[0]["rateText"] == "6 fl oz"


def test_refuses_a_possible_thousands_separator_in_a_semicolon_file():
    content = "Product;Rate\nAlpha;1,500 lb\n"
    result = import_file(content, crop="Peach", pest="Scab", kind="disease")
    assert result.error_codes == ["ambiguous_number"]


def test_reads_a_group_code_with_a_numbered_subgroup():
    result = import_records({"Ingredient": "Alphazole", "Group": "11B2"})
    assert result.tables["activeIngredients"][0]["groupCode"] == "11B2"
