"""Reads the elements of an extract that places, trails and junction names come from."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from pathlib import Path

import osmium
import shapely

from okolo.basemap.bounding_box import BoundingBox
from okolo.basemap.extract import Extract, open_extract
from okolo.basemap.geometry import assemble_multipolygon, create_way_wkb
from okolo.osm_import.place_rules import LANDMARK_TAGS, PLACE_TAGS
from okolo.trails.geometry import Position

WALKING_ROUTE_TYPES = ("hiking", "foot")
SIDE_TRIP_ROLES = frozenset({"alternative", "approach", "connection", "excursion", "link"})


@dataclass(frozen=True)
class PointElement:
    """A node, or a way or multipolygon reduced to a point on it."""

    osm_id: str
    tags: dict[str, str]
    lat: float
    lon: float


@dataclass(frozen=True)
class RouteElement:
    osm_id: str
    tags: dict[str, str]
    ways: Sequence[shapely.Geometry]
    """The member ways that the extract has, in the relation's order, as (lon, lat) lines."""
    has_missing_ways: bool


@dataclass(frozen=True)
class Street:
    name: str
    geometry: list[Position]


@dataclass
class Elements:
    points: list[PointElement] = field(default_factory=list)
    routes: list[RouteElement] = field(default_factory=list)
    streets: list[Street] = field(default_factory=list)


@dataclass(frozen=True)
class _Relation:
    osm_id: str
    tags: dict[str, str]
    way_ids: list[int]


def read_elements(extract_path: Path, bounds: BoundingBox) -> Elements:
    """Return all walking routes, and the points and named streets inside `bounds`."""
    reader = _ElementReader(bounds)
    with open_extract(extract_path) as extract:
        reader.read_extract(extract)
    return reader.elements


class _ElementReader:
    def __init__(self, bounds: BoundingBox) -> None:
        self.elements = Elements()
        self._bounds = bounds
        self._box = shapely.box(*bounds)
        self._member_wkbs: dict[int, str] = {}

    def read_extract(self, extract: Extract) -> None:
        routes = _read_relations(extract, [("route", value) for value in WALKING_ROUTE_TYPES])
        areas = [
            relation
            for relation in _read_relations(extract, list(PLACE_TAGS))
            if relation.tags.get("type") == "multipolygon"
        ]
        self._read_members_and_streets(
            extract, {way_id for relation in routes + areas for way_id in relation.way_ids}
        )
        self._read_points(extract)
        for area in areas:
            if wkbs := self._get_member_wkbs(area):
                self._add_point(area.osm_id, area.tags, assemble_multipolygon(wkbs))
        for route in routes:
            ways = [shapely.from_wkb(wkb) for wkb in self._get_member_wkbs(route)]
            has_missing_ways = len(ways) < len(route.way_ids)
            self.elements.routes.append(
                RouteElement(route.osm_id, route.tags, ways, has_missing_ways)
            )

    def _read_members_and_streets(self, extract: Extract, member_ids: set[int]) -> None:
        for way in _create_processor(extract, osmium.filter.EntityFilter(osmium.osm.WAY)):
            street_name = way.tags.get("name") if "highway" in way.tags else None
            if not isinstance(way, osmium.osm.Way) or not (street_name or way.id in member_ids):
                continue
            wkb = create_way_wkb(way)
            if wkb and way.id in member_ids:
                self._member_wkbs[way.id] = wkb
            if wkb and street_name and self._box.intersects(line := shapely.from_wkb(wkb)):
                geometry = [(lat, lon) for lon, lat in shapely.get_coordinates(line).tolist()]
                self.elements.streets.append(Street(street_name, geometry))

    def _read_points(self, extract: Extract) -> None:
        tag_filter = osmium.filter.TagFilter(*PLACE_TAGS, *LANDMARK_TAGS)
        for entity in _create_processor(extract, tag_filter):
            tags = {tag.k: tag.v for tag in entity.tags}
            if isinstance(entity, osmium.osm.Node) and entity.location.valid():
                self._add_point(f"node/{entity.id}", tags, shapely.Point(entity.lon, entity.lat))
            elif isinstance(entity, osmium.osm.Way) and (wkb := create_way_wkb(entity)):
                shape = (
                    assemble_multipolygon([wkb]) if entity.is_closed() else shapely.from_wkb(wkb)
                )
                self._add_point(f"way/{entity.id}", tags, shape)

    def _add_point(self, osm_id: str, tags: dict[str, str], geometry: shapely.Geometry) -> None:
        point = shapely.point_on_surface(geometry)
        if not point.is_empty and self._bounds.contains_point(point.y, point.x):
            self.elements.points.append(PointElement(osm_id, tags, point.y, point.x))

    def _get_member_wkbs(self, relation: _Relation) -> list[str]:
        wkbs = self._member_wkbs
        return [wkbs[way_id] for way_id in relation.way_ids if way_id in wkbs]


def _create_processor(extract: Extract, entity_filter: osmium.BaseFilter) -> osmium.FileProcessor:
    processor = osmium.FileProcessor(extract.file, osmium.osm.NODE | osmium.osm.WAY)
    return processor.with_locations().with_filter(entity_filter)


def _read_relations(extract: Extract, tags: list[tuple[str, str]]) -> list[_Relation]:
    processor = osmium.FileProcessor(extract.file, osmium.osm.RELATION)
    return [
        _Relation(
            f"relation/{relation.id}",
            {tag.k: tag.v for tag in relation.tags},
            [
                member.ref
                for member in relation.members
                if member.type == "w" and member.role not in SIDE_TRIP_ROLES
            ],
        )
        for relation in processor.with_filter(osmium.filter.TagFilter(*tags))
        if isinstance(relation, osmium.osm.Relation)
    ]
