import resource
from contextlib import contextmanager

import pytest
from sqlalchemy import event
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from tests.support.api import (
    get_error,
    get_verified_bundle,
    list_media_files,
    publish_bundle,
    save_draft,
)
from tests.support.bundles import create_bundle, create_illustrated_bundle
from tests.support.media import create_jpeg, create_noise_jpeg

SECOND_BUNDLE = create_illustrated_bundle(version=2)
POSTGRESQL_DISK_FULL = """
    CREATE FUNCTION fail() RETURNS trigger LANGUAGE plpgsql AS 'BEGIN RAISE disk_full; END';
    CREATE TRIGGER fail AFTER INSERT ON bundle_versions EXECUTE FUNCTION fail();
    CREATE TRIGGER fail AFTER UPDATE ON drafts EXECUTE FUNCTION fail();
"""


@contextmanager
def fill_disk():
    """Make the kernel refuse every write past the first 8 KiB of a file."""
    original_limits = resource.getrlimit(resource.RLIMIT_FSIZE)
    resource.setrlimit(resource.RLIMIT_FSIZE, (8192, original_limits[1]))
    try:
        yield
    finally:
        resource.setrlimit(resource.RLIMIT_FSIZE, original_limits)


@contextmanager
def fill_database_disk(client):
    engine = client.app.state.services.engine
    if engine.dialect.name == "sqlite":
        with fill_disk():
            yield
        return
    with engine.begin() as connection:
        connection.exec_driver_sql(POSTGRESQL_DISK_FULL)
    yield
    with engine.begin() as connection:
        connection.exec_driver_sql("DROP FUNCTION fail CASCADE")


@pytest.fixture(autouse=True)
def _publish_first_version(editor):
    publish_bundle(editor, create_bundle())


def check_refused_and_recovered(editor, settings, failure, media):
    with failure:
        response = publish_bundle(editor, SECOND_BUNDLE, media)
        assert get_error(response) == (503, "storage_unavailable")
        assert get_verified_bundle(editor)["version"] == 1
    assert list_media_files(settings) == []
    assert publish_bundle(editor, SECOND_BUNDLE, media).status_code == 201
    assert get_verified_bundle(editor)["version"] == 2


@pytest.mark.parametrize("edge", [120, 400], ids=["while storing", "while receiving"])
def test_full_disk_refuses_a_publish_until_there_is_space(editor, settings, edge):
    media = {"rot.jpg": create_noise_jpeg((edge, edge))}
    check_refused_and_recovered(editor, settings, fill_disk(), media)


def test_full_database_disk_refuses_a_publish_until_there_is_space(editor, settings):
    media = {"rot.jpg": create_jpeg()}
    check_refused_and_recovered(editor, settings, fill_database_disk(editor), media)


def test_full_database_disk_keeps_the_saved_draft(editor):
    save_draft(editor, content="first")
    with fill_database_disk(editor):
        assert save_draft(editor, content="second", baseRevision=1).status_code == 503
    assert editor.get("/drafts/spring").json()["content"] == "first"


def test_commit_that_succeeds_but_reports_a_failure_keeps_its_media(editor):
    def lose_reply(_):
        raise OperationalError("COMMIT", None, ConnectionResetError())

    request = (SECOND_BUNDLE, {"rot.jpg": create_jpeg()})
    event.listen(Session, "after_commit", lose_reply)
    try:
        assert publish_bundle(editor, *request).status_code == 503
    finally:
        event.remove(Session, "after_commit", lose_reply)
    assert get_error(publish_bundle(editor, *request)) == (409, "already_published")
    assert get_verified_bundle(editor)["version"] == 2
