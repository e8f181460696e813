from uuid import uuid4


def build_shift_body(site, started_at, **fields):
    return {"id": str(uuid4()), "siteId": str(site.id), "startedAt": started_at} | fields
