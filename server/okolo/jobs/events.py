"""Sends job status to signed-in consoles over Socket.IO."""

from flask_socketio import join_room
from sqlalchemy import select

from okolo.auth.models import Editor
from okolo.auth.tokens import TokenPurpose, find_token_editor
from okolo.extensions import db, socketio
from okolo.jobs.models import Job
from okolo.jobs.schemas import JobSchema


@socketio.on("connect")
def authenticate_socket(auth: object = None) -> bool:
    token = auth.get("token") if isinstance(auth, dict) else None
    editor = find_token_editor(token, TokenPurpose.SESSION) if isinstance(token, str) else None
    if editor is None:
        return False
    join_room(_get_room_name(editor))
    return True


def emit_job(job: Job) -> None:
    editors = db.session.scalars(select(Editor).filter_by(is_active=True))
    if room_names := [_get_room_name(editor) for editor in editors]:
        socketio.emit("job", JobSchema().dump(job), to=room_names)


def _get_room_name(editor: Editor) -> str:
    # With the token version in the name, a socket whose token was revoked receives nothing more.
    return f"{editor.id}:{editor.token_version}"
