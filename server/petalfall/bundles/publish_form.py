"""The multipart body of `POST /publish`."""

import re
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager

from fastapi import Request
from starlette.datastructures import FormData, UploadFile
from starlette.formparsers import MultiPartException, MultiPartParser

from petalfall.bundles.publisher import Upload
from petalfall.errors import InvalidInputError, TooLargeError
from petalfall.limits import MAX_AUDIO_BYTES, MAX_BUNDLE_BYTES, MAX_REQUEST_FILES
from petalfall.media.schemas import MEDIA_KEY_PATTERN

PUBLISH_REQUEST_BODY = {
    "required": True,
    "content": {
        "multipart/form-data": {
            "schema": {
                "type": "object",
                "required": ["bundle"],
                "properties": {
                    "bundle": {"$ref": "#/components/schemas/Bundle"},
                    "media": {
                        "description": "Files that the server lacks, each named by its key.",
                        "type": "array",
                        "items": {"type": "string", "format": "binary"},
                    },
                },
            },
            "encoding": {"bundle": {"contentType": "application/json"}},
        }
    },
}


class PublishFormParser(MultiPartParser):
    # The default keeps up to 1 MiB of every file in memory.
    spool_max_size = 16 * 1024


def create_bundle_size_error() -> TooLargeError:
    message = f"The bundle exceeds {MAX_BUNDLE_BYTES} bytes."
    return TooLargeError("bundle_too_large", message, limit=MAX_BUNDLE_BYTES)


@asynccontextmanager
async def open_publish_form(request: Request) -> AsyncIterator[FormData]:
    if not request.headers.get("content-type", "").lower().startswith("multipart/form-data"):
        raise InvalidInputError("invalid_request", "The body must be multipart/form-data.")
    parser = PublishFormParser(
        request.headers,
        request.stream(),
        max_files=MAX_REQUEST_FILES,
        max_fields=1,
        max_part_size=MAX_BUNDLE_BYTES,
    )
    try:
        form = await parser.parse()
    except MultiPartException as error:
        # Starlette distinguishes its limits by message alone.
        if error.message.startswith("Part exceeded"):
            raise create_bundle_size_error() from error
        if error.message.startswith("Too many files"):
            raise TooLargeError("too_many_files", error.message, limit=MAX_REQUEST_FILES) from error
        raise InvalidInputError("invalid_request", error.message) from error
    try:
        yield form
    finally:
        await form.close()


async def read_bundle_part(form: FormData) -> bytes:
    parts = form.getlist("bundle")
    if len(parts) != 1:
        raise InvalidInputError("invalid_request", f"Expected 1 bundle part, got {len(parts)}.")
    if isinstance(parts[0], str):
        return parts[0].encode()
    body = await parts[0].read(MAX_BUNDLE_BYTES + 1)
    if len(body) > MAX_BUNDLE_BYTES:
        raise create_bundle_size_error()
    return body


def read_media_parts(form: FormData) -> Iterator[Upload]:
    """Yield the uploads one at a time, each cut off one byte past the largest media limit."""
    for part in form.getlist("media"):
        if not isinstance(part, UploadFile):
            raise InvalidInputError("invalid_request", "A media part needs a file name.")
        key = part.filename or ""
        if not re.fullmatch(MEDIA_KEY_PATTERN, key):
            message = f"The file name {key!r} of a media part does not match {MEDIA_KEY_PATTERN}."
            raise InvalidInputError("invalid_request", message)
        yield key, part.file.read(MAX_AUDIO_BYTES + 1)
