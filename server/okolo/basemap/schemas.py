from marshmallow import fields

from okolo.media.fields import AssetUrl
from okolo.schemas import BoundsSchema, OutputSchema


class BaseMapSchema(OutputSchema):
    tile_pack_url = AssetUrl(attribute="tile_pack_name")
    tile_pack_bytes = fields.Integer(attribute="tile_pack.size_bytes")
    bounds = fields.Nested(BoundsSchema)
    built_at = fields.DateTime()
