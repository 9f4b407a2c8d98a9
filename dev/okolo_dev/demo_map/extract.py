"""Collects OpenStreetMap elements and writes them as a PBF file."""

from collections.abc import Sequence
from pathlib import Path

import osmium
from osmium.osm import mutable
from shapely import LineString, Polygon

from okolo_dev.demo.sources import convert_to_lat_lon

Tags = dict[str, str]


class ExtractBuilder:
    """Takes positions in metres. Ways that share a position share the node."""

    def __init__(self, extent: Polygon) -> None:
        self._extent = extent
        self._nodes: list[mutable.Node] = []
        self._ways: list[mutable.Way] = []
        self._relations: list[mutable.Relation] = []
        self._vertex_ids: dict[tuple[float, float], int] = {}

    def add_node(self, position: Sequence[float], tags: Tags) -> int:
        lat, lon = convert_to_lat_lon(position)
        self._nodes.append(mutable.Node(id=len(self._nodes) + 1, location=(lon, lat), tags=tags))
        return len(self._nodes)

    def add_way(self, line: LineString, tags: Tags) -> int:
        node_ids = [self._get_vertex_id(position) for position in line.coords]
        self._ways.append(mutable.Way(id=len(self._ways) + 1, nodes=node_ids, tags=tags))
        return len(self._ways)

    def add_area(self, polygon: Polygon, tags: Tags) -> None:
        self.add_way(polygon.exterior, tags)

    def add_relation(self, way_ids: list[int], tags: Tags) -> None:
        members = [("w", way_id, "") for way_id in way_ids]
        relation_id = len(self._relations) + 1
        self._relations.append(mutable.Relation(id=relation_id, members=members, tags=tags))

    def write(self, path: Path) -> None:
        south, west = convert_to_lat_lon(self._extent.bounds[:2])
        north, east = convert_to_lat_lon(self._extent.bounds[2:])
        header = osmium.io.Header()
        header.add_box(osmium.osm.Box(west, south, east, north))
        with osmium.SimpleWriter(path, header=header, overwrite=True) as writer:
            for element in [*self._nodes, *self._ways, *self._relations]:
                writer.add(element)

    def _get_vertex_id(self, position: Sequence[float]) -> int:
        location = convert_to_lat_lon(position)
        if location not in self._vertex_ids:
            self._vertex_ids[location] = self.add_node(position, {})
        return self._vertex_ids[location]
