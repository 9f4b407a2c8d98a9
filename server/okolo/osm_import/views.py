from typing import Any

from flask import Response
from flask_smorest import Blueprint
from sqlalchemy import select

from okolo.basemap.service import get_base_map
from okolo.errors import ApiError
from okolo.extensions import db
from okolo.jobs.models import Job, JobKind, JobStatus
from okolo.jobs.runner import start_job
from okolo.jobs.schemas import JobSchema
from okolo.media.assets import download_asset
from okolo.osm_import.records import ImportedRecord, list_imported_records
from okolo.osm_import.schemas import (
    OsmImportedRecordSchema,
    OsmImportInputSchema,
    OsmProposalsSchema,
)

blueprint = Blueprint("osm_import", __name__, description="Import from OpenStreetMap.")


@blueprint.post("/osm-import/proposals")
@blueprint.response(202, JobSchema)
def start_proposals() -> Job:
    """Start finding places and hiking routes in the base map's extract."""
    parameters = _get_extract_parameters()
    return start_job(JobKind.OSM_PROPOSALS, parameters, [parameters["extractName"]])


@blueprint.get("/osm-import/proposals")
@blueprint.response(200, OsmProposalsSchema)
def read_proposals() -> Response:
    """Get the proposals of the current base map, and the elements that were skipped."""
    statement = select(Job.result).filter_by(
        kind=JobKind.OSM_PROPOSALS, status=JobStatus.SUCCEEDED, parameters=_get_extract_parameters()
    )
    result = db.session.scalar(statement.order_by(Job.created_at.desc()).limit(1))
    if result is None:
        raise ApiError(404, "no_proposals", "No job has read the current base map's extract.")
    with download_asset(result["proposalsName"]) as path:
        return Response(path.read_bytes(), mimetype="application/json")


@blueprint.post("/osm-import")
@blueprint.arguments(OsmImportInputSchema)
@blueprint.response(202, JobSchema)
def start_import(body: dict[str, list[str]]) -> Job:
    """Start importing proposals as drafts. Those that the guide already has are skipped."""
    parameters = _get_extract_parameters()
    selection = {"osmIds": body["osm_ids"]}
    return start_job(JobKind.OSM_IMPORT, parameters | selection, [parameters["extractName"]])


@blueprint.get("/osm-import/records")
@blueprint.response(200, OsmImportedRecordSchema(many=True))
def list_records() -> list[ImportedRecord]:
    """List the places and trails that came from an import."""
    return list_imported_records()


def _get_extract_parameters() -> dict[str, Any]:
    base_map = get_base_map()
    return {"extractName": base_map.extract_name, "bounds": base_map.bounds}
