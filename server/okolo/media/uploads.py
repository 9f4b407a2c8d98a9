"""Request handling that every multipart upload shares."""

from collections.abc import Callable
from functools import wraps
from typing import ParamSpec, TypeVar

from flask import request
from flask_smorest.fields import Upload

from okolo.schemas import InputSchema

MEGABYTE = 1024 * 1024

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")


class FileInputSchema(InputSchema):
    file = Upload(required=True)


def limit_request_size(
    max_bytes: int,
) -> Callable[[Callable[Parameters, Result]], Callable[Parameters, Result]]:
    """Replace the JSON body limit of a view. Apply it above `arguments`, which reads the body."""

    def decorate_view(view: Callable[Parameters, Result]) -> Callable[Parameters, Result]:
        @wraps(view)
        def call_view(*args: Parameters.args, **kwargs: Parameters.kwargs) -> Result:
            request.max_content_length = max_bytes
            return view(*args, **kwargs)

        return call_view

    return decorate_view
