"""Routes of the GPX import. Both take the file, so a preview leaves nothing on the server."""

from typing import Any

from flask_smorest import Blueprint
from werkzeug.datastructures import FileStorage

from okolo.errors import FieldError
from okolo.extensions import db
from okolo.inputs import clean_text
from okolo.media.uploads import MEGABYTE, FileInputSchema, limit_request_size
from okolo.trails.gpx import GpxTrack, read_gpx
from okolo.trails.inputs import GpxOptionsSchema
from okolo.trails.models import Trail
from okolo.trails.polyline import Polyline
from okolo.trails.recording import build_track_polyline
from okolo.trails.schemas import EditableTrailSchema, GpxPreviewSchema
from okolo.trails.track_import import find_track_error, import_track, preview_track

MAX_GPX_BYTES = 20 * MEGABYTE

blueprint = Blueprint("trail_gpx", __name__, description="Import of trails from GPX files.")


@blueprint.post("/gpx/preview")
@limit_request_size(MAX_GPX_BYTES)
@blueprint.arguments(FileInputSchema, location="files")
@blueprint.arguments(GpxOptionsSchema, location="form")
@blueprint.response(200, GpxPreviewSchema)
def preview_gpx(files: dict[str, FileStorage], options: dict[str, Any]) -> dict[str, Any]:
    """List the file's tracks and preview `trackIndex`, by default the longest usable one."""
    tracks = read_gpx(files["file"].read())
    errors = [find_track_error(track) for track in tracks]
    track_index = options["track_index"]
    if track_index is None:
        track_index = max(
            range(len(tracks)), key=lambda index: (not errors[index], tracks[index].length_m)
        )
    return {
        "tracks": [
            {
                "name": track.name,
                "kind": track.kind,
                "length_m": round(track.length_m),
                "error_code": error.code if error else None,
            }
            for track, error in zip(tracks, errors, strict=True)
        ],
        "track_index": track_index,
        "preview": preview_track(_build_polyline(tracks, track_index)),
    }


@blueprint.post("/gpx/import")
@limit_request_size(MAX_GPX_BYTES)
@blueprint.arguments(FileInputSchema, location="files")
@blueprint.arguments(GpxOptionsSchema, location="form")
@blueprint.response(201, EditableTrailSchema)
def import_gpx(files: dict[str, FileStorage], options: dict[str, Any]) -> Trail:
    """Create a draft trail. `trackIndex` is required when the file has several tracks."""
    tracks = read_gpx(files["file"].read())
    if options["track_index"] is None and len(tracks) > 1:
        raise FieldError({"trackIndex": ["required"]})
    track_index = options["track_index"] or 0
    polyline = _build_polyline(tracks, track_index)
    trail = import_track(polyline, options["name"] or clean_text(tracks[track_index].name))
    db.session.commit()
    return trail


def _build_polyline(tracks: list[GpxTrack], track_index: int) -> Polyline:
    if track_index >= len(tracks):
        raise FieldError({"trackIndex": ["out_of_range"]})
    if error := find_track_error(tracks[track_index]):
        raise error
    return build_track_polyline(tracks[track_index])
