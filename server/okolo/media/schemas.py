from marshmallow import fields, validate

from okolo.media.fields import AssetUrl
from okolo.schemas import InputSchema, OutputSchema

MEDIA_KINDS = ("photo", "audio")


class MediaQuerySchema(InputSchema):
    kind = fields.String(
        validate=validate.OneOf(MEDIA_KINDS),
        metadata={"description": "Without it, the kind is detected from the content."},
    )


class MediaSchema(OutputSchema):
    kind = fields.String(validate=validate.OneOf(MEDIA_KINDS))
    url = AssetUrl(attribute="name")
    thumbnail_url = AssetUrl(attribute="thumbnail_name", allow_none=True)
    duration_sec = fields.Integer(allow_none=True)
    size_bytes = fields.Integer()
