"""Runs jobs. A job's state is in its row; the Celery message carries only its id."""

import logging
import uuid
from collections.abc import Callable, Sequence
from typing import Any

from celery.exceptions import SoftTimeLimitExceeded
from kombu.exceptions import OperationalError as BrokerError
from sqlalchemy import update
from sqlalchemy.exc import OperationalError as DatabaseError
from sqlalchemy.orm import Session

from okolo.database import get_current_time
from okolo.errors import ApiError
from okolo.extensions import celery, db
from okolo.jobs.events import emit_job
from okolo.jobs.models import UNFINISHED_STATUSES, Job, JobKind, JobStatus
from okolo.locks import try_lock

MAX_ATTEMPT_COUNT = 3
TIME_LIMIT_SEC = 30 * 60

JobHandler = Callable[[Job], dict[str, Any]]

logger = logging.getLogger(__name__)
_handlers: dict[JobKind, JobHandler] = {}


class JobError(Exception):
    """An expected failure of a job. The console translates `code`."""

    def __init__(self, code: str, message: str) -> None:
        super().__init__(message)
        self.code = code
        self.message = message


def register_job_handler(kind: JobKind) -> Callable[[JobHandler], JobHandler]:
    """Register the function that runs jobs of `kind` and returns their JSON result.

    Its pending writes commit together with the job's success. It must be idempotent, because a
    job whose worker died runs again.
    """

    def register_handler(handler: JobHandler) -> JobHandler:
        _handlers[kind] = handler
        return handler

    return register_handler


def start_job(
    kind: JobKind, parameters: dict[str, Any] | None = None, asset_names: Sequence[str] = ()
) -> Job:
    """Commit the session together with a new job, then enqueue the job."""
    job = Job(kind=kind, parameters=parameters or {}, asset_names=list(asset_names))
    db.session.add(job)
    db.session.commit()
    enqueue_job(job)
    return job


def enqueue_job(job: Job) -> None:
    """Enqueue a committed job. If Redis is down it stays queued, and beat enqueues it later."""
    try:
        run_job.delay(str(job.id))
    except BrokerError as error:
        logger.error("Job %s was not enqueued: %s", job.id, error)
        job.error_code = "queue_unavailable"
        job.error_message = "Redis is unavailable. The job starts when it is back."
        db.session.commit()


def report_progress(job: Job, fraction: float) -> None:
    """Store and emit `fraction` (0 to 1) without committing the handler's transaction."""
    statement = update(Job).filter_by(id=job.id).values(progress=fraction).returning(Job)
    with Session(db.engine, expire_on_commit=False) as session, session.begin():
        updated_job = session.scalars(statement).one()
    emit_job(updated_job)


@celery.task(soft_time_limit=TIME_LIMIT_SEC, time_limit=TIME_LIMIT_SEC + 60)
def run_job(job_id: str) -> None:
    with try_lock(f"job:{job_id}") as is_locked:
        job = db.session.get(Job, uuid.UUID(job_id)) if is_locked else None
        if job is None or job.status not in UNFINISHED_STATUSES:
            return
        if job.attempt_count >= MAX_ATTEMPT_COUNT:
            _fail_job(job, "interrupted", f"All {MAX_ATTEMPT_COUNT} attempts were interrupted.")
            return

        job.status = JobStatus.RUNNING
        job.attempt_count += 1
        job.error_code = job.error_message = None
        _save_job(job)
        _call_handler(job)


def _call_handler(job: Job) -> None:
    job_id = job.id
    try:
        job.result = _handlers[job.kind](job)
        job.status = JobStatus.SUCCEEDED
        job.progress = 1
        job.finished_at = get_current_time()
        db.session.commit()
    except DatabaseError:
        # The row stays `running`, so beat starts another attempt once the database is back.
        raise
    except (JobError, ApiError) as error:
        _fail_job(job, error.code, error.message)
    except SoftTimeLimitExceeded:
        _fail_job(job, "timeout", f"The job exceeded its limit of {TIME_LIMIT_SEC} s.")
    except Exception:
        logger.exception("Job %s failed", job_id)
        _fail_job(job, "internal_error", f"Unexpected error. See the worker log for {job_id}.")
    else:
        emit_job(job)


def _fail_job(job: Job, code: str, message: str) -> None:
    db.session.rollback()
    job.status = JobStatus.FAILED
    job.error_code = code
    job.error_message = message
    job.finished_at = get_current_time()
    _save_job(job)


def _save_job(job: Job) -> None:
    db.session.commit()
    emit_job(job)
