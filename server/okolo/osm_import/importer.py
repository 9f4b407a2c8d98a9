"""Stores selected proposals as drafts. It only adds records, so it overwrites no edit."""

from collections.abc import Collection
from dataclasses import asdict, dataclass

from sqlalchemy import select

from okolo.basemap.bounding_box import BoundingBox
from okolo.basemap.builder import ProgressCallback
from okolo.content.models import Place
from okolo.extensions import db
from okolo.locks import lock_transaction
from okolo.osm_import.elements import Elements
from okolo.osm_import.landmark_names import create_landmark_namer
from okolo.osm_import.place_index import PlaceIndex
from okolo.osm_import.place_proposals import propose_places
from okolo.osm_import.proposals import PlaceProposal, TrailProposal
from okolo.osm_import.records import list_imported_records
from okolo.osm_import.trail_proposals import propose_trails
from okolo.osm_import.trail_stops import StopFinder
from okolo.trails.course import set_course
from okolo.trails.geometry import Position
from okolo.trails.models import Difficulty, Trail
from okolo.trails.network import lock_network
from okolo.trails.network_builder import NetworkBuilder
from okolo.trails.polyline import Polyline

# OSM has no elevations, so the length alone suggests a difficulty.
MAX_EASY_LENGTH_KM = 8
MAX_MEDIUM_LENGTH_KM = 18


@dataclass(frozen=True)
class ImportCounts:
    place_count: int
    trail_count: int


def import_selection(
    elements: Elements,
    bounds: BoundingBox,
    osm_ids: Collection[str],
    report_progress: ProgressCallback,
) -> ImportCounts:
    """Add the proposals in `osm_ids` that the guide lacks to the session."""
    lock_transaction("osm_import")
    new_ids = set(osm_ids) - {record.osm_id for record in list_imported_records()}
    place_proposals, _ = propose_places(elements.points)
    places = _add_places([proposal for proposal in place_proposals if proposal.osm_id in new_ids])

    routes = [route for route in elements.routes if route.osm_id in new_ids]
    trail_proposals, _ = propose_trails(routes, bounds)
    origin = (bounds.center_lat, bounds.center_lon)
    trails = _add_trails(
        _exclude_entered_trails(trail_proposals), elements, origin, report_progress
    )
    return ImportCounts(len(places), len(trails))


def _add_places(proposals: list[PlaceProposal]) -> list[Place]:
    existing_places = PlaceIndex()
    for name, lat, lon in db.session.execute(select(Place.name, Place.lat, Place.lon)):
        existing_places.add_place(name["pl"], (lat, lon))
    places = [
        Place(**asdict(proposal))
        for proposal in proposals
        if not existing_places.has_duplicate(proposal.name["pl"], (proposal.lat, proposal.lon))
    ]
    db.session.add_all(places)
    return places


def _exclude_entered_trails(proposals: list[TrailProposal]) -> list[TrailProposal]:
    """Exclude the proposals that have the Polish name of a trail that an editor entered."""
    statement = select(Trail.name["pl"].astext).where(Trail.osm_id.is_(None))
    entered_names = {name.casefold() for name in db.session.scalars(statement)}
    return [
        proposal for proposal in proposals if proposal.name["pl"].casefold() not in entered_names
    ]


def _add_trails(
    proposals: list[TrailProposal],
    elements: Elements,
    origin: Position,
    report_progress: ProgressCallback,
) -> list[Trail]:
    if not proposals:
        return []
    lock_network()
    builder = NetworkBuilder()
    courses = []
    for index, proposal in enumerate(proposals):
        report_progress(index / len(proposals))
        if steps := builder.join_track(Polyline(proposal.geometry)).steps:
            courses.append((proposal, steps))
    builder.store_network(create_landmark_namer(elements))

    stop_finder = StopFinder(origin)
    trails = []
    for proposal, steps in courses:
        trail = Trail(
            osm_id=proposal.osm_id,
            name=proposal.name,
            description=proposal.description,
            colour=proposal.colour,
            difficulty=_estimate_difficulty(proposal.length_km),
            place_ids=stop_finder.find_stop_ids(proposal.geometry),
        )
        set_course(trail, builder.resolve_segment_ids(steps), steps[0].start_node_id)
        trails.append(trail)
    db.session.add_all(trails)
    return trails


def _estimate_difficulty(length_km: float) -> Difficulty:
    if length_km <= MAX_EASY_LENGTH_KM:
        return Difficulty.EASY
    return Difficulty.MEDIUM if length_km <= MAX_MEDIUM_LENGTH_KM else Difficulty.HARD
