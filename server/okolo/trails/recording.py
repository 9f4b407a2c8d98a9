"""Turns a raw GPS recording into a clean polyline."""

import math

import numpy as np

from okolo.trails.elevation import smooth_elevations
from okolo.trails.geometry import (
    LocalProjection,
    PlanarPoint,
    compute_distance_m,
    compute_offsets_m,
)
from okolo.trails.gpx import GpxPoint, GpxTrack
from okolo.trails.polyline import Polyline, simplify_polyline

# A receiver at rest logs a cloud of points: a long path that stays within a small radius.
REST_RADIUS_M = 20
MIN_REST_PATH_LENGTH_M = 60
# An outlying fix, or a planner's waypoint beside the path, adds a short out-and-back spike.
MAX_SPIKE_LENGTH_M = 20
MAX_REVERSAL_ANGLE_RAD = math.radians(30)


def build_track_polyline(track: GpxTrack) -> Polyline:
    """Return the simplified course, without rests or spikes and with smoothed elevations."""
    points = [track.points[index] for index in _find_moving_indexes(track)]
    geometry = [point.position for point in points]
    return _remove_spikes(simplify_polyline(Polyline(geometry, _estimate_elevations(points))))


def _find_moving_indexes(track: GpxTrack) -> list[int]:
    geometry = track.geometry
    offsets_m = compute_offsets_m(geometry)
    indexes = [0]
    last_nearby_index = 0
    while (index := indexes[-1]) < len(geometry) - 1:
        last_nearby_index = max(last_nearby_index, index)
        while (
            last_nearby_index + 1 < len(geometry)
            and compute_distance_m(geometry[index], geometry[last_nearby_index + 1])
            <= REST_RADIUS_M
        ):
            last_nearby_index += 1
        is_resting = offsets_m[last_nearby_index] - offsets_m[index] >= MIN_REST_PATH_LENGTH_M
        indexes.append(last_nearby_index if is_resting else index + 1)
    return indexes


def _remove_spikes(polyline: Polyline) -> Polyline:
    points = LocalProjection(polyline.geometry[0]).project_geometry(polyline.geometry)
    return polyline.select_positions(
        [index for index in range(len(points)) if not _is_spike(points, index)]
    )


def _is_spike(points: list[PlanarPoint], index: int) -> bool:
    if not 2 <= index < len(points) - 2:
        return False
    entry_point, previous_point, tip, next_point, exit_point = points[index - 2 : index + 3]
    base = min(previous_point, next_point, key=lambda point: math.dist(point, tip))
    return (
        math.dist(base, tip) <= MAX_SPIKE_LENGTH_M
        and _is_reversal(previous_point, tip, next_point)
        # At the turning point of an out-and-back trail, the reversal continues past the base.
        and not _is_reversal(entry_point, base, exit_point)
    )


def _is_reversal(start: PlanarPoint, vertex: PlanarPoint, end: PlanarPoint) -> bool:
    start_angle, end_angle = (math.atan2(y - vertex[1], x - vertex[0]) for x, y in (start, end))
    return abs(math.remainder(start_angle - end_angle, math.tau)) <= MAX_REVERSAL_ANGLE_RAD


def _estimate_elevations(points: list[GpxPoint]) -> list[float] | None:
    geometry = [point.position for point in points]
    offsets_m = compute_offsets_m(geometry)
    known_elevations_m = {
        index: point.elevation_m
        for index, point in enumerate(points)
        if point.elevation_m is not None
    }
    # Planners without a terrain model write 0 for every point.
    if len(known_elevations_m) < len(points) / 2 or not any(known_elevations_m.values()):
        return None
    known_offsets_m = [offsets_m[index] for index in known_elevations_m]
    elevations_m = np.interp(offsets_m, known_offsets_m, list(known_elevations_m.values()))
    return smooth_elevations(geometry, elevations_m.tolist())
