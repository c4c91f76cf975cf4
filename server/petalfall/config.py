"""Settings, read from `PETALFALL_*` environment variables."""

import re
from ipaddress import ip_network
from pathlib import Path
from typing import Annotated, Literal, Self, TypeVar

from pydantic import BeforeValidator, Field, SecretStr, field_validator, model_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

ENV_PREFIX = "PETALFALL_"
BCRYPT_HASH_PATTERN = r"\$2[aby]\$(0[4-9]|[12]\d|3[01])\$[./A-Za-z0-9]{21}[.Oeu][./A-Za-z0-9]{31}"
DATABASE_URL_MESSAGE = "expected sqlite:///FILE or postgresql://USER:PASSWORD@HOST/DATABASE"
MAIL_ADDRESS_PATTERN = r"^[[:word:]+'-]+(\.[[:word:]+'-]+)*@[[:word:]-]+(\.[[:word:]-]+)*$"


def split_commas(value: object) -> object:
    if isinstance(value, str):
        return [item.strip() for item in value.split(",") if item.strip()]
    return value


Item = TypeVar("Item")
CommaSeparated = Annotated[list[Item], NoDecode, BeforeValidator(split_commas)]
MailAddress = Annotated[str, Field(pattern=MAIL_ADDRESS_PATTERN)]


class StorageSettings(BaseSettings):
    """The settings that `backup` and `restore` need."""

    model_config = SettingsConfigDict(env_prefix=ENV_PREFIX, env_ignore_empty=True)

    database_url: str = "sqlite:///data/petalfall.sqlite"
    media_directory: Path = Path("data/media")

    @field_validator("database_url")
    @classmethod
    def check_database_url(cls, value: str) -> str:
        try:
            url = make_url(value)
        except ArgumentError as error:
            raise ValueError(DATABASE_URL_MESSAGE) from error
        is_sqlite_file = url.drivername == "sqlite" and url.database not in (None, "", ":memory:")
        if not is_sqlite_file and url.drivername not in ("postgresql", "postgresql+psycopg"):
            raise ValueError(DATABASE_URL_MESSAGE)
        return value


class Settings(StorageSettings):
    passphrase_hash: SecretStr
    token_secret: SecretStr = Field(min_length=16)
    trusted_proxies: CommaSeparated[str] = ["127.0.0.1", "::1"]
    cors_origins: CommaSeparated[str] = []

    mail_host: str | None = None
    mail_port: int = Field(default=587, ge=1, le=65535)
    mail_security: Literal["starttls", "tls", "none"] = "starttls"
    mail_username: str | None = None
    mail_password: SecretStr = SecretStr("")
    mail_sender: MailAddress | None = None
    mail_recipients: CommaSeparated[MailAddress] = []
    mail_retry_seconds: float = Field(default=120, gt=0)

    @field_validator("passphrase_hash")
    @classmethod
    def check_passphrase_hash(cls, value: SecretStr) -> SecretStr:
        if not re.fullmatch(BCRYPT_HASH_PATTERN, value.get_secret_value()):
            raise ValueError("not a bcrypt hash (in a shell, enclose it in single quotes)")
        return value

    @field_validator("trusted_proxies")
    @classmethod
    def check_trusted_proxies(cls, values: list[str]) -> list[str]:
        # uvicorn accepts any text, and a host name then matches no client.
        try:
            for value in values:
                ip_network(value)
        except ValueError as error:
            raise ValueError("expected IP addresses or networks, such as 192.0.2.0/24") from error
        return values

    @model_validator(mode="after")
    def check_mail_settings(self) -> Self:
        values = (self.mail_host, self.mail_sender, self.mail_recipients)
        if any(values) and not all(values):
            raise ValueError(
                "PETALFALL_MAIL_HOST, PETALFALL_MAIL_SENDER and PETALFALL_MAIL_RECIPIENTS "
                "must be set together"
            )
        return self
