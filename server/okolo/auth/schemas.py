from typing import Any

from marshmallow import ValidationError, fields, validate

from okolo.auth.accounts import normalize_email
from okolo.auth.models import Role
from okolo.inputs import (
    MAX_NAME_LENGTH,
    UNSTORABLE_CHARACTERS,
    RevisionInputSchema,
    Text,
    limit_length,
    require_non_empty,
)
from okolo.schemas import EditableRecordSchema, InputSchema, OutputSchema

MIN_PASSWORD_LENGTH = 10
MAX_PASSWORD_LENGTH = 200
MAX_EMAIL_LENGTH = 254


class EmailAddress(Text):
    def __init__(self) -> None:
        super().__init__(
            required=True,
            validate=[_validate_email, limit_length(MAX_EMAIL_LENGTH)],
            metadata={"format": "email"},
        )

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> str:
        return normalize_email(super()._deserialize(value, *args, **kwargs))


def _validate_email(email: str) -> None:
    validate.Email(error="invalid_email")(email)
    # Flask-Mail encodes a non-ASCII domain, but raises on a non-ASCII local part.
    if not email.rpartition("@")[0].isascii():
        raise ValidationError("invalid_email")


def _reject_control_characters(password: str) -> None:
    if UNSTORABLE_CHARACTERS.search(password):
        raise ValidationError("invalid")


def _create_password_field(min_length: int) -> fields.String:
    return fields.String(
        required=True,
        validate=[
            validate.Length(min=min_length, error="too_short"),
            limit_length(MAX_PASSWORD_LENGTH),
            _reject_control_characters,
        ],
    )


def _create_display_name_field() -> Text:
    return Text(required=True, validate=[require_non_empty(), limit_length(MAX_NAME_LENGTH)])


class EditorSchema(EditableRecordSchema):
    email = fields.String()
    display_name = fields.String()
    role = fields.Enum(Role, by_value=True)
    is_active = fields.Boolean()
    has_password = fields.Boolean(metadata={"description": "False while an invitation is open."})


class SessionSchema(OutputSchema):
    token = fields.String()
    expires_at = fields.DateTime()
    editor = fields.Nested(EditorSchema)


class EmailInputSchema(InputSchema):
    email = EmailAddress()


class SignInInputSchema(EmailInputSchema):
    password = _create_password_field(min_length=1)


class NewPasswordInputSchema(InputSchema):
    password = _create_password_field(MIN_PASSWORD_LENGTH)


class SetPasswordInputSchema(NewPasswordInputSchema):
    token = fields.String(required=True)


class ChangePasswordInputSchema(NewPasswordInputSchema):
    current_password = _create_password_field(min_length=1)


class EditorInputSchema(EmailInputSchema):
    display_name = _create_display_name_field()
    role = fields.Enum(Role, by_value=True, load_default=Role.EDITOR)


class EditorUpdateInputSchema(RevisionInputSchema):
    display_name = _create_display_name_field()
    role = fields.Enum(Role, by_value=True, required=True)
    is_active = fields.Boolean(required=True)
