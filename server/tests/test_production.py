"""The documented production commands, run as processes."""

import os
import socket
import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import httpx
import pytest

from tests.support.databases import SERVER_DIRECTORY, create_migrated_database, execute_sql

EMAIL = "owner@example.com"
PASSWORD = "the owner's password"
CREATE_ADMIN = [
    "karatline",
    "create-admin",
    "--email",
    EMAIL,
    "--name",
    "Mehta",
    "--password-stdin",
]
SETTING_NAMES = {"DATABASE_URL", "JWT_SECRET", "MEDIA_DIRECTORY", "PUBLIC_URL"}
BASE_ENVIRONMENT = {name: value for name, value in os.environ.items() if name not in SETTING_NAMES}


@pytest.fixture
def environment(tmp_path: Path) -> Iterator[dict[str, str]]:
    with create_migrated_database() as database_url:
        yield BASE_ENVIRONMENT | {
            "DATABASE_URL": database_url,
            "JWT_SECRET": "s" * 32,
            "MEDIA_DIRECTORY": str(tmp_path),
            "PUBLIC_URL": "https://karatline.test",
            "SMTP_URL": "smtps://mail.karatline.test",
            "MAIL_FROM": "shop@karatline.test",
        }


def run_module(
    arguments: list[str], environment: dict[str, str], stdin: str = ""
) -> subprocess.CompletedProcess[str]:
    return subprocess.run(
        [sys.executable, "-m", *arguments],
        cwd=SERVER_DIRECTORY,
        env=environment,
        input=stdin,
        capture_output=True,
        text=True,
    )


@contextmanager
def run_server(environment: dict[str, str], log_path: Path) -> Iterator[httpx.Client]:
    with socket.create_server(("127.0.0.1", 0)) as listener, log_path.open("w") as log_file:
        process = subprocess.Popen(
            [sys.executable, "-m", "uvicorn", "karatline.main:app", f"--fd={listener.fileno()}"],
            cwd=SERVER_DIRECTORY,
            env=environment,
            pass_fds=[listener.fileno()],
            stdout=log_file,
            stderr=log_file,
        )
        base_url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        try:
            with httpx.Client(base_url=base_url, timeout=120, trust_env=False) as client:
                yield client
        finally:
            process.terminate()
            process.wait()


def test_server_refuses_to_start_naming_the_settings_but_not_their_values() -> None:
    result = run_module(["karatline.main"], BASE_ENVIRONMENT | {"JWT_SECRET": "too-short"})

    assert result.returncode == 1
    assert all(name in result.stderr for name in SETTING_NAMES)
    assert "too-short" not in result.stderr


def test_create_admin_refuses_a_short_password(environment: dict[str, str]) -> None:
    result = run_module(CREATE_ADMIN, environment, "short\n")

    assert (result.returncode, result.stderr) == (1, "password: Use at least 8 characters\n")


def test_first_admin_signs_in_and_the_log_holds_none_of_their_data(
    environment: dict[str, str], tmp_path: Path
) -> None:
    run_module(CREATE_ADMIN, environment, f"{PASSWORD}\n").check_returncode()
    # PostgreSQL's message for this violation quotes the whole row.
    execute_sql(environment["DATABASE_URL"], "ALTER TABLE users ADD CHECK (tax_id = '')")

    with run_server(environment, tmp_path / "log") as client:
        tokens = client.post("/auth/login", json={"email": EMAIL, "password": PASSWORD}).json()
        client.headers["Authorization"] = f"Bearer {tokens['accessToken']}"
        client.get("/buyers", params={"q": "Priya"}).raise_for_status()
        client.patch("/me", json={"taxId": "27AAPFU"})

    log = (tmp_path / "log").read_text()
    assert "GET /buyers HTTP" in log
    assert "CheckViolation" in log
    for value in (EMAIL, PASSWORD, "Priya", "27AAPFU", tokens["accessToken"]):
        assert value not in log
