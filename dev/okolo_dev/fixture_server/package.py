"""Builds the fixture's package and assets in memory."""

import gzip
import hashlib
import json
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Any

from okolo.basemap.bounding_box import BoundingBox
from okolo.basemap.builder import build_tile_pack
from okolo.basemap.glyph_ranges import GLYPH_DIRECTORY, list_glyph_files

DEV_DIRECTORY = Path(__file__).parents[2]
DEMO_DIRECTORY = DEV_DIRECTORY / "demo-town"

JsonObject = dict[str, Any]


@dataclass(frozen=True)
class Fixture:
    content_version: JsonObject
    bodies_by_url: dict[str, bytes]


def build_tiles(bounds: JsonObject) -> bytes:
    with TemporaryDirectory() as directory:
        output_path = Path(directory) / "tiles.pmtiles"
        build_tile_pack(DEMO_DIRECTORY / "srebrny-brod.osm.pbf", output_path, BoundingBox(**bounds))
        return output_path.read_bytes()


def build_fixture() -> Fixture:
    """Complete fixtures/content.json, whose photos are paths under demo-town/pictures."""
    bodies_by_url: dict[str, bytes] = {}

    def add_asset(body: bytes, extension: str, kind: str, path: str | None = None) -> JsonObject:
        sha256 = hashlib.sha256(body).hexdigest()
        url = f"/assets/{sha256}.{extension}"
        bodies_by_url[url] = body
        return {
            "path": path or f"{sha256}.{extension}",
            "url": url,
            "sha256": sha256,
            "sizeBytes": len(body),
            "kind": kind,
            "languages": [],
        }

    content = json.loads((DEV_DIRECTORY / "fixtures/content.json").read_bytes())
    bounds = content["town"]["bounds"]
    tiles = add_asset(build_tiles(bounds), "pmtiles", "tiles")
    glyphs = [
        add_asset(path.read_bytes(), "pbf", "glyphs", f"glyphs/{path.relative_to(GLYPH_DIRECTORY)}")
        for path in list_glyph_files()
    ]
    photos = []
    for place in content["places"]:
        paths = [DEMO_DIRECTORY / "pictures" / name for name in place["photoUrls"]]
        place_photos = [add_asset(path.read_bytes(), "png", "photo") for path in paths]
        place["photoUrls"] = place["thumbnailUrls"] = [photo["url"] for photo in place_photos]
        photos += place_photos

    content["map"] = {"tilePackPath": tiles["path"], "glyphDirectory": "glyphs", "bounds": bounds}
    content["assets"] = [tiles, *glyphs, *photos]
    package = add_asset(gzip.compress(json.dumps(content).encode(), mtime=0), "json.gz", "package")
    content_version = {
        "version": content["version"],
        "formatVersion": content["formatVersion"],
        "publishedAt": content["generatedAt"],
        "packageUrl": package["url"],
        "packageSha256": package["sha256"],
        "sizeBytes": package["sizeBytes"],
        "tilePackUrl": tiles["url"],
        "tilePackBytes": tiles["sizeBytes"],
        "mapBytes": sum(asset["sizeBytes"] for asset in [tiles, *glyphs]),
        "photoBytes": sum(photo["sizeBytes"] for photo in photos),
        "audioBytes": {"pl": 0, "de": 0, "en": 0, "cs": 0},
    }
    return Fixture(content_version, bodies_by_url)
