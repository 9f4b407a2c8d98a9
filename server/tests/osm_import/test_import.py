import networkx as nx
import pytest
from sqlalchemy import select

from okolo.basemap.service import install_base_map
from okolo.content.models import Place
from okolo.database import Status
from okolo.extensions import db
from okolo.jobs.models import Job
from okolo.localized import create_localized
from okolo.trails.course import load_trail_polyline
from okolo.trails.models import Trail, TrailNode, TrailSegment
from tests.basemap.osm_document import OsmDocument, convert_to_position, create_street_document
from tests.support.factories import create_place

RED, BLUE, GREEN, CASTLE = "Czerwony", "Niebieski", "Zielony", "Zamek"
CASTLE_POINT = (300, 1020)


def install_document(document, directory):
    install_base_map(document.write_file(directory))
    db.session.commit()


@pytest.fixture
def osm_ids(app, tmp_path):
    """Install a map on which blue crosses red, and green shares red's last 400 m."""
    document = OsmDocument()
    red_ways = [[(100, 1000), (1000, 1000), (1500, 1000), (1900, 1000)]]
    routes = {
        RED: red_ways,
        BLUE: [[(1000, 100), (1000, 1000), (1000, 1900)]],
        GREEN: [[(1500, 500), (1500, 1000), (1900, 1000)]],
    }
    ids = {
        name: f"relation/{document.add_route(ways, {'name': name})}"
        for name, ways in routes.items()
    }
    ids[CASTLE] = f"node/{document.add_node(CASTLE_POINT, {'historic': 'castle', 'name': CASTLE})}"
    document.add_node((1010, 1010), {"information": "guidepost", "name": "Pod Dębem"})
    document.add_way([(900, 100), (1000, 100)], {"highway": "residential", "name": "Leśna"})
    install_document(document, tmp_path)
    return ids


@pytest.fixture
def import_names(editor_client, osm_ids):
    def run_import(*names):
        body = {"osmIds": [osm_ids[name] for name in names]}
        job_id = editor_client.post("/osm-import", json=body).json["id"]
        return db.session.get_one(Job, job_id).result

    return run_import


def list_records(model):
    return list(db.session.scalars(select(model)))


def list_junction_names():
    return [node.name["pl"] for node in list_records(TrailNode)]


def count_network_components():
    edges = [(segment.from_node_id, segment.to_node_id) for segment in list_records(TrailSegment)]
    return nx.number_connected_components(nx.Graph(edges))


def test_proposals_need_a_base_map(editor_client):
    assert editor_client.post("/osm-import/proposals").json["code"] == "no_base_map"


def test_job_proposes_places_and_trails(editor_client, osm_ids):
    editor_client.post("/osm-import/proposals")

    proposals = editor_client.get("/osm-import/proposals").json

    proposed_ids = {item["osmId"] for item in proposals["places"] + proposals["trails"]}
    assert proposed_ids == set(osm_ids.values())


def test_new_base_map_discards_the_proposals(editor_client, osm_ids, tmp_path):
    editor_client.post("/osm-import/proposals")

    install_document(create_street_document(), tmp_path)

    assert editor_client.get("/osm-import/proposals").json["code"] == "no_proposals"


def test_empty_selection_is_refused(editor_client, osm_ids):
    assert editor_client.post("/osm-import", json={"osmIds": []}).status_code == 422


def test_only_the_selection_is_imported_as_drafts(editor_client, import_names, osm_ids):
    import_names(CASTLE, RED)

    records = editor_client.get("/osm-import/records").json

    statuses = {record["osmId"]: record["status"] for record in records}
    assert statuses == {osm_ids[CASTLE]: "draft", osm_ids[RED]: "draft"}


def test_second_import_creates_no_duplicate(import_names):
    import_names(CASTLE, RED)

    assert import_names(CASTLE, RED) == {"placeCount": 0, "trailCount": 0, "skippedCount": 2}


def test_second_import_keeps_an_editors_change(import_names):
    import_names(CASTLE)
    [place] = list_records(Place)
    place.name, place.status = create_localized(pl="Zamek Górny"), Status.PUBLISHED
    db.session.commit()

    import_names(CASTLE)

    places = [(place.name["pl"], place.status) for place in list_records(Place)]
    assert places == [("Zamek Górny", Status.PUBLISHED)]


def test_place_that_an_editor_entered_is_not_imported_again(import_names):
    lat, lon = convert_to_position(CASTLE_POINT)
    create_place(name={"pl": "zamek"}, lat=lat, lon=lon)

    assert import_names(CASTLE)["skippedCount"] == 1


def test_trail_that_an_editor_entered_is_not_imported_again(editor_client, import_names):
    editor_client.post("/trails", json={"name": {"pl": RED.lower()}})

    assert import_names(RED)["skippedCount"] == 1


def test_later_import_keeps_an_editors_change_to_a_trail_that_it_splits(import_names):
    import_names(RED)
    [red_trail] = list_records(Trail)
    red_trail.duration_min, red_trail.is_duration_overridden = 95, True
    db.session.commit()

    import_names(RED, BLUE)

    assert (len(red_trail.segment_ids), red_trail.duration_min) == (2, 95)


def test_crossing_routes_form_one_network(import_names):
    import_names(RED, BLUE, GREEN)

    assert count_network_components() == 1


def test_later_import_joins_the_existing_network(import_names):
    import_names(RED)

    import_names(BLUE, GREEN)

    assert count_network_components() == 1


def test_later_import_keeps_the_course_of_a_trail_that_it_splits(import_names):
    import_names(RED)
    [red_trail] = list_records(Trail)

    import_names(BLUE, GREEN)

    assert load_trail_polyline(red_trail).length_m == pytest.approx(1800, abs=5)


def test_shared_stretch_is_stored_once(import_names):
    import_names(RED, GREEN)

    length_m = sum(segment.length_m for segment in list_records(TrailSegment))
    assert length_m == pytest.approx(1800 + 500, abs=20)


@pytest.mark.parametrize("expected_name", ["Pod Dębem", "Leśna", "Zamek 1"])
def test_junction_is_named_after_what_is_near(import_names, expected_name):
    import_names(RED, BLUE)

    assert expected_name in list_junction_names()


def test_junction_names_are_unique(import_names):
    import_names(RED)

    import_names(BLUE, GREEN)

    assert len(set(list_junction_names())) == len(list_junction_names())


def test_trail_lists_the_places_beside_it(import_names):
    import_names(CASTLE, RED)

    assert list_records(Trail)[0].place_ids == [list_records(Place)[0].id]
