import re

from fastapi import APIRouter, Request, Response
from fastapi.concurrency import run_in_threadpool

from petalfall.auth.dependencies import create_editor_router
from petalfall.bundles.publish_form import (
    PUBLISH_REQUEST_BODY,
    open_publish_form,
    read_bundle_part,
    read_media_parts,
)
from petalfall.bundles.schemas import Bundle, VersionSummary
from petalfall.caching import CACHE_FOREVER, CACHE_WITH_REVALIDATION, is_not_modified
from petalfall.dependencies import ServicesDependency, get_services
from petalfall.error_handlers import describe_errors
from petalfall.errors import NotFoundError
from petalfall.limits import MAX_REQUEST_BYTES
from petalfall.schemas import Manifest

# Matches "gzip" in Accept-Encoding unless its weight is zero.
ACCEPTS_GZIP = re.compile(r"\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))", re.IGNORECASE)

router = APIRouter(tags=["bundles"], responses={304: {}, **describe_errors(404)})
editor_router = create_editor_router("bundles", MAX_REQUEST_BYTES)


# Every launch calls the two public routes, so they call `get_services` without `Depends`.
@router.get("/manifest", response_model=Manifest)
async def get_manifest(request: Request) -> Response:
    """Describe the latest version. The ETag is the quoted checksum."""
    latest = (await get_services(request)).bundles.latest
    if latest is None:
        raise NotFoundError("not_published", "Nothing has been published.")
    headers = {"ETag": f'"{latest.manifest.checksum}"', "Cache-Control": CACHE_WITH_REVALIDATION}
    if is_not_modified(request, headers["ETag"]):
        return Response(status_code=304, headers=headers)
    return Response(latest.manifest_body, headers=headers, media_type="application/json")


@router.get("/bundle/{version}", response_model=Bundle, responses=describe_errors(422))
async def get_bundle(request: Request, version: int, checksum: str | None = None) -> Response:
    """Return a version's exact bytes. With its `checksum`, the response is cacheable forever."""
    bundles = (await get_services(request)).bundles
    bundle = bundles.latest
    if bundle is None or bundle.manifest.version != version:
        bundle = await run_in_threadpool(bundles.load_version, version)
    if checksum not in (None, bundle.manifest.checksum):
        raise NotFoundError("version_not_found", f"Version {version} has another checksum.")
    headers = {
        "ETag": f'W/"{bundle.manifest.checksum}"',
        "Cache-Control": CACHE_FOREVER if checksum else CACHE_WITH_REVALIDATION,
        "Vary": "Accept-Encoding",
    }
    if is_not_modified(request, headers["ETag"]):
        return Response(status_code=304, headers=headers)
    if ACCEPTS_GZIP.search(request.headers.get("accept-encoding", "")):
        headers["Content-Encoding"] = "gzip"
        return Response(bundle.compressed_body, headers=headers, media_type="application/json")
    return Response(bundle.body, headers=headers, media_type="application/json")


@editor_router.post(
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


@editor_router.get("/versions")
def list_versions(services: ServicesDependency) -> list[VersionSummary]:
    """List every version, newest first."""
    return services.bundles.list_versions()
