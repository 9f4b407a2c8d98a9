"""Queries for versions, and for the news, events and trail network that a package holds."""

from datetime import timedelta

from sqlalchemy import Select, func, select, union

from okolo.content.models import Event, NewsItem
from okolo.content.queries import select_published_events, select_published_news
from okolo.database import Status, get_current_time
from okolo.extensions import db
from okolo.publishing.models import ContentVersion
from okolo.trails.models import Trail, TrailNode, TrailSegment

# These bound the package and the feed, which would otherwise grow every year.
MAX_PACKAGED_NEWS_COUNT = 100
# A phone's planner tells an ended event from a deleted one by its presence.
ENDED_EVENT_RETENTION = timedelta(days=365)


def select_versions() -> Select[ContentVersion]:
    return select(ContentVersion).order_by(ContentVersion.version.desc())


def find_latest_version() -> ContentVersion | None:
    return db.session.scalar(select_versions().limit(1))


def select_packaged_news() -> Select[NewsItem]:
    return select_published_news().limit(MAX_PACKAGED_NEWS_COUNT)


def select_packaged_events() -> Select[Event]:
    earliest_end = get_current_time() - ENDED_EVENT_RETENTION
    return select_published_events().where(Event.end_at >= earliest_end)


def select_published_segments() -> Select[TrailSegment]:
    """Select the segments that a published trail uses."""
    used_ids = select(func.unnest(Trail.segment_ids)).where(Trail.status == Status.PUBLISHED)
    return select(TrailSegment).where(TrailSegment.id.in_(used_ids)).order_by(TrailSegment.id)


def select_published_nodes() -> Select[TrailNode]:
    segments = select_published_segments().order_by(None)
    node_ids = union(
        segments.with_only_columns(TrailSegment.from_node_id),
        segments.with_only_columns(TrailSegment.to_node_id),
    )
    return select(TrailNode).where(TrailNode.id.in_(node_ids)).order_by(TrailNode.id)
