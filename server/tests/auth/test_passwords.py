import re

import pytest

from dev.mailbox import get_message_body
from night_patrol.mail.delivery import deliver_due_mail
from night_patrol.users.models import Role
from tests.auth.requests import NEW_PASSWORD, post_code, post_login
from tests.support.factory import PASSWORD


@pytest.fixture
async def reset_code(client, context, mailbox, guard):
    await client.post("/auth/password-resets", json={"email": guard.email})
    await deliver_due_mail(context, is_urgent=False)
    return re.search(r"^(\w{8})\s*$", get_message_body(mailbox.messages[0]), re.MULTILINE)[1]


async def change_password(client, user, current_password=PASSWORD, new_password=NEW_PASSWORD):
    body = {"currentPassword": current_password, "newPassword": new_password}
    return await client.post("/auth/password", json=body, auth=user)


async def test_address_ignores_case_and_surrounding_spaces(client, factory):
    await factory.create_user(Role.GUARD, email="name@example.com")

    assert (await post_login(client, " Name@Example.COM ")).status_code == 200


async def test_accented_password_matches_in_either_unicode_form(client, guard):
    await change_password(client, guard, new_password="caf\u00e9 at midnight")

    assert (await post_login(client, guard.email, "cafe\u0301 at midnight")).status_code == 200


async def test_reset_reply_hides_whether_the_address_exists(client, guard):
    responses = [
        await client.post("/auth/password-resets", json={"email": email})
        for email in (guard.email, "nobody@example.com")
    ]

    assert [(response.status_code, response.text) for response in responses] == [(204, "")] * 2


async def test_reset_code_sets_the_password(client, guard, reset_code):
    await post_code(client, guard.email, reset_code)

    assert (await post_login(client, guard.email, NEW_PASSWORD)).status_code == 200


async def test_reset_revokes_existing_sessions(client, guard, reset_code):
    await post_code(client, guard.email, reset_code)

    assert (await client.get("/me", auth=guard)).status_code == 401


async def test_reset_code_expires_after_30_minutes(client, guard, clock, reset_code):
    clock.advance_time(minutes=30)

    assert (await post_code(client, guard.email, reset_code)).status_code == 422


async def test_reset_code_works_for_its_own_address_only(client, admin, reset_code):
    assert (await post_code(client, admin.email, reset_code)).status_code == 422


async def test_guessed_code_fails(client, guard, reset_code):
    assert (await post_code(client, guard.email, "00000000")).status_code == 422


async def test_change_needs_the_current_password(client, guard):
    response = await change_password(client, guard, current_password="not it")

    assert response.json()["errorCode"] == "wrong_password"


async def test_change_keeps_this_session(client, guard):
    await change_password(client, guard)

    assert (await client.get("/me", auth=guard)).status_code == 200


async def test_change_revokes_other_sessions(client, guard):
    other_tokens = (await post_login(client, guard.email)).json()

    await change_password(client, guard)

    assert (await client.post("/auth/refresh", json=other_tokens)).status_code == 401
