import pytest

from night_patrol.deletion_requests.jobs import complete_due_deletions
from night_patrol.users.models import Role, User
from tests.sos.requests import insert_alert


@pytest.fixture
async def request_url(client, guard):
    request = (await client.post("/deletion-requests", auth=guard)).json()
    return f"/deletion-requests/{request['id']}"


async def run_deadline_job(context):
    async with context.begin_transaction() as transaction:
        await complete_due_deletions(transaction)


async def fetch_name(factory, user):
    return (await factory.fetch_records(User, User.id == user.id))[0].name


async def test_second_request_returns_the_open_one(client, guard, request_url):
    response = await client.post("/deletion-requests", auth=guard)

    assert request_url.endswith(response.json()["id"])


@pytest.mark.parametrize(("days", "expected_name"), [(29, "Amara Okafor"), (30, "Former user")])
async def test_open_request_is_carried_out_on_day_30(
    context, factory, guard, clock, request_url, days, expected_name
):
    clock.advance_time(days=days)

    await run_deadline_job(context)

    assert await fetch_name(factory, guard) == expected_name


async def test_request_of_a_guard_off_shift_is_carried_out_14_hours_early(
    context, factory, guard, clock, request_url
):
    clock.advance_time(days=29, hours=10)

    await run_deadline_job(context)

    assert await fetch_name(factory, guard) == "Former user"


@pytest.mark.parametrize(("hours", "expected_name"), [(23, "Amara Okafor"), (24, "Former user")])
async def test_active_shift_postpones_the_erasure_until_the_deadline(
    context, factory, guard, site, clock, request_url, hours, expected_name
):
    clock.advance_time(days=29, hours=hours)
    await factory.create_shift(guard, site)

    await run_deadline_job(context)

    assert await fetch_name(factory, guard) == expected_name


async def test_rejected_request_is_not_carried_out(
    client, context, factory, admin, guard, clock, request_url
):
    await client.post(f"{request_url}/reject", json={"reason": "An open inquiry"}, auth=admin)
    clock.advance_time(days=30)

    await run_deadline_job(context)

    assert await fetch_name(factory, guard) == "Amara Okafor"


async def test_requester_reads_the_rejection_reason(client, admin, guard, request_url):
    await client.post(f"{request_url}/reject", json={"reason": "An open inquiry"}, auth=admin)

    [request] = (await client.get("/deletion-requests", auth=guard)).json()["items"]

    assert request["rejectionReason"] == "An open inquiry"


async def test_rejected_request_cannot_be_approved(client, admin, request_url):
    await client.post(f"{request_url}/reject", json={"reason": "An open inquiry"}, auth=admin)

    response = await client.post(f"{request_url}/approve", auth=admin)

    assert response.json()["errorCode"] == "request_handled"


async def test_blank_rejection_reason_is_refused(client, admin, request_url):
    response = await client.post(f"{request_url}/reject", json={"reason": " "}, auth=admin)

    assert response.status_code == 422


@pytest.mark.parametrize("role", Role)
async def test_request_is_hidden_from_another_site(client, factory, request_url, role):
    outsider = await factory.create_user(role, await factory.create_site())

    assert (await client.get("/deletion-requests", auth=outsider)).json()["items"] == []


async def test_approval_needs_all_of_the_users_sites(client, factory, admin, site):
    shared_guard = await factory.create_user(Role.GUARD, site, await factory.create_site())
    request = (await client.post("/deletion-requests", auth=shared_guard)).json()

    response = await client.post(f"/deletion-requests/{request['id']}/approve", auth=admin)

    assert response.json()["errorCode"] == "user_has_other_sites"


async def test_last_admin_cannot_request_deletion(client, admin):
    assert (await client.post("/deletion-requests", auth=admin)).json()["errorCode"] == "last_admin"


async def test_deadline_job_skips_an_admin_who_became_the_last(
    client, context, factory, admin, site, clock
):
    colleague = await factory.create_user(Role.ADMIN, site)
    await client.post("/deletion-requests", auth=admin)
    await client.patch(f"/users/{colleague.id}", json={"active": False}, auth=admin)
    clock.advance_time(days=30)

    await run_deadline_job(context)

    assert await fetch_name(factory, admin) == "Daniel Reyes"


async def test_lookup_names_only_deleted_accounts(client, admin, guard, request_url):
    await client.post(f"{request_url}/approve", auth=admin)
    body = {"userIds": [str(admin.id), str(guard.id)]}

    response = await client.post("/deleted-accounts/lookup", json=body)

    assert response.json() == {"userIds": [str(guard.id)]}


async def test_approval_is_refused_while_an_sos_is_unacknowledged(
    client, factory, admin, guard, site, request_url
):
    await insert_alert(factory, guard, site)

    response = await client.post(f"{request_url}/approve", auth=admin)

    assert response.json()["errorCode"] == "sos_active"
