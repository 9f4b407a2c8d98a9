import enum
import uuid

from sqlalchemy import ForeignKey, Uuid
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from okolo.database import ContentRecord, EditableRecord
from okolo.localized import Localized, create_localized


class Difficulty(enum.StrEnum):
    EASY = "easy"
    MEDIUM = "medium"
    HARD = "hard"


class TrailNode(EditableRecord):
    __tablename__ = "trail_node"

    name: Mapped[Localized] = mapped_column(default=create_localized)
    lat: Mapped[float]
    lon: Mapped[float]


class TrailSegment(EditableRecord):
    __tablename__ = "trail_segment"

    from_node_id: Mapped[uuid.UUID] = mapped_column(ForeignKey(TrailNode.id), index=True)
    to_node_id: Mapped[uuid.UUID] = mapped_column(ForeignKey(TrailNode.id), index=True)
    # [lat, lon] pairs from `from_node_id` to `to_node_id`.
    geometry: Mapped[list[list[float]]] = mapped_column(JSONB)
    length_m: Mapped[int]
    # One elevation per vertex of `geometry`.
    elevations_m: Mapped[list[float] | None] = mapped_column(JSONB(none_as_null=True))


class Trail(ContentRecord):
    __tablename__ = "trail"

    name: Mapped[Localized] = mapped_column(default=create_localized)
    description: Mapped[Localized] = mapped_column(default=create_localized)
    colour: Mapped[str]
    difficulty: Mapped[Difficulty] = mapped_column(default=Difficulty.EASY)
    length_km: Mapped[float] = mapped_column(default=0)
    duration_min: Mapped[int] = mapped_column(default=0)
    elevation_gain_m: Mapped[int] = mapped_column(default=0)
    is_duration_overridden: Mapped[bool] = mapped_column(default=False)
    is_elevation_gain_overridden: Mapped[bool] = mapped_column(default=False)
    # An ordered chain, in which a segment may repeat or run against its stored direction.
    segment_ids: Mapped[list[uuid.UUID]] = mapped_column(ARRAY(Uuid), default=list)
    start_node_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey(TrailNode.id))
    place_ids: Mapped[list[uuid.UUID]] = mapped_column(ARRAY(Uuid), default=list)
    # The route that the trail was imported from, such as `relation/123`.
    osm_id: Mapped[str | None] = mapped_column(unique=True)
