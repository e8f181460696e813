from uuid import uuid4

from night_patrol.checkpoints.qr_payloads import format_qr_payload


def build_scan_body(shift, checkpoint, **fields):
    defaults = {
        "id": str(uuid4()),
        "shiftId": str(shift.id),
        "qrPayload": format_qr_payload(checkpoint),
        "scannedAt": shift.started_at.isoformat(),
        "lat": 51.5,
        "lng": 0.02,
        "accuracyM": 8,
        "offline": False,
    }
    return defaults | fields
