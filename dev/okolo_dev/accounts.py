"""Creates the logins in dev/test-logins.json: `python -m okolo_dev.accounts`."""

import json
from pathlib import Path

from okolo.app import create_app
from okolo.auth.accounts import create_editor, find_editor
from okolo.auth.models import Editor, Role

LOGINS_PATH = Path(__file__).parents[1] / "test-logins.json"


def create_test_accounts() -> dict[Role, Editor]:
    """Return one account per role, creating those that are missing."""
    accounts = {}
    for role_name, login in json.loads(LOGINS_PATH.read_text(encoding="utf-8")).items():
        role = Role(role_name)
        accounts[role] = find_editor(login["email"]) or create_editor(
            email=login["email"],
            display_name=login["displayName"],
            role=role,
            password=login["password"],
        )
    return accounts


if __name__ == "__main__":
    with create_app().app_context():
        create_test_accounts()
