from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from sqlalchemy import update

from okolo.database import Status, get_current_time
from okolo.extensions import db
from okolo.jobs.models import Job, JobKind
from okolo.locks import hold_lock
from okolo.media.models import Asset
from okolo.media.tasks import delete_unused_assets
from okolo.publishing.models import PUBLISH_LOCK, ContentVersion
from tests.support import factories
from tests.support.database import wait_for_blocked_connection
from tests.support.factories import create_photo, create_place, create_recording
from tests.support.publishing import run_publish_job


def age_assets_and_versions():
    last_month = get_current_time() - timedelta(days=30)
    db.session.execute(update(Asset).values(stored_at=last_month))
    db.session.execute(update(ContentVersion).values(published_at=last_month))
    db.session.commit()


def is_served(client, name: str) -> bool:
    return client.get(f"/assets/{name}").status_code == 200


def publish_then_remove_photo(editor_client) -> str:
    factories.configure_town()
    factories.create_base_map()
    place = create_place(photos=[create_photo()])
    photo_name = place.photo_names[0]
    run_publish_job(editor_client)
    place.photos = []
    db.session.commit()
    return photo_name


def test_unused_photo_is_deleted_with_its_thumbnail(client):
    photo = create_photo()
    names = [photo.name, photo.thumbnail_name]
    age_assets_and_versions()

    delete_unused_assets()

    assert not any(is_served(client, name) for name in names)


def test_recent_upload_is_kept(client):
    name = create_photo().name

    delete_unused_assets()

    assert is_served(client, name)


def test_uploading_an_old_file_again_keeps_it(client):
    create_recording(content=b"same bytes")
    age_assets_and_versions()
    name = create_recording(content=b"same bytes").name

    delete_unused_assets()

    assert is_served(client, name)


@pytest.mark.parametrize(
    "create_reference",
    [
        lambda: create_place(photos=[create_photo()], status=Status.DRAFT).photo_names[0],
        lambda: create_place(photos=[create_photo()]).thumbnail_names[0],
        lambda: factories.create_event(image=create_photo()).image_name,
        lambda: factories.create_news_item(image=create_photo()).image_name,
        lambda: factories.configure_town(cover_photo=create_photo()).cover_photo_name,
        lambda: factories.create_base_map().extract_name,
        lambda: factories.create_audio_stop(recordings={"cs": create_recording()}).recording_names[
            "cs"
        ],
    ],
    ids=["draft", "thumbnail", "event", "news", "town", "base_map", "audio_stop"],
)
def test_asset_of_a_record_is_kept(client, create_reference):
    name = create_reference()
    age_assets_and_versions()

    delete_unused_assets()

    assert is_served(client, name)


def test_asset_of_a_job_is_kept(client):
    name = create_photo().name
    db.session.add(Job(kind=JobKind.BASE_MAP, asset_names=[name]))
    age_assets_and_versions()

    delete_unused_assets()

    assert is_served(client, name)


@pytest.mark.parametrize(("later_version_count", "is_kept"), [(2, True), (3, False)])
def test_assets_of_the_last_three_versions_are_kept(editor_client, later_version_count, is_kept):
    name = publish_then_remove_photo(editor_client)
    for _ in range(later_version_count):
        run_publish_job(editor_client)
    age_assets_and_versions()

    delete_unused_assets()

    assert is_served(editor_client, name) is is_kept


def test_assets_of_an_old_version_are_kept_if_it_was_superseded_recently(editor_client):
    name = publish_then_remove_photo(editor_client)
    age_assets_and_versions()
    for _ in range(3):
        run_publish_job(editor_client)

    delete_unused_assets()

    assert is_served(editor_client, name)


def test_collection_waits_for_a_running_build(client):
    name = create_photo().name
    age_assets_and_versions()

    with ThreadPoolExecutor() as executor, hold_lock(PUBLISH_LOCK):
        executor.submit(delete_unused_assets)
        wait_for_blocked_connection()

        assert is_served(client, name)
