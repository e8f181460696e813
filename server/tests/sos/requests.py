from uuid import uuid4

from night_patrol.sos.models import SosAlert


def build_sos_body(clock, **fields):
    defaults = {"id": str(uuid4()), "startedAt": clock.format_time(), "lat": 51.5, "lng": 0.02}
    return defaults | fields


async def insert_alert(factory, guard, site, **columns):
    defaults = {"started_at": factory.now, "received_at": factory.now}
    alert = SosAlert(guard_id=guard.id, site_id=site.id, **defaults | columns)
    return await factory.insert_record(alert)
