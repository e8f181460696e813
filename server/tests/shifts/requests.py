from uuid import uuid4


def build_shift_body(site, started_at, **fields):
    return {"id": str(uuid4()), "siteId": str(site.id), "startedAt": started_at} | fields


async def post_shift_start(client, guard, site, started_at):
    return await client.post("/shifts", json=build_shift_body(site, started_at), auth=guard)


async def post_shift_end(client, guard, shift, ended_at):
    return await client.post(f"/shifts/{shift.id}/end", json={"endedAt": ended_at}, auth=guard)
