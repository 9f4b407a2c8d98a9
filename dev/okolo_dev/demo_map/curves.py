"""Smooth lines and outlines through control points."""

from collections.abc import Sequence

import numpy as np
from shapely import LineString, Polygon

Position = tuple[float, ...]
ControlPoints = Sequence[Sequence[float]]

VERTEX_SPACING_M = 22


def create_curve(control_points: ControlPoints) -> LineString:
    """Return the Catmull-Rom spline through `control_points`, closed if its ends are equal."""
    points = np.array(control_points, dtype=float)
    is_closed = np.array_equal(points[0], points[-1])
    before, after = (points[-2], points[1]) if is_closed else (points[0], points[-1])
    padded = np.vstack([before, points, after])
    vertices = []
    for index in range(len(points) - 1):
        previous, start, end, following = padded[index : index + 4]
        step_count = max(2, round(float(np.linalg.norm(end - start)) / VERTEX_SPACING_M))
        for t in np.linspace(0, 1, step_count, endpoint=False):
            vertices.append(
                start
                + 0.5 * t * (end - previous)
                + 0.5 * t**2 * (2 * previous - 5 * start + 4 * end - following)
                + 0.5 * t**3 * (3 * start - previous - 3 * end + following)
            )
    return LineString([*vertices, points[-1]])


def create_outline(control_points: ControlPoints) -> Polygon:
    return Polygon(create_curve([*control_points, control_points[0]]))
