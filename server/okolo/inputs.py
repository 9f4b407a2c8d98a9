"""Request fields and schemas that several features share. Their errors are stable codes."""

import re
import unicodedata
from datetime import UTC, datetime
from typing import Any

from marshmallow import ValidationError, fields, validate

from okolo.database import Status
from okolo.localized import Localized, create_localized
from okolo.schemas import InputSchema

MAX_NAME_LENGTH = 200
MAX_SUMMARY_LENGTH = 1_000
MAX_BODY_LENGTH = 20_000
MAX_DATABASE_INTEGER = 2**31 - 1
MAX_PAGE_SIZE = 500
YEAR_RANGE = range(1970, 2200)

# PostgreSQL refuses NUL and lone surrogates, and XML feeds refuse the others.
UNSTORABLE_CHARACTERS = re.compile("[\x00-\x08\x0b\x0c\x0e-\x1f\ud800-\udfff\ufffe\uffff]")


def require_range(minimum: float, maximum: float) -> validate.Range:
    return validate.Range(minimum, maximum, error="out_of_range")


def limit_length(maximum: int) -> validate.Length:
    return validate.Length(max=maximum, error="too_long")


def require_non_empty() -> validate.Length:
    return validate.Length(min=1, error="required")


def clean_text(text: str) -> str:
    """Trim `text` and replace the control characters that word processors paste."""
    return UNSTORABLE_CHARACTERS.sub(" ", text).strip()


def remove_invisible_characters(text: str) -> str:
    """Remove the zero-width and direction marks that a copied address or number can carry."""
    return "".join(character for character in text if unicodedata.category(character) != "Cf")


class Text(fields.String):
    """A string passed through `clean_text`."""

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> str:
        return clean_text(super()._deserialize(value, *args, **kwargs))


class UtcDateTime(fields.AwareDateTime):
    """An ISO 8601 time with an offset, converted to UTC."""

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> datetime:
        parsed_time = super()._deserialize(value, *args, **kwargs)
        if parsed_time.year not in YEAR_RANGE:
            raise ValidationError("out_of_range")
        return parsed_time.astimezone(UTC)


class LocalizedInputSchema(InputSchema):
    pl = Text(load_default="")
    de = Text(load_default="")
    en = Text(load_default="")
    cs = Text(load_default="")


def create_localized_field(max_length: int) -> fields.Nested:
    """Return an optional field that always loads all four languages."""

    def validate_lengths(value: Localized) -> None:
        errors = {key: ["too_long"] for key, text in value.items() if len(text) > max_length}
        if errors:
            raise ValidationError(errors)

    return fields.Nested(
        LocalizedInputSchema,
        load_default=create_localized,
        validate=validate_lengths,
        metadata={"description": f"At most {max_length} characters per language."},
    )


def create_latitude_field() -> fields.Float:
    return fields.Float(required=True, validate=require_range(-90, 90))


def create_longitude_field() -> fields.Float:
    return fields.Float(required=True, validate=require_range(-180, 180))


class ContentInputSchema(InputSchema):
    status = fields.Enum(Status, by_value=True, load_default=Status.DRAFT)


class RevisionInputSchema(InputSchema):
    """The revision that the client last read."""

    revision = fields.Integer(required=True, validate=require_range(1, MAX_DATABASE_INTEGER))


class PageQuerySchema(InputSchema):
    page = fields.Integer(load_default=1, validate=require_range(1, 1_000_000))
    page_size = fields.Integer(load_default=25, validate=require_range(1, MAX_PAGE_SIZE))
