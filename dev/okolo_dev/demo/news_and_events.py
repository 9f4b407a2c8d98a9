"""The demo town's news, events and notices, dated relative to the time of loading."""

from collections.abc import Mapping
from datetime import datetime, time, timedelta
from zoneinfo import ZoneInfo

from okolo.auth.models import Editor
from okolo.content.models import Event, EventCategory, NewsItem, Place
from okolo.content.queries import get_town
from okolo.database import ContentRecord, Status, get_current_time
from okolo.extensions import db
from okolo.media.photos import store_photo
from okolo.push.models import PushNotice, TargetType
from okolo_dev.demo.sources import PICTURE_DIRECTORY, read_toml


def add_news() -> dict[str, NewsItem]:
    news = {
        key: NewsItem(
            status=Status.PUBLISHED,
            title=source["title"],
            lead=source["lead"],
            body=source["body"],
            image=store_photo(PICTURE_DIRECTORY / f"news/{key}.png"),
            published_at=get_current_time() - timedelta(hours=source["hoursAgo"]),
        )
        for key, source in read_toml("content/news.toml").items()
    }
    db.session.add_all(news.values())
    db.session.flush()
    return news


def add_events(places: dict[str, Place]) -> dict[str, Event]:
    events = {
        key: Event(
            status=Status.PUBLISHED,
            title=source["title"],
            body=source["body"],
            category=EventCategory(source["category"]),
            start_at=create_town_time(source["day"], source["start"]),
            end_at=create_town_time(source.get("endDay", source["day"]), source["end"]),
            venue_text=source["venueText"],
            place_id=places[source["place"]].id,
            image=store_photo(PICTURE_DIRECTORY / f"events/{key}.png"),
        )
        for key, source in read_toml("content/events.toml").items()
    }
    db.session.add_all(events.values())
    db.session.flush()
    return events


def add_notices(sender: Editor, targets_by_type: Mapping[str, Mapping[str, ContentRecord]]) -> None:
    for source in read_toml("content/notices.toml")["notices"]:
        notice = PushNotice(
            title=source["title"],
            body=source["body"],
            target_type=TargetType(source["targetType"]),
            target_id=targets_by_type[source["targetType"]][source["target"]].id,
            sent_at=get_current_time() - timedelta(hours=source["hoursAgo"]),
            sender=sender,
        )
        db.session.add(notice)


def create_town_time(day_offset: int, time_of_day: time) -> datetime:
    time_zone = ZoneInfo(get_town().time_zone)
    day = datetime.now(time_zone).date() + timedelta(days=day_offset)
    return datetime.combine(day, time_of_day, time_zone)
