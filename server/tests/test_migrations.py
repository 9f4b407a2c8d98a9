import pytest
from flask_migrate import check, downgrade, upgrade
from sqlalchemy import inspect

from okolo.extensions import db
from tests.support import factories
from tests.support.publishing import publish_package


@pytest.fixture(autouse=True)
def populated_database(editor_client, publishable_town):
    place = factories.create_place(photos=[factories.create_photo()])
    factories.create_audio_stop(recordings={"pl": factories.create_recording()}, place_id=place.id)
    factories.create_event(place_id=place.id)
    factories.create_news_item()
    factories.create_trail(place_ids=[place.id])
    publish_package(editor_client)
    db.session.close()
    yield
    db.session.close()
    upgrade()
    # Pooled connections hold statements that were prepared for the dropped tables.
    db.engine.dispose()


def test_migrations_match_the_models():
    check()


def test_content_survives_a_downgrade_to_the_first_revision(editor_client):
    places = editor_client.get("/places").json

    downgrade(revision="0001")
    upgrade()

    assert editor_client.get("/places").json == places


def test_full_downgrade_leaves_no_table():
    downgrade(revision="base")

    assert inspect(db.engine).get_table_names() == ["alembic_version"]
