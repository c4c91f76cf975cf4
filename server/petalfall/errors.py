"""Domain errors and the body that reports them. `error_handlers` maps them to status codes."""

from typing import Any

from pydantic import Field

from petalfall.schemas import ApiModel, Manifest


class Issue(ApiModel):
    """One invalid value, with as much of its location as is known."""

    code: str
    message: str
    table: str | None = None
    row_index: int | None = None
    row_key: str | None = Field(default=None, description="The row's unique key.")
    field: str | None = None
    pest_id: str | None = None
    pest_name: str | None = None
    media_key: str | None = None
    limit: int | None = Field(default=None, description="The bound that the value violates.")


class ErrorBody(ApiModel):
    """The body of every error response."""

    code: str
    message: str
    issues: list[Issue] | None = None
    limit: int | None = Field(default=None, description="413: the exceeded bound.")
    retry_after_seconds: int | None = Field(default=None, description="429: the time to wait.")
    manifest: Manifest | None = Field(default=None, description="409 on publish: the latest.")
    revision: int | None = Field(default=None, description="409 on a draft: the stored one.")


class DomainError(Exception):
    """A refused operation. `details` are further fields of `ErrorBody`."""

    def __init__(self, code: str, message: str, **details: Any) -> None:
        super().__init__(message)
        self.body = ErrorBody(code=code, message=message, **details)


class AuthenticationError(DomainError):
    """The credentials are absent, wrong or expired."""


class NotFoundError(DomainError):
    """The resource does not exist."""


class ConflictError(DomainError):
    """The request contradicts stored state."""


class TooLargeError(DomainError):
    """The input exceeds a size limit."""


class InvalidInputError(DomainError):
    """The input is malformed or violates a rule."""


class ThrottledError(DomainError):
    """The client has failed to authenticate too often."""


class UnavailableError(DomainError):
    """The database or the media directory is unusable."""
