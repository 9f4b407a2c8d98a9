"""The places and trails that an import created."""

from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select

from okolo.content.models import Place
from okolo.database import Status
from okolo.extensions import db
from okolo.osm_import.proposals import RecordKind
from okolo.trails.models import Trail


class ImportedRecord(NamedTuple):
    kind: RecordKind
    osm_id: str
    id: UUID
    status: Status


def list_imported_records() -> list[ImportedRecord]:
    return _list_records(RecordKind.PLACE, Place) + _list_records(RecordKind.TRAIL, Trail)


def _list_records(kind: RecordKind, model: type[Place] | type[Trail]) -> list[ImportedRecord]:
    statement = select(model.osm_id, model.id, model.status).where(model.osm_id.is_not(None))
    return [ImportedRecord._make((kind, *row)) for row in db.session.execute(statement)]
