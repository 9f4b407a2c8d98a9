"""Route protection. A view needs a signed-in editor unless it is marked otherwise."""

import enum
from collections.abc import Callable
from typing import Any, TypeVar

from flask import current_app, g, request
from flask_smorest import Blueprint

from okolo.auth.models import Editor, Role
from okolo.auth.tokens import TokenPurpose, find_token_editor
from okolo.errors import ApiError

View = TypeVar("View", bound=Callable[..., Any])


class AccessLevel(enum.Enum):
    PUBLIC = enum.auto()
    EDITOR = enum.auto()
    ADMIN = enum.auto()


def allow_anonymous(view: View) -> View:
    """Open `view` to everyone. Apply it below the route decorator."""
    view.__dict__["access_level"] = AccessLevel.PUBLIC
    documented_view: View = Blueprint.doc(security=[])(view)
    return documented_view


def require_admin(view: View) -> View:
    """Restrict `view` to admins. Apply it below the route decorator."""
    view.__dict__["access_level"] = AccessLevel.ADMIN
    return view


def get_access_level(view: Callable[..., Any]) -> AccessLevel:
    return getattr(view, "access_level", AccessLevel.EDITOR)


def get_current_editor() -> Editor:
    editor: Editor = g.editor
    return editor


def authorize_request() -> None:
    """Raise 401 or 403 unless the request's bearer token grants access to its view."""
    # An unmatched URL goes on to its 404 or 405, and a CORS preflight carries no token.
    if request.endpoint is None or request.method == "OPTIONS":
        return
    access_level = get_access_level(current_app.view_functions[request.endpoint])
    if access_level is AccessLevel.PUBLIC:
        return

    token = request.authorization.token if request.authorization else None
    editor = find_token_editor(token, TokenPurpose.SESSION) if token else None
    if editor is None:
        raise ApiError(401, "unauthorized", "The bearer token is missing, expired or revoked.")
    if access_level is AccessLevel.ADMIN and editor.role is not Role.ADMIN:
        raise ApiError(403, "forbidden", "This route requires the admin role.")
    g.editor = editor
