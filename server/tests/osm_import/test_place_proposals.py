import pytest

from okolo.content.models import CategoryKey
from okolo.localized import create_localized
from okolo.osm_import.elements import read_elements
from okolo.osm_import.opening_hours import translate_opening_hours
from okolo.osm_import.place_proposals import propose_places
from okolo.osm_import.proposals import SkipReason
from tests.basemap.osm_document import BOUNDS, OsmDocument, convert_to_position, create_square

MUSEUM = {"tourism": "museum", "name": "Muzeum"}


@pytest.fixture
def propose_from_document(tmp_path):
    return lambda document: propose_places(
        read_elements(document.write_file(tmp_path), BOUNDS).points
    )


@pytest.fixture
def propose_from_tags(propose_from_document):
    def propose_place(tags):
        document = OsmDocument()
        document.add_node((500, 500), tags)
        [proposal], _ = propose_from_document(document)
        return proposal

    return propose_place


@pytest.mark.parametrize(
    ("tags", "expected_category"),
    [
        ({"historic": "castle", "tourism": "attraction"}, CategoryKey.MONUMENT),
        ({"historic": "building", "tourism": "hotel"}, CategoryKey.ACCOMMODATION),
        ({"amenity": "cafe"}, CategoryKey.FOOD),
        ({"amenity": "theatre"}, CategoryKey.CULTURE),
        ({"natural": "peak"}, CategoryKey.NATURE),
        ({"tourism": "information", "information": "office"}, CategoryKey.OTHER),
    ],
)
def test_tags_decide_the_category(propose_from_tags, tags, expected_category):
    assert propose_from_tags({"name": "Nazwa", **tags}).category_id == expected_category


def test_plain_name_is_the_polish_fallback(propose_from_tags):
    proposal = propose_from_tags(MUSEUM | {"name": "Stadtmuseum", "name:en": "Town Museum"})

    assert proposal.name == create_localized(pl="Stadtmuseum", en="Town Museum")


def test_polish_name_overrides_the_plain_name(propose_from_tags):
    assert propose_from_tags(MUSEUM | {"name:pl": "Zamek"}).name["pl"] == "Zamek"


def test_address_joins_street_and_city(propose_from_tags):
    address_tags = {"addr:street": "Długa", "addr:housenumber": "7", "addr:city": "Testowo"}

    assert propose_from_tags(MUSEUM | address_tags).address_text == "Długa 7, Testowo"


def test_first_of_several_phone_numbers_is_used(propose_from_tags):
    proposal = propose_from_tags(MUSEUM | {"contact:phone": "+48 75 111;+48 75 222"})

    assert proposal.phone == "+48 75 111"


@pytest.mark.parametrize(
    ("website", "expected_website"),
    [("www.example.org", "https://www.example.org"), ("javascript:alert(1)", None)],
)
def test_website_follows_the_rules_of_the_place_form(propose_from_tags, website, expected_website):
    assert propose_from_tags(MUSEUM | {"website": website}).website == expected_website


@pytest.mark.parametrize(
    ("language", "expected_notes"),
    [
        ("en", "Mon–Fri 09:00–17:00\nSun, public holidays closed"),
        ("pl", "pon.–pt. 09:00–17:00\nniedz., święta nieczynne"),
    ],
)
def test_opening_hours_become_readable_notes(language, expected_notes):
    assert translate_opening_hours("Mo-Fr 09:00-17:00; Su,PH off")[language] == expected_notes


def test_comment_in_opening_hours_is_not_translated():
    assert translate_opening_hours('"we may be off"')["pl"] == "we may be off"


def test_multipolygon_becomes_a_point_inside_it(propose_from_document):
    document = OsmDocument()
    way_id = document.add_way(create_square(400, 400, 200))
    document.add_relation({way_id: "outer"}, MUSEUM | {"type": "multipolygon"})

    [proposal], _ = propose_from_document(document)

    assert (proposal.lat, proposal.lon) == pytest.approx(convert_to_position((500, 500)), abs=1e-5)


def test_place_outside_the_map_is_not_proposed(propose_from_document):
    document = OsmDocument()
    document.add_node((5000, 500), MUSEUM)

    assert propose_from_document(document) == ([], [])


def test_building_and_node_of_one_name_give_the_better_tagged_place(propose_from_document):
    document = OsmDocument()
    node_id = document.add_node((510, 510), MUSEUM)
    document.add_way(create_square(500, 500, 30), MUSEUM | {"building": "yes"})

    _, [skipped] = propose_from_document(document)

    assert (skipped.osm_id, skipped.reason) == (f"node/{node_id}", SkipReason.DUPLICATE)


def test_distant_places_of_one_name_are_both_proposed(propose_from_document):
    document = OsmDocument()
    document.add_node((100, 100), MUSEUM)
    document.add_node((900, 900), MUSEUM)

    proposals, _ = propose_from_document(document)

    assert len(proposals) == 2


@pytest.mark.parametrize(
    ("tags", "expected_reason"),
    [
        ({"tourism": "viewpoint"}, SkipReason.UNNAMED),
        ({"historic": "memorial", "memorial": "plaque", "name": "A"}, SkipReason.MINOR_MEMORIAL),
    ],
)
def test_skipped_place_has_a_reason(propose_from_document, tags, expected_reason):
    document = OsmDocument()
    document.add_node((500, 500), tags)

    _, [skipped] = propose_from_document(document)

    assert skipped.reason == expected_reason
