from functools import partial
from typing import Any

from okolo.jobs.models import Job, JobKind
from okolo.jobs.runner import register_job_handler, report_progress
from okolo.publishing.builder import publish_version


@register_job_handler(JobKind.PUBLISH)
def publish_package(job: Job) -> dict[str, Any]:
    version = publish_version(job.id, partial(report_progress, job))
    return {"version": version.version, "sizeBytes": version.size_bytes}
