from pathlib import Path

from pydantic import AnyUrl, SecretStr

from night_patrol.core.settings import Settings


def build_dev_settings(database_url: str, smtp_url: str, media_directory: Path) -> Settings:
    return Settings(
        database_url=database_url,
        jwt_secret=SecretStr("a-secret-for-development-and-tests-only"),
        smtp_url=AnyUrl(smtp_url),
        mail_from="Night Patrol <night-patrol@example.com>",
        media_directory=media_directory,
    )
