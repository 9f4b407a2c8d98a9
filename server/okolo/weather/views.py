from typing import Any

from flask import Response, current_app
from flask_smorest import Blueprint

from okolo.auth.access import allow_anonymous
from okolo.errors import ApiError
from okolo.response_cache import serve_cached_json
from okolo.schemas import ApiErrorSchema
from okolo.weather.schemas import WeatherSnapshotSchema
from okolo.weather.snapshots import find_snapshot

blueprint = Blueprint("weather", __name__, description="The weather forecast.")


@blueprint.get("/weather")
@allow_anonymous
@blueprint.response(200, WeatherSnapshotSchema)
@blueprint.alt_response(503, schema=ApiErrorSchema, description="`weather_unavailable`")
def get_weather() -> Response:
    """Return the last good snapshot, however old. Clients judge its age by `fetchedAt`."""
    return serve_cached_json(_build_weather)


def _build_weather() -> dict[str, Any]:
    if current_app.config["WEATHER_API_URL"] is None:
        raise ApiError(503, "weather_unavailable", "WEATHER_API_URL is not set.")
    snapshot = find_snapshot()
    if snapshot is None:
        raise ApiError(503, "weather_unavailable", "No forecast has been fetched yet.")
    payload: dict[str, Any] = WeatherSnapshotSchema().dump(snapshot)
    return payload
