"""The demo town's places and audio stops."""

from pathlib import Path

import av

from okolo.content.models import AudioStop, CategoryKey, Place
from okolo.database import Status
from okolo.extensions import db
from okolo.localized import LANGUAGES, create_localized
from okolo.media.assets import store_asset
from okolo.media.models import Asset, AssetKind
from okolo.media.photos import store_photo
from okolo_dev.demo.sources import (
    PICTURE_DIRECTORY,
    RECORDING_DIRECTORY,
    convert_to_lat_lon,
    read_places,
    read_toml,
)


def add_places() -> dict[str, Place]:
    places = {}
    for key, source in read_places().items():
        lat, lon = convert_to_lat_lon(source["position"])
        picture_paths = sorted(PICTURE_DIRECTORY.glob(f"places/{key}.*.png"))
        places[key] = Place(
            status=Status.PUBLISHED,
            category_id=CategoryKey(source["categoryId"]),
            name=source["name"],
            description=source["description"],
            lat=lat,
            lon=lon,
            address_text=source["addressText"],
            phone=source.get("phone"),
            website=source.get("website"),
            opening_notes=create_localized(**source.get("openingNotes", {})),
            photos=[store_photo(path) for path in picture_paths],
        )
    db.session.add_all(places.values())
    db.session.flush()
    return places


def add_audio_stops(places: dict[str, Place]) -> None:
    for key, source in read_toml("content/audio-stops.toml").items():
        place = places[key]
        audio_stop = AudioStop(
            status=Status.PUBLISHED,
            title=source["title"],
            transcript=source["transcript"],
            lat=place.lat,
            lon=place.lon,
            trigger_radius_m=source["triggerRadiusM"],
            place_id=place.id,
            recordings={
                language: store_recording(RECORDING_DIRECTORY / f"{key}.{language}.m4a")
                for language in LANGUAGES
            },
        )
        db.session.add(audio_stop)


def store_recording(path: Path) -> Asset:
    """Store a file that is already mono AAC. Encoding all of them again would take 20 s."""
    with av.open(path) as container:
        duration_sec = round((container.duration or 0) / av.time_base)
    return store_asset(path, AssetKind.AUDIO, duration_sec=duration_sec)
