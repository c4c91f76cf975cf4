import re

import jwt
import pytest
from pydantic import SecretStr

from petalfall.auth import service
from petalfall.auth.throttle import MAX_FAILURE_COUNT
from petalfall.main import create_api
from tests.support.api import get_error
from tests.support.settings import EDITOR_HEADERS, hash_quickly, open_editor

WRONG_HEADERS = {"X-Editor-Passphrase": "wrong passphrase"}
PUBLIC_PATHS = {"/manifest", "/bundle/{version}", "/media/{key}", "/taxonomy", "/health"}
EDITOR_OPERATIONS = [
    (method, path)
    for path, operations in create_api().openapi()["paths"].items()
    for method in operations
    if not (method in ("get", "head") and path in PUBLIC_PATHS)
]


def create_token_headers(client):
    token = client.post("/sessions", headers=EDITOR_HEADERS).json()["token"]
    return {"Authorization": f"Bearer {token}"}


def exhaust_attempts(client):
    for _ in range(MAX_FAILURE_COUNT):
        assert client.post("/sessions", headers=WRONG_HEADERS).status_code == 401


@pytest.mark.parametrize(("method", "path"), EDITOR_OPERATIONS)
def test_every_other_route_refuses_before_reading_the_body(client, method, path):
    read_chunks = []

    def stream_body():
        read_chunks.append(b"{")
        yield b"{"

    response = client.request(method, re.sub(r"{\w+}", "a", path), content=stream_body())
    assert get_error(response) == (401, "missing_credentials")
    assert read_chunks == []


@pytest.mark.parametrize("passphrase", [b"wrong passphrase", b"x" * 73, "pêche".encode()])
def test_wrong_passphrase_is_refused(client, passphrase):
    response = client.post("/sessions", headers={"X-Editor-Passphrase": passphrase})
    assert get_error(response) == (401, "wrong_passphrase")


def test_token_grants_editor_access(client):
    assert client.get("/versions", headers=create_token_headers(client)).status_code == 200


def test_token_cannot_renew_itself(client):
    assert client.post("/sessions", headers=create_token_headers(client)).status_code == 401


def test_expired_token_is_refused(client, monkeypatch):
    monkeypatch.setattr(service, "TOKEN_LIFETIME_SECONDS", -1)
    response = client.get("/versions", headers=create_token_headers(client))
    assert get_error(response) == (401, "invalid_token")


def test_unsigned_token_is_refused(client):
    token = jwt.encode({"sub": "editor", "exp": 2**33}, None, "none")
    response = client.get("/versions", headers={"Authorization": f"Bearer {token}"})
    assert get_error(response) == (401, "invalid_token")


def test_token_survives_a_restart(settings):
    with open_editor(settings) as editor:
        headers = create_token_headers(editor)
    with open_editor(settings) as editor:
        assert editor.get("/versions", headers=headers).status_code == 200


def test_changing_the_passphrase_ends_open_sessions(settings):
    with open_editor(settings) as editor:
        headers = create_token_headers(editor)
    with open_editor(settings, passphrase_hash=SecretStr(hash_quickly("another"))) as editor:
        assert get_error(editor.get("/versions", headers=headers)) == (401, "invalid_token")


def test_throttled_client_is_refused_even_with_the_right_passphrase(client):
    exhaust_attempts(client)
    response = client.get("/versions", headers=EDITOR_HEADERS)
    assert get_error(response) == (429, "throttled")
    assert int(response.headers["Retry-After"]) == response.json()["retryAfterSeconds"] > 0


def test_open_session_is_not_throttled(client):
    headers = create_token_headers(client)
    exhaust_attempts(client)
    assert client.get("/versions", headers=headers).status_code == 200


def test_success_resets_the_failure_count(client):
    client.post("/sessions", headers=WRONG_HEADERS)
    assert client.post("/sessions", headers=EDITOR_HEADERS).status_code == 201
    exhaust_attempts(client)
