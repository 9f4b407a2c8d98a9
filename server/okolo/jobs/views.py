import uuid
from collections.abc import Sequence

from flask_smorest import Blueprint
from sqlalchemy import select

from okolo.extensions import db
from okolo.jobs.models import Job, JobKind
from okolo.jobs.schemas import JobQuerySchema, JobSchema
from okolo.records import get_record

LISTED_JOB_COUNT = 20

blueprint = Blueprint("jobs", __name__, description="Status of background jobs.")


@blueprint.get("/jobs")
@blueprint.arguments(JobQuerySchema, location="query")
@blueprint.response(200, JobSchema(many=True))
def list_jobs(query: dict[str, JobKind]) -> Sequence[Job]:
    """List the latest jobs, newest first."""
    statement = select(Job).filter_by(**query).order_by(Job.created_at.desc())
    return db.session.scalars(statement.limit(LISTED_JOB_COUNT)).all()


@blueprint.get("/jobs/<uuid:id>")
@blueprint.response(200, JobSchema)
def get_job(id: uuid.UUID) -> Job:
    """Read a job. The Socket.IO event `job` carries the same object."""
    return get_record(Job, id)
