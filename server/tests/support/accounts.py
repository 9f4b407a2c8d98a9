import re

from flask_mail import Message

from okolo.auth.accounts import password_hasher
from okolo.auth.models import Editor
from tests.support.factories import create_editor

EMAIL = "anna@example.org"
PASSWORD = "correct horse battery"
PASSWORD_HASH = password_hasher.hash(PASSWORD)


def create_account(**overrides) -> Editor:
    return create_editor(**{"email": EMAIL, "password_hash": PASSWORD_HASH} | overrides)


def sign_in(client, email: str = EMAIL, password: str = PASSWORD):
    return client.post("/auth/sign-in", json={"email": email, "password": password})


def get_own_account(client, token: str):
    return client.get("/auth/me", headers={"Authorization": f"Bearer {token}"})


def extract_link_token(message: Message) -> str:
    return re.search(r"/set-password#token=(\S+)", message.body)[1]
