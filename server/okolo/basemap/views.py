from flask import Response, send_from_directory
from flask_smorest import Blueprint
from werkzeug.datastructures import FileStorage

from okolo.auth.access import allow_anonymous, require_admin
from okolo.basemap.extract import MAX_EXTRACT_BYTES, ExtractError, detect_format
from okolo.basemap.glyph_ranges import GLYPH_DIRECTORY
from okolo.basemap.models import BaseMap
from okolo.basemap.schemas import BaseMapSchema
from okolo.basemap.service import get_base_map
from okolo.errors import ApiError
from okolo.jobs.models import Job, JobKind
from okolo.jobs.runner import start_job
from okolo.jobs.schemas import JobSchema
from okolo.media.assets import create_temporary_directory, store_asset
from okolo.media.models import AssetKind
from okolo.media.uploads import FileInputSchema, limit_request_size

GLYPH_MAX_AGE_SEC = 7 * 24 * 60 * 60
GLYPH_MEDIA_TYPE = "application/x-protobuf"

blueprint = Blueprint("basemap", __name__, description="The base map and its glyphs.")


@blueprint.get("/basemap")
@blueprint.response(200, BaseMapSchema)
def read_base_map() -> BaseMap:
    """Get the current base map."""
    return get_base_map()


@blueprint.post("/basemap")
@require_admin
@limit_request_size(MAX_EXTRACT_BYTES)
@blueprint.arguments(FileInputSchema, location="files")
@blueprint.response(202, JobSchema)
def upload_extract(files: dict[str, FileStorage]) -> Job:
    """Start building the base map from an OpenStreetMap extract (PBF, XML or gzipped XML)."""
    with create_temporary_directory() as directory:
        extract_path = directory / "extract.osm"
        files["file"].save(extract_path)
        try:
            detect_format(extract_path)
        except ExtractError as error:
            raise ApiError(422, error.code, str(error)) from error
        extract = store_asset(extract_path, AssetKind.DATA)
    return start_job(JobKind.BASE_MAP, {"extractName": extract.name}, [extract.name])


@blueprint.get("/glyphs/<fontstack>/<code_point_range>.pbf")
@allow_anonymous
@blueprint.response(200, {"type": "string", "format": "binary"}, content_type=GLYPH_MEDIA_TYPE)
def read_glyphs(fontstack: str, code_point_range: str) -> Response:
    """Get one range of a map font, such as `NotoSans-Regular/0-255.pbf`."""
    return send_from_directory(
        GLYPH_DIRECTORY,
        f"{fontstack}/{code_point_range}.pbf",
        mimetype=GLYPH_MEDIA_TYPE,
        max_age=GLYPH_MAX_AGE_SEC,
    )
