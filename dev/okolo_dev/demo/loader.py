import uuid

from okolo.auth.models import Role
from okolo.basemap.service import install_base_map
from okolo.content.queries import get_town
from okolo.extensions import db
from okolo.media.photos import store_photo
from okolo.publishing.builder import publish_version
from okolo.publishing.queries import find_latest_version
from okolo_dev.accounts import create_test_accounts
from okolo_dev.demo.news_and_events import add_events, add_news, add_notices
from okolo_dev.demo.places import add_audio_stops, add_places
from okolo_dev.demo.sources import (
    CENTER_LAT,
    CENTER_LON,
    EXTRACT_PATH,
    PICTURE_DIRECTORY,
    read_toml,
)
from okolo_dev.demo.trails import add_trails


def load_demo_town() -> bool:
    """Store and publish the demo town. Return False if it is published or another town exists."""
    if not any(get_town().name.values()):
        store_demo_town()
    is_demo_town = get_town().name == read_toml("content/town.toml")["name"]
    if not is_demo_town or find_latest_version():
        return False
    publish_version(uuid.uuid4())
    return True


def store_demo_town() -> None:
    """Commit the town and its content in one transaction."""
    accounts = create_test_accounts()
    configure_town()
    install_base_map(EXTRACT_PATH)
    places = add_places()
    add_audio_stops(places)
    add_trails(places)
    add_notices(accounts[Role.EDITOR], {"news": add_news(), "event": add_events(places)})
    db.session.commit()


def configure_town() -> None:
    source, town = read_toml("content/town.toml"), get_town()
    town.cover_photo = store_photo(PICTURE_DIRECTORY / "cover.png")
    town.name = source["name"]
    town.time_zone = source["timeZone"]
    town.center_lat, town.center_lon = CENTER_LAT, CENTER_LON
    db.session.flush()
