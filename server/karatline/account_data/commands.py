import asyncio
import sys
from typing import Annotated

import typer

from karatline.account_data.deletion import erase_buyer
from karatline.accounts.models import Role
from karatline.accounts.service import find_user_by_email, lock_user
from karatline.auth.throttle import Throttle
from karatline.database import begin_command_transaction
from karatline.errors import ApiError, NotFoundError
from karatline.settings import Settings, load_settings

commands = typer.Typer()


@commands.command()
def delete_buyer(email: Annotated[str, typer.Option(help="The buyer's sign-in address.")]) -> None:
    """Delete the account of a buyer who asks for it and cannot use the app."""
    settings = load_settings(Settings)
    typer.confirm(f"Erase the data of {email}? This cannot be undone", abort=True)
    try:
        asyncio.run(erase_buyer_by_email(settings, email.strip().lower()))
    except ApiError as error:
        sys.exit(error.detail)
    typer.echo("Deleted")


async def erase_buyer_by_email(settings: Settings, email: str) -> None:
    async with begin_command_transaction(settings) as session:
        user = await find_user_by_email(session, email)
        if user is None or user.role is not Role.BUYER:
            raise NotFoundError("Buyer")
        throttle = Throttle(settings, client_address="")
        await erase_buyer(session, throttle, await lock_user(session, user.id))
