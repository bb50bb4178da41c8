import asyncio
import sys
from typing import Annotated

import typer
from pydantic import ValidationError

from karatline.accounts import service
from karatline.accounts.schemas import AdminCreate
from karatline.database import begin_command_transaction
from karatline.errors import ConflictError, describe_validation_error
from karatline.settings import DatabaseSettings, load_settings

commands = typer.Typer()


@commands.command()
def create_admin(
    email: Annotated[str, typer.Option(help="The address to sign in with.")],
    name: Annotated[str, typer.Option(help="The name that buyers see in order timelines.")],
    password_stdin: Annotated[
        bool, typer.Option("--password-stdin", help="Read the password from standard input.")
    ] = False,
) -> None:
    """Create an admin account."""
    settings = load_settings(DatabaseSettings)
    if password_stdin:
        password = sys.stdin.readline().rstrip("\r\n")
    else:
        password = typer.prompt("Password", hide_input=True, confirmation_prompt=True)
    try:
        body = AdminCreate(email=email, name=name, password=password)
        asyncio.run(save_admin(settings, body))
    except ValidationError as error:
        item = error.errors()[0]
        sys.exit(f"{item['loc'][0]}: {describe_validation_error(item)}")
    except ConflictError as error:
        sys.exit(error.detail)
    typer.echo(f"Created admin {body.email}")


async def save_admin(settings: DatabaseSettings, body: AdminCreate) -> None:
    async with begin_command_transaction(settings) as session:
        await service.create_admin(session, body)
