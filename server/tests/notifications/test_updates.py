from petalfall.notifications.broadcaster import Broadcaster
from tests.support.api import publish_bundle
from tests.support.bundles import create_bundle


def test_socket_gets_the_manifest_after_each_publish(client, editor):
    with client.websocket_connect("/updates") as socket:
        for version in (1, 2):
            manifest = publish_bundle(editor, create_bundle(version=version)).json()
            assert socket.receive_json() == manifest


def test_refused_publish_sends_nothing(client, editor):
    with client.websocket_connect("/updates") as socket:
        publish_bundle(editor, create_bundle(version=9))
        publish_bundle(editor, create_bundle())
        assert socket.receive_json()["version"] == 1


def test_message_from_a_client_is_ignored(client, editor):
    with client.websocket_connect("/updates") as socket:
        socket.send_text("ping")
        publish_bundle(editor, create_bundle())
        assert socket.receive_json()["version"] == 1


def test_slow_subscriber_keeps_only_the_newest_message():
    broadcaster = Broadcaster()
    with broadcaster.subscribe() as queue:
        broadcaster.broadcast_message("old")
        broadcaster.broadcast_message("new")
        assert (queue.get_nowait(), queue.empty()) == ("new", True)


def test_closed_subscription_gets_no_message():
    broadcaster = Broadcaster()
    with broadcaster.subscribe() as queue:
        pass
    broadcaster.broadcast_message("late")
    assert queue.empty()
