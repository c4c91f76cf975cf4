"""Editor access control for routes."""

from collections.abc import Callable, Coroutine
from typing import Any

from fastapi import APIRouter, Request, Response, Security
from fastapi.routing import APIRoute
from fastapi.security import APIKeyHeader, HTTPBearer
from starlette.exceptions import HTTPException

from petalfall.auth.service import Authenticator
from petalfall.body_limit import limit_body
from petalfall.error_handlers import describe_errors
from petalfall.errors import DomainError
from petalfall.limits import MEBIBYTE

passphrase_scheme = APIKeyHeader(
    name="X-Editor-Passphrase", scheme_name="passphrase", auto_error=False
)
token_scheme = HTTPBearer(scheme_name="token", auto_error=False)


def get_authenticator(request: Request) -> Authenticator:
    authenticator: Authenticator = request.app.state.authenticator
    return authenticator


async def require_passphrase(request: Request) -> None:
    client_host = request.client.host if request.client else ""
    await get_authenticator(request).check_passphrase(await passphrase_scheme(request), client_host)


async def require_editor(request: Request) -> None:
    if bearer := await token_scheme(request):
        get_authenticator(request).check_token(bearer.credentials)
    else:
        await require_passphrase(request)


def create_editor_router(tag: str, max_body_bytes: int = MEBIBYTE) -> APIRouter:
    """Return a router whose routes require an editor and a body within `max_body_bytes`.

    FastAPI reads a declared body before it runs dependencies, so both checks wrap the handler.
    """

    class EditorRoute(APIRoute):
        def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
            handle_request = super().get_route_handler()

            async def handle_editor_request(request: Request) -> Response:
                await require_editor(request)
                try:
                    return await handle_request(limit_body(request, max_body_bytes))
                except HTTPException as error:
                    # FastAPI wraps every failure to read a declared body in a 400.
                    if isinstance(error.__cause__, DomainError | OSError):
                        raise error.__cause__ from None
                    raise

            return handle_editor_request

    return APIRouter(
        tags=[tag],
        route_class=EditorRoute,
        dependencies=[Security(passphrase_scheme), Security(token_scheme)],
        responses=describe_errors(401, 413, 422, 429, 503),
    )
