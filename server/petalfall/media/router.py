import re
from typing import Annotated, Any

from fastapi import APIRouter, Path, Request, Response
from fastapi.concurrency import run_in_threadpool
from fastapi.responses import FileResponse

from petalfall.auth.dependencies import create_editor_router
from petalfall.caching import CACHE_FOREVER, is_not_modified
from petalfall.dependencies import ServicesDependency
from petalfall.error_handlers import describe_errors
from petalfall.errors import NotFoundError
from petalfall.limits import MAX_AUDIO_BYTES
from petalfall.media.schemas import MEDIA_KEY_PATTERN, ImageSize, MediaDescription, MediaKeys

BINARY_CONTENT = {"schema": {"type": "string", "format": "binary"}}
MEDIA_CONTENT = dict.fromkeys(
    ["image/jpeg", "audio/mpeg", "audio/aac", "audio/mp4"], BINARY_CONTENT
)
MEDIA_RESPONSES: dict[int | str, dict[str, Any]] = {
    200: {"content": MEDIA_CONTENT},
    206: {"content": MEDIA_CONTENT},
    304: {},
    **describe_errors(404, 422),
}

router = APIRouter(tags=["media"], default_response_class=FileResponse, responses=MEDIA_RESPONSES)
editor_router = create_editor_router("media", MAX_AUDIO_BYTES)


@router.get("/media/{key}")
@router.head("/media/{key}", name="head_media")
def get_media(
    request: Request, services: ServicesDependency, key: str, size: ImageSize | None = None
) -> Response:
    """Return a file, or a range of it. `size` has no effect on audio."""
    if not re.fullmatch(MEDIA_KEY_PATTERN, key):
        raise NotFoundError("media_not_found", f"A media key matches {MEDIA_KEY_PATTERN}.")
    file = services.media.get_file(key)
    variant = size if size and file.kind == "image" else "full"
    headers = {
        "Cache-Control": CACHE_FOREVER,
        "ETag": f'"{file.storage_id}-{variant}"',
        "X-Content-Type-Options": "nosniff",
    }
    if is_not_modified(request, headers["ETag"]):
        return Response(status_code=304, headers=headers)
    path = services.media.storage.get_path(file.storage_id, variant)
    return FileResponse(
        path, headers=headers, media_type=file.content_type, stat_result=path.stat()
    )


@editor_router.put(
    "/media/{key}",
    status_code=201,
    responses={
        200: {"model": MediaDescription, "description": "The key already held this content"},
        **describe_errors(409),
    },
    openapi_extra={
        "requestBody": {"required": True, "content": {"application/octet-stream": BINARY_CONTENT}}
    },
)
async def upload_media(
    request: Request,
    response: Response,
    services: ServicesDependency,
    key: Annotated[str, Path(pattern=MEDIA_KEY_PATTERN)],
) -> MediaDescription:
    """Store one file under a write-once key. Its content decides its type."""
    content = await request.body()
    file, is_created = await run_in_threadpool(services.media.store_upload, key, content)
    response.status_code = 201 if is_created else 200
    return MediaDescription.model_validate(file, from_attributes=True)


@editor_router.post("/media/missing")
def find_missing_media(services: ServicesDependency, body: MediaKeys) -> MediaKeys:
    """Return those of `keys` that the server lacks."""
    return MediaKeys(keys=services.media.find_missing_keys(body.keys))
