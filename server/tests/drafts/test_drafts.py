from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.api import get_error, get_only_issue, save_draft
from tests.support.media import create_jpeg


def test_saved_draft_opens_with_its_content_and_media(editor):
    editor.put("/media/rot.jpg", content=create_jpeg())
    content = {"changes": [{"before": None, "after": {"phiDays": 7, "note": "día\0"}}]}
    summary = save_draft(editor, content=content, mediaKeys=["rot.jpg"]).json()
    expected = summary | {"content": content, "mediaKeys": ["rot.jpg"]}
    assert editor.get("/drafts/spring").json() == expected


def test_list_has_the_summaries_without_content(editor):
    summary = save_draft(editor).json()
    assert editor.get("/drafts").json() == [summary]
    assert set(summary) == {"id", "name", "revision", "savedAt"}


def test_save_advances_the_revision(editor):
    save_draft(editor)
    assert save_draft(editor, content="second", baseRevision=1).json()["revision"] == 2


@pytest.mark.parametrize("base_revision", [0, 1, 3])
def test_stale_save_cannot_overwrite_a_newer_one(editor, base_revision):
    save_draft(editor)
    save_draft(editor, content="newer", baseRevision=1)
    response = save_draft(editor, content="stale", baseRevision=base_revision)
    assert get_error(response) == (409, "draft_conflict")
    assert response.json()["revision"] == 2
    assert editor.get("/drafts/spring").json()["content"] == "newer"


def test_retry_after_a_lost_reply_succeeds_without_a_new_revision(editor):
    assert save_draft(editor).json() == save_draft(editor).json()


def test_one_of_several_racing_saves_wins(editor):
    save_draft(editor)
    with ThreadPoolExecutor(8) as pool:
        responses = pool.map(lambda n: save_draft(editor, content=n, baseRevision=1), range(8))
    assert sorted(response.status_code for response in responses) == [200] + [409] * 7


def test_draft_with_media_that_the_server_lacks_is_refused(editor):
    issue = get_only_issue(save_draft(editor, mediaKeys=["absent.jpg"]))
    assert (issue["code"], issue["mediaKey"]) == ("missing_media", "absent.jpg")


@pytest.mark.parametrize("name", ["", "a\0", "x" * 201])
def test_invalid_name_is_refused(editor, name):
    assert get_only_issue(save_draft(editor, name=name))["field"] == "body.name"


@pytest.mark.parametrize(
    "content", ["NaN", '"\\ud800"', '{"\\ud800": 1}', "[" * 500 + "]" * 500], ids=lambda c: c[:12]
)
def test_content_that_cannot_be_returned_is_refused(editor, content):
    body = f'{{"name": "a", "mediaKeys": [], "baseRevision": 0, "content": {content}}}'
    response = editor.put("/drafts/a", content=body, headers={"Content-Type": "application/json"})
    assert get_error(response) == (422, "invalid_request")


def test_deleted_draft_is_gone(editor):
    save_draft(editor)
    assert editor.delete("/drafts/spring?revision=1").status_code == 204
    assert get_error(editor.get("/drafts/spring")) == (404, "draft_not_found")


def test_stale_delete_keeps_the_draft(editor):
    save_draft(editor)
    save_draft(editor, content="newer", baseRevision=1)
    assert get_error(editor.delete("/drafts/spring?revision=1")) == (409, "draft_conflict")
    assert editor.get("/drafts/spring").status_code == 200


def test_save_over_a_deleted_draft_reports_revision_zero(editor):
    assert save_draft(editor, baseRevision=4).json()["revision"] == 0
