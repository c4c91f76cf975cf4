import asyncio
import json
from collections import Counter
from concurrent.futures import ThreadPoolExecutor

import pytest
from websockets.asyncio.client import connect

from petalfall.auth.throttle import MAX_FAILURE_COUNT
from petalfall.limits import MEBIBYTE
from petalfall.operations.serve import raise_open_file_limit
from tests.support.api import get_verified_bundle, publish_bundle
from tests.support.bundles import create_bundle, create_illustrated_bundle
from tests.support.media import create_jpeg
from tests.support.process import TIMEOUT_SECONDS, track_memory_growth

SOCKET_COUNT = 2000


def get_next_version(server):
    return len(server.editor.get("/versions").json()) + 1


@pytest.mark.parametrize("publisher_count", [2, 10])
def test_one_of_several_racing_publishes_wins(server, publisher_count):
    version = get_next_version(server)
    keys = [f"race-{version}-{index}.jpg" for index in range(publisher_count)]

    def publish_image(key):
        bundle = create_illustrated_bundle(key, version=version)
        return publish_bundle(server.editor, bundle, {key: create_jpeg()}).status_code

    with ThreadPoolExecutor(publisher_count) as pool:
        statuses = list(pool.map(publish_image, keys))

    assert Counter(statuses) == {201: 1, 409: publisher_count - 1}
    winning_key = keys.pop(statuses.index(201))
    assert get_verified_bundle(server.reader)["galleryImages"][0]["key"] == winning_key
    assert [server.reader.get(f"/media/{key}").status_code for key in keys] == [404] * len(keys)


def test_two_thousand_idle_sockets_fit_in_memory_and_all_hear_of_a_publish(server):
    raise_open_file_limit()
    url = f"{server.url.replace('http', 'ws')}/updates"
    bundle = create_bundle(version=get_next_version(server))

    async def listen_and_publish():
        sockets = [
            await connect(url, proxy=None, open_timeout=TIMEOUT_SECONDS, ping_interval=None)
            for _ in range(SOCKET_COUNT)
        ]
        try:
            manifest = publish_bundle(server.editor, bundle).json()
            async with asyncio.timeout(TIMEOUT_SECONDS):
                messages = [json.loads(await socket.recv()) for socket in sockets]
            assert messages == [manifest] * SOCKET_COUNT
        finally:
            await asyncio.gather(*(socket.close() for socket in sockets))

    with track_memory_growth(server.process) as get_growth:
        asyncio.run(listen_and_publish())
    assert get_growth() < 200 * MEBIBYTE


def test_passphrase_flood_is_throttled_while_readers_and_other_editors_continue(server):
    publish_bundle(server.editor, create_bundle(version=get_next_version(server)))
    # The server trusts a proxy on loopback, so the header gives the flood its own address.
    headers = {"X-Editor-Passphrase": "wrong passphrase", "X-Forwarded-For": "192.0.2.1"}

    def guess_passphrase(_):
        return server.reader.post("/sessions", headers=headers).status_code

    with ThreadPoolExecutor(20) as pool:
        flood_statuses = pool.map(guess_passphrase, range(300))
        reader_statuses = {server.reader.get("/manifest").status_code for _ in range(50)}

    assert Counter(flood_statuses) == {401: MAX_FAILURE_COUNT, 429: 300 - MAX_FAILURE_COUNT}
    assert reader_statuses == {200}
    assert server.editor.post("/sessions").status_code == 201
