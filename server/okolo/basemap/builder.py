"""Conversion of an OpenStreetMap extract to a PMTiles tile pack."""

import gzip
from collections.abc import Callable
from itertools import product
from pathlib import Path
from typing import NamedTuple

import numpy as np
import shapely
from pmtiles.tile import Compression, TileType, zxy_to_tileid
from pmtiles.writer import Writer

from okolo.basemap.bounding_box import BoundingBox
from okolo.basemap.extract import ExtractError, open_extract
from okolo.basemap.feature_reader import FeatureList, read_features
from okolo.basemap.feature_table import FeatureTable, create_feature_table
from okolo.basemap.tag_rules import LAYER_NAMES, MAX_ZOOM, MIN_ZOOM
from okolo.basemap.tile_geometry import Tile
from okolo.basemap.tiling import generate_tiles, get_tile_ranges
from okolo.basemap.town_center import find_town_center

# About 80 x 80 km in Central Europe. The limit bounds the size of a phone's download.
MAX_TILE_COUNT = 10_000
MERCATOR_BOUNDS = BoundingBox(-180, -85.05, 180, 85.05)
# About 200 m.
ESTIMATED_BOUNDS_MARGIN_DEGREES = 0.002
GZIP_LEVEL = 6
READING_PROGRESS = 0.4

ProgressCallback = Callable[[float], None]


class MapArea(NamedTuple):
    bounds: BoundingBox
    center_lat: float
    center_lon: float


def ignore_progress(_fraction: float) -> None:
    """The ProgressCallback of a caller that shows no progress."""


def build_tile_pack(
    input_path: Path,
    output_path: Path,
    town_bounds: BoundingBox | None = None,
    report_progress: ProgressCallback = ignore_progress,
) -> MapArea:
    """Write the tile pack of the extract's area, limited to `town_bounds`.

    Raises ExtractError before `output_path` is opened if the extract is unusable.
    """
    with open_extract(input_path) as extract:
        bounds = _select_bounds(extract.bounds, town_bounds)
        if bounds:
            _check_tile_count(bounds)
        features = read_features(extract, bounds)
    if not bounds:
        bounds = _estimate_bounds(features)
        _check_tile_count(bounds)
    table = create_feature_table(features, bounds)
    if len(table.geometries) == 0:
        raise _create_no_features_error()
    report_progress(READING_PROGRESS)
    area = MapArea(bounds, *find_town_center(features, bounds))
    _write_tile_pack(table, area, output_path, report_progress)
    return area


def _select_bounds(
    extract_bounds: BoundingBox | None, town_bounds: BoundingBox | None
) -> BoundingBox | None:
    if not extract_bounds or not town_bounds:
        return extract_bounds or town_bounds
    bounds = extract_bounds.intersect_with(town_bounds)
    if not bounds:
        raise ExtractError(
            "extract_outside_town",
            f"The extract's {extract_bounds} do not overlap the town's {town_bounds}.",
        )
    return bounds


def _estimate_bounds(features: FeatureList) -> BoundingBox:
    """Ignore the outermost 1% of vertices: a complete river or road can extend far outside."""
    coordinates = shapely.get_coordinates(features.geometries)
    if len(coordinates) == 0:
        raise _create_no_features_error()
    minimum, maximum = np.percentile(coordinates, [1, 99], axis=0, method="nearest")
    margin = ESTIMATED_BOUNDS_MARGIN_DEGREES
    return BoundingBox(*np.concatenate([minimum - margin, maximum + margin]).round(7).tolist())


def _check_tile_count(bounds: BoundingBox) -> None:
    columns, rows = get_tile_ranges(bounds, MAX_ZOOM)
    is_projectable = bounds.intersect_with(MERCATOR_BOUNDS) == bounds
    if not is_projectable or len(columns) * len(rows) > MAX_TILE_COUNT:
        raise ExtractError(
            "extract_area_too_large",
            f"{bounds} need more than {MAX_TILE_COUNT} tiles at zoom {MAX_ZOOM}. "
            "Set smaller town bounds.",
        )


def _create_no_features_error() -> ExtractError:
    return ExtractError(
        "extract_no_features", "The extract has no roads, buildings or land cover in the bounds."
    )


def _write_tile_pack(
    table: FeatureTable, area: MapArea, output_path: Path, report_progress: ProgressCallback
) -> None:
    with output_path.open("wb") as output_file:
        # pmtiles declares py.typed, but its writer has no annotations.
        writer = Writer(output_file)  # type: ignore[no-untyped-call]
        for zoom in range(MIN_ZOOM, MAX_ZOOM + 1):
            tiles = [Tile(zoom, x, y) for x, y in product(*get_tile_ranges(area.bounds, zoom))]
            for tile, data in generate_tiles(table, sorted(tiles, key=_get_tile_id)):
                # A constant mtime gives the same extract the same hash, so phones skip it.
                compressed_data = gzip.compress(data, GZIP_LEVEL, mtime=0)
                writer.write_tile(_get_tile_id(tile), compressed_data)  # type: ignore[no-untyped-call]
            # Each zoom takes about twice the time of the previous one.
            report_progress(READING_PROGRESS + (1 - READING_PROGRESS) / 2 ** (MAX_ZOOM - zoom))
        writer.finalize(  # type: ignore[no-untyped-call]
            _create_header(area),
            {
                "attribution": "© OpenStreetMap contributors",
                "vector_layers": [
                    {"id": name, "fields": {"class": "String"}} for name in LAYER_NAMES
                ],
            },
        )


def _get_tile_id(tile: Tile) -> int:
    return int(zxy_to_tileid(tile.zoom, tile.x, tile.y))


def _create_header(area: MapArea) -> dict[str, object]:
    return {
        "tile_type": TileType.MVT,
        "tile_compression": Compression.GZIP,
        "min_lon_e7": round(area.bounds.west * 1e7),
        "min_lat_e7": round(area.bounds.south * 1e7),
        "max_lon_e7": round(area.bounds.east * 1e7),
        "max_lat_e7": round(area.bounds.north * 1e7),
        "center_lon_e7": round(area.center_lon * 1e7),
        "center_lat_e7": round(area.center_lat * 1e7),
        "center_zoom": MAX_ZOOM - 1,
    }
