from fastapi import APIRouter, Request, Response, Security

from petalfall.auth.dependencies import get_authenticator, passphrase_scheme, require_passphrase
from petalfall.auth.schemas import EditorSession
from petalfall.error_handlers import describe_errors

router = APIRouter(tags=["auth"])


@router.post(
    "/sessions",
    status_code=201,
    dependencies=[Security(passphrase_scheme)],
    responses=describe_errors(401, 429),
)
async def create_session(request: Request, response: Response) -> EditorSession:
    """Exchange the passphrase for a short-lived token. A token cannot renew itself."""
    await require_passphrase(request)
    response.headers["Cache-Control"] = "no-store"
    return get_authenticator(request).create_session()
