from marshmallow import fields, validate

from okolo.content.models import CategoryKey, EventCategory
from okolo.inputs import PageQuerySchema
from okolo.localized import LANGUAGES
from okolo.schemas import InputSchema, OutputSchema, PageSchema
from okolo.trails.models import Difficulty


class LanguageQuerySchema(InputSchema):
    language = fields.String(
        data_key="lang",
        load_default="pl",
        validate=validate.OneOf(LANGUAGES),
        metadata={"description": "Empty text falls back to English, then Polish."},
    )


class PublicListQuerySchema(LanguageQuerySchema, PageQuerySchema):
    pass


class PublicPlaceQuerySchema(PublicListQuerySchema):
    category = fields.Enum(CategoryKey, by_value=True)


class PublicEventQuerySchema(PublicListQuerySchema):
    include_ended = fields.Boolean(load_default=False)


class PublicRecordSchema(OutputSchema):
    id = fields.UUID()
    updated_at = fields.DateTime()


class PublicPhotoSchema(OutputSchema):
    url = fields.String()
    thumbnail_url = fields.String()


class PublicAudioSchema(OutputSchema):
    title = fields.String()
    transcript = fields.String()
    url = fields.String()
    language = fields.String(metadata={"description": "The recording's language after fallback."})
    duration_sec = fields.Integer()


class PublicPlaceSchema(PublicRecordSchema):
    category = fields.Enum(CategoryKey, by_value=True)
    name = fields.String()
    description = fields.String()
    lat = fields.Float()
    lon = fields.Float()
    address_text = fields.String()
    phone = fields.String(allow_none=True)
    website = fields.String(allow_none=True)
    opening_notes = fields.String()
    photos = fields.List(fields.Nested(PublicPhotoSchema))
    audio = fields.Nested(PublicAudioSchema, allow_none=True)
    page_url = fields.String()


class PublicTrailSchema(PublicRecordSchema):
    name = fields.String()
    description = fields.String()
    colour = fields.String()
    difficulty = fields.Enum(Difficulty, by_value=True)
    length_km = fields.Float()
    duration_min = fields.Integer()
    elevation_gain_m = fields.Integer()
    place_ids = fields.List(fields.UUID())
    gpx_url = fields.String()


class PublicNewsItemSchema(PublicRecordSchema):
    title = fields.String()
    lead = fields.String()
    body = fields.String()
    photo = fields.Nested(PublicPhotoSchema, allow_none=True)
    published_at = fields.DateTime()


class PublicEventSchema(PublicRecordSchema):
    title = fields.String()
    body = fields.String()
    category = fields.Enum(EventCategory, by_value=True)
    start_at = fields.DateTime()
    end_at = fields.DateTime()
    venue_text = fields.String()
    place_id = fields.UUID(allow_none=True)
    place_page_url = fields.String(allow_none=True)
    photo = fields.Nested(PublicPhotoSchema, allow_none=True)


class PublicPlacePageSchema(PageSchema):
    items = fields.List(fields.Nested(PublicPlaceSchema))


class PublicTrailPageSchema(PageSchema):
    items = fields.List(fields.Nested(PublicTrailSchema))


class PublicNewsPageSchema(PageSchema):
    items = fields.List(fields.Nested(PublicNewsItemSchema))


class PublicEventPageSchema(PageSchema):
    items = fields.List(fields.Nested(PublicEventSchema))


class PlaqueSchema(OutputSchema):
    page_url = fields.String()
    qr_code_url = fields.String(metadata={"description": "An SVG data URL that encodes pageUrl."})
