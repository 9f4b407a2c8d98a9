"""Base schemas. Attributes are snake_case in Python and camelCase in JSON."""

import json
from typing import Any

from marshmallow import EXCLUDE, Schema, fields

from okolo.database import Status

BINARY_OPENAPI = {"type": "string", "format": "binary"}


def convert_to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.capitalize() for word in other_words)


def encode_json(payload: object) -> bytes:
    return json.dumps(payload, ensure_ascii=False, separators=(",", ":")).encode()


class InputSchema(Schema):
    """A request. Unknown keys are ignored, so a client can send back a record that it read."""

    class Meta:
        unknown = EXCLUDE

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        field_obj.data_key = field_obj.data_key or convert_to_camel_case(field_name)


class OutputSchema(Schema):
    """A response. Every field is required; an optional value has `allow_none=True`."""

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        field_obj.data_key = field_obj.data_key or convert_to_camel_case(field_name)
        field_obj.required = True


class ApiErrorSchema(OutputSchema):
    code = fields.String()
    message = fields.String()
    # Schema reserves the attribute name `fields`.
    field_codes = fields.Dict(values=fields.List(fields.String()), data_key="fields")
    details = fields.Dict(values=fields.Raw(allow_none=True))


class LocalizedSchema(OutputSchema):
    pl = fields.String()
    de = fields.String()
    en = fields.String()
    cs = fields.String()


class LanguageCountsSchema(OutputSchema):
    pl = fields.Integer()
    de = fields.Integer()
    en = fields.Integer()
    cs = fields.Integer()


class BoundsSchema(OutputSchema):
    west = fields.Float()
    south = fields.Float()
    east = fields.Float()
    north = fields.Float()


class EditableRecordSchema(OutputSchema):
    id = fields.UUID()
    revision = fields.Integer()
    updated_at = fields.DateTime()


class ContentRecordSchema(EditableRecordSchema):
    status = fields.Enum(Status, by_value=True)


class PageSchema(OutputSchema):
    """One page of a list. A subclass adds `items`."""

    total = fields.Integer()
    page = fields.Integer()
    page_size = fields.Integer()
