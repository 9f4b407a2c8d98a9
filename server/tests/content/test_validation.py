import pytest

from tests.support.factories import POSITION, configure_town, create_photo, create_recording


def post_place(client, **values):
    return client.post("/places", json={"categoryId": "food", **POSITION} | values)


@pytest.mark.parametrize(
    ("website", "expected"),
    [
        ("www.example.org", "https://www.example.org"),
        (" HTTP://example.org/Menu ", "http://example.org/Menu"),
        ("łąka.pl/żubr", "https://łąka.pl/żubr"),
        ("\u200bexample.org", "https://example.org"),
        ("example.org/r?u=https://example.com", "https://example.org/r?u=https://example.com"),
        ("example.org?to=anna@example.org", "https://example.org?to=anna@example.org"),
        ("", None),
    ],
)
def test_website_is_normalized(editor_client, website, expected):
    assert post_place(editor_client, website=website).json["website"] == expected


@pytest.mark.parametrize(
    "website",
    ["javascript:alert(1)", "javascript://example.org/%0aalert(1)", "mailto:a@example.org", "a b"],
)
def test_website_that_is_no_web_address_is_rejected(editor_client, website):
    assert post_place(editor_client, website=website).json["fields"] == {"website": ["invalid_url"]}


@pytest.mark.parametrize(
    ("phone", "expected"),
    [
        ("(+48) 75 123 45 67", "+48 75 123 45 67"),
        ("\u202a+48\xa075\u2011123\u201345\u202c", "+48 75-123-45"),
        ("75 123 45 67 wew. 12", "75 123 45 67 wew. 12"),
        ("tel. 75 123 45 67,\n601 234 567", "tel. 75 123 45 67, 601 234 567"),
        (" ", None),
    ],
)
def test_phone_is_normalized(editor_client, phone, expected):
    assert post_place(editor_client, phone=phone).json["phone"] == expected


@pytest.mark.parametrize(
    ("values", "expected_fields"),
    [
        ({"lat": None}, {"lat": ["required"]}),
        ({"lat": 91}, {"lat": ["out_of_range"]}),
        ({"categoryId": "casino"}, {"categoryId": ["invalid"]}),
        ({"name": {"de": "x" * 201}}, {"name.de": ["too_long"]}),
        ({"name": "Ratusz"}, {"name": ["invalid"]}),
        ({"phone": "call us"}, {"phone": ["invalid_phone"]}),
        ({"phone": "..."}, {"phone": ["invalid_phone"]}),
        ({"photoUrls": ["https://example.org/a.jpg"]}, {"photoUrls.0": ["unknown_asset"]}),
        ({"photoUrls": [""]}, {"photoUrls.0": ["unknown_asset"]}),
    ],
)
def test_invalid_field_gets_a_stable_code(editor_client, values, expected_fields):
    assert post_place(editor_client, **values).json["fields"] == expected_fields


def test_swapped_coordinates_lie_outside_the_town(editor_client):
    configure_town()

    response = post_place(editor_client, lat=POSITION["lon"], lon=POSITION["lat"])

    assert response.json["fields"]["lat"] == ["outside_town"]


def test_markup_quotes_and_line_breaks_are_stored_as_typed(editor_client):
    name = '<script>"Pod Orłem"\n& Ben\'s'

    assert post_place(editor_client, name={"pl": name}).json["name"]["pl"] == name


def test_control_characters_become_spaces(editor_client):
    assert post_place(editor_client, name={"pl": "a\x00b\ud800c"}).json["name"]["pl"] == "a b c"


def test_recording_is_not_accepted_as_a_photo(editor_client):
    response = post_place(editor_client, photoUrls=[f"/assets/{create_recording().name}"])

    assert response.json["fields"] == {"photoUrls.0": ["unknown_asset"]}


def test_photos_can_be_reordered(editor_client):
    urls = [f"/assets/{create_photo().name}" for _ in range(3)]
    place = post_place(editor_client, photoUrls=urls).json

    updated = editor_client.put(f"/places/{place['id']}", json=place | {"photoUrls": urls[::-1]})

    assert updated.json["photoUrls"] == urls[::-1]
    assert updated.json["thumbnailUrls"] == place["thumbnailUrls"][::-1]


def test_audio_stop_takes_its_durations_from_the_recordings(editor_client):
    audio_url = {"pl": "", "de": f"/assets/{create_recording(duration_sec=95).name}"}

    stop = editor_client.post("/audio-stops", json={**POSITION, "audioUrl": audio_url}).json

    assert (stop["durationSec"], stop["durationsSec"]) == (
        95,
        {"pl": 0, "de": 95, "en": 0, "cs": 0},
    )


def test_recording_can_be_replaced(editor_client):
    old_url, new_url = (f"/assets/{create_recording().name}" for _ in range(2))
    stop = editor_client.post("/audio-stops", json={**POSITION, "audioUrl": {"pl": old_url}}).json

    updated = editor_client.put(
        f"/audio-stops/{stop['id']}", json=stop | {"audioUrl": {"pl": new_url}}
    )

    assert updated.json["audioUrl"] == {"pl": new_url, "de": "", "en": "", "cs": ""}


@pytest.mark.parametrize("radius_m", [19, 201])
def test_trigger_radius_is_between_20_and_200(editor_client, radius_m):
    response = editor_client.post("/audio-stops", json={**POSITION, "triggerRadiusM": radius_m})

    assert response.json["fields"] == {"triggerRadiusM": ["out_of_range"]}


def test_event_cannot_end_before_it_starts(editor_client):
    period = {"startAt": "2027-05-01T18:00:00Z", "endAt": "2027-05-01T19:00:00+02:00"}

    assert editor_client.post("/events", json=period).json["fields"] == {"endAt": ["before_start"]}


def test_time_without_an_offset_is_rejected(editor_client):
    response = editor_client.post("/news", json={"publishedAt": "2027-05-01T18:00:00"})

    assert response.json["fields"] == {"publishedAt": ["invalid"]}


def test_time_is_returned_in_utc(editor_client):
    response = editor_client.post("/news", json={"publishedAt": "2027-10-31T02:30:00+01:00"})

    assert response.json["publishedAt"] == "2027-10-31T01:30:00+00:00"
