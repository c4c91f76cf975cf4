"""`check-spreadsheet`: a dry run on an empty catalog with the suggested mapping."""

import json
import sys
from argparse import ArgumentParser, Namespace
from pathlib import Path
from typing import get_args

from petalfall.bundles.schemas import PestKind
from petalfall.errors import DomainError
from petalfall.spreadsheets.importer import preview_import
from petalfall.spreadsheets.matching.change_set import apply_changes
from petalfall.spreadsheets.problems import create_problem, format_list
from petalfall.spreadsheets.reading.grid import MAX_FILE_BYTES
from petalfall.spreadsheets.schemas import ImportOptions, Problem, Question, RowChange


def describe_question(question: Question) -> list[Problem]:
    """An empty catalog has nothing to match, so every question is about conflicting values."""
    values = {
        "name": ", ".join(filter(None, [question.name, question.context])),
        "field": question.field,
        "rows": format_list(question.rows),
        "values": format_list(choice.label for choice in question.choices),
    }
    return [create_problem("conflicting_rows", row, None, **values) for row in question.rows]


def check_spreadsheet(
    content: bytes, options: ImportOptions
) -> tuple[list[RowChange], list[Problem]]:
    try:
        preview = preview_import(content, {}, options)
    except DomainError as error:
        return [], [Problem(code=error.body.code, severity="file", message=error.body.message)]
    conflicts = [problem for item in preview.questions for problem in describe_question(item)]
    return preview.changes, sorted(preview.problems + conflicts, key=lambda item: item.row or 0)


def run_check_spreadsheet(arguments: Namespace) -> int:
    with arguments.file.open("rb") as file:
        content = file.read(MAX_FILE_BYTES + 1)
    options = ImportOptions(
        sheet=arguments.sheet, crop=arguments.crop, pest=arguments.pest, kind=arguments.kind
    )
    changes, problems = check_spreadsheet(content, options)
    report = {
        "bundle": apply_changes({}, changes) | {"pestContents": [], "galleryImages": []},
        "problems": [problem.model_dump() for problem in problems],
    }
    print(json.dumps(report, indent=2))
    blockers = [problem for problem in problems if problem.severity == "file"]
    for problem in blockers:
        print(f"error: {problem.message}", file=sys.stderr)
    return 1 if blockers else 0


def configure_parser(parser: ArgumentParser) -> None:
    parser.add_argument("file", type=Path, metavar="FILE", help="a CSV or XLSX file")
    parser.add_argument("--crop", metavar="NAME", help="for a file without a crop column")
    parser.add_argument("--pest", metavar="NAME", help="for a file without a pest column")
    parser.add_argument("--kind", choices=get_args(PestKind), help="for one without a kind column")
    parser.add_argument("--sheet", metavar="NAME", help="default: the first sheet with a header")
    parser.set_defaults(run=run_check_spreadsheet)
