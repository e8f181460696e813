from uuid import uuid4


def build_ping(shift, **fields):
    defaults = {
        "id": str(uuid4()),
        "shiftId": str(shift.id),
        "at": shift.started_at.isoformat(),
        "lat": 51.5,
        "lng": 0.02,
        "accuracyM": 8,
        "battery": 0.8,
    }
    return defaults | fields
