"""The `python -m petalfall` commands."""

import getpass
import json
import sys
from argparse import ArgumentParser, ArgumentTypeError, Namespace
from pathlib import Path
from typing import TypeVar

from pydantic import ValidationError
from sqlalchemy.exc import SQLAlchemyError

from petalfall.auth.passphrases import hash_passphrase
from petalfall.config import ENV_PREFIX, Settings, StorageSettings
from petalfall.errors import DomainError, InvalidInputError
from petalfall.main import create_api
from petalfall.operations.backup import create_backup, restore_backup
from petalfall.operations.serve import run_server
from petalfall.spreadsheets import command as check_spreadsheet

SettingsType = TypeVar("SettingsType", bound=StorageSettings)

SETTING_HINTS = {
    "passphrase_hash": "python -m petalfall hash-passphrase",
    "token_secret": 'python -c "import secrets; print(secrets.token_urlsafe(32))"',
}


def load_settings(settings_type: type[SettingsType]) -> SettingsType:
    """Read the environment. The error names each invalid variable and never shows its value."""
    try:
        return settings_type()
    except ValidationError as error:
        lines = ["Invalid settings."]
        for item in error.errors():
            name = str(item["loc"][0]) if item["loc"] else ""
            prefix = f"{ENV_PREFIX}{name.upper()}: " if name else ""
            hint = f". Make one with: {SETTING_HINTS[name]}" if name in SETTING_HINTS else ""
            lines.append(f"  {prefix}{item['msg']}{hint}")
        raise InvalidInputError("invalid_settings", "\n".join(lines)) from None


def parse_port(text: str) -> int:
    if not text.isdecimal() or int(text) > 65535:
        raise ArgumentTypeError(f"{text!r} is not a port from 0 to 65535")
    return int(text)


def run_serve(arguments: Namespace) -> int:
    run_server(load_settings(Settings), arguments.host, arguments.port)
    return 0


def run_hash_passphrase(_: Namespace) -> int:
    if sys.stdin.isatty():
        passphrase = getpass.getpass("Passphrase: ")
        if passphrase != getpass.getpass("Repeat the passphrase: "):
            raise InvalidInputError("invalid_passphrase", "The passphrases differ.")
    else:
        passphrase = sys.stdin.readline().rstrip("\r\n")
    print(hash_passphrase(passphrase))
    return 0


def run_print_openapi(_: Namespace) -> int:
    print(json.dumps(create_api().openapi(), indent=2))
    return 0


def run_backup(arguments: Namespace) -> int:
    create_backup(load_settings(StorageSettings), arguments.archive)
    print(f"Wrote {arguments.archive}.")
    return 0


def run_restore(arguments: Namespace) -> int:
    restore_backup(load_settings(StorageSettings), arguments.archive, replace=arguments.replace)
    print(f"Restored {arguments.archive}.")
    return 0


def create_parser() -> ArgumentParser:
    parser = ArgumentParser(prog="python -m petalfall")
    commands = parser.add_subparsers(required=True, metavar="COMMAND")

    serve = commands.add_parser("serve", help="migrate the database and serve the API")
    serve.add_argument("--host", default="127.0.0.1", help="default: %(default)s")
    serve.add_argument("--port", type=parse_port, default=8000, help="default: %(default)s")
    serve.set_defaults(run=run_serve)

    hash_command = commands.add_parser("hash-passphrase", help="print a passphrase's bcrypt hash")
    hash_command.set_defaults(run=run_hash_passphrase)

    openapi = commands.add_parser("print-openapi", help="print the OpenAPI document")
    openapi.set_defaults(run=run_print_openapi)

    backup = commands.add_parser("backup", help="write all content and media to a ZIP file")
    backup.add_argument("archive", type=Path)
    backup.set_defaults(run=run_backup)

    restore = commands.add_parser("restore", help="load a backup while the server is stopped")
    restore.add_argument("archive", type=Path)
    restore.add_argument("--replace", action="store_true", help="discard the current content")
    restore.set_defaults(run=run_restore)

    check = commands.add_parser("check-spreadsheet", help="import a file into an empty catalog")
    check_spreadsheet.configure_parser(check)

    return parser


def main(argv: list[str] | None = None) -> int:
    arguments = create_parser().parse_args(argv)
    try:
        exit_status: int = arguments.run(arguments)
    except (DomainError, OSError, SQLAlchemyError) as error:
        print(f"error: {error}", file=sys.stderr)
        return 1
    except KeyboardInterrupt:
        return 130
    return exit_status
