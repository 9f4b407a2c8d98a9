"""A loopback HTTP server that records requests and gives a scripted response."""

import threading
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field

from werkzeug import Request, Response
from werkzeug.serving import make_server


@dataclass
class ScriptedServer:
    url: str = ""
    status: int = 200
    body: str = ""
    requests: list[Request] = field(default_factory=list)


@contextmanager
def run_scripted_server() -> Iterator[ScriptedServer]:
    script = ScriptedServer()

    @Request.application
    def handle_request(request: Request) -> Response:
        request.get_data(cache=True)
        script.requests.append(request)
        return Response(script.body, script.status, content_type="application/json")

    server = make_server("127.0.0.1", 0, handle_request)
    script.url = f"http://127.0.0.1:{server.server_port}"
    thread = threading.Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01})
    thread.start()
    try:
        yield script
    finally:
        server.shutdown()
        thread.join()


def get_stopped_server_url() -> str:
    with run_scripted_server() as server:
        return server.url
