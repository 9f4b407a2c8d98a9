import pytest

from tests.basemap.osm_document import OsmDocument, create_square, create_street_document
from tests.basemap.tile_pack import build_and_decode

FOREST_RELATION = {"type": "multipolygon", "landuse": "forest"}
ABSENT_WAY_ID = 999_999


def test_street_has_its_class_and_name(tmp_path):
    pack = build_and_decode(create_street_document(), tmp_path)

    assert pack.find_properties((500, 100)) == [{"class": "street", "name": "Długa"}]


def test_street_is_absent_below_its_minimum_zoom(tmp_path):
    pack = build_and_decode(create_street_document(), tmp_path)

    assert pack.find_classes((500, 100), zoom=11) == []


def test_road_is_clipped_to_the_bounds(tmp_path):
    document = OsmDocument()
    document.add_way([(1000, 500), (3000, 500)], {"highway": "primary"})

    pack = build_and_decode(document, tmp_path)

    assert (pack.find_classes((1990, 500)), pack.find_classes((2010, 500))) == (["primary"], [])


def test_road_has_a_gap_where_its_nodes_are_missing(tmp_path):
    document = OsmDocument()
    document.add_way([(x, 500) for x in (100, 300, 500, 700, 900)], {"highway": "primary"})
    document.remove_node((500, 500))

    pack = build_and_decode(document, tmp_path)

    assert [pack.find_classes((x, 500)) for x in (200, 500, 800)] == [["primary"], [], ["primary"]]


@pytest.mark.parametrize(
    ("tags", "expected_classes"),
    [
        ({"building": "yes"}, ["building"]),
        ({"building": "church"}, ["landmark"]),
        ({"natural": "water"}, ["water"]),
        ({"highway": "pedestrian", "area": "yes"}, ["square"]),
        ({"highway": "pedestrian"}, []),
    ],
)
def test_closed_way_is_filled_according_to_its_tags(tmp_path, tags, expected_classes):
    document = OsmDocument()
    document.add_way(create_square(500, 500, 40), tags)

    assert build_and_decode(document, tmp_path).find_classes((520, 520)) == expected_classes


def test_self_intersecting_outline_is_drawn(tmp_path):
    document = OsmDocument()
    document.add_way([(0, 0), (1800, 1800), (1800, 0), (0, 1800), (0, 0)], {"landuse": "forest"})

    assert build_and_decode(document, tmp_path).find_classes((1500, 900)) == ["forest"]


def test_multipolygon_keeps_its_hole(tmp_path):
    document = OsmDocument()
    outer_id = document.add_way(create_square(100, 100, 1500))
    inner_id = document.add_way(create_square(500, 500, 100))
    document.add_relation({outer_id: "outer", inner_id: "inner"}, FOREST_RELATION)

    pack = build_and_decode(document, tmp_path)

    assert (pack.find_classes((300, 300)), pack.find_classes((550, 550))) == (["forest"], [])


def test_hole_is_not_drawn_when_the_outer_ring_is_missing(tmp_path):
    document = create_street_document()
    inner_id = document.add_way(create_square(500, 500, 100))
    document.add_relation({ABSENT_WAY_ID: "outer", inner_id: "inner"}, FOREST_RELATION)

    assert build_and_decode(document, tmp_path).find_classes((550, 550)) == []


def test_river_is_filled_between_banks_that_the_edge_has_cut(tmp_path):
    document = OsmDocument()
    south_id = document.add_way([(-500, 900), (0, 900), (1000, 800), (2000, 900)])
    north_id = document.add_way([(0, 1000), (1000, 900), (2000, 1000)])
    roles = dict.fromkeys([south_id, north_id, ABSENT_WAY_ID], "outer")
    document.add_relation(roles, {"type": "multipolygon", "natural": "water"})
    document.remove_node((-500, 900))

    pack = build_and_decode(document, tmp_path)

    assert (pack.find_classes((1000, 850)), pack.find_classes((1000, 950))) == (["water"], [])


def test_sea_lies_to_the_right_of_the_coastline(tmp_path):
    document = OsmDocument()
    document.add_way([(2500, 1000), (1000, 1100), (-500, 1000)], {"natural": "coastline"})

    pack = build_and_decode(document, tmp_path)

    assert (pack.find_classes((1000, 1500)), pack.find_classes((1000, 500))) == (["water"], [])


def test_peak_has_translations_and_elevation(tmp_path):
    document = OsmDocument()
    names = {"name": "Śnieżka", "name:cs": "Sněžka"}
    document.add_node((500, 500), {"natural": "peak", "ele": "1603.3 m", **names})

    pack = build_and_decode(document, tmp_path)

    assert pack.find_properties((500, 500)) == [{"class": "peak", "elevation": "1603", **names}]


def test_named_lake_has_a_label_point_inside_it(tmp_path):
    document = OsmDocument()
    document.add_way(create_square(400, 400, 200), {"natural": "water", "name": "Staw"})

    pack = build_and_decode(document, tmp_path)

    assert {"class": "water", "name": "Staw"} in pack.find_properties((500, 500))
