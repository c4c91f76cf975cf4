from tests.spreadsheets.support import create_tables, import_answering, import_records

MIXTURE = {"Ingredient": "alphazole & betamide", "Group": "3, 7"}


def import_parts():
    return import_records(
        {"Product": "One", "Ingredient": "Alphazole", "Group": "7", "Efficacy": "1"},
        {"Product": "Two", "Ingredient": "Betamide", "Group": "3", "Efficacy": "2"},
    )


def get_ingredient_names(result):
    return [row["name"] for row in result.get_ingredients("Alpha 50W")]


def test_keeps_an_unknown_mixture_whole_with_all_of_its_groups():
    (ingredient,) = import_records(MIXTURE).get_ingredients("Alpha 50W")
    assert (ingredient["name"], ingredient["groupCode"]) == ("alphazole & betamide", "3+7")


def test_splits_a_mixture_of_known_ingredients_without_changing_them():
    parts = import_parts()
    result = import_records(MIXTURE, tables=parts.tables)
    assert get_ingredient_names(result) == ["Alphazole", "Betamide"]
    assert result.tables["activeIngredients"] == parts.tables["activeIngredients"]


def test_keeps_a_rated_mixture_whole_so_that_its_rating_is_stored():
    parts = import_parts()
    result = import_records(MIXTURE | {"Efficacy": "1"}, tables=parts.tables)
    assert result.get_ratings() == parts.get_ratings() | {("Brown rot", "alphazole & betamide"): 1}


def test_keeps_a_mixture_whole_on_its_unrated_rows_too():
    records = MIXTURE | {"Pest": "Scab"}, MIXTURE | {"Efficacy": "1"}
    result = import_records(*records, tables=import_parts().tables)
    assert (result.errors, get_ingredient_names(result)) == ([], ["alphazole & betamide"])


def test_gives_the_rating_of_a_stored_mixture_to_none_of_its_parts():
    stored = import_records(MIXTURE, tables=import_parts().tables)
    result = import_records(MIXTURE | {"Efficacy": "4"}, tables=stored.tables)
    assert result.changes == []
    assert "mixture_values" in result.codes


def test_tries_the_whole_cell_before_its_parts():
    tables = import_parts().tables
    tables["activeIngredients"].append({"id": "both", "name": "Betamide + Alphazole"})
    assert get_ingredient_names(import_records(MIXTURE, tables=tables)) == ["Betamide + Alphazole"]


def test_keeps_namesakes_of_the_two_schemes_apart():
    record = {"Pest": "Aphid", "Kind": "insect", "Ingredient": "captan", "Group": "25"}
    ingredients = import_records(record, tables=create_tables()).tables["activeIngredients"]
    groups = [(row["groupScheme"], row["groupCode"]) for row in ingredients]
    assert groups == [("FRAC", "M4"), ("IRAC", "25")]


def test_offers_a_near_ingredient():
    result = import_answering("captan", {"Ingredient": "Captane"}, tables=create_tables())
    assert get_ingredient_names(result) == ["Captan"]


def test_rates_the_ingredient_of_a_known_product():
    result = import_records({"Product": "Captan 80 WDG", "Efficacy": "4"}, tables=create_tables())
    assert result.get_ratings() == {("Brown rot", "Captan"): 4}


def test_rates_an_ingredient_without_a_product():
    result = import_records({"Product": "", "Ingredient": "Sulfur", "Efficacy": "1"})
    assert (result.get_ratings(), result.products) == ({("Brown rot", "Sulfur"): 1}, [])


def test_asks_which_of_two_ratings_of_one_ingredient_applies():
    records = [
        {"Ingredient": "Sulfur", "Efficacy": "3"},
        {"Product": "Beta", "Ingredient": "Sulfur", "Efficacy": "1"},
    ]
    assert import_records(*records).changes == []
    assert import_answering("1", *records).get_ratings() == {("Brown rot", "Sulfur"): 1}


def test_reads_a_mixture_written_on_two_rows():
    result = import_records({"Ingredient": "Alphazole"}, {"Ingredient": "Betamide"})
    assert get_ingredient_names(result) == ["Alphazole", "Betamide"]


def test_refuses_a_product_whose_ingredient_differs_between_pests():
    result = import_records({"Ingredient": "Alphazole"}, {"Pest": "Scab", "Ingredient": "Sulfur"})
    assert result.error_codes == ["conflicting_rows"] * 2


def test_adds_a_group_row_for_a_new_code_only():
    result = import_records({"Ingredient": "Mix", "Group": "M4+7+NC"}, tables=create_tables())
    assert [row["code"] for row in result.tables["modeGroups"]] == ["M4", "7"]
