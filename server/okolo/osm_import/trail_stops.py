"""Finds the places that an imported trail passes."""

from uuid import UUID

import shapely
from sqlalchemy import select

from okolo.content.models import CategoryKey, Place
from okolo.extensions import db
from okolo.trails.geometry import LocalProjection, Position

STOP_CATEGORIES = (CategoryKey.MONUMENT, CategoryKey.CULTURE, CategoryKey.NATURE)
STOP_DISTANCE_M = 40
MAX_STOP_COUNT = 12


class StopFinder:
    def __init__(self, origin: Position) -> None:
        self._projection = LocalProjection(origin)
        statement = select(Place.id, Place.lat, Place.lon).order_by(Place.lat, Place.lon)
        rows = db.session.execute(statement.where(Place.category_id.in_(STOP_CATEGORIES))).all()
        self._place_ids: list[UUID] = [row.id for row in rows]
        self._tree = shapely.STRtree(
            [shapely.Point(self._projection.project_position((row.lat, row.lon))) for row in rows]
        )

    def find_stop_ids(self, geometry: list[Position]) -> list[UUID]:
        """Return the ids of the places beside `geometry`, in walking order."""
        line = shapely.LineString(self._projection.project_geometry(geometry))
        indexes = self._tree.query(line, predicate="dwithin", distance=STOP_DISTANCE_M)
        offsets_m = shapely.line_locate_point(line, self._tree.geometries[indexes])
        ordered_indexes = indexes[offsets_m.argsort(kind="stable")]
        # With more than MAX_STOP_COUNT candidates, the stride samples the whole trail.
        stride = len(ordered_indexes) // (MAX_STOP_COUNT + 1) + 1
        return [self._place_ids[index] for index in ordered_indexes[::stride][:MAX_STOP_COUNT]]
