"""A trail's ordered segments: direction, continuity and combined geometry."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from uuid import UUID

from okolo.trails.polyline import Polyline, reverse_polyline


@dataclass(frozen=True)
class Segment:
    """A trail segment detached from the database."""

    id: UUID
    from_node_id: UUID
    to_node_id: UUID
    polyline: Polyline


@dataclass(frozen=True)
class Step:
    """One traversal of a segment."""

    segment: Segment
    is_reversed: bool

    @property
    def start_node_id(self) -> UUID:
        return self.segment.to_node_id if self.is_reversed else self.segment.from_node_id

    @property
    def end_node_id(self) -> UUID:
        return self.segment.from_node_id if self.is_reversed else self.segment.to_node_id

    @property
    def polyline(self) -> Polyline:
        polyline = self.segment.polyline
        return reverse_polyline(polyline) if self.is_reversed else polyline


class BrokenChainError(ValueError):
    """The segment at `index` does not touch `node_id`, where the segments before it end."""

    def __init__(self, index: int, node_id: UUID) -> None:
        super().__init__(f"The segment at index {index} does not touch node {node_id}.")
        self.index = index
        self.node_id = node_id


def resolve_chain(segments: Sequence[Segment], start_node_id: UUID | None = None) -> list[Step]:
    """Give each segment its walking direction, or raise BrokenChainError.

    `start_node_id` only decides between two valid directions, as for a single segment.
    """
    if not segments:
        return []
    end_node_ids = [segments[0].from_node_id, segments[0].to_node_id]
    errors = []
    for node_id in sorted(end_node_ids, key=lambda node_id: node_id != start_node_id):
        try:
            return _follow_segments(segments, node_id)
        except BrokenChainError as error:
            errors.append(error)
    raise max(errors, key=lambda error: error.index)


def _follow_segments(segments: Sequence[Segment], node_id: UUID) -> list[Step]:
    steps = []
    for index, segment in enumerate(segments):
        if node_id not in (segment.from_node_id, segment.to_node_id):
            raise BrokenChainError(index, node_id)
        steps.append(Step(segment, is_reversed=node_id != segment.from_node_id))
        node_id = steps[-1].end_node_id
    return steps


def build_chain_polyline(steps: Sequence[Step]) -> Polyline:
    """Concatenate the steps. The result has elevations only if every step has them."""
    polylines = [step.polyline for step in steps]
    geometry = [position for polyline in polylines[:1] for position in polyline.geometry[:1]]
    geometry += [position for polyline in polylines for position in polyline.geometry[1:]]
    profiles = [polyline.elevations_m for polyline in polylines if polyline.elevations_m]
    if not profiles or len(profiles) < len(polylines):
        return Polyline(geometry)
    elevations_m = [elevation_m for profile in profiles for elevation_m in profile[1:]]
    return Polyline(geometry, [profiles[0][0], *elevations_m])


def substitute_parts(
    steps: Sequence[Step], parts_by_segment_id: Mapping[UUID, Sequence[Segment]]
) -> list[UUID]:
    """Return the segment ids of the same course after some segments were split into parts."""
    segment_ids = []
    for step in steps:
        parts = parts_by_segment_id.get(step.segment.id, [step.segment])
        segment_ids += [part.id for part in (reversed(parts) if step.is_reversed else parts)]
    return segment_ids
