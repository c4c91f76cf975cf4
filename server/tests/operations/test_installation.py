"""The package works outside the checkout. Its dependencies come from the test environment."""

import shutil
import subprocess
import sys

import pytest

from tests.support.api import publish_bundle
from tests.support.bundles import create_bundle
from tests.support.process import SERVER_DIRECTORY, start_server

OFFLINE_OPTIONS = ["--no-index", "--no-deps", "--no-build-isolation", "--no-cache-dir", "--quiet"]


def run_pip(command, *arguments):
    subprocess.run([sys.executable, "-m", "pip", command, *OFFLINE_OPTIONS, *arguments], check=True)


def create_wheel(repository):
    run_pip("wheel", "--wheel-dir", repository, repository / "server")
    return next(repository.glob("*.whl"))


def create_git_url(repository):
    git = ["git", "-c", "user.name=Test", "-c", "user.email=test@example.org"]
    for arguments in (["init"], ["add", "."], ["commit", "--no-gpg-sign", "--message=Test"]):
        subprocess.run([*git, *arguments], cwd=repository, check=True)
    return f"git+{repository.as_uri()}#subdirectory=server"


@pytest.mark.parametrize("create_requirement", [create_wheel, create_git_url])
def test_installed_package_migrates_and_serves(settings, tmp_path, create_requirement):
    source, target = tmp_path / "repository" / "server", tmp_path / "installed"
    ignore = shutil.ignore_patterns("__pycache__")
    shutil.copytree(SERVER_DIRECTORY / "petalfall", source / "petalfall", ignore=ignore)
    shutil.copy(SERVER_DIRECTORY / "pyproject.toml", source)
    run_pip("install", "--target", target, create_requirement(source.parent))

    with start_server(settings, directory=tmp_path, PYTHONPATH=str(target)) as server:
        assert publish_bundle(server.editor, create_bundle()).status_code == 201
        assert server.reader.get("/taxonomy?name=Cydia pomonella").json()["matched"]
