"""Both jobs read the extract named in `job.parameters`, so they derive the same proposals."""

from functools import partial
from typing import Any

from okolo.basemap.bounding_box import BoundingBox
from okolo.jobs.models import Job, JobKind
from okolo.jobs.runner import register_job_handler, report_progress
from okolo.media.assets import create_temporary_directory, download_asset, store_asset
from okolo.media.models import AssetKind
from okolo.osm_import.elements import Elements, read_elements
from okolo.osm_import.importer import import_selection
from okolo.osm_import.place_proposals import propose_places
from okolo.osm_import.proposals import Proposals
from okolo.osm_import.schemas import OsmProposalsSchema
from okolo.osm_import.trail_proposals import propose_trails

READING_PROGRESS = 0.6


@register_job_handler(JobKind.OSM_PROPOSALS)
def store_proposals(job: Job) -> dict[str, Any]:
    elements, bounds = _read_job_extract(job)
    report_progress(job, READING_PROGRESS)
    places, skipped_places = propose_places(elements.points)
    trails, skipped_trails = propose_trails(elements.routes, bounds)
    proposals = Proposals(places, trails, skipped_trails + skipped_places)
    with create_temporary_directory() as directory:
        path = directory / "proposals.json"
        path.write_text(OsmProposalsSchema().dumps(proposals), encoding="utf-8")
        asset = store_asset(path, AssetKind.DATA)
    job.asset_names = [*job.asset_names, asset.name]
    return {"proposalsName": asset.name}


@register_job_handler(JobKind.OSM_IMPORT)
def import_proposals(job: Job) -> dict[str, Any]:
    elements, bounds = _read_job_extract(job)
    osm_ids = set(job.parameters["osmIds"])
    counts = import_selection(elements, bounds, osm_ids, partial(report_progress, job))
    return {
        "placeCount": counts.place_count,
        "trailCount": counts.trail_count,
        "skippedCount": len(osm_ids) - counts.place_count - counts.trail_count,
    }


def _read_job_extract(job: Job) -> tuple[Elements, BoundingBox]:
    bounds = BoundingBox(**job.parameters["bounds"])
    with download_asset(job.parameters["extractName"]) as extract_path:
        return read_elements(extract_path, bounds), bounds
