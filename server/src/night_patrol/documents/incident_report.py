"""One incident on paper. It lays out what the caller sees on the incident's screen."""

from datetime import datetime
from pathlib import Path

from reportlab.platypus import Flowable, Spacer, Table

from night_patrol.attachments.models import AttachmentKind, UploadState
from night_patrol.attachments.schemas import AttachmentResponse
from night_patrol.documents import typography
from night_patrol.documents.blocks import (
    Row,
    build_heading,
    build_notice,
    build_panel,
    build_table,
    format_enum,
)
from night_patrol.documents.images import build_image
from night_patrol.documents.local_times import format_date_time
from night_patrol.documents.pages import CONTENT_WIDTH, build_pdf
from night_patrol.documents.typography import build_paragraph
from night_patrol.incidents.schemas import IncidentResponse

PHOTO_COLUMN_COUNT = 2
PHOTO_GAP = 12
PHOTO_SIZE = CONTENT_WIDTH / PHOTO_COLUMN_COUNT - PHOTO_GAP
SIGNATURE_WIDTH = 220
SIGNATURE_HEIGHT = 80
# A heading and a caption, which stay on the page of their image.
IMAGE_TEXT_HEIGHT = 80

MISSING_FILE_TEXTS = {UploadState.PENDING: "Not received yet", UploadState.FAILED: "Upload failed"}
HASH_STYLE = typography.CELL.clone("hash", fontSize=7.5)


def format_file_name(attachment: AttachmentResponse, incident: IncidentResponse) -> str:
    """Photo, or Photo 2 when the report has several."""
    if attachment.kind == AttachmentKind.IMAGE_SIGNATURE:
        return "Signature"
    same_kind = [other for other in incident.attachments if other.kind == attachment.kind]
    name = format_enum(attachment.kind)
    return f"{name} {same_kind.index(attachment) + 1}" if len(same_kind) > 1 else name


def build_facts(incident: IncidentResponse) -> Flowable:
    has_position = incident.lat is not None and incident.lng is not None
    rows = [
        {
            "Site": incident.site_name,
            "Reported by": incident.guard_name,
            "Occurred": format_date_time(incident.occurred_at, incident.timezone),
        },
        {
            "Category": format_enum(incident.category),
            "Severity": format_enum(incident.severity),
            "Status": format_enum(incident.status),
        },
        {
            "Number": str(incident.number),
            "Position": f"{incident.lat:.5f}, {incident.lng:.5f}"
            if has_position
            else "Not available",
            "Received": format_date_time(incident.received_at, incident.timezone),
        },
    ]
    return build_panel([[build_fact(*fact) for fact in row.items()] for row in rows])


def build_fact(name: str, value: str) -> list[Flowable]:
    return [build_paragraph(name.upper(), typography.OVERLINE), build_paragraph(value)]


def build_photos(incident: IncidentResponse, media_directory: Path) -> list[Flowable]:
    cells = [
        [
            build_image(media_directory / attachment.file_key, PHOTO_SIZE, PHOTO_SIZE),
            Spacer(0, 4),
            build_paragraph(format_file_name(attachment, incident), typography.CAPTION),
        ]
        for attachment in incident.attachments
        if attachment.kind == AttachmentKind.PHOTO and attachment.file_key
    ]
    rows = [
        Table(
            [cells[index : index + PHOTO_COLUMN_COUNT]],
            colWidths=PHOTO_SIZE + PHOTO_GAP,
            hAlign="LEFT",
            style=[("VALIGN", (0, 0), (-1, -1), "TOP"), ("LEFTPADDING", (0, 0), (-1, -1), 0)],
        )
        for index in range(0, len(cells), PHOTO_COLUMN_COUNT)
    ]
    return [*build_heading("Photos", PHOTO_SIZE + IMAGE_TEXT_HEIGHT), *rows] if rows else []


def build_signature(incident: IncidentResponse, media_directory: Path) -> list[Flowable]:
    for attachment in incident.attachments:
        if attachment.id == incident.signature_file_id and attachment.file_key:
            path = media_directory / attachment.file_key
            return [
                *build_heading("Signature", SIGNATURE_HEIGHT + IMAGE_TEXT_HEIGHT),
                build_image(path, SIGNATURE_WIDTH, SIGNATURE_HEIGHT),
                build_paragraph(f"Signed by {incident.guard_name}", typography.CAPTION),
            ]
    return []


def build_timeline(incident: IncidentResponse) -> list[Flowable]:
    rows: list[Row] = [
        [
            build_paragraph(format_enum(entry.status), typography.STRONG_CELL),
            format_date_time(entry.changed_at, incident.timezone),
            "\n".join(filter(None, [entry.actor_name, entry.note and f"“{entry.note}”"])),
        ]
        for entry in incident.timeline
    ]
    return [*build_heading("Timeline"), build_table({"Status": 18, "Time": 26, "By": 56}, rows)]


def format_file_details(attachment: AttachmentResponse) -> str:
    size = f"{attachment.size_bytes:,} bytes"
    if attachment.duration_s is None:
        return size
    minutes, seconds = divmod(round(attachment.duration_s), 60)
    return f"{size}, {minutes}:{seconds:02}"


def build_files(incident: IncidentResponse) -> list[Flowable]:
    rows: list[Row] = [
        [
            build_paragraph(format_file_name(attachment, incident), typography.STRONG_CELL),
            format_file_details(attachment) if attachment.sha256 else "",
            build_paragraph(attachment.sha256, HASH_STYLE)
            if attachment.sha256
            else build_paragraph(
                MISSING_FILE_TEXTS[attachment.upload_state], typography.DANGER_CELL
            ),
        ]
        for attachment in incident.attachments
    ]
    if not rows:
        return []
    columns = {"File": 12, "Size": 24, "SHA-256 of the original file": 64}
    return [*build_heading("Files"), build_table(columns, rows)]


def render_incident_report(
    incident: IncidentResponse, media_directory: Path, now: datetime
) -> bytes:
    content = [build_paragraph(incident.title, typography.TITLE), build_facts(incident)]
    if incident.future_time:
        content.append(build_notice("Check the time: this report arrived before it occurred."))
    if incident.description:
        content += [*build_heading("Description"), build_paragraph(incident.description)]
    content += build_photos(incident, media_directory)
    content += build_signature(incident, media_directory)
    content += build_timeline(incident)
    content += build_files(incident)
    title = f"Incident {incident.number} · {incident.site_name}"
    return build_pdf(title, content, incident.timezone, now)
