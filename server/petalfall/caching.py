"""HTTP cache validation."""

from fastapi import Request

CACHE_FOREVER = "public, max-age=31536000, immutable"
CACHE_WITH_REVALIDATION = "no-cache"


def is_not_modified(request: Request, etag: str) -> bool:
    """Return whether `If-None-Match` lists `etag`. A compressing proxy may have weakened it."""
    header = request.headers.get("if-none-match")
    if header is None:
        return False
    candidates = [candidate.strip().removeprefix("W/") for candidate in header.split(",")]
    return etag.removeprefix("W/") in candidates or "*" in candidates
