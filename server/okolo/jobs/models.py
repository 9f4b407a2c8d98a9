import enum
import uuid
from datetime import datetime
from typing import Any

from sqlalchemy import Text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from okolo.database import Base, get_current_time


class JobKind(enum.StrEnum):
    PUBLISH = "publish"
    BASE_MAP = "base_map"
    OSM_PROPOSALS = "osm_proposals"
    OSM_IMPORT = "osm_import"
    PUSH_DELIVERY = "push_delivery"


class JobStatus(enum.StrEnum):
    QUEUED = "queued"
    RUNNING = "running"
    SUCCEEDED = "succeeded"
    FAILED = "failed"


UNFINISHED_STATUSES = (JobStatus.QUEUED, JobStatus.RUNNING)


class Job(Base):
    __tablename__ = "job"

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    kind: Mapped[JobKind]
    status: Mapped[JobStatus] = mapped_column(default=JobStatus.QUEUED)
    # The completed fraction, from 0 to 1.
    progress: Mapped[float] = mapped_column(default=0)
    parameters: Mapped[dict[str, Any]] = mapped_column(JSONB, default=dict)
    # Assets that garbage collection keeps for as long as this row exists.
    asset_names: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    attempt_count: Mapped[int] = mapped_column(default=0)
    result: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    error_code: Mapped[str | None]
    error_message: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    finished_at: Mapped[datetime | None]
