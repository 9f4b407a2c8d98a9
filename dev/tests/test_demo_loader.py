import pytest

from okolo.publishing.queries import find_latest_version
from okolo_dev.demo.loader import load_demo_town
from okolo_dev.demo.sources import read_toml
from tests.support.factories import configure_town, create_base_map


@pytest.fixture
def unpublished_demo_town(app):
    """The state after a run that stopped between storing and publishing."""
    configure_town(name=read_toml("content/town.toml")["name"])
    create_base_map()


def test_rerun_publishes_a_stored_demo_town(unpublished_demo_town):
    load_demo_town()

    assert find_latest_version().version == 1


def test_rerun_after_publishing_adds_no_version(unpublished_demo_town):
    load_demo_town()

    load_demo_town()

    assert find_latest_version().version == 1


def test_another_town_is_not_published(publishable_town):
    load_demo_town()

    assert find_latest_version() is None
