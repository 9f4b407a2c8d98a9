"""Deletes the assets that nothing refers to."""

from datetime import timedelta

from celery.schedules import crontab
from sqlalchemy import CompoundSelect, delete, func, or_, select, union

from okolo.database import Base, get_current_time
from okolo.extensions import celery, db
from okolo.jobs.models import Job
from okolo.locks import hold_lock
from okolo.media.models import Asset
from okolo.media.storage import get_storage
from okolo.publishing.models import PUBLISH_LOCK, ContentVersion

# Covers an upload whose form is still open, and a phone that resumes an older download.
GRACE_PERIOD = timedelta(days=7)
KEPT_VERSION_COUNT = 3


@celery.task
def delete_unused_assets() -> None:
    # A running build may need an asset that its record has just stopped using.
    with hold_lock(PUBLISH_LOCK):
        # Deleting a photo leaves its thumbnail unreferenced for the next iteration.
        while deleted_names := _delete_unused_rows():
            # The rows stay locked until the commit, so a repeated upload waits and then rewrites.
            for name in deleted_names:
                get_storage().delete_file(name)
            db.session.commit()


def _delete_unused_rows() -> list[str]:
    statement = delete(Asset).where(
        Asset.stored_at < get_current_time() - GRACE_PERIOD,
        Asset.name.not_in(_select_used_names()),
    )
    return list(db.session.scalars(statement.returning(Asset.name)))


def _select_used_names() -> CompoundSelect[str]:
    referring_columns = [
        foreign_key.parent
        for table in Base.metadata.sorted_tables
        for foreign_key in table.foreign_keys
        if foreign_key.column.table is Asset.__table__
    ]
    latest_version = select(func.max(ContentVersion.version)).scalar_subquery()
    # A phone can start to download a version until it is superseded, however old it is by then.
    latest_before_grace_period = (
        select(func.coalesce(func.max(ContentVersion.version), 0))
        .where(ContentVersion.published_at <= get_current_time() - GRACE_PERIOD)
        .scalar_subquery()
    )
    is_recent_version = or_(
        ContentVersion.version > latest_version - KEPT_VERSION_COUNT,
        ContentVersion.version >= latest_before_grace_period,
    )
    return union(
        select(func.unnest(ContentVersion.asset_names)).where(is_recent_version),
        select(func.unnest(Job.asset_names)),
        *(select(column).where(column.is_not(None)) for column in referring_columns),
    )


celery.add_periodic_task(crontab(hour=3, minute=30), delete_unused_assets.s())
