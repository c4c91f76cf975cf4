import pytest

from petalfall.bundles.tables import TABLES
from petalfall.bundles.validation import validate_bundle
from petalfall.errors import InvalidInputError
from petalfall.issues import MAX_ISSUE_COUNT
from petalfall.serialization import encode_json
from tests.support.api import get_error, get_only_issue, publish_bundle
from tests.support.bundles import create_bundle, create_gallery_image, create_illustrated_bundle


def find_issues(bundle):
    try:
        validate_bundle(bundle)
    except InvalidInputError as error:
        return error.body.issues
    return []


def summarize_issues(bundle):
    return [
        (issue.code, issue.table, issue.row_index, issue.field) for issue in find_issues(bundle)
    ]


def test_empty_catalog_is_valid():
    assert find_issues({"version": 1, **{name: [] for name in TABLES}}) == []


def test_bundle_with_only_the_required_fields_is_valid():
    bundle = create_bundle()
    del bundle["modeGroups"][0]["scheme"], bundle["activeIngredients"][0]["groupScheme"]
    for product in bundle["tradeProducts"]:
        del product["cropId"]
    bundle["productTargets"].append({"productId": "wdg", "pestId": "scab"})
    assert find_issues(bundle) == []


@pytest.mark.parametrize(
    ("table", "field", "value"),
    [
        ("pestContents", "about", None),
        ("pestContents", "about", "x" * 20_000),
        ("pests", "name", "x" * 80),
        ("efficacies", "rating", None),
        ("efficacies", "rating", 0),
        ("tradeProducts", "phiDays", None),
        ("tradeProducts", "reiHours", 0.5),
        ("tradeProducts", "rateText", ""),
        ("activeIngredients", "groupCode", "7+99"),
    ],
    ids=lambda value: str(value)[:20],
)
def test_boundary_value_is_valid(table, field, value):
    bundle = create_bundle()
    bundle[table][0][field] = value
    assert find_issues(bundle) == []


@pytest.mark.parametrize(
    ("table", "field", "value", "code"),
    [
        ("crops", "name", " ", "required"),
        ("crops", "imageKey", "../a.jpg", "invalid_format"),
        ("pests", "name", "A", "too_short"),
        ("pests", "name", " A ", "too_short"),
        ("pests", "name", "x" * 81, "too_long"),
        ("pests", "kind", "weed", "invalid_choice"),
        ("pestContents", "overview", "\n", "required"),
        ("pestContents", "about", "x" * 20_001, "too_long"),
        ("pestContents", "audioSeconds", 241, "too_large"),
        ("galleryImages", "position", 7, "too_large"),
        ("modeGroups", "colorHex", "red", "invalid_format"),
        ("activeIngredients", "fieldEIQ", -1, "too_small"),
        ("efficacies", "rating", 5, "too_large"),
        ("efficacies", "rating", True, "invalid_value"),
        ("tradeProducts", "phiDays", -1, "too_small"),
        ("tradeProducts", "phiDays", "7", "invalid_value"),
        ("tradeProducts", "reiHours", False, "invalid_value"),
        ("tradeProducts", "organic", "false", "invalid_value"),
        ("tradeProducts", "toxicity", None, "invalid_choice"),
    ],
    ids=lambda value: str(value)[:20],
)
def test_invalid_field_is_located(table, field, value, code):
    bundle = create_illustrated_bundle()
    bundle[table][0][field] = value
    assert summarize_issues(bundle) == [(code, table, 0, field)]


def test_snake_case_field_does_not_replace_a_required_one():
    bundle = create_bundle()
    bundle["pests"][0]["crop_id"] = bundle["pests"][0].pop("cropId")
    assert summarize_issues(bundle) == [("required", "pests", 0, "cropId")]


@pytest.mark.parametrize("table", TABLES)
def test_absent_table_is_refused(table):
    bundle = create_bundle()
    del bundle[table]
    assert summarize_issues(bundle) == [("required", table, None, None)]


@pytest.mark.parametrize(
    ("table", "row_key"),
    [
        ("crops", "peach"),
        ("pests", "rot"),
        ("pestContents", "rot"),
        ("galleryImages", "image-1"),
        ("modeGroups", "FRAC:M4"),
        ("activeIngredients", "captan"),
        ("efficacies", '["rot","captan"]'),
        ("tradeProducts", "wdg"),
        ("productIngredients", '["wdg","captan"]'),
        ("productTargets", '["wdg","rot"]'),
    ],
)
def test_duplicate_row_is_refused_with_its_key(table, row_key):
    bundle = create_illustrated_bundle()
    bundle[table].append(bundle[table][0])
    issue = find_issues(bundle)[0]
    assert (issue.code, issue.table, issue.row_key) == ("duplicate_key", table, row_key)


def test_group_code_may_repeat_in_another_scheme():
    bundle = create_bundle()
    bundle["modeGroups"].append(bundle["modeGroups"][0] | {"scheme": "IRAC"})
    assert find_issues(bundle) == []


@pytest.mark.parametrize(
    ("table", "field"),
    [
        ("pests", "cropId"),
        ("pestContents", "pestId"),
        ("galleryImages", "pestId"),
        ("efficacies", "pestId"),
        ("efficacies", "ingredientId"),
        ("tradeProducts", "cropId"),
        ("productIngredients", "productId"),
        ("productIngredients", "ingredientId"),
        ("productTargets", "productId"),
        ("productTargets", "pestId"),
    ],
)
def test_dangling_reference_is_refused(table, field):
    bundle = create_illustrated_bundle()
    bundle[table][0][field] = "absent"
    assert ("unknown_reference", table, 0, field) in summarize_issues(bundle)


def test_target_on_another_crop_is_refused():
    bundle = create_bundle(productTargets=[{"productId": "wdg", "pestId": "scab"}])
    assert summarize_issues(bundle) == [("wrong_crop", "productTargets", 0, "pestId")]


def test_pest_without_content_is_refused():
    bundle = create_bundle()
    bundle["pestContents"].pop()
    assert summarize_issues(bundle) == [("required", "pests", 1, "overview")]


def test_seventh_image_is_refused():
    images = [create_gallery_image(position) for position in range(1, 7)]
    bundle = create_bundle(galleryImages=[*images, images[-1] | {"id": "seventh"}])
    assert summarize_issues(bundle) == [("duplicate_key", "galleryImages", 6, "position")]


def test_issue_count_is_capped():
    assert len(find_issues(create_bundle(crops=[{}] * 10_000))) == MAX_ISSUE_COUNT


def test_response_names_the_table_row_field_and_limit(editor):
    bundle = create_bundle()
    bundle["efficacies"][0]["rating"] = 5
    response = publish_bundle(editor, bundle)
    assert response.json()["message"].startswith("efficacies[0].rating (pest Brown rot): ")
    assert get_only_issue(response)["limit"] == 4


@pytest.mark.parametrize(
    "body",
    [b"", b"[]", b"\xff", b'{"version": NaN}', b'{"a": "\\ud800"}', b"[" * 100_000],
    ids=lambda body: body[:20],
)
def test_body_that_is_not_a_json_object_is_refused(editor, body):
    assert get_error(publish_bundle(editor, body)) == (422, "invalid_bundle")


def test_number_that_overflows_in_an_unknown_field_is_refused(editor):
    body = encode_json(create_bundle(future=12345)).replace(b"12345", b"1e999")
    assert get_error(publish_bundle(editor, body)) == (422, "invalid_bundle")
