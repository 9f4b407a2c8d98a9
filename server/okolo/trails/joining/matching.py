"""Map matching: finds the walk through the network that a track took.

The track is matched in legs that never return to themselves. A leg's walk is the cheapest path
through a graph that offers both the leg's own samples and the network beside them, with the
network priced lower. Each walk then becomes network for the legs after it, so a track that
doubles back follows its own outward leg.
"""

from collections import deque
from collections.abc import Iterator
from itertools import accumulate, groupby, pairwise, starmap

import networkx as nx

from okolo.trails.joining.graph import Vertex, VertexGraph, VertexIndex

# Two recordings of one path differ by up to this much under trees or between buildings.
JOIN_DISTANCE_M = 15
# With vertices 5 m apart, two lines that cross have vertices at most 3.6 m apart.
CROSSING_DISTANCE_M = 4
# The network stays a candidate through a GPS excursion of up to this distance.
CORRIDOR_RADIUS_M = 30
# A shorter return is a hairpin bend or drift at a rest stop, and stays inside its leg.
MIN_DOUBLE_BACK_M = 40

# Costs are in metres of walking on a segment that lies exactly under the track.
NEW_PATH_COST_PER_M = 3
LINK_COST_PER_M = 8
NEW_JUNCTION_COST = 15
# At this distance from the track, a segment costs twice its length.
DOUBLE_COST_DISTANCE_M = 14
# Skipping part of the track must cost more than drawing it, or the walk would take shortcuts.
SKIPPED_TRACK_COST_PER_M = 4
FREE_SKIP_M = 20


def match_track(graph: VertexGraph, samples: list[Vertex]) -> list[Vertex]:
    """Return the vertices that the track passes in order, and add the new ones to `graph`."""
    walk = [_find_attachment(graph, samples[0]) or samples[0]]
    graph.junction_index.add_vertex(walk[0])
    for leg in _split_into_legs(samples):
        leg_walk = _match_leg(graph, leg, start=walk[-1])
        graph.add_path(leg_walk)
        walk += leg_walk[1:]
    return _remove_short_spurs(walk)


def _split_into_legs(samples: list[Vertex]) -> Iterator[list[Vertex]]:
    start_index = 0
    while start_index < len(samples) - 1:
        end_index = _find_leg_end(samples, start_index)
        yield samples[start_index : end_index + 1]
        start_index = end_index


def _find_leg_end(samples: list[Vertex], start_index: int) -> int:
    """Return the index of the sample where the track starts its first return to itself."""
    passed_samples = VertexIndex()
    recent_samples: deque[Vertex] = deque()
    for index in range(start_index, len(samples)):
        sample = samples[index]
        while recent_samples and sample.compute_distance_m(recent_samples[0]) > MIN_DOUBLE_BACK_M:
            passed_samples.add_vertex(recent_samples.popleft())
        if revisited := passed_samples.find_nearest(sample, JOIN_DISTANCE_M):
            between = range(samples.index(revisited, start_index) + 1, index)
            return max(between, key=lambda other: sample.compute_distance_m(samples[other]))
        recent_samples.append(sample)
    return len(samples) - 1


def _find_attachment(graph: VertexGraph, sample: Vertex) -> Vertex | None:
    """Return the network vertex where `sample` joins. An existing junction is preferred."""
    junction = graph.junction_index.find_nearest(sample, JOIN_DISTANCE_M)
    return junction or graph.vertex_index.find_nearest(sample, JOIN_DISTANCE_M)


def _match_leg(graph: VertexGraph, leg: list[Vertex], start: Vertex) -> list[Vertex]:
    nearest_indexes = _map_corridor(graph, leg)
    anchors = _find_anchors(graph, leg, nearest_indexes)
    anchors[0] = start
    if end := _find_attachment(graph, leg[-1]):
        anchors[len(leg) - 1] = end
    vertices = [anchors.get(index, sample) for index, sample in enumerate(leg)]
    offsets_m = list(accumulate(starmap(Vertex.compute_distance_m, pairwise(leg)), initial=0.0))

    def compute_skip_cost(first_index: int, second_index: int) -> float:
        skipped_m = abs(offsets_m[first_index] - offsets_m[second_index]) - FREE_SKIP_M
        return SKIPPED_TRACK_COST_PER_M * max(0, skipped_m)

    # The nodes of this graph are sample indexes and network vertices.
    search_graph: nx.Graph[int | Vertex] = nx.Graph()
    for index, (vertex, next_vertex) in enumerate(pairwise(vertices)):
        length_m = vertex.compute_distance_m(next_vertex)
        search_graph.add_edge(index, index + 1, weight=NEW_PATH_COST_PER_M * length_m)
    for vertex, index in nearest_indexes.items():
        cost_per_m = 1 + (vertex.compute_distance_m(leg[index]) / DOUBLE_COST_DISTANCE_M) ** 2
        for neighbor in graph.neighbors[vertex]:
            if neighbor in nearest_indexes:
                cost = cost_per_m * vertex.compute_distance_m(neighbor)
                cost += compute_skip_cost(index, nearest_indexes[neighbor])
                search_graph.add_edge(vertex, neighbor, weight=cost)
    for index, sample in enumerate(leg):
        attachment = anchors.get(index) or _find_attachment(graph, sample)
        if attachment in nearest_indexes:
            cost = compute_skip_cost(index, nearest_indexes[attachment])
            if index not in anchors:
                cost += NEW_JUNCTION_COST + LINK_COST_PER_M * sample.compute_distance_m(attachment)
            search_graph.add_edge(index, attachment, weight=cost)

    path = nx.dijkstra_path(search_graph, 0, len(leg) - 1)
    walk = (vertices[node] if isinstance(node, int) else node for node in path)
    return [vertex for vertex, _ in groupby(walk)]


def _map_corridor(graph: VertexGraph, leg: list[Vertex]) -> dict[Vertex, int]:
    """Map each network vertex near the leg to the index of the sample nearest to it."""
    candidates: dict[Vertex, tuple[float, int]] = {}
    for index, sample in enumerate(leg):
        for vertex in graph.vertex_index.find_within(sample, CORRIDOR_RADIUS_M):
            candidate = (sample.compute_distance_m(vertex), index)
            candidates[vertex] = min(candidate, candidates.get(vertex, candidate))
    return {vertex: index for vertex, (_, index) in candidates.items()}


def _find_anchors(
    graph: VertexGraph, leg: list[Vertex], nearest_indexes: dict[Vertex, int]
) -> dict[int, Vertex]:
    """Map the indexes of samples that cross a segment or pass a junction to that vertex."""
    crossing_distances_m = {
        index: sample.compute_distance_m(vertex)
        for index, sample in enumerate(leg)
        if (vertex := graph.vertex_index.find_nearest(sample, CROSSING_DISTANCE_M))
    }
    anchors = {}
    for is_crossing, run in groupby(range(len(leg)), key=crossing_distances_m.__contains__):
        if is_crossing:
            index = min(run, key=crossing_distances_m.__getitem__)
            anchors[index] = _find_attachment(graph, leg[index]) or leg[index]
    for index, sample in enumerate(leg):
        junction = graph.junction_index.find_nearest(sample, JOIN_DISTANCE_M)
        if junction and nearest_indexes.get(junction) == index:
            anchors[index] = junction
    return anchors


def _remove_short_spurs(walk: list[Vertex]) -> list[Vertex]:
    """Remove the short out-and-back detours that snapping leaves behind."""
    result: list[Vertex] = []
    index = 0
    while index < len(walk):
        result.append(walk[index])
        depth = _count_retraced_vertices(result, walk, index)
        if depth and walk[index].compute_distance_m(walk[index + depth]) <= JOIN_DISTANCE_M:
            del result[-depth:]
            index += depth
        index += 1
    return result


def _count_retraced_vertices(result: list[Vertex], walk: list[Vertex], index: int) -> int:
    """Count the vertices after `index` that retrace `result`, up to the first distant one."""
    depth = 0
    while (
        depth + 1 < len(result)
        and index + depth + 1 < len(walk)
        and result[-depth - 2] is walk[index + depth + 1]
        and walk[index].compute_distance_m(walk[index + depth]) <= JOIN_DISTANCE_M
    ):
        depth += 1
    return depth
