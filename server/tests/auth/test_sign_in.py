from datetime import timedelta

import jwt
import pytest

from okolo.auth.tokens import TokenPurpose, encode_token
from okolo.database import get_current_time
from tests.support.accounts import EMAIL, create_account, get_own_account, sign_in


def test_sign_in_returns_a_working_token(client):
    create_account()

    token = sign_in(client).json["token"]

    assert get_own_account(client, token).json["email"] == EMAIL


@pytest.mark.parametrize("email", [" Anna@Example.org", "\u200banna@example.org\xa0"])
def test_sign_in_ignores_case_and_spaces_in_the_address(client, email):
    create_account()

    assert sign_in(client, email=email).status_code == 200


def test_unknown_address_and_wrong_password_get_the_same_answer(client):
    create_account()

    unknown_address = sign_in(client, email="nobody@example.org")
    wrong_password = sign_in(client, password="wrong")

    assert unknown_address.status_code == wrong_password.status_code == 401
    assert unknown_address.json == wrong_password.json


@pytest.mark.parametrize("overrides", [{"is_active": False}, {"password_hash": None}])
def test_deactivated_or_only_invited_editor_cannot_sign_in(client, overrides):
    create_account(**overrides)

    assert sign_in(client).json["code"] == "invalid_credentials"


def test_ten_failures_block_the_account_for_every_client_address(client):
    create_account()
    for _ in range(10):
        sign_in(client, password="wrong")
    client.environ_base["REMOTE_ADDR"] = "192.0.2.7"

    response = sign_in(client, email=EMAIL.upper())

    assert (response.status_code, response.json["code"]) == (429, "too_many_requests")


def test_successful_sign_ins_do_not_count_toward_the_limit(client):
    create_account()

    assert {sign_in(client).status_code for _ in range(11)} == {200}


def test_expired_token_is_refused(client, editor):
    token = encode_token(editor, TokenPurpose.SESSION, get_current_time() - timedelta(seconds=1))

    assert get_own_account(client, token).status_code == 401


def test_link_token_is_not_a_session_token(client, editor):
    token = encode_token(editor, TokenPurpose.SET_PASSWORD, get_current_time() + timedelta(days=1))

    assert get_own_account(client, token).status_code == 401


def test_token_signed_with_another_key_is_refused(client, editor):
    claims = {"sub": str(editor.id), "aud": "session", "ver": editor.token_version}
    token = jwt.encode(claims, jwt.Key.load("k" * 32, "HS256"))

    assert get_own_account(client, token).status_code == 401
