"""Sends the invitation and password reset messages."""

import enum
import logging
from datetime import timedelta

from celery.exceptions import SoftTimeLimitExceeded
from flask import current_app, render_template
from flask_mail import Message
from kombu.exceptions import OperationalError as BrokerError

from okolo.auth.accounts import find_editor
from okolo.auth.models import Editor
from okolo.auth.tokens import TokenPurpose, encode_token
from okolo.database import get_current_time
from okolo.errors import ApiError
from okolo.extensions import celery, mail

# Flask-Mail sets no socket timeout, so only the task's time limit ends a stalled send.
SMTP_TIME_LIMIT_SEC = 30

logger = logging.getLogger(__name__)


class MailKind(enum.StrEnum):
    INVITATION = "invitation"
    PASSWORD_RESET = "password_reset"


SUBJECTS = {
    MailKind.INVITATION: "Okolo: zaproszenie / invitation",
    MailKind.PASSWORD_RESET: "Okolo: nowe hasło / password reset",
}
LINK_LIFETIMES = {
    MailKind.INVITATION: timedelta(days=7),
    MailKind.PASSWORD_RESET: timedelta(minutes=60),
}


class MailDeliveryError(Exception):
    """Replaces an SMTP error, whose text can hold the recipient's address."""


def enqueue_account_mail(email: str, kind: MailKind) -> None:
    try:
        send_account_mail.delay(email, kind.value)
    except BrokerError as error:
        logger.error("The %s message was not enqueued: %s", kind, error)
        raise ApiError(503, "queue_unavailable", "Redis is unavailable.") from error


@celery.task(
    soft_time_limit=SMTP_TIME_LIMIT_SEC,
    autoretry_for=(MailDeliveryError,),
    retry_backoff=30,
    max_retries=5,
)
def send_account_mail(email: str, kind: str) -> None:
    """Mail a link to `email` if it is an active editor's.

    The lookup is here, so that a reset request takes the same time for every address.
    """
    editor = find_editor(email)
    if editor is None or not editor.is_active:
        return
    try:
        mail.send(_create_message(editor, MailKind(kind)))
    except (OSError, SoftTimeLimitExceeded) as error:
        raise MailDeliveryError(f"{type(error).__name__} for editor {editor.id}") from None


def _create_message(editor: Editor, kind: MailKind) -> Message:
    lifetime = LINK_LIFETIMES[kind]
    token = encode_token(editor, TokenPurpose.SET_PASSWORD, get_current_time() + lifetime)
    body = render_template(
        f"mail/{kind}.txt",
        display_name=" ".join(editor.display_name.split()),
        # A browser sends no fragment, so the token stays out of access logs.
        link=f"{current_app.config['CONSOLE_URL']}/set-password#token={token}",
        lifetime=lifetime,
    )
    return Message(SUBJECTS[kind], recipients=[editor.email], body=body)
