"""A request body limit whose refusal names the limit."""

from fastapi import Request
from starlette.types import Message

from petalfall.errors import TooLargeError


def limit_body(request: Request, max_bytes: int) -> Request:
    """Return a view of `request` that raises `TooLargeError` once its body exceeds `max_bytes`."""

    def check_size(byte_count: int) -> None:
        if byte_count > max_bytes:
            message = f"The request body exceeds {max_bytes} bytes."
            raise TooLargeError("request_too_large", message, limit=max_bytes)

    check_size(int(request.headers.get("content-length", 0)))
    received_bytes = 0

    async def receive() -> Message:
        nonlocal received_bytes
        message = await request.receive()
        received_bytes += len(message.get("body", b""))
        check_size(received_bytes)
        return message

    return Request(request.scope, receive)
