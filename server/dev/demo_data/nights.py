"""Shifts on the past nights and one active shift, with a round every two hours."""

import random
from dataclasses import dataclass
from datetime import date, timedelta

from dev.demo_data.sites import DemoFirm
from night_patrol.checkpoints.models import Checkpoint
from night_patrol.core.context import Transaction
from night_patrol.scans.models import PatrolScan
from night_patrol.shifts.models import Shift, ShiftStatus
from night_patrol.sites.models import Site
from night_patrol.summary.nights import compute_night_window, get_current_night
from night_patrol.users.models import User

NIGHT_COUNT = 4
ROUND_COUNT = 5
ROUND_INTERVAL = timedelta(hours=2)
MISSED_SCAN_PROBABILITY = 0.04
ACTIVE_SHIFT_AGE = timedelta(minutes=25)
GUARD_BY_SITE = {"Harbour Yard": "amara", "Mill Court": "jas"}


@dataclass
class DemoShift:
    shift: Shift
    scans: list[PatrolScan]


async def seed_past_nights(transaction: Transaction, firm: DemoFirm) -> list[DemoShift]:
    """Return the shifts, each site's newest first."""
    generator = random.Random(1)
    demo_shifts = []
    for site_name, guard_name in GUARD_BY_SITE.items():
        site = firm.sites[site_name]
        for age_days in range(1, NIGHT_COUNT + 1):
            night = get_current_night(transaction.now, site.timezone) - timedelta(days=age_days)
            shift = build_shift(site, firm.users[guard_name], night, generator)
            transaction.session.add(shift)
            await transaction.session.flush()
            # The last checkpoint was missed all of last night.
            checkpoints = firm.checkpoints[site_name][: -1 if age_days == 1 else None]
            scans = build_scans(shift, checkpoints, generator)
            transaction.session.add_all(scans)
            demo_shifts.append(DemoShift(shift, scans))
    return demo_shifts


async def seed_active_shift(transaction: Transaction, firm: DemoFirm) -> DemoShift:
    started_at = transaction.now - ACTIVE_SHIFT_AGE
    shift = Shift(
        guard_id=firm.users["tomas"].id,
        site_id=firm.sites["Harbour Yard"].id,
        round_interval_minutes=firm.sites["Harbour Yard"].round_interval_minutes,
        status=ShiftStatus.ACTIVE,
        started_at=started_at,
        received_at=started_at,
    )
    transaction.session.add(shift)
    await transaction.session.flush()
    planned_scans = build_scans(shift, firm.checkpoints["Harbour Yard"], random.Random(1))
    scans = [scan for scan in planned_scans if scan.scanned_at <= transaction.now]
    transaction.session.add_all(scans)
    return DemoShift(shift, scans)


def build_shift(site: Site, guard: User, night: date, generator: random.Random) -> Shift:
    started_at = compute_night_window(night, site.timezone).start + timedelta(hours=2)
    ended_at = (
        started_at + ROUND_COUNT * ROUND_INTERVAL + timedelta(minutes=generator.randint(1, 6))
    )
    return Shift(
        guard_id=guard.id,
        site_id=site.id,
        round_interval_minutes=site.round_interval_minutes,
        status=ShiftStatus.ENDED,
        started_at=started_at,
        received_at=started_at,
        ended_at=ended_at,
        end_received_at=ended_at,
    )


def build_scans(
    shift: Shift, checkpoints: list[Checkpoint], generator: random.Random
) -> list[PatrolScan]:
    scans = []
    for round_index in range(ROUND_COUNT):
        scanned_at = shift.started_at + round_index * ROUND_INTERVAL
        for checkpoint in checkpoints:
            scanned_at += timedelta(minutes=generator.randint(4, 9))
            if generator.random() < MISSED_SCAN_PROBABILITY:
                continue
            scans.append(
                PatrolScan(
                    guard_id=shift.guard_id,
                    shift_id=shift.id,
                    site_id=shift.site_id,
                    checkpoint_id=checkpoint.id,
                    scanned_at=scanned_at,
                    received_at=scanned_at,
                    lat=checkpoint.lat,
                    lng=checkpoint.lng,
                    accuracy_m=generator.randint(5, 15),
                )
            )
    return scans
