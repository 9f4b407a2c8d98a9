"""Queries of published content that only the website needs."""

import math
import uuid
from collections.abc import Iterable
from typing import TypeVar

from sqlalchemy import Select

from okolo.content.models import Event, Place
from okolo.content.queries import select_published_events, select_published_places
from okolo.database import ContentRecord, get_current_time
from okolo.errors import ApiError
from okolo.extensions import db

Record = TypeVar("Record", bound=ContentRecord)


def get_published_record(statement: Select[Record], record_id: uuid.UUID) -> Record:
    """Return the row of `statement` with `record_id`. A draft gets the 404 of a missing row."""
    record = db.session.scalar(statement.filter_by(id=record_id))
    if record is None:
        raise ApiError(404, "not_found", f"No published item has the id {record_id}.")
    return record


def select_current_events() -> Select[Event]:
    """Select the published events that have not ended."""
    return select_published_events().where(Event.end_at >= get_current_time())


def list_published_places(place_ids: Iterable[uuid.UUID]) -> list[Place]:
    return list(db.session.scalars(select_published_places().where(Place.id.in_(place_ids))))


def list_nearby_places(place: Place, limit: int) -> list[Place]:
    lat_offset = Place.lat - place.lat
    lon_offset = (Place.lon - place.lon) * math.cos(math.radians(place.lat))
    statement = select_published_places().where(Place.id != place.id).order_by(None)
    squared_distance = lat_offset * lat_offset + lon_offset * lon_offset
    return list(db.session.scalars(statement.order_by(squared_distance, Place.id).limit(limit)))
