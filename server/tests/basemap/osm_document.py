"""Builds small OSM XML files. Coordinates are metres east and north of the south-west corner."""

from collections.abc import Mapping, Sequence
from pathlib import Path
from xml.etree import ElementTree

from okolo.basemap.bounding_box import BoundingBox

Point = tuple[float, float]

SIZE_M = 2000
LAT_PER_M = 1 / 111_195
LON_PER_M = 1 / 71_475
BOUNDS = BoundingBox(15, 50, round(15 + SIZE_M * LON_PER_M, 7), round(50 + SIZE_M * LAT_PER_M, 7))


def convert_to_position(point: Point) -> tuple[float, float]:
    return BOUNDS.south + point[1] * LAT_PER_M, BOUNDS.west + point[0] * LON_PER_M


def create_square(x: float, y: float, size: float) -> list[Point]:
    return [(x, y), (x + size, y), (x + size, y + size), (x, y + size), (x, y)]


class OsmDocument:
    """Ways share a node where they share a point. A way precedes its nodes in the file."""

    def __init__(self, bounds: BoundingBox | None = BOUNDS) -> None:
        self._root = ElementTree.Element("osm", version="0.6")
        self._node_ids: dict[Point, int] = {}
        self._last_id = 0
        if bounds:
            keys = ("minlon", "minlat", "maxlon", "maxlat")
            ElementTree.SubElement(
                self._root, "bounds", dict(zip(keys, map(str, bounds), strict=True))
            )

    def add_node(self, point: Point, tags: Mapping[str, str] | None = None) -> int:
        lat, lon = convert_to_position(point)
        self._add_element("node", tags).attrib.update(lat=f"{lat:.7f}", lon=f"{lon:.7f}")
        return self._last_id

    def add_way(self, points: Sequence[Point], tags: Mapping[str, str] | None = None) -> int:
        way = self._add_element("way", tags)
        for point in points:
            if point not in self._node_ids:
                self._node_ids[point] = self.add_node(point)
            ElementTree.SubElement(way, "nd", ref=str(self._node_ids[point]))
        return int(way.attrib["id"])

    def add_relation(self, roles_by_way_id: Mapping[int, str], tags: Mapping[str, str]) -> int:
        relation = self._add_element("relation", tags)
        for way_id, role in roles_by_way_id.items():
            ElementTree.SubElement(relation, "member", type="way", ref=str(way_id), role=role)
        return self._last_id

    def add_route(self, ways: Sequence[Sequence[Point]], tags: Mapping[str, str]) -> int:
        way_ids = [self.add_way(points, {"highway": "path"}) for points in ways]
        route_tags = {"type": "route", "route": "hiking", **tags}
        return self.add_relation(dict.fromkeys(way_ids, ""), route_tags)

    def remove_node(self, point: Point) -> None:
        """Leave a dangling reference, as an extract that cuts ways at its edge does."""
        self._root.remove(self._root.findall(f"node[@id='{self._node_ids[point]}']")[0])

    def encode_xml(self) -> bytes:
        return bytes(ElementTree.tostring(self._root, encoding="utf-8", xml_declaration=True))

    def write_file(self, directory: Path) -> Path:
        path = directory / "town.osm"
        path.write_bytes(self.encode_xml())
        return path

    def _add_element(self, name: str, tags: Mapping[str, str] | None) -> ElementTree.Element:
        self._last_id += 1
        element = ElementTree.SubElement(self._root, name, id=str(self._last_id), version="1")
        for key, value in (tags or {}).items():
            ElementTree.SubElement(element, "tag", k=key, v=value)
        return element


def create_street_document(bounds: BoundingBox | None = BOUNDS) -> OsmDocument:
    document = OsmDocument(bounds)
    document.add_way([(100, 100), (900, 100)], {"highway": "residential", "name": "Długa"})
    return document
