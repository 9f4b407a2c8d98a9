"""Response schemas of the town and its content."""

from flask import current_app
from marshmallow import fields

from okolo.content.models import CategoryKey, EventCategory
from okolo.media.fields import AssetUrl
from okolo.schemas import (
    BoundsSchema,
    ContentRecordSchema,
    LanguageCountsSchema,
    LocalizedSchema,
    OutputSchema,
)


class TownSettingsSchema(OutputSchema):
    """The town as an admin edits it. Bounds and centre are null until they are known."""

    name = fields.Nested(LocalizedSchema)
    time_zone = fields.String()
    bounds = fields.Nested(BoundsSchema, allow_none=True)
    center_lat = fields.Float(allow_none=True)
    center_lon = fields.Float(allow_none=True)
    cover_photo_url = AssetUrl(attribute="cover_photo_name", allow_none=True)
    public_url = fields.Function(
        lambda _town: current_app.config["PUBLIC_URL"], metadata={"type": "string"}
    )
    revision = fields.Integer()


class TownSchema(TownSettingsSchema):
    bounds = fields.Nested(BoundsSchema)
    center_lat = fields.Float()
    center_lon = fields.Float()


class CategorySchema(OutputSchema):
    id = fields.Enum(CategoryKey, by_value=True)
    key = fields.Enum(CategoryKey, by_value=True, attribute="id", dump_only=True)
    name = fields.Nested(LocalizedSchema)
    icon = fields.String()
    sort_order = fields.Integer()


class PlaceSchema(ContentRecordSchema):
    category_id = fields.Enum(CategoryKey, by_value=True)
    name = fields.Nested(LocalizedSchema)
    description = fields.Nested(LocalizedSchema)
    lat = fields.Float()
    lon = fields.Float()
    address_text = fields.String()
    phone = fields.String(allow_none=True)
    website = fields.String(allow_none=True)
    opening_notes = fields.Nested(LocalizedSchema)
    photo_urls = fields.List(AssetUrl(), attribute="photo_names")
    thumbnail_urls = fields.List(AssetUrl(), attribute="thumbnail_names")
    audio_stop_id = fields.UUID(allow_none=True)


class AudioUrlsSchema(OutputSchema):
    """The URL of each language's recording, '' where there is none."""

    pl = AssetUrl()
    de = AssetUrl()
    en = AssetUrl()
    cs = AssetUrl()


class AudioStopSchema(ContentRecordSchema):
    title = fields.Nested(LocalizedSchema)
    transcript = fields.Nested(LocalizedSchema)
    audio_url = fields.Nested(AudioUrlsSchema, attribute="recording_names")
    duration_sec = fields.Integer()
    durations_sec = fields.Nested(LanguageCountsSchema)
    lat = fields.Float()
    lon = fields.Float()
    trigger_radius_m = fields.Integer()
    place_id = fields.UUID(allow_none=True)


class NewsItemSchema(ContentRecordSchema):
    title = fields.Nested(LocalizedSchema)
    lead = fields.Nested(LocalizedSchema)
    body = fields.Nested(LocalizedSchema)
    image_url = AssetUrl(attribute="image_name", allow_none=True)
    thumbnail_url = AssetUrl(attribute="thumbnail_name", allow_none=True)
    published_at = fields.DateTime()


class EventSchema(ContentRecordSchema):
    title = fields.Nested(LocalizedSchema)
    body = fields.Nested(LocalizedSchema)
    category = fields.Enum(EventCategory, by_value=True)
    start_at = fields.DateTime()
    end_at = fields.DateTime()
    venue_text = fields.String()
    place_id = fields.UUID(allow_none=True)
    image_url = AssetUrl(attribute="image_name", allow_none=True)
    thumbnail_url = AssetUrl(attribute="thumbnail_name", allow_none=True)
