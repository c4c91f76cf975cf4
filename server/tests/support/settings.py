import bcrypt
from fastapi.testclient import TestClient

from petalfall.config import Settings
from petalfall.main import create_app

PASSPHRASE = "test passphrase"
EDITOR_HEADERS = {"X-Editor-Passphrase": PASSPHRASE}
TOKEN_SECRET = "test-token-secret-of-sufficient-length"


def hash_quickly(passphrase):
    return bcrypt.hashpw(passphrase.encode(), bcrypt.gensalt(rounds=4)).decode()


def create_settings(database_url, media_directory, **overrides):
    secrets = {"passphrase_hash": hash_quickly(PASSPHRASE), "token_secret": TOKEN_SECRET}
    return Settings(
        database_url=database_url, media_directory=media_directory, **(secrets | overrides)
    )


def open_editor(settings, **overrides):
    """Return an authenticated client of a new application, to be used in a `with` block."""
    return TestClient(create_app(settings.model_copy(update=overrides)), headers=EDITOR_HEADERS)
