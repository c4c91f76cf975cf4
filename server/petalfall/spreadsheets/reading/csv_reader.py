"""Reads delimited UTF-8 text."""

import csv
import io
import re
from collections.abc import Callable, Iterator
from contextlib import suppress
from functools import cache
from itertools import islice

from petalfall.errors import InvalidInputError, Issue
from petalfall.spreadsheets.reading.grid import (
    MAX_CELLS,
    MAX_COLUMNS,
    MAX_LEADING_ROWS,
    Grid,
    GridRow,
    check_limit,
    check_row_count,
)
from petalfall.spreadsheets.text import clean_text

DELIMITERS = ",;\t|"
SAMPLE_LENGTH = 64 * 1024
# The apostrophe with which an export keeps a cell from becoming a formula or a date.
TEXT_PREFIX = re.compile(r"^'(?=[-=+@'\d])")


def decode_text(content: bytes) -> str:
    with suppress(UnicodeDecodeError):
        text = content.decode("utf-8-sig")
        if "\0" not in text:
            return text
    raise InvalidInputError(
        "undecodable_file",
        "The file is neither UTF-8 text nor an XLSX workbook. In Excel, choose Save As and then "
        '"CSV UTF-8" or "Excel Workbook (.xlsx)".',
    )


def split_records(text: str, delimiter: str, *, strict: bool) -> Iterator[list[str]]:
    return csv.reader(
        io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=strict
    )


def choose_delimiter(text: str, score_header: Callable[[list[str]], int]) -> str:
    """Return the delimiter that yields the best header row, or else the most cells."""

    def score_delimiter(delimiter: str) -> tuple[int, int]:
        records = split_records(text[:SAMPLE_LENGTH], delimiter, strict=False)
        sample = list(islice(filter(any, records), MAX_LEADING_ROWS))
        return max(map(score_header, sample), default=0), sum(map(len, sample))

    return max(DELIMITERS, key=score_delimiter)


def read_csv(content: bytes, score_header: Callable[[list[str]], int]) -> Grid:
    text = decode_text(content)
    delimiter = choose_delimiter(text, score_header)
    rows: list[GridRow] = []
    number = cell_count = 0
    # Equal cells then share one string.
    clean_cell = cache(lambda cell: TEXT_PREFIX.sub("", clean_text(cell)))
    try:
        for number, record in enumerate(split_records(text, delimiter, strict=True), start=1):
            if not any(record):
                continue
            check_limit(len(record), MAX_COLUMNS, "columns")
            cell_count += len(record)
            check_limit(cell_count, MAX_CELLS, "cells")
            cells = list(map(clean_cell, record))
            if any(cells):
                rows.append(GridRow(number, cells))
                check_row_count(len(rows))
    except csv.Error as error:
        message = f"Row {number + 1} has a misplaced quotation mark or an oversized cell ({error})."
        issue = Issue(code="malformed_csv", message=message, row_index=number)
        raise InvalidInputError(issue.code, message, issues=[issue]) from error
    return Grid(rows, delimiter=delimiter)
