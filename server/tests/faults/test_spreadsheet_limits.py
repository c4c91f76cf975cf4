"""A workbook that expands hugely is refused in bounded memory, on a real server process."""

import base64

import pytest

from petalfall.limits import MEBIBYTE
from tests.spreadsheets.workbooks import append_sheet_rows
from tests.support.process import track_memory_growth


@pytest.mark.parametrize(
    ("text_megabytes", "limit"), [(90, MEBIBYTE), (110, 100 * MEBIBYTE)], ids=["cell", "archive"]
)
def test_expanding_workbook_is_refused(server, text_megabytes, limit):
    text = b"a" * text_megabytes * MEBIBYTE
    content = append_sheet_rows(b'<row><c t="inlineStr"><is><t>%s</t></is></c></row>' % text)
    body = {"contentBase64": base64.b64encode(content).decode(), "bundle": {}}
    with track_memory_growth(server.process) as get_growth:
        response = server.editor.post("/imports", json=body)
    assert (response.status_code, response.json()["limit"]) == (413, limit)
    assert get_growth() < 50 * MEBIBYTE
