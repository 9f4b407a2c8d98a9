"""Queries that define what the public can see."""

import uuid

from sqlalchemy import Select, select

from okolo.content.models import TOWN_ID, AudioStop, Category, Event, NewsItem, Place, Town
from okolo.database import Status, get_current_time
from okolo.extensions import db
from okolo.trails.models import Trail


def get_town() -> Town:
    return db.session.get_one(Town, TOWN_ID)


def list_categories() -> list[Category]:
    return list(db.session.scalars(select(Category).order_by(Category.sort_order)))


def select_published_places() -> Select[Place]:
    return select(Place).filter_by(status=Status.PUBLISHED).order_by(Place.id)


def get_published_place_ids() -> set[uuid.UUID]:
    return set(db.session.scalars(select_published_places().with_only_columns(Place.id)))


def select_published_audio_stops() -> Select[AudioStop]:
    return select(AudioStop).filter_by(status=Status.PUBLISHED).order_by(AudioStop.id)


def select_published_trails() -> Select[Trail]:
    return select(Trail).filter_by(status=Status.PUBLISHED).order_by(Trail.id)


def select_published_news() -> Select[NewsItem]:
    """Select news whose publication time has passed, newest first."""
    return (
        select(NewsItem)
        .where(NewsItem.status == Status.PUBLISHED, NewsItem.published_at <= get_current_time())
        .order_by(NewsItem.published_at.desc(), NewsItem.id)
    )


def select_published_events() -> Select[Event]:
    """Select published events, ended ones included, by start time."""
    return select(Event).filter_by(status=Status.PUBLISHED).order_by(Event.start_at, Event.id)
