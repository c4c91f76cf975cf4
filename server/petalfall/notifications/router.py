import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect

from petalfall.dependencies import ServicesDependency

router = APIRouter()


async def forward_messages(queue: asyncio.Queue[str], websocket: WebSocket) -> None:
    with suppress(WebSocketDisconnect):
        while True:
            await websocket.send_text(await queue.get())


@router.websocket("/updates")
async def stream_updates(websocket: WebSocket, services: ServicesDependency) -> None:
    """Send the manifest after each publish. Messages from the client are ignored."""
    with services.broadcaster.subscribe() as queue:
        await websocket.accept()
        async with asyncio.TaskGroup() as tasks:
            forwarder = tasks.create_task(forward_messages(queue, websocket))
            while (await websocket.receive())["type"] != "websocket.disconnect":
                pass
            forwarder.cancel()
