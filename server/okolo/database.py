"""The declarative base and the columns that editable records share."""

import enum
import uuid
from datetime import UTC, datetime
from typing import Any, TypedDict

from sqlalchemy import DateTime, Enum, MetaData, Text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import DeclarativeBase, Mapped, declared_attr, mapped_column

from okolo.localized import Localized


class Bounds(TypedDict):
    west: float
    south: float
    east: float
    north: float


class Status(enum.StrEnum):
    DRAFT = "draft"
    PUBLISHED = "published"


def get_current_time() -> datetime:
    return datetime.now(UTC)


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "ix": "ix_%(table_name)s_%(column_0_name)s",
        }
    )
    type_annotation_map = {  # noqa: RUF012
        str: Text,
        datetime: DateTime(timezone=True),
        Localized: JSONB,
        Bounds: JSONB(none_as_null=True),
        enum.Enum: Enum(
            enum.Enum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


class RevisionedRecord(Base):
    """A record whose every UPDATE increments `revision` and fails if it was stale."""

    __abstract__ = True

    revision: Mapped[int] = mapped_column()
    updated_at: Mapped[datetime] = mapped_column(
        default=get_current_time, onupdate=get_current_time
    )

    @declared_attr.directive
    def __mapper_args__(cls) -> dict[str, Any]:  # noqa: N805
        return {"version_id_col": cls.__table__.c.revision}

    def mark_updated(self) -> None:
        """Force a new revision, for a change that is stored in another table."""
        self.updated_at = get_current_time()


class EditableRecord(RevisionedRecord):
    __abstract__ = True

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4, sort_order=-1)


class ContentRecord(EditableRecord):
    """A record that reaches the public only while it is published."""

    __abstract__ = True

    status: Mapped[Status] = mapped_column(default=Status.DRAFT)
