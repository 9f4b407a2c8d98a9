from typing import Any

from marshmallow import ValidationError, fields, validates_schema

from okolo.inputs import MAX_DATABASE_INTEGER, Text, create_localized_field, require_range
from okolo.jobs.schemas import JobSchema
from okolo.push.models import TargetType
from okolo.schemas import InputSchema, LocalizedSchema, OutputSchema, PageSchema

MAX_NOTICE_TITLE_LENGTH = 100
MAX_NOTICE_BODY_LENGTH = 500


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


class NoticeQuerySchema(InputSchema):
    after = fields.Integer(
        load_default=0,
        validate=require_range(0, MAX_DATABASE_INTEGER),
        metadata={"description": "Return only notices with a greater sequence."},
    )


class DeviceSchema(OutputSchema):
    token = fields.String()
    latest_sequence = fields.Integer()


class DeviceInputSchema(InputSchema):
    token = Text(required=True)


class PushNoticeSchema(NoticeSchema):
    sent_by = fields.UUID()
    sender_name = fields.String(attribute="sender.display_name")
    delivery_job = fields.Nested(JobSchema, allow_none=True)


class PushNoticePageSchema(PageSchema):
    items = fields.List(fields.Nested(PushNoticeSchema))


class PushAudienceSchema(OutputSchema):
    device_count = fields.Integer()


class PushNoticeInputSchema(InputSchema):
    idempotency_key = fields.UUID(
        required=True,
        metadata={"description": "Chosen by the client. Repeating it sends no second notice."},
    )
    title = create_localized_field(MAX_NOTICE_TITLE_LENGTH)
    body = create_localized_field(MAX_NOTICE_BODY_LENGTH)
    target_type = fields.Enum(TargetType, by_value=True, load_default=TargetType.NONE)
    target_id = fields.UUID(load_default=None)

    @validates_schema
    def validate_polish_title(self, values: dict[str, Any], **_options: Any) -> None:
        if not values["title"]["pl"]:
            raise ValidationError({"title": {"pl": ["required"]}})

    @validates_schema
    def validate_target_pair(self, values: dict[str, Any], **_options: Any) -> None:
        has_target_type = values["target_type"] is not TargetType.NONE
        if has_target_type and values["target_id"] is None:
            raise ValidationError({"targetId": ["required"]})
        if not has_target_type and values["target_id"] is not None:
            raise ValidationError({"targetType": ["required"]})
