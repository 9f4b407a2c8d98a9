import pytest
import socketio

from okolo.extensions import db
from tests.support.factories import create_editor, create_session_token
from tests.support.publishing import wait_for_job
from tests.support.waiting import TIMEOUT_SEC, wait_until


@pytest.fixture
def subscribe_to_jobs(deployment):
    """Return a function that connects with a token and returns the list of received jobs."""
    clients = []

    def connect_client(token):
        jobs = []
        client = socketio.Client(reconnection=False)
        clients.append(client)
        client.on("job", jobs.append)
        client.connect(
            deployment.url, auth={"token": token}, transports="websocket", wait_timeout=TIMEOUT_SEC
        )
        return jobs

    yield connect_client
    for client in clients:
        client.disconnect()


def publish_until_received(console, jobs):
    """Repeat the job, since the API may still be subscribing to Redis when the first one runs."""

    def publish_and_check():
        wait_for_job(console, console.post("/publish").json()["id"])
        return any(job["finishedAt"] for job in jobs)

    wait_until(publish_and_check)


def test_console_receives_the_result_of_a_job(subscribe_to_jobs, console, editor, publishable_town):
    jobs = subscribe_to_jobs(create_session_token(editor))

    publish_until_received(console, jobs)

    assert "succeeded" in [job["status"] for job in jobs]


@pytest.mark.parametrize("token", [None, "invalid"])
def test_socket_without_a_valid_token_is_refused(subscribe_to_jobs, token):
    with pytest.raises(socketio.exceptions.ConnectionError):
        subscribe_to_jobs(token)


def test_socket_of_a_revoked_token_receives_nothing_more(subscribe_to_jobs, console, editor):
    revoked_jobs = subscribe_to_jobs(create_session_token(editor))
    other_jobs = subscribe_to_jobs(create_session_token(create_editor()))
    editor.token_version += 1
    db.session.commit()

    publish_until_received(console, other_jobs)

    assert revoked_jobs == []
