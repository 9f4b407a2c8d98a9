"""Request schemas of the town and its content."""

from functools import cache
from typing import Any
from zoneinfo import available_timezones

from marshmallow import ValidationError, fields, validate, validates_schema

from okolo.content.contacts import PhoneNumber, WebAddress
from okolo.content.models import DEFAULT_TRIGGER_RADIUS_M, CategoryKey, EventCategory
from okolo.content.queries import get_town
from okolo.database import get_current_time
from okolo.inputs import (
    MAX_BODY_LENGTH,
    MAX_NAME_LENGTH,
    MAX_SUMMARY_LENGTH,
    ContentInputSchema,
    RevisionInputSchema,
    Text,
    UtcDateTime,
    create_latitude_field,
    create_localized_field,
    create_longitude_field,
    limit_length,
    require_range,
)
from okolo.media.fields import UploadedAsset
from okolo.media.models import AssetKind
from okolo.schemas import InputSchema

MAX_PHOTO_COUNT = 20
# Admits a position slightly outside the bounds, but rejects swapped or mistyped coordinates.
TOWN_MARGIN_DEG = 0.5
# Web Mercator tiles end at this latitude.
MAX_MAP_LATITUDE = 85


def _create_photo_field(data_key: str) -> UploadedAsset:
    return UploadedAsset(AssetKind.PHOTO, data_key=data_key, load_default=None)


class PositionedInputSchema(ContentInputSchema):
    lat = create_latitude_field()
    lon = create_longitude_field()

    @validates_schema
    def validate_position(self, values: dict[str, Any], **_options: Any) -> None:
        bounds = get_town().bounds
        if bounds and not (
            bounds["south"] - TOWN_MARGIN_DEG <= values["lat"] <= bounds["north"] + TOWN_MARGIN_DEG
            and bounds["west"] - TOWN_MARGIN_DEG
            <= values["lon"]
            <= bounds["east"] + TOWN_MARGIN_DEG
        ):
            raise ValidationError({"lat": ["outside_town"], "lon": ["outside_town"]})


class PlaceInputSchema(PositionedInputSchema):
    category_id = fields.Enum(CategoryKey, by_value=True, required=True)
    name = create_localized_field(MAX_NAME_LENGTH)
    description = create_localized_field(MAX_BODY_LENGTH)
    address_text = Text(load_default="", validate=limit_length(MAX_SUMMARY_LENGTH))
    phone = PhoneNumber(load_default=None, metadata={"type": ["string", "null"]})
    website = WebAddress(load_default=None, metadata={"type": ["string", "null"]})
    opening_notes = create_localized_field(MAX_SUMMARY_LENGTH)
    photos = fields.List(
        UploadedAsset(AssetKind.PHOTO, validate=validate.NoneOf([None], error="unknown_asset")),
        data_key="photoUrls",
        load_default=list,
        validate=validate.Length(max=MAX_PHOTO_COUNT, error="too_many"),
    )
    audio_stop_id = fields.UUID(load_default=None)


class AudioUrlsInputSchema(InputSchema):
    pl = UploadedAsset(AssetKind.AUDIO)
    de = UploadedAsset(AssetKind.AUDIO)
    en = UploadedAsset(AssetKind.AUDIO)
    cs = UploadedAsset(AssetKind.AUDIO)


class AudioStopInputSchema(PositionedInputSchema):
    title = create_localized_field(MAX_NAME_LENGTH)
    transcript = create_localized_field(MAX_BODY_LENGTH)
    recordings = fields.Nested(AudioUrlsInputSchema, data_key="audioUrl", load_default=dict)
    trigger_radius_m = fields.Integer(
        load_default=DEFAULT_TRIGGER_RADIUS_M, validate=require_range(20, 200)
    )
    place_id = fields.UUID(load_default=None)


class NewsItemInputSchema(ContentInputSchema):
    title = create_localized_field(MAX_NAME_LENGTH)
    lead = create_localized_field(MAX_SUMMARY_LENGTH)
    body = create_localized_field(MAX_BODY_LENGTH)
    image = _create_photo_field("imageUrl")
    published_at = UtcDateTime(load_default=get_current_time)


class EventInputSchema(ContentInputSchema):
    title = create_localized_field(MAX_NAME_LENGTH)
    body = create_localized_field(MAX_BODY_LENGTH)
    category = fields.Enum(EventCategory, by_value=True, load_default=EventCategory.OTHER)
    start_at = UtcDateTime(required=True)
    end_at = UtcDateTime(required=True)
    venue_text = Text(load_default="", validate=limit_length(MAX_SUMMARY_LENGTH))
    place_id = fields.UUID(load_default=None)
    image = _create_photo_field("imageUrl")

    @validates_schema
    def validate_period(self, values: dict[str, Any], **_options: Any) -> None:
        if values["end_at"] < values["start_at"]:
            raise ValidationError("before_start", "endAt")


class BoundsInputSchema(InputSchema):
    west = create_longitude_field()
    south = fields.Float(required=True, validate=require_range(-MAX_MAP_LATITUDE, MAX_MAP_LATITUDE))
    east = create_longitude_field()
    north = fields.Float(required=True, validate=require_range(-MAX_MAP_LATITUDE, MAX_MAP_LATITUDE))

    @validates_schema
    def validate_order(self, values: dict[str, float], **_options: Any) -> None:
        if values["west"] >= values["east"] or values["south"] >= values["north"]:
            raise ValidationError("empty_bounds")


@cache
def _list_time_zones() -> set[str]:
    return available_timezones() - {"localtime", "Factory"}


def _validate_time_zone(name: str) -> None:
    if name not in _list_time_zones():
        raise ValidationError("unknown_time_zone")


class TownInputSchema(RevisionInputSchema):
    name = create_localized_field(MAX_NAME_LENGTH)
    time_zone = Text(required=True, validate=_validate_time_zone)
    bounds = fields.Nested(BoundsInputSchema, load_default=None)
    center_lat = fields.Float(load_default=None, validate=require_range(-90, 90))
    center_lon = fields.Float(load_default=None, validate=require_range(-180, 180))
    cover_photo = _create_photo_field("coverPhotoUrl")

    @validates_schema
    def validate_name(self, values: dict[str, Any], **_options: Any) -> None:
        if not values["name"]["pl"]:
            raise ValidationError({"name": {"pl": ["required"]}})
