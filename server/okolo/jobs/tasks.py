from datetime import timedelta

from sqlalchemy import select

from okolo.database import get_current_time
from okolo.extensions import celery, db
from okolo.jobs.models import UNFINISHED_STATUSES, Job
from okolo.jobs.runner import enqueue_job

RECOVERY_INTERVAL = timedelta(seconds=30)


@celery.task
def recover_jobs() -> None:
    """Enqueue unfinished jobs again. One that is still running holds its lock and is skipped."""
    statement = select(Job).where(
        Job.status.in_(UNFINISHED_STATUSES),
        Job.created_at < get_current_time() - RECOVERY_INTERVAL,
    )
    for job in db.session.scalars(statement.order_by(Job.created_at)).all():
        enqueue_job(job)


celery.add_periodic_task(RECOVERY_INTERVAL, recover_jobs.s(), expires=RECOVERY_INTERVAL.seconds)
