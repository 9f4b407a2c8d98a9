"""Names for imported junctions, from the landmarks and streets around them."""

from collections.abc import Iterable, Iterator
from itertools import count

import shapely

from okolo.inputs import MAX_NAME_LENGTH
from okolo.localized import Localized, create_localized
from okolo.osm_import.elements import Elements
from okolo.osm_import.place_rules import is_landmark
from okolo.osm_import.tag_text import read_name
from okolo.trails.geometry import LocalProjection, Position
from okolo.trails.junction_names import NUMBERED_NAME_PREFIXES

LANDMARK_DISTANCE_M = 50
STREET_DISTANCE_M = 20
# Deep in a forest, a junction is numbered after the nearest landmark within this distance.
DISTANT_LANDMARK_DISTANCE_M = 1500
# Leaves room for a number.
MAX_BASE_NAME_LENGTH = MAX_NAME_LENGTH - 10


class _NameIndex:
    """Names with their shapes, in metres."""

    def __init__(self, names: list[Localized], shapes: list[shapely.Geometry]) -> None:
        self._names = names
        self._tree = shapely.STRtree(shapes)

    def list_names(self, point: shapely.Point, radius_m: float) -> list[Localized]:
        """Return the distinct names within `radius_m`, nearest first."""
        indices = self._tree.query(point, predicate="dwithin", distance=radius_m)
        distances_m = shapely.distance(point, self._tree.geometries[indices])
        names = [self._names[index] for index in indices[distances_m.argsort(kind="stable")]]
        return list({name["pl"]: name for name in names}.values())


class OsmJunctionNamer:
    """Prefers a landmark, then the streets that meet. No Polish name repeats."""

    def __init__(self, elements: Elements, origin: Position, used_names: Iterable[str]) -> None:
        self._projection = LocalProjection(origin)
        self._used_names = set(used_names)
        landmarks = [point for point in elements.points if is_landmark(point.tags)]
        self._landmarks = _NameIndex(
            [read_name(landmark.tags) for landmark in landmarks],
            [self._project_position((landmark.lat, landmark.lon)) for landmark in landmarks],
        )
        self._streets = _NameIndex(
            [read_name({"name": street.name}) for street in elements.streets],
            [self._project_line(street.line) for street in elements.streets],
        )

    def create_name(self, position: Position) -> Localized:
        candidates = self._generate_candidates(self._project_position(position))
        name = next(name for name in candidates if name["pl"] not in self._used_names)
        self._used_names.add(name["pl"])
        return name

    def _generate_candidates(self, point: shapely.Point) -> Iterator[Localized]:
        names = self._landmarks.list_names(point, LANDMARK_DISTANCE_M)
        if streets := self._streets.list_names(point, STREET_DISTANCE_M):
            crossing_name = " / ".join(street["pl"] for street in streets[:2])
            names.append(create_localized(pl=crossing_name[:MAX_NAME_LENGTH]))
        yield from names

        base_names = names or self._landmarks.list_names(point, DISTANT_LANDMARK_DISTANCE_M)
        base_name = base_names[0] if base_names else NUMBERED_NAME_PREFIXES
        for number in count(2 if names else 1):
            yield {
                language: text and f"{text[:MAX_BASE_NAME_LENGTH]} {number}"
                for language, text in base_name.items()
            }

    def _project_position(self, position: Position) -> shapely.Point:
        return shapely.Point(self._projection.project_position(position))

    def _project_line(self, line: shapely.Geometry) -> shapely.LineString:
        positions = [(lat, lon) for lon, lat in shapely.get_coordinates(line).tolist()]
        return shapely.LineString(self._projection.project_geometry(positions))
