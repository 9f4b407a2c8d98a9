from datetime import UTC, datetime

import pytest
from lxml import html

from okolo.content.models import CategoryKey
from okolo.database import Status
from okolo.localized import LANGUAGES
from okolo.website.labels import LABELS
from tests.support.factories import (
    create_audio_stop,
    create_event,
    create_photo,
    create_place,
    create_recording,
)

NAME = {"pl": "Ratusz", "de": "Rathaus", "en": "Town Hall", "cs": "Radnice"}


def get_page(client, place, query="", **options):
    return html.fromstring(client.get(f"/p/{place.id}{query}", **options).text)


@pytest.mark.parametrize("language", LANGUAGES)
def test_every_language_has_every_label(language):
    assert LABELS[language].keys() == LABELS["en"].keys()


@pytest.mark.parametrize(
    ("query", "accept_language", "expected_name"),
    [
        ("?lang=cs", "de", "Radnice"),
        ("", "de-AT,en;q=0.8", "Rathaus"),
        ("", "fr,pl;q=0.5", "Ratusz"),
        ("?lang=fr", "fr", "Town Hall"),
    ],
)
def test_language_is_the_query_then_the_browser_then_english(
    client, query, accept_language, expected_name
):
    place = create_place(name=NAME)

    page = get_page(client, place, query, headers={"Accept-Language": accept_language})

    assert page.findtext(".//h1") == expected_name


@pytest.mark.parametrize("category", CategoryKey)
def test_place_without_photos_renders_in_every_category(client, category):
    assert client.get(f"/p/{create_place(category_id=category).id}").status_code == 200


def test_page_shows_every_photo(client):
    place = create_place(photos=[create_photo(), create_photo()])

    assert len(get_page(client, place).xpath("//figure/img")) == 2


def test_page_names_the_language_of_a_fallback_recording(client):
    place = create_place()
    create_audio_stop(place=place, recordings={"pl": create_recording()})

    assert "Sprache der Aufnahme: Polski" in get_page(client, place, "?lang=de").text_content()


def test_event_is_shown_in_town_time(client):
    place = create_place()
    create_event(place_id=place.id, start_at=datetime(2099, 6, 18, 17, tzinfo=UTC))

    assert "18 June 2099, 19:00–21:00" in get_page(client, place, "?lang=en").text_content()


def test_event_of_several_days_shows_its_date_range(client):
    place = create_place()
    start_at, end_at = datetime(2099, 6, 18, 8, tzinfo=UTC), datetime(2099, 6, 20, 8, tzinfo=UTC)
    create_event(place_id=place.id, start_at=start_at, end_at=end_at)

    assert "18.–20. Juni 2099" in get_page(client, place, "?lang=de").text_content()


def test_draft_event_is_omitted(client):
    place = create_place()
    create_event(title={"pl": "Szkic"}, place_id=place.id, status=Status.DRAFT)

    assert "Szkic" not in get_page(client, place).text_content()


def test_nearby_places_are_published_and_nearest_first(client):
    place = create_place(lat=50.9)
    create_place(name={"pl": "Far"}, lat=50.92)
    create_place(name={"pl": "Near"}, lat=50.91)
    create_place(name={"pl": "Draft"}, lat=50.901, status=Status.DRAFT)

    assert get_page(client, place).xpath("//li/a/strong/text()") == ["Near", "Far"]


def test_markup_in_text_stays_text(client):
    text = '"><script>alert(1)</script>'
    place = create_place(name={"pl": text}, description={"pl": text}, address_text=text, phone=text)

    page = get_page(client, place)

    assert (page.findtext(".//h1"), page.xpath("//script")) == (text, [])


@pytest.mark.parametrize(
    ("phone", "expected_url"),
    [("+49 (0)6221 58-44", "tel:+4962215844"), ("75 123 45 67 wew. 12", "tel:751234567")],
)
def test_call_link_dials_the_first_number(client, phone, expected_url):
    assert expected_url in get_page(client, create_place(phone=phone)).xpath("//a/@href")


def test_imported_place_credits_openstreetmap(client):
    assert "OpenStreetMap" in get_page(client, create_place(osm_id="node/1")).text_content()


def test_draft_gets_the_not_found_page(client):
    draft = create_place(status=Status.DRAFT)

    response = client.get(f"/p/{draft.id}?lang=en")

    assert (response.status_code, "Place not found" in response.text) == (404, True)


def test_mistyped_address_gets_the_not_found_page(client):
    response = client.get("/p/not-an-id")

    assert (response.status_code, response.mimetype) == (404, "text/html")


def test_policy_allows_media_from_the_cdn(app, client, monkeypatch):
    monkeypatch.setitem(app.config, "ASSET_BASE_URL", "https://cdn.example.org/guide")

    response = client.get(f"/p/{create_place().id}")

    assert "media-src https://cdn.example.org" in response.headers["Content-Security-Policy"]


def test_stylesheets_are_public(client):
    paths = get_page(client, create_place()).xpath("//link[@rel='stylesheet']/@href")

    assert {client.get(f"/p/{path}").mimetype for path in paths} == {"text/css"}


def test_plaque_links_to_the_page_without_a_language(editor_client):
    place = create_place()

    plaque = editor_client.get(f"/places/{place.id}/plaque").json

    assert plaque["pageUrl"] == f"https://guide.example.org/p/{place.id}"
