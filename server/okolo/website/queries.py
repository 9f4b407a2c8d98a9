"""Queries of published content that only the website needs."""

import math
import uuid
from collections.abc import Iterable
from typing import TypeVar

from sqlalchemy import Select, select

from okolo.content.models import Event, Place
from okolo.content.queries import select_published_events, select_published_places
from okolo.database import ContentRecord, Status, get_current_time
from okolo.errors import ApiError
from okolo.extensions import db
from okolo.trails.models import Trail

Record = TypeVar("Record", bound=ContentRecord)


def get_published_record(statement: Select[Record], record_id: uuid.UUID) -> Record:
    """Return the row of `statement` with `record_id`. A draft gets the 404 of a missing row."""
    record = db.session.scalar(statement.filter_by(id=record_id))
    if record is None:
        raise ApiError(404, "not_found", f"No published item has the id {record_id}.")
    return record


def select_published_trails() -> Select[Trail]:
    return select(Trail).filter_by(status=Status.PUBLISHED).order_by(Trail.id)


def select_current_events() -> Select[Event]:
    """Select the published events that have not ended."""
    return select_published_events().where(Event.end_at >= get_current_time())


def get_published_place_ids() -> set[uuid.UUID]:
    return set(db.session.scalars(select(Place.id).filter_by(status=Status.PUBLISHED)))


def list_published_places(place_ids: Iterable[uuid.UUID]) -> list[Place]:
    return list(db.session.scalars(select_published_places().where(Place.id.in_(place_ids))))


def list_nearby_places(place: Place, limit: int) -> list[Place]:
    north = Place.lat - place.lat
    east = (Place.lon - place.lon) * math.cos(math.radians(place.lat))
    statement = select_published_places().where(Place.id != place.id).order_by(None)
    return list(
        db.session.scalars(statement.order_by(north * north + east * east, Place.id).limit(limit))
    )
