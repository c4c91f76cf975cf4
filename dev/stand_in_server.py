"""A stand-in for the reader routes that fails on command. It needs only the standard library.

The first line on stdout is the server's address.

PUT /control takes JSON, clears the request log and returns the manifest:
    bundle        the bundle to serve, or null for none; unchanged if absent
    fault         one of FAULTS; none if absent
    faultPath     the prefix of the paths that fail; all paths if absent
    delaySeconds  the duration of "delay" and "stalled_body"; 60 if absent
GET /control returns {"requests": [{"method", "path", "status"}]}.

Every media key exists: one that ends in ".mp3" is 2 s of silence, and any other a gray pixel.
"""

from __future__ import annotations

import argparse
import hashlib
import json
import time
from contextlib import suppress
from dataclasses import dataclass, field
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from typing import Any
from urllib.parse import urlsplit

FAULTS = ("not_found", "delay", "server_error", "bad_checksum", "captive_portal", "stalled_body")

# 77 empty MPEG-1 Layer III frames: 32 kbit/s, 44.1 kHz, mono.
SHORT_MP3 = (bytes.fromhex("fffb10c0") + bytes(100)) * 77
GRAY_JPEG = bytes.fromhex(
    "ffd8"
    f"ffdb004300{'01' * 64}"  # Quantization table
    "ffc0000b080001000101011100"  # Frame: 1 x 1, one component
    f"ffc400140001{'00' * 16}"  # DC Huffman table
    f"ffc400141001{'00' * 16}"  # AC Huffman table
    "ffda0008010100003f003f"  # Scan: one empty block
    "ffd9"
)
PORTAL_PAGE = b"<!doctype html><title>Guest Wi-Fi</title><p>Accept the terms to continue.</p>"


@dataclass
class Reply:
    status: int
    body: bytes = b""
    content_type: str = "application/json"
    etag: str | None = None


def create_json_reply(value: object, status: int = 200) -> Reply:
    return Reply(status, json.dumps(value).encode())


def create_error_reply(status: int, code: str, message: str) -> Reply:
    return create_json_reply({"code": code, "message": message}, status)


@dataclass
class StandIn:
    bundle_body: bytes = b""
    manifest: dict[str, Any] | None = None
    fault: str | None = None
    fault_path: str = "/"
    delay_seconds: float = 0
    requests: list[dict[str, object]] = field(default_factory=list)

    def configure(self, options: dict[str, Any]) -> None:
        if options.get("fault") not in (None, *FAULTS):
            raise ValueError(f"fault must be one of {FAULTS}, not {options['fault']!r}")
        if "bundle" in options:
            self.set_bundle(options["bundle"])
        self.fault = options.get("fault")
        self.fault_path = options.get("faultPath", "/")
        self.delay_seconds = options.get("delaySeconds", 60)
        self.requests = []

    def set_bundle(self, bundle: dict[str, Any] | None) -> None:
        if bundle is None:
            self.manifest = None
            return
        bundle.setdefault("publishedAt", time.strftime("%Y-%m-%dT%H:%M:%SZ", time.gmtime()))
        self.bundle_body = json.dumps(bundle, ensure_ascii=False, separators=(",", ":")).encode()
        self.manifest = {
            "version": bundle["version"],
            "publishedAt": bundle["publishedAt"],
            "checksum": hashlib.sha256(self.bundle_body).hexdigest(),
        }

    def get_fault(self, path: str) -> str | None:
        return self.fault if path.startswith(self.fault_path) else None

    def create_reply(self, path: str) -> Reply:
        fault = self.get_fault(path)
        if fault == "server_error":
            return create_error_reply(500, "internal_error", "Simulated server error.")
        if fault == "captive_portal":
            return Reply(200, PORTAL_PAGE, "text/html")
        reply = None if fault == "not_found" else self.find_resource(path)
        code = "not_published" if path == "/manifest" else "not_found"
        return reply or create_error_reply(404, code, f"{path} does not exist.")

    def find_resource(self, path: str) -> Reply | None:
        if path == "/health":
            return create_json_reply({"status": "ok"})
        if path.startswith("/media/"):
            is_audio = path.endswith(".mp3")
            return (
                Reply(200, SHORT_MP3, "audio/mpeg")
                if is_audio
                else Reply(200, GRAY_JPEG, "image/jpeg")
            )
        if self.manifest is None:
            return None
        if path == "/manifest":
            reply = create_json_reply(self.manifest)
            reply.etag = f'"{self.manifest["checksum"]}"'
            return reply
        if path == f"/bundle/{self.manifest['version']}":
            # Still valid JSON, so that only the checksum can reveal the difference.
            padding = b" " if self.get_fault(path) == "bad_checksum" else b""
            return Reply(200, self.bundle_body + padding)
        return None


stand_in = StandIn()


class RequestHandler(BaseHTTPRequestHandler):
    def do_PUT(self) -> None:
        body = self.rfile.read(int(self.headers.get("Content-Length", 0)))
        if self.path != "/control":
            self.send_reply(create_error_reply(404, "not_found", f"{self.path} does not exist."))
            return
        try:
            stand_in.configure(json.loads(body))
        except (ValueError, KeyError) as error:
            self.send_reply(create_error_reply(422, "invalid_request", repr(error)))
        else:
            self.send_reply(create_json_reply(stand_in.manifest))

    def do_GET(self) -> None:
        path = urlsplit(self.path).path
        if path == "/control":
            self.send_reply(create_json_reply({"requests": stand_in.requests}))
            return
        fault, delay_seconds = stand_in.get_fault(path), stand_in.delay_seconds
        reply = stand_in.create_reply(path)
        if reply.etag and reply.etag == self.headers.get("If-None-Match"):
            reply = Reply(304, etag=reply.etag)
        stand_in.requests.append({"method": self.command, "path": path, "status": reply.status})
        if fault == "delay":
            time.sleep(delay_seconds)
        self.send_reply(reply, delay_seconds if fault == "stalled_body" else 0)

    def send_reply(self, reply: Reply, stall_seconds: float = 0) -> None:
        """Send `reply`, pausing for `stall_seconds` halfway through its body."""
        midpoint = len(reply.body) // 2
        with suppress(ConnectionError):
            self.send_response(reply.status)
            self.send_header("Content-Type", reply.content_type)
            self.send_header("Content-Length", str(len(reply.body)))
            if reply.etag:
                self.send_header("ETag", reply.etag)
            self.end_headers()
            self.wfile.write(reply.body[:midpoint])
            time.sleep(stall_seconds)
            self.wfile.write(reply.body[midpoint:])

    def log_message(self, format: str, *args: Any) -> None:
        """Stay silent. GET /control returns the log."""


def main() -> None:
    parser = argparse.ArgumentParser(
        description=__doc__, formatter_class=argparse.RawDescriptionHelpFormatter
    )
    parser.add_argument("--port", type=int, default=0, help="0, the default, picks a free port")
    with ThreadingHTTPServer(("127.0.0.1", parser.parse_args().port), RequestHandler) as server:
        print(f"http://127.0.0.1:{server.server_port}", flush=True)
        with suppress(KeyboardInterrupt):
            server.serve_forever()


if __name__ == "__main__":
    main()
