import base64
import json
import re
from pathlib import Path

import pytest

from petalfall.spreadsheets.problems import MESSAGES
from tests.support.bundles import create_bundle

APP_TEXT_PATH = Path(__file__).parents[3] / "src/i18n/locales/en/editor/spreadsheets.json"
CSV = b"Crop,Pest,Product,PHI\nPeach,Brown rot,Captan 80 WDG,3\n"


def create_body(content, **fields):
    return {
        "contentBase64": base64.b64encode(content).decode(),
        "bundle": create_bundle(),
        **fields,
    }


@pytest.mark.parametrize("path", ["/imports/layout", "/imports", "/exports"])
def test_requires_an_editor(client, path):
    assert client.post(path, json={}).status_code == 401


def test_returns_the_layout_with_the_corrections(editor):
    body = create_body(CSV, options={"columns": {"3": "rei"}})
    columns = editor.post("/imports/layout", json=body).json()["columns"]
    assert [column["field"] for column in columns] == ["crop", "pest", "product", "rei"]


def test_returns_the_changes_to_the_sent_bundle(editor):
    product = create_bundle()["tradeProducts"][0]
    assert editor.post("/imports", json=create_body(CSV)).json()["changes"] == [
        {"table": "tradeProducts", "before": product, "after": product | {"phiDays": 3}}
    ]


def test_accepts_a_draft_that_cannot_be_published_yet(editor):
    bundle = create_bundle(pestContents=[{"pestId": "rot", "overview": ""}], activeIngredients=[])
    assert editor.post("/imports", json=create_body(CSV, bundle=bundle)).status_code == 200


@pytest.mark.parametrize(
    ("content", "status", "code"),
    [(b"\xff\xfe", 422, "undecodable_file"), (b"x" * (10 * 2**20 + 1), 413, "file_too_large")],
    ids=["undecodable", "large"],
)
def test_refuses_an_unusable_file(editor, content, status, code):
    response = editor.post("/imports", json=create_body(content))
    assert (response.status_code, response.json()["code"]) == (status, code)


def test_exports_a_named_file(editor):
    body = {"bundle": create_bundle(), "cropId": "peach", "format": "csv"}
    file = editor.post("/exports", json=body).json()
    assert (file["fileName"], file["rowCount"]) == ("petalfall-peach.csv", 1)
    assert b"Captan 80 WDG" in base64.b64decode(file["contentBase64"])


def test_refuses_to_export_an_unknown_crop(editor):
    body = {"bundle": create_bundle(), "cropId": "fig", "format": "csv"}
    assert editor.post("/exports", json=body).json()["code"] == "unknown_crop"


def test_the_app_words_every_problem_with_the_same_values():
    texts = json.loads(APP_TEXT_PATH.read_text(encoding="utf-8"))["problems"]
    messages = {code: text for table in MESSAGES.values() for code, text in table.items()}

    def get_value_names(templates):
        return {code: set(re.findall(r"{(\w+)}", text)) for code, text in templates.items()}

    assert get_value_names(texts) == get_value_names(messages)
