"""The places and trails that an import created."""

from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select

from okolo.content.models import Place
from okolo.database import Status
from okolo.extensions import db
from okolo.trails.models import Trail


class ImportedRecord(NamedTuple):
    osm_id: str
    id: UUID
    status: Status


def list_imported_records() -> list[ImportedRecord]:
    places = select(Place.osm_id, Place.id, Place.status).where(Place.osm_id.is_not(None))
    trails = select(Trail.osm_id, Trail.id, Trail.status).where(Trail.osm_id.is_not(None))
    return [ImportedRecord(*row) for row in db.session.execute(places.union_all(trails))]
