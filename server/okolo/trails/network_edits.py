"""The operations of the network editor. Each keeps the trails' courses and metrics valid."""

from itertools import pairwise
from uuid import UUID, uuid4

from sqlalchemy import or_, select

from okolo.errors import ApiError
from okolo.extensions import db
from okolo.localized import Localized
from okolo.trails.chain import Segment, Step, build_chain_polyline
from okolo.trails.course import (
    detach_segment,
    list_trails_using,
    load_steps,
    remeasure_trails_using,
    set_course,
)
from okolo.trails.geometry import Position, compute_distance_m, round_position
from okolo.trails.junction_names import create_place_namer
from okolo.trails.models import Trail, TrailNode, TrailSegment
from okolo.trails.network import (
    create_node,
    get_position,
    load_segments,
    replace_segments,
    set_polyline,
    store_segment,
)
from okolo.trails.polyline import (
    Polyline,
    compute_distance_to_line_m,
    locate_position,
    reshape_polyline,
    split_polyline,
)

# The console snaps on screen; this only absorbs rounding and typed coordinates.
SNAP_DISTANCE_M = 2
MIN_PART_LENGTH_M = 1


def find_node_at(position: Position) -> TrailNode | None:
    for node in db.session.scalars(select(TrailNode)).all():
        if compute_distance_m(get_position(node), position) <= SNAP_DISTANCE_M:
            return node
    return None


def insert_node(position: Position, name: Localized | None = None) -> TrailNode:
    """Create a junction at `position`, splitting the segment that it lies on."""
    if existing_node := find_node_at(position):
        message = f"TrailNode {existing_node.id} is within {SNAP_DISTANCE_M} m of {position}."
        raise ApiError(409, "node_exists", message, details={"nodeName": existing_node.name["pl"]})
    for segment in load_segments():
        if compute_distance_to_line_m(segment.polyline.geometry, position) <= SNAP_DISTANCE_M:
            return split_segment(segment, position, name)
    return _create_named_node(position, name)


def split_segment(segment: Segment, position: Position, name: Localized | None = None) -> TrailNode:
    """Insert a junction at the point of `segment` that is nearest to `position`."""
    offset_m = locate_position(segment.polyline.geometry, position)
    if min(offset_m, segment.polyline.length_m - offset_m) < MIN_PART_LENGTH_M:
        message = f"The split offset {offset_m:.1f} m leaves a part under {MIN_PART_LENGTH_M} m."
        raise ApiError(422, "split_at_junction", message)
    head, tail = split_polyline(segment.polyline, offset_m)
    node = _create_named_node(tail.geometry[0], name)
    parts = [
        Segment(uuid4(), segment.from_node_id, node.id, head),
        Segment(uuid4(), node.id, segment.to_node_id, tail),
    ]
    replace_segments({segment.id: parts})
    return node


def reshape_segment(record: TrailSegment, geometry: list[Position]) -> None:
    """Replace the positions between the segment's ends, which stay on their junctions."""
    polyline = detach_segment(record).polyline
    inner_geometry = [round_position(position) for position in geometry[1:-1]]
    pinned_geometry = [polyline.geometry[0], *inner_geometry, polyline.geometry[-1]]
    set_polyline(record, reshape_polyline(polyline, pinned_geometry))
    remeasure_trails_using([record.id])


def move_node(node: TrailNode, position: Position) -> None:
    """Move the junction together with the ends of its segments."""
    node.lat, node.lon = round_position(position)
    records = _list_segments_at(node)
    for record in records:
        polyline = detach_segment(record).polyline
        first, *inner_geometry, last = polyline.geometry
        geometry = [
            get_position(node) if record.from_node_id == node.id else first,
            *inner_geometry,
            get_position(node) if record.to_node_id == node.id else last,
        ]
        set_polyline(record, Polyline(geometry, polyline.elevations_m))
    remeasure_trails_using(record.id for record in records)


def delete_segment(record: TrailSegment) -> None:
    if trails := list_trails_using([record.id]):
        raise _create_in_use_error("segment_in_use", trails)
    db.session.delete(record)


def delete_node(node: TrailNode) -> None:
    """Delete an isolated junction, or one between two segments, which then become one."""
    records = _list_segments_at(node)
    segments = [detach_segment(record) for record in records]
    other_node_ids = {
        node_id for record in records for node_id in (record.from_node_id, record.to_node_id)
    } - {node.id}
    if len(segments) == len(other_node_ids) == 2:
        _merge_segments(segments[0], segments[1], node.id)
        for record in records:
            db.session.delete(record)
        db.session.flush()
    elif segments:
        message = f"TrailNode {node.id} ends {len(segments)} segments that cannot be merged."
        raise ApiError(409, "node_has_segments", message)
    db.session.delete(node)


def _create_named_node(position: Position, name: Localized | None) -> TrailNode:
    if name is None or not name["pl"]:
        name = create_place_namer().create_name(position)
    return create_node(name, position)


def _merge_segments(first: Segment, second: Segment, node_id: UUID) -> None:
    inbound = Step(first, is_reversed=first.from_node_id == node_id)
    outbound = Step(second, is_reversed=second.to_node_id == node_id)
    polyline = build_chain_polyline([inbound, outbound])
    merged = store_segment(Segment(uuid4(), inbound.start_node_id, outbound.end_node_id, polyline))
    for trail in list_trails_using([first.id, second.id]):
        steps = load_steps(trail.segment_ids, trail.start_node_id)
        if not _is_pass_through_node(steps, node_id):
            raise _create_in_use_error("node_in_use", [trail])
        segment_ids = [
            merged.id if step.segment.id == first.id else step.segment.id
            for step in steps
            if step.segment.id != second.id
        ]
        set_course(trail, segment_ids, trail.start_node_id)


def _is_pass_through_node(steps: list[Step], node_id: UUID) -> bool:
    """Return False if the chain starts, ends or turns back at `node_id`."""
    turning_node_ids = [
        step.end_node_id
        for step, next_step in pairwise(steps)
        if step.segment.id == next_step.segment.id
    ]
    return node_id not in (steps[0].start_node_id, steps[-1].end_node_id, *turning_node_ids)


def _list_segments_at(node: TrailNode) -> list[TrailSegment]:
    is_at_node = or_(TrailSegment.from_node_id == node.id, TrailSegment.to_node_id == node.id)
    return list(db.session.scalars(select(TrailSegment).where(is_at_node)))


def _create_in_use_error(code: str, trails: list[Trail]) -> ApiError:
    trail_names = ", ".join(trail.name["pl"] or str(trail.id) for trail in trails)
    details = {"trailIds": [str(trail.id) for trail in trails], "trailNames": trail_names}
    return ApiError(
        409, code, f"These trails depend on the record: {trail_names}.", details=details
    )
