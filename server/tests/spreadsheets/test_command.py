import json

import pytest

from petalfall.cli import main

CHOICES = ["--crop", "Grape", "--pest", "Leafhopper", "--kind", "insect"]


@pytest.fixture
def check_spreadsheet(tmp_path, capsys):
    def run_command(content, *arguments):
        path = tmp_path / "table.csv"
        path.write_bytes(content)
        exit_status = main(["check-spreadsheet", str(path), *arguments])
        return exit_status, json.loads(capsys.readouterr().out)

    return run_command


def test_prints_the_resulting_tables(check_spreadsheet):
    exit_status, report = check_spreadsheet(b"Product,REI,PHI\nAlpha,336 hr,7 d\n", *CHOICES)
    (product,) = report["bundle"]["tradeProducts"]
    assert (exit_status, product["reiHours"], product["phiDays"]) == (0, 336, 7)


def test_names_the_row_column_and_cause_of_a_problem(check_spreadsheet):
    _, report = check_spreadsheet(b"Product,Rate\nAlpha,3-Jun\n", *CHOICES)
    assert report["problems"][-1]["message"].startswith('Row 2, column B (Rate): "3-Jun" is a date')


def test_reports_a_question_as_a_problem_of_its_rows(check_spreadsheet):
    _, report = check_spreadsheet(b"Product,AI,Group\nA,x,1A\nB,x,3A\n", *CHOICES)
    rows = [item["row"] for item in report["problems"] if item["code"] == "conflicting_rows"]
    assert rows == [2, 3]


def test_fails_with_a_report_for_an_undecodable_file(check_spreadsheet):
    exit_status, report = check_spreadsheet(b"\xff\xfeP\x00")
    assert (exit_status, report["problems"][0]["code"]) == (1, "undecodable_file")
