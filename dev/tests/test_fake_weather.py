from marshmallow import EXCLUDE

from okolo.weather.open_meteo import ForecastResponseSchema
from okolo_dev.fake_weather import create_app


def get_forecast(query):
    return create_app().test_client().get(f"/v1/forecast?{query}")


def test_forecast_is_one_that_the_server_accepts():
    response = get_forecast("latitude=50.9&longitude=15.3&forecast_days=3&timezone=Europe/Warsaw")

    assert ForecastResponseSchema(unknown=EXCLUDE).validate(response.json) == {}


def test_missing_coordinates_get_the_error_shape_of_open_meteo():
    response = get_forecast("forecast_days=3")

    assert (response.status_code, response.json["error"]) == (400, True)
