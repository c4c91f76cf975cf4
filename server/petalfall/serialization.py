"""The stored forms of JSON values and times."""

import json
from datetime import UTC, datetime


def encode_json(value: object) -> bytes:
    """Return compact UTF-8 JSON. Raises `ValueError` for NaN, infinity or a lone surrogate."""
    return json.dumps(value, ensure_ascii=False, allow_nan=False, separators=(",", ":")).encode()


def format_time(time: datetime) -> str:
    """Return `time` as JavaScript's `toISOString` would, so that text order is time order."""
    return time.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")
