"""Each route ends its transaction before it renders, so that no render holds a connection."""

from typing import Any
from uuid import UUID

from fastapi import APIRouter, Response

from night_patrol.attachments.router import MEDIA_HEADERS
from night_patrol.auth.caller import load_caller
from night_patrol.auth.dependencies import VerifiedClaims
from night_patrol.checkpoints.qr_payloads import format_qr_payload
from night_patrol.checkpoints.service import list_checkpoints
from night_patrol.core.context import Context
from night_patrol.core.schemas import Night
from night_patrol.documents.incident_report import render_incident_report
from night_patrol.documents.label_sheet import Label, render_label_sheet
from night_patrol.documents.night_report import render_night_report
from night_patrol.documents.rendering import render_in_subprocess
from night_patrol.incidents.responses import build_incident_response
from night_patrol.incidents.service import get_incident
from night_patrol.sites.service import get_site
from night_patrol.summary.default_night import choose_default_night
from night_patrol.summary.router import SiteId
from night_patrol.summary.service import build_summary
from night_patrol.users.models import Role

PDF_MEDIA_TYPE = "application/pdf"
PDF_RESPONSES: dict[int | str, dict[str, Any]] = {
    200: {"content": {PDF_MEDIA_TYPE: {"schema": {"type": "string", "format": "binary"}}}}
}

# FastAPI would document the error replies with the media type of a PDF response class.
router = APIRouter(tags=["documents"], default_response_class=Response, responses=PDF_RESPONSES)


def build_pdf_response(content: bytes) -> Response:
    return Response(content, headers=MEDIA_HEADERS, media_type=PDF_MEDIA_TYPE)


@router.get("/sites/{site_id}/labels/pdf")
async def get_label_sheet_pdf(site_id: UUID, claims: VerifiedClaims, context: Context) -> Response:
    """A QR label for each active checkpoint, in patrol order."""
    async with context.begin_transaction() as transaction:
        admin = await load_caller(transaction, claims)
        admin.require_role(Role.ADMIN)
        site = await get_site(transaction.session, admin, site_id)
        labels = [
            Label(f"{checkpoint.order}. {checkpoint.name}", format_qr_payload(checkpoint))
            for checkpoint in await list_checkpoints(transaction.session, site_id)
            if checkpoint.active
        ]
    content = await render_in_subprocess(
        render_label_sheet, labels, site.name, site.timezone, transaction.now
    )
    return build_pdf_response(content)


@router.get("/summary/pdf")
async def get_night_report_pdf(
    site_id: SiteId, claims: VerifiedClaims, context: Context, night: Night | None = None
) -> Response:
    """What `GET /summary` gives for the same parameters."""
    async with context.begin_transaction() as transaction:
        caller = await load_caller(transaction, claims)
        caller.require_role(Role.ADMIN, Role.SECRETARY)
        site = await get_site(transaction.session, caller, site_id)
        night = night or await choose_default_night(transaction, site)
        summary = await build_summary(transaction, site, night)
    content = await render_in_subprocess(render_night_report, summary, transaction.now)
    return build_pdf_response(content)


@router.get("/incidents/{incident_id}/pdf")
async def get_incident_pdf(incident_id: UUID, claims: VerifiedClaims, context: Context) -> Response:
    """The report with its photos, signature, timeline and the SHA-256 of each file."""
    async with context.begin_transaction() as transaction:
        caller = await load_caller(transaction, claims)
        record = await get_incident(transaction.session, caller, incident_id)
        incident = await build_incident_response(transaction, caller, record)
    content = await render_in_subprocess(
        render_incident_report, incident, context.settings.media_directory, transaction.now
    )
    return build_pdf_response(content)
