from uuid import uuid4

import pytest

from tests.support.factories import create_place

A, B, C, D = (0, 0), (1000, 0), (2000, 0), (3000, 0)


def test_server_fills_in_length_time_and_gain(api):
    segments = api.draw_segment(A, B, elevationsM=[300, 400]), api.draw_segment(B, C)

    trail = api.post_trail(*segments, lengthKm=99).json

    assert (trail["lengthKm"], trail["durationMin"], trail["elevationGainM"]) == (2, 40, 100)


def test_chain_may_repeat_and_reverse_segments(api):
    first, second = api.draw_segment(B, A), api.draw_segment(B, C)

    trail = api.post_trail(first, second, second, first).json

    assert (trail["lengthKm"], trail["startNodeId"]) == (4, first["toNodeId"])


def test_broken_chain_is_rejected_naming_the_gap(api):
    first, second = api.draw_segment(A, B), api.draw_segment(C, D)

    response = api.post_trail(first, second)

    assert (response.status_code, response.json["code"]) == (422, "broken_chain")
    assert response.json["details"] == {
        "segmentNumber": 2,
        "nodeId": first["toNodeId"],
        "nodeName": "Rozdroże 2",
    }


def test_overrides_replace_computed_figures(api):
    segment = api.draw_segment(A, B, elevationsM=[300, 400])

    trail = api.post_trail(segment, durationOverrideMin=47, elevationGainOverrideM=0).json

    assert (trail["durationMin"], trail["elevationGainM"]) == (47, 0)


def test_overridden_gain_enters_computed_time(api):
    trail = api.post_trail(api.draw_segment(A, B), elevationGainOverrideM=300).json

    assert trail["durationMin"] == 45


def test_record_sent_back_keeps_its_override(api, editor_client):
    trail = api.post_trail(api.draw_segment(A, B), durationOverrideMin=47).json

    assert editor_client.put(f"/trails/{trail['id']}", json=trail).json["durationMin"] == 47


def test_cleared_override_restores_computed_figure(api, editor_client):
    trail = api.post_trail(api.draw_segment(A, B), durationOverrideMin=47).json

    response = editor_client.put(
        f"/trails/{trail['id']}", json=trail | {"durationOverrideMin": None}
    )

    assert response.json["durationMin"] == 15


def test_draft_may_have_no_course_yet(api):
    assert api.post_trail().status_code == 201


def test_repeated_stop_is_stored_once(api):
    place_id = str(create_place().id)

    assert api.post_trail(placeIds=[place_id, place_id]).json["placeIds"] == [place_id]


@pytest.mark.parametrize(
    ("fields", "expected_errors"),
    [
        ({"status": "published"}, {"segmentIds": ["course_required"]}),
        ({"segmentIds": [str(uuid4())]}, {"segmentIds": ["segment_not_found"]}),
        ({"placeIds": [str(uuid4())]}, {"placeIds": ["not_found"]}),
        ({"colour": "red"}, {"colour": ["invalid"]}),
        ({"durationOverrideMin": 0}, {"durationOverrideMin": ["out_of_range"]}),
    ],
    ids=["published-without-course", "unknown-segment", "unknown-place", "colour", "duration"],
)
def test_invalid_field_is_named(api, fields, expected_errors):
    assert api.post_trail(**fields).json["fields"] == expected_errors


def test_unsaved_course_is_measured(api, editor_client):
    segment = api.draw_segment(A, B)

    response = editor_client.post("/trails/measurement", json={"segmentIds": [segment["id"]] * 2})

    assert response.json == {
        "lengthKm": 2,
        "durationMin": 30,
        "elevationGainM": 0,
        "hasElevations": False,
    }
