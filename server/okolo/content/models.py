import enum
import uuid
from datetime import datetime

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, attribute_keyed_dict, mapped_column, relationship

from okolo.database import Base, Bounds, ContentRecord, RevisionedRecord, get_current_time
from okolo.localized import LANGUAGES, Localized, create_localized
from okolo.media.models import Asset

TOWN_ID = 1
DEFAULT_TRIGGER_RADIUS_M = 50

# Collections load with lazy="subquery": it takes one statement for any number of parent rows,
# where "selectin" takes one per 500.


class CategoryKey(enum.StrEnum):
    MONUMENT = "monument"
    FOOD = "food"
    CULTURE = "culture"
    ACCOMMODATION = "accommodation"
    NATURE = "nature"
    OTHER = "other"


class EventCategory(enum.StrEnum):
    FESTIVAL = "festival"
    MUSIC = "music"
    THEATRE = "theatre"
    EXHIBITION = "exhibition"
    MARKET = "market"
    SPORT = "sport"
    OUTDOORS = "outdoors"
    FAMILY = "family"
    OTHER = "other"


class Town(RevisionedRecord):
    """The single row that the migrations insert, with an empty name and no bounds."""

    __tablename__ = "town"
    __table_args__ = (CheckConstraint(f"id = {TOWN_ID}", name="single_row"),)

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False, default=TOWN_ID)
    name: Mapped[Localized] = mapped_column(default=create_localized)
    time_zone: Mapped[str]
    bounds: Mapped[Bounds | None]
    center_lat: Mapped[float | None]
    center_lon: Mapped[float | None]
    cover_photo_name: Mapped[str | None] = mapped_column(ForeignKey(Asset.name))

    cover_photo: Mapped[Asset | None] = relationship()


class Category(Base):
    __tablename__ = "category"

    id: Mapped[CategoryKey] = mapped_column(primary_key=True)
    name: Mapped[Localized]
    icon: Mapped[str]
    sort_order: Mapped[int]


class PlacePhoto(Base):
    __tablename__ = "place_photo"

    place_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("place.id", ondelete="CASCADE"), primary_key=True
    )
    position: Mapped[int] = mapped_column(primary_key=True)
    asset_name: Mapped[str] = mapped_column(ForeignKey(Asset.name), index=True)

    asset: Mapped[Asset] = relationship(lazy="joined")


class Place(ContentRecord):
    __tablename__ = "place"

    category_id: Mapped[CategoryKey] = mapped_column(ForeignKey(Category.id))
    name: Mapped[Localized] = mapped_column(default=create_localized)
    description: Mapped[Localized] = mapped_column(default=create_localized)
    lat: Mapped[float]
    lon: Mapped[float]
    address_text: Mapped[str] = mapped_column(default="")
    phone: Mapped[str | None]
    website: Mapped[str | None]
    opening_notes: Mapped[Localized] = mapped_column(default=create_localized)
    # The element that the place was imported from, such as `node/123`.
    osm_id: Mapped[str | None] = mapped_column(unique=True)

    photo_links: Mapped[list[PlacePhoto]] = relationship(
        order_by=PlacePhoto.position, cascade="all, delete-orphan", lazy="subquery"
    )
    audio_stop: Mapped["AudioStop | None"] = relationship(back_populates="place", lazy="subquery")

    @property
    def photos(self) -> list[Asset]:
        return [link.asset for link in self.photo_links]

    @photos.setter
    def photos(self, assets: list[Asset]) -> None:
        self.photo_links = [
            PlacePhoto(position=position, asset=asset) for position, asset in enumerate(assets)
        ]

    @property
    def photo_names(self) -> list[str]:
        return [photo.name for photo in self.photos]

    @property
    def thumbnail_names(self) -> list[str]:
        return [photo.thumbnail_name or photo.name for photo in self.photos]

    @property
    def audio_stop_id(self) -> uuid.UUID | None:
        return self.audio_stop.id if self.audio_stop else None


class AudioRecording(Base):
    __tablename__ = "audio_recording"

    audio_stop_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("audio_stop.id", ondelete="CASCADE"), primary_key=True
    )
    language: Mapped[str] = mapped_column(primary_key=True)
    asset_name: Mapped[str] = mapped_column(ForeignKey(Asset.name), index=True)

    asset: Mapped[Asset] = relationship(lazy="joined")


class AudioStop(ContentRecord):
    __tablename__ = "audio_stop"

    title: Mapped[Localized] = mapped_column(default=create_localized)
    transcript: Mapped[Localized] = mapped_column(default=create_localized)
    lat: Mapped[float]
    lon: Mapped[float]
    trigger_radius_m: Mapped[int] = mapped_column(default=DEFAULT_TRIGGER_RADIUS_M)
    place_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey(Place.id, ondelete="SET NULL"), unique=True
    )

    place: Mapped[Place | None] = relationship(back_populates="audio_stop")
    recording_links: Mapped[dict[str, AudioRecording]] = relationship(
        collection_class=attribute_keyed_dict("language"),
        cascade="all, delete-orphan",
        lazy="subquery",
    )

    @property
    def recordings(self) -> dict[str, Asset]:
        """The recording of each language that has one, Polish first."""
        links = self.recording_links
        return {language: links[language].asset for language in LANGUAGES if language in links}

    @recordings.setter
    def recordings(self, assets: dict[str, Asset]) -> None:
        self.recording_links = {
            language: AudioRecording(language=language, asset=asset)
            for language, asset in assets.items()
        }

    @property
    def recording_names(self) -> Localized:
        return create_localized(**{key: asset.name for key, asset in self.recordings.items()})

    @property
    def durations_sec(self) -> dict[str, int]:
        durations = {key: asset.duration_sec or 0 for key, asset in self.recordings.items()}
        return dict.fromkeys(LANGUAGES, 0) | durations

    @property
    def duration_sec(self) -> int:
        return next((duration for duration in self.durations_sec.values() if duration), 0)


class NewsItem(ContentRecord):
    __tablename__ = "news_item"

    title: Mapped[Localized] = mapped_column(default=create_localized)
    lead: Mapped[Localized] = mapped_column(default=create_localized)
    body: Mapped[Localized] = mapped_column(default=create_localized)
    image_name: Mapped[str | None] = mapped_column(ForeignKey(Asset.name))
    published_at: Mapped[datetime] = mapped_column(default=get_current_time)

    image: Mapped[Asset | None] = relationship(lazy="joined")

    @property
    def thumbnail_name(self) -> str | None:
        return self.image.thumbnail_name if self.image else None


class Event(ContentRecord):
    __tablename__ = "event"

    title: Mapped[Localized] = mapped_column(default=create_localized)
    body: Mapped[Localized] = mapped_column(default=create_localized)
    category: Mapped[EventCategory] = mapped_column(default=EventCategory.OTHER)
    start_at: Mapped[datetime]
    end_at: Mapped[datetime]
    venue_text: Mapped[str] = mapped_column(default="")
    place_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey(Place.id, ondelete="SET NULL"), index=True
    )
    image_name: Mapped[str | None] = mapped_column(ForeignKey(Asset.name))

    image: Mapped[Asset | None] = relationship(lazy="joined")

    @property
    def thumbnail_name(self) -> str | None:
        return self.image.thumbnail_name if self.image else None
