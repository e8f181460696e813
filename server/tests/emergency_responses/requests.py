from uuid import uuid4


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
