import re

import pytest

from dev.mailbox import get_message_body
from night_patrol.mail.delivery import deliver_due_mail
from tests.auth.requests import NEW_PASSWORD, post_code, post_login, post_reset_request


@pytest.fixture
async def reset_code(client, context, mailbox, guard):
    await post_reset_request(client, guard.email)
    await deliver_due_mail(context, is_urgent=False)
    return re.search(r"^(\w{8})\s*$", get_message_body(mailbox.messages[0]), re.MULTILINE)[1]


async def test_reset_reply_hides_whether_the_address_exists(client, guard):
    responses = [
        await post_reset_request(client, email) for email in (guard.email, "nobody@example.com")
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


async def test_wrong_code_is_refused(client, guard, reset_code):
    assert (await post_code(client, guard.email, "00000000")).status_code == 422
