"""Storage of the last good snapshot."""

from sqlalchemy import delete, select

from okolo.extensions import db
from okolo.weather.models import WeatherSnapshot


def find_snapshot() -> WeatherSnapshot | None:
    return db.session.scalar(select(WeatherSnapshot))


def replace_snapshot(snapshot: WeatherSnapshot) -> None:
    db.session.execute(delete(WeatherSnapshot))
    db.session.add(snapshot)
