import hashlib
from datetime import timedelta
from typing import Any

from flask import Response, request
from flask_smorest import Blueprint

from okolo.auth.access import allow_anonymous, get_current_editor
from okolo.auth.accounts import find_editor, normalize_email, set_password, verify_password
from okolo.auth.models import Editor
from okolo.auth.schemas import (
    ChangePasswordInputSchema,
    EditorSchema,
    EmailInputSchema,
    SessionSchema,
    SetPasswordInputSchema,
    SignInInputSchema,
)
from okolo.auth.tasks import MailKind, enqueue_account_mail
from okolo.auth.tokens import TokenPurpose, encode_token, find_token_editor
from okolo.database import get_current_time
from okolo.errors import ApiError, FieldError
from okolo.extensions import limiter
from okolo.inputs import clean_text

SESSION_LIFETIME = timedelta(hours=12)

blueprint = Blueprint("auth", __name__, url_prefix="/auth", description="Sign-in and passwords.")


def _hash_request_email() -> str:
    """Return a rate limit key for the account, without putting its address in Redis or a log."""
    body = request.get_json(silent=True)
    email = str(body.get("email")) if isinstance(body, dict) else ""
    return hashlib.sha256(normalize_email(clean_text(email)).encode()).hexdigest()


def _is_failure(response: Response) -> bool:
    return response.status_code in {401, 422}


@blueprint.post("/sign-in")
@allow_anonymous
@limiter.limit("50 per 15 minutes", deduct_when=_is_failure)
@limiter.limit("10 per 15 minutes", deduct_when=_is_failure, key_func=_hash_request_email)
@blueprint.arguments(SignInInputSchema)
@blueprint.response(200, SessionSchema)
def sign_in(values: dict[str, str]) -> dict[str, Any]:
    """Exchange an e-mail address and a password for a bearer token."""
    editor = find_editor(values["email"])
    is_password_correct = verify_password(editor, values["password"])
    if not (editor and is_password_correct and editor.is_active):
        raise ApiError(401, "invalid_credentials", "The e-mail address or password is wrong.")
    return _create_session(editor)


@blueprint.get("/me")
@blueprint.response(200, EditorSchema)
def get_own_account() -> Editor:
    """Read the signed-in editor."""
    return get_current_editor()


@blueprint.post("/password-reset")
@allow_anonymous
@limiter.limit("20 per hour")
@limiter.limit("5 per hour", key_func=_hash_request_email)
@blueprint.arguments(EmailInputSchema)
@blueprint.response(202)
def request_password_reset(values: dict[str, str]) -> None:
    """Mail a reset link. The answer is the same for an unknown address."""
    enqueue_account_mail(values["email"], MailKind.PASSWORD_RESET)


@blueprint.post("/password")
@allow_anonymous
@blueprint.arguments(SetPasswordInputSchema)
@blueprint.response(200, SessionSchema)
def set_password_from_link(values: dict[str, str]) -> dict[str, Any]:
    """Set a password with the token of an invitation or reset link, and sign in."""
    editor = find_token_editor(values["token"], TokenPurpose.SET_PASSWORD)
    if editor is None:
        raise ApiError(422, "invalid_link", "The link is invalid, expired or already used.")
    set_password(editor, values["password"])
    return _create_session(editor)


@blueprint.put("/password")
@limiter.limit(
    "10 per 15 minutes", deduct_when=_is_failure, key_func=lambda: str(get_current_editor().id)
)
@blueprint.arguments(ChangePasswordInputSchema)
@blueprint.response(200, SessionSchema)
def change_password(values: dict[str, str]) -> dict[str, Any]:
    """Change the signed-in editor's password. Only the returned token stays valid."""
    editor = get_current_editor()
    if not verify_password(editor, values["current_password"]):
        raise FieldError({"currentPassword": ["incorrect"]})
    set_password(editor, values["password"])
    return _create_session(editor)


def _create_session(editor: Editor) -> dict[str, Any]:
    expires_at = get_current_time() + SESSION_LIFETIME
    token = encode_token(editor, TokenPurpose.SESSION, expires_at)
    return {"token": token, "expires_at": expires_at, "editor": editor}
