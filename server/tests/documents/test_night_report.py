from dataclasses import replace
from datetime import timedelta

import pytest

from night_patrol.documents.night_report import render_night_report
from night_patrol.scans.models import ScanFlag
from night_patrol.summary.schemas import SummaryResponse
from night_patrol.users.models import Role
from tests.documents.pdf_reader import PdfReader
from tests.support.patrol_records import (
    create_emergency_response,
    create_ended_shift,
    create_incident,
    create_scan,
    create_sos_alert,
)


@pytest.fixture
def fetch_report(fetch_pdf, site, clock):
    """By default, the night that the clock starts in, read two days later."""

    async def fetch_night_report(night="2027-01-08", **arguments):
        clock.advance_time(days=2)
        return await fetch_pdf("/summary/pdf", **{"siteId": site.id, "night": night} | arguments)

    return fetch_night_report


@pytest.fixture
async def summary(client, admin, factory, site, shift, checkpoint):
    await create_scan(factory, shift, checkpoint, "2027-01-08T23:15")
    response = await client.get(f"/summary?siteId={site.id}&night=2027-01-08", auth=admin)
    return SummaryResponse.model_validate(response.json())


async def test_figures_match_the_summary(
    fetch_report, client, admin, factory, site, shift, checkpoint
):
    await factory.create_checkpoint(site, name="Roof")
    await create_scan(factory, shift, checkpoint, "2027-01-08T22:00")
    await create_scan(factory, shift, checkpoint, "2027-01-08T23:00")
    await create_incident(factory, shift, "2027-01-08T23:10")

    pdf = await fetch_report()

    response = await client.get(f"/summary?siteId={site.id}&night=2027-01-08", auth=admin)
    assert response.json()["completion"] == {"scannedCount": 1, "totalCount": 2}
    assert "1/2 Checked 2 Scans 1 Incidents 0 SOS" in pdf.text


async def test_unscanned_checkpoint_is_missed(fetch_report, checkpoint):
    assert "Main gate Missed" in (await fetch_report()).text


async def test_empty_night_has_zero_figures_and_a_notice(fetch_report):
    text = (await fetch_report()).text

    assert "0/0 Checked" in text
    assert "No shift recorded." in text


async def test_night_in_progress_is_marked(fetch_pdf, site):
    assert "still in progress" in (await fetch_pdf("/summary/pdf", siteId=site.id)).text


async def test_unsynced_shift_makes_the_report_provisional(fetch_report, shift):
    assert "these figures may change" in (await fetch_report()).text


async def test_times_are_local_to_the_site(fetch_report, factory):
    site = await factory.create_site(timezone="America/New_York")
    admin = await factory.create_user(Role.ADMIN, site)
    guard = await factory.create_user(Role.GUARD, site)
    await create_ended_shift(factory, guard, site, "2027-01-09T01:00", "2027-01-09T11:00")

    pdf = await fetch_report(siteId=site.id, user=admin)

    assert "Tomas Berg 20:00 06:00" in pdf.text


async def test_repeated_hour_names_its_offset(fetch_report, factory, shift, checkpoint):
    await create_scan(factory, shift, checkpoint, "2026-10-25T00:30")
    await create_scan(factory, shift, checkpoint, "2026-10-25T01:30")

    assert "01:30 BST, 01:30 GMT" in (await fetch_report("2026-10-24")).text


async def test_rounds_are_listed_with_their_results(fetch_report, factory, guard, site, checkpoint):
    shift = await create_ended_shift(
        factory, guard, site, "2027-01-08T22:00", "2027-01-09T00:30", round_interval_minutes=60
    )
    await create_scan(factory, shift, checkpoint, "2027-01-08T22:10")

    text = (await fetch_report()).text

    assert "1/2 Rounds" in text
    assert "1 22:00 to 23:00 Complete" in text
    assert "2 23:00 to 00:00 Overdue" in text
    assert "Main gate ✔ ✖" in text


async def test_flagged_scan_is_listed(fetch_report, factory, shift, checkpoint):
    flags = [ScanFlag.MOCKED_POSITION]
    await create_scan(factory, shift, checkpoint, "2027-01-08T22:00", flags=flags)

    assert "22:00 Amara Okafor Simulated location" in (await fetch_report()).text


async def test_alerts_are_listed_in_time_order(fetch_report, factory, shift):
    await create_sos_alert(factory, shift, "2027-01-08T23:00")
    await create_emergency_response(factory, shift, "2027-01-08T22:00", note="By the <fence>")

    text = (await fetch_report()).text

    assert text.index("22:00 Intruder seen By the <fence>") < text.index("23:00 SOS")


async def test_daytime_activity_is_listed_apart(fetch_report, factory, shift, checkpoint):
    await create_scan(factory, shift, checkpoint, "2027-01-08T12:00")

    night_text, daytime_text = (await fetch_report()).text.split("Daytime")

    assert "0/1 Checked" in night_text
    assert "Amara Okafor: 12:00" in daytime_text


def test_scan_times_stay_in_order_after_a_right_to_left_name(summary, clock):
    [scan] = summary.checkpoints[0].scans
    scan.guard_name = "שרה"
    later_scan = replace(scan, scanned_at=scan.scanned_at + timedelta(minutes=30))
    summary.checkpoints[0].scans.append(later_scan)

    pdf = PdfReader(render_night_report(summary, clock()))

    assert any(line.endswith(":23:15,23:45") for line in pdf.list_printed_lines())


def test_500_checkpoints_with_the_longest_name_are_all_listed(summary, clock):
    summary.checkpoints[0].name = "W" * 60
    summary.checkpoints *= 500

    pdf = PdfReader(render_night_report(summary, clock()))

    assert pdf.text.count("Amara Okafor: 23:15") == 500


def test_row_taller_than_a_page_keeps_every_scan(summary, clock):
    summary.checkpoints[0].scans *= 1500

    pdf = PdfReader(render_night_report(summary, clock()))

    assert pdf.text.count("23:15") == 1500
