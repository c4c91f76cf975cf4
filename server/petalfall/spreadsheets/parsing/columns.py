"""Suggests a field for each column, and applies the editor's corrections."""

import re
from collections import defaultdict
from dataclasses import dataclass, replace

from petalfall.spreadsheets.parsing.cells import HEADER_RATE_BASIS, KINDS
from petalfall.spreadsheets.parsing.headers import CROP_NAMES, get_header_words, match_header
from petalfall.spreadsheets.parsing.pairs import PAIRED_FIELDS
from petalfall.spreadsheets.parsing.ratings import UNRATED_TEXTS, is_rating, normalize_rating
from petalfall.spreadsheets.parsing.table import Table
from petalfall.spreadsheets.problems import ColumnLabel, create_problem, format_list
from petalfall.spreadsheets.schemas import ColumnField, Problem
from petalfall.spreadsheets.text import strip_footnote_marks

MAX_SAMPLE_VALUES = 50
MIN_RATING_SHARE = 0.6

# Choosing the wrong column for one of these would give a grower wrong directions.
DIRECTION_FIELDS = ("phi", "rei", "rateText")
LETTER = re.compile(r"[^\W\d_]")
LIFE_STAGES = re.compile(r"\b(nymphs?|adults?|larvae?|larval|eggs?|crawlers?|immatures?|overall)\b")
# Words of the columns that hold rating-like values and do not name a pest.
NON_PEST_WORDS = re.compile(
    r"\b(qty|quantity|count|number|no|row|page|order|rank|year|days?|hours?|interval|max|min|size"
    r"|costs?|prices?|risk|resistance|rainfast\w*|residual|persistence|longevity|systemic|safety"
    r"|phytotox\w*|toxicity|predat\w+|parasit\w+|beneficials?|enemies|notes?|comments?|units?"
    r"|restrictions?|stock|class|id|unnamed|column|index|applications?|sprays?|protectant"
    r"|curative|eradicant|phi|rei|lady ?(beetles?|bugs?)|lacewings?|syrphids?|spiders|earthworms?"
    r"|fish|birds)\b"
)
RATING_WORDS = re.compile(
    r"\(\d ?\W ?\d\)|\b(probable |relative )?(efficacy|effectiveness|effect|ratings?)\b"
    r"( (on|against|for|vs\.?)(?= ))?",
    re.IGNORECASE,
)


@dataclass
class Column:
    index: int
    header: str
    # The first distinct values.
    values: list[str]
    field: ColumnField | None = None
    qualifier: str = ""
    # Which value of each cell is meant, if the cells hold two.
    part_index: int | None = None

    @property
    def label(self) -> ColumnLabel:
        return ColumnLabel(self.index, self.header)

    @property
    def pest_name(self) -> str:
        name = RATING_WORDS.sub("", strip_footnote_marks(self.header)).strip(" :-_/")
        return name[1:-1] if name.startswith("(") and name.endswith(")") else name


def format_headers(columns: list[Column]) -> str:
    return format_list(f'"{column.header or column.index + 1}"' for column in columns)


def group_columns(columns: list[Column]) -> dict[ColumnField, list[Column]]:
    columns_by_field = defaultdict(list)
    for column in columns:
        if column.field:
            columns_by_field[column.field].append(column)
    return dict(columns_by_field)


def expand_pairs(columns: list[Column]) -> list[Column]:
    """Replace each column that holds two fields with one column for each."""
    expanded_columns = []
    for column in columns:
        expanded_columns += [
            replace(column, field=field, part_index=index)
            for index, field in enumerate(PAIRED_FIELDS.get(column.field, ()))
        ] or [column]
    return expanded_columns


def create_columns(table: Table) -> list[Column]:
    values: dict[int, dict[str, None]] = defaultdict(dict)
    for row in table.data_rows:
        for index, cell in enumerate(row.cells):
            if cell and len(values[index]) < MAX_SAMPLE_VALUES:
                values[index][cell] = None
    headers = {index: header for index, header in enumerate(table.headers) if header}
    return [
        Column(index, headers.get(index, ""), list(values[index]))
        for index in sorted({*headers, *values})
    ]


def apply_header_match(column: Column, previous_field: ColumnField | None) -> None:
    words = get_header_words(column.header)
    if match := match_header(column.header):
        column.field, column.qualifier = match
    elif words in ("unit", "units") and previous_field == "rateText":
        column.field = "rateUnit"
    elif CROP_NAMES.fullmatch(words) and previous_field in DIRECTION_FIELDS:
        # In CSV, a header that spans several crops stands above the first one only.
        column.field, column.qualifier = previous_field, words
    # "Type" and "Category" often hold something other than the kind of pest.
    is_other_type = column.field == "kind" and "kind" not in words
    if is_other_type and not any(value.casefold() in KINDS for value in column.values):
        column.field = None
    # "% a.i." and "Product no." hold numbers, not names.
    is_name = column.field in ("product", "ingredient", "crop", "pest")
    if is_name and column.values and not any(map(LETTER.search, column.values)):
        column.field = None
    if column.field == "efficacy" and NON_PEST_WORDS.search(column.qualifier):
        column.field = None


def is_pest_rating_column(column: Column) -> bool:
    words = get_header_words(column.header)
    if not words or NON_PEST_WORDS.search(words) or LIFE_STAGES.fullmatch(words):
        return False
    if CROP_NAMES.fullmatch(words):
        return False
    if column.field == "efficacy":
        return bool(LIFE_STAGES.sub("", column.qualifier).strip())
    # A pest's name may contain a field's word, as in "Scale insects".
    if column.field is not None and not (column.field == "pest" and column.qualifier):
        return False
    values = [value for value in column.values if normalize_rating(value) not in UNRATED_TEXTS]
    return bool(values) and sum(map(is_rating, values)) >= MIN_RATING_SHARE * len(values)


def detect_wide_shape(columns: list[Column]) -> None:
    if any(column.field in ("pest", "efficacy") and not column.qualifier for column in columns):
        return
    rating_columns = list(filter(is_pest_rating_column, columns))
    if len(rating_columns) == 1:
        # One column of small numbers is weak evidence, and "Efficacy on X" needs no wide shape.
        column = rating_columns[0]
        if column.field == "efficacy" or all(value[0].isdigit() for value in column.values):
            return
    for column in rating_columns:
        column.field = "pestRating"
    for column in columns:
        if rating_columns and column.field in ("pest", "efficacy"):
            column.field = None


def resolve_rivals(field: ColumnField, rivals: list[Column]) -> list[Column]:
    """Unmap the weaker matches for `field`. Return the columns that the editor must decide on."""
    if field in ("pestRating", "efficacy"):
        return []
    plain_columns = [column for column in rivals if not column.qualifier]
    if field == "rateText":
        # The rate per acre wins over one per 100 gallons.
        per_acre = [item for item in plain_columns if not HEADER_RATE_BASIS.search(item.header)]
        plain_columns = per_acre or plain_columns
    is_undecidable = field in DIRECTION_FIELDS and (
        not plain_columns or (field != "rateText" and len(plain_columns) < len(rivals))
    )
    kept_indexes = [] if is_undecidable else [item.index for item in plain_columns or rivals[:1]]
    for column in rivals:
        if column.index not in kept_indexes:
            column.field = None
    return rivals if is_undecidable else []


def map_columns(
    table: Table, corrections: dict[int, ColumnField | None]
) -> tuple[list[Column], list[Problem]]:
    columns = create_columns(table)
    previous_field = None
    for column in columns:
        apply_header_match(column, previous_field)
        previous_field = column.field
    if not any(column.field == "product" for column in columns):
        for column in columns:
            column.field = "product" if column.field == "formulation" else column.field
    detect_wide_shape(columns)

    problems = []
    for field, rivals in group_columns(columns).items():
        undecided = resolve_rivals(field, rivals) if len(rivals) > 1 else []
        if undecided and not any(column.index in corrections for column in undecided):
            problems.append(
                create_problem("competing_columns", headers=format_headers(undecided), field=field)
            )
    for column in columns:
        column.field = corrections.get(column.index, column.field)
    return columns, problems
