"""Requests and assertions that many tests share."""

import hashlib
import json

from tests.support.media import decode_image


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


def get_verified_bundle(client):
    """Return the latest bundle, after checking its checksum and that its images are served."""
    manifest = client.get("/manifest").json()
    response = client.get(f"/bundle/{manifest['version']}")
    assert hashlib.sha256(response.content).hexdigest() == manifest["checksum"]
    for image in response.json()["galleryImages"]:
        decode_image(client.get(f"/media/{image['key']}?size=thumbnail")).load()
    return response.json()
