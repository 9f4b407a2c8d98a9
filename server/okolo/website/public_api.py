"""The read-only routes under /public/."""

import uuid
from collections.abc import Callable
from dataclasses import replace
from typing import Any

from flask import Response
from flask_smorest import Blueprint
from sqlalchemy import Select

from okolo.auth.access import allow_anonymous
from okolo.content.queries import (
    select_published_events,
    select_published_news,
    select_published_places,
    select_published_trails,
)
from okolo.pagination import Page, select_page
from okolo.website import feeds, schemas
from okolo.website.caching import add_etag
from okolo.website.presenter import Presenter, PublicItem
from okolo.website.queries import get_published_record, select_current_events

TEXT_SCHEMA = {"type": "string"}

blueprint = Blueprint(
    "public",
    __name__,
    url_prefix="/public",
    description="Published content for the town's website. Any origin may read it. Every "
    "response has an ETag, and a matching If-None-Match gets 304.",
)
blueprint.after_request(add_etag)


def _present_page(
    statement: Select[Any], query: dict[str, Any], present_record: Callable[[Any], PublicItem]
) -> Page:
    page = select_page(statement, query["page"], query["page_size"])
    return replace(page, items=[present_record(record) for record in page.items])


@blueprint.get("/places")
@allow_anonymous
@blueprint.arguments(schemas.PublicPlaceQuerySchema, location="query")
@blueprint.response(200, schemas.PublicPlacePageSchema)
def list_places(query: dict[str, Any]) -> Page:
    """List published places."""
    statement = select_published_places()
    if "category" in query:
        statement = statement.filter_by(category_id=query["category"])
    return _present_page(statement, query, Presenter(query["language"]).present_place)


@blueprint.get("/places/<uuid:place_id>")
@allow_anonymous
@blueprint.arguments(schemas.LanguageQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, schemas.PublicPlaceSchema)
def get_place(place_id: uuid.UUID, language: str) -> PublicItem:
    """Return a published place."""
    place = get_published_record(select_published_places(), place_id)
    return Presenter(language).present_place(place)


@blueprint.get("/trails")
@allow_anonymous
@blueprint.arguments(schemas.PublicListQuerySchema, location="query")
@blueprint.response(200, schemas.PublicTrailPageSchema)
def list_trails(query: dict[str, Any]) -> Page:
    """List published trails."""
    presenter = Presenter(query["language"])
    return _present_page(select_published_trails(), query, presenter.present_trail)


@blueprint.get("/trails/<uuid:trail_id>")
@allow_anonymous
@blueprint.arguments(schemas.LanguageQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, schemas.PublicTrailSchema)
def get_trail(trail_id: uuid.UUID, language: str) -> PublicItem:
    """Return a published trail."""
    trail = get_published_record(select_published_trails(), trail_id)
    return Presenter(language).present_trail(trail)


@blueprint.get("/trails/<uuid:trail_id>.gpx")
@allow_anonymous
@blueprint.arguments(schemas.LanguageQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, TEXT_SCHEMA, content_type="application/gpx+xml")
def get_trail_gpx(trail_id: uuid.UUID, language: str) -> Response:
    """Download a published trail as GPX 1.1."""
    trail = get_published_record(select_published_trails(), trail_id)
    return Response(feeds.create_trail_gpx(trail, language), mimetype="application/gpx+xml")


@blueprint.get("/news")
@allow_anonymous
@blueprint.arguments(schemas.PublicListQuerySchema, location="query")
@blueprint.response(200, schemas.PublicNewsPageSchema)
def list_news(query: dict[str, Any]) -> Page:
    """List published news, newest first."""
    presenter = Presenter(query["language"])
    return _present_page(select_published_news(), query, presenter.present_news_item)


@blueprint.get("/news/<uuid:news_item_id>")
@allow_anonymous
@blueprint.arguments(schemas.LanguageQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, schemas.PublicNewsItemSchema)
def get_news_item(news_item_id: uuid.UUID, language: str) -> PublicItem:
    """Return a published news item."""
    news_item = get_published_record(select_published_news(), news_item_id)
    return Presenter(language).present_news_item(news_item)


@blueprint.get("/news.atom")
@allow_anonymous
@blueprint.arguments(schemas.LanguageQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, TEXT_SCHEMA, content_type="application/atom+xml")
def get_news_feed(language: str) -> Response:
    """Return the newest 50 news items as an Atom feed."""
    return Response(feeds.create_news_feed(language), mimetype="application/atom+xml")


@blueprint.get("/events")
@allow_anonymous
@blueprint.arguments(schemas.PublicEventQuerySchema, location="query")
@blueprint.response(200, schemas.PublicEventPageSchema)
def list_events(query: dict[str, Any]) -> Page:
    """List published events by start time."""
    statement = select_published_events() if query["include_ended"] else select_current_events()
    return _present_page(statement, query, Presenter(query["language"]).present_event)


@blueprint.get("/events/<uuid:event_id>")
@allow_anonymous
@blueprint.arguments(schemas.LanguageQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, schemas.PublicEventSchema)
def get_event(event_id: uuid.UUID, language: str) -> PublicItem:
    """Return a published event."""
    event = get_published_record(select_published_events(), event_id)
    return Presenter(language).present_event(event)


@blueprint.get("/events.ics")
@allow_anonymous
@blueprint.arguments(schemas.LanguageQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, TEXT_SCHEMA, content_type="text/calendar")
def get_event_calendar(language: str) -> Response:
    """Return the events, those of the last 90 days included, as an iCalendar feed."""
    return Response(feeds.create_event_calendar(language), mimetype="text/calendar")
