"""The real server in a child process."""

import os
import subprocess
import sys
import threading
import time
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

import httpx
import psutil

from petalfall.config import ENV_PREFIX
from tests.support.settings import EDITOR_HEADERS

SERVER_DIRECTORY = Path(__file__).parents[2]
TIMEOUT_SECONDS = 60


@dataclass
class RunningServer:
    process: subprocess.Popen
    url: str
    reader: httpx.Client
    editor: httpx.Client


def get_variables(settings):
    return {
        "PETALFALL_DATABASE_URL": settings.database_url,
        "PETALFALL_MEDIA_DIRECTORY": str(settings.media_directory),
        "PETALFALL_PASSPHRASE_HASH": settings.passphrase_hash.get_secret_value(),
        "PETALFALL_TOKEN_SECRET": settings.token_secret.get_secret_value(),
    }


def create_client(url, headers=None):
    client = httpx.Client(base_url=url, headers=headers, timeout=TIMEOUT_SECONDS, trust_env=False)
    # A pooled connection can be closed under a request, by the server or by another thread.
    client.headers["Connection"] = "close"
    return client


@contextmanager
def start_process(arguments, **options):
    """Run a Python server that prints its address first, and kill it on exit."""
    with subprocess.Popen(
        [sys.executable, *arguments], stdout=subprocess.PIPE, text=True, **options
    ) as process:
        try:
            url = process.stdout.readline().strip()
            assert url.startswith("http://127.0.0.1:")
            with create_client(url) as reader, create_client(url, headers=EDITOR_HEADERS) as editor:
                yield RunningServer(process, url, reader, editor)
        finally:
            process.kill()


def start_server(
    settings, entry_point=("-m", "petalfall"), directory=SERVER_DIRECTORY, **variables
):
    inherited = {name: value for name, value in os.environ.items() if ENV_PREFIX not in name}
    return start_process(
        [*entry_point, "serve", "--port", "0"],
        cwd=directory,
        env=inherited | get_variables(settings) | variables,
    )


def wait_until(condition):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not condition():
        assert time.monotonic() < deadline, f"Timed out after {TIMEOUT_SECONDS} s"
        time.sleep(0.01)


@contextmanager
def track_memory_growth(process):
    """Yield a function that returns the peak growth of `process`'s resident memory in bytes."""
    read_memory = psutil.Process(process.pid).memory_info
    samples = [read_memory().rss]
    is_stopped = threading.Event()

    def collect_samples():
        while not is_stopped.wait(0.005):
            samples.append(read_memory().rss)

    sampler = threading.Thread(target=collect_samples)
    sampler.start()
    try:
        yield lambda: max(samples) - samples[0]
    finally:
        is_stopped.set()
        sampler.join()
