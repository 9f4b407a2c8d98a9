import enum
import uuid
from datetime import datetime

from sqlalchemy import ForeignKey, Identity
from sqlalchemy.orm import Mapped, mapped_column, relationship

from okolo.auth.models import Editor
from okolo.database import Base, get_current_time
from okolo.jobs.models import Job
from okolo.localized import Localized


class TargetType(enum.StrEnum):
    NONE = "none"
    PLACE = "place"
    EVENT = "event"
    NEWS = "news"


class PushNotice(Base):
    __tablename__ = "push_notice"

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    # The cursor of `GET /notices?after=`.
    sequence: Mapped[int] = mapped_column(Identity(), unique=True)
    # Chosen by the client, so that a repeated request creates no second notice.
    idempotency_key: Mapped[uuid.UUID] = mapped_column(unique=True, default=uuid.uuid4)
    title: Mapped[Localized]
    body: Mapped[Localized]
    target_type: Mapped[TargetType] = mapped_column(default=TargetType.NONE)
    target_id: Mapped[uuid.UUID | None]
    sent_at: Mapped[datetime] = mapped_column(default=get_current_time)
    sent_by: Mapped[uuid.UUID] = mapped_column(ForeignKey(Editor.id))
    delivery_job_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey(Job.id, ondelete="SET NULL")
    )

    sender: Mapped[Editor] = relationship()
    delivery_job: Mapped[Job | None] = relationship()


class Device(Base):
    """A phone that receives notices. The token is random and identifies no person."""

    __tablename__ = "device"

    token: Mapped[str] = mapped_column(primary_key=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
