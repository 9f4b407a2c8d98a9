import argparse

from werkzeug.serving import make_server

from okolo_dev.fixture_server.app import create_app
from okolo_dev.fixture_server.package import build_fixture

parser = argparse.ArgumentParser(prog="python -m okolo_dev.fixture_server")
parser.add_argument("--port", type=int, default=8000, help="0 selects a free port")
port = parser.parse_args().port
server = make_server("127.0.0.1", port, create_app(build_fixture()), threaded=True)
print(f"http://127.0.0.1:{server.port}", flush=True)
server.serve_forever()
