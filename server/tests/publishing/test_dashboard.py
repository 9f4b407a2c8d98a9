from okolo.database import Status
from tests.support.factories import create_audio_stop, create_event, create_place
from tests.support.publishing import run_publish_job

TRANSLATED_NAME = {"pl": "Ratusz", "de": "Rathaus", "en": "Town Hall", "cs": "Radnice"}


def get_dashboard(client):
    return client.get("/dashboard").json


def test_empty_installation_has_no_step_done(editor_client):
    assert not any(get_dashboard(editor_client)["setup"].values())


def test_published_town_has_every_step_done(editor_client, publishable_town):
    create_place()
    run_publish_job(editor_client)

    assert all(get_dashboard(editor_client)["setup"].values())


def test_counts_are_split_by_status(editor_client):
    create_audio_stop()
    create_audio_stop(status=Status.DRAFT)

    counts = get_dashboard(editor_client)["counts"]["audio_stop"]

    assert counts == {"total": 2, "published": 1, "draft": 1}


def test_drafts_of_all_types_are_listed_last_edited_first(editor_client):
    create_place(status=Status.DRAFT)
    create_event(status=Status.DRAFT)
    create_place()

    assert [draft["type"] for draft in get_dashboard(editor_client)["drafts"]] == ["event", "place"]


def test_changes_since_the_latest_version_are_counted(editor_client, publishable_town):
    run_publish_job(editor_client)
    create_place()

    assert get_dashboard(editor_client)["unpublishedChangeCount"] == 1


def test_untranslated_description_is_a_missing_translation(editor_client):
    create_place(name=TRANSLATED_NAME, description={"pl": "Opis", "en": "Description"})

    [item] = get_dashboard(editor_client)["missingTranslations"]

    assert item["missingLanguages"] == ["de", "cs"]


def test_text_that_is_empty_in_polish_needs_no_translation(editor_client):
    create_place(name=TRANSLATED_NAME)

    assert get_dashboard(editor_client)["missingTranslations"] == []
