"""The one mapping from exceptions to HTTP responses."""

import logging
from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from petalfall import errors
from petalfall.errors import ErrorBody
from petalfall.issues import MAX_ISSUE_COUNT, convert_validation_error

logger = logging.getLogger(__name__)

STATUS_CODES: dict[type[errors.DomainError], int] = {
    errors.AuthenticationError: 401,
    errors.NotFoundError: 404,
    errors.ConflictError: 409,
    errors.TooLargeError: 413,
    errors.InvalidInputError: 422,
    errors.ThrottledError: 429,
    errors.UnavailableError: 503,
}


def describe_errors(*status_codes: int) -> dict[int | str, dict[str, Any]]:
    """Return the `responses` argument that documents `status_codes` on a route."""
    return {status_code: {"model": ErrorBody} for status_code in status_codes}


def create_error_response(status_code: int, body: ErrorBody) -> Response:
    headers = {"Cache-Control": "no-store"}
    if status_code == HTTPStatus.UNAUTHORIZED:
        headers["WWW-Authenticate"] = "Bearer"
    if body.retry_after_seconds is not None:
        headers["Retry-After"] = str(body.retry_after_seconds)
    return JSONResponse(body.model_dump(exclude_none=True), status_code, headers)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(errors.DomainError)
    async def handle_domain_error(_: Request, error: errors.DomainError) -> Response:
        status_code = next(code for kind, code in STATUS_CODES.items() if isinstance(error, kind))
        return create_error_response(status_code, error.body)

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_request(_: Request, error: RequestValidationError) -> Response:
        issues = [convert_validation_error(item) for item in error.errors()[:MAX_ISSUE_COUNT]]
        message = f"{issues[0].field}: {issues[0].message}"
        return create_error_response(
            422, ErrorBody(code="invalid_request", message=message, issues=issues)
        )

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> Response:
        body = ErrorBody(code=HTTPStatus(error.status_code).name.lower(), message=error.detail)
        response = create_error_response(error.status_code, body)
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(ClientDisconnect)
    async def handle_disconnect(_: Request, __: ClientDisconnect) -> Response:
        body = ErrorBody(code="bad_request", message="The request body is incomplete.")
        return create_error_response(400, body)

    @app.exception_handler(OSError)
    @app.exception_handler(OperationalError)
    async def handle_storage_error(_: Request, error: Exception) -> Response:
        logger.error("Storage failure", exc_info=error)
        message = "The database or the media directory is full or unavailable."
        return create_error_response(503, ErrorBody(code="storage_unavailable", message=message))

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, __: Exception) -> Response:
        body = ErrorBody(code="internal_error", message="Unexpected server error.")
        return create_error_response(500, body)
