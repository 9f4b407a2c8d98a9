import uuid
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from okolo.database import Status, get_current_time
from okolo.extensions import db
from okolo.localized import create_localized
from okolo.push.models import PushNotice
from tests.support.database import is_served_without_statements
from tests.support.factories import (
    create_event,
    create_news_item,
    create_place,
    create_session_token,
)
from tests.support.waiting import wait_until


def create_notice_input(**overrides):
    return {"idempotencyKey": str(uuid.uuid4()), "title": {"pl": "Most zamknięty"}} | overrides


def send_notice(editor_client, **overrides):
    return editor_client.post("/push", json=create_notice_input(**overrides))


def list_titles(client, **query):
    return [
        item["title"]["pl"] for item in client.get("/notices", query_string=query).json["items"]
    ]


def test_notices_are_empty_before_the_first_is_sent(client):
    assert client.get("/notices").json == {"items": [], "latestSequence": 0}


def test_sent_notice_replaces_the_cached_list(client, editor_client):
    client.get("/notices")

    send_notice(editor_client)

    assert list_titles(client) == ["Most zamknięty"]


def test_notices_after_a_sequence_come_newest_first(client, editor_client):
    first = send_notice(editor_client, title={"pl": "A"}).json
    send_notice(editor_client, title={"pl": "B"})
    send_notice(editor_client, title={"pl": "C"})

    assert list_titles(client, after=first["sequence"]) == ["C", "B"]


def test_latest_sequence_is_reported_when_nothing_is_newer(client, editor_client):
    sequence = send_notice(editor_client).json["sequence"]

    assert client.get(f"/notices?after={sequence}").json == {
        "items": [],
        "latestSequence": sequence,
    }


def test_notices_are_limited_to_fifty(client, editor):
    text = create_localized(pl="A")
    db.session.add_all(PushNotice(title=text, body=text, sender=editor) for _ in range(51))
    db.session.commit()

    assert len(list_titles(client)) == 50


def test_repeated_poll_runs_no_statement(client):
    # The notification of the fixture's commit can still empty the cache after the first request.
    assert wait_until(lambda: is_served_without_statements(client, "/notices?after=0"))


@pytest.mark.parametrize("after", ["-1", "abc", "", "None", "99999999999"])
def test_invalid_cursor_is_rejected(client, after):
    client.get("/notices")

    assert client.get(f"/notices?after={after}").status_code == 422


def test_public_notice_does_not_name_its_sender(client, editor_client, editor):
    send_notice(editor_client)

    assert str(editor.id) not in client.get("/notices").text


def test_repeated_request_returns_the_same_notice(editor_client):
    notice_input = create_notice_input()

    first, second = (editor_client.post("/push", json=notice_input) for _ in range(2))

    assert second.json["id"] == first.json["id"]


def test_concurrent_identical_requests_store_one_notice(app, client, editor):
    notice_input, token = create_notice_input(), create_session_token(editor)

    def post_notice(_index):
        with app.app_context():
            headers = {"Authorization": f"Bearer {token}"}
            return app.test_client().post("/push", json=notice_input, headers=headers).status_code

    with ThreadPoolExecutor(4) as executor:
        status_codes = set(executor.map(post_notice, range(4)))

    assert (status_codes, len(list_titles(client))) == ({201}, 1)


def test_reused_key_with_other_text_is_a_conflict(editor_client):
    key = str(uuid.uuid4())
    send_notice(editor_client, idempotencyKey=key)

    response = send_notice(editor_client, idempotencyKey=key, title={"pl": "Most otwarty"})

    assert (response.status_code, response.json["code"]) == (409, "notice_already_sent")


def test_notice_needs_a_polish_title(editor_client):
    response = send_notice(editor_client, title={"pl": " ", "en": "Bridge closed"})

    assert response.json["fields"] == {"title.pl": ["required"]}


@pytest.mark.parametrize(
    ("target_type", "create_target"),
    [("place", create_place), ("event", create_event), ("news", create_news_item)],
)
class TestTarget:
    def test_published_target_is_accepted(self, editor_client, target_type, create_target):
        target_id = str(create_target().id)

        response = send_notice(editor_client, targetType=target_type, targetId=target_id)

        assert response.json["targetId"] == target_id

    def test_draft_target_is_rejected(self, editor_client, target_type, create_target):
        target_id = str(create_target(status=Status.DRAFT).id)

        response = send_notice(editor_client, targetType=target_type, targetId=target_id)

        assert response.json["fields"] == {"targetId": ["target_not_published"]}


def test_scheduled_news_is_rejected_as_a_target(editor_client):
    news_item = create_news_item(published_at=get_current_time() + timedelta(days=1))

    response = send_notice(editor_client, targetType="news", targetId=str(news_item.id))

    assert response.json["fields"] == {"targetId": ["target_not_published"]}


def test_target_type_needs_a_target(editor_client):
    assert send_notice(editor_client, targetType="news").json["fields"] == {
        "targetId": ["required"]
    }


def test_history_names_the_sender(editor_client, editor):
    send_notice(editor_client)

    assert editor_client.get("/push").json["items"][0]["senderName"] == editor.display_name


def test_new_device_starts_after_the_earlier_notices(client, editor_client):
    sequence = send_notice(editor_client).json["sequence"]

    assert client.post("/devices").json["latestSequence"] == sequence


def test_unregistered_device_leaves_the_audience(client, editor_client):
    client.post("/devices")
    token = client.post("/devices").json["token"]

    client.delete("/devices", json={"token": token})

    assert editor_client.get("/push/audience").json == {"deviceCount": 1}


def test_unregistering_an_unknown_token_succeeds(client):
    assert client.delete("/devices", json={"token": "unknown"}).status_code == 204
