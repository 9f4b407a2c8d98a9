import json
import logging

import pytest
from celery.signals import worker_ready

from okolo.extensions import db
from okolo.weather.snapshots import find_snapshot
from okolo.weather.tasks import REFRESH_AGE, refresh_weather
from tests.support.factories import configure_town
from tests.support.http_server import get_stopped_server_url, run_scripted_server

CURRENT = {
    "time": "2027-06-18T12:00",
    "temperature_2m": 18.2,
    "wind_speed_10m": 9,
    "weather_code": 2,
}
DAILY = {
    "time": ["2027-06-18", "2027-06-19", "2027-06-20"],
    "weather_code": [0, 81, 96],
    "temperature_2m_min": [11, 12, 9.5],
    "temperature_2m_max": [21, 17, 19.5],
}


def encode_forecast(current=CURRENT, daily=DAILY):
    return json.dumps({"latitude": 50.9, "current": current, "daily": daily})


@pytest.fixture
def source(app, monkeypatch):
    configure_town()
    with run_scripted_server() as server:
        server.body = encode_forecast()
        monkeypatch.setitem(app.config, "WEATHER_API_URL", server.url)
        yield server


@pytest.fixture
def old_snapshot(client, source):
    """The response for a snapshot that is due for a refresh."""
    refresh_weather()
    find_snapshot().fetched_at -= REFRESH_AGE
    db.session.commit()
    return client.get("/weather").json


def test_weather_is_unavailable_without_a_source(client):
    refresh_weather()

    response = client.get("/weather")

    assert (response.status_code, response.json["code"]) == (503, "weather_unavailable")


@pytest.mark.usefixtures("source")
def test_weather_is_unavailable_before_the_first_refresh(client):
    assert client.get("/weather").status_code == 503


@pytest.mark.usefixtures("source")
def test_weather_has_the_current_conditions(client):
    refresh_weather()

    weather = client.get("/weather").json

    assert (
        weather.items() >= {"tempC": 18.2, "windKmh": 9, "conditionCode": "partly_cloudy"}.items()
    )


@pytest.mark.usefixtures("source")
def test_weather_has_three_forecast_days(client):
    refresh_weather()

    assert client.get("/weather").json["forecast"] == [
        {"date": "2027-06-18", "minC": 11, "maxC": 21, "conditionCode": "clear"},
        {"date": "2027-06-19", "minC": 12, "maxC": 17, "conditionCode": "rain"},
        {"date": "2027-06-20", "minC": 9.5, "maxC": 19.5, "conditionCode": "thunderstorm"},
    ]


def test_request_names_the_town_centre_and_time_zone(source):
    refresh_weather()

    expected_query = {"latitude": "50.9", "longitude": "15.37", "timezone": "Europe/Warsaw"}
    assert source.requests[0].args.to_dict().items() >= expected_query.items()


def test_request_keeps_the_path_and_query_of_the_setting(app, source, monkeypatch):
    monkeypatch.setitem(app.config, "WEATHER_API_URL", f"{source.url}/meteo/?apikey=abc")

    refresh_weather()

    assert source.requests[0].full_path.startswith("/meteo/v1/forecast?apikey=abc&")


def test_api_key_is_not_logged(app, source, monkeypatch, caplog):
    monkeypatch.setitem(app.config, "WEATHER_API_URL", f"{source.url}?apikey=secret")
    caplog.set_level(logging.INFO)

    refresh_weather()

    # werkzeug's records come from the scripted source.
    messages = [record.getMessage() for record in caplog.records if record.name != "werkzeug"]
    assert "secret" not in " ".join(messages)


@pytest.mark.usefixtures("source")
def test_weather_has_an_attribution_by_default(client):
    refresh_weather()

    assert "Open-Meteo" in client.get("/weather").json["attribution"]


def test_worker_fetches_the_weather_when_it_starts(client, source):
    worker_ready.send(sender=None)

    assert client.get("/weather").status_code == 200


def test_town_without_a_centre_makes_no_request(source):
    configure_town(center_lat=None, center_lon=None)

    refresh_weather()

    assert source.requests == []


def test_recent_snapshot_is_not_fetched_again(source):
    refresh_weather()
    refresh_weather()

    assert len(source.requests) == 1


@pytest.mark.usefixtures("old_snapshot")
def test_old_snapshot_is_replaced(client, source):
    source.body = encode_forecast(current=CURRENT | {"temperature_2m": -3})

    refresh_weather()

    assert client.get("/weather").json["tempC"] == -3


@pytest.mark.parametrize(
    ("status", "body"),
    [
        pytest.param(429, '{"error":true,"reason":"Limit exceeded"}', id="error status"),
        pytest.param(200, encode_forecast()[:60], id="truncated JSON"),
        pytest.param(200, "[]", id="no object"),
        pytest.param(200, encode_forecast(CURRENT | {"temperature_2m": None}), id="null value"),
        pytest.param(200, encode_forecast(CURRENT | {"weather_code": 42}), id="unknown code"),
        pytest.param(200, encode_forecast(daily=DAILY | {"weather_code": [0]}), id="missing days"),
    ],
)
def test_bad_response_keeps_the_last_snapshot(client, source, old_snapshot, status, body):
    source.status, source.body = status, body

    refresh_weather()

    assert client.get("/weather").json == old_snapshot


def test_unreachable_source_keeps_the_last_snapshot(app, client, old_snapshot, monkeypatch):
    monkeypatch.setitem(app.config, "WEATHER_API_URL", get_stopped_server_url())

    refresh_weather()

    assert client.get("/weather").json == old_snapshot
