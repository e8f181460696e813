from datetime import timedelta

from dev.demo_data.nights import DemoShift
from dev.demo_data.sites import DemoFirm
from night_patrol.core.context import Transaction
from night_patrol.emergency_responses.models import EmergencyResponse, ResponsePreset

# The index of the shift, the index of the scan that it follows, the preset and the note.
DEMO_RESPONSES = [
    (0, 12, ResponsePreset.INTRUDER, "Two people at the east fence"),
    (0, 14, ResponsePreset.ALL_CLEAR, "They left toward the main road"),
    (-3, 6, ResponsePreset.FIRE, "Smoke from the bin store"),
]


async def seed_emergency_responses(
    transaction: Transaction, firm: DemoFirm, demo_shifts: list[DemoShift]
) -> None:
    """All are acknowledged, so the dashboard opens with nothing waiting."""
    for shift_index, scan_index, preset, note in DEMO_RESPONSES:
        scan = demo_shifts[shift_index].scans[scan_index]
        sent_at = scan.scanned_at + timedelta(minutes=2)
        transaction.session.add(
            EmergencyResponse(
                guard_id=scan.guard_id,
                shift_id=scan.shift_id,
                site_id=scan.site_id,
                preset=preset,
                note=note,
                lat=scan.lat,
                lng=scan.lng,
                position_at=scan.scanned_at,
                sent_at=sent_at,
                received_at=sent_at,
                ack_by=firm.users["daniel"].id,
                ack_at=sent_at + timedelta(seconds=40),
            )
        )
