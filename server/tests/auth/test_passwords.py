import smtplib
from datetime import timedelta

import pytest

from okolo.auth import tasks
from okolo.auth.tasks import MailDeliveryError, send_account_mail
from okolo.database import get_current_time
from okolo.extensions import mail
from tests.support.accounts import (
    EMAIL,
    PASSWORD,
    create_account,
    extract_link_token,
    get_own_account,
    sign_in,
)

NEW_PASSWORD = "a new long password"


def request_reset(client, email=EMAIL):
    return client.post("/auth/password-reset", json={"email": email})


def follow_link(client, message, password=NEW_PASSWORD):
    token = extract_link_token(message)
    return client.post("/auth/password", json={"token": token, "password": password})


def change_password(client, token, current_password=PASSWORD):
    return client.put(
        "/auth/password",
        json={"currentPassword": current_password, "password": NEW_PASSWORD},
        headers={"Authorization": f"Bearer {token}"},
    )


@pytest.fixture(autouse=True)
def account(app):
    return create_account()


def test_reset_link_sets_a_new_password(client, outbox):
    request_reset(client)

    follow_link(client, outbox[0])

    assert sign_in(client, password=NEW_PASSWORD).status_code == 200


def test_reset_link_works_once(client, outbox):
    request_reset(client)
    follow_link(client, outbox[0])

    assert follow_link(client, outbox[0]).json["code"] == "invalid_link"


def test_reset_link_expires_after_an_hour(client, outbox, monkeypatch):
    sent_at = get_current_time() - timedelta(minutes=61)
    monkeypatch.setattr(tasks, "get_current_time", lambda: sent_at)
    request_reset(client)

    assert follow_link(client, outbox[0]).json["code"] == "invalid_link"


def test_short_password_is_refused(client, outbox):
    request_reset(client)

    response = follow_link(client, outbox[0], password="short")

    assert response.json["fields"] == {"password": ["too_short"]}


def test_reset_for_an_unknown_address_is_accepted_but_sends_nothing(client, outbox):
    response = request_reset(client, "nobody@example.org")

    assert (response.status_code, outbox) == (202, [])


def test_reset_is_limited_to_five_an_hour(client):
    status_codes = [request_reset(client).status_code for _ in range(6)]

    assert status_codes == [202] * 5 + [429]


def test_password_change_ends_earlier_tokens(client):
    old_token = sign_in(client).json["token"]

    change_password(client, old_token)

    assert get_own_account(client, old_token).status_code == 401


def test_password_change_returns_a_working_token(client):
    new_token = change_password(client, sign_in(client).json["token"]).json["token"]

    assert get_own_account(client, new_token).status_code == 200


def test_password_change_needs_the_current_password(client):
    response = change_password(client, sign_in(client).json["token"], current_password="wrong")

    assert response.json["fields"] == {"currentPassword": ["incorrect"]}


def test_delivery_error_does_not_name_the_recipient(monkeypatch):
    def refuse_recipient(_message):
        raise smtplib.SMTPRecipientsRefused({EMAIL: (550, b"No such user")})

    monkeypatch.setattr(mail, "send", refuse_recipient)

    with pytest.raises(MailDeliveryError) as raised:
        send_account_mail(EMAIL, "password_reset")

    assert EMAIL not in str(raised.value)
