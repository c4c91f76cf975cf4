"""One of everything that the server stores."""

import hashlib

from tests.support.api import publish_bundle, save_draft
from tests.support.bundles import create_bundle, create_illustrated_bundle
from tests.support.media import create_audio, create_jpeg

CONTENT_PATHS = [
    "/manifest",
    "/bundle/1",
    "/bundle/2",
    "/versions",
    "/media/rot.jpg",
    "/media/rot.jpg?size=display",
    "/media/rot.jpg?size=thumbnail",
    "/media/clip.mp3",
    "/drafts/spring",
]


def store_content(editor):
    publish_bundle(editor, create_bundle())
    bundle = create_illustrated_bundle(version=2, releaseNotes="Adds a photo.")
    publish_bundle(editor, bundle, {"rot.jpg": create_jpeg()})
    editor.put("/media/clip.mp3", content=create_audio())
    save_draft(editor, mediaKeys=["clip.mp3"])


def read_checksums(editor):
    return {
        path: hashlib.sha256(editor.get(path).raise_for_status().content).hexdigest()
        for path in CONTENT_PATHS
    }
