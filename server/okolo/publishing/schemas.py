"""What a phone downloads: the version, the package and the feed."""

from marshmallow import fields, validate

from okolo.content.schemas import (
    AudioStopSchema,
    CategorySchema,
    EventSchema,
    NewsItemSchema,
    PlaceSchema,
    TownSchema,
)
from okolo.localized import LANGUAGES
from okolo.media.fields import AssetUrl
from okolo.schemas import BoundsSchema, LanguageCountsSchema, OutputSchema
from okolo.trails.schemas import TrailNodeSchema, TrailSchema, TrailSegmentSchema


class ContentVersionSchema(OutputSchema):
    version = fields.Integer()
    format_version = fields.Integer()
    published_at = fields.DateTime()
    package_url = AssetUrl(attribute="package_name")
    package_sha256 = fields.String()
    size_bytes = fields.Integer(metadata={"description": "The package file alone."})
    tile_pack_url = AssetUrl(attribute="tile_pack_name")
    tile_pack_bytes = fields.Integer()
    map_bytes = fields.Integer(metadata={"description": "The tile pack and the glyphs."})
    photo_bytes = fields.Integer()
    audio_bytes = fields.Nested(
        LanguageCountsSchema,
        metadata={"description": "What a phone in each language downloads, after fallback."},
    )


class PackageAssetSchema(OutputSchema):
    path = fields.String(metadata={"description": "The file's relative path on the device."})
    url = AssetUrl(attribute="name")
    sha256 = fields.String()
    size_bytes = fields.Integer()
    kind = fields.String(validate=validate.OneOf(["tiles", "glyphs", "photo", "audio"]))
    languages = fields.List(
        fields.String(validate=validate.OneOf(LANGUAGES)),
        metadata={"description": "The app languages that need an audio file; otherwise empty."},
    )


class PackageMapSchema(OutputSchema):
    tile_pack_path = fields.String()
    glyph_directory = fields.String()
    bounds = fields.Nested(BoundsSchema)


class FeedSchema(OutputSchema):
    generated_at = fields.DateTime()
    news = fields.List(fields.Nested(NewsItemSchema))
    events = fields.List(fields.Nested(EventSchema))
    assets = fields.List(fields.Nested(PackageAssetSchema))


class ContentPackageSchema(FeedSchema):
    """The gzipped JSON file at `packageUrl`."""

    format_version = fields.Integer()
    version = fields.Integer()
    town = fields.Nested(TownSchema)
    categories = fields.List(fields.Nested(CategorySchema))
    places = fields.List(fields.Nested(PlaceSchema))
    audio_stops = fields.List(fields.Nested(AudioStopSchema))
    trails = fields.List(fields.Nested(TrailSchema))
    trail_segments = fields.List(fields.Nested(TrailSegmentSchema))
    trail_nodes = fields.List(fields.Nested(TrailNodeSchema))
    map = fields.Nested(PackageMapSchema)
