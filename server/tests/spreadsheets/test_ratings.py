import pytest

from tests.spreadsheets.support import create_rows, describe_layout, import_file, write_csv


def import_ratings(cells, header="Efficacy", footnote=None, **options):
    records = [
        {"Product": f"P{index}", "Ingredient": f"I{index}", header: cell}
        for index, cell in enumerate(cells)
    ]
    return import_file(write_csv([*create_rows(*records), [footnote or ""]]), **options)


def convert_ratings(cells, **options):
    result = import_ratings(cells, **options)
    assert result.errors == []
    return [result.get_ratings().get(("Brown rot", f"I{index}")) for index in range(len(cells))]


@pytest.mark.parametrize(
    ("cells", "expected"),
    [
        (["0", "1", "2", "3", "4"], [0, 1, 2, 3, 4]),
        (["0", "1", "2", "3", "4", "5"], [0, 0, 1, 2, 3, 4]),
        (["-", "+", "++", "+++", "++++"], [0, 1, 2, 3, 4]),
        (["++", "++++", "+++++"], [1, 3, 4]),
        (["*", "***", "****"], [1, 3, 4]),
        (["E", "vg", "G", "F", "P"], [4, 3, 3, 2, 1]),
        (["Excellent", "Very good", "good", "Fair", "Poor"], [4, 3, 3, 2, 1]),
        (["Good to Excellent", "F-G", "G/E", "2-3", "3.5", "E*"], [3, 2, 3, 2, 3, 4]),
        (["NA", "?", "", "-", "G"], [None, None, None, None, 3]),
    ],
)
def test_converts_ratings_without_rounding_up(cells, expected):
    assert convert_ratings(cells) == expected


@pytest.mark.parametrize(
    "hint",
    [{"header": "Efficacy (0-5)"}, {"footnote": "Ratings: 5 = excellent"}, {"rating_scale": 5}],
)
def test_uses_a_stated_scale_although_no_cell_reaches_its_top(hint):
    assert convert_ratings(["4", "3"], **hint) == [3, 2]


def test_applies_the_corrections_of_the_editor():
    assert convert_ratings(["G", "R"], ratings={"G": 2, "R": None}) == [2, None]


def test_reads_no_number_of_a_ten_point_scale():
    assert import_ratings(["3", "7", "9"]).error_codes == ["invalid_rating"] * 3


def test_reads_no_number_of_a_reversed_scale():
    result = import_ratings(["1", "4"], footnote="1 = excellent and 4 = poor")
    assert result.error_codes == ["invalid_rating"] * 2


def test_takes_no_lone_star_for_a_rating():
    assert import_ratings(["E", "*"]).error_codes == ["invalid_rating"]


def test_takes_one_stray_number_for_a_typing_error():
    assert [item.row for item in import_ratings(["3", "44", "2"]).errors] == [3]


def test_reads_no_small_number_among_percentages():
    assert import_ratings(["95%", "80%", "4"]).error_codes == ["invalid_rating"] * 3


def test_lowers_a_rating_as_the_legend_says():
    legend = "1 = no control, 2 = poor, 3 = good, 4 = excellent"
    assert convert_ratings(["1", "2", "3", "4"], footnote=legend) == [0, 1, 3, 4]


@pytest.mark.parametrize(
    ("header", "cell", "expected"),
    [
        ("Efficacy", "4", True),
        ("Efficacy", "+++", True),
        ("Efficacy", "5", False),
        ("Efficacy", "G", False),
        ("Efficacy (0-4)", "4", False),
    ],
)
def test_reports_a_file_that_fits_both_scales(header, cell, expected):
    layout = describe_layout(write_csv(create_rows({header: cell})))
    assert layout.is_rating_scale_ambiguous == expected
    assert ("assumed_scale" in [problem.code for problem in layout.problems]) == expected
