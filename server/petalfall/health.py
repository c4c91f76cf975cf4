from typing import Literal

from fastapi import APIRouter, Response
from sqlalchemy import select
from sqlalchemy.exc import SQLAlchemyError

from petalfall.bundles.models import BundleVersion
from petalfall.dependencies import ServicesDependency
from petalfall.error_handlers import describe_errors
from petalfall.errors import UnavailableError
from petalfall.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]


@router.get("/health", responses=describe_errors(503))
@router.head("/health", include_in_schema=False)
def check_health(services: ServicesDependency, response: Response) -> Health:
    """Succeed if the database is readable and the media directory is writable."""
    try:
        with services.engine.connect() as connection:
            connection.execute(select(BundleVersion.version).limit(1))
    except SQLAlchemyError as error:
        raise UnavailableError("storage_unavailable", "The database is unusable.") from error
    services.media.storage.check_writable()
    response.headers["Cache-Control"] = "no-store"
    return Health(status="ok")
