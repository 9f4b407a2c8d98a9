"""Orders the ways of a route relation into one continuous course."""

from dataclasses import dataclass
from itertools import combinations, pairwise

import networkx as nx
import shapely

from okolo.basemap.bounding_box import BoundingBox
from okolo.osm_import.elements import RouteElement
from okolo.osm_import.proposals import SkipReason
from okolo.trails.geometry import Position, compute_distance_m, round_position

MIN_LENGTH_M = 300
# A relation with more dead ends and forks describes a whole network, not one walk.
MAX_ODD_VERTEX_COUNT = 40


class RouteSkippedError(Exception):
    def __init__(self, reason: SkipReason) -> None:
        super().__init__(f"The route cannot become a trail: {reason}.")
        self.reason = reason


@dataclass(frozen=True)
class Course:
    geometry: list[Position]
    is_partial: bool


def build_course(route: RouteElement, bounds: BoundingBox) -> Course:
    """Return a walk over the longest connected part of `route` inside `bounds`."""
    graph = _build_graph(route, bounds)
    if graph.number_of_edges() == 0:
        raise RouteSkippedError(SkipReason.OUTSIDE_MAP)
    parts = [_extract_part(graph, vertices) for vertices in nx.connected_components(graph)]
    longest_part = max(parts, key=lambda part: part.size("weight"))
    if longest_part.size("weight") < MIN_LENGTH_M:
        raise RouteSkippedError(SkipReason.TOO_SHORT)
    is_clipped = not shapely.box(*bounds).covers(shapely.GeometryCollection(route.ways))
    return Course(
        _find_covering_walk(longest_part),
        is_partial=route.has_missing_ways or is_clipped or len(parts) > 1,
    )


def _build_graph(route: RouteElement, bounds: BoundingBox) -> "nx.Graph[Position]":
    """Return a graph whose vertices are in the order of the relation's members."""
    graph: nx.Graph[Position] = nx.Graph()
    for way in route.ways:
        for line in shapely.get_parts(shapely.clip_by_rect(way, *bounds)):
            positions = [round_position((lat, lon)) for lon, lat in line.coords]
            for start, end in pairwise(positions):
                if start != end:
                    graph.add_edge(start, end, weight=compute_distance_m(start, end))
    return graph


def _extract_part(graph: "nx.Graph[Position]", vertices: set[Position]) -> "nx.Graph[Position]":
    # Graph.subgraph does not keep the order of the vertices.
    part: nx.Graph[Position] = nx.Graph()
    part.add_edges_from(edge for edge in graph.edges(data=True) if edge[0] in vertices)
    return part


def _find_covering_walk(graph: "nx.Graph[Position]") -> list[Position]:
    """Return a short walk over every edge (the route inspection problem).

    A walk has to turn back at vertices of odd degree. The two that are farthest apart become its
    ends, and the others are paired by the shortest paths, which it then takes twice.
    """
    odd_vertices = [vertex for vertex in graph if len(graph[vertex]) % 2]
    if len(odd_vertices) > MAX_ODD_VERTEX_COUNT:
        raise RouteSkippedError(SkipReason.TOO_BRANCHED)
    multigraph: nx.MultiGraph[Position] = nx.MultiGraph(graph)
    start = next(iter(graph))
    if odd_vertices:
        distances = _build_distance_graph(graph, odd_vertices)
        start, end = max(distances.edges, key=lambda edge: distances.edges[edge]["weight"])
        distances.remove_nodes_from([start, end])
        for pair in sorted(nx.min_weight_matching(distances)):
            nx.add_path(multigraph, nx.dijkstra_path(graph, *pair))
    return [start, *(edge[1] for edge in nx.eulerian_path(multigraph, source=start))]


def _build_distance_graph(
    graph: "nx.Graph[Position]", vertices: list[Position]
) -> "nx.Graph[Position]":
    lengths_m = {
        vertex: nx.single_source_dijkstra_path_length(graph, vertex) for vertex in vertices
    }
    distances: nx.Graph[Position] = nx.Graph()
    for start, end in combinations(vertices, 2):
        distances.add_edge(start, end, weight=lengths_m[start][end])
    return distances
