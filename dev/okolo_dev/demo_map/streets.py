"""The connected network of streets and paths."""

from collections.abc import Sequence
from dataclasses import dataclass
from itertools import pairwise

import networkx as nx
import shapely
from shapely import LineString, Point, Polygon

from okolo_dev.demo.sources import Record
from okolo_dev.demo_map.curves import Position, create_curve

SNAP_DISTANCE_M = 25
GRID_SIZE_M = 0.5


@dataclass(frozen=True)
class Street:
    """A part of a way between two intersections."""

    line: LineString
    tags: dict[str, str]


def create_streets(highways: Record, market_square: Polygon) -> list[Street]:
    """Return the ways in `highways`, split at every intersection."""
    ways = [Street(LineString(market_square.exterior), {"highway": "pedestrian", "name": "Rynek"})]
    for highway, points_by_name in highways.items():
        for name, points in points_by_name.items():
            name_tags = {} if name.startswith("_") else {"name": name}
            ways.append(Street(create_curve(points), {"highway": highway} | name_tags))
    lines = [extend_to_neighbours(way, ways) for way in ways]
    streets = []
    for part in shapely.get_parts(shapely.union_all(lines, grid_size=GRID_SIZE_M)):
        midpoint = part.interpolate(0.5, normalized=True)
        source_way = ways[int(shapely.distance(lines, midpoint).argmin())]
        streets.append(Street(part, source_way.tags))
    return streets


def extend_to_neighbours(way: Street, ways: list[Street]) -> LineString:
    """Join each end of `way` to the nearest other way within SNAP_DISTANCE_M."""
    others = shapely.MultiLineString([other.line for other in ways if other is not way])
    start, end = (shapely.shortest_line(Point(way.line.coords[index]), others) for index in (0, -1))
    head = [start.coords[1]] if 0 < start.length < SNAP_DISTANCE_M else []
    tail = [end.coords[1]] if 0 < end.length < SNAP_DISTANCE_M else []
    return LineString([*head, *way.line.coords, *tail])


def find_route(streets: list[Street], start: Sequence[float], end: Sequence[float]) -> list[Street]:
    """Return the streets of the shortest walk between the intersections at `start` and `end`."""
    graph: nx.Graph[Position] = nx.Graph()
    for street in sorted(streets, key=lambda street: -street.line.length):
        first, last = street.line.coords[0], street.line.coords[-1]
        graph.add_edge(first, last, street=street, weight=street.line.length)
    path = nx.shortest_path(graph, tuple(start), tuple(end), weight="weight")
    return [graph.edges[edge]["street"] for edge in pairwise(path)]


def join_route(route: list[Street], start: Sequence[float]) -> list[Position]:
    """Return the vertices of `route` in walking order from `start`."""
    vertices = [tuple(start)]
    for street in route:
        line = street.line if street.line.coords[0] == vertices[-1] else street.line.reverse()
        vertices.extend(line.coords[1:])
    return vertices
