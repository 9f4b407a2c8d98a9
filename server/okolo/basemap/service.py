"""Building and storing the town's base map."""

from pathlib import Path

from okolo.basemap.bounding_box import BoundingBox
from okolo.basemap.builder import MapArea, ProgressCallback, build_tile_pack, ignore_progress
from okolo.basemap.models import BASE_MAP_ID, BaseMap
from okolo.content.queries import get_town
from okolo.database import Bounds, get_current_time
from okolo.errors import ApiError
from okolo.extensions import db
from okolo.locks import lock_transaction
from okolo.media.assets import create_temporary_directory, store_asset
from okolo.media.models import AssetKind


def get_base_map() -> BaseMap:
    base_map = db.session.get(BaseMap, BASE_MAP_ID)
    if base_map is None:
        raise ApiError(404, "no_base_map", "No base map has been built yet.")
    return base_map


def install_base_map(
    extract_path: Path, report_progress: ProgressCallback = ignore_progress
) -> BaseMap:
    """Build the tile pack and make it the base map. The caller commits.

    Raises ExtractError if the extract is unusable.
    """
    lock_transaction("base_map")
    town_bounds = get_town().bounds
    with create_temporary_directory() as directory:
        tile_pack_path = directory / "town.pmtiles"
        area = build_tile_pack(
            extract_path,
            tile_pack_path,
            town_bounds and BoundingBox(**town_bounds),
            report_progress,
        )
        tile_pack = store_asset(tile_pack_path, AssetKind.TILES)
    extract = store_asset(extract_path, AssetKind.DATA)

    base_map = db.session.get(BaseMap, BASE_MAP_ID) or BaseMap()
    base_map.tile_pack, base_map.extract = tile_pack, extract
    base_map.bounds = _convert_to_bounds(area.bounds)
    base_map.built_at = get_current_time()
    db.session.add(base_map)
    _fill_town_location(area)
    return base_map


def _fill_town_location(area: MapArea) -> None:
    town = get_town()
    # An admin may have saved the town during the build.
    db.session.refresh(town, with_for_update=True)
    if town.bounds is None:
        town.bounds = _convert_to_bounds(area.bounds)
    if town.center_lat is None or town.center_lon is None:
        town.center_lat, town.center_lon = round(area.center_lat, 6), round(area.center_lon, 6)


def _convert_to_bounds(box: BoundingBox) -> Bounds:
    return Bounds(west=box.west, south=box.south, east=box.east, north=box.north)
