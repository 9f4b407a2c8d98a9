"""Reads the demo town's source files."""

import math
import tomllib
from collections.abc import Sequence
from pathlib import Path
from typing import Any

DEV_DIRECTORY = Path(__file__).parents[2]
TOWN_DIRECTORY = DEV_DIRECTORY / "demo-town"
EXTRACT_PATH = TOWN_DIRECTORY / "srebrny-brod.osm.pbf"
SEGMENTS_PATH = TOWN_DIRECTORY / "trail-segments.json"
PICTURE_DIRECTORY = TOWN_DIRECTORY / "pictures"
RECORDING_DIRECTORY = TOWN_DIRECTORY / "recordings"

CENTER_LAT = 50.904
CENTER_LON = 15.349
METRES_PER_DEGREE = 111_195

Record = dict[str, Any]


def read_toml(relative_path: str) -> Record:
    return tomllib.loads((TOWN_DIRECTORY / relative_path).read_text(encoding="utf-8"))


def read_places() -> dict[str, Record]:
    """Return all places by key. Each file's name is the category of its places."""
    return {
        key: place | {"categoryId": path.stem}
        for path in sorted((TOWN_DIRECTORY / "content/places").glob("*.toml"))
        for key, place in read_toml(f"content/places/{path.name}").items()
    }


def convert_to_lat_lon(position: Sequence[float]) -> tuple[float, float]:
    """Convert `position`, metres east and north of the market square, to degrees."""
    east_m, north_m = position
    lat = CENTER_LAT + north_m / METRES_PER_DEGREE
    lon = CENTER_LON + east_m / (METRES_PER_DEGREE * math.cos(math.radians(CENTER_LAT)))
    return round(lat, 6), round(lon, 6)
