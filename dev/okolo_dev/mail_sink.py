"""An SMTP server that delivers nothing. It lists its messages at `/` and, as JSON, `/messages`."""

import argparse
import email
import email.policy
import logging
from dataclasses import dataclass
from datetime import UTC, datetime

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session
from flask import Flask, Response, jsonify, render_template_string
from werkzeug.serving import make_server

HOST = "127.0.0.1"
PAGE_TEMPLATE = """<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width">
<title>Okolo mailbox</title>
<style>
  body { font: 16px/1.5 system-ui; max-width: 46rem; margin: 2rem auto; padding: 0 1rem }
  article { border-top: 1px solid #ccc }
  pre { font: inherit; white-space: pre-wrap; overflow-wrap: anywhere }
</style>
<h1>Okolo mailbox</h1>
{% for message in messages %}
<article>
  <h2>{{ message.subject }}</h2>
  <p>To {{ message.to | join(", ") }}, {{ message.received }}</p>
  <pre>{{ message.text | urlize }}</pre>
</article>
{% else %}
<p>No messages yet. Invite an editor or ask for a password reset, then reload.</p>
{% endfor %}
"""


@dataclass(frozen=True)
class ReceivedMessage:
    to: list[str]
    subject: str
    text: str
    received: str


class Mailbox:
    """An aiosmtpd handler that keeps messages in memory, newest first."""

    def __init__(self) -> None:
        self.messages: list[ReceivedMessage] = []

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = email.message_from_bytes(
            envelope.original_content or b"", policy=email.policy.default
        )
        body = message.get_body(("plain",))
        received_message = ReceivedMessage(
            to=envelope.rcpt_tos,
            subject=str(message["Subject"]),
            text=body.get_content() if body else "",
            received=datetime.now(UTC).isoformat(timespec="seconds"),
        )
        self.messages.insert(0, received_message)
        return "250 OK"


def create_web_app(mailbox: Mailbox) -> Flask:
    app = Flask(__name__)

    @app.get("/")
    def render_messages() -> str:
        return render_template_string(PAGE_TEMPLATE, messages=mailbox.messages)

    @app.get("/messages")
    def list_messages() -> Response:
        return jsonify(mailbox.messages)

    return app


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--smtp-port", type=int, required=True)
    parser.add_argument("--http-port", type=int, required=True)
    arguments = parser.parse_args()

    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    mailbox = Mailbox()
    Controller(mailbox, hostname=HOST, port=arguments.smtp_port).start()
    make_server(HOST, arguments.http_port, create_web_app(mailbox), threaded=True).serve_forever()


if __name__ == "__main__":
    main()
