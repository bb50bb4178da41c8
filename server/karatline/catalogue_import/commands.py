import asyncio
import sys
from pathlib import Path
from typing import Annotated, NoReturn

import typer

from karatline.body_limit import MAX_FILE_BYTES
from karatline.catalogue_import import service
from karatline.catalogue_import.images import ImageError, match_images, store_design_images
from karatline.catalogue_import.rows import DesignTable, parse_file
from karatline.catalogue_import.schemas import ImportReport
from karatline.database import begin_command_transaction
from karatline.errors import ApiError
from karatline.settings import DatabaseSettings, load_settings

commands = typer.Typer()


class ImportSettings(DatabaseSettings):
    media_directory: Path


@commands.command()
def import_designs(
    file: Annotated[typer.FileBinaryRead, typer.Argument(help="A CSV or XLSX file of designs.")],
    image_directory: Annotated[
        Path | None,
        typer.Option(
            "--images", exists=True, file_okay=False, help="Photos named like R-101_1.jpg."
        ),
    ] = None,
    is_dry_run: Annotated[
        bool, typer.Option("--dry-run", help="Report the changes without making them.")
    ] = False,
) -> None:
    """Create or update designs from a spreadsheet: all rows or none."""
    settings = load_settings(ImportSettings)
    try:
        table = parse_file(file.read(MAX_FILE_BYTES + 1))
        image_paths = find_image_paths(image_directory, table) if image_directory else {}
        report = asyncio.run(run_import(settings, table, image_paths, is_dry_run=is_dry_run))
    except ApiError as error:
        abort_import(error.detail)
    except (ImageError, OSError) as error:
        abort_import(str(error))
    for header in report.ignored_columns:
        typer.echo(f"Skipped unknown column {header!r}", err=True)
    if report.errors:
        abort_import(format_row_errors(report))
    typer.echo(
        f"{'Dry run' if is_dry_run else 'Imported'}: {report.created_count} created, "
        f"{report.updated_count} updated, {len(report.new_collections)} new collections, "
        f"{sum(map(len, image_paths.values()))} images"
    )


def find_image_paths(image_directory: Path, table: DesignTable) -> dict[str, list[Path]]:
    matches = match_images(image_directory, table.list_design_nos())
    if not any(row.errors for row in table.rows):
        for path in matches.unmatched_paths:
            typer.echo(f"Skipped {path}: no row has its design number", err=True)
    return matches.paths_by_design_no


async def run_import(
    settings: ImportSettings,
    table: DesignTable,
    image_paths: dict[str, list[Path]],
    *,
    is_dry_run: bool,
) -> ImportReport:
    # Converting photos can take an hour, so rows are checked first and nothing stays locked.
    async with begin_command_transaction(settings) as session:
        report = await service.import_designs(session, table, is_dry_run=True)
    if report.errors or is_dry_run:
        return report
    image_urls = await store_images_with_progress(settings.media_directory, image_paths)
    async with begin_command_transaction(settings) as session:
        return await service.import_designs(session, table, is_dry_run=False, image_urls=image_urls)


async def store_images_with_progress(
    media_directory: Path, image_paths: dict[str, list[Path]]
) -> dict[str, list[str]]:
    image_count = sum(map(len, image_paths.values()))
    with typer.progressbar(
        length=image_count, label="Images", show_pos=True, hidden=not image_count, file=sys.stderr
    ) as progress_bar:
        return await store_design_images(media_directory, image_paths, progress_bar.update)


def format_row_errors(report: ImportReport) -> str:
    lines = []
    for error in report.errors:
        location = f"Row {error.row}, {error.column}" if error.column else f"Row {error.row}"
        lines.append(f"{location}: {error.message}")
    if report.has_more_errors:
        lines.append(f"Only the first {len(report.errors)} errors are listed.")
    return "\n".join(lines)


def abort_import(reason: str) -> NoReturn:
    typer.echo(f"{reason}\nNothing was imported.", err=True)
    raise typer.Exit(1)
