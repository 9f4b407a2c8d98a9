"""A stand-in for an Open-Meteo forecast server: `python -m okolo_dev.fake_weather --port N`."""

import argparse
import math
from datetime import date, datetime, timedelta
from random import Random
from typing import NamedTuple
from zoneinfo import ZoneInfo, ZoneInfoNotFoundError

from flask import Flask, request
from flask.typing import ResponseReturnValue

WMO_CODES = [0, 1, 2, 2, 3, 61, 80]
WARMEST_HOUR = 15


class DayWeather(NamedTuple):
    wmo_code: int
    min_c: float
    max_c: float
    wind_kmh: float


def generate_day_weather(day: date) -> DayWeather:
    """Return mild weather that is the same on every call for `day`."""
    random = Random(day.toordinal())
    return DayWeather(
        wmo_code=random.choice(WMO_CODES),
        min_c=round(random.uniform(8, 13), 1),
        max_c=round(random.uniform(17, 24), 1),
        wind_kmh=round(random.uniform(4, 22), 1),
    )


def compute_temperature(weather: DayWeather, hour: int) -> float:
    day_fraction = (1 + math.cos((hour - WARMEST_HOUR) * math.tau / 24)) / 2
    return round(weather.min_c + (weather.max_c - weather.min_c) * day_fraction, 1)


def create_app() -> Flask:
    app = Flask(__name__)

    @app.get("/v1/forecast")
    def get_forecast() -> ResponseReturnValue:
        try:
            latitude, longitude = float(request.args["latitude"]), float(request.args["longitude"])
            day_count = int(request.args.get("forecast_days", "7"))
            time_zone = ZoneInfo(request.args.get("timezone", "GMT"))
        except (KeyError, ValueError, ZoneInfoNotFoundError) as error:
            return {"error": True, "reason": f"Invalid parameter: {error}"}, 400

        now = datetime.now(time_zone)
        days = [now.date() + timedelta(days=offset) for offset in range(day_count)]
        forecast = [generate_day_weather(day) for day in days]
        today = generate_day_weather(now.date())
        return {
            "latitude": latitude,
            "longitude": longitude,
            "timezone": time_zone.key,
            "current": {
                "time": now.strftime("%Y-%m-%dT%H:%M"),
                "temperature_2m": compute_temperature(today, now.hour),
                "wind_speed_10m": today.wind_kmh,
                "weather_code": today.wmo_code,
            },
            "daily": {
                "time": [day.isoformat() for day in days],
                "weather_code": [weather.wmo_code for weather in forecast],
                "temperature_2m_min": [weather.min_c for weather in forecast],
                "temperature_2m_max": [weather.max_c for weather in forecast],
            },
        }

    return app


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--port", type=int, required=True)
    create_app().run(host="127.0.0.1", port=parser.parse_args().port, load_dotenv=False)
