from uuid import UUID

from fastapi import APIRouter, Request
from fastapi.responses import FileResponse
from sqlalchemy import select

from night_patrol.attachments.media_urls import decode_media_token
from night_patrol.attachments.models import Attachment
from night_patrol.attachments.schemas import AttachmentResponse
from night_patrol.attachments.service import receive_upload
from night_patrol.attachments.upload_form import UPLOAD_FORM_SCHEMA
from night_patrol.auth.caller import load_caller
from night_patrol.auth.dependencies import VerifiedClaims
from night_patrol.core.context import Context, RequestTransaction
from night_patrol.core.errors import NotFoundError
from night_patrol.incidents.models import Incident
from night_patrol.incidents.service import get_incident, select_visible_incidents
from night_patrol.users.models import Role

router = APIRouter(tags=["attachments"])

# Phones are shared, so no copy may outlive the check of access.
MEDIA_HEADERS = {"Cache-Control": "private, no-store", "X-Content-Type-Options": "nosniff"}


@router.post(
    "/incidents/{incident_id}/attachments",
    openapi_extra={
        "requestBody": {
            "required": True,
            "content": {"multipart/form-data": {"schema": UPLOAD_FORM_SCHEMA}},
        }
    },
)
async def upload_attachment(
    incident_id: UUID, request: Request, claims: VerifiedClaims, context: Context
) -> AttachmentResponse:
    """Store a file that the report declared. Sending the same file again succeeds."""
    async with context.begin_transaction() as transaction:
        guard = await load_caller(transaction, claims)
        guard.require_role(Role.GUARD)
        incident = await get_incident(transaction.session, guard, incident_id)
    return AttachmentResponse.model_validate(await receive_upload(context, incident, request))


@router.get(
    "/attachments/{attachment_id}/content",
    response_class=FileResponse,
    responses={
        200: {"content": {"*/*": {"schema": {"type": "string", "format": "binary"}}}},
        206: {"description": "The requested Range"},
    },
)
async def download_attachment(
    attachment_id: UUID, token: str, transaction: RequestTransaction
) -> FileResponse:
    """The `url` of an incident's attachment."""
    claims = decode_media_token(token, attachment_id, transaction.settings, transaction.now)
    caller = await load_caller(transaction, claims)
    visible_ids = select_visible_incidents(caller).with_only_columns(Incident.id)
    attachment = await transaction.session.scalar(
        select(Attachment).where(
            Attachment.id == attachment_id, Attachment.incident_id.in_(visible_ids)
        )
    )
    if not attachment or not attachment.file_key:
        raise NotFoundError("attachment", attachment_id)
    path = transaction.settings.media_directory / attachment.file_key
    return FileResponse(path, headers=MEDIA_HEADERS, media_type=attachment.mime)
