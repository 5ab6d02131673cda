import select
import socket
from contextlib import suppress
from socketserver import BaseRequestHandler, ThreadingTCPServer
from threading import Thread

POLL_INTERVAL_SECONDS = 0.05
BUFFER_SIZE = 65_536


class TcpProxy:
    """Forwards a loopback port to `target_address`, so that a test can simulate its outage."""

    def __init__(self, target_address):
        self.target_address = target_address
        self.port = 0
        self.server = None

    def start(self):
        if self.server:
            return
        self.server = ProxyServer(("127.0.0.1", self.port), ForwardingHandler)
        self.server.target_address = self.target_address
        self.port = self.server.server_address[1]
        Thread(target=self.server.serve_forever, args=[POLL_INTERVAL_SECONDS]).start()

    def stop(self):
        """Drop the open connections and refuse new ones."""
        if not self.server:
            return
        self.server.is_stopping = True
        self.server.shutdown()
        self.server.server_close()
        self.server = None


class ProxyServer(ThreadingTCPServer):
    allow_reuse_address = True
    request_queue_size = 64
    is_stopping = False


class ForwardingHandler(BaseRequestHandler):
    def handle(self):
        with socket.create_connection(self.server.target_address) as target, suppress(OSError):
            peers = {self.request: target, target: self.request}
            while not self.server.is_stopping:
                readable_sockets, _, _ = select.select(peers, [], [], POLL_INTERVAL_SECONDS)
                for source in readable_sockets:
                    if not (data := source.recv(BUFFER_SIZE)):
                        return
                    peers[source].sendall(data)
