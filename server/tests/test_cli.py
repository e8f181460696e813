import asyncio

from typer.testing import CliRunner

from night_patrol.cli import cli
from tests.auth.requests import post_login
from tests.support.factory import PASSWORD

CREATE_ADMIN_ARGUMENTS = [
    "create-admin",
    "--email",
    "A@example.com",
    "--name",
    "Nora",
    "--password-stdin",
]


async def run_cli(arguments, database_url, standard_input=""):
    environment = {"DATABASE_URL": database_url, "JWT_SECRET": None}
    return await asyncio.to_thread(CliRunner().invoke, cli, arguments, standard_input, environment)


async def test_created_admin_signs_in(client, database_url):
    await run_cli(CREATE_ADMIN_ARGUMENTS, database_url, f"{PASSWORD}\n")

    assert (await post_login(client, "a@example.com")).status_code == 200


async def test_short_password_is_named(database_url):
    result = await run_cli(CREATE_ADMIN_ARGUMENTS, database_url, "short\n")

    assert "PASSWORD: String should have at least 10 characters" in result.output


async def test_missing_setting_is_named(database_url):
    result = await run_cli(["serve"], database_url)

    assert "JWT_SECRET: Field required" in result.output
