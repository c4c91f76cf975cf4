from tests.spreadsheets.support import create_tables, import_answering, import_records


def test_adds_a_new_pest_last_on_its_crop():
    pest = import_records({"Pest": "Leaf curl"}, tables=create_tables()).tables["pests"][-1]
    assert (pest["cropId"], pest["kind"], pest["sortOrder"]) == ("peach", "disease", 1)


def test_offers_a_near_crop():
    result = import_answering("peach", {"Crop": "Peaches"}, tables=create_tables())
    assert result.get_names("crops") == ["Peach", "Apple"]


def test_adds_a_pest_whose_near_match_is_declined():
    result = import_answering("new", {"Pest": "Brown spot"}, tables=create_tables())
    assert result.get_names("pests")[-1] == "Brown spot"


def test_refuses_a_known_pest_under_the_other_kind():
    result = import_records({"Kind": "insect"}, tables=create_tables())
    assert result.error_codes == ["kind_mismatch"]


def test_refuses_a_pest_name_that_could_not_be_published():
    assert import_records({"Pest": "x" * 81}).error_codes == ["invalid_pest_name"]


def test_splits_a_list_of_known_pests():
    tables = import_records({}, {"Pest": "Scab"}).tables
    result = import_records({"Product": "Zeta", "Pest": "Scab, brown rot"}, tables=tables)
    assert [change.table for change in result.changes].count("productTargets") == 2


def test_points_out_a_possible_list_of_new_pests():
    assert "name_list" in import_records({"Pest": "Scab, rust"}).codes


def test_refuses_the_id_of_one_crop_beside_the_name_of_another():
    result = import_records({"Crop": "Apple", "Crop ID": "peach"}, tables=create_tables())
    assert (result.error_codes, result.changes) == (["id_mismatch"], [])
