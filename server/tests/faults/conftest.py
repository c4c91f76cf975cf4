import pytest

from tests.support.databases import create_database
from tests.support.process import start_server
from tests.support.settings import create_settings


@pytest.fixture(scope="module")
def server(tmp_path_factory):
    """A real server process that the tests of one module share."""
    directory = tmp_path_factory.mktemp("server")
    with (
        create_database(directory) as database_url,
        start_server(create_settings(database_url, directory / "media")) as server,
    ):
        server.reader.get("/health").raise_for_status()
        yield server
