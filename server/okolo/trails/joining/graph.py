"""The trail network as a spatially indexed graph of closely spaced vertices."""

import math
from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import pairwise, product
from uuid import UUID

from okolo.trails.chain import Segment
from okolo.trails.geometry import (
    LocalProjection,
    PlanarPoint,
    Position,
    compute_distance_m,
    interpolate_position,
)
from okolo.trails.polyline import Polyline

VERTEX_SPACING_M = 5
GRID_CELL_SIZE_M = 30


@dataclass(frozen=True, eq=False)
class Vertex:
    """Compared by identity: two segments may pass one position without being connected."""

    position: Position
    point: PlanarPoint
    elevation_m: float | None
    is_interpolated: bool

    def compute_distance_m(self, other: "Vertex") -> float:
        return math.dist(self.point, other.point)


def sample_polyline(polyline: Polyline, projection: LocalProjection) -> list[Vertex]:
    """Return the polyline's positions, and interpolated ones at most VERTEX_SPACING_M apart."""
    geometry, elevations_m = polyline.geometry, polyline.elevations_m

    def create_vertex(index: int, fraction: float) -> Vertex:
        next_index = min(index + 1, len(geometry) - 1)
        position = interpolate_position(geometry[index], geometry[next_index], fraction)
        elevation_m = None
        if elevations_m:
            elevation_m = elevations_m[index] * (1 - fraction) + elevations_m[next_index] * fraction
        return Vertex(position, projection.project_position(position), elevation_m, fraction > 0)

    vertices = []
    for index, edge in enumerate(pairwise(geometry)):
        step_count = math.ceil(compute_distance_m(*edge) / VERTEX_SPACING_M)
        vertices += [create_vertex(index, step / step_count) for step in range(step_count)]
    return [*vertices, create_vertex(len(geometry) - 1, 0)]


class VertexIndex:
    """A uniform grid. Unlike shapely's STRtree, it accepts insertions between queries."""

    def __init__(self) -> None:
        self._cells: dict[tuple[int, int], list[Vertex]] = defaultdict(list)

    def add_vertex(self, vertex: Vertex) -> None:
        self._cells[self._get_cell(vertex)].append(vertex)

    def find_within(self, center: Vertex, radius_m: float) -> Iterator[Vertex]:
        """Yield the vertices within `radius_m`, which must not exceed GRID_CELL_SIZE_M."""
        column, row = self._get_cell(center)
        for cell in product((column - 1, column, column + 1), (row - 1, row, row + 1)):
            for vertex in self._cells.get(cell, ()):
                if math.dist(center.point, vertex.point) <= radius_m:
                    yield vertex

    def find_nearest(self, center: Vertex, radius_m: float) -> Vertex | None:
        return min(self.find_within(center, radius_m), key=center.compute_distance_m, default=None)

    @staticmethod
    def _get_cell(vertex: Vertex) -> tuple[int, int]:
        x, y = vertex.point
        return int(x // GRID_CELL_SIZE_M), int(y // GRID_CELL_SIZE_M)


class VertexGraph:
    def __init__(self, projection: LocalProjection) -> None:
        self.projection = projection
        self.neighbors: dict[Vertex, list[Vertex]] = {}
        self.vertex_index = VertexIndex()
        self.junction_index = VertexIndex()
        self.node_vertices: dict[UUID, Vertex] = {}
        self.segment_vertices: dict[UUID, list[Vertex]] = {}

    def add_segment(self, segment: Segment) -> None:
        first, *inner, last = sample_polyline(segment.polyline, self.projection)
        vertices = [
            self._get_node_vertex(segment.from_node_id, first),
            *inner,
            self._get_node_vertex(segment.to_node_id, last),
        ]
        self.segment_vertices[segment.id] = vertices
        self.add_path(vertices)

    def add_path(self, vertices: list[Vertex]) -> None:
        for start, end in pairwise(vertices):
            self._add_neighbor(start, end)
            self._add_neighbor(end, start)

    def _add_neighbor(self, vertex: Vertex, neighbor: Vertex) -> None:
        if vertex not in self.neighbors:
            self.neighbors[vertex] = []
            self.vertex_index.add_vertex(vertex)
        if neighbor not in self.neighbors[vertex]:
            self.neighbors[vertex].append(neighbor)
            if len(self.neighbors[vertex]) == 3:
                self.junction_index.add_vertex(vertex)

    def _get_node_vertex(self, node_id: UUID, default: Vertex) -> Vertex:
        if node_id not in self.node_vertices:
            self.node_vertices[node_id] = default
            self.junction_index.add_vertex(default)
        return self.node_vertices[node_id]
