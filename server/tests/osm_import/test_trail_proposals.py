import pytest

from okolo.osm_import.elements import read_elements
from okolo.osm_import.proposals import SkipReason
from okolo.osm_import.trail_proposals import propose_trails
from okolo.osm_import.waymarks import DEFAULT_COLOUR, WAYMARK_COLOURS, find_waymark_colour
from tests.basemap.osm_document import BOUNDS, OsmDocument, convert_to_position, create_square

NAME = {"name": "Szlak"}


@pytest.fixture
def propose_from_ways(tmp_path):
    def propose_route(ways, tags=NAME):
        document = OsmDocument()
        document.add_route(ways, tags)
        elements = read_elements(document.write_file(tmp_path), BOUNDS)
        proposals, skipped = propose_trails(elements.routes, BOUNDS)
        return (proposals or skipped)[0]

    return propose_route


def test_unordered_and_reversed_ways_form_one_line(propose_from_ways):
    trail = propose_from_ways(
        [[(100, 100), (600, 100)], [(600, 600), (1100, 600)], [(600, 600), (600, 100)]]
    )

    assert (trail.length_km, trail.is_partial) == (1.5, False)


def test_trail_starts_at_the_first_member(propose_from_ways):
    trail = propose_from_ways([[(900, 100), (500, 100)], [(100, 100), (500, 100)]])

    assert trail.geometry[0] == pytest.approx(convert_to_position((900, 100)), abs=1e-5)


def test_loop_ends_where_it_starts(propose_from_ways):
    trail = propose_from_ways([create_square(100, 100, 500)])

    assert (trail.length_km, trail.geometry[0]) == (2, trail.geometry[-1])


def test_spur_is_walked_there_and_back(propose_from_ways):
    trail = propose_from_ways([[(100, 100), (600, 100), (1100, 100)], [(600, 100), (600, 200)]])

    assert trail.length_km == 1.2


def test_route_with_a_gap_keeps_its_longest_part(propose_from_ways):
    trail = propose_from_ways([[(100, 100), (500, 100)], [(700, 100), (1700, 100)]])

    assert (trail.length_km, trail.is_partial) == (1, True)


def test_route_that_leaves_the_map_keeps_its_longest_part(propose_from_ways):
    trail = propose_from_ways([[(1500, 100), (2500, 100), (2500, 900), (1000, 900)]])

    assert (trail.length_km, trail.is_partial) == (1, True)


def test_route_without_a_name_is_named_by_its_reference(propose_from_ways):
    trail = propose_from_ways([[(100, 100), (900, 100)]], {"ref": "E3"})

    assert trail.name["pl"] == "E3"


@pytest.mark.parametrize(
    ("ways", "tags", "expected_reason"),
    [
        ([[(100, 100), (900, 100)]], {}, SkipReason.UNNAMED),
        ([[(100, 100), (200, 100)]], NAME, SkipReason.TOO_SHORT),
        ([[(3000, 100), (4000, 100)]], NAME, SkipReason.OUTSIDE_MAP),
        ([], NAME, SkipReason.OUTSIDE_MAP),
        ([[(50, 50), (x, 900)] for x in range(10, 500, 10)], NAME, SkipReason.TOO_BRANCHED),
    ],
)
def test_skipped_route_has_a_reason(propose_from_ways, ways, tags, expected_reason):
    assert propose_from_ways(ways, tags).reason == expected_reason


@pytest.mark.parametrize(
    ("tags", "expected_colour"),
    [
        ({"osmc:symbol": "red:white:red_bar", "colour": "blue"}, WAYMARK_COLOURS["red"]),
        ({"osmc:symbol": "white:white:green_x"}, WAYMARK_COLOURS["green"]),
        ({"colour": "Black"}, WAYMARK_COLOURS["black"]),
        ({"colour": "#12ab34"}, "#12AB34"),
        ({"colour": "white"}, DEFAULT_COLOUR),
        ({}, DEFAULT_COLOUR),
    ],
)
def test_colour_comes_from_the_waymark(tags, expected_colour):
    assert find_waymark_colour(tags) == expected_colour
