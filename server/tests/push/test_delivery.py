import uuid

import pytest

from tests.support.http_server import get_stopped_server_url, run_scripted_server


@pytest.fixture
def webhook(app, monkeypatch):
    with run_scripted_server() as server:
        monkeypatch.setitem(app.config, "PUSH_GATEWAY", "webhook")
        monkeypatch.setitem(app.config, "PUSH_WEBHOOK_URL", server.url)
        yield server


@pytest.fixture
def notice_input():
    return {"idempotencyKey": str(uuid.uuid4()), "title": {"pl": "Most zamknięty"}}


def get_delivery_job(editor_client):
    return editor_client.get("/push").json["items"][0]["deliveryJob"]


def test_polling_delivery_reports_the_device_count(client, editor_client, notice_input):
    client.post("/devices")

    editor_client.post("/push", json=notice_input)

    assert get_delivery_job(editor_client)["result"] == {"deviceCount": 1}


def test_webhook_receives_the_notice_that_phones_see(client, editor_client, webhook, notice_input):
    editor_client.post("/push", json=notice_input)

    assert [request.json for request in webhook.requests] == client.get("/notices").json["items"]


def test_repeated_send_calls_the_webhook_once(editor_client, webhook, notice_input):
    editor_client.post("/push", json=notice_input)
    editor_client.post("/push", json=notice_input)

    assert len(webhook.requests) == 1


def test_rejection_by_the_webhook_fails_the_delivery(editor_client, webhook, notice_input):
    webhook.status = 500

    editor_client.post("/push", json=notice_input)

    assert get_delivery_job(editor_client)["errorCode"] == "webhook_rejected"


@pytest.mark.usefixtures("webhook")
def test_unreachable_webhook_fails_the_delivery(app, editor_client, notice_input, monkeypatch):
    monkeypatch.setitem(app.config, "PUSH_WEBHOOK_URL", get_stopped_server_url())

    editor_client.post("/push", json=notice_input)

    assert get_delivery_job(editor_client)["errorCode"] == "webhook_unreachable"


def test_phones_get_the_notice_when_the_webhook_fails(client, editor_client, webhook, notice_input):
    webhook.status = 500

    editor_client.post("/push", json=notice_input)

    assert len(client.get("/notices").json["items"]) == 1


def test_failed_delivery_can_be_retried(editor_client, webhook, notice_input):
    webhook.status = 500
    notice = editor_client.post("/push", json=notice_input).json
    webhook.status = 200

    editor_client.post(f"/push/{notice['id']}/delivery")

    assert get_delivery_job(editor_client)["status"] == "succeeded"


def test_successful_delivery_is_not_repeated(editor_client, webhook, notice_input):
    notice = editor_client.post("/push", json=notice_input).json

    editor_client.post(f"/push/{notice['id']}/delivery")

    assert len(webhook.requests) == 1
