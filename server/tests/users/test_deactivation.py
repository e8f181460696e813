import asyncio

import pytest

from night_patrol.event_stream.client_socket import CloseCode
from night_patrol.shifts.models import Shift
from night_patrol.users.models import Role
from tests.auth.requests import post_login
from tests.incidents.requests import build_declaration, insert_incident
from tests.support.live_server import wait_for_close_code


async def set_active(client, admin, user, is_active):
    return await client.patch(f"/users/{user.id}", json={"active": is_active}, auth=admin)


async def test_unexpired_access_token_stops_working(client, admin, guard):
    await set_active(client, admin, guard, False)

    assert (await client.get("/me", auth=guard)).status_code == 401


async def test_refresh_token_stops_working(client, admin, guard):
    tokens = (await post_login(client, guard.email)).json()

    await set_active(client, admin, guard, False)

    assert (await client.post("/auth/refresh", json=tokens)).status_code == 401


async def test_sign_in_is_refused(client, admin, guard):
    await set_active(client, admin, guard, False)

    assert (await post_login(client, guard.email)).status_code == 401


@pytest.mark.parametrize("path", ["/events", "/talk/{site_id}"])
async def test_open_socket_is_closed(start_worker, client, admin, guard, site, path):
    worker = await start_worker()

    async with worker.open_ready_socket(path.format(site_id=site.id), guard) as socket:
        await set_active(client, admin, guard, False)

        assert await wait_for_close_code(socket) == CloseCode.RECONNECT


async def test_socket_cannot_reconnect(start_worker, client, admin, guard):
    worker = await start_worker()
    await set_active(client, admin, guard, False)

    async with worker.open_socket("/events", guard.create_access_token()) as socket:
        assert await wait_for_close_code(socket) == CloseCode.UNAUTHENTICATED


async def test_shift_ends(client, factory, admin, guard, shift):
    await set_active(client, admin, guard, False)

    assert (await factory.fetch_records(Shift))[0].status == "auto_ended"


async def test_reactivated_user_signs_in(client, admin, guard):
    await set_active(client, admin, guard, False)

    await set_active(client, admin, guard, True)

    assert (await post_login(client, guard.email)).status_code == 200


async def test_user_with_another_admins_site_is_refused(client, factory, admin, site):
    shared_guard = await factory.create_user(Role.GUARD, site, await factory.create_site())

    response = await set_active(client, admin, shared_guard, False)

    assert response.json()["errorCode"] == "user_has_other_sites"


async def test_last_admin_is_refused(client, admin):
    assert (await set_active(client, admin, admin, False)).json()["errorCode"] == "last_admin"


async def test_two_admins_cannot_deactivate_each_other_at_once(client, factory, admin, site):
    colleague = await factory.create_user(Role.ADMIN, site, invited_by_id=admin.id)

    responses = await asyncio.gather(
        set_active(client, admin, colleague, False), set_active(client, colleague, admin, False)
    )

    assert sum(response.is_success for response in responses) == 1


async def test_users_invited_by_a_deactivated_admin_stay_manageable(client, factory, admin, site):
    colleague = await factory.create_user(Role.ADMIN, site)
    user = await factory.create_user(Role.GUARD, invited_by_id=colleague.id)

    await set_active(client, admin, colleague, False)

    assert (await client.get(f"/users/{user.id}", auth=admin)).status_code == 200


async def test_user_detail_reports_pending_media(client, context, admin, guard, site):
    await insert_incident(context, guard, site, attachments=[build_declaration("photo")])

    assert (await client.get(f"/users/{guard.id}", auth=admin)).json()["hasPendingMedia"]
