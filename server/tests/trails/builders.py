"""Builds trail test data from planar coordinates: metres east and north of ORIGIN."""

import math
import random
from itertools import pairwise
from uuid import NAMESPACE_OID, UUID, uuid4, uuid5

from okolo.trails.chain import Segment
from okolo.trails.geometry import METRES_PER_DEGREE, PlanarPoint, Position, round_position
from okolo.trails.polyline import Polyline

ORIGIN = (50.9, 15.35)


def create_position(x: float, y: float) -> Position:
    lon_scale = METRES_PER_DEGREE * math.cos(math.radians(ORIGIN[0]))
    return round_position((ORIGIN[0] + y / METRES_PER_DEGREE, ORIGIN[1] + x / lon_scale))


def create_polyline(*points: PlanarPoint, elevations_m: list[float] | None = None) -> Polyline:
    return Polyline([create_position(*point) for point in points], elevations_m)


def get_node_id(point: PlanarPoint) -> UUID:
    return uuid5(NAMESPACE_OID, repr(point))


def create_segment(*points: PlanarPoint, elevations_m: list[float] | None = None) -> Segment:
    """Segments that end at the same point share a node."""
    polyline = create_polyline(*points, elevations_m=elevations_m)
    return Segment(uuid4(), get_node_id(points[0]), get_node_id(points[-1]), polyline)


def create_recording(*points: PlanarPoint, noise_m: float, seed: int = 1) -> Polyline:
    """Return a fix every 20 m along `points`, each displaced by up to `noise_m` on both axes."""
    generator = random.Random(seed)
    fixes = []
    for (x0, y0), (x1, y1) in pairwise(points):
        count = math.ceil(math.dist((x0, y0), (x1, y1)) / 20)
        fixes += [(x0 + (x1 - x0) * i / count, y0 + (y1 - y0) * i / count) for i in range(count)]
    return create_polyline(
        *(
            (x + generator.uniform(-noise_m, noise_m), y + generator.uniform(-noise_m, noise_m))
            for x, y in [*fixes, points[-1]]
        )
    )


def create_points_xml(*points: PlanarPoint, tag: str = "trkpt") -> str:
    positions = (create_position(*point) for point in points)
    return "".join(f'<{tag} lat="{lat}" lon="{lon}"/>' for lat, lon in positions)


def create_track_xml(*points: PlanarPoint, name: str = "Ridge") -> str:
    return f"<trk><name>{name}</name><trkseg>{create_points_xml(*points)}</trkseg></trk>"


def create_gpx(body: str, encoding: str = "utf-8", doctype: str = "") -> bytes:
    return (
        f'<?xml version="1.0" encoding="{encoding}"?>\n{doctype}'
        f'<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1">\n{body}</gpx>'
    ).encode(encoding)


def create_position_json(x: float, y: float) -> dict[str, float]:
    lat, lon = create_position(x, y)
    return {"lat": lat, "lon": lon}
