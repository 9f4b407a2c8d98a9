"""Keeps the links between places and other records consistent.

A record whose link changes gets a new revision, so that a form opened earlier cannot undo it.
"""

import uuid
from typing import Any, TypeVar

from sqlalchemy import select

from okolo.content.models import AudioStop, Event, Place
from okolo.database import ContentRecord
from okolo.errors import FieldError
from okolo.extensions import db
from okolo.records import assign_attributes
from okolo.trails.models import Trail

Record = TypeVar("Record", bound=ContentRecord)


def apply_place_input(place: Place, values: dict[str, Any]) -> None:
    audio_stop = _find_linked_record(AudioStop, values.pop("audio_stop_id"), "audioStopId")
    if audio_stop is not place.audio_stop:
        _release_audio_stop(place)
        if audio_stop and audio_stop.place:
            audio_stop.place.mark_updated()
        place.audio_stop = audio_stop
    assign_attributes(place, values)


def apply_audio_stop_input(audio_stop: AudioStop, values: dict[str, Any]) -> None:
    place = _find_linked_record(Place, values.pop("place_id"), "placeId")
    if place is not audio_stop.place:
        if audio_stop.place:
            audio_stop.place.mark_updated()
        if place:
            _release_audio_stop(place)
            place.mark_updated()
        audio_stop.place = place
    recordings = {language: asset for language, asset in values["recordings"].items() if asset}
    assign_attributes(audio_stop, values | {"recordings": recordings})


def apply_event_input(event: Event, values: dict[str, Any]) -> None:
    _find_linked_record(Place, values["place_id"], "placeId")
    assign_attributes(event, values)


def unlink_place(place: Place) -> None:
    """Remove `place` from trails and events. The ORM unlinks its audio stop on deletion."""
    for trail in db.session.scalars(select(Trail).where(Trail.place_ids.contains([place.id]))):
        trail.place_ids = [place_id for place_id in trail.place_ids if place_id != place.id]
    for event in db.session.scalars(select(Event).filter_by(place_id=place.id)):
        event.place_id = None


def unlink_audio_stop(audio_stop: AudioStop) -> None:
    if audio_stop.place:
        audio_stop.place.mark_updated()


def _release_audio_stop(place: Place) -> None:
    """Unlink the current stop of `place` at once, since the unique index allows no overlap."""
    if place.audio_stop:
        place.audio_stop = None
        db.session.flush()


def _find_linked_record(
    model: type[Record], record_id: uuid.UUID | None, field_name: str
) -> Record | None:
    if record_id is None:
        return None
    record = db.session.get(model, record_id)
    if record is None:
        raise FieldError({field_name: ["not_found"]})
    return record
