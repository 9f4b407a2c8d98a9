"""Reading of the drawn objects of an extract, in longitude and latitude."""

from collections.abc import Iterator
from dataclasses import dataclass, field
from typing import NamedTuple

import numpy as np
import osmium
import shapely

from okolo.basemap import tag_rules
from okolo.basemap.bounding_box import BoundingBox
from okolo.basemap.classification import Attributes, classify_area, classify_line, classify_point
from okolo.basemap.extract import Extract
from okolo.basemap.geometry import (
    GeometryArray,
    assemble_multipolygon,
    create_way_wkb,
    fill_outlines,
    parse_wkbs,
)

# Objects outside the bounds are dropped after each batch, so a regional extract fits in memory.
BATCH_SIZE = 50_000

COASTLINE = Attributes(tag_rules.FeatureClass("water", "coastline", tag_rules.MIN_ZOOM))


@dataclass
class FeatureList:
    """Parallel lists of attributes and geometries."""

    attributes: list[Attributes] = field(default_factory=list)
    geometries: list[shapely.Geometry] = field(default_factory=list)

    def add_features(self, attributes: list[Attributes], geometries: GeometryArray) -> None:
        self.attributes.extend(attributes)
        self.geometries.extend(geometries)


class _Multipolygon(NamedTuple):
    attributes: Attributes
    way_ids: list[int]
    outer_way_ids: list[int]


class _WkbBuffer:
    """Collects WKB strings, and converts a batch of them in one vectorised call."""

    def __init__(self, features: FeatureList, bounds: BoundingBox | None, *, is_area: bool) -> None:
        self._features = features
        self._box = shapely.box(*(bounds or BoundingBox(-180, -90, 180, 90)))
        self._is_area = is_area
        self._attributes: list[Attributes] = []
        self._wkbs: list[str] = []

    def add_wkb(self, attributes: Attributes, wkb: str) -> None:
        self._attributes.append(attributes)
        self._wkbs.append(wkb)
        if len(self._wkbs) == BATCH_SIZE:
            self.flush()

    def flush(self) -> None:
        geometries = parse_wkbs(self._wkbs)
        if self._is_area:
            geometries = fill_outlines(geometries)
        indices = np.sort(shapely.STRtree(geometries).query(self._box))
        self._features.add_features([self._attributes[i] for i in indices], geometries[indices])
        self._attributes, self._wkbs = [], []


def read_features(extract: Extract, bounds: BoundingBox | None) -> FeatureList:
    """Return the features of `extract`. Those far outside `bounds` may be omitted."""
    multipolygons = list(_read_multipolygons(extract))
    member_ids = {way_id for multipolygon in multipolygons for way_id in multipolygon.way_ids}
    member_wkbs: dict[int, str] = {}
    features = FeatureList()
    points_and_lines = _WkbBuffer(features, bounds, is_area=False)
    areas = _WkbBuffer(features, bounds, is_area=True)

    node_filter = osmium.filter.KeyFilter(*tag_rules.POINT_RULES)
    node_filter.enable_for(osmium.osm.NODE)
    processor = osmium.FileProcessor(extract.file, osmium.osm.NODE | osmium.osm.WAY)
    for entity in processor.with_locations().with_filter(node_filter):
        if isinstance(entity, osmium.osm.Node):
            if entity.location.valid() and (point := classify_point(entity.tags)):
                points_and_lines.add_wkb(point, shapely.Point(entity.lon, entity.lat).wkb_hex)
        elif isinstance(entity, osmium.osm.Way) and (wkb := create_way_wkb(entity)):
            if entity.id in member_ids:
                member_wkbs[entity.id] = wkb
            if entity.is_closed() and (area := classify_area(entity.tags)):
                areas.add_wkb(area, wkb)
            elif line := classify_line(entity.tags):
                points_and_lines.add_wkb(line, wkb)
            elif entity.tags.get("natural") == "coastline":
                points_and_lines.add_wkb(COASTLINE, wkb)
    points_and_lines.flush()
    areas.flush()

    for attributes, way_ids, outer_way_ids in multipolygons:
        # Without any outer way, the holes would be drawn as the area.
        if any(way_id in member_wkbs for way_id in outer_way_ids):
            wkbs = [member_wkbs[way_id] for way_id in way_ids if way_id in member_wkbs]
            features.add_features([attributes], np.array([assemble_multipolygon(wkbs)]))
    return features


def _read_multipolygons(extract: Extract) -> Iterator[_Multipolygon]:
    processor = osmium.FileProcessor(extract.file, osmium.osm.RELATION)
    for relation in processor.with_filter(osmium.filter.TagFilter(("type", "multipolygon"))):
        if isinstance(relation, osmium.osm.Relation) and (area := classify_area(relation.tags)):
            roles = {member.ref: member.role for member in relation.members if member.type == "w"}
            outer_way_ids = [way_id for way_id, role in roles.items() if role != "inner"]
            yield _Multipolygon(area, list(roles), outer_way_ids)
