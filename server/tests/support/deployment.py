"""gunicorn and a Celery worker as real processes, with proxies to PostgreSQL and Redis."""

import os
import resource
import signal
import socket
import subprocess
import sys
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass
from pathlib import Path

from sqlalchemy import make_url

from tests.support.tcp_proxy import TcpProxy

SERVER_DIRECTORY = Path(__file__).parents[2]
MEMORY_CAP_BYTES = 1024**3


class Process:
    """A Python module that runs under MEMORY_CAP_BYTES and logs to `log_path`."""

    def __init__(
        self, arguments: str, environment: dict[str, str], log_path: Path, pass_fds: tuple = ()
    ) -> None:
        self.arguments = arguments.split()
        # OpenBLAS reserves memory for each core, which would make the cap depend on the machine.
        self.environment = os.environ | environment | {"OPENBLAS_NUM_THREADS": "1"}
        self.log_path = log_path
        self.pass_fds = pass_fds
        self.start()

    def start(self) -> None:
        with self.log_path.open("a") as log:
            self.process = subprocess.Popen(
                [sys.executable, "-m", *self.arguments],
                cwd=SERVER_DIRECTORY,
                env=self.environment,
                stdout=log,
                stderr=log,
                pass_fds=self.pass_fds,
                start_new_session=True,
                preexec_fn=_limit_memory,
            )

    def kill(self) -> None:
        os.killpg(self.process.pid, signal.SIGKILL)
        self.process.wait()


def _limit_memory() -> None:
    if sys.platform == "linux":
        resource.setrlimit(resource.RLIMIT_DATA, (MEMORY_CAP_BYTES, MEMORY_CAP_BYTES))


@dataclass(frozen=True)
class Deployment:
    url: str
    api: Process
    worker: Process
    database_proxy: TcpProxy
    redis_proxy: TcpProxy


@contextmanager
def start_deployment(environment: dict[str, str], log_directory: Path) -> Iterator[Deployment]:
    with ExitStack() as stack:
        database_proxy, database_url = stack.enter_context(
            _start_proxy(environment["DATABASE_URL"], default_port=5432)
        )
        redis_proxy, redis_url = stack.enter_context(
            _start_proxy(environment["REDIS_URL"], default_port=6379)
        )
        # The socket listens before gunicorn starts, so the first request simply waits for it.
        listener = stack.enter_context(socket.create_server(("127.0.0.1", 0)))
        url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        # Bound but not listening: mail goes to a port that is ours and refuses it.
        mail_socket = stack.enter_context(socket.socket())
        mail_socket.bind(("127.0.0.1", 0))
        settings = environment | {
            "MAIL_SERVER": "127.0.0.1",
            "MAIL_PORT": str(mail_socket.getsockname()[1]),
            "DATABASE_URL": database_url,
            "REDIS_URL": redis_url,
            "PUBLIC_URL": url,
        }

        api_arguments = f"gunicorn --workers 1 --bind fd://{listener.fileno()}"
        api = Process(api_arguments, settings, log_directory / "api.log", (listener.fileno(),))
        stack.callback(api.kill)
        worker_arguments = "celery -A okolo.worker worker --concurrency 1 --loglevel INFO"
        worker = Process(worker_arguments, settings, log_directory / "worker.log")
        stack.callback(worker.kill)
        yield Deployment(url, api, worker, database_proxy, redis_proxy)


@contextmanager
def _start_proxy(target_url: str, default_port: int) -> Iterator[tuple[TcpProxy, str]]:
    """Yield a proxy to `target_url`, and the URL that goes through it."""
    url = make_url(target_url)
    with TcpProxy(url.host or "localhost", url.port or default_port) as proxy:
        yield (
            proxy,
            url.set(host="127.0.0.1", port=proxy.port).render_as_string(hide_password=False),
        )
