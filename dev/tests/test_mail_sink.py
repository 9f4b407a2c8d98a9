import asyncio
from email.message import EmailMessage

import pytest
from aiosmtpd.smtp import Envelope

from okolo_dev.mail_sink import Mailbox, create_web_app


@pytest.fixture
def mailbox_client():
    """A client of the web pages, after the sink has received one message."""
    message = EmailMessage()
    message["Subject"] = "Nowe hasło"
    message.set_content("<b>Anna</b> http://localhost/set-password")
    envelope = Envelope()
    envelope.rcpt_tos = ["anna@example.org"]
    envelope.original_content = message.as_bytes()
    mailbox = Mailbox()
    asyncio.run(mailbox.handle_DATA(None, None, envelope))
    return create_web_app(mailbox).test_client()


def test_listing_has_the_decoded_message(mailbox_client):
    [message] = mailbox_client.get("/messages").json

    assert (message["to"], message["subject"]) == (["anna@example.org"], "Nowe hasło")


def test_page_makes_links_clickable(mailbox_client):
    assert 'href="http://localhost/set-password"' in mailbox_client.get("/").text


def test_page_shows_markup_as_text(mailbox_client):
    assert "&lt;b&gt;Anna" in mailbox_client.get("/").text
