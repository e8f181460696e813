from uuid import uuid4

from night_patrol.incidents.schemas import IncidentCreate
from night_patrol.incidents.service import create_incident


def build_declaration(kind, **fields):
    defaults = {"id": str(uuid4()), "kind": kind, "mime": "video/mp4", "sizeBytes": 1000}
    return defaults | fields


def build_incident_body(site, **fields):
    defaults = {
        "id": str(uuid4()),
        "siteId": str(site.id),
        "category": "damage",
        "severity": "medium",
        "title": "Broken lock on gate 2",
        "description": "Padlock cut and left on the ground.",
        "lat": 51.5,
        "lng": 0.02,
        "occurredAt": site.created_at.isoformat(),
    }
    return defaults | fields


async def insert_incident(context, guard, site, **fields):
    """Store a report without HTTP. `fields` are spelled as in the request."""
    request = IncidentCreate(**build_incident_body(site, **fields))
    async with context.begin_transaction() as transaction:
        incident, _ = await create_incident(transaction, guard.id, request)
    return incident
