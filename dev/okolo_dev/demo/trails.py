"""The demo town's trail network."""

import json
from itertools import pairwise

from okolo.content.models import Place
from okolo.database import Status
from okolo.extensions import db
from okolo.trails.course import set_course
from okolo.trails.models import Difficulty, Trail
from okolo.trails.network import create_node, create_segment
from okolo.trails.polyline import Polyline
from okolo_dev.demo.sources import SEGMENTS_PATH, convert_to_lat_lon, read_toml


def add_trails(places: dict[str, Place]) -> None:
    network = read_toml("content/trails.toml")
    nodes = {
        key: create_node(junction["name"], convert_to_lat_lon(junction["position"]))
        for key, junction in network["junctions"].items()
    }
    segment_ids = {}
    for source in json.loads(SEGMENTS_PATH.read_text(encoding="utf-8")):
        polyline = Polyline([(lat, lon) for lat, lon in source["geometry"]], source["elevationsM"])
        segment = create_segment(nodes[source["from"]], nodes[source["to"]], polyline)
        segment_ids[frozenset((source["from"], source["to"]))] = segment.id

    for source in network["trails"].values():
        trail = Trail(
            status=Status.PUBLISHED,
            name=source["name"],
            description=source["description"],
            colour=source["colour"],
            difficulty=Difficulty(source["difficulty"]),
            place_ids=[places[key].id for key in source["places"]],
        )
        chain = [segment_ids[frozenset(leg)] for leg in pairwise(source["junctions"])]
        set_course(trail, chain, nodes[source["junctions"][0]].id)
        db.session.add(trail)
