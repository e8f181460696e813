"""Reports in each status, with the sample files in dev/media."""

from dataclasses import dataclass, replace
from datetime import timedelta
from uuid import uuid4

from dev.databases import PROJECT_DIRECTORY
from dev.demo_data.nights import DemoShift
from dev.demo_data.sites import DemoFirm
from night_patrol.attachments.inspection import inspect_file
from night_patrol.attachments.models import Attachment, AttachmentKind
from night_patrol.attachments.schemas import AttachmentDeclaration
from night_patrol.attachments.service import persist_file
from night_patrol.attachments.storage import IncomingFile
from night_patrol.core.context import Transaction
from night_patrol.incidents.models import IncidentCategory, IncidentSeverity, IncidentStatus
from night_patrol.incidents.schemas import IncidentCreate
from night_patrol.incidents.service import apply_status, create_incident

SAMPLE_DIRECTORY = PROJECT_DIRECTORY / "dev" / "media"
SAMPLE_PATHS = {
    AttachmentKind.AUDIO: SAMPLE_DIRECTORY / "audio-20s.m4a",
    AttachmentKind.VIDEO: SAMPLE_DIRECTORY / "video-h264-8s.mp4",
    AttachmentKind.PHOTO: SAMPLE_DIRECTORY / "photo.jpg",
    AttachmentKind.IMAGE_SIGNATURE: SAMPLE_DIRECTORY / "signature.png",
}
STATUS_INTERVAL = timedelta(minutes=14)


@dataclass(frozen=True)
class DemoReport:
    site_name: str
    # 0 is last night.
    night_index: int
    # The report is made at this scan's time and position.
    scan_index: int
    category: IncidentCategory
    severity: IncidentSeverity
    title: str
    description: str
    kinds: tuple[AttachmentKind, ...]
    status: IncidentStatus
    closing_note: str | None = None


# Oldest first, so that their numbers ascend.
REPORTS = [
    DemoReport(
        site_name="Harbour Yard",
        night_index=2,
        scan_index=11,
        category=IncidentCategory.FIRE,
        severity=IncidentSeverity.HIGH,
        title="Smoke near the fuel store",
        description="A bin was smouldering 5 m from the store. Put out with the extinguisher.",
        kinds=(AttachmentKind.PHOTO, AttachmentKind.AUDIO, AttachmentKind.IMAGE_SIGNATURE),
        status=IncidentStatus.CLOSED,
        closing_note="A contractor's cigarette. The bin is moved and the extinguisher replaced.",
    ),
    DemoReport(
        site_name="Harbour Yard",
        night_index=0,
        scan_index=5,
        category=IncidentCategory.THEFT,
        severity=IncidentSeverity.LOW,
        title="Pallet missing",
        description="Bay 3 has five pallets. The handover sheet says six.",
        kinds=(AttachmentKind.PHOTO,),
        status=IncidentStatus.SUBMITTED,
    ),
    DemoReport(
        site_name="Harbour Yard",
        night_index=0,
        scan_index=18,
        category=IncidentCategory.DAMAGE,
        severity=IncidentSeverity.MEDIUM,
        title="Broken lock on gate 2",
        description="Padlock cut and left on the ground. Gate closed, nobody seen nearby.",
        kinds=tuple(AttachmentKind),
        status=IncidentStatus.UNDER_REVIEW,
    ),
    DemoReport(
        site_name="Mill Court",
        night_index=0,
        scan_index=6,
        category=IncidentCategory.TRESPASS,
        severity=IncidentSeverity.HIGH,
        title="Person on the roof",
        description="One adult in a dark jacket. Left by the fire escape when challenged.",
        kinds=(AttachmentKind.VIDEO, AttachmentKind.IMAGE_SIGNATURE),
        status=IncidentStatus.SUBMITTED,
    ),
]


async def seed_incidents(
    transaction: Transaction, firm: DemoFirm, demo_shifts: list[DemoShift]
) -> None:
    for report in REPORTS:
        site_id = firm.sites[report.site_name].id
        site_shifts = [item for item in demo_shifts if item.shift.site_id == site_id]
        await seed_report(transaction, firm, site_shifts[report.night_index], report)


async def seed_report(
    transaction: Transaction, firm: DemoFirm, demo_shift: DemoShift, report: DemoReport
) -> None:
    scan = demo_shift.scans[report.scan_index]
    request = IncidentCreate(
        id=uuid4(),
        site_id=scan.site_id,
        shift_id=scan.shift_id,
        category=report.category,
        severity=report.severity,
        title=report.title,
        description=report.description,
        lat=scan.lat,
        lng=scan.lng,
        occurred_at=scan.scanned_at,
        attachments=[
            AttachmentDeclaration(id=uuid4(), kind=kind, mime="*/*", size_bytes=0)
            for kind in report.kinds
        ],
    )
    transaction = replace(transaction, now=scan.scanned_at + timedelta(minutes=4))
    incident, _ = await create_incident(transaction, scan.guard_id, request)
    for declaration in request.attachments:
        attachment = await transaction.session.get_one(Attachment, declaration.id)
        store_sample(transaction, attachment)

    statuses = list(IncidentStatus)
    for status in statuses[1 : statuses.index(report.status) + 1]:
        transaction = replace(transaction, now=transaction.now + STATUS_INTERVAL)
        note = report.closing_note if status == IncidentStatus.CLOSED else None
        apply_status(transaction, incident, status, firm.users["daniel"].id, note)


def store_sample(transaction: Transaction, attachment: Attachment) -> None:
    file = IncomingFile(transaction.settings.media_directory)
    file.write_chunk(SAMPLE_PATHS[attachment.kind].read_bytes())
    file.sync_to_disk()
    persist_file(attachment, file, inspect_file(file.path, attachment.kind))
    file.remove_temporary_file()
