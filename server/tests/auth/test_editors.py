import pytest

from okolo.auth.models import Role
from tests.support.accounts import EMAIL, PASSWORD, extract_link_token, sign_in
from tests.support.factories import create_editor


def invite_editor(admin_client, **overrides):
    return admin_client.post("/editors", json={"email": EMAIL, "displayName": "Anna"} | overrides)


def update_editor(admin_client, editor, **changes):
    values = {
        "displayName": editor.display_name,
        "role": editor.role,
        "isActive": editor.is_active,
        "revision": editor.revision,
    }
    return admin_client.put(f"/editors/{editor.id}", json=values | changes)


def test_invited_editor_sets_a_password_and_signs_in(admin_client, client, outbox):
    invite_editor(admin_client)
    token = extract_link_token(outbox[0])

    client.post("/auth/password", json={"token": token, "password": PASSWORD})

    assert sign_in(client).json["editor"]["role"] == "editor"


def test_invitation_holds_a_name_with_markup_as_plain_text(admin_client, outbox):
    invite_editor(admin_client, displayName='<script>"Anna"\nBcc: x')

    assert '<script>"Anna" Bcc: x' in outbox[0].body
    assert outbox[0].html is None


@pytest.mark.parametrize("email", ["żaneta@example.org", f"{EMAIL}\nBcc: other@example.org"])
def test_address_that_is_invalid_in_a_mail_header_is_rejected(admin_client, email):
    assert invite_editor(admin_client, email=email).json["fields"] == {"email": ["invalid_email"]}


def test_address_cannot_be_invited_twice(admin_client):
    invite_editor(admin_client)

    assert invite_editor(admin_client, email=EMAIL.upper()).json["fields"] == {"email": ["taken"]}


def test_open_invitation_can_be_sent_again(admin_client, outbox):
    editor_id = invite_editor(admin_client).json["id"]

    admin_client.post(f"/editors/{editor_id}/invitation")

    assert [message.recipients for message in outbox] == [[EMAIL], [EMAIL]]


def test_editor_cannot_manage_accounts(editor_client):
    assert editor_client.get("/editors").status_code == 403


def test_deactivation_ends_tokens_also_after_reactivation(admin_client, editor_client, editor):
    update_editor(admin_client, editor, isActive=False)
    update_editor(admin_client, editor, isActive=True)

    assert editor_client.get("/auth/me").status_code == 401


def test_role_change_applies_to_an_existing_token(admin_client, editor_client, editor):
    update_editor(admin_client, editor, role="admin")

    assert editor_client.get("/editors").status_code == 200


@pytest.mark.parametrize("changes", [{"role": "editor"}, {"isActive": False}])
def test_last_admin_cannot_be_removed(admin_client, admin, changes):
    assert update_editor(admin_client, admin, **changes).json["code"] == "last_admin"


def test_invited_admin_does_not_replace_the_last_admin(admin_client, admin):
    create_editor(role=Role.ADMIN, password_hash=None)

    assert update_editor(admin_client, admin, role="editor").json["code"] == "last_admin"


def test_admin_can_be_demoted_when_another_remains(admin_client, admin):
    create_editor(role=Role.ADMIN)

    assert update_editor(admin_client, admin, role="editor").json["role"] == "editor"


def run_create_admin(app, password):
    arguments = ["create-admin", "--email", EMAIL, "--name", "Anna", "--password", password]
    return app.test_cli_runner().invoke(args=arguments)


def test_command_creates_the_first_admin(app, client):
    run_create_admin(app, PASSWORD)

    assert sign_in(client).json["editor"]["role"] == "admin"


def test_command_refuses_a_short_password(app):
    result = run_create_admin(app, "short")

    assert result.exit_code == 1
    assert "too_short" in result.output
