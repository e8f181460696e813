import pytest

from night_patrol.sos.models import SosState
from night_patrol.users.models import Role
from tests.support.patrol_records import create_incident, create_scan, create_sos_alert
from tests.support.query_counter import count_queries


@pytest.fixture
def fetch_history(client, guard):
    async def fetch_history_page(**params):
        response = await client.get("/history", params=params, auth=guard)
        assert response.status_code == 200, response.text
        return response.json()

    return fetch_history_page


async def create_one_of_each_record(factory, shift, checkpoint):
    await create_scan(factory, shift, checkpoint, "2027-01-08T22:10")
    await create_sos_alert(factory, shift, "2027-01-08T22:20")
    await create_incident(factory, shift, "2027-01-08T22:30")


async def test_history_lists_each_kind_newest_first_with_its_shift(
    factory, fetch_history, shift, checkpoint
):
    await create_one_of_each_record(factory, shift, checkpoint)

    entries = (await fetch_history())["items"]

    assert [(entry["kind"], entry["shift"]["id"]) for entry in entries] == [
        (kind, str(shift.id)) for kind in ("incident", "sos", "scan", "shift_start")
    ]


async def test_history_leaves_out_other_guards(factory, fetch_history, site, checkpoint):
    other_shift = await factory.create_shift(await factory.create_user(Role.GUARD, site), site)
    await create_one_of_each_record(factory, other_shift, checkpoint)

    assert (await fetch_history())["items"] == []


@pytest.mark.parametrize("create_record", [create_incident, create_sos_alert])
async def test_record_made_off_shift_is_listed_with_no_shift(
    factory, fetch_history, shift, create_record
):
    record = await create_record(factory, shift, "2027-01-09T13:00", shift_id=None)

    entry = (await fetch_history())["items"][0]

    assert (entry["id"], entry["shift"]) == (str(record.id), None)


async def test_sos_with_no_site_is_listed(factory, fetch_history, shift):
    await create_sos_alert(factory, shift, "2027-01-09T13:00", shift_id=None, site_id=None)

    entry = (await fetch_history())["items"][0]

    assert (entry["kind"], entry["site"]) == ("sos", None)


async def test_sos_entry_names_who_acknowledged(factory, fetch_history, admin, shift):
    await create_sos_alert(
        factory,
        shift,
        "2027-01-08T22:20",
        state=SosState.ACKNOWLEDGED,
        ack_by=admin.id,
        ack_at=factory.now,
    )

    entry = (await fetch_history())["items"][0]

    assert (entry["state"], entry["ackByName"]) == ("acknowledged", "Daniel Reyes")


async def test_names_survive_archiving(
    client, factory, fetch_history, admin, site, shift, checkpoint
):
    await create_scan(factory, shift, checkpoint, "2027-01-08T22:10")
    (await client.delete(f"/checkpoints/{checkpoint.id}", auth=admin)).raise_for_status()
    (await client.delete(f"/sites/{site.id}", auth=admin)).raise_for_status()

    entry = (await fetch_history())["items"][0]

    assert (entry["checkpointName"], entry["site"]["name"]) == ("Main gate", "Harbour Yard")


async def test_pages_hold_every_entry_once_when_times_are_equal(
    factory, fetch_history, shift, checkpoint
):
    records = [shift, await create_incident(factory, shift, shift.started_at)]
    records += [await create_scan(factory, shift, checkpoint, shift.started_at) for _ in range(3)]

    pages = [await fetch_history(limit=2)]
    while cursor := pages[-1]["nextCursor"]:
        pages.append(await fetch_history(limit=2, cursor=cursor))

    entry_ids = [entry["id"] for page in pages for entry in page["items"]]
    assert sorted(entry_ids) == sorted(str(record.id) for record in records)


async def test_query_count_does_not_grow_with_the_entries(
    context, factory, fetch_history, shift, checkpoint
):
    await create_one_of_each_record(factory, shift, checkpoint)
    initial_count = await count_queries(context.engine, fetch_history())
    for _ in range(3):
        await create_one_of_each_record(factory, shift, checkpoint)

    assert await count_queries(context.engine, fetch_history()) == initial_count
