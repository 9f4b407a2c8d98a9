"""Account rules: passwords, roles and the last admin."""

import secrets
from functools import cache

from argon2 import PasswordHasher
from argon2.exceptions import InvalidHashError, VerificationError
from sqlalchemy import select

from okolo.auth.models import Editor, Role
from okolo.errors import ApiError, FieldError
from okolo.extensions import db
from okolo.inputs import remove_invisible_characters
from okolo.locks import lock_transaction

password_hasher = PasswordHasher()


def normalize_email(email: str) -> str:
    return remove_invisible_characters(email).strip().lower()


def find_editor(email: str) -> Editor | None:
    return db.session.scalar(select(Editor).filter_by(email=normalize_email(email)))


def create_editor(
    *, email: str, display_name: str, role: Role, password: str | None = None
) -> Editor:
    """Commit a new account. Without `password` it cannot sign in until it sets one."""
    if find_editor(email):
        raise FieldError({"email": ["taken"]})
    editor = Editor(
        email=normalize_email(email),
        display_name=display_name,
        role=role,
        password_hash=password_hasher.hash(password) if password else None,
    )
    db.session.add(editor)
    db.session.commit()
    return editor


def verify_password(editor: Editor | None, password: str) -> bool:
    """Take the same time whether or not `editor` exists and has a password."""
    password_hash = editor.password_hash if editor else None
    try:
        return password_hasher.verify(password_hash or _get_random_hash(), password)
    except (VerificationError, InvalidHashError):
        return False


def set_password(editor: Editor, password: str) -> None:
    """Commit the new password and revoke the editor's tokens and links."""
    editor.password_hash = password_hasher.hash(password)
    editor.token_version += 1
    db.session.commit()


def update_editor(editor: Editor, *, display_name: str, role: Role, is_active: bool) -> None:
    # Without the lock, two admins could demote each other at the same moment.
    lock_transaction("admins")
    if not (role is Role.ADMIN and is_active) and _is_last_admin(editor):
        raise ApiError(409, "last_admin", "At least one active admin must remain.")
    if editor.is_active and not is_active:
        editor.token_version += 1
    editor.display_name = display_name
    editor.role = role
    editor.is_active = is_active
    db.session.commit()


def _is_last_admin(editor: Editor) -> bool:
    # An admin who has not accepted the invitation cannot sign in, and so does not count.
    statement = select(Editor.id).where(
        Editor.role == Role.ADMIN, Editor.is_active, Editor.password_hash.is_not(None)
    )
    return list(db.session.scalars(statement)) == [editor.id]


@cache
def _get_random_hash() -> str:
    return password_hasher.hash(secrets.token_hex())
