"""Fan-out of the newest message to subscribers on the event loop."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager


class Broadcaster:
    def __init__(self) -> None:
        self._queues: set[asyncio.Queue[str]] = set()

    @contextmanager
    def subscribe(self) -> Iterator[asyncio.Queue[str]]:
        queue: asyncio.Queue[str] = asyncio.Queue(maxsize=1)
        self._queues.add(queue)
        try:
            yield queue
        finally:
            self._queues.remove(queue)

    def broadcast_message(self, message: str) -> None:
        """Queue `message` without waiting. It replaces one that a slow subscriber has not read."""
        for queue in self._queues:
            if queue.full():
                queue.get_nowait()
            queue.put_nowait(message)
