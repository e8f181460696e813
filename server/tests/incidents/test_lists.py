import pytest

from night_patrol.users.models import Role
from tests.incidents.requests import insert_incident


@pytest.fixture
def fetch_titles(client, admin):
    async def fetch_incident_titles(user=admin, **params):
        response = await client.get("/incidents", params=params, auth=user)
        return [item["title"] for item in response.json()["items"]]

    return fetch_incident_titles


async def test_pages_hold_every_incident_once_newest_first(client, admin, insert_report, clock):
    for minutes in (2, 0, 1):
        await insert_report(title=str(minutes), occurredAt=clock.format_time(minutes=minutes))

    first_page = (await client.get("/incidents?limit=2", auth=admin)).json()
    params = {"cursor": first_page["nextCursor"]}
    last_page = (await client.get("/incidents", params=params, auth=admin)).json()

    assert [item["title"] for item in first_page["items"] + last_page["items"]] == ["2", "1", "0"]


async def test_guard_lists_only_their_own_reports(insert_report, fetch_titles, factory, site):
    await insert_report()

    assert await fetch_titles(await factory.create_user(Role.GUARD, site)) == []


@pytest.mark.parametrize("role", [Role.ADMIN, Role.SECRETARY])
async def test_list_omits_other_sites(insert_report, fetch_titles, factory, role):
    await insert_report()

    assert await fetch_titles(await factory.create_user(role, await factory.create_site())) == []


async def test_site_filter_omits_the_admins_other_sites(
    context, factory, site, insert_report, fetch_titles
):
    other_site = await factory.create_site()
    other_guard = await factory.create_user(Role.GUARD, other_site)
    admin = await factory.create_user(Role.ADMIN, site, other_site)
    await insert_report(title="Here")
    await insert_incident(context, other_guard, other_site, title="There")

    assert await fetch_titles(admin, siteId=str(other_site.id)) == ["There"]


async def test_status_filter_takes_several_values(client, admin, insert_report, fetch_titles):
    await insert_report(title="New")
    incident = await insert_report(title="Reviewed")
    await client.post(
        f"/incidents/{incident.id}/status", json={"status": "under_review"}, auth=admin
    )

    assert await fetch_titles(status=["under_review", "closed"]) == ["Reviewed"]


async def test_severity_filter(insert_report, fetch_titles):
    await insert_report(title="Litter", severity="low")
    await insert_report(title="Fire", severity="high")

    assert await fetch_titles(severity="high") == ["Fire"]


async def test_night_filter_runs_from_eight_to_eight_in_site_time(context, factory, fetch_titles):
    site = await factory.create_site(timezone="Asia/Tokyo")
    guard = await factory.create_user(Role.GUARD, site)
    for local_time in ("05T07:59", "05T08:00", "06T07:59", "06T08:00"):
        occurred_at = f"2027-01-{local_time}:00+09:00"
        await insert_incident(context, guard, site, title=local_time, occurredAt=occurred_at)

    titles = await fetch_titles(guard, firstNight="2027-01-05", lastNight="2027-01-05")

    assert titles == ["06T07:59", "05T08:00"]


async def test_item_has_the_guards_current_name(client, admin, guard, insert_report):
    await insert_report()
    await client.patch("/me", json={"name": "Amara Berg"}, auth=guard)

    [item] = (await client.get("/incidents", auth=admin)).json()["items"]

    assert item["guardName"] == "Amara Berg"
