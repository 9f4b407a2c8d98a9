import click
from flask.cli import with_appcontext
from marshmallow import ValidationError

from okolo.auth.accounts import create_editor, find_editor
from okolo.auth.models import Role
from okolo.auth.schemas import MIN_PASSWORD_LENGTH, EditorInputSchema, NewPasswordInputSchema


@click.command("create-admin")
@click.option("--email", prompt=True)
@click.option("--name", prompt=True)
@click.password_option(help=f"At least {MIN_PASSWORD_LENGTH} characters. Asked for if omitted.")
@with_appcontext
def create_admin(email: str, name: str, password: str) -> None:
    """Create an admin account. Further editors are invited from the console."""
    try:
        values = EditorInputSchema().load({"email": email, "displayName": name, "role": Role.ADMIN})
        NewPasswordInputSchema().load({"password": password})
    except ValidationError as error:
        raise click.ClickException(f"Invalid values: {error.messages}") from error
    if find_editor(values["email"]):
        raise click.ClickException(f"An account for {values['email']} already exists.")
    editor = create_editor(**values, password=password)
    click.echo(f"Created the admin {editor.email}.")
