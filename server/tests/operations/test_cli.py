import io
import json
import socket

import pytest

from petalfall.auth.passphrases import verify_passphrase
from petalfall.cli import main
from petalfall.config import Settings
from petalfall.operations.lock import lock_storage
from tests.support.media import create_jpeg
from tests.support.process import get_variables


@pytest.fixture
def set_variables(settings, monkeypatch):
    def set_variables(**overrides):
        for name, value in (get_variables(settings) | overrides).items():
            monkeypatch.setenv(name, value)

    return set_variables


def test_serve_without_secrets_says_how_to_make_them(capsys):
    assert main(["serve"]) == 1
    message = capsys.readouterr().err
    assert "PETALFALL_PASSPHRASE_HASH" in message
    assert "python -m petalfall hash-passphrase" in message
    assert "PETALFALL_TOKEN_SECRET" in message
    assert "secrets.token_urlsafe" in message


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("PETALFALL_PASSPHRASE_HASH", "plain passphrase"),
        ("PETALFALL_TOKEN_SECRET", "tiny"),
        ("PETALFALL_DATABASE_URL", "sqlite:///:memory:"),
        ("PETALFALL_DATABASE_URL", "mysql://editor:secret@localhost/petalfall"),
        ("PETALFALL_DATABASE_URL", "petalfall.sqlite"),
        ("PETALFALL_TRUSTED_PROXIES", "proxy.example.org"),
        ("PETALFALL_MAIL_HOST", "mail.example.org"),
        ("PETALFALL_MAIL_SENDER", "a@example.org\nBcc: b@example.org"),
    ],
)
def test_invalid_setting_is_named_without_its_value(set_variables, capsys, name, value):
    set_variables(**{name: value})
    assert main(["serve"]) == 1
    message = capsys.readouterr().err
    assert name in message
    assert value not in message


def test_list_settings_are_comma_separated(set_variables):
    set_variables(PETALFALL_TRUSTED_PROXIES="10.0.0.1, 10.0.1.0/24")
    assert Settings().trusted_proxies == ["10.0.0.1", "10.0.1.0/24"]


def test_second_server_on_the_same_data_is_refused(settings, run_command, capsys):
    with lock_storage(settings):
        assert run_command(settings, "serve", "--port", 0) == 1
    assert "Another process" in capsys.readouterr().err


def test_port_in_use_is_reported(settings, run_command, capsys):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        assert run_command(settings, "serve", "--port", listener.getsockname()[1]) == 1
    assert "in use" in capsys.readouterr().err


def test_unreadable_database_is_reported_before_listening(set_variables, tmp_path, capsys):
    (tmp_path / "damaged").write_text("damaged")
    set_variables(PETALFALL_DATABASE_URL=f"sqlite:///{tmp_path}/damaged")
    assert main(["serve", "--port", "0"]) == 1
    output = capsys.readouterr()
    assert output.out == ""
    assert "not a database" in output.err


def test_database_of_a_newer_release_is_refused(client, settings, run_command, capsys):
    with client.app.state.services.engine.begin() as connection:
        connection.exec_driver_sql("UPDATE alembic_version SET version_num = '9999'")
    assert run_command(settings, "serve", "--port", 0) == 1
    assert "9999 is from a newer release" in capsys.readouterr().err


def test_wrong_media_directory_is_refused(editor, set_variables, tmp_path, capsys):
    editor.put("/media/rot.jpg", content=create_jpeg())
    set_variables(PETALFALL_MEDIA_DIRECTORY=str(tmp_path / "other"))
    assert main(["serve", "--port", "0"]) == 1
    assert "PETALFALL_MEDIA_DIRECTORY" in capsys.readouterr().err


def test_hash_passphrase_prints_a_hash_of_standard_input(monkeypatch, capsys):
    monkeypatch.setattr("sys.stdin", io.StringIO("peach blossom 7\n"))
    assert main(["hash-passphrase"]) == 0
    assert verify_passphrase("peach blossom 7", capsys.readouterr().out.strip())


@pytest.mark.parametrize("passphrase", ["", "short", "x" * 73, "flor de melocotón", "trailing "])
def test_hash_passphrase_refuses_what_could_not_be_used(monkeypatch, capsys, passphrase):
    monkeypatch.setattr("sys.stdin", io.StringIO(passphrase))
    assert main(["hash-passphrase"]) == 1
    assert capsys.readouterr().out == ""


def test_print_openapi_needs_no_settings(capsys):
    assert main(["print-openapi"]) == 0
    assert "/publish" in json.loads(capsys.readouterr().out)["paths"]
