"""Every release must open each stored sample in `tests/fixtures`. Add samples; never edit one."""

import json
import zipfile
from pathlib import Path

import pytest
from alembic.autogenerate import compare_metadata
from alembic.runtime.migration import MigrationContext

from petalfall.database import list_schema_revisions
from petalfall.models import metadata
from tests.support.api import publish_bundle
from tests.support.bundles import create_bundle
from tests.support.content import read_checksums
from tests.support.settings import create_settings, open_editor

ARCHIVES = sorted((Path(__file__).parents[1] / "fixtures").glob("schema-*.zip"))


def check_stored_sample(settings, archive):
    with open_editor(settings) as editor:
        assert read_checksums(editor) == json.loads(archive.with_suffix(".json").read_text())
        assert publish_bundle(editor, create_bundle(version=3)).status_code == 201


def test_migrations_produce_the_models(client):
    with client.app.state.services.engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), metadata) == []


def test_every_schema_revision_has_a_stored_sample():
    expected = {f"schema-{revision}" for revision in list_schema_revisions()}
    assert {path.stem for path in ARCHIVES} == expected


@pytest.mark.parametrize("archive", ARCHIVES, ids=lambda path: path.stem)
def test_stored_database_opens_in_place(archive, tmp_path):
    with zipfile.ZipFile(archive) as contents:
        contents.extractall(tmp_path)
    settings = create_settings(f"sqlite:///{tmp_path}/database.sqlite", tmp_path)
    check_stored_sample(settings, archive)


@pytest.mark.parametrize("archive", ARCHIVES, ids=lambda path: path.stem)
def test_stored_backup_restores(archive, settings, run_command):
    assert run_command(settings, "restore", archive) == 0
    check_stored_sample(settings, archive)
