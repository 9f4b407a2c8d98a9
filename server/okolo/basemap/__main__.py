"""Build a PMTiles tile pack from an OpenStreetMap extract, without a database."""

import argparse
import sys
from pathlib import Path

from okolo.basemap.bounding_box import BoundingBox
from okolo.basemap.builder import build_tile_pack
from okolo.basemap.extract import ExtractError


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m okolo.basemap", description=__doc__)
    parser.add_argument("input", type=Path, help="OSM extract: PBF, XML or gzipped XML")
    parser.add_argument("output", type=Path, help="PMTiles file to write")
    parser.add_argument(
        "--bounds",
        nargs=4,
        type=float,
        metavar=("WEST", "SOUTH", "EAST", "NORTH"),
        help="clip to these degrees (default: the bounds in the extract's header)",
    )
    arguments = parser.parse_args()
    town_bounds = BoundingBox(*arguments.bounds) if arguments.bounds else None
    if town_bounds and not town_bounds.has_area:
        parser.error(f"--bounds needs WEST < EAST and SOUTH < NORTH, got {town_bounds}")
    try:
        arguments.output.parent.mkdir(parents=True, exist_ok=True)
        area = build_tile_pack(arguments.input, arguments.output, town_bounds)
    except (ExtractError, OSError) as error:
        sys.exit(f"error: {error}")
    print(f"Wrote {arguments.output} ({arguments.output.stat().st_size} bytes) for {area.bounds}")


if __name__ == "__main__":
    main()
