"""Settings, read from environment variables. No secret has a default."""

from pathlib import Path
from typing import Annotated, TypeVar

from fastapi import Depends, Request
from pydantic import AnyHttpUrl, AnyUrl, Field, SecretStr, UrlConstraints, ValidationError
from pydantic_settings import BaseSettings


class DatabaseSettings(BaseSettings):
    """The subset that migrations and `create-admin` need."""

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)
    database_pool_size: int = Field(default=10, ge=1)


class Settings(DatabaseSettings):
    jwt_secret: SecretStr = Field(min_length=32)
    media_directory: Path
    public_url: AnyHttpUrl


class MailSettings(BaseSettings):
    smtp_url: Annotated[
        AnyUrl, UrlConstraints(allowed_schemes=["smtp", "smtps"], host_required=True)
    ] = Field(repr=False)
    mail_from: str = Field(pattern="@")


SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read the environment, or exit naming each invalid variable without printing its value."""
    try:
        return settings_class()
    except ValidationError as error:
        lines = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit("\n".join(["Invalid environment variables:", *lines])) from None


async def get_settings(request: Request) -> Settings:
    settings: Settings = request.app.state.settings
    return settings


SettingsDep = Annotated[Settings, Depends(get_settings)]
