import pytest

from tests.spreadsheets.support import create_tables, import_answering, import_records

CAPTAN = {"Product": "Captan 80 WDG", "Ingredient": "Captan", "Rate": "2 lb"}
NEW_RATE = CAPTAN | {"Rate": "3 lb"}


def update_captan(cells, **stored_fields):
    tables = create_tables()
    tables["tradeProducts"][0].update(stored_fields)
    return import_records(CAPTAN | cells, tables=tables)


def create_shared_product_tables():
    """Return tables in which one product without `cropId` targets both crops."""
    tables = create_tables()
    del tables["tradeProducts"][1], tables["productIngredients"][1]
    del tables["tradeProducts"][0]["cropId"]
    tables["productTargets"][1]["productId"] = "wdg"
    return tables


def test_matches_names_and_rates_regardless_of_case_and_spacing():
    cells = {"Crop": "PEACH", "Pest": "brown  Rot", "Product": "captan® 80wdg", "Rate": "2LB"}
    result = update_captan(cells)
    assert (result.preview.imported_row_count, result.changes) == (1, [])


def test_changes_only_the_stated_field_and_keeps_unknown_ones():
    (change,) = update_captan({"PHI": "3", "REI": ""}, labelUrl="x").changes
    assert change.after == change.before | {"phiDays": 3}
    assert change.after["labelUrl"] == "x"


def test_clears_the_old_number_for_an_imported_note():
    product = update_captan({"PHI": "Until bloom"}).get_product("Captan 80 WDG")
    assert (product["phiDays"], product["phiNote"]) == (None, "Until bloom")


def test_replaces_a_note_that_stood_in_for_the_number():
    product = update_captan({"PHI": "7"}, phiDays=None, phiNote="Until bloom").products[0]
    assert (product["phiDays"], product["phiNote"]) == (7, None)


def test_replaces_a_note_that_stood_in_for_the_number_beside_a_blank_note_cell():
    result = update_captan({"PHI": "7", "PHI note": ""}, phiDays=None, phiNote="Until bloom")
    assert (result.products[0]["phiDays"], result.products[0]["phiNote"]) == (7, None)


def test_keeps_the_note_of_an_unchanged_number():
    result = update_captan({"REI": "24"}, reiNote="72 hours for thinning")
    assert (result.questions, result.changes) == ([], [])


def test_changes_no_number_until_its_old_note_is_decided():
    result = update_captan({"REI": "96"}, reiNote="72 hours for thinning")
    assert [(item.type, item.value) for item in result.questions] == [("oldNote", "96")]
    assert result.changes == []


@pytest.mark.parametrize(("answer", "expected"), [("keep", "If thinning"), ("remove", None)])
def test_treats_the_old_note_of_a_new_number_as_answered(answer, expected):
    tables = create_tables()
    tables["tradeProducts"][0]["reiNote"] = "If thinning"
    product = import_answering(answer, CAPTAN | {"REI": "48"}, tables=tables).products[0]
    assert (product["reiHours"], product["reiNote"]) == (48, expected)


def test_changes_nothing_until_a_new_rate_is_answered():
    result = update_captan(NEW_RATE)
    assert [(item.type, item.value, item.rows) for item in result.questions] == [
        ("newRate", "3 lb", [2])
    ]
    assert result.changes == []


def test_names_the_pests_that_a_replaced_rate_applies_to():
    assert update_captan(NEW_RATE).questions[0].choices[0].pest_names == ["Brown rot"]


def test_replaces_the_rate_on_request():
    (change,) = import_answering("wdg", NEW_RATE, tables=create_tables()).changes
    assert change.after == change.before | {"rateText": "3 lb"}


def test_adds_a_rate_without_inheriting_an_interval():
    result = import_answering("new", NEW_RATE, tables=create_tables())
    added = result.products[-1]
    assert (added["rateText"], added["phiDays"], added["reiHours"]) == ("3 lb", None, None)
    assert result.products[:-1] == create_tables()["tradeProducts"]


def test_ignores_an_answer_that_is_not_a_choice():
    assert import_answering("50w", NEW_RATE, tables=create_tables()).changes == []


def test_keeps_two_sets_of_directions_for_one_pest():
    result = import_records(CAPTAN, NEW_RATE | {"PHI": "Until bloom"}, tables=create_tables())
    products = [row for row in result.products if row["name"] == "Captan 80 WDG"]
    assert [(row["rateText"], row["phiDays"]) for row in products] == [("2 lb", 0), ("3 lb", None)]


def test_asks_which_directions_a_row_without_a_rate_means():
    tables = import_records(CAPTAN, NEW_RATE, tables=create_tables()).tables
    (question,) = import_records(CAPTAN | {"Rate": "", "PHI": "9"}, tables=tables).questions
    assert (question.type, len(question.choices)) == ("whichProduct", 3)


def test_asks_before_changing_the_organic_flag():
    assert [item.type for item in update_captan({"Organic": "yes"}).questions] == ["whichProduct"]


def test_leaves_out_both_rows_with_one_rate_and_different_intervals():
    result = import_records(CAPTAN | {"PHI": "7"}, CAPTAN | {"Pest": "Scab", "PHI": "14"})
    assert result.error_codes == ["conflicting_intervals"] * 2
    assert result.errors[0].values["values"] == "7, 14"
    assert result.changes == []


def test_merges_repeated_rows():
    assert len(import_records(CAPTAN, CAPTAN).tables["productTargets"]) == 1


def test_takes_no_directions_from_the_same_product_on_another_crop():
    result = import_records(CAPTAN | {"Crop": "Apple", "Pest": "Scab"}, tables=create_tables())
    added = result.products[-1]
    assert (added["cropId"], added["phiDays"], added["reiHours"]) == ("apple", None, None)


def test_splits_a_product_without_a_crop_when_its_directions_change():
    result = import_records(CAPTAN | {"PHI": "21"}, tables=create_shared_product_tables())
    phis = {row["id"]: row["phiDays"] for row in result.products}
    targets = result.tables["productTargets"]
    assert {row["pestId"]: phis[row["productId"]] for row in targets} == {"rot": 21, "scab": 0}
    assert len(result.tables["productIngredients"]) == 2


def test_offers_a_near_match_and_assumes_none():
    result = update_captan({"Product": "Captan 80 WG", "PHI": "3"})
    assert [choice.id for choice in result.questions[0].choices] == ["wdg", "new"]
    assert result.changes == []


def test_updates_the_accepted_near_match_under_its_stored_name():
    record = CAPTAN | {"Product": "Captan", "PHI": "3"}
    (change,) = import_answering("wdg", record, tables=create_tables()).changes
    assert change.after == change.before | {"phiDays": 3}


def test_matches_by_id_whatever_the_name_and_rate():
    (change,) = update_captan({"Product ID": "wdg", "Product": "Zeta", "Rate": "5 lb"}).changes
    assert change.after == change.before | {"name": "Zeta", "rateText": "5 lb"}


def test_refuses_an_id_from_another_crop():
    result = update_captan({"Product ID": "50w", "PHI": "1"})
    assert (result.error_codes, result.changes) == (["id_mismatch"], [])


def test_refuses_an_id_that_was_copied_to_another_product():
    original = CAPTAN | {"Product ID": "wdg"}
    result = import_records(original, original | {"Product": "Zeta"}, tables=create_tables())
    assert [(item.code, item.row) for item in result.errors] == [("id_mismatch", 3)]


def test_never_adopts_a_foreign_id():
    assert import_records({"Product ID": "17"}).products[0]["id"] != "17"


def test_refuses_directions_without_a_product():
    assert update_captan({"Product": ""}).error_codes == ["missing_product"]
