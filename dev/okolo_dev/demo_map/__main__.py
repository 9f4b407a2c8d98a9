"""Run `python -m okolo_dev.demo_map` after editing the map, a place or a trail."""

import json
from itertools import pairwise
from random import Random

import shapely
from shapely import Geometry, Point, Polygon

from okolo_dev.demo.sources import (
    EXTRACT_PATH,
    SEGMENTS_PATH,
    Record,
    convert_to_lat_lon,
    read_places,
    read_toml,
)
from okolo_dev.demo_map.buildings import create_footprint, create_houses
from okolo_dev.demo_map.curves import create_curve, create_outline
from okolo_dev.demo_map.extract import ExtractBuilder, Tags
from okolo_dev.demo_map.streets import Street, create_streets, find_route, join_route
from okolo_dev.demo_map.terrain import compute_elevation, create_fields

SEED = 1312
EXTENT = shapely.box(-3000, -3600, 3200, 2200)
RIVER_HALF_WIDTH_M = 17
LANDMARK_ANGLE_DEG = 10


def create_name_tags(name: dict[str, str]) -> Tags:
    return {"name": name["pl"]} | {f"name:{language}": text for language, text in name.items()}


def add_landscape(extract: ExtractBuilder, ways: Record, areas: Record) -> Geometry:
    """Add water, rail, land cover and labels. Return the area that they occupy."""
    river = create_curve(ways["river"]["points"])
    [riverbank] = shapely.get_parts(river.buffer(RIVER_HALF_WIDTH_M, cap_style="flat"))
    railway = create_curve(ways["railway"]["points"])
    extract.add_way(river, {"waterway": "river", "name": ways["river"]["name"]})
    extract.add_area(riverbank, {"natural": "water", "water": "river"})
    extract.add_way(railway, {"railway": "rail"})
    occupied = [riverbank.buffer(8), railway.buffer(12)]
    for name, points in ways["streams"].items():
        stream = create_curve(points)
        extract.add_way(stream, {"waterway": "stream", "name": name})
        occupied.append(stream.buffer(6))
    for area in areas["areas"]:
        outline = create_outline(area["outline"])
        extract.add_area(outline, area["tags"])
        occupied.append(outline)
    for peak in areas["peaks"]:
        tags = {"natural": "peak", "name": peak["name"], "ele": str(peak["elevation_m"])}
        extract.add_node(peak["position"], tags)
    for locality in areas["localities"]:
        extract.add_node(locality["position"], locality["tags"])
    return shapely.union_all(occupied)


def add_places(extract: ExtractBuilder) -> Geometry:
    """Add each place as a building or a node. Return the area to keep free around the buildings."""
    footprints = []
    for place in read_places().values():
        tags = place["osm"] | create_name_tags(place["name"])
        tags |= {key: place[key] for key in ("phone", "website") if key in place}
        street, _, house_number = place["addressText"].removeprefix("ul. ").rpartition(" ")
        if house_number.isdigit():
            tags |= {"addr:street": street, "addr:housenumber": house_number}
        if "footprint" in place:
            width_m, depth_m = place["footprint"]
            center = Point(place["position"])
            footprints.append(create_footprint(center, width_m, depth_m, LANDMARK_ANGLE_DEG))
            extract.add_area(footprints[-1], tags | {"building": "yes"})
        else:
            extract.add_node(place["position"], tags)
    return shapely.union_all(footprints).buffer(5)


def add_streets_and_routes(
    extract: ExtractBuilder, streets: list[Street], peaks: list[Record]
) -> list[Record]:
    """Add the streets and a hiking relation per trail. Return the trails' distinct segments."""
    way_ids = {street.line: extract.add_way(street.line, street.tags) for street in streets}
    network = read_toml("content/trails.toml")
    positions = {key: junction["position"] for key, junction in network["junctions"].items()}
    segments: dict[frozenset[str], Record] = {}
    for trail in network["trails"].values():
        member_ids = []
        for start, end in pairwise(trail["junctions"]):
            route = find_route(streets, positions[start], positions[end])
            member_ids += [way_ids[street.line] for street in route]
            vertices = join_route(route, positions[start])
            segment = {
                "from": start,
                "to": end,
                "geometry": [convert_to_lat_lon(vertex) for vertex in vertices],
                "elevationsM": [compute_elevation(vertex, peaks) for vertex in vertices],
            }
            segments.setdefault(frozenset((start, end)), segment)
        symbol = f"{trail['waymark']}:white:{trail['waymark']}_bar"
        tags = {"type": "route", "route": "hiking", "network": "lwn", "osmc:symbol": symbol}
        extract.add_relation(
            list(dict.fromkeys(member_ids)), tags | create_name_tags(trail["name"])
        )
    # Real extracts have routes with no name, which an import has to skip.
    unnamed_route = find_route(streets, positions["castle-gate"], positions["spa-park"])
    extract.add_relation(
        [way_ids[street.line] for street in unnamed_route], {"type": "route", "route": "hiking"}
    )
    return list(segments.values())


def generate_map() -> None:
    random = Random(SEED)
    ways, areas = read_toml("map/ways.toml"), read_toml("map/areas.toml")
    extract = ExtractBuilder(EXTENT)
    market_square = Polygon(areas["market_square"])
    extract.add_area(market_square, {"highway": "pedestrian", "area": "yes", "place": "square"})
    streets = create_streets(ways["highways"], market_square)
    segments = add_streets_and_routes(extract, streets, areas["peaks"])
    reserved_area = shapely.union_all(
        [add_landscape(extract, ways, areas), add_places(extract), market_square]
    )

    districts = [create_outline(district["outline"]) for district in areas["residential"]]
    for district in districts:
        extract.add_area(district, {"landuse": "residential"})
    residential_area = shapely.union_all(districts)
    for house in create_houses(streets, residential_area, reserved_area, random):
        extract.add_area(house, {"building": "house"})

    roadsides = [street.line.buffer(5) for street in streets]
    occupied_area = shapely.union_all([reserved_area, residential_area, *roadsides])
    for field in create_fields(EXTENT, occupied_area, random):
        extract.add_area(field, {"landuse": random.choice(["farmland", "farmland", "meadow"])})

    extract.write(EXTRACT_PATH)
    SEGMENTS_PATH.write_text(json.dumps(segments) + "\n", encoding="utf-8")


if __name__ == "__main__":
    generate_map()
