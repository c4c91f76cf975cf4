import pytest

from petalfall.cli import main
from tests.support.process import get_variables


@pytest.fixture
def run_command(monkeypatch):
    """Return a function that runs the CLI with given settings and returns its exit status."""

    def run_command(settings, *arguments):
        for name, value in get_variables(settings).items():
            monkeypatch.setenv(name, value)
        return main(list(map(str, arguments)))

    return run_command
