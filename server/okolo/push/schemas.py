from marshmallow import fields

from okolo.push.models import TargetType
from okolo.schemas import LocalizedSchema, OutputSchema


class NoticeSchema(OutputSchema):
    id = fields.UUID()
    sequence = fields.Integer()
    title = fields.Nested(LocalizedSchema)
    body = fields.Nested(LocalizedSchema)
    target_type = fields.Enum(TargetType, by_value=True)
    target_id = fields.UUID(allow_none=True)
    sent_at = fields.DateTime()


class NoticeListSchema(OutputSchema):
    items = fields.List(fields.Nested(NoticeSchema))
    latest_sequence = fields.Integer()


class DeviceSchema(OutputSchema):
    token = fields.String()
    latest_sequence = fields.Integer()
