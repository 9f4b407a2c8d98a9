"""Stores junctions and segments. No function here commits."""

from collections.abc import Mapping, Sequence
from uuid import UUID, uuid4

from sqlalchemy import select

from okolo.errors import ApiError
from okolo.extensions import db
from okolo.localized import Localized
from okolo.locks import lock_transaction
from okolo.trails.chain import Segment, substitute_parts
from okolo.trails.course import detach_segment, list_trails_using, load_steps, set_course
from okolo.trails.geometry import Position, round_position
from okolo.trails.models import TrailNode, TrailSegment
from okolo.trails.polyline import Polyline

MIN_SEGMENT_LENGTH_M = 0.5
MAX_SEGMENT_LENGTH_M = 300_000


def lock_network() -> None:
    """Serialize writers: no foreign key protects the ids in Trail.segment_ids."""
    lock_transaction("trail-network")


def load_segments() -> list[Segment]:
    records = db.session.scalars(select(TrailSegment).order_by(TrailSegment.id))
    return [detach_segment(record) for record in records]


def get_position(node: TrailNode) -> Position:
    return node.lat, node.lon


def create_node(name: Localized, position: Position, node_id: UUID | None = None) -> TrailNode:
    lat, lon = round_position(position)
    node = TrailNode(id=node_id or uuid4(), name=name, lat=lat, lon=lon)
    db.session.add(node)
    # Without relationships, the session does not know to insert a node before its segments.
    db.session.flush()
    return node


def create_segment(from_node: TrailNode, to_node: TrailNode, polyline: Polyline) -> TrailSegment:
    """Store a segment whose end positions are replaced by those of its junctions."""
    inner_geometry = [round_position(position) for position in polyline.geometry[1:-1]]
    geometry = [get_position(from_node), *inner_geometry, get_position(to_node)]
    return store_segment(
        Segment(uuid4(), from_node.id, to_node.id, Polyline(geometry, polyline.elevations_m))
    )


def store_segment(segment: Segment) -> TrailSegment:
    record = TrailSegment(
        id=segment.id, from_node_id=segment.from_node_id, to_node_id=segment.to_node_id
    )
    set_polyline(record, segment.polyline)
    db.session.add(record)
    return record


def set_polyline(record: TrailSegment, polyline: Polyline) -> None:
    length_m = polyline.length_m
    if not MIN_SEGMENT_LENGTH_M <= length_m <= MAX_SEGMENT_LENGTH_M:
        raise ApiError(
            422,
            "segment_too_short" if length_m < MIN_SEGMENT_LENGTH_M else "segment_too_long",
            f"The segment is {length_m:.1f} m long, expected "
            f"{MIN_SEGMENT_LENGTH_M} to {MAX_SEGMENT_LENGTH_M} m.",
            details={"maxLengthKm": MAX_SEGMENT_LENGTH_M // 1000},
        )
    record.geometry = [list(position) for position in polyline.geometry]
    record.elevations_m = polyline.elevations_m
    record.length_m = max(1, round(length_m))


def replace_segments(parts_by_segment_id: Mapping[UUID, Sequence[Segment]]) -> None:
    """Replace segments by their parts, in the network and in every trail that uses them.

    No part inherits its segment's id: a trip saved on a phone must see that the segment is gone.
    """
    for parts in parts_by_segment_id.values():
        for part in parts:
            store_segment(part)
    for trail in list_trails_using(parts_by_segment_id):
        steps = load_steps(trail.segment_ids, trail.start_node_id)
        set_course(trail, substitute_parts(steps, parts_by_segment_id), trail.start_node_id)
    for segment_id in parts_by_segment_id:
        db.session.delete(db.session.get_one(TrailSegment, segment_id))
