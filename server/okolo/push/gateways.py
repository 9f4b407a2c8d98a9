"""The gateways that PUSH_GATEWAY selects. Phones poll `GET /notices` with either."""

from typing import Protocol

import httpx
from flask import current_app

from okolo.jobs.runner import JobError
from okolo.push.models import PushNotice
from okolo.push.schemas import NoticeSchema

WEBHOOK_TIMEOUT_SEC = 10


class PushGateway(Protocol):
    def deliver_notice(self, notice: PushNotice) -> None:
        """Deliver `notice`, or raise JobError."""


class PollingGateway:
    def deliver_notice(self, notice: PushNotice) -> None:
        """Transmit nothing: `GET /notices` has served `notice` since it was committed."""


class WebhookGateway:
    def __init__(self, url: str) -> None:
        self._url = url

    def deliver_notice(self, notice: PushNotice) -> None:
        # The messages omit the URL, which may contain a secret and is not for editors.
        try:
            response = httpx.post(
                self._url,
                json=NoticeSchema().dump(notice),
                headers={"Idempotency-Key": str(notice.id)},
                timeout=WEBHOOK_TIMEOUT_SEC,
            )
        except httpx.HTTPError as error:
            message = f"The request to PUSH_WEBHOOK_URL failed with {type(error).__name__}."
            raise JobError("webhook_unreachable", message) from error
        if not response.is_success:
            message = f"PUSH_WEBHOOK_URL answered with status {response.status_code}."
            raise JobError("webhook_rejected", message)


def create_gateway() -> PushGateway:
    if current_app.config["PUSH_GATEWAY"] == "webhook":
        return WebhookGateway(current_app.config["PUSH_WEBHOOK_URL"])
    return PollingGateway()
