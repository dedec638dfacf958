import select
import socket
import socketserver
import threading
from contextlib import suppress

POLL_INTERVAL_SECONDS = 0.02


class ForwardingHandler(socketserver.BaseRequestHandler):
    def handle(self):
        with socket.create_connection(self.server.target_address) as upstream, suppress(OSError):
            peers = {self.request: upstream, upstream: self.request}
            while not self.server.is_stopped:
                for source in select.select(peers, [], [], POLL_INTERVAL_SECONDS)[0]:
                    if not (data := source.recv(65536)):
                        return
                    peers[source].sendall(data)


class ForwardingServer(socketserver.ThreadingTCPServer):
    allow_reuse_address = True
    is_stopped = False


class TcpProxy:
    """A loopback port in front of a server. Stopping it closes every connection."""

    def __init__(self, host, port):
        self._target_address = host, port
        self.port = 0
        self.start()

    def start(self):
        self._server = ForwardingServer(("127.0.0.1", self.port), ForwardingHandler)
        self._server.target_address = self._target_address
        self.port = self._server.server_address[1]
        threading.Thread(target=self._server.serve_forever, args=(POLL_INTERVAL_SECONDS,)).start()

    def stop(self):
        self._server.is_stopped = True
        self._server.shutdown()
        self._server.server_close()

    def restart(self):
        self.stop()
        self.start()
