from uuid import UUID

import pytest

from okolo.database import Status
from okolo.extensions import db
from okolo.trails.course import load_trail_polyline
from okolo.trails.models import Trail
from tests.support.factories import create_place
from tests.trails.builders import create_polyline, create_position_json

A, B, C = (0, 0), (1000, 0), (2000, 0)


def load_geometry(trail: dict):
    return load_trail_polyline(db.session.get_one(Trail, UUID(trail["id"]))).geometry


def split_segment(client, segment: dict, point):
    body = {"revision": segment["revision"], **create_position_json(*point)}
    return client.post(f"/trail-segments/{segment['id']}/split", json=body)


def reshape_segment(client, segment: dict, *points):
    body = {"revision": segment["revision"], "geometry": create_polyline(*points).geometry}
    return client.put(f"/trail-segments/{segment['id']}", json=body)


def test_server_computes_segment_length(api):
    assert api.draw_segment(A, (300, 400), lengthM=1)["lengthM"] == 500


def test_segment_drawn_from_junction_reuses_it(api):
    first, second = api.draw_segment(A, B), api.draw_segment(B, C)

    assert second["fromNodeId"] == first["toNodeId"]


def test_segment_drawn_from_another_segment_splits_it(api):
    api.draw_segment(A, C)

    api.draw_segment(B, (1000, 500))

    assert sorted(item["lengthM"] for item in api.get_network()["segments"]) == [500, 1000, 1000]


def test_two_segments_between_same_junctions_are_both_kept(api):
    api.draw_segment(A, B)
    api.draw_segment(A, (500, 300), B)

    network = api.get_network()

    assert (len(network["nodes"]), len(network["segments"])) == (2, 2)


@pytest.mark.parametrize(
    ("geometry", "expected_code"),
    [
        ([[50.9, 15.35]], "validation_failed"),
        ([[50.9, 15.35], [95, 15.35]], "validation_failed"),
        ([[50.9, 15.35], [50.9, 15.35]], "segment_too_short"),
        ([[50.9, 15.35], [15.35, 50.9]], "segment_too_long"),
    ],
)
def test_invalid_segment_is_rejected_and_leaves_no_junction(api, geometry, expected_code):
    response = api.client.post("/trail-segments", json={"geometry": geometry})

    assert (response.json["code"], api.get_network()["nodes"]) == (expected_code, [])


def test_junction_is_named_after_nearby_place(editor_client):
    create_place(name={"pl": "Młyn", "en": "Mill"}, **create_position_json(30, 30))

    node = editor_client.post("/trail-nodes", json=create_position_json(*A)).json

    assert node["name"]["en"] == "Mill"


def test_junction_is_not_named_after_draft_place(editor_client):
    create_place(status=Status.DRAFT, **create_position_json(*A))

    node = editor_client.post("/trail-nodes", json=create_position_json(*A)).json

    assert node["name"]["en"] == "Junction 1"


def test_second_junction_at_same_position_is_rejected(editor_client):
    editor_client.post("/trail-nodes", json=create_position_json(*A))

    response = editor_client.post("/trail-nodes", json=create_position_json(*A))

    assert response.json["code"] == "node_exists"


def test_moved_junction_takes_its_segments_along(api, editor_client):
    first, second = api.draw_segment(A, B), api.draw_segment(B, C)
    trail = api.post_trail(first, second).json
    node = api.get_node(first["toNodeId"])

    editor_client.put(f"/trail-nodes/{node['id']}", json=node | create_position_json(1000, 500))

    assert load_geometry(trail) == create_polyline(A, (1000, 500), C).geometry


def test_junction_needs_polish_name(api, editor_client):
    node = api.get_node(api.draw_segment(A, B)["toNodeId"])

    response = editor_client.put(f"/trail-nodes/{node['id']}", json=node | {"name": {"en": "Ford"}})

    assert response.json["fields"] == {"name.pl": ["required"]}


def test_reshaped_segment_keeps_its_ends_on_its_junctions(api, editor_client):
    segment = api.draw_segment(A, B)

    response = reshape_segment(editor_client, segment, (50, 50), (500, 300), (900, 90))

    expected_geometry = create_polyline(A, (500, 300), B).geometry
    assert [tuple(position) for position in response.json["geometry"]] == expected_geometry


def test_reshape_updates_trail_length_and_keeps_override(api, editor_client):
    segment = api.draw_segment(A, B)
    trail = api.post_trail(segment, durationOverrideMin=47).json

    reshape_segment(editor_client, segment, A, (0, 750), B)

    updated_trail = api.get_trail(trail)
    assert (updated_trail["lengthKm"], updated_trail["durationMin"]) == (2, 47)


def test_stale_reshape_is_rejected(api, editor_client):
    segment = api.draw_segment(A, B)
    reshape_segment(editor_client, segment, A, (500, 100), B)

    assert reshape_segment(editor_client, segment, A, (500, 200), B).status_code == 409


def test_trail_keeps_its_course_when_segment_is_split(api, editor_client):
    segment = api.draw_segment(A, C)
    trail = api.post_trail(segment, segment, startNodeId=segment["toNodeId"]).json

    split_segment(editor_client, segment, (1000, 40))

    assert load_geometry(trail) == create_polyline(C, B, A, B, C).geometry


def test_split_at_end_of_segment_is_rejected(api, editor_client):
    response = split_segment(editor_client, api.draw_segment(A, B), B)

    assert response.json["code"] == "split_at_junction"


def test_deleting_used_segment_is_rejected_naming_the_trails(api):
    segment = api.draw_segment(A, B)
    api.post_trail(segment, name={"pl": "Czerwony"})
    api.post_trail(segment, name={"pl": "Zielony"})

    response = api.delete_record("/trail-segments", segment)

    assert response.status_code == 409
    assert response.json["details"]["trailNames"] == "Czerwony, Zielony"


def test_unused_segment_is_deleted(api):
    api.delete_record("/trail-segments", api.draw_segment(A, B))

    assert api.get_network()["segments"] == []


def test_isolated_junction_is_deleted(api, editor_client):
    node = editor_client.post("/trail-nodes", json=create_position_json(*A)).json

    api.delete_record("/trail-nodes", node)

    assert api.get_network()["nodes"] == []


def test_deleting_junction_between_two_segments_merges_them(api):
    first, second = api.draw_segment(B, A), api.draw_segment(B, C)
    trail = api.post_trail(first, second, second, first).json

    api.delete_record("/trail-nodes", api.get_node(first["fromNodeId"]))

    assert len(api.get_network()["segments"]) == 1
    assert load_geometry(trail) == create_polyline(A, B, C, B, A).geometry


def test_junction_where_trail_turns_back_is_kept(api):
    first, _ = api.draw_segment(A, B), api.draw_segment(B, C)
    api.post_trail(first, first)

    response = api.delete_record("/trail-nodes", api.get_node(first["toNodeId"]))

    assert response.json["code"] == "node_in_use"


def test_junction_at_dead_end_is_kept(api):
    node = api.get_node(api.draw_segment(A, B)["toNodeId"])

    assert api.delete_record("/trail-nodes", node).json["code"] == "node_has_segments"
