import pytest

from tests.spreadsheets.support import describe_layout, import_file, import_records

CHOICES = {"crop": "Grape", "pest": "Leafhopper", "kind": "insect"}
WIDE_CSV = """Material,Main Disease,Common name,FRAC,Qty,Rust,Leaf Spot,Canker
Alpha,"rust, spot",alphazole,3,2,E,G,NA
Beta,canker,betamide,M03,4,0,,P
"""


def get_fields(content, **options):
    return [column.field for column in describe_layout(content, **options).columns]


@pytest.mark.parametrize(
    ("header", "field"),
    [
        ("Trade name", "product"),
        ("ACTIVE INGREDIENT(S)", "ingredient"),
        ("Rate/A", "rateText"),
        ("Amount per acre", "rateText"),
        ("phi_days", "phi"),
        ("reiHours", "rei"),
        ("Pre-harvest interval¹", "phi"),
        ("Target pest", "pest"),
        ("FRAC/IRAC code", "group"),
        ("Product cost", None),
        ("Chemical class", None),
        ("Fish toxicity", None),
        ("Rainfast rating", None),
        ("Use Restrictions", None),
        ("Crop stage", None),
        ("REI and PHI remarks", None),
        ("Type", None),
        ("Comments (FRAC code)", None),
        ("Efficacy (0-4 scale)", "efficacy"),
        ("Formulation", "product"),
    ],
)
def test_suggests_a_field_by_header(header, field):
    assert get_fields(f"Crop,EPA No.,{header}\nPeach,1-2,text\n")[2] == field


def test_takes_no_column_of_numbers_for_names():
    assert get_fields("Product,AI,% a.i.\nAlpha,azole,50\n") == ["product", "ingredient", None]


def test_takes_a_pest_named_with_a_field_word_for_a_rating_column():
    assert get_fields("Product,AI,Aphids,Scale insects\nAlpha,x,E,G\n")[2:] == ["pestRating"] * 2


def test_shows_distinct_samples_of_each_column():
    layout = describe_layout("Product,PHI\nA,7\nB,7\nC,7\nD,14\n")
    assert [column.samples for column in layout.columns] == [["A", "B", "C"], ["7", "14"]]


def test_applies_a_correction_of_the_mapping():
    result = import_file("Product,Wait\nAlpha,7\n", columns={1: "phi"}, **CHOICES)
    assert result.products[0]["phiDays"] == 7


def test_names_the_columns_that_it_ignores():
    problems = import_records({"Wait": "7"}).preview.problems
    assert [item.values for item in problems if item.code == "ignored_columns"] == [
        {"headers": '"Wait"'}
    ]


def test_imports_nothing_until_a_crop_and_a_pest_are_chosen():
    result = import_file("Product,PHI\nAlpha,7\n")
    assert result.error_codes == ["missing_crop_column", "missing_pest_column"]
    assert result.changes == []


def test_needs_the_kind_of_a_new_pest():
    result = import_file("Product,PHI\nAlpha,7\n", crop="Peach", pest="Scab")
    assert result.error_codes == ["missing_kind"]


def test_reads_whichever_of_two_phi_columns_is_filled():
    result = import_file("Product,PHI,PHI (days)\nA,5 d,\nB,,30.0\nC,7 d,7\n", **CHOICES)
    assert [product["phiDays"] for product in result.products] == [5, 30, 7]
    assert "combined_columns" in result.codes


def test_leaves_out_a_row_whose_two_phi_columns_disagree():
    result = import_file("Product,PHI,PHI (days)\nA,5 d,14\n", **CHOICES)
    assert (result.error_codes, result.changes) == (["columns_disagree"], [])


def test_lets_only_the_editor_choose_between_the_phi_columns_of_two_crops():
    content = "Product,PHI apple,PHI grape\nAlpha,0,45\n"
    assert import_file(content, **CHOICES).error_codes == ["competing_columns"]
    assert import_file(content, columns={2: "phi"}, **CHOICES).products[0]["phiDays"] == 45


def test_takes_no_crop_column_for_the_phi_of_another_crop():
    content = "Product,PHI (days),\n,Apple,Grape\nAlpha,0,45\n"
    assert import_file(content, **CHOICES).error_codes == ["competing_columns"]


def test_takes_no_crop_column_for_a_pest():
    assert get_fields("Product,Apples,Blueberry\nAlpha,0,3\n") == ["product", None, None]


def test_takes_the_lowest_rating_of_the_life_stages():
    content = "Product,AI,Efficacy on nymphs,Efficacy on adults\nAlpha,alphathrin,Excellent,Fair\n"
    assert import_file(content, **CHOICES).get_ratings() == {("Leafhopper", "alphathrin"): 2}


@pytest.mark.parametrize(
    "content",
    [
        "Insecticide (active ingredient),PHI\nAlpha 2E (alphathrin),7\n",
        "Active ingredient (example trade name),PHI\nalphathrin (Alpha 2E),7\n",
    ],
)
def test_reads_a_product_and_its_ingredient_from_one_column(content):
    (ingredient,) = import_file(content, **CHOICES).get_ingredients("Alpha 2E")
    assert ingredient["name"] == "alphathrin"


def test_recognizes_the_wide_shape():
    layout = describe_layout(WIDE_CSV)
    assert (layout.shape, layout.suggested_kind) == ("wide", "disease")
    assert get_fields(WIDE_CSV) == [
        "product",
        None,
        "ingredient",
        "group",
        None,
        *["pestRating"] * 3,
    ]


def test_reads_a_rating_for_each_pest_of_the_wide_shape():
    assert import_file(WIDE_CSV, crop="Grape").get_ratings() == {
        ("Rust", "alphazole"): 4,
        ("Leaf Spot", "alphazole"): 3,
        ("Rust", "betamide"): 0,
        ("Canker", "betamide"): 1,
    }


def test_lists_no_product_for_a_pest_against_which_it_does_nothing():
    result = import_file(WIDE_CSV, crop="Grape")
    pest_names = {pest["id"]: pest["name"] for pest in result.tables["pests"]}
    beta_id = result.get_product("Beta")["id"]
    targets = [row for row in result.tables["productTargets"] if row["productId"] == beta_id]
    assert [pest_names[row["pestId"]] for row in targets] == ["Canker"]


def test_takes_the_pest_name_out_of_an_efficacy_header():
    content = "Fungicide,AI,Efficacy on rust,Scab rating (0-4)\nAlpha,alphazole,3,2\n"
    assert import_file(content, crop="Pear").get_names("pests") == ["rust", "Scab"]


def test_says_that_ratings_need_an_ingredient_column():
    result = import_file("Product,FRAC,Rust,Scab\nAlpha,3,E,G\n", crop="Pear")
    assert "no_ingredient_column" in result.codes
    assert (result.error_codes, result.changes) == (["missing_ingredient"], [])


def test_uses_product_names_as_ingredients_on_request():
    content = "Product,FRAC,Rust,Scab\nSulfur,M2,F,G\n"
    result = import_file(content, crop="Pear", product_as_ingredient=True)
    assert result.get_ratings() == {("Rust", "Sulfur"): 2, ("Scab", "Sulfur"): 3}
