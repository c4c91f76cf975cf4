"""The two routes that every launch of the app calls.

They take only the request, and are added to the application without a router: FastAPI's
resolution of parameters, dependencies and included routers would halve their throughput.
"""

import re
from collections.abc import Callable, Coroutine
from functools import partial
from typing import Any

from fastapi import FastAPI, Request, Response
from fastapi.concurrency import run_in_threadpool
from fastapi.routing import APIRoute

from petalfall.bundles.schemas import Bundle
from petalfall.caching import CACHE_FOREVER, CACHE_WITH_REVALIDATION, is_not_modified
from petalfall.dependencies import get_services
from petalfall.error_handlers import describe_errors
from petalfall.errors import NotFoundError
from petalfall.schemas import Manifest

# Matches "gzip" in Accept-Encoding unless its weight is zero.
ACCEPTS_GZIP = re.compile(r"\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))", re.IGNORECASE)
VERSION_PATTERN = re.compile(r"[0-9]{1,10}")
BUNDLE_PARAMETERS = {
    "parameters": [
        {"name": "version", "in": "path", "required": True, "schema": {"type": "integer"}},
        {"name": "checksum", "in": "query", "required": False, "schema": {"type": "string"}},
    ]
}


class RequestOnlyRoute(APIRoute):
    """A route whose endpoint takes the request and returns a response, so is called directly."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        return self.endpoint


async def get_manifest(request: Request) -> Response:
    """Describe the latest version. The ETag is the quoted checksum."""
    latest = (await get_services(request)).bundles.latest
    if latest is None:
        raise NotFoundError("not_published", "Nothing has been published.")
    headers = {"ETag": f'"{latest.manifest.checksum}"', "Cache-Control": CACHE_WITH_REVALIDATION}
    if is_not_modified(request, headers["ETag"]):
        return Response(status_code=304, headers=headers)
    return Response(latest.manifest_body, headers=headers, media_type="application/json")


async def get_bundle(request: Request) -> Response:
    """Return a version's exact bytes. With its `checksum`, the response is cacheable forever."""
    if not VERSION_PATTERN.fullmatch(request.path_params["version"]):
        raise NotFoundError("version_not_found", "A version is a number of at most 10 digits.")
    version, checksum = int(request.path_params["version"]), request.query_params.get("checksum")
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


def add_reader_routes(app: FastAPI) -> None:
    add_route = partial(
        app.router.add_api_route,
        responses={304: {}, **describe_errors(404)},
        tags=["bundles"],
        route_class_override=RequestOnlyRoute,
    )
    add_route("/manifest", get_manifest, response_model=Manifest)
    add_route(
        "/bundle/{version}", get_bundle, response_model=Bundle, openapi_extra=BUNDLE_PARAMETERS
    )
