import pytest

from tests.support.factories import BOUNDS, configure_town


def update_town(client, **changes):
    values = {"name": {"pl": "Testowo"}, "timeZone": "Europe/Warsaw"}
    revision = client.get("/town").json["revision"]
    return client.put("/town", json=values | {"revision": revision} | changes)


def test_town_can_be_named_before_its_bounds_are_known(admin_client):
    town = update_town(admin_client).json

    assert (town["name"]["pl"], town["bounds"], town["centerLat"]) == ("Testowo", None, None)


def test_center_defaults_to_the_middle_of_the_bounds(admin_client):
    town = update_town(admin_client, bounds=BOUNDS).json

    assert (town["centerLat"], town["centerLon"]) == pytest.approx((50.9, 15.375))


def test_omitted_bounds_keep_the_known_ones(admin_client):
    configure_town()

    assert update_town(admin_client).json["bounds"] == BOUNDS


@pytest.mark.parametrize(
    ("changes", "field_name", "expected_code"),
    [
        ({"name": {"en": "Testville"}}, "name.pl", "required"),
        ({"timeZone": "Mars/Olympus"}, "timeZone", "unknown_time_zone"),
        ({"bounds": BOUNDS | {"west": 16}}, "bounds", "empty_bounds"),
        ({"bounds": BOUNDS, "centerLat": 15.4, "centerLon": 50.9}, "centerLat", "outside_town"),
    ],
)
def test_invalid_setting_gets_a_field_error(admin_client, changes, field_name, expected_code):
    assert update_town(admin_client, **changes).json["fields"][field_name] == [expected_code]


def test_stale_town_update_is_a_conflict(admin_client):
    update_town(admin_client)

    assert update_town(admin_client, revision=1).status_code == 409


def test_editor_cannot_change_the_town(editor_client):
    assert update_town(editor_client).status_code == 403


def test_six_categories_exist_from_the_start(editor_client):
    keys = [category["key"] for category in editor_client.get("/categories").json]

    assert keys == ["monument", "food", "culture", "accommodation", "nature", "other"]
