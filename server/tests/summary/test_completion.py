from tests.scans.requests import build_scan_body


async def test_completion_counts_distinct_checkpoints(
    client, factory, admin, guard, site, shift, checkpoint, clock
):
    await factory.create_checkpoint(site)
    for minutes in (0, 10):
        body = build_scan_body(shift, checkpoint, scannedAt=clock.format_time(minutes=minutes))
        await client.post("/scans", json=body, auth=guard)

    response = await client.get(f"/summary?siteId={site.id}&night=2027-01-08", auth=admin)

    assert response.json()["completion"] == {"scannedCount": 1, "totalCount": 2}
