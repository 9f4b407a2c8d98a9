"""Loads the record that a request names and checks its revision."""

import uuid
from typing import Any, TypeVar

from okolo.database import Base, RevisionedRecord
from okolo.errors import ApiError
from okolo.extensions import db

Record = TypeVar("Record", bound=Base)
Revisioned = TypeVar("Revisioned", bound=RevisionedRecord)


def get_record(model: type[Record], record_id: uuid.UUID) -> Record:
    record = db.session.get(model, record_id)
    if record is None:
        raise ApiError(404, "not_found", f"{model.__name__} {record_id} does not exist.")
    return record


def get_record_for_update(
    model: type[Revisioned], record_id: uuid.UUID, revision: int
) -> Revisioned:
    """Return the record, or raise 409 if it changed or was deleted since `revision` was read."""
    record = db.session.get(model, record_id)
    if record is None:
        raise ApiError(409, "record_deleted", f"{model.__name__} {record_id} no longer exists.")
    check_revision(record, revision)
    return record


def check_revision(record: RevisionedRecord, revision: int) -> None:
    if record.revision != revision:
        raise ApiError(
            409,
            "stale_revision",
            f"The request has revision {revision}, but the record has {record.revision}.",
            details={"revision": record.revision},
        )


def assign_attributes(record: Base, values: dict[str, Any]) -> None:
    for name, value in values.items():
        setattr(record, name, value)
