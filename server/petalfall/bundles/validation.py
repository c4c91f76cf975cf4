"""Validation of a bundle's fields, unique keys and references."""

from codecs import BOM_UTF8
from collections.abc import Iterable, Iterator
from itertools import islice

from pydantic import ValidationError
from pydantic_core import from_json

from petalfall.bundles.schemas import BundleHeader, BundleModel
from petalfall.bundles.tables import TABLES, RawBundle, locate_issue
from petalfall.errors import InvalidInputError, Issue
from petalfall.issues import MAX_ISSUE_COUNT, convert_validation_error


def parse_bundle(body: bytes) -> RawBundle:
    """Return the valid bundle in `body` as plain JSON values."""
    try:
        bundle = from_json(body.removeprefix(BOM_UTF8), allow_inf_nan=False)
    except ValueError as error:
        raise create_json_error(str(error)) from error
    if not isinstance(bundle, dict):
        raise create_json_error("expected an object")
    validate_bundle(bundle)
    return bundle


def create_json_error(reason: str) -> InvalidInputError:
    return create_bundle_error([Issue(code="invalid_value", message=f"Invalid JSON: {reason}")])


def validate_bundle(bundle: RawBundle) -> None:
    """Raise `InvalidInputError` unless `bundle` is valid, media files aside."""
    # Each step relies on what the previous one has established.
    raise_issues(find_header_issues(bundle))
    raise_issues(find_field_issues(bundle))
    raise_issues(find_relation_issues(bundle))


def raise_issues(issues: Iterable[Issue]) -> None:
    """Raise the first `MAX_ISSUE_COUNT` of `issues`, if any. The rest are never computed."""
    if first_issues := list(islice(issues, MAX_ISSUE_COUNT)):
        raise create_bundle_error(first_issues)


def create_bundle_error(issues: list[Issue]) -> InvalidInputError:
    first = issues[0]
    row = f"{first.table}[{first.row_index}]" if first.row_index is not None else first.table
    path = ".".join(filter(None, [row, first.field])) or "bundle"
    pest = f" (pest {first.pest_name})" if first.pest_name else ""
    return InvalidInputError("invalid_bundle", f"{path}{pest}: {first.message}", issues=issues)


def find_model_issues(model: type[BundleModel], value: object) -> list[Issue]:
    try:
        model.model_validate(value, by_name=False)
    except ValidationError as error:
        return [convert_validation_error(item) for item in error.errors()]
    return []


def find_header_issues(bundle: RawBundle) -> Iterator[Issue]:
    yield from find_model_issues(BundleHeader, bundle)
    for table_name in TABLES:
        if not isinstance(bundle.get(table_name), list):
            yield Issue(code="required", message="The table must be an array.", table=table_name)


def find_field_issues(bundle: RawBundle) -> Iterator[Issue]:
    # One call per row bounds the errors in memory, and lets other threads run between rows.
    for table_name, table in TABLES.items():
        for row_index, row in enumerate(bundle[table_name]):
            for issue in find_model_issues(table.model, row):
                yield locate_issue(issue, bundle, table_name, row_index)


def find_relation_issues(bundle: RawBundle) -> Iterator[Issue]:
    for table_name, table in TABLES.items():
        yield from find_duplicates(bundle, table_name, table.key_fields)
        for field, target_table in table.references.items():
            yield from find_unknown_references(bundle, table_name, field, target_table)
    # With positions limited to 1-6, this also limits a gallery to six images.
    yield from find_duplicates(bundle, "galleryImages", ("pestId", "position"))
    yield from find_pests_without_content(bundle)
    yield from find_targets_on_other_crops(bundle)


def find_duplicates(bundle: RawBundle, table_name: str, fields: tuple[str, ...]) -> Iterator[Issue]:
    first_indexes: dict[tuple[object, ...], int] = {}
    for row_index, row in enumerate(bundle[table_name]):
        first_index = first_indexes.setdefault(tuple(map(row.get, fields)), row_index)
        if first_index != row_index:
            message = f"Row {first_index} has the same {' and '.join(fields)}."
            issue = Issue(code="duplicate_key", message=message, field=fields[-1])
            yield locate_issue(issue, bundle, table_name, row_index)


def find_unknown_references(
    bundle: RawBundle, table_name: str, field: str, target_table: str
) -> Iterator[Issue]:
    target_ids = {row["id"] for row in bundle[target_table]}
    for row_index, row in enumerate(bundle[table_name]):
        if row.get(field) is not None and row[field] not in target_ids:
            message = f"No row of {target_table} has the id {row[field]!r}."
            issue = Issue(code="unknown_reference", message=message, field=field)
            yield locate_issue(issue, bundle, table_name, row_index)


def find_pests_without_content(bundle: RawBundle) -> Iterator[Issue]:
    described_ids = {row["pestId"] for row in bundle["pestContents"]}
    for row_index, pest in enumerate(bundle["pests"]):
        if pest["id"] not in described_ids:
            message = "The pest needs a pestContents row with an overview."
            issue = Issue(code="required", message=message, field="overview")
            yield locate_issue(issue, bundle, "pests", row_index)


def find_targets_on_other_crops(bundle: RawBundle) -> Iterator[Issue]:
    pest_crops = {row["id"]: row["cropId"] for row in bundle["pests"]}
    product_crops = {row["id"]: row.get("cropId") for row in bundle["tradeProducts"]}
    for row_index, target in enumerate(bundle["productTargets"]):
        product_crop = product_crops.get(target["productId"])
        pest_crop = pest_crops.get(target["pestId"])
        if product_crop and pest_crop and product_crop != pest_crop:
            message = f"The product's directions are for {product_crop!r}, not {pest_crop!r}."
            issue = Issue(code="wrong_crop", message=message, field="pestId")
            yield locate_issue(issue, bundle, "productTargets", row_index)
