import pytest

from dev.mailbox import get_message_body
from night_patrol.mail.delivery import deliver_due_mail
from tests.support.factory import PASSWORD
from tests.users.requests import build_invitation_body


@pytest.fixture
async def invitation(client, admin, site):
    return (await client.post("/users", json=build_invitation_body(site), auth=admin)).json()


async def accept_invitation(client, invitation, **fields):
    body = {
        "email": invitation["email"],
        "verificationCode": invitation["verificationCode"],
        "password": PASSWORD,
    }
    return await client.post("/auth/password-resets/confirm", json=body | fields)


async def test_code_is_mailed(invitation, context, mailbox):
    await deliver_due_mail(context, is_urgent=False)

    assert invitation["verificationCode"] in get_message_body(mailbox.messages[0])


async def test_accepted_invitation_allows_sign_in(client, invitation):
    await accept_invitation(client, invitation)

    body = {"email": invitation["email"], "password": PASSWORD}
    assert (await client.post("/auth/login", json=body)).status_code == 200


async def test_code_ignores_case_spaces_and_dashes(client, invitation):
    code = invitation["verificationCode"].lower()

    response = await accept_invitation(
        client, invitation, verificationCode=f" {code[:4]}-{code[4:]} "
    )

    assert response.status_code == 200


async def test_code_works_once(client, invitation):
    await accept_invitation(client, invitation)

    assert (await accept_invitation(client, invitation)).json()["errorCode"] == "invalid_code"


async def test_code_expires_after_7_days(client, invitation, clock):
    clock.advance_time(days=7)

    assert (await accept_invitation(client, invitation)).json()["errorCode"] == "invalid_code"


async def test_address_in_use_is_refused(client, admin, guard, site):
    body = build_invitation_body(site, email=guard.email.upper())

    response = await client.post("/users", json=body, auth=admin)

    assert response.json()["errorCode"] == "email_in_use"
