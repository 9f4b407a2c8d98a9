"""Joins tracks to the trail network in memory, and stores the result once."""

from uuid import UUID

import shapely

from okolo.trails.chain import Segment, Step, substitute_parts
from okolo.trails.geometry import Position
from okolo.trails.joining.plan import JoinPlan, plan_join
from okolo.trails.junction_names import JunctionNamer
from okolo.trails.network import (
    create_node,
    load_segments,
    replace_segments,
    store_segment,
)
from okolo.trails.polyline import Polyline

# At least matching.CORRIDOR_RADIUS_M along both axes, up to latitude 63.
NEARBY_DISTANCE_DEGREES = 0.0006


class NetworkBuilder:
    """A caller that stores the network must call `lock_network` before it creates the builder."""

    def __init__(self) -> None:
        self._stored_segments = load_segments()
        self._new_segments: list[Segment] = []
        self._new_nodes: dict[UUID, Position] = {}
        self._parts_by_segment_id: dict[UUID, list[Segment]] = {}
        # The segments that have not been split, and their lines.
        self._segments: dict[UUID, Segment] = {}
        self._lines: dict[UUID, shapely.LineString] = {}
        self._add_segments(self._stored_segments)

    def join_track(self, track: Polyline) -> JoinPlan:
        """Return the changes that `track` caused. A later track may split their segments."""
        plan = plan_join(track, self._find_nearby_segments(track))
        self._new_nodes |= plan.new_nodes
        self._new_segments += plan.new_segments
        self._add_segments(plan.new_segments)
        for segment_id, parts in plan.parts_by_segment_id.items():
            del self._segments[segment_id], self._lines[segment_id]
            self._parts_by_segment_id[segment_id] = parts
            self._add_segments(parts)
        return plan

    def resolve_segment_ids(self, steps: list[Step]) -> list[UUID]:
        """Return the course of `steps` over the segments that exist after all joins."""
        parts = {step.segment.id: self._list_final_parts(step.segment) for step in steps}
        return substitute_parts(steps, parts)

    def store_network(self, namer: JunctionNamer) -> None:
        for node_id, position in self._new_nodes.items():
            create_node(namer.create_name(position), position, node_id)
        for segment in self._new_segments:
            for part in self._list_final_parts(segment):
                store_segment(part)
        replace_segments(
            {
                segment.id: self._list_final_parts(segment)
                for segment in self._stored_segments
                if segment.id in self._parts_by_segment_id
            }
        )

    def _add_segments(self, segments: list[Segment]) -> None:
        for segment in segments:
            self._segments[segment.id] = segment
            self._lines[segment.id] = shapely.LineString(segment.polyline.geometry)

    def _find_nearby_segments(self, track: Polyline) -> list[Segment]:
        track_line = shapely.LineString(track.geometry)
        shapely.prepare(track_line)
        is_nearby = shapely.dwithin(track_line, list(self._lines.values()), NEARBY_DISTANCE_DEGREES)
        pairs = zip(self._segments.values(), is_nearby, strict=True)
        return [segment for segment, is_segment_nearby in pairs if is_segment_nearby]

    def _list_final_parts(self, segment: Segment) -> list[Segment]:
        parts = self._parts_by_segment_id.get(segment.id)
        if parts is None:
            return [segment]
        return [final_part for part in parts for final_part in self._list_final_parts(part)]
