from datetime import timedelta

import pytest
from sqlalchemy import func, select

from okolo.content.models import NewsItem
from okolo.database import get_current_time
from okolo.extensions import db
from okolo.jobs import runner
from okolo.jobs.models import Job, JobKind, JobStatus
from okolo.jobs.runner import JobError, report_progress, start_job
from okolo.jobs.tasks import delete_old_jobs, recover_jobs
from okolo.locks import hold_lock
from tests.support.factories import save_record


@pytest.fixture
def run_handler(app, monkeypatch):
    """Return a function that runs a job with the given handler and returns its row."""

    def run_with_handler(handler) -> Job:
        monkeypatch.setitem(runner._handlers, JobKind.PUBLISH, handler)
        job = start_job(JobKind.PUBLISH, {"count": 3})
        db.session.refresh(job)
        return job

    return run_with_handler


def create_job(**overrides) -> Job:
    defaults = {"kind": JobKind.PUBLISH, "created_at": get_current_time() - timedelta(minutes=5)}
    return save_record(Job(), defaults, overrides)


def test_successful_job_stores_its_result(run_handler):
    job = run_handler(lambda job: {"double": job.parameters["count"] * 2})

    assert (job.status, job.progress, job.result) == (JobStatus.SUCCEEDED, 1, {"double": 6})


def test_expected_failure_keeps_its_code(run_handler):
    def refuse_input(_job):
        raise JobError("extract_empty", "The extract is empty.")

    job = run_handler(refuse_input)

    assert (job.status, job.error_code) == (JobStatus.FAILED, "extract_empty")


def test_unexpected_failure_is_an_internal_error(run_handler):
    assert run_handler(lambda _job: 1 / 0).error_code == "internal_error"


def test_failed_job_leaves_no_write_even_after_reporting_progress(run_handler):
    def write_then_fail(job):
        db.session.add(NewsItem())
        db.session.flush()
        report_progress(job, 0.5)
        raise JobError("failed", "Failed.")

    job = run_handler(write_then_fail)

    assert (job.progress, db.session.scalar(select(func.count(NewsItem.id)))) == (0.5, 0)


def test_recovery_runs_a_job_whose_worker_died(publishable_town):
    job = create_job(status=JobStatus.RUNNING, attempt_count=1)

    recover_jobs()

    assert job.status is JobStatus.SUCCEEDED


def test_recovery_skips_a_running_job(app):
    job = create_job(status=JobStatus.RUNNING, attempt_count=1)

    with hold_lock(f"job:{job.id}"):
        recover_jobs()

    db.session.refresh(job)
    assert (job.status, job.attempt_count) == (JobStatus.RUNNING, 1)


def test_job_fails_after_three_interrupted_attempts(app):
    job = create_job(status=JobStatus.RUNNING, attempt_count=3)

    recover_jobs()

    assert (job.status, job.error_code) == (JobStatus.FAILED, "interrupted")


def test_jobs_are_listed_by_kind(editor_client):
    create_job()
    create_job(kind=JobKind.BASE_MAP)

    assert [job["kind"] for job in editor_client.get("/jobs?kind=base_map").json] == ["base_map"]


def test_jobs_that_finished_over_30_days_ago_are_deleted(app):
    create_job(finished_at=get_current_time() - timedelta(days=31))
    recent_job = create_job(finished_at=get_current_time() - timedelta(days=29))

    delete_old_jobs()

    assert db.session.scalars(select(Job)).all() == [recent_job]
