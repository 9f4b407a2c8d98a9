"""Queries for versions, and for the part of the trail network that a package holds."""

from sqlalchemy import Select, func, select, union

from okolo.database import Status
from okolo.extensions import db
from okolo.publishing.models import ContentVersion
from okolo.trails.models import Trail, TrailNode, TrailSegment


def select_versions() -> Select[ContentVersion]:
    return select(ContentVersion).order_by(ContentVersion.version.desc())


def find_latest_version() -> ContentVersion | None:
    return db.session.scalar(select_versions().limit(1))


def select_published_trails() -> Select[Trail]:
    return select(Trail).filter_by(status=Status.PUBLISHED).order_by(Trail.id)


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
