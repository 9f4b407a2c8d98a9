import pytest

from okolo.trails.gpx_views import MAX_GPX_BYTES
from tests.support.factories import configure_town
from tests.trails.builders import create_gpx, create_points_xml, create_position, create_track_xml

WEST, EAST = (0, 0), (1000, 0)
CROSSING_TRACK = create_track_xml((500, -500), (500, 500), name="Crossing")
LONG_TRACK = create_track_xml((0, 1000), (2000, 1000), name="Long")
DISTANT_TRACK = create_track_xml((0, 90_000), (5000, 90_000), name="Distant")


def test_track_becomes_draft_trail(api):
    trail = api.post_gpx("import", create_gpx(CROSSING_TRACK)).json

    assert (trail["status"], trail["name"]["pl"], trail["lengthKm"]) == ("draft", "Crossing", 1)


def test_given_name_replaces_name_of_track(api):
    trail = api.post_gpx("import", create_gpx(CROSSING_TRACK), name="Przez bród").json

    assert trail["name"]["pl"] == "Przez bród"


def test_crossed_trail_is_split_and_keeps_its_length(api):
    crossed_trail = api.post_trail(api.draw_segment(WEST, EAST)).json

    api.post_gpx("import", create_gpx(CROSSING_TRACK))

    updated_trail = api.get_trail(crossed_trail)
    assert (len(updated_trail["segmentIds"]), updated_trail["lengthKm"]) == (2, 1)


def test_second_import_reuses_the_segments(api):
    first_trail = api.post_gpx("import", create_gpx(CROSSING_TRACK)).json

    second_trail = api.post_gpx("import", create_gpx(CROSSING_TRACK)).json

    assert second_trail["segmentIds"] == first_trail["segmentIds"]


def test_second_import_of_track_with_spike_reuses_the_segments(api):
    outward_leg = [(8, -300), (8, 0), (0, 0), (0, 100), (8, 100), (8, 400)]
    return_leg = [(8, 0), (0, 0), (0, 19), (0, 0), (-4, 0), (-3, -40)]
    content = create_gpx(create_track_xml(*outward_leg, *return_leg))
    first_trail = api.post_gpx("import", content).json

    second_trail = api.post_gpx("import", content).json

    assert second_trail["segmentIds"] == first_trail["segmentIds"]


def test_track_keeps_its_direction_along_reversed_segment(api):
    segment = api.draw_segment(WEST, EAST)

    trail = api.post_gpx("import", create_gpx(create_track_xml(EAST, WEST))).json

    assert trail["startNodeId"] == segment["toNodeId"]


def test_track_keeps_its_gain_along_segment_without_elevations(api):
    api.draw_segment(WEST, EAST)
    points = "".join(
        '<rtept lat="{}" lon="{}"><ele>{}</ele></rtept>'.format(*create_position(*point), elevation)
        for point, elevation in ((WEST, 300), (EAST, 360))
    )

    trail = api.post_gpx("import", create_gpx(f"<rte>{points}</rte>")).json

    assert trail["elevationGainM"] == pytest.approx(60, abs=5)


def test_preview_describes_the_join(api):
    api.draw_segment(WEST, EAST)

    response = api.post_gpx("preview", create_gpx(create_track_xml(WEST, EAST, (1000, 500))))

    preview = response.json["preview"]
    assert (preview["sharedLengthM"], len(preview["newGeometries"])) == (1000, 1)


def test_preview_stores_nothing(api):
    api.post_gpx("preview", create_gpx(CROSSING_TRACK))

    assert api.get_network() == {"nodes": [], "segments": [], "trails": []}


def test_preview_starts_with_longest_track_in_town(api):
    configure_town()

    response = api.post_gpx("preview", create_gpx(CROSSING_TRACK + LONG_TRACK + DISTANT_TRACK))

    assert response.json["trackIndex"] == 1


def test_preview_warns_of_track_that_leaves_town(api):
    configure_town()

    response = api.post_gpx("preview", create_gpx(create_track_xml(WEST, (0, 9000))))

    assert response.json["preview"]["isPartlyOutsideTown"]


def test_chosen_track_is_imported(api):
    response = api.post_gpx("import", create_gpx(CROSSING_TRACK + LONG_TRACK), trackIndex=1)

    assert response.json["name"]["pl"] == "Long"


@pytest.mark.parametrize(
    ("fields", "expected_code"), [({}, "required"), ({"trackIndex": 2}, "out_of_range")]
)
def test_file_with_several_tracks_needs_valid_choice(api, fields, expected_code):
    response = api.post_gpx("import", create_gpx(CROSSING_TRACK + LONG_TRACK), **fields)

    assert response.json["fields"] == {"trackIndex": [expected_code]}


@pytest.mark.parametrize(
    ("body", "expected_code"),
    [
        (create_points_xml(WEST, EAST, tag="wpt"), "gpx_waypoints_only"),
        (DISTANT_TRACK, "gpx_outside_town"),
        (create_track_xml(WEST, (0, 301_000)), "gpx_track_too_long"),
        (create_track_xml(*[WEST, (8, 0)] * 20), "gpx_track_too_short"),
    ],
    ids=["waypoints", "distant", "too-long", "stationary"],
)
def test_unusable_file_is_rejected_with_its_cause(api, body, expected_code):
    configure_town()

    response = api.post_gpx("import", create_gpx(body))

    assert (response.status_code, response.json["code"]) == (422, expected_code)


def test_oversized_file_is_rejected_naming_the_limit(api):
    response = api.post_gpx("preview", bytes(MAX_GPX_BYTES + 1))

    assert (response.status_code, response.json["details"]) == (413, {"maxBytes": MAX_GPX_BYTES})
