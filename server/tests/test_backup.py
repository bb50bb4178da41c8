"""Backup and restore, with the commands of docs/deployment.md."""

import os
import re
import subprocess
from pathlib import Path

from httpx import ASGITransport, AsyncClient

from karatline.application import create_app
from karatline.settings import Settings
from tests.support.databases import SERVER_DIRECTORY, create_empty_database
from tests.support.images import upload_image
from tests.support.ordering import create_design, place_order, read_json, set_rate
from tests.support.recorders import RecordingMailer
from tests.support.users import SignedInUser


def run_documented_commands(first_command: str, settings: Settings, directory: Path) -> None:
    """Run the shell block of the deployment guide that starts with `first_command`."""
    guide = (SERVER_DIRECTORY.parent / "docs" / "deployment.md").read_text()
    [script] = re.findall(rf"```sh\n({first_command} .*?)```", guide, re.DOTALL)
    environment = os.environ | {
        "DATABASE_URL": settings.database_url,
        "MEDIA_DIRECTORY": str(settings.media_directory),
    }
    subprocess.run(["sh", "-ec", script], cwd=directory, env=environment, check=True)


async def test_restored_backup_is_a_working_installation(
    settings: Settings, admin: SignedInUser, buyer: SignedInUser, tmp_path: Path
) -> None:
    image_url = await upload_image(admin.client)
    await set_rate(admin, 6000)
    design_id = await create_design(admin, name="Café Band", imageUrls=[image_url])
    await place_order(buyer, design_id)
    run_documented_commands("pg_dump", settings, tmp_path)

    with create_empty_database() as database_url:
        restored_settings = settings.model_copy(
            update={"database_url": database_url, "media_directory": tmp_path / "restored"}
        )
        restored_settings.media_directory.mkdir()
        run_documented_commands("pg_restore", restored_settings, tmp_path)
        app = create_app(restored_settings, RecordingMailer())
        buyer.client = AsyncClient(
            transport=ASGITransport(app), base_url="http://test", headers=buyer.client.headers
        )
        async with app.router.lifespan_context(app):
            [design] = read_json(await buyer.client.get("/designs", params={"q": "cafe"}))["items"]
            thumbnail = await buyer.client.get(design["thumbnailUrl"])
            next_order = await place_order(buyer, design_id)

    assert thumbnail.status_code == 200
    assert next_order["orderNo"] == "KL-00002"
