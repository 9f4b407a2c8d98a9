"""A client of any server that speaks the Open-Meteo forecast API."""

from typing import Any

import httpx
from marshmallow import EXCLUDE, Schema, ValidationError, fields, validate

from okolo.database import get_current_time
from okolo.weather.models import ConditionCode, WeatherSnapshot

FORECAST_DAY_COUNT = 3
TIMEOUT_SEC = 10

WMO_CODES_BY_CONDITION = {
    ConditionCode.CLEAR: (0, 1),
    ConditionCode.PARTLY_CLOUDY: (2,),
    ConditionCode.CLOUDY: (3,),
    ConditionCode.FOG: (45, 48),
    ConditionCode.DRIZZLE: (51, 53, 55, 56, 57),
    ConditionCode.RAIN: (61, 63, 65, 66, 67, 80, 81, 82),
    ConditionCode.SNOW: (71, 73, 75, 77, 85, 86),
    ConditionCode.THUNDERSTORM: (95, 96, 99),
}
CONDITIONS_BY_WMO_CODE = {
    code: condition for condition, codes in WMO_CODES_BY_CONDITION.items() for code in codes
}


class WeatherSourceError(Exception):
    """The source was unreachable, or its answer was not a complete forecast."""


def _create_wmo_code_field() -> fields.Integer:
    return fields.Integer(required=True, validate=validate.OneOf(CONDITIONS_BY_WMO_CODE))


def _create_daily_field(value_field: fields.Field[Any]) -> fields.List[Any]:
    length = validate.Length(equal=FORECAST_DAY_COUNT)
    return fields.List(value_field, required=True, validate=length)


class CurrentConditionsSchema(Schema):
    temperature_2m = fields.Float(required=True)
    wind_speed_10m = fields.Float(required=True)
    weather_code = _create_wmo_code_field()


class DailyConditionsSchema(Schema):
    time = _create_daily_field(fields.Date())
    temperature_2m_min = _create_daily_field(fields.Float())
    temperature_2m_max = _create_daily_field(fields.Float())
    weather_code = _create_daily_field(_create_wmo_code_field())


class ForecastResponseSchema(Schema):
    current = fields.Nested(CurrentConditionsSchema, required=True, unknown=EXCLUDE)
    daily = fields.Nested(DailyConditionsSchema, required=True, unknown=EXCLUDE)


def fetch_snapshot(api_url: str, lat: float, lon: float, time_zone: str) -> WeatherSnapshot:
    """Return an unsaved snapshot, or raise WeatherSourceError.

    `api_url` is the address before `/v1/forecast`. Its query, such as an API key, is kept.
    """
    base_url = httpx.URL(api_url)
    url = base_url.copy_with(path=f"{base_url.path.rstrip('/')}/v1/forecast").copy_merge_params(
        {
            "latitude": lat,
            "longitude": lon,
            "current": "temperature_2m,wind_speed_10m,weather_code",
            "daily": "weather_code,temperature_2m_max,temperature_2m_min",
            "forecast_days": FORECAST_DAY_COUNT,
            "timezone": time_zone,
        }
    )
    try:
        response = httpx.get(url, timeout=TIMEOUT_SEC)
    except httpx.HTTPError as error:
        raise WeatherSourceError(f"The request failed with {type(error).__name__}.") from error
    if not response.is_success:
        raise WeatherSourceError(f"The source answered with status {response.status_code}.")
    try:
        forecast = ForecastResponseSchema(unknown=EXCLUDE).load(response.json())
    except (ValueError, ValidationError) as error:
        raise WeatherSourceError(f"The response is not a complete forecast: {error}") from error
    return _create_snapshot(forecast["current"], forecast["daily"])


def _create_snapshot(current: dict[str, Any], daily: dict[str, list[Any]]) -> WeatherSnapshot:
    return WeatherSnapshot(
        fetched_at=get_current_time(),
        temp_c=current["temperature_2m"],
        wind_kmh=current["wind_speed_10m"],
        condition_code=CONDITIONS_BY_WMO_CODE[current["weather_code"]],
        forecast=[
            {
                "date": daily["time"][index].isoformat(),
                "min_c": daily["temperature_2m_min"][index],
                "max_c": daily["temperature_2m_max"][index],
                "condition_code": CONDITIONS_BY_WMO_CODE[daily["weather_code"][index]],
            }
            for index in range(FORECAST_DAY_COUNT)
        ],
    )
