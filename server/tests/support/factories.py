"""Each factory commits one valid record and takes only the overrides that matter.

Content is published unless `status` says otherwise. A localized override may omit languages.
"""

import uuid
from datetime import timedelta

from okolo.auth.models import Editor, Role
from okolo.auth.tokens import TokenPurpose, encode_token
from okolo.basemap.models import BaseMap
from okolo.content.models import AudioStop, CategoryKey, Event, NewsItem, Place, Town
from okolo.content.queries import get_town
from okolo.database import Status, get_current_time
from okolo.extensions import db
from okolo.localized import create_localized
from okolo.media.assets import create_temporary_directory, store_asset
from okolo.media.models import Asset, AssetKind
from okolo.records import assign_attributes
from okolo.trails.models import Trail, TrailNode, TrailSegment
from okolo.weather.models import ConditionCode, WeatherSnapshot

BOUNDS = {"west": 15.3, "south": 50.85, "east": 15.45, "north": 50.95}
POSITION = {"lat": 50.9, "lon": 15.35}
LOCALIZED_ATTRIBUTES = {
    "name",
    "title",
    "description",
    "opening_notes",
    "transcript",
    "lead",
    "body",
}


def save_record(record, defaults, overrides):
    values = defaults | overrides
    for name in LOCALIZED_ATTRIBUTES & values.keys():
        values[name] = create_localized(**values[name])
    assign_attributes(record, values)
    db.session.add(record)
    db.session.commit()
    return record


def create_editor(**overrides) -> Editor:
    defaults = {
        "email": f"{uuid.uuid4().hex}@example.org",
        "display_name": "Anna",
        "role": Role.EDITOR,
        "password_hash": "unusable",
    }
    return save_record(Editor(), defaults, overrides)


def create_session_token(editor: Editor) -> str:
    return encode_token(editor, TokenPurpose.SESSION, get_current_time() + timedelta(hours=1))


def create_asset(kind: AssetKind, suffix: str, content: bytes | None = None, **options) -> Asset:
    with create_temporary_directory() as directory:
        path = directory / f"file{suffix}"
        path.write_bytes(content or uuid.uuid4().bytes)
        return store_asset(path, kind, **options)


def create_photo() -> Asset:
    thumbnail = create_asset(AssetKind.THUMBNAIL, ".jpg")
    return create_asset(AssetKind.PHOTO, ".jpg", thumbnail_name=thumbnail.name)


def create_recording(duration_sec: int = 60, content: bytes | None = None) -> Asset:
    return create_asset(AssetKind.AUDIO, ".m4a", content, duration_sec=duration_sec)


def configure_town(**overrides) -> Town:
    defaults = {
        "name": {"pl": "Testowo"},
        "bounds": BOUNDS,
        "center_lat": 50.9,
        "center_lon": 15.37,
    }
    return save_record(get_town(), defaults, overrides)


def create_base_map(**overrides) -> BaseMap:
    defaults = {
        "tile_pack": create_asset(AssetKind.TILES, ".pmtiles"),
        "extract": create_asset(AssetKind.DATA, ".pbf"),
        "bounds": BOUNDS,
    }
    return save_record(BaseMap(), defaults, overrides)


def create_place(**overrides) -> Place:
    """`photos` takes a list of `create_photo()` assets."""
    defaults = {"name": {"pl": "Ratusz"}, "category_id": CategoryKey.MONUMENT, **POSITION}
    return save_record(Place(status=Status.PUBLISHED), defaults, overrides)


def create_audio_stop(**overrides) -> AudioStop:
    """`recordings` takes `create_recording()` assets by language."""
    defaults = {"title": {"pl": "Legenda"}, **POSITION}
    return save_record(AudioStop(status=Status.PUBLISHED), defaults, overrides)


def create_news_item(**overrides) -> NewsItem:
    return save_record(
        NewsItem(status=Status.PUBLISHED), {"title": {"pl": "Remont mostu"}}, overrides
    )


def create_event(**overrides) -> Event:
    start_at = overrides.get("start_at", get_current_time() + timedelta(days=1))
    defaults = {
        "title": {"pl": "Koncert"},
        "start_at": start_at,
        "end_at": start_at + timedelta(hours=2),
    }
    return save_record(Event(status=Status.PUBLISHED), defaults, overrides)


def create_trail_node(**overrides) -> TrailNode:
    return save_record(TrailNode(), {"name": {"pl": "Rozdroże"}, **POSITION}, overrides)


def create_trail_segment(
    from_node: TrailNode | None = None, to_node: TrailNode | None = None, **overrides
) -> TrailSegment:
    from_node = from_node or create_trail_node()
    to_node = to_node or create_trail_node(lat=50.909)
    defaults = {
        "from_node_id": from_node.id,
        "to_node_id": to_node.id,
        "geometry": [[from_node.lat, from_node.lon], [to_node.lat, to_node.lon]],
        "length_m": 1000,
    }
    return save_record(TrailSegment(), defaults, overrides)


def create_trail(segments: list[TrailSegment] | None = None, **overrides) -> Trail:
    segments = segments or [create_trail_segment()]
    defaults = {
        "name": {"pl": "Szlak czerwony"},
        "colour": "#d32f2f",
        "length_km": sum(segment.length_m for segment in segments) / 1000,
        "segment_ids": [segment.id for segment in segments],
        "start_node_id": segments[0].from_node_id,
    }
    return save_record(Trail(status=Status.PUBLISHED), defaults, overrides)


def create_weather_snapshot(**overrides) -> WeatherSnapshot:
    day = {"date": "2027-05-01", "min_c": 4, "max_c": 15, "condition_code": "clear"}
    defaults = {
        "fetched_at": get_current_time(),
        "temp_c": 12,
        "condition_code": ConditionCode.CLEAR,
        "wind_kmh": 8,
        "forecast": [day] * 3,
    }
    return save_record(WeatherSnapshot(), defaults, overrides)
