import io

import pytest

from okolo.content.queries import get_town
from okolo.extensions import db
from okolo.jobs.models import Job, JobStatus
from tests.basemap.osm_document import BOUNDS, convert_to_position, create_street_document
from tests.support.factories import configure_town

STREET_XML = create_street_document().encode_xml()


def upload_extract(client, content=STREET_XML):
    return client.post("/basemap", data={"file": (io.BytesIO(content), "town.osm")})


def test_base_map_is_missing_before_the_first_upload(editor_client):
    response = editor_client.get("/basemap")

    assert (response.status_code, response.json["code"]) == (404, "no_base_map")


def test_upload_builds_a_downloadable_tile_pack(admin_client, client):
    upload_extract(admin_client)

    tile_pack = client.get(admin_client.get("/basemap").json["tilePackUrl"])

    assert tile_pack.data.startswith(b"PMTiles")


def test_first_base_map_fills_the_town_bounds(admin_client):
    upload_extract(admin_client)

    assert get_town().bounds == BOUNDS._asdict()


def test_first_base_map_centres_the_town_on_its_place_node(admin_client):
    document = create_street_document()
    document.add_node((1000, 900), {"place": "village", "name": "Wioska"})
    document.add_node((300, 200), {"place": "town", "name": "Testowo"})

    upload_extract(admin_client, document.encode_xml())

    town = get_town()
    assert (town.center_lat, town.center_lon) == pytest.approx(convert_to_position((300, 200)))


def test_town_without_a_place_node_is_centred_in_its_bounds(admin_client):
    upload_extract(admin_client)

    assert get_town().center_lat == pytest.approx(BOUNDS.center_lat)


def test_base_map_keeps_town_bounds_that_the_admin_entered(admin_client):
    town_bounds = {"west": 14.9, "south": 49.9, "east": 15.01, "north": 50.01}
    configure_town(bounds=town_bounds, center_lat=50, center_lon=15)

    upload_extract(admin_client)

    assert get_town().bounds == town_bounds


def test_editor_cannot_upload_an_extract(editor_client):
    assert upload_extract(editor_client).status_code == 403


@pytest.mark.parametrize(
    ("content", "expected_code"), [(b"", "extract_empty"), (b"%PDF-1.7", "extract_invalid")]
)
def test_wrong_file_is_refused_without_a_job(admin_client, content, expected_code):
    response = upload_extract(admin_client, content)

    assert (response.status_code, response.json["code"]) == (422, expected_code)


def test_damaged_extract_fails_its_job_with_a_reason(admin_client):
    response = upload_extract(admin_client, STREET_XML[:-20])

    job = db.session.get_one(Job, response.json["id"])
    assert (job.status, job.error_code) == (JobStatus.FAILED, "extract_invalid")


def test_failed_build_keeps_the_previous_base_map(admin_client):
    upload_extract(admin_client)
    previous_base_map = admin_client.get("/basemap").json

    upload_extract(admin_client, STREET_XML[:-20])

    assert admin_client.get("/basemap").json == previous_base_map


def test_glyphs_need_no_sign_in(client):
    assert client.get("/glyphs/NotoSans-Regular/0-255.pbf").status_code == 200


def test_unknown_glyph_range_is_not_found(client):
    assert client.get("/glyphs/NotoSans-Regular/1024-1279.pbf").status_code == 404
