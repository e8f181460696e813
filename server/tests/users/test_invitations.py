import pytest

from dev.mailbox import get_message_body
from night_patrol.mail.delivery import deliver_due_mail
from night_patrol.users.models import Role
from tests.auth.requests import NEW_PASSWORD, post_code, post_login
from tests.users.requests import build_invitation_body


@pytest.fixture
async def invitation(client, admin, site):
    return (await client.post("/users", json=build_invitation_body(site), auth=admin)).json()


async def accept_invitation(client, invitation):
    return await post_code(client, invitation["email"], invitation["verificationCode"])


async def test_code_is_mailed(invitation, context, mailbox):
    await deliver_due_mail(context, is_urgent=False)

    assert invitation["verificationCode"] in get_message_body(mailbox.messages[0])


async def test_accepted_invitation_allows_sign_in(client, invitation):
    await accept_invitation(client, invitation)

    assert (await post_login(client, invitation["email"], NEW_PASSWORD)).status_code == 200


async def test_code_ignores_case_spaces_and_dashes(client, invitation):
    code = invitation["verificationCode"].lower()

    response = await post_code(client, invitation["email"], f" {code[:4]}-{code[4:]} ")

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


async def test_site_change_voids_the_open_code(client, admin, site):
    body = build_invitation_body(site, siteIds=[])
    invitation = (await client.post("/users", json=body, auth=admin)).json()

    await client.patch(f"/users/{invitation['id']}", json={"siteIds": [str(site.id)]}, auth=admin)

    assert (await accept_invitation(client, invitation)).status_code == 422


async def test_resend_voids_the_earlier_code(client, admin, invitation):
    await client.post(f"/users/{invitation['id']}/invitation", auth=admin)

    assert (await accept_invitation(client, invitation)).status_code == 422


async def test_resend_is_refused_for_an_account_in_use(client, admin, guard):
    response = await client.post(f"/users/{guard.id}/invitation", auth=admin)

    assert response.json()["errorCode"] == "invitation_accepted"


async def test_resend_is_refused_for_a_deactivated_user(client, admin, invitation):
    await client.patch(f"/users/{invitation['id']}", json={"active": False}, auth=admin)

    response = await client.post(f"/users/{invitation['id']}/invitation", auth=admin)

    assert response.json()["errorCode"] == "user_deactivated"


async def test_resend_hides_the_code_of_a_user_with_other_sites(client, factory, admin, site):
    other_site = await factory.create_site()
    user = await factory.create_user(Role.ADMIN, site, other_site, password_hash=None)

    response = await client.post(f"/users/{user.id}/invitation", auth=admin)

    assert response.json()["verificationCode"] is None


async def test_revoked_invitation_cannot_be_accepted(client, admin, invitation):
    await client.delete(f"/users/{invitation['id']}/invitation", auth=admin)

    assert (await accept_invitation(client, invitation)).status_code == 422


async def test_revoked_address_can_be_invited_again(client, admin, site, invitation):
    await client.delete(f"/users/{invitation['id']}/invitation", auth=admin)

    response = await client.post("/users", json=build_invitation_body(site), auth=admin)

    assert response.status_code == 201


async def test_revocation_is_refused_for_an_account_in_use(client, admin, guard):
    response = await client.delete(f"/users/{guard.id}/invitation", auth=admin)

    assert response.json()["errorCode"] == "invitation_accepted"
