"""Generalisation of the feature table per zoom, and its division into vector tiles."""

from collections.abc import Iterator

import numpy as np
import shapely
from mapbox_vector_tile.Mapbox import vector_tile_pb2

from okolo.basemap import tile_geometry
from okolo.basemap.bounding_box import BoundingBox
from okolo.basemap.classification import Attributes
from okolo.basemap.feature_table import (
    AREA_DIMENSION,
    FeatureTable,
    clip_geometries,
    project_coordinates,
)
from okolo.basemap.tag_rules import MAX_ZOOM
from okolo.basemap.tile_geometry import TILE_EXTENT, Tile

# Fraction of a tile by which geometry overlaps its neighbours, so that wide lines have no seams.
TILE_BUFFER = 64 / TILE_EXTENT
TILE_SIZE_PX = 512
SIMPLIFY_TOLERANCE_PX = 0.4
MIN_AREA_PX = 1.5
# Simplifying a house outline costs more time than its few vertices cost bytes.
MIN_SIMPLIFIED_VERTEX_COUNT = 12

ENCODERS = (
    (shapely.GeometryType.POINT, vector_tile_pb2.tile.Point, tile_geometry.encode_points),
    (shapely.GeometryType.LINESTRING, vector_tile_pb2.tile.LineString, tile_geometry.encode_lines),
    (shapely.GeometryType.POLYGON, vector_tile_pb2.tile.Polygon, tile_geometry.encode_polygons),
)


def get_tile_ranges(bounds: BoundingBox, zoom: int) -> tuple[range, range]:
    """Return the columns and rows of the tiles that cover `bounds`."""
    corners = np.array([[bounds.west, bounds.north], [bounds.east, bounds.south]])
    (min_x, min_y), (max_x, max_y) = (project_coordinates(corners) * 2**zoom).astype(int).tolist()
    return range(min_x, max_x + 1), range(min_y, max_y + 1)


def generate_tiles(table: FeatureTable, tiles: list[Tile]) -> Iterator[tuple[Tile, bytes]]:
    """Yield the uncompressed data of each non-empty tile. All `tiles` have the same zoom."""
    zoom = tiles[0].zoom
    zoom_table = _generalize_table(table, zoom)
    spatial_index = shapely.STRtree(zoom_table.geometries)
    for tile in tiles:
        box = (
            (tile.x - TILE_BUFFER) / 2**zoom,
            (tile.y - TILE_BUFFER) / 2**zoom,
            (tile.x + 1 + TILE_BUFFER) / 2**zoom,
            (tile.y + 1 + TILE_BUFFER) / 2**zoom,
        )
        rows = np.sort(spatial_index.query(shapely.box(*box)))
        clipped = clip_geometries(zoom_table.geometries[rows], box)
        tile_table = FeatureTable(table.attributes, zoom_table.attribute_indices[rows], clipped)
        if data := _encode_tile(tile, tile_table):
            yield tile, data


def _generalize_table(table: FeatureTable, zoom: int) -> FeatureTable:
    # The map magnifies MAX_ZOOM tiles, so they keep every feature and vertex.
    if zoom == MAX_ZOOM:
        return table
    pixel_size = 1 / (TILE_SIZE_PX * 2**zoom)
    min_zooms = np.array([value.feature_class.min_zoom for value in table.attributes], dtype=int)
    is_too_small = (shapely.get_dimensions(table.geometries) == AREA_DIMENSION) & (
        shapely.area(table.geometries) < MIN_AREA_PX * pixel_size**2
    )
    is_visible = (min_zooms[table.attribute_indices] <= zoom) & ~is_too_small
    geometries = table.geometries[is_visible]
    is_detailed = shapely.get_num_coordinates(geometries) >= MIN_SIMPLIFIED_VERTEX_COUNT
    geometries[is_detailed] = shapely.simplify(
        geometries[is_detailed], SIMPLIFY_TOLERANCE_PX * pixel_size, preserve_topology=False
    )
    return FeatureTable(table.attributes, table.attribute_indices[is_visible], geometries)


def _encode_tile(tile: Tile, table: FeatureTable) -> bytes:
    parts, rows = shapely.get_parts(table.geometries, return_index=True)
    type_ids = np.where(shapely.is_empty(parts), -1, shapely.get_type_id(parts))
    message = vector_tile_pb2.tile()
    layers: dict[str, _LayerWriter] = {}
    for type_id, tile_geometry_type, encode_geometries in ENCODERS:
        has_type = type_ids == type_id
        if not has_type.any():
            continue
        features = encode_geometries(tile, parts[has_type], table.attribute_indices[rows[has_type]])
        for attribute_index, commands in features:
            attributes = table.attributes[attribute_index]
            layer_name = attributes.feature_class.layer
            if layer_name not in layers:
                layers[layer_name] = _LayerWriter(message, layer_name)
            layers[layer_name].add_feature(attributes, tile_geometry_type, commands)
    return bytes(message.SerializeToString())


class _LayerWriter:
    """Adds features to a layer, which stores each property key and value once."""

    def __init__(self, message: vector_tile_pb2.tile, name: str) -> None:
        self._layer = message.layers.add(name=name, version=2, extent=TILE_EXTENT)
        self._key_indices: dict[str, int] = {}
        self._value_indices: dict[str, int] = {}

    def add_feature(self, attributes: Attributes, geometry_type: int, commands: list[int]) -> None:
        tags = []
        for key, value in (("class", attributes.feature_class.name), *attributes.labels):
            if key not in self._key_indices:
                self._key_indices[key] = len(self._key_indices)
                self._layer.keys.append(key)
            if value not in self._value_indices:
                self._value_indices[value] = len(self._value_indices)
                self._layer.values.add(string_value=value)
            tags += [self._key_indices[key], self._value_indices[value]]
        self._layer.features.add(type=geometry_type, tags=tags, geometry=commands)
