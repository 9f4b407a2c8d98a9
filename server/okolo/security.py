"""Cross-origin policy, security headers and the checks that precede every view."""

from flask import Flask, Response, request
from flask_cors import CORS
from werkzeug.exceptions import BadRequest

from okolo.auth.access import authorize_request

# The routes of the app and the town's website. They need no token, so any origin may call them.
OPEN_PATH_PATTERN = r"^/(assets|content|devices|feed|glyphs|notices|public|weather)(/.*)?$"
PREFLIGHT_MAX_AGE_SEC = 3600

# A view that serves HTML sets its own Content-Security-Policy, and a cacheable one Cache-Control.
DEFAULT_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": "default-src 'none'; frame-ancestors 'none'",
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
}


def configure_security(app: Flask) -> None:
    CORS(
        app,
        resources={
            OPEN_PATH_PATTERN: {
                "origins": "*",
                "send_wildcard": True,
                "expose_headers": ["ETag", "Content-Range"],
            },
            r"/.*": {"origins": app.config["CORS_ORIGINS"]},
        },
        max_age=PREFLIGHT_MAX_AGE_SEC,
    )
    app.before_request(authorize_request)
    app.before_request(_reject_unparsable_json)
    app.after_request(_add_default_headers)


def _reject_unparsable_json() -> None:
    """Answer 400 to deep nesting and huge integers, which webargs lets through as a 500."""
    if request.method != "GET" and request.is_json and request.get_data():
        try:
            request.get_json()
        except RecursionError as error:
            raise BadRequest("The JSON body is nested too deeply.") from error


def _add_default_headers(response: Response) -> Response:
    present_names = set(response.headers.keys())
    for name, value in DEFAULT_HEADERS.items():
        if name not in present_names:
            response.headers.add(name, value)
    return response
