import pytest
from celery.beat import Scheduler

from okolo.extensions import celery


@pytest.mark.parametrize(
    "task_name",
    [
        "okolo.jobs.tasks.recover_jobs",
        "okolo.jobs.tasks.delete_old_jobs",
        "okolo.media.tasks.delete_unused_assets",
        "okolo.weather.tasks.refresh_weather",
    ],
)
def test_beat_runs_the_periodic_task(app, task_name):
    scheduler = Scheduler(celery)
    [entry] = [entry for entry in scheduler.schedule.values() if entry.task == task_name]

    assert scheduler.apply_async(entry).successful()
