import asyncio
from uuid import uuid4

import pytest

from night_patrol.sites.models import SiteMembership
from night_patrol.users.models import Role
from tests.auth.requests import post_code
from tests.users.requests import build_invitation_body


@pytest.fixture
def post_invitation(client, admin, site):
    """Every call sends the same id, unless `fields` has another."""
    body = build_invitation_body(site, id=str(uuid4()))

    async def send_invitation(auth=admin, **fields):
        return await client.post("/users", json=body | fields, auth=auth)

    return send_invitation


@pytest.fixture
async def invitation(post_invitation):
    return (await post_invitation()).json()


async def test_replay_answers_with_a_valid_code(post_invitation, invitation, client):
    replay = (await post_invitation()).json()

    response = await post_code(client, invitation["email"], replay["verificationCode"])

    assert response.status_code == 200


async def test_concurrent_replays_create_one_user(post_invitation):
    responses = await asyncio.gather(*(post_invitation() for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [200, 200, 201]


async def test_replay_stores_edited_fields(post_invitation, invitation, client, admin):
    edits = {"email": "jas@example.com", "name": "Jasleen", "role": "secretary", "siteIds": []}

    await post_invitation(**edits)

    user = (await client.get(f"/users/{invitation['id']}", auth=admin)).json()
    assert edits.items() <= user.items()


async def test_code_sent_to_the_former_address_is_void(post_invitation, invitation, client):
    await post_invitation(email="jas@example.com")

    response = await post_code(client, "jas@example.com", invitation["verificationCode"])

    assert response.json()["errorCode"] == "invalid_code"


async def test_replay_with_an_address_in_use_is_refused(post_invitation, invitation, guard):
    assert (await post_invitation(email=guard.email)).json()["errorCode"] == "email_in_use"


async def test_replay_cannot_change_an_account_in_use(post_invitation, invitation, client):
    await post_code(client, invitation["email"], invitation["verificationCode"])

    response = await post_invitation(email="jas@example.com")

    assert response.json()["errorCode"] == "invitation_accepted"


async def test_replay_cannot_change_a_user_with_other_sites(post_invitation, invitation, factory):
    other_site = await factory.create_site()
    await factory.insert_record(
        SiteMembership(site_id=other_site.id, user_id=invitation["id"], started_at=factory.now)
    )

    response = await post_invitation(email="jas@example.com")

    assert response.json()["errorCode"] == "user_has_other_sites"


async def test_id_of_another_admins_invitation_is_refused(post_invitation, invitation, factory):
    other_admin = await factory.create_user(Role.ADMIN)

    response = await post_invitation(auth=other_admin, siteIds=[])

    assert response.json()["errorCode"] == "id_conflict"
