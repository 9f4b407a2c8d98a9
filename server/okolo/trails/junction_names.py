"""Default names for junctions that an editor did not name."""

from itertools import count

from sqlalchemy import select

from okolo.content.models import Place
from okolo.database import Status
from okolo.extensions import db
from okolo.localized import Localized
from okolo.trails.geometry import Position, compute_distance_m
from okolo.trails.models import TrailNode

MAX_PLACE_DISTANCE_M = 100
NUMBERED_NAME_PREFIXES = {"pl": "Rozdroże", "de": "Wegkreuzung", "en": "Junction", "cs": "Rozcestí"}


class JunctionNamer:
    """Names a junction after the nearest published place, or else by number. No name repeats."""

    def __init__(self) -> None:
        self._used_names = set(db.session.scalars(select(TrailNode.name["pl"].astext)))
        statement = select(Place.name, Place.lat, Place.lon).filter_by(status=Status.PUBLISHED)
        self._places = [(name, (lat, lon)) for name, lat, lon in db.session.execute(statement)]

    def create_name(self, position: Position) -> Localized:
        name = self._find_place_name(position) or self._create_numbered_name()
        self._used_names.add(name["pl"])
        return name

    def _find_place_name(self, position: Position) -> Localized | None:
        candidates = [
            (distance_m, name)
            for name, place_position in self._places
            if name["pl"] not in self._used_names
            and (distance_m := compute_distance_m(position, place_position)) <= MAX_PLACE_DISTANCE_M
        ]
        return min(candidates, key=lambda candidate: candidate[0])[1] if candidates else None

    def _create_numbered_name(self) -> Localized:
        polish_prefix = NUMBERED_NAME_PREFIXES["pl"]
        number = next(n for n in count(1) if f"{polish_prefix} {n}" not in self._used_names)
        return {key: f"{prefix} {number}" for key, prefix in NUMBERED_NAME_PREFIXES.items()}
