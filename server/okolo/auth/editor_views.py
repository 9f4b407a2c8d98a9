import uuid
from collections.abc import Sequence
from typing import Any

from flask_smorest import Blueprint
from sqlalchemy import select

from okolo.auth import accounts
from okolo.auth.access import require_admin
from okolo.auth.models import Editor
from okolo.auth.schemas import EditorInputSchema, EditorSchema, EditorUpdateInputSchema
from okolo.auth.tasks import MailKind, enqueue_account_mail
from okolo.errors import ApiError
from okolo.extensions import db
from okolo.records import get_record, get_record_for_update

blueprint = Blueprint("editors", __name__, description="Editor accounts. Admins only.")


@blueprint.get("/editors")
@require_admin
@blueprint.response(200, EditorSchema(many=True))
def list_editors() -> Sequence[Editor]:
    """List every account."""
    return db.session.scalars(select(Editor).order_by(Editor.display_name, Editor.id)).all()


@blueprint.post("/editors")
@require_admin
@blueprint.arguments(EditorInputSchema)
@blueprint.response(201, EditorSchema)
def invite_editor(values: dict[str, Any]) -> Editor:
    """Create an account and mail its invitation."""
    editor = accounts.create_editor(**values)
    try:
        enqueue_account_mail(editor.email, MailKind.INVITATION)
    except ApiError:
        # The request fails as a whole, so that repeating it does not find the address taken.
        db.session.delete(editor)
        db.session.commit()
        raise
    return editor


@blueprint.put("/editors/<uuid:id>")
@require_admin
@blueprint.arguments(EditorUpdateInputSchema)
@blueprint.response(200, EditorSchema)
def update_editor(values: dict[str, Any], id: uuid.UUID) -> Editor:
    """Rename, deactivate or reactivate an account, or change its role."""
    editor = get_record_for_update(Editor, id, values.pop("revision"))
    accounts.update_editor(editor, **values)
    return editor


@blueprint.post("/editors/<uuid:id>/invitation")
@require_admin
@blueprint.response(202)
def resend_invitation(id: uuid.UUID) -> None:
    """Mail a new invitation to an active account that has no password yet."""
    editor = get_record(Editor, id)
    if editor.has_password or not editor.is_active:
        raise ApiError(409, "no_open_invitation", f"Editor {id} has no open invitation.")
    enqueue_account_mail(editor.email, MailKind.INVITATION)
