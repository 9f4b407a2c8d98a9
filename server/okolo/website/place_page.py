"""The page that a plaque's QR code opens."""

import uuid
from typing import Any
from urllib.parse import urlsplit
from zoneinfo import ZoneInfo

from babel.dates import format_date, format_interval, format_time
from flask import Response, render_template, request

from okolo.content.contacts import extract_dial_string
from okolo.content.models import Event, Place
from okolo.content.queries import get_town, list_categories, select_published_places
from okolo.extensions import db
from okolo.localized import LANGUAGES, resolve_localized
from okolo.website.labels import LABELS, LANGUAGE_NAMES
from okolo.website.presenter import Presenter
from okolo.website.queries import list_nearby_places, select_current_events
from okolo.website.urls import get_absolute_asset_url

MAX_EVENT_COUNT = 3
NEARBY_PLACE_COUNT = 4
LOCALES = {"pl": "pl_PL", "de": "de_DE", "en": "en_GB", "cs": "cs_CZ"}


def render_place_page(place_id: str) -> Response:
    language = _select_language()
    place = _find_published_place(place_id)
    if place is None:
        return _render_page("not_found.html", 404, language, {})
    return _render_page("place.html", 200, language, _create_place_context(place, language))


def _find_published_place(place_id: str) -> Place | None:
    """Treat a mistyped `place_id` as a missing place, so that a visitor gets a page, not JSON."""
    try:
        parsed_id = uuid.UUID(place_id)
    except ValueError:
        return None
    return db.session.scalar(select_published_places().filter_by(id=parsed_id))


def _select_language() -> str:
    """Return `?lang=`, else the browser's first supported language, else English."""
    browser_languages = [tag[:2].lower() for tag in request.accept_languages.values()]
    candidates = [request.args.get("lang", ""), *browser_languages]
    return next((language for language in candidates if language in LANGUAGES), "en")


def _create_place_context(place: Place, language: str) -> dict[str, Any]:
    presenter = Presenter(language)
    events = db.session.scalars(
        select_current_events().filter_by(place_id=place.id).limit(MAX_EVENT_COUNT)
    )
    return {
        "place": presenter.present_place(place),
        "dial_string": extract_dial_string(place.phone or ""),
        "is_from_osm": place.osm_id is not None,
        "category_names": {
            category.id: presenter.localize_text(category.name) for category in list_categories()
        },
        "events": [
            presenter.present_event(event) | {"period": _format_period(event, language)}
            for event in events
        ],
        "nearby_places": [
            presenter.present_place(item) for item in list_nearby_places(place, NEARBY_PLACE_COUNT)
        ],
    }


def _format_period(event: Event, language: str) -> str:
    """Format the event's start and end in town time, naming the day once if they share it."""
    time_zone, locale = ZoneInfo(get_town().time_zone), LOCALES[language]
    start, end = event.start_at.astimezone(time_zone), event.end_at.astimezone(time_zone)
    if start.date() != end.date():
        return format_interval(start.date(), end.date(), "yMMMd", locale=locale)
    start_time, end_time = (format_time(item, "short", time_zone, locale) for item in (start, end))
    return f"{format_date(start, 'long', locale)}, {start_time}–{end_time}"


def _render_page(template: str, status: int, language: str, context: dict[str, Any]) -> Response:
    html = render_template(
        f"website/{template}",
        language=language,
        language_names=LANGUAGE_NAMES,
        labels=LABELS[language],
        town_name=resolve_localized(get_town().name, language),
        **context,
    )
    headers = {
        "Content-Language": language,
        "Content-Security-Policy": _create_content_security_policy(),
        "Vary": "Accept-Language",
    }
    return Response(html, status, headers)


def _create_content_security_policy() -> str:
    asset_url = urlsplit(get_absolute_asset_url(""))
    asset_origin = f"{asset_url.scheme}://{asset_url.netloc}"
    return (
        "default-src 'none'; style-src 'self'; font-src 'self'; frame-ancestors 'none'; "
        f"img-src {asset_origin}; media-src {asset_origin}"
    )
