"""Joins many routes to the trail network in memory, and stores the result once."""

from collections.abc import Callable
from uuid import UUID

import shapely

from okolo.localized import Localized
from okolo.trails.chain import Segment, Step, substitute_parts
from okolo.trails.geometry import Position
from okolo.trails.joining.plan import plan_join
from okolo.trails.network import (
    create_node,
    load_segments,
    lock_network,
    replace_segments,
    store_segment,
)
from okolo.trails.polyline import Polyline

# Over 50 m in both directions up to latitude 60, which covers the corridor of `plan_join`.
NEARBY_DEGREES = 0.001


class NetworkBuilder:
    """Holds the network lock from its creation to the end of the transaction."""

    def __init__(self) -> None:
        lock_network()
        self._stored_segments = load_segments()
        self._new_segments: list[Segment] = []
        self._new_nodes: dict[UUID, Position] = {}
        self._parts_by_segment_id: dict[UUID, list[Segment]] = {}
        # The segments that have not been split, and their lines.
        self._segments: dict[UUID, Segment] = {}
        self._lines: dict[UUID, shapely.LineString] = {}
        self._add_segments(self._stored_segments)

    def join_route(self, geometry: list[Position]) -> list[Step]:
        """Return the route's course. Later routes may split its segments."""
        plan = plan_join(Polyline(geometry), self._find_nearby_segments(geometry))
        self._new_nodes |= plan.new_nodes
        self._new_segments += plan.new_segments
        self._add_segments(plan.new_segments)
        for segment_id, parts in plan.parts_by_segment_id.items():
            del self._segments[segment_id], self._lines[segment_id]
            self._parts_by_segment_id[segment_id] = parts
            self._add_segments(parts)
        return plan.steps

    def resolve_segment_ids(self, steps: list[Step]) -> list[UUID]:
        """Return the course of `steps` over the segments that exist after all joins."""
        parts = {step.segment.id: self._list_final_parts(step.segment) for step in steps}
        return substitute_parts(steps, parts)

    def store_network(self, create_name: Callable[[Position], Localized]) -> None:
        for node_id, position in self._new_nodes.items():
            create_node(create_name(position), position, node_id)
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

    def _find_nearby_segments(self, geometry: list[Position]) -> list[Segment]:
        corridor = shapely.LineString(geometry).buffer(NEARBY_DEGREES)
        shapely.prepare(corridor)
        is_nearby = shapely.intersects(corridor, list(self._lines.values()))
        pairs = zip(self._segments.values(), is_nearby, strict=True)
        return [segment for segment, is_segment_nearby in pairs if is_segment_nearby]

    def _list_final_parts(self, segment: Segment) -> list[Segment]:
        parts = self._parts_by_segment_id.get(segment.id)
        if parts is None:
            return [segment]
        return [final_part for part in parts for final_part in self._list_final_parts(part)]
