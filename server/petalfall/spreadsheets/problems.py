"""Problem codes with their English messages. The app translates by code and values."""

from collections.abc import Iterable
from itertools import islice
from typing import NamedTuple

from openpyxl.utils import get_column_letter

from petalfall.spreadsheets.schemas import ColumnField, Problem, Severity

MAX_VALUE_LENGTH = 200
MAX_LISTED_ITEMS = 8

FILE_MESSAGES = {
    "missing_name_column": "No column is taken for the product or the active ingredient.",
    "missing_crop_column": "The file has no crop column. Choose a crop.",
    "missing_pest_column": "The file has no pest column. Choose a pest.",
    "competing_columns": "The columns {headers} all look like {field}. Choose one.",
    "no_data_rows": "The file has no rows below its header.",
}

ROW_MESSAGES = {
    "cell_count": "The row has {actual} cells and the header has {expected}, so its values may "
    "be in the wrong columns. Check its separators and quotes.",
    "second_table": "Row {headerRow} starts a table with other columns. Import it separately.",
    "error_value": 'The cell holds the spreadsheet error "{value}".',
    "uncalculated_formula": "The formula has no saved result. Open the file in a spreadsheet "
    "program and save it again.",
    "struck_out": '"{value}" is struck out. Delete it or remove the strikethrough.',
    "cell_comment": "The cell has a comment, which may qualify the interval. Move the comment "
    "into the cell or a note column, or delete it.",
    "merged_number": '"{value}" is merged over two columns. Give each column its own value.',
    "continued_row": 'The row seems to continue in the next one with "{value}". Put that text '
    "in this row, or delete it.",
    "ditto_mark": '"{value}" refers to another row. Write the value out.',
    "not_labeled": '"{value}" says that the product may not be used on this crop.',
    "other_crop_column": "The column is for another crop than {crop}.",
    "swapped_intervals": '"{value}" has a PHI in hours and an REI in days, so the two may be '
    "swapped. Give each its own column.",
    "too_long": "The cell is longer than {limit} characters.",
    "date_value": '"{value}" is a date or time, probably converted by the spreadsheet program. '
    "Format the column as text and type the value again.",
    "invalid_number": '"{value}" is not a number from 0 to {limit}.',
    "ambiguous_number": 'The separator in "{value}" has two possible meanings. Write one number '
    "with a decimal point and no thousands separator.",
    "missing_unit": '"{value}" could be hours or days. Add the unit.',
    "invalid_choice": '"{value}" is not one of: {choices}.',
    "invalid_group": '"{value}" is not a FRAC or IRAC group code.',
    "invalid_rating": '"{value}" is not a rating on the scale of this file.',
    "invalid_pair": '"{value}" is not two values in the form {example}.',
    "invalid_pest_name": 'The pest name "{value}" must have 2 to 80 characters.',
    "columns_disagree": 'Two columns for {field} disagree: "{value}" and "{otherValue}".',
    "missing_crop": "The row names no crop.",
    "missing_pest": "The row names or rates no pest.",
    "missing_kind": 'Nothing says whether the new pest "{value}" is an insect or a disease.',
    "missing_product": "The row names no product.",
    "missing_ingredient": "The row has a rating, group or EIQ and no active ingredient.",
    "kind_mismatch": 'The catalog has "{value}" as the other kind of pest.',
    "id_mismatch": 'The id belongs to "{name}", which this row does not describe. Clear the id '
    "cells of a copied row.",
    "conflicting_intervals": 'Rows {rows} give "{name}" one rate and different values for '
    "{field}: {values}. Make them agree, or give each its own rate.",
    "conflicting_rows": 'Rows {rows} give "{name}" different values for {field}: {values}.',
}

NOTICE_MESSAGES = {
    "no_ingredient_column": "The file has no active ingredient column. Ratings and groups belong "
    "to ingredients, so they are read only for products whose ingredient the catalog has.",
    "no_interval_column": "No column is taken for {field}. New products will have none.",
    "wide_shape": "The file has the wide shape, with a rating column for each of: {headers}.",
    "ignored_columns": "These columns are not imported: {headers}.",
    "combined_columns": "The columns {headers} are all read as {field}. A row in which they "
    "disagree is left out.",
    "lowest_rating": "The columns {headers} all rate one pest. The lowest rating is taken.",
    "converted_ratings": "Ratings are converted to 0-4, never upward: {mapping}.",
    "assumed_scale": "The file states no rating scale and has no 5, so 0-4 is assumed. If the "
    'scale is 0-5, add "(0-5)" to the header.',
    "hidden_rows": "Hidden rows are read too: {rows}.",
    "other_sheets": 'Only the sheet "{sheet}" is read. The others are: {sheets}.',
    "text_row": '"{value}" is taken for a heading, a total or a footnote and is not imported.',
    "name_list": '"{value}" is taken for one name. If it lists several, give each its own row.',
    "mixture_values": 'The rating or EIQ of the mixture "{value}" is not stored, because the '
    "catalog rates its ingredients separately.",
    "replace_suspended": "Nothing is removed while rows are left out.",
}

FIELD_LABELS = {"phi": "PHI", "rei": "REI", "rateText": "the rate", "fieldEIQ": "Field EIQ"}

MESSAGES: dict[Severity, dict[str, str]] = {
    "file": FILE_MESSAGES,
    "row": ROW_MESSAGES,
    "notice": NOTICE_MESSAGES,
}


class ColumnLabel(NamedTuple):
    column_index: int
    header: str


class RowError(Exception):
    """The row cannot be imported. `column_field` locates the cause if the raiser knows it."""

    def __init__(
        self, code: str, column_field: ColumnField | None = None, **values: str | int
    ) -> None:
        super().__init__(code)
        self.code = code
        self.column_field = column_field
        self.values = values


def shorten_text(text: str) -> str:
    return text if len(text) <= MAX_VALUE_LENGTH else f"{text[:MAX_VALUE_LENGTH]}…"


def format_list(items: Iterable[object]) -> str:
    """Join the first `MAX_LISTED_ITEMS` of `items`, and mark an omission."""
    texts = [str(item) for item in islice(items, MAX_LISTED_ITEMS + 1)]
    return ", ".join(texts[:MAX_LISTED_ITEMS] + ["…"] * (len(texts) > MAX_LISTED_ITEMS))


def create_problem(
    code: str, row: int | None = None, column: ColumnLabel | None = None, /, **values: str | int
) -> Problem:
    severity = next(severity for severity, messages in MESSAGES.items() if code in messages)
    values = {
        name: shorten_text(value) if isinstance(value, str) else value
        for name, value in values.items()
    }
    letter = get_column_letter(column.column_index + 1) if column else None
    location = f"Row {row}" if row else ""
    if location and column:
        location += f", column {letter} ({column.header})"
    field = str(values.get("field"))
    message = MESSAGES[severity][code].format(**values | {"field": FIELD_LABELS.get(field, field)})
    return Problem(
        code=code,
        severity=severity,
        row=row,
        column=letter,
        header=column.header if column else None,
        values=values,
        message=f"{location}: {message}" if location else message,
    )
