import base64
from contextlib import suppress

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from petalfall.errors import DomainError
from petalfall.spreadsheets.export_rows import EXPORT_COLUMNS
from petalfall.spreadsheets.exporter import export_tables
from petalfall.spreadsheets.schemas import SprayTables
from tests.spreadsheets.support import create_tables, import_file, write_csv, write_xlsx

NAMES = st.one_of(
    st.sampled_from(
        ["Alpha", "alpha", "=A1", "'=A1", "-x", "A + B", "A, B", 'Q"; z', "Né\nw", "7*"]
    ),
    st.text(min_size=1, max_size=8).map("Zz{}".format),
)
NOTES = st.sampled_from([None, "", "Until bloom", "7 days", "+2 for thinning", "1,5"])
AMOUNTS = st.none() | st.integers(0, 400) | st.integers(0, 99_999).map(lambda value: value / 1000)
TOXICITIES = st.sampled_from(["low", "moderate", "high", "unknown"])
INGREDIENT_FIELDS = {
    "groupScheme": st.sampled_from([None, "FRAC", "IRAC"]),
    "groupCode": st.sampled_from([None, "3", "m03", "7+11", "3A, 4A", "UN"]),
    "fieldEIQ": AMOUNTS,
}
PRODUCT_FIELDS = {
    "phiDays": AMOUNTS,
    "phiNote": NOTES,
    "reiHours": AMOUNTS,
    "reiNote": NOTES,
    "beeToxicity": st.none() | TOXICITIES,
    "maxApplicationCount": st.none() | st.integers(0, 12),
    "maxSeasonAmount": st.sampled_from([None, "30 lb", "12"]),
    "restrictedUse": st.none() | st.booleans(),
    "epaNumber": st.sampled_from([None, "10-12", "100-200-3"]),
}
RATES = st.sampled_from(["", "2 lb", "3-6", "1/2", "1,000 gal", "0.75%", "?", " 2  LB"])
CELLS = st.text(max_size=6) | st.sampled_from(
    [
        "",
        "Peach",
        "Apple",
        "Brown rot",
        "insect",
        "disease",
        "Captan",
        "Captan 50W",
        "a+Captan",
        "peach",
        "rot",
        "wdg",
        "captan",
        "yes",
        "E",
        "+++",
        "4",
        "1,5",
        "7 d",
        "3-Jun",
        "M4",
        "*",
    ]
)
HEADERS = st.sampled_from([*(column.header for column in EXPORT_COLUMNS), "Rust", "Scab", ""])


@st.composite
def generate_tables(draw):
    def draw_rows(prefix, maximum, fields, optional=None):
        row = st.fixed_dictionaries({"name": NAMES, **fields}, optional=optional)
        rows = draw(st.lists(row, min_size=1, max_size=maximum))
        return [row | {"id": f"{prefix}{index}"} for index, row in enumerate(rows)]

    def draw_links(pairs):
        return [pair for pair in pairs if draw(st.booleans())]

    crops = draw_rows("-c", 2, {"sortOrder": st.just(0)})
    crop_ids = st.sampled_from([crop["id"] for crop in crops])
    kinds = st.sampled_from(["insect", "disease"])
    pests = draw_rows("p", 3, {"cropId": crop_ids, "kind": kinds, "sortOrder": st.just(0)})
    ingredients = draw_rows("i", 3, {}, INGREDIENT_FIELDS)
    required_fields = {"rateText": RATES, "toxicity": TOXICITIES, "organic": st.booleans()}
    products = draw_rows("t", 4, required_fields, PRODUCT_FIELDS | {"cropId": crop_ids})
    return {
        "crops": crops,
        "pests": pests,
        "activeIngredients": ingredients,
        "tradeProducts": products,
        "efficacies": draw_links(
            {"pestId": pest["id"], "ingredientId": item["id"], "rating": rating}
            for pest in pests
            for item in ingredients
            for rating in [draw(st.none() | st.integers(0, 4))]
        ),
        "productIngredients": draw_links(
            {"productId": product["id"], "ingredientId": item["id"]}
            for product in products
            for item in ingredients
        ),
        "productTargets": draw_links(
            {"productId": product["id"], "pestId": pest["id"]}
            for product in products
            for pest in pests
            if product.get("cropId") in (None, pest["cropId"])
        ),
    }


@st.composite
def generate_rows(draw):
    headers = ["Product", *draw(st.lists(HEADERS, min_size=1, max_size=6))]
    row = st.lists(CELLS, min_size=len(headers), max_size=len(headers))
    return [headers, *draw(st.lists(row, max_size=6))]


@pytest.mark.parametrize("file_format", ["csv", "xlsx"])
@settings(max_examples=60)
@given(tables=generate_tables(), is_replacing=st.booleans())
def test_importing_an_export_proposes_no_change(file_format, tables, is_replacing):
    content = base64.b64decode(export_tables(tables, None, file_format).content_base64)
    crop_ids = [crop["id"] for crop in tables["crops"] if is_replacing]
    result = import_file(content, tables, replace_crop_ids=crop_ids)
    assert (result.changes, result.questions, result.errors) == ([], [], [])


@settings(max_examples=200)
@given(rows=generate_rows(), delimiter=st.sampled_from(",;"), is_replacing=st.booleans())
def test_any_table_gives_valid_rows_with_whole_references(rows, delimiter, is_replacing):
    options = {"crop": "Peach", "pest": "Brown rot", "kind": "disease"}
    with suppress(DomainError):
        tables = import_file(
            write_csv(rows, delimiter=delimiter),
            create_tables(),
            replace_crop_ids=["peach"] * is_replacing,
            **options,
        ).tables
        SprayTables.model_validate(tables)
        ids = {row.get("id") for table_rows in tables.values() for row in table_rows}
        references = {
            value
            for table_rows in tables.values()
            for row in table_rows
            for field, value in row.items()
            if field.endswith("Id")
        }
        assert references <= ids


@given(data=st.data(), is_workbook=st.booleans())
def test_damaged_bytes_are_read_or_refused(data, is_workbook):
    rows = [["Crop", "Disease", "Product", "PHI"], ["Peach", "Scab", "Alpha", 7]]
    content = bytearray(write_xlsx(rows) if is_workbook else write_csv(rows))
    index = data.draw(st.integers(0, 10_000)) % len(content)
    content[index : index + 2] = data.draw(st.binary(max_size=4))
    with suppress(DomainError):
        preview = import_file(bytes(content)).preview
        assert preview.imported_row_count <= preview.row_count
