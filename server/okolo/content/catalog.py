"""The five content types, for code that handles them generically."""

import enum
from dataclasses import dataclass

from sqlalchemy.orm import InstrumentedAttribute

from okolo.content.models import AudioStop, Event, NewsItem, Place
from okolo.database import ContentRecord
from okolo.localized import Localized
from okolo.trails.models import Trail

LocalizedColumn = InstrumentedAttribute[Localized]


class ContentType(enum.StrEnum):
    PLACE = "place"
    AUDIO_STOP = "audio_stop"
    TRAIL = "trail"
    NEWS = "news"
    EVENT = "event"


@dataclass(frozen=True)
class ContentTable:
    model: type[ContentRecord]
    title_column: LocalizedColumn
    text_columns: tuple[LocalizedColumn, ...]


CONTENT_TABLES = {
    ContentType.PLACE: ContentTable(Place, Place.name, (Place.description, Place.opening_notes)),
    ContentType.AUDIO_STOP: ContentTable(AudioStop, AudioStop.title, (AudioStop.transcript,)),
    ContentType.TRAIL: ContentTable(Trail, Trail.name, (Trail.description,)),
    ContentType.NEWS: ContentTable(NewsItem, NewsItem.title, (NewsItem.lead, NewsItem.body)),
    ContentType.EVENT: ContentTable(Event, Event.title, (Event.body,)),
}
