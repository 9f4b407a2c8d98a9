from datetime import timedelta

from celery.schedules import crontab, schedule
from sqlalchemy import delete, select

from okolo.database import get_current_time
from okolo.extensions import celery, db
from okolo.jobs.models import UNFINISHED_STATUSES, Job
from okolo.jobs.runner import enqueue_job

RECOVERY_INTERVAL = timedelta(seconds=30)
RETENTION_PERIOD = timedelta(days=30)


@celery.task
def recover_jobs() -> None:
    """Enqueue unfinished jobs again. One that is still running holds its lock and is skipped."""
    statement = select(Job).where(
        Job.status.in_(UNFINISHED_STATUSES),
        Job.created_at < get_current_time() - RECOVERY_INTERVAL,
    )
    for job in db.session.scalars(statement.order_by(Job.created_at)).all():
        enqueue_job(job)


@celery.task
def delete_old_jobs() -> None:
    db.session.execute(delete(Job).where(Job.finished_at < get_current_time() - RETENTION_PERIOD))
    db.session.commit()


celery.add_periodic_task(crontab(hour=3, minute=0), delete_old_jobs.s())
celery.add_periodic_task(
    schedule(RECOVERY_INTERVAL), recover_jobs.s(), expires=RECOVERY_INTERVAL.seconds
)
