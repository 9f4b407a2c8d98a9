from typing import Any

from flask import Response
from flask_smorest import Blueprint

from okolo.auth.access import allow_anonymous
from okolo.errors import ApiError
from okolo.inputs import PageQuerySchema
from okolo.jobs.models import Job, JobKind
from okolo.jobs.runner import start_job
from okolo.jobs.schemas import JobSchema
from okolo.pagination import Page, select_page
from okolo.publishing import drafts, editor_schemas
from okolo.publishing.changes import list_changes
from okolo.publishing.dashboard import read_dashboard
from okolo.publishing.payloads import Payload, read_feed
from okolo.publishing.queries import find_latest_version, select_versions
from okolo.publishing.schemas import ContentVersionSchema, FeedSchema
from okolo.response_cache import serve_cached_json

blueprint = Blueprint("publishing", __name__, description="Packages, versions and the feed.")


@blueprint.get("/content/latest")
@allow_anonymous
@blueprint.response(200, ContentVersionSchema)
@blueprint.alt_response(304, "NOT_MODIFIED")
def get_latest_version() -> Response:
    """Read the latest version. Before the first publish the answer is 404 `nothing_published`."""
    return serve_cached_json(_read_latest_version)


@blueprint.get("/feed")
@allow_anonymous
@blueprint.response(200, FeedSchema)
@blueprint.alt_response(304, "NOT_MODIFIED")
def get_feed() -> Response:
    """Read the news and events that a package would hold now."""
    return serve_cached_json(read_feed, etag_ignores={"generatedAt"})


@blueprint.post("/publish")
@blueprint.response(202, JobSchema)
def start_publishing() -> Job:
    """Start the job that builds the next version."""
    return start_job(JobKind.PUBLISH)


@blueprint.get("/publish/changes")
@blueprint.response(200, editor_schemas.ContentChangeListSchema)
def get_changes() -> dict[str, Any]:
    """List what the next version would add, change and remove."""
    latest_version = find_latest_version()
    return {
        "since_version": latest_version.version if latest_version else None,
        "items": list_changes(latest_version),
    }


@blueprint.get("/versions")
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, editor_schemas.ContentVersionPageSchema)
def list_versions(query: dict[str, int]) -> Page:
    """List the published versions, newest first."""
    return select_page(select_versions(), **query)


@blueprint.post("/drafts/publish")
@blueprint.arguments(editor_schemas.DraftsInputSchema)
@blueprint.response(200, editor_schemas.PublishedDraftsSchema)
def publish_drafts(values: dict[str, Any]) -> dict[str, Any]:
    """Set many drafts to published. They reach phones with the next version."""
    return drafts.publish_drafts(values["items"])


@blueprint.get("/dashboard")
@blueprint.response(200, editor_schemas.DashboardSchema)
def get_dashboard() -> dict[str, Any]:
    """Read counts, set-up steps, and the last edited drafts and untranslated items."""
    return read_dashboard()


def _read_latest_version() -> Payload:
    latest_version = find_latest_version()
    if latest_version is None:
        raise ApiError(404, "nothing_published", "No version has been published.")
    payload: Payload = ContentVersionSchema().dump(latest_version)
    return payload
