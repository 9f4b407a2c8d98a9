"""Trail proposals from hiking and foot route relations."""

from okolo.basemap.bounding_box import BoundingBox
from okolo.inputs import MAX_NAME_LENGTH
from okolo.osm_import.elements import RouteElement
from okolo.osm_import.proposals import RecordKind, SkippedElement, SkipReason, TrailProposal
from okolo.osm_import.route_course import RouteSkippedError, build_course
from okolo.osm_import.tag_text import get_first_value, read_localized, read_name
from okolo.osm_import.waymarks import find_waymark_colour
from okolo.trails.polyline import Polyline, simplify_polyline


def propose_trails(
    routes: list[RouteElement], bounds: BoundingBox
) -> tuple[list[TrailProposal], list[SkippedElement]]:
    proposals, skipped = [], []
    for route in routes:
        try:
            proposals.append(_create_proposal(route, bounds))
        except RouteSkippedError as error:
            label = get_first_value(route.tags, "name", "ref") or f"route={route.tags['route']}"
            skipped.append(SkippedElement(route.osm_id, RecordKind.TRAIL, label, error.reason))
    return proposals, skipped


def _create_proposal(route: RouteElement, bounds: BoundingBox) -> TrailProposal:
    name = read_name(route.tags)
    name["pl"] = name["pl"] or get_first_value(route.tags, "ref")[:MAX_NAME_LENGTH]
    if not name["pl"]:
        raise RouteSkippedError(SkipReason.UNNAMED)
    course = build_course(route, bounds)
    polyline = simplify_polyline(Polyline(course.geometry))
    return TrailProposal(
        osm_id=route.osm_id,
        name=name,
        description=read_localized(route.tags, "description"),
        colour=find_waymark_colour(route.tags),
        geometry=polyline.geometry,
        length_km=round(polyline.length_m / 1000, 2),
        is_partial=course.is_partial,
    )
