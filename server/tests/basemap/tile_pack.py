"""Decodes a built tile pack with mapbox_vector_tile's own decoder."""

import gzip
from dataclasses import dataclass
from pathlib import Path

import mapbox_vector_tile
import numpy as np
import shapely
from pmtiles.reader import MemorySource, all_tiles

from okolo.basemap.builder import build_tile_pack
from okolo.basemap.feature_table import project_coordinates
from okolo.basemap.tag_rules import MAX_ZOOM
from okolo.basemap.tile_geometry import TILE_EXTENT
from tests.basemap.osm_document import OsmDocument, Point, convert_to_position

# About one metre in zoom 0 coordinates.
HIT_TOLERANCE = 4e-8


@dataclass(frozen=True)
class DecodedFeature:
    zoom: int
    properties: dict[str, str]
    geometry: shapely.Geometry


class TilePack:
    def __init__(self, path: Path) -> None:
        self._features: list[DecodedFeature] = []
        for (zoom, x, y), data in all_tiles(MemorySource(path.read_bytes())):
            options = {"y_coord_down": True}
            for layer in mapbox_vector_tile.decode(gzip.decompress(data), None, options).values():
                for feature in layer["features"]:
                    geometry = _convert_to_zoom_0(
                        shapely.geometry.shape(feature["geometry"]), zoom, x, y
                    )
                    self._features.append(DecodedFeature(zoom, feature["properties"], geometry))

    def find_properties(self, point: Point, zoom: int = MAX_ZOOM) -> list[dict[str, str]]:
        """Return the distinct properties of the features at `point`."""
        lat, lon = convert_to_position(point)
        target = shapely.Point(project_coordinates(np.array([[lon, lat]]))[0])
        tolerance = HIT_TOLERANCE * 2 ** (MAX_ZOOM - zoom)
        distinct_items = {
            tuple(feature.properties.items())
            for feature in self._features
            if feature.zoom == zoom and feature.geometry.distance(target) < tolerance
        }
        return [dict(items) for items in sorted(distinct_items)]

    def find_classes(self, point: Point, zoom: int = MAX_ZOOM) -> list[str]:
        return [properties["class"] for properties in self.find_properties(point, zoom)]


def build_and_decode(document: OsmDocument, directory: Path) -> TilePack:
    build_tile_pack(document.write_file(directory), directory / "town.pmtiles")
    return TilePack(directory / "town.pmtiles")


def _convert_to_zoom_0(geometry: shapely.Geometry, zoom: int, x: int, y: int) -> shapely.Geometry:
    return shapely.transform(geometry, lambda points: (points / TILE_EXTENT + (x, y)) / 2**zoom)
