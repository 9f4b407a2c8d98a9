"""Candidate names for imported junctions, from the landmarks and streets around them."""

from collections.abc import Iterator

from okolo.inputs import MAX_NAME_LENGTH
from okolo.localized import Localized, create_localized
from okolo.osm_import.elements import Elements
from okolo.osm_import.place_rules import is_landmark
from okolo.osm_import.tag_text import read_name
from okolo.trails.geometry import Position
from okolo.trails.junction_names import JunctionNamer, NameIndex, generate_numbered_names

LANDMARK_DISTANCE_M = 50
STREET_DISTANCE_M = 20
# A junction with no nearer name is numbered after the nearest landmark within this distance.
DISTANT_LANDMARK_DISTANCE_M = 1500


def create_landmark_namer(elements: Elements) -> JunctionNamer:
    """Return a namer that prefers a landmark, then the streets that meet, then either numbered."""
    landmark_index = NameIndex(
        [
            (read_name(point.tags), [(point.lat, point.lon)])
            for point in elements.points
            if is_landmark(point.tags)
        ]
    )
    street_index = NameIndex(
        [(read_name({"name": street.name}), street.geometry) for street in elements.streets]
    )

    def generate_candidates(position: Position) -> Iterator[Localized]:
        names = landmark_index.list_names(position, LANDMARK_DISTANCE_M)
        if street_names := street_index.list_names(position, STREET_DISTANCE_M):
            crossing_name = " / ".join(name["pl"] for name in street_names[:2])
            names.append(create_localized(pl=crossing_name[:MAX_NAME_LENGTH]))
        if names:
            yield from names
            yield from generate_numbered_names(names[0], first_number=2)
        elif distant_names := landmark_index.list_names(position, DISTANT_LANDMARK_DISTANCE_M):
            yield from generate_numbered_names(distant_names[0])

    return JunctionNamer(generate_candidates)
