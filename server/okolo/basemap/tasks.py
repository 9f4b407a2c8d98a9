from functools import partial
from typing import Any

from okolo.basemap.extract import ExtractError
from okolo.basemap.service import install_base_map
from okolo.jobs.models import Job, JobKind
from okolo.jobs.runner import JobError, register_job_handler, report_progress
from okolo.media.assets import download_asset


@register_job_handler(JobKind.BASE_MAP)
def build_base_map(job: Job) -> dict[str, Any]:
    with download_asset(job.parameters["extractName"]) as extract_path:
        try:
            base_map = install_base_map(extract_path, partial(report_progress, job))
        except ExtractError as error:
            raise JobError(error.code, str(error)) from error
    return {"tilePackBytes": base_map.tile_pack.size_bytes}
