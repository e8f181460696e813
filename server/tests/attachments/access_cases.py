from night_patrol.users.models import Role
from tests.attachments.samples import PHOTO
from tests.incidents.requests import build_declaration, insert_incident
from tests.support.access import PUBLIC, AccessCase


async def build_upload(scope):
    declaration = build_declaration("photo")
    incident = await insert_incident(
        scope.factory.context, scope.users[Role.GUARD], scope.site, attachments=[declaration]
    )
    return {
        "path_params": {"incident_id": incident.id},
        "data": {"id": declaration["id"]},
        "files": {"file": PHOTO},
    }


ACCESS_CASES = [
    AccessCase("POST /incidents/{incident_id}/attachments", (Role.GUARD,), build_upload),
    # Its token is in the URL; test_downloads.py checks its access.
    AccessCase("GET /attachments/{attachment_id}/content", PUBLIC),
]
