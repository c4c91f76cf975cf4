from tests.spreadsheets.support import create_tables, import_records

OTHER_PRODUCT = {"Ingredient": "Sulfur", "Efficacy": "1"}
BLANK_CAPTAN = {"Product": "Captan 80 WDG", "Ingredient": "Captan", "Efficacy": "", "PHI": ""}


def replace_peach(*records):
    return import_records(*records, tables=create_tables(), replace_crop_ids=["peach"])


def test_deletes_nothing_by_default():
    result = import_records(OTHER_PRODUCT, BLANK_CAPTAN, tables=create_tables())
    assert all(change.before is None for change in result.changes)


def test_removes_the_absent_rows_of_that_crop_only():
    result = replace_peach(OTHER_PRODUCT)
    assert result.get_names("tradeProducts") == ["Captan 50W", "Alpha 50W"]
    assert result.get_ratings() == {("Brown rot", "Sulfur"): 1}
    links = result.tables["productTargets"] + result.tables["productIngredients"]
    assert "wdg" not in {link["productId"] for link in links}


def test_clears_blank_cells_and_keeps_the_fields_without_a_column():
    result = replace_peach(BLANK_CAPTAN)
    product = result.get_product("Captan 80 WDG")
    assert (product["phiDays"], product["reiHours"]) == (None, 24)
    assert result.get_ratings() == {("Brown rot", "Captan"): None}


def test_removes_nothing_while_a_row_is_left_out():
    result = replace_peach(OTHER_PRODUCT, BLANK_CAPTAN | {"PHI": "3-Jun"})
    assert "replace_suspended" in result.codes
    assert all(change.after for change in result.changes)


def test_leaves_a_crop_that_the_file_does_not_mention():
    result = import_records(OTHER_PRODUCT, tables=create_tables(), replace_crop_ids=["apple"])
    assert all(change.after for change in result.changes)
