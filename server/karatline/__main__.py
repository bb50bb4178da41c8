"""The command line: `python -m karatline --help`."""

import json

import typer

from karatline.account_data.commands import commands as account_data_commands
from karatline.accounts.commands import commands as accounts_commands
from karatline.application import build_api
from karatline.catalogue_import.commands import commands as catalogue_import_commands
from karatline.photo_search.commands import commands as photo_search_commands

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
cli.add_typer(accounts_commands)
cli.add_typer(account_data_commands)
cli.add_typer(catalogue_import_commands)
cli.add_typer(photo_search_commands)


@cli.command()
def print_openapi() -> None:
    """Print the OpenAPI document. Needs no settings or database."""
    typer.echo(json.dumps(build_api().openapi(), indent=2))


if __name__ == "__main__":
    cli(prog_name="python -m karatline")
