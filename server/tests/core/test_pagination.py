"""Paging, through the list of shifts."""

from tests.shifts.requests import post_shift_start


async def test_cursor_continues_after_the_first_page(client, guard, site, shift, clock):
    await post_shift_start(client, guard, site, clock.format_time(hours=1))
    cursor = (await client.get("/shifts?limit=1", auth=guard)).json()["nextCursor"]

    page = (await client.get("/shifts", params={"limit": 1, "cursor": cursor}, auth=guard)).json()

    assert ([item["id"] for item in page["items"]], page["nextCursor"]) == ([str(shift.id)], None)


async def test_malformed_cursor_is_named(client, guard):
    response = await client.get("/shifts?cursor=abc", auth=guard)

    assert "cursor" in response.json()["message"]
