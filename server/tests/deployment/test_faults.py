from collections.abc import Iterator
from contextlib import contextmanager

import pytest
from sqlalchemy import text, update

from okolo.extensions import celery, db
from okolo.jobs.models import Job
from okolo.jobs.tasks import RECOVERY_INTERVAL, recover_jobs
from tests.support.accounts import EMAIL, PASSWORD, create_account
from tests.support.database import wait_for_blocked_connection
from tests.support.factories import create_news_item
from tests.support.publishing import wait_for_job
from tests.support.waiting import wait_until

pytestmark = pytest.mark.filterwarnings("ignore::celery.exceptions.AlwaysEagerIgnored")


@pytest.fixture
def first_version(console, publishable_town):
    wait_for_job(console, console.post("/publish").json()["id"])


@contextmanager
def pause_publishing_before_commit(console) -> Iterator[str]:
    """Yield the id of a publish job that has stored its package but not yet its version."""
    with db.engine.begin() as connection:
        connection.execute(text("LOCK TABLE content_version IN SHARE MODE"))
        job_id = console.post("/publish").json()["id"]
        wait_for_blocked_connection()
        yield job_id


def trigger_recovery():
    """Do what beat does once RECOVERY_INTERVAL has passed."""
    db.session.execute(update(Job).values(created_at=Job.created_at - RECOVERY_INTERVAL))
    db.session.commit()
    celery.send_task(recover_jobs.name)


def list_versions(console):
    return [version["version"] for version in console.get("/versions").json()["items"]]


def test_killed_worker_leaves_the_last_version_until_recovery(deployment, console, first_version):
    with pause_publishing_before_commit(console) as job_id:
        deployment.worker.kill()
    deployment.worker.start()
    assert list_versions(console) == [1]

    trigger_recovery()

    assert wait_for_job(console, job_id)["status"] == "succeeded"
    assert list_versions(console) == [2, 1]


def test_publish_is_recovered_after_a_database_restart(deployment, console, first_version):
    with pause_publishing_before_commit(console) as job_id:
        deployment.database_proxy.start_outage()
    deployment.database_proxy.end_outage()
    assert list_versions(console) == [1]

    trigger_recovery()

    assert wait_for_job(console, job_id)["status"] == "succeeded"
    assert list_versions(console) == [2, 1]


@pytest.mark.parametrize("path", ["/ready", "/feed", "/dashboard"])
def test_database_outage_is_a_503_with_its_code(deployment, console, path):
    deployment.database_proxy.start_outage()

    response = console.get(path)

    assert (response.status_code, response.json()["code"]) == (503, "database_unavailable")


def test_feed_shows_an_edit_that_it_missed_during_a_database_outage(deployment, phone):
    phone.get("/feed")
    deployment.database_proxy.start_outage()
    create_news_item()
    deployment.database_proxy.end_outage()

    assert len(phone.get("/feed").json()["news"]) == 1


def test_phone_downloads_while_redis_is_down(deployment, phone, first_version):
    deployment.redis_proxy.start_outage()

    version = phone.get("/content/latest").json()

    paths = [version["packageUrl"], version["tilePackUrl"], "/feed", "/notices", "/ready"]
    assert [phone.get(path).status_code for path in paths] == [200] * len(paths)


def test_editor_signs_in_while_redis_is_down(deployment, phone):
    create_account()
    deployment.redis_proxy.start_outage()

    assert phone.post("/auth/sign-in", json={"email": EMAIL, "password": PASSWORD}).is_success


def test_invitation_creates_no_account_while_redis_is_down(deployment, console):
    deployment.redis_proxy.start_outage()

    response = console.post("/editors", json={"email": EMAIL, "displayName": "Anna"})

    assert response.json()["code"] == "queue_unavailable"
    assert EMAIL not in console.get("/editors").text


def test_publish_stays_queued_while_redis_is_down(deployment, console, publishable_town):
    deployment.redis_proxy.start_outage()

    job = console.post("/publish").json()

    assert (job["status"], job["errorCode"]) == ("queued", "queue_unavailable")


def test_queued_publish_runs_after_a_redis_outage(deployment, console, publishable_town):
    deployment.redis_proxy.start_outage()
    job = console.post("/publish").json()

    deployment.redis_proxy.end_outage()
    trigger_recovery()

    assert wait_for_job(console, job["id"])["errorCode"] is None


def test_logs_hold_no_address_password_or_token(deployment, console, phone):
    create_account()
    for _ in range(11):
        phone.post("/auth/sign-in", json={"email": EMAIL, "password": "mistyped password"})
    phone.post("/auth/password-reset", json={"email": EMAIL})
    wait_until(lambda: "MailDeliveryError" in deployment.worker.log_path.read_text())

    logs = deployment.api.log_path.read_text() + deployment.worker.log_path.read_text()

    assert [secret for secret in (EMAIL, "mistyped", "Bearer", "eyJ") if secret in logs] == []
