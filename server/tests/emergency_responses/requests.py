from uuid import uuid4

from night_patrol.emergency_responses.models import EmergencyResponse, ResponsePreset


def build_response_body(shift, **fields):
    defaults = {
        "id": str(uuid4()),
        "shiftId": str(shift.id),
        "preset": "intruder",
        "lat": 51.5,
        "lng": 0.02,
        "sentAt": shift.started_at.isoformat(),
    }
    return defaults | fields


async def insert_response(factory, shift):
    return await factory.insert_record(
        EmergencyResponse(
            guard_id=shift.guard_id,
            shift_id=shift.id,
            site_id=shift.site_id,
            preset=ResponsePreset.FIRE,
            sent_at=factory.now,
            received_at=factory.now,
        )
    )
