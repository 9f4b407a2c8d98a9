"""Stores notices and starts their delivery."""

import uuid
from typing import Any

from sqlalchemy import Select, select

from okolo.auth.models import Editor
from okolo.content.queries import (
    select_published_events,
    select_published_news,
    select_published_places,
)
from okolo.errors import ApiError, FieldError
from okolo.extensions import db
from okolo.jobs.models import Job, JobKind, JobStatus
from okolo.jobs.runner import enqueue_job
from okolo.locks import lock_transaction
from okolo.push.models import PushNotice, TargetType
from okolo.records import get_record

MAX_RECENT_NOTICE_COUNT = 50
LOCK_NAME = "push_notice"


def select_notices() -> Select[PushNotice]:
    return select(PushNotice).order_by(PushNotice.sequence.desc())


def list_recent_notices() -> list[PushNotice]:
    return list(db.session.scalars(select_notices().limit(MAX_RECENT_NOTICE_COUNT)))


def get_latest_sequence() -> int:
    return db.session.scalar(select_notices().with_only_columns(PushNotice.sequence).limit(1)) or 0


def send_notice(values: dict[str, Any], sender: Editor) -> PushNotice:
    """Store and deliver a notice, or return the one that has the same idempotency key."""
    # The lock also makes notices commit in sequence order, so a polling phone skips none.
    lock_transaction(LOCK_NAME)
    notice = db.session.scalar(
        select(PushNotice).filter_by(idempotency_key=values["idempotency_key"])
    )
    if notice is not None:
        _check_same_content(notice, values)
        return notice

    _check_target(values["target_type"], values["target_id"])
    notice = PushNotice(id=uuid.uuid4(), sender=sender, **values)
    db.session.add(notice)
    _start_delivery(notice)
    return notice


def retry_delivery(notice_id: uuid.UUID) -> PushNotice:
    """Deliver the notice again if its last delivery failed."""
    lock_transaction(LOCK_NAME)
    notice = get_record(PushNotice, notice_id)
    if notice.delivery_job and notice.delivery_job.status is JobStatus.FAILED:
        _start_delivery(notice)
    return notice


def _start_delivery(notice: PushNotice) -> None:
    job = Job(kind=JobKind.PUSH_DELIVERY, parameters={"notice_id": str(notice.id)})
    notice.delivery_job = job
    db.session.commit()
    enqueue_job(job)


def _check_same_content(notice: PushNotice, values: dict[str, Any]) -> None:
    if any(getattr(notice, name) != value for name, value in values.items()):
        message = f"idempotencyKey belongs to notice {notice.id}, which has different content."
        raise ApiError(409, "notice_already_sent", message)


def _check_target(target_type: TargetType, target_id: uuid.UUID | None) -> None:
    if target_type is TargetType.NONE:
        return
    statements: dict[TargetType, Select[Any]] = {
        TargetType.PLACE: select_published_places(),
        TargetType.EVENT: select_published_events(),
        TargetType.NEWS: select_published_news(),
    }
    if db.session.scalar(statements[target_type].filter_by(id=target_id)) is None:
        raise FieldError({"targetId": ["target_not_published"]})
