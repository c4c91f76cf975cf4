"""An SMTP server that records messages, and fails on command."""

import email
import email.policy
import threading
from contextlib import contextmanager
from socketserver import StreamRequestHandler, ThreadingTCPServer


class SmtpHandler(StreamRequestHandler):
    def handle(self):
        server = self.server
        server.connection_count += 1
        server.may_greet.wait()
        if not server.is_available:
            self.wfile.write(b"421 Unavailable\r\n")
            return
        self.wfile.write(b"220 Ready\r\n")
        for line in self.rfile:
            self.wfile.write(self.run_command(line.decode().strip().lower()))

    def run_command(self, command):
        if command == "quit":
            return b"221 Closing\r\n"
        if command == f"rcpt to:<{self.server.refused_recipient}>":
            return b"450 Mailbox busy\r\n"
        if command == "data":
            self.wfile.write(b"354 Continue\r\n")
            data = b"".join(iter(self.rfile.readline, b".\r\n"))
            self.server.messages.append(email.message_from_bytes(data, policy=email.policy.default))
        return b"250 OK\r\n"


class SmtpServer(ThreadingTCPServer):
    daemon_threads = True

    def __init__(self):
        super().__init__(("127.0.0.1", 0), SmtpHandler)
        self.messages = []
        self.connection_count = 0
        self.is_available = True
        self.refused_recipient = None
        self.may_greet = threading.Event()
        self.may_greet.set()


@contextmanager
def start_smtp_server():
    with SmtpServer() as server:
        threading.Thread(target=server.serve_forever, args=[0.01]).start()
        try:
            yield server
        finally:
            server.shutdown()
