"""Reads and stores a trail's course. No function here commits."""

from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy import select

from okolo.errors import ApiError, FieldError
from okolo.extensions import db
from okolo.trails.chain import BrokenChainError, Segment, Step, build_chain_polyline, resolve_chain
from okolo.trails.measurement import measure_chain
from okolo.trails.models import Trail, TrailNode, TrailSegment
from okolo.trails.polyline import Polyline


def detach_segment(record: TrailSegment) -> Segment:
    polyline = Polyline([(lat, lon) for lat, lon in record.geometry], record.elevations_m)
    return Segment(record.id, record.from_node_id, record.to_node_id, polyline)


def load_steps(segment_ids: Sequence[UUID], start_node_id: UUID | None = None) -> list[Step]:
    """Resolve `segment_ids` to a chain, or raise a 422 that names the gap."""
    records = db.session.scalars(select(TrailSegment).where(TrailSegment.id.in_(set(segment_ids))))
    segments_by_id = {record.id: detach_segment(record) for record in records}
    if len(segments_by_id) < len(set(segment_ids)):
        raise FieldError({"segmentIds": ["segment_not_found"]})
    try:
        return resolve_chain(
            [segments_by_id[segment_id] for segment_id in segment_ids], start_node_id
        )
    except BrokenChainError as error:
        node_name = db.session.get_one(TrailNode, error.node_id).name["pl"]
        raise ApiError(
            422,
            "broken_chain",
            f"segmentIds[{error.index}] does not touch the junction {node_name!r}, "
            f"where segmentIds[{error.index - 1}] ends.",
            details={
                "segmentNumber": error.index + 1,
                "nodeId": str(error.node_id),
                "nodeName": node_name,
            },
        ) from error


def load_trail_polyline(trail: Trail) -> Polyline:
    """Return the whole trail in walking order."""
    return build_chain_polyline(load_steps(trail.segment_ids, trail.start_node_id))


def set_course(
    trail: Trail, segment_ids: Sequence[UUID], start_node_id: UUID | None = None
) -> None:
    """Store the chain and recompute the metrics that the editor has not overridden."""
    steps = load_steps(segment_ids, start_node_id)
    gain_override_m = trail.elevation_gain_m if trail.is_elevation_gain_overridden else None
    measurement = measure_chain(steps, gain_override_m)
    trail.segment_ids = list(segment_ids)
    trail.start_node_id = steps[0].start_node_id if steps else None
    trail.length_km = measurement.length_km
    trail.elevation_gain_m = measurement.elevation_gain_m
    if not trail.is_duration_overridden:
        trail.duration_min = measurement.duration_min


def list_trails_using(segment_ids: Iterable[UUID]) -> list[Trail]:
    statement = select(Trail).where(Trail.segment_ids.overlap(list(segment_ids)))
    return list(db.session.scalars(statement.order_by(Trail.name["pl"].astext)))


def remeasure_trails_using(segment_ids: Iterable[UUID]) -> None:
    for trail in list_trails_using(segment_ids):
        set_course(trail, trail.segment_ids, trail.start_node_id)
