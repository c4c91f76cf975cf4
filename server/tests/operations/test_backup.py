import zipfile

import pytest

from petalfall.operations import backup
from petalfall.operations.lock import lock_storage
from tests.support.api import get_verified_bundle, publish_bundle
from tests.support.bundles import create_bundle, create_illustrated_bundle
from tests.support.content import read_checksums, store_content
from tests.support.databases import create_database
from tests.support.media import create_jpeg
from tests.support.settings import create_settings, open_editor


@pytest.fixture
def archive(tmp_path):
    return tmp_path / "backups" / "backup.zip"


@pytest.fixture
def checksums(settings, archive, run_command):
    """The checksums of content that was backed up from a running server."""
    with lock_storage(settings), open_editor(settings) as editor:
        store_content(editor)
        assert run_command(settings, "backup", archive) == 0
        return read_checksums(editor)


@pytest.fixture
def empty_settings(tmp_path):
    with create_database(tmp_path) as database_url:
        yield create_settings(database_url, tmp_path / "restored")


def read_stored_checksums(settings):
    with open_editor(settings) as editor:
        return read_checksums(editor)


def test_restored_server_has_the_same_checksums(checksums, empty_settings, archive, run_command):
    assert run_command(empty_settings, "restore", archive) == 0
    assert read_stored_checksums(empty_settings) == checksums


def test_publish_during_a_backup_is_left_out_whole(
    editor, settings, empty_settings, archive, run_command, monkeypatch
):
    copy_tables = backup.copy_tables

    def publish_then_copy(source, target):
        bundle = create_illustrated_bundle(version=2)
        assert publish_bundle(editor, bundle, {"rot.jpg": create_jpeg()}).status_code == 201
        copy_tables(source, target)

    publish_bundle(editor, create_bundle())
    with monkeypatch.context() as patch:
        patch.setattr(backup, "copy_tables", publish_then_copy)
        run_command(settings, "backup", archive)
    run_command(empty_settings, "restore", archive)
    with open_editor(empty_settings) as restored:
        assert get_verified_bundle(restored)["version"] == 1
        assert restored.get("/media/rot.jpg").status_code == 404


def test_restore_to_an_older_version_reuses_numbers_safely(
    checksums, settings, archive, run_command
):
    with open_editor(settings) as editor:
        lost = publish_bundle(editor, create_bundle(version=3, releaseNotes="Lost")).json()
    assert run_command(settings, "restore", archive, "--replace") == 0
    with open_editor(settings) as editor:
        assert read_checksums(editor) == checksums
        reused = publish_bundle(editor, create_bundle(version=3)).json()
        assert reused["publishedAt"] > lost["publishedAt"]
        assert editor.get(f"/bundle/3?checksum={lost['checksum']}").status_code == 404


@pytest.mark.usefixtures("checksums")
def test_restore_keeps_existing_content_without_replace(settings, archive, run_command, capsys):
    assert run_command(settings, "restore", archive) == 1
    assert "--replace" in capsys.readouterr().err


@pytest.mark.usefixtures("checksums")
def test_restore_refuses_while_the_server_runs(settings, archive, run_command, capsys):
    with lock_storage(settings):
        assert run_command(settings, "restore", archive, "--replace") == 1
    assert "Stop it first" in capsys.readouterr().err


@pytest.mark.parametrize(
    "damage",
    [lambda content: content[:-200], lambda content: content.replace(b"JFIF", b"XXXX")],
    ids=["truncated", "altered"],
)
def test_damaged_archive_changes_nothing(checksums, settings, archive, run_command, damage):
    archive.write_bytes(damage(archive.read_bytes()))
    assert run_command(settings, "restore", archive, "--replace") == 1
    assert read_stored_checksums(settings) == checksums


@pytest.mark.parametrize(
    "edit_members",
    [
        lambda members: members | {"database.sqlite": b""},
        lambda members: members | {"database.sqlite": b"text"},
        lambda members: {f"backup/{name}": members[name] for name in members},
        lambda members: {name: members[name] for name in members if "thumbnail" not in name},
    ],
    ids=["empty database", "unreadable database", "nested directory", "missing thumbnail"],
)
def test_incomplete_archive_changes_nothing(
    checksums, settings, archive, run_command, capsys, edit_members
):
    with zipfile.ZipFile(archive) as source:
        members = {name: source.read(name) for name in source.namelist()}
    with zipfile.ZipFile(archive, "w") as target:
        for name, content in edit_members(members).items():
            target.writestr(name, content)
    assert run_command(settings, "restore", archive, "--replace") == 1
    assert str(archive) in capsys.readouterr().err
    assert read_stored_checksums(settings) == checksums


@pytest.mark.usefixtures("checksums")
def test_backup_never_overwrites_a_file(settings, archive, run_command):
    archive.write_text("earlier")
    assert run_command(settings, "backup", archive) == 1
    assert archive.read_text() == "earlier"


@pytest.mark.usefixtures("checksums")
def test_backup_fails_when_a_media_file_is_missing(settings, archive, run_command, capsys):
    archive.unlink()
    next(settings.media_directory.glob("files/*/thumbnail")).unlink()
    assert run_command(settings, "backup", archive) == 1
    assert "rot.jpg" in capsys.readouterr().err
    assert not archive.exists()


def test_backup_of_a_database_that_was_never_served_fails(settings, archive, run_command, capsys):
    assert run_command(settings, "backup", archive) == 1
    assert "PETALFALL_DATABASE_URL" in capsys.readouterr().err


def test_backup_of_an_absent_database_does_not_create_it(tmp_path, archive, run_command):
    settings = create_settings(f"sqlite:///{tmp_path}/absent/a.sqlite", tmp_path / "media")
    assert run_command(settings, "backup", archive) == 1
    assert not (tmp_path / "absent").exists()
