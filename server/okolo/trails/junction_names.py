"""Default names for junctions that an editor did not name."""

from collections.abc import Callable, Iterable, Iterator, Sequence
from itertools import chain, count

import shapely
from sqlalchemy import select

from okolo.content.models import Place
from okolo.database import Status
from okolo.extensions import db
from okolo.inputs import MAX_NAME_LENGTH
from okolo.localized import Localized
from okolo.trails.geometry import LocalProjection, Position
from okolo.trails.models import TrailNode

MAX_PLACE_DISTANCE_M = 100
GENERIC_NAME = {"pl": "Rozdroże", "de": "Wegkreuzung", "en": "Junction", "cs": "Rozcestí"}
# A number is appended to a base name, and the result must fit MAX_NAME_LENGTH.
MAX_BASE_NAME_LENGTH = MAX_NAME_LENGTH - 10


class NameIndex:
    """A spatial index of named geometries. A geometry of one position is a point."""

    def __init__(self, entries: Sequence[tuple[Localized, Sequence[Position]]]) -> None:
        self._names = [name for name, _ in entries]
        geometries = [geometry for _, geometry in entries]
        self._projection = LocalProjection(geometries[0][0] if geometries else (0, 0))
        self._tree = shapely.STRtree([self._create_shape(geometry) for geometry in geometries])

    def list_names(self, position: Position, radius_m: float) -> list[Localized]:
        """Return the distinct names within `radius_m`, nearest first."""
        point = self._create_shape([position])
        indexes = self._tree.query(point, predicate="dwithin", distance=radius_m)
        distances_m = shapely.distance(point, self._tree.geometries[indexes])
        names = [self._names[index] for index in indexes[distances_m.argsort(kind="stable")]]
        return list({name["pl"]: name for name in names}.values())

    def _create_shape(self, geometry: Sequence[Position]) -> shapely.Geometry:
        points = self._projection.project_geometry(geometry)
        return shapely.LineString(points) if len(points) > 1 else shapely.Point(points[0])


class JunctionNamer:
    """Returns the first candidate whose Polish text is unused, or else a numbered GENERIC_NAME."""

    def __init__(self, generate_candidates: Callable[[Position], Iterable[Localized]]) -> None:
        self._generate_candidates = generate_candidates
        self._used_names = set(db.session.scalars(select(TrailNode.name["pl"].astext)))

    def create_name(self, position: Position) -> Localized:
        names = chain(self._generate_candidates(position), generate_numbered_names(GENERIC_NAME))
        name = next(name for name in names if name["pl"] not in self._used_names)
        self._used_names.add(name["pl"])
        return name


def generate_numbered_names(base_name: Localized, first_number: int = 1) -> Iterator[Localized]:
    for number in count(first_number):
        yield {
            language: text and f"{text[:MAX_BASE_NAME_LENGTH]} {number}"
            for language, text in base_name.items()
        }


def create_place_namer() -> JunctionNamer:
    """Return a namer whose candidates are the published places near a junction."""
    statement = select(Place.name, Place.lat, Place.lon).filter_by(status=Status.PUBLISHED)
    places = NameIndex([(name, [(lat, lon)]) for name, lat, lon in db.session.execute(statement)])
    return JunctionNamer(lambda position: places.list_names(position, MAX_PLACE_DISTANCE_M))
