import asyncio
import sys

import typer

from karatline.database import Database
from karatline.photo_search.indexing import IndexingResult, index_queued_images, queue_all_images
from karatline.settings import Settings, load_settings

commands = typer.Typer()


@commands.command()
def rebuild_photo_index() -> None:
    """Extract the features of every design image again. Photo search works meanwhile."""
    result = asyncio.run(rebuild_features(load_settings(Settings)))
    typer.echo(f"Indexed {result.indexed_count} images")
    if result.failed_urls:
        sys.exit(f"Could not index {len(result.failed_urls)} images")


async def rebuild_features(settings: Settings) -> IndexingResult:
    database = Database(settings)
    try:
        await queue_all_images(database)
        return await index_queued_images(database, settings.media_directory)
    finally:
        await database.close()
