import logging
from datetime import timedelta
from typing import Any

from celery.signals import worker_ready
from flask import current_app

from okolo.content.queries import get_town
from okolo.database import get_current_time
from okolo.extensions import celery, db
from okolo.locks import lock_transaction
from okolo.weather.open_meteo import WeatherSourceError, fetch_snapshot
from okolo.weather.snapshots import find_snapshot, replace_snapshot

REFRESH_AGE = timedelta(minutes=15)
# Shorter than REFRESH_AGE, so that a new town or a recovered source waits a minute at most.
CHECK_INTERVAL_SEC = 60

logger = logging.getLogger(__name__)


@celery.task(time_limit=CHECK_INTERVAL_SEC)
def refresh_weather() -> None:
    """Replace a snapshot older than REFRESH_AGE. A failing source leaves it as it is."""
    api_url, town = current_app.config["WEATHER_API_URL"], get_town()
    if api_url is None or town.center_lat is None or town.center_lon is None:
        return
    lock_transaction("weather")
    snapshot = find_snapshot()
    if snapshot and get_current_time() - snapshot.fetched_at < REFRESH_AGE:
        return
    try:
        replace_snapshot(fetch_snapshot(api_url, town.center_lat, town.center_lon, town.time_zone))
    except WeatherSourceError as error:
        logger.warning("The weather was not refreshed from WEATHER_API_URL. %s", error)
        return
    db.session.commit()


@worker_ready.connect
def enqueue_first_refresh(**_signal: Any) -> None:
    refresh_weather.delay()


celery.add_periodic_task(CHECK_INTERVAL_SEC, refresh_weather.s(), expires=CHECK_INTERVAL_SEC)
