import uuid
from typing import Any

from flask import Response
from flask_smorest import Blueprint
from sqlalchemy.orm import joinedload

from okolo.auth.access import allow_anonymous, get_current_editor
from okolo.extensions import limiter
from okolo.inputs import PageQuerySchema
from okolo.pagination import Page, select_page
from okolo.push.devices import count_devices, register_device, unregister_device
from okolo.push.models import PushNotice
from okolo.push.notices import (
    get_latest_sequence,
    list_recent_notices,
    retry_delivery,
    select_notices,
    send_notice,
)
from okolo.push.schemas import (
    DeviceInputSchema,
    DeviceSchema,
    NoticeListSchema,
    NoticeQuerySchema,
    PushAudienceSchema,
    PushNoticeInputSchema,
    PushNoticePageSchema,
    PushNoticeSchema,
)
from okolo.response_cache import serve_cached_json

# High, because many phones can share one client address behind NAT.
DEVICE_RATE_LIMIT = "120/minute"

blueprint = Blueprint("push", __name__, description="Push notices.")


@blueprint.post("/devices")
@allow_anonymous
@limiter.limit(DEVICE_RATE_LIMIT)
@blueprint.response(201, DeviceSchema)
def create_device() -> dict[str, Any]:
    """Register a phone. It should announce only notices after `latestSequence`."""
    return {"token": register_device(), "latest_sequence": get_latest_sequence()}


@blueprint.delete("/devices")
@allow_anonymous
@limiter.limit(DEVICE_RATE_LIMIT)
@blueprint.arguments(DeviceInputSchema)
@blueprint.response(204)
def delete_device(values: dict[str, str]) -> None:
    """Unregister a phone. An unknown token succeeds too."""
    unregister_device(values["token"])


@blueprint.get("/notices")
@allow_anonymous
@blueprint.arguments(NoticeQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, NoticeListSchema)
def list_notices(after: int) -> Response:
    """List the newest 50 notices, newest first."""
    return serve_cached_json(lambda: _build_notice_list(after))


def _build_notice_list(after: int) -> dict[str, Any]:
    notices = list_recent_notices()
    payload: dict[str, Any] = NoticeListSchema().dump(
        {
            "items": [notice for notice in notices if notice.sequence > after],
            "latest_sequence": notices[0].sequence if notices else 0,
        }
    )
    return payload


@blueprint.get("/push")
@blueprint.arguments(PageQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, PushNoticePageSchema)
def list_sent_notices(page: int, page_size: int) -> Page:
    """List sent notices with their delivery status, newest first."""
    statement = select_notices().options(
        joinedload(PushNotice.sender), joinedload(PushNotice.delivery_job)
    )
    return select_page(statement, page, page_size)


@blueprint.post("/push")
@blueprint.arguments(PushNoticeInputSchema)
@blueprint.response(201, PushNoticeSchema)
def create_notice(values: dict[str, Any]) -> PushNotice:
    """Send a notice. Repeating the request returns the same notice and sends nothing."""
    return send_notice(values, get_current_editor())


@blueprint.get("/push/audience")
@blueprint.response(200, PushAudienceSchema)
def get_audience() -> dict[str, int]:
    """Count the registered phones."""
    return {"device_count": count_devices()}


@blueprint.post("/push/<uuid:notice_id>/delivery")
@blueprint.response(200, PushNoticeSchema)
def restart_delivery(notice_id: uuid.UUID) -> PushNotice:
    """Retry a failed delivery. Phones do not show the notice a second time."""
    return retry_delivery(notice_id)
