"""Signed, expiring tokens for sessions and for the links sent by mail."""

import enum
import uuid
from datetime import datetime

import jwt
from flask import current_app

from okolo.auth.models import Editor
from okolo.extensions import db

ALGORITHM = "HS256"


class TokenPurpose(enum.StrEnum):
    SESSION = "session"
    SET_PASSWORD = "set_password"


def encode_token(editor: Editor, purpose: TokenPurpose, expires_at: datetime) -> str:
    claims = {"sub": str(editor.id), "aud": purpose, "ver": editor.token_version, "exp": expires_at}
    return jwt.encode(claims, _load_key(), ALGORITHM)


def find_token_editor(token: str, purpose: TokenPurpose) -> Editor | None:
    """Return the active editor of `token`, or None if it is invalid, expired or revoked."""
    try:
        claims = jwt.decode(token, _load_key(), [ALGORITHM], audience=purpose)
    except (jwt.InvalidTokenError, UnicodeEncodeError):
        return None
    editor = db.session.get(Editor, uuid.UUID(claims["sub"]))
    if editor is None or not editor.is_active or editor.token_version != claims["ver"]:
        return None
    return editor


def _load_key() -> jwt.Key:
    return jwt.Key.load(current_app.config["SECRET_KEY"], ALGORITHM)
