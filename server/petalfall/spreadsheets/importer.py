"""Runs an import: read, parse, match, and derive the changes. Nothing is stored."""

import gc
from collections.abc import Iterator
from contextlib import contextmanager

from petalfall.spreadsheets.catalog import Catalog
from petalfall.spreadsheets.matching.changes import ChangeBuilder
from petalfall.spreadsheets.matching.conflicts import ConflictFinder
from petalfall.spreadsheets.matching.context import MatchContext
from petalfall.spreadsheets.matching.statements import RowMatcher
from petalfall.spreadsheets.parsing.entries import EntryParser
from petalfall.spreadsheets.parsing.layout import Layout
from petalfall.spreadsheets.problems import create_problem
from petalfall.spreadsheets.reading.files import read_grid
from petalfall.spreadsheets.schemas import CropSummary, ImportOptions, ImportPreview, Tables


@contextmanager
def pause_garbage_collection() -> Iterator[None]:
    """An import's objects all live until it ends, so collections would only rescan them."""
    gc.disable()
    try:
        yield
    finally:
        gc.enable()


def read_layout(content: bytes, options: ImportOptions) -> Layout:
    return Layout(read_grid(content, options.sheet), options)


@pause_garbage_collection()
def preview_import(content: bytes, tables: Tables, options: ImportOptions) -> ImportPreview:
    layout = read_layout(content, options)
    problems = layout.list_problems()
    parser = EntryParser(layout)
    is_blocked = any(problem.severity == "file" for problem in problems)
    entries = [] if is_blocked else parser.parse_entries()

    context = MatchContext(Catalog(tables), entries, options)
    matcher = RowMatcher(context, layout, entries)
    conflict_finder = ConflictFinder(context, layout)
    rows = conflict_finder.remove_conflicts(matcher.match_rows())
    row_problems = [*parser.problems, *matcher.problems, *conflict_finder.problems]

    crops = {row.crop["id"]: row.crop for row in rows if not context.is_new("crop", row.crop)}
    replaced_crop_ids = crops.keys() & options.replace_crop_ids
    # A row that is left out must not count as absent.
    if replaced_crop_ids and len(rows) < layout.row_count:
        problems.append(create_problem("replace_suspended"))
        replaced_crop_ids = set()
    changes = ChangeBuilder(context, layout, replaced_crop_ids).build_changes(rows)

    return ImportPreview(
        row_count=layout.row_count,
        imported_row_count=len(rows),
        crops=[CropSummary(id=crop["id"], name=crop["name"]) for crop in crops.values()],
        changes=changes.list_changes(),
        questions=list(context.questions.values()),
        problems=problems + sorted(row_problems, key=lambda problem: problem.row or 0),
    )
