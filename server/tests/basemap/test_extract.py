import gzip

import osmium
import pytest

from okolo.basemap.bounding_box import BoundingBox
from okolo.basemap.builder import build_tile_pack
from okolo.basemap.extract import ExtractError
from tests.basemap.osm_document import BOUNDS, OsmDocument, create_street_document
from tests.basemap.tile_pack import TilePack

STREET_XML = create_street_document().encode_xml()
ENTITY_XML = b'<?xml version="1.0"?>%s<!DOCTYPE osm [<!ENTITY a "b">]><osm version="0.6">&a;</osm>'


@pytest.fixture
def build_from_bytes(tmp_path):
    def build_pack(content, town_bounds=None):
        (tmp_path / "upload").write_bytes(content)
        return build_tile_pack(tmp_path / "upload", tmp_path / "pack", town_bounds).bounds

    return build_pack


@pytest.fixture
def street_pbf(tmp_path):
    with osmium.SimpleWriter(tmp_path / "town.osm.pbf") as writer:
        osmium.apply(osmium.io.FileBuffer(STREET_XML, "osm"), writer)
    return (tmp_path / "town.osm.pbf").read_bytes()


def test_gzipped_xml_builds(build_from_bytes, tmp_path):
    build_from_bytes(gzip.compress(STREET_XML))

    assert TilePack(tmp_path / "pack").find_classes((500, 100)) == ["street"]


def test_unsorted_pbf_builds(build_from_bytes, street_pbf, tmp_path):
    build_from_bytes(street_pbf)

    assert TilePack(tmp_path / "pack").find_classes((500, 100)) == ["street"]


def test_way_with_a_negative_node_id_builds(build_from_bytes, tmp_path):
    build_from_bytes(STREET_XML.replace(b'id="3"', b'id="-3"').replace(b'ref="3"', b'ref="-3"'))

    assert TilePack(tmp_path / "pack").find_classes((500, 100)) == ["street"]


def test_same_extract_gives_identical_bytes(build_from_bytes, tmp_path):
    build_from_bytes(STREET_XML)
    first_pack = (tmp_path / "pack").read_bytes()

    build_from_bytes(STREET_XML)

    assert (tmp_path / "pack").read_bytes() == first_pack


def test_bounds_come_from_the_header(build_from_bytes):
    assert build_from_bytes(STREET_XML) == BOUNDS


def test_bounds_are_limited_to_the_town(build_from_bytes):
    bounds = build_from_bytes(STREET_XML, BoundingBox(14, 49, 15.01, 50.01))

    assert bounds == BoundingBox(15, 50, 15.01, 50.01)


def test_estimated_bounds_ignore_a_distant_end_of_a_road(build_from_bytes):
    document = OsmDocument(bounds=None)
    document.add_way([*((x, 0) for x in range(200)), (50_000, 0)], {"highway": "primary"})

    assert build_from_bytes(document.encode_xml()).east < BOUNDS.east


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        pytest.param(b"", "extract_empty", id="empty"),
        pytest.param(b"\xff\xd8\xff\xe0 JFIF", "extract_invalid", id="photo"),
        pytest.param(b'<?xml version="1.0"?><gpx/>', "extract_invalid", id="gpx"),
        pytest.param(STREET_XML[:-20], "extract_invalid", id="truncated xml"),
        pytest.param(gzip.compress(STREET_XML)[:-20], "extract_invalid", id="truncated gzip"),
        pytest.param(gzip.compress(bytes(10**6)), "extract_invalid", id="gzipped zeros"),
        pytest.param(ENTITY_XML % b"", "extract_invalid", id="entity"),
        pytest.param(
            ENTITY_XML % (b"<!-- <osm -->" + b" " * 5000), "extract_invalid", id="late entity"
        ),
        pytest.param(
            STREET_XML.replace(b' lat="', b' lat="x'), "extract_invalid", id="bad coordinate"
        ),
        pytest.param(OsmDocument().encode_xml(), "extract_no_features", id="no elements"),
        pytest.param(OsmDocument(None).encode_xml(), "extract_no_features", id="no bounds either"),
        pytest.param(
            create_street_document(BoundingBox(14, 49, 24, 55)).encode_xml(),
            "extract_area_too_large",
            id="country",
        ),
    ],
)
def test_unusable_file_is_rejected(build_from_bytes, content, expected_code):
    with pytest.raises(ExtractError) as raised:
        build_from_bytes(content)

    assert raised.value.code == expected_code


def test_truncated_pbf_is_rejected(build_from_bytes, street_pbf):
    with pytest.raises(ExtractError, match="malformed"):
        build_from_bytes(street_pbf[:-10])


def test_extract_of_another_area_is_rejected(build_from_bytes):
    with pytest.raises(ExtractError, match="do not overlap"):
        build_from_bytes(STREET_XML, BoundingBox(8, 49, 8.1, 49.1))


def test_xml_that_decompresses_past_the_limit_is_rejected(build_from_bytes, monkeypatch):
    monkeypatch.setattr("okolo.basemap.extract.MAX_EXTRACT_BYTES", 10**6)

    with pytest.raises(ExtractError, match="exceeds 1000000 bytes"):
        build_from_bytes(gzip.compress(b"<osm>" + b" " * 10**7))
