"""The production server: one uvicorn worker."""

import gc
import logging
import resource
import socket
import sys
from contextlib import suppress

import uvicorn
from fastapi import FastAPI

from petalfall.config import Settings
from petalfall.main import create_app
from petalfall.operations.lock import lock_storage

COLLECTION_THRESHOLD = 20_000
CONNECTION_BACKLOG = 2048
OPEN_FILE_LIMIT = 65_536


def raise_open_file_limit() -> None:
    """Raise the soft limit, often 1,024: each open app holds a socket."""
    soft_limit, hard_limit = resource.getrlimit(resource.RLIMIT_NOFILE)
    ceiling = OPEN_FILE_LIMIT if hard_limit == resource.RLIM_INFINITY else hard_limit
    with suppress(ValueError, OSError):
        resource.setrlimit(resource.RLIMIT_NOFILE, (max(soft_limit, ceiling), hard_limit))


def shorten_interpreter_pauses() -> None:
    """Keep readers' latency low while a worker thread validates a bundle."""
    # A full garbage collection would otherwise scan every imported module, for about 100 ms.
    gc.freeze()
    # At the default of 700 allocations, collections rescan a large bundle as it is parsed.
    gc.set_threshold(COLLECTION_THRESHOLD)
    # The event loop waits this long for the GIL after each system call. The default is 5 ms.
    sys.setswitchinterval(0.0005)


def open_listener(host: str, port: int) -> socket.socket:
    """Listen on `host` and `port`, and print the address, which port 0 leaves to the system."""
    is_ipv6 = ":" in host
    family = socket.AF_INET6 if is_ipv6 else socket.AF_INET
    listener = socket.create_server((host, port), family=family, backlog=CONNECTION_BACKLOG)
    # Accepted sockets inherit this. Without it, a body waits 40 ms for the headers' ACK.
    listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
    url_host = f"[{host}]" if is_ipv6 else host
    print(f"http://{url_host}:{listener.getsockname()[1]}", flush=True)
    return listener


def create_server_config(app: FastAPI, trusted_proxies: list[str]) -> uvicorn.Config:
    return uvicorn.Config(
        app,
        access_log=False,
        backlog=CONNECTION_BACKLOG,
        forwarded_allow_ips=trusted_proxies,
        server_header=False,
        timeout_graceful_shutdown=10,
        # Clients send nothing, and a compressor per socket costs more than it saves.
        ws_max_size=1024,
        ws_per_message_deflate=False,
    )


def run_server(settings: Settings, host: str, port: int) -> None:
    logging.basicConfig(format="%(levelname)s: %(name)s: %(message)s")
    raise_open_file_limit()
    app = create_app(settings)
    config = create_server_config(app, settings.trusted_proxies)
    with lock_storage(settings):
        # Before listening: uvicorn would report a failure with a traceback.
        app.state.services.prepare_storage()
        with open_listener(host, port) as listener:
            shorten_interpreter_pauses()
            uvicorn.Server(config).run(sockets=[listener])
