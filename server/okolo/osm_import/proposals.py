"""What an extract offers for import. `osm_id` values have the form `node/123`."""

import enum
from dataclasses import dataclass

from okolo.content.models import CategoryKey
from okolo.localized import Localized
from okolo.trails.geometry import Position


class RecordKind(enum.StrEnum):
    PLACE = "place"
    TRAIL = "trail"


class SkipReason(enum.StrEnum):
    UNNAMED = "unnamed"
    DUPLICATE = "duplicate"
    MINOR_MEMORIAL = "minor_memorial"
    OUTSIDE_MAP = "outside_map"
    TOO_SHORT = "too_short"
    TOO_BRANCHED = "too_branched"


@dataclass(frozen=True)
class PlaceProposal:
    osm_id: str
    category_id: CategoryKey
    name: Localized
    description: Localized
    lat: float
    lon: float
    address_text: str
    phone: str | None
    website: str | None
    opening_notes: Localized


@dataclass(frozen=True)
class TrailProposal:
    osm_id: str
    name: Localized
    description: Localized
    colour: str
    geometry: list[Position]
    length_km: float
    is_partial: bool
    """True if `geometry` is only the longest connected part of the route."""


@dataclass(frozen=True)
class SkippedElement:
    osm_id: str
    kind: RecordKind
    label: str
    """The element's name, or its defining tag if it has none."""
    reason: SkipReason


@dataclass(frozen=True)
class Proposals:
    places: list[PlaceProposal]
    trails: list[TrailProposal]
    skipped: list[SkippedElement]
