import signal

import httpx
import pytest

from tests.support.api import get_verified_bundle, publish_bundle
from tests.support.bundles import create_bundle, create_illustrated_bundle
from tests.support.media import create_jpeg
from tests.support.process import start_server
from tests.support.settings import open_editor


@pytest.mark.parametrize(
    ("step", "is_stored"),
    [("stage_variants", False), ("install_staged", False), ("flush", False), ("commit", True)],
)
def test_sigkill_during_a_publish_leaves_the_version_whole_or_absent(settings, step, is_stored):
    request = (create_illustrated_bundle(version=2), {"rot.jpg": create_jpeg()})
    with open_editor(settings) as editor:
        publish_bundle(editor, create_bundle())

    with start_server(settings, ("-m", "tests.faults.crashing_server"), CRASH_STEP=step) as server:
        with pytest.raises(httpx.TransportError):
            publish_bundle(server.editor, *request)
        assert server.process.wait() == -signal.SIGKILL

    with open_editor(settings) as editor:
        assert get_verified_bundle(editor)["version"] == (2 if is_stored else 1)
        assert editor.get("/media/rot.jpg").status_code == (200 if is_stored else 404)
        assert list((settings.media_directory / "staging").iterdir()) == []
        assert publish_bundle(editor, *request).status_code == (409 if is_stored else 201)
        assert get_verified_bundle(editor)["version"] == 2
