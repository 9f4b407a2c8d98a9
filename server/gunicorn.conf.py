"""gunicorn reads this file when it starts in this directory."""

import os

wsgi_app = "okolo.app:create_app()"
bind = "127.0.0.1:8000"
workers = int(os.environ.get("WEB_CONCURRENCY", "2"))
# Each open console holds one thread for its WebSocket.
worker_class = "gthread"
threads = 32
graceful_timeout = 10
control_socket_disable = True
