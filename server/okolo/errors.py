"""The one JSON shape of every error response."""

import re
from collections.abc import Iterator
from typing import Any

from flask import Flask, Response, current_app, jsonify, request
from marshmallow import ValidationError
from sqlalchemy.exc import IntegrityError, OperationalError
from sqlalchemy.orm.exc import StaleDataError
from werkzeug.exceptions import HTTPException, RequestEntityTooLarge

FIELD_CODE_PATTERN = re.compile(r"[a-z_]+")
MARSHMALLOW_MESSAGE_CODES = {
    "Missing data for required field.": "required",
    "Field may not be null.": "required",
}


class ApiError(Exception):
    """An expected failure. Clients translate `code`; `message` is for developers."""

    def __init__(
        self,
        status_code: int,
        code: str,
        message: str,
        *,
        fields: dict[str, list[str]] | None = None,
        details: dict[str, Any] | None = None,
    ) -> None:
        super().__init__(message)
        self.status_code = status_code
        self.code = code
        self.message = message
        self.fields = fields or {}
        self.details = details or {}


class FieldError(ApiError):
    """A 422 for the request fields in `fields`, each mapped to its error codes."""

    def __init__(self, fields: dict[str, list[str]]) -> None:
        message = f"Invalid fields: {', '.join(fields)}."
        super().__init__(422, "validation_failed", message, fields=fields)


def create_size_error(max_bytes: int | None) -> ApiError:
    message = f"The request body exceeds the limit of {max_bytes} bytes."
    return ApiError(413, "too_large", message, details={"maxBytes": max_bytes})


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, _create_error_response)
    app.register_error_handler(HTTPException, _handle_http_exception)
    app.register_error_handler(ValidationError, _handle_validation_error)
    app.register_error_handler(RequestEntityTooLarge, _handle_oversized_request)
    app.register_error_handler(StaleDataError, _handle_concurrent_write)
    app.register_error_handler(IntegrityError, _handle_concurrent_write)
    app.register_error_handler(OperationalError, _handle_database_failure)


def _create_error_response(error: ApiError) -> Response:
    response = jsonify(
        code=error.code, message=error.message, fields=error.fields, details=error.details
    )
    response.status_code = error.status_code
    if error.status_code == 401:
        response.headers["WWW-Authenticate"] = "Bearer"
    return response


def _handle_http_exception(error: HTTPException) -> Response:
    # webargs attaches marshmallow's messages, grouped by request location.
    messages_by_location = getattr(error, "data", {}).get("messages")
    if error.code == 422 and messages_by_location:
        return _handle_validation_error(ValidationError(list(messages_by_location.values())))

    code = error.name.lower().replace(" ", "_")
    response = _create_error_response(
        ApiError(error.code or 500, code, error.description or error.name)
    )
    response.headers.extend(item for item in error.get_headers() if item[0] != "Content-Type")
    return response


def _handle_validation_error(error: ValidationError) -> Response:
    fields: dict[str, list[str]] = {}
    for path, message in _flatten_messages({error.field_name: error.messages}):
        fallback_code = message if FIELD_CODE_PATTERN.fullmatch(message) else "invalid"
        code = MARSHMALLOW_MESSAGE_CODES.get(message, fallback_code)
        fields.setdefault(".".join(path) or "_schema", []).append(code)
    return _create_error_response(FieldError(fields))


def _flatten_messages(
    messages: object, path: tuple[str, ...] = ()
) -> Iterator[tuple[tuple[str, ...], str]]:
    if isinstance(messages, dict):
        for key, value in messages.items():
            yield from _flatten_messages(value, path if key == "_schema" else (*path, str(key)))
    elif isinstance(messages, list):
        for value in messages:
            yield from _flatten_messages(value, path)
    else:
        yield path, str(messages)


def _handle_oversized_request(_error: RequestEntityTooLarge) -> Response:
    return _create_error_response(create_size_error(request.max_content_length))


def _handle_concurrent_write(_error: StaleDataError | IntegrityError) -> Response:
    return _create_error_response(
        ApiError(409, "stale_revision", "Another request changed the record or a linked one first.")
    )


def _handle_database_failure(error: OperationalError) -> Response:
    current_app.logger.error("Database operation failed: %s", error.orig)
    return _create_error_response(
        ApiError(503, "database_unavailable", "The database is unavailable.")
    )
