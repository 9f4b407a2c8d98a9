"""A loopback proxy that simulates an outage without touching the real service."""

import select
import socket
import socketserver
import threading
from contextlib import suppress

BUFFER_BYTES = 64 * 1024


class TcpProxy(socketserver.ThreadingTCPServer):
    daemon_threads = True

    def __init__(self, target_host: str, target_port: int) -> None:
        super().__init__(("127.0.0.1", 0), ForwardingHandler)
        self.target_address = (target_host, target_port)
        self.port = self.server_address[1]
        self.is_available = True
        self.client_sockets: set[socket.socket] = set()
        threading.Thread(target=self.serve_forever, daemon=True).start()

    def __exit__(self, *_exception) -> None:
        self.start_outage()
        self.shutdown()
        self.server_close()

    def start_outage(self) -> None:
        """Drop every open connection, and each new one until `end_outage`."""
        self.is_available = False
        for client_socket in list(self.client_sockets):
            with suppress(OSError):
                client_socket.shutdown(socket.SHUT_RDWR)

    def end_outage(self) -> None:
        self.is_available = True

    def verify_request(self, _request, _client_address) -> bool:
        return self.is_available


class ForwardingHandler(socketserver.BaseRequestHandler):
    server: TcpProxy

    def handle(self) -> None:
        self.server.client_sockets.add(self.request)
        with socket.create_connection(self.server.target_address) as upstream, suppress(OSError):
            peers = {self.request: upstream, upstream: self.request}
            for peer in peers:
                peer.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
            while True:
                source = select.select(peers, [], [])[0][0]
                if not (data := source.recv(BUFFER_BYTES)):
                    return
                peers[source].sendall(data)

    def finish(self) -> None:
        self.server.client_sockets.discard(self.request)
