"""Geometry commands of the Mapbox Vector Tile format (version 2.1, section 4.3).

mapbox_vector_tile.encode loops over vertices in Python and dominates the build time,
so the commands of a whole tile are computed here with array operations.
"""

from dataclasses import dataclass

import numpy as np
import shapely
from numpy.typing import NDArray

from okolo.basemap.geometry import GeometryArray, IndexArray

TILE_EXTENT = 4096
MOVE_TO, LINE_TO, CLOSE_PATH = 1, 2, 7

IntegerArray = NDArray[np.int64]
# An attribute index and the commands of one feature.
EncodedFeature = tuple[int, list[int]]


@dataclass(frozen=True)
class Tile:
    zoom: int
    x: int
    y: int

    def quantize_coordinates(self, coordinates: NDArray[np.float64]) -> IntegerArray:
        """Convert zoom 0 coordinates to this tile's integer grid."""
        scaled = (coordinates * 2**self.zoom - (self.x, self.y)) * TILE_EXTENT
        return np.asarray(np.rint(scaled), dtype=np.int64)


def encode_points(
    tile: Tile, points: GeometryArray, attribute_indices: IndexArray
) -> list[EncodedFeature]:
    """Return one feature per point."""
    parameters = _encode_zigzag(tile.quantize_coordinates(shapely.get_coordinates(points)))
    return [
        (int(attribute_index), [_encode_command(MOVE_TO, 1), *pair])
        for attribute_index, pair in zip(attribute_indices, parameters.tolist(), strict=True)
    ]


def encode_lines(
    tile: Tile, lines: GeometryArray, attribute_indices: IndexArray
) -> list[EncodedFeature]:
    """Return one multi-line feature per value of the sorted `attribute_indices`."""
    vertices, line_indices = _quantize_paths(tile, lines)
    is_kept = (np.bincount(line_indices) >= 2)[line_indices]
    return _encode_paths(vertices[is_kept], line_indices[is_kept], attribute_indices, is_ring=False)


def encode_polygons(
    tile: Tile, polygons: GeometryArray, attribute_indices: IndexArray
) -> list[EncodedFeature]:
    """Return one multi-polygon feature per value of the sorted `attribute_indices`."""
    rings, polygon_indices = shapely.get_rings(shapely.orient_polygons(polygons), return_index=True)
    vertices, ring_indices = _quantize_paths(tile, rings)

    # Decoders identify a hole by its negative area. Rounding can collapse or invert a ring.
    has_successor = ring_indices[:-1] == ring_indices[1:]
    cross_products = vertices[:-1, 0] * vertices[1:, 1] - vertices[1:, 0] * vertices[:-1, 1]
    areas = np.bincount(ring_indices[:-1], cross_products * has_successor, minlength=len(rings))
    is_exterior = _find_run_starts(polygon_indices)
    has_exterior = (areas[is_exterior] > 0)[polygon_indices]
    is_ring_kept = has_exterior & (is_exterior | (areas < 0))

    # CLOSE_PATH replaces the last vertex of each ring.
    is_kept = is_ring_kept[ring_indices] & np.append(has_successor, False)
    return _encode_paths(
        vertices[is_kept], ring_indices[is_kept], attribute_indices[polygon_indices], is_ring=True
    )


def _quantize_paths(tile: Tile, paths: GeometryArray) -> tuple[IntegerArray, IndexArray]:
    """Return the vertices without consecutive duplicates, and the path index of each."""
    coordinates, path_indices = shapely.get_coordinates(paths, return_index=True)
    vertices = tile.quantize_coordinates(coordinates)
    is_kept = _find_run_starts(path_indices)
    is_kept[1:] |= (vertices[1:] != vertices[:-1]).any(axis=1)
    return vertices[is_kept], path_indices[is_kept]


def _encode_paths(
    vertices: IntegerArray, path_indices: IndexArray, path_attributes: IndexArray, *, is_ring: bool
) -> list[EncodedFeature]:
    if len(vertices) == 0:
        return []
    # Each vertex is relative to the previous one, and the cursor resets at each feature.
    deltas = np.diff(vertices, axis=0, prepend=0)
    is_feature_start = _find_run_starts(path_attributes[path_indices])
    deltas[is_feature_start] = vertices[is_feature_start]

    starts = np.flatnonzero(_find_run_starts(path_indices))
    ends = np.append(starts[1:], len(vertices))
    offsets = [2 * starts, 2 * starts + 2]
    commands = [
        np.full_like(starts, _encode_command(MOVE_TO, 1)),
        _encode_command(LINE_TO, 0) | (ends - starts - 1) << 3,
    ]
    if is_ring:
        offsets.append(2 * ends)
        commands.append(np.full_like(starts, _encode_command(CLOSE_PATH, 1)))
    integers = np.insert(
        _encode_zigzag(deltas).ravel(),
        np.column_stack(offsets).ravel(),
        np.column_stack(commands).ravel(),
    )

    first_paths = np.flatnonzero(is_feature_start[starts])
    feature_offsets = 2 * starts[first_paths] + len(commands) * first_paths
    feature_attributes = path_attributes[path_indices[is_feature_start]]
    features = np.split(integers, feature_offsets[1:])
    return [
        (int(attribute_index), feature.tolist())
        for attribute_index, feature in zip(feature_attributes, features, strict=True)
    ]


def _find_run_starts(indices: IndexArray) -> NDArray[np.bool_]:
    return np.asarray(np.diff(indices, prepend=-1) != 0)


def _encode_command(command_id: int, repeat_count: int) -> int:
    return command_id | repeat_count << 3


def _encode_zigzag(values: IntegerArray) -> IntegerArray:
    return (values << 1) ^ (values >> 63)
