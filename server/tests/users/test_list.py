import base64
import json
from uuid import uuid4

import pytest

from night_patrol.users.models import Role
from tests.users.requests import build_invitation_body


@pytest.fixture
def create_guards(factory, site):
    async def create_named_guards(*names):
        return [await factory.create_user(Role.GUARD, site, name=name) for name in names]

    return create_named_guards


async def fetch_page(client, admin, **params):
    return (await client.get("/users", params=params, auth=admin)).json()


async def fetch_every_page(client, admin, **params):
    page = await fetch_page(client, admin, **params)
    users = page["items"]
    while page["nextCursor"]:
        page = await fetch_page(client, admin, cursor=page["nextCursor"], **params)
        users += page["items"]
    return users


async def list_names(client, admin, **params):
    return [user["name"] for user in await fetch_every_page(client, admin, **params)]


async def test_another_admins_users_are_left_out(client, factory, admin):
    await factory.create_user(Role.GUARD, await factory.create_site())

    assert await list_names(client, admin) == ["Daniel Reyes"]


async def test_invited_user_with_no_site_is_listed(client, admin, site):
    await client.post("/users", json=build_invitation_body(site, siteIds=[]), auth=admin)

    assert await list_names(client, admin, status="invited") == ["Jas Kaur"]


@pytest.mark.parametrize(
    ("search", "expected_names"), [(" okafor  AMA ", ["Amara Okafor"]), ("%", [])]
)
async def test_search_matches_words_as_text(client, admin, guard, search, expected_names):
    assert await list_names(client, admin, search=search) == expected_names


async def test_role_filter_leaves_out_other_roles(client, admin, guard, secretary):
    assert await list_names(client, admin, role="secretary") == ["Mei Chen"]


@pytest.mark.parametrize("limit", [50, 1], ids=["one page", "a page each"])
async def test_order_is_by_name_whatever_its_case_or_accents(client, admin, create_guards, limit):
    await create_guards("Zoe Adams", "Émile Roux", "amara Okafor", "Farid Nasser", "BELLA Cruz")

    assert await list_names(client, admin, role="guard", limit=limit) == [
        "amara Okafor",
        "BELLA Cruz",
        "Émile Roux",
        "Farid Nasser",
        "Zoe Adams",
    ]


async def test_pages_list_each_user_of_the_same_name_once(client, admin, create_guards):
    guards = await create_guards(*["Jas Kaur"] * 5)

    users = await fetch_every_page(client, admin, role="guard", limit=2)

    assert [user["id"] for user in users] == sorted(str(guard.id) for guard in guards)


async def test_search_results_are_paged_by_name(client, admin, create_guards):
    await create_guards("Zoe Kaur", "Mei Chen", "ana Kaur", "Jas Kaur")

    names = await list_names(client, admin, search="kaur", limit=1)

    assert names == ["ana Kaur", "Jas Kaur", "Zoe Kaur"]


async def test_user_added_before_the_cursor_repeats_no_row(client, admin, create_guards):
    await create_guards("Bella Cruz", "Zoe Adams")
    cursor = (await fetch_page(client, admin, role="guard", limit=1))["nextCursor"]
    await create_guards("Amara Okafor")

    page = await fetch_page(client, admin, role="guard", cursor=cursor)

    assert [user["name"] for user in page["items"]] == ["Zoe Adams"]


@pytest.mark.parametrize("sort_key", [["a\0", str(uuid4())], ["Jas Kaur"]], ids=["NUL", "no id"])
async def test_invalid_cursor_is_refused(client, admin, sort_key):
    cursor = base64.urlsafe_b64encode(json.dumps(sort_key).encode()).decode()

    assert (await fetch_page(client, admin, cursor=cursor))["errorCode"] == "invalid_request"
