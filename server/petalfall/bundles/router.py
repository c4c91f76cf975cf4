from fastapi import Request
from fastapi.concurrency import run_in_threadpool

from petalfall.auth.dependencies import create_editor_router
from petalfall.bundles.publish_form import (
    PUBLISH_REQUEST_BODY,
    open_publish_form,
    read_bundle_part,
    read_media_parts,
)
from petalfall.bundles.schemas import VersionSummary
from petalfall.dependencies import ServicesDependency
from petalfall.error_handlers import describe_errors
from petalfall.limits import MAX_REQUEST_BYTES
from petalfall.schemas import Manifest

router = create_editor_router("bundles", MAX_REQUEST_BYTES)


@router.post(
    "/publish",
    status_code=201,
    responses=describe_errors(409),
    openapi_extra={"requestBody": PUBLISH_REQUEST_BODY},
)
async def publish_bundle(request: Request, services: ServicesDependency) -> Manifest:
    """Store the bundle as the next version. A refusal changes nothing."""
    async with open_publish_form(request) as form:
        body = await read_bundle_part(form)
        manifest = await run_in_threadpool(
            services.publisher.publish_bundle, body, read_media_parts(form)
        )
    services.broadcaster.broadcast_message(manifest.model_dump_json())
    return manifest


@router.get("/versions")
def list_versions(services: ServicesDependency) -> list[VersionSummary]:
    """List every version, newest first."""
    return services.bundles.list_versions()
