"""Turns a matched track into the network changes that make it a trail."""

from collections import Counter
from collections.abc import Container, Iterator, Sequence
from dataclasses import dataclass, field
from itertools import pairwise
from uuid import UUID, uuid4

from okolo.trails.chain import Segment, Step
from okolo.trails.elevation import MIN_CLIMB_M
from okolo.trails.geometry import LocalProjection, Position, round_position
from okolo.trails.joining.graph import Vertex, VertexGraph, sample_polyline
from okolo.trails.joining.matching import match_track
from okolo.trails.polyline import Polyline

COLLINEAR_TOLERANCE_M = 1e-6

Edge = tuple[Vertex, Vertex]


@dataclass
class JoinPlan:
    steps: list[Step] = field(default_factory=list)
    """The trail's course. Empty when the whole track collapses into one junction."""
    new_nodes: dict[UUID, Position] = field(default_factory=dict)
    new_segments: list[Segment] = field(default_factory=list)
    """The parts of the track that follow no existing segment."""
    parts_by_segment_id: dict[UUID, list[Segment]] = field(default_factory=dict)
    """The existing segments to replace, each with its parts in the segment's direction."""


def plan_join(track: Polyline, nearby_segments: Sequence[Segment]) -> JoinPlan:
    """Plan the changes to `nearby_segments` that let a trail follow `track`."""
    graph = VertexGraph(LocalProjection(track.geometry[0]))
    for segment in nearby_segments:
        graph.add_segment(segment)
    walk = match_track(graph, sample_polyline(track, graph.projection))
    if len(walk) < 2:
        return JoinPlan()

    junctions = _find_junctions(graph, walk)
    node_ids = {vertex: node_id for node_id, vertex in graph.node_vertices.items()}
    plan = JoinPlan()
    for vertex in junctions:
        if vertex not in node_ids:
            node_ids[vertex] = uuid4()
            plan.new_nodes[node_ids[vertex]] = round_position(vertex.position)

    steps_by_first_edge: dict[Edge, Step] = {}

    def register_segment(segment: Segment, path: list[Vertex]) -> None:
        steps_by_first_edge[path[0], path[1]] = Step(segment, is_reversed=False)
        steps_by_first_edge[path[-1], path[-2]] = Step(segment, is_reversed=True)

    for segment in nearby_segments:
        paths = list(_cut_path(graph.segment_vertices[segment.id], node_ids))
        parts = _split_segment(segment, paths, node_ids)
        if len(parts) > 1:
            plan.parts_by_segment_id[segment.id] = parts
        for part, path in zip(parts, paths, strict=True):
            register_segment(part, path)

    for path in _cut_path(walk, node_ids):
        if (path[0], path[1]) not in steps_by_first_edge:
            segment = Segment(uuid4(), node_ids[path[0]], node_ids[path[-1]], _build_polyline(path))
            plan.new_segments.append(segment)
            register_segment(segment, path)
        plan.steps.append(steps_by_first_edge[path[0], path[1]])
    return plan


def _find_junctions(graph: VertexGraph, walk: list[Vertex]) -> list[Vertex]:
    """Return the vertices of `walk` that need a node, in walking order."""
    paths = [*graph.segment_vertices.values(), walk]
    edges = {frozenset(edge) for path in paths for edge in pairwise(path)}
    degrees = Counter(vertex for edge in edges for vertex in edge)
    junctions = {walk[0], walk[-1], *graph.node_vertices.values()}
    for previous, vertex, following in zip(walk, walk[1:], walk[2:], strict=False):
        if degrees[vertex] > 2 or previous is following:
            junctions.add(vertex)
    # A segment from a node to itself cannot be walked backwards, so a loop gets a second node.
    for path in list(_cut_path(walk, junctions)):
        if path[0] is path[-1] and junctions.isdisjoint(path[1:-1]):
            junctions.add(path[len(path) // 2])
    return [vertex for vertex in dict.fromkeys(walk) if vertex in junctions]


def _cut_path(path: list[Vertex], junctions: Container[Vertex]) -> Iterator[list[Vertex]]:
    cut_indexes = [index for index, vertex in enumerate(path) if vertex in junctions]
    for start_index, end_index in pairwise(cut_indexes):
        yield path[start_index : end_index + 1]


def _split_segment(
    segment: Segment, paths: list[list[Vertex]], node_ids: dict[Vertex, UUID]
) -> list[Segment]:
    if len(paths) == 1:
        return [segment]
    return [
        Segment(uuid4(), node_ids[path[0]], node_ids[path[-1]], _build_polyline(path))
        for path in paths
    ]


def _build_polyline(path: list[Vertex]) -> Polyline:
    triples = zip(path, path[1:], path[2:], strict=False)
    inner_vertices = [triple[1] for triple in triples if not _is_redundant(*triple)]
    vertices = [path[0], *inner_vertices, path[-1]]
    geometry = [round_position(vertex.position) for vertex in vertices]
    candidates_m = [
        _get_end_elevation_m(path[0], neighbor=path[1]),
        *(vertex.elevation_m for vertex in inner_vertices),
        _get_end_elevation_m(path[-1], neighbor=path[-2]),
    ]
    elevations_m = [round(value, 1) for value in candidates_m if value is not None]
    return Polyline(geometry, elevations_m if len(elevations_m) == len(geometry) else None)


def _get_end_elevation_m(end: Vertex, neighbor: Vertex) -> float | None:
    """An end vertex may come from another recording, whose elevations are absent or offset."""
    if end.elevation_m is None or neighbor.elevation_m is None:
        return neighbor.elevation_m
    is_consistent = abs(end.elevation_m - neighbor.elevation_m) < MIN_CLIMB_M
    return end.elevation_m if is_consistent else neighbor.elevation_m


def _is_redundant(previous: Vertex, vertex: Vertex, following: Vertex) -> bool:
    detour_m = (
        previous.compute_distance_m(vertex)
        + vertex.compute_distance_m(following)
        - previous.compute_distance_m(following)
    )
    return vertex.is_interpolated and detour_m < COLLINEAR_TOLERANCE_M
