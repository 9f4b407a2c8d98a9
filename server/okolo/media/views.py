import re

from flask import Response, request
from flask_smorest import Blueprint
from werkzeug.datastructures import FileStorage
from werkzeug.exceptions import NotFound

from okolo.auth.access import allow_anonymous
from okolo.media.assets import create_temporary_directory
from okolo.media.audio import MAX_AUDIO_BYTES, store_audio
from okolo.media.models import Asset
from okolo.media.photos import MAX_PHOTO_BYTES, is_photo, store_photo
from okolo.media.schemas import MediaQuerySchema, MediaSchema
from okolo.media.storage import CACHE_CONTROL, get_storage
from okolo.media.uploads import FileInputSchema
from okolo.schemas import BINARY_OPENAPI

ASSET_NAME_PATTERN = re.compile(r"[0-9a-f]{64}\.[a-z0-9]{1,16}")

blueprint = Blueprint("media", __name__, description="Uploads and stored files.")


@blueprint.before_request
def set_upload_limit() -> None:
    is_photo_upload = request.args.get("kind") == "photo"
    request.max_content_length = MAX_PHOTO_BYTES if is_photo_upload else MAX_AUDIO_BYTES


@blueprint.post("/media")
@blueprint.arguments(MediaQuerySchema, location="query")
@blueprint.arguments(FileInputSchema, location="files")
@blueprint.response(201, MediaSchema)
def upload_media(query: dict[str, str], files: dict[str, FileStorage]) -> Asset:
    """Encode and store a photo or a recording. Records refer to it by the returned URL."""
    with create_temporary_directory() as directory:
        path = directory / "upload"
        files["file"].save(path)
        kind = query.get("kind") or ("photo" if is_photo(path) else "audio")
        return store_photo(path) if kind == "photo" else store_audio(path)


@blueprint.get("/assets/<name>")
@allow_anonymous
@blueprint.response(200, BINARY_OPENAPI, content_type="*/*")
def get_asset(name: str) -> Response:
    """Download an immutable file. Supports Range and If-None-Match."""
    if not ASSET_NAME_PATTERN.fullmatch(name):
        raise NotFound
    response = get_storage().create_response(name)
    response.headers["Cache-Control"] = CACHE_CONTROL
    return response
