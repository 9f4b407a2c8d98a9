from collections.abc import Iterator

import pytest
from flask_mail import Message

from okolo.extensions import mail


@pytest.fixture
def outbox(app) -> Iterator[list[Message]]:
    with mail.record_messages() as messages:
        yield messages
