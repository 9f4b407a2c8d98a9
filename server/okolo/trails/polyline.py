"""A polyline with optional elevations, and the operations that preserve them."""

from bisect import bisect_left, bisect_right
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Self

import numpy as np
import shapely

from okolo.trails.geometry import (
    LocalProjection,
    Position,
    compute_length_m,
    compute_offsets_m,
    interpolate_position,
    round_position,
)

SIMPLIFY_TOLERANCE_M = 1.0
# Simplification is planar, so a straight climb needs extra positions to keep its profile.
ELEVATION_SPACING_M = 40


@dataclass(frozen=True)
class Polyline:
    geometry: list[Position]
    elevations_m: list[float] | None = None
    """One elevation per position, or None when the elevations are unknown."""

    @property
    def length_m(self) -> float:
        return compute_length_m(self.geometry)

    def select_positions(self, indexes: Sequence[int]) -> Self:
        elevations_m = self.elevations_m and [self.elevations_m[index] for index in indexes]
        return type(self)([self.geometry[index] for index in indexes], elevations_m)


def reverse_polyline(polyline: Polyline) -> Polyline:
    return polyline.select_positions(range(len(polyline.geometry) - 1, -1, -1))


def simplify_polyline(polyline: Polyline) -> Polyline:
    """Drop the positions that affect neither the course nor the elevation profile."""
    points = LocalProjection(polyline.geometry[0]).project_geometry(polyline.geometry)
    # The z coordinate carries each position's index through the simplification.
    indexed_line = shapely.LineString([(x, y, index) for index, (x, y) in enumerate(points)])
    simplified_line = indexed_line.simplify(SIMPLIFY_TOLERANCE_M, preserve_topology=False)
    indexes = {int(coordinate[2]) for coordinate in simplified_line.coords}
    if polyline.elevations_m:
        interval_numbers = np.array(compute_offsets_m(polyline.geometry)) // ELEVATION_SPACING_M
        indexes.update(np.unique(interval_numbers, return_index=True)[1].tolist())
    return polyline.select_positions(sorted(indexes | {0, len(points) - 1}))


def locate_position(geometry: Sequence[Position], position: Position) -> float:
    """Return the offset in metres of the point on `geometry` that is nearest to `position`."""
    projection = LocalProjection(position)
    line = shapely.LineString(projection.project_geometry(geometry))
    return line.project(shapely.Point(0, 0), normalized=True) * compute_length_m(geometry)


def compute_distance_to_line_m(geometry: Sequence[Position], position: Position) -> float:
    line = shapely.LineString(LocalProjection(position).project_geometry(geometry))
    return line.distance(shapely.Point(0, 0))


def split_polyline(polyline: Polyline, offset_m: float) -> tuple[Polyline, Polyline]:
    """Cut `polyline` at `offset_m`, which must lie strictly between its ends."""
    geometry, elevations_m = polyline.geometry, polyline.elevations_m
    offsets_m = compute_offsets_m(geometry)
    head_end, tail_start = bisect_left(offsets_m, offset_m), bisect_right(offsets_m, offset_m)
    edge_start_m, edge_end_m = offsets_m[head_end - 1 : head_end + 1]
    fraction = (offset_m - edge_start_m) / (edge_end_m - edge_start_m)
    cut = round_position(interpolate_position(geometry[head_end - 1], geometry[head_end], fraction))
    head, tail = [*geometry[:head_end], cut], [cut, *geometry[tail_start:]]
    if elevations_m is None:
        return Polyline(head), Polyline(tail)
    cut_elevation_m = round(float(np.interp(offset_m, offsets_m, elevations_m)), 1)
    return (
        Polyline(head, [*elevations_m[:head_end], cut_elevation_m]),
        Polyline(tail, [cut_elevation_m, *elevations_m[tail_start:]]),
    )


def reshape_polyline(polyline: Polyline, geometry: list[Position]) -> Polyline:
    """Return `geometry` with elevations carried over from `polyline`.

    Unmoved positions keep their elevation; the others take it from the same relative offset.
    """
    if polyline.elevations_m is None:
        return Polyline(geometry)
    known_elevations_m = dict(zip(polyline.geometry, polyline.elevations_m, strict=True))
    old_offsets_m = compute_offsets_m(polyline.geometry)
    new_offsets_m = np.array(compute_offsets_m(geometry))
    scaled_offsets_m = new_offsets_m * old_offsets_m[-1] / max(new_offsets_m[-1], 1)
    estimates_m = np.interp(scaled_offsets_m, old_offsets_m, polyline.elevations_m).round(1)
    return Polyline(
        geometry,
        [
            known_elevations_m.get(position, estimate_m)
            for position, estimate_m in zip(geometry, estimates_m.tolist(), strict=True)
        ],
    )
