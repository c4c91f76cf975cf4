"""Requests and assertions that many tests share."""

import json


def publish_bundle(client, bundle, media=None, **request_options):
    """POST `bundle`, a dictionary or bytes, with `media`, a dictionary of content by key."""
    body = bundle if isinstance(bundle, bytes) else json.dumps(bundle).encode()
    files = [("bundle", ("bundle.json", body))]
    files += [("media", upload) for upload in (media or {}).items()]
    return client.post("/publish", files=files, **request_options)


def save_draft(client, draft_id="spring", **overrides):
    body = {"name": "Spring", "content": {"changes": []}, "mediaKeys": [], "baseRevision": 0}
    return client.put(f"/drafts/{draft_id}", json=body | overrides)


def get_error(response):
    return response.status_code, response.json().get("code")


def get_only_issue(response):
    assert response.status_code == 422, response.text
    (issue,) = response.json()["issues"]
    return issue


def list_media_files(settings):
    """Return the stored and staged files."""
    return sorted(settings.media_directory.glob("*/*/*"))
