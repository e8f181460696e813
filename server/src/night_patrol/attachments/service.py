"""An upload takes minutes, so each step here opens its own short transaction."""

from uuid import UUID

from anyio import CapacityLimiter, to_thread
from fastapi import Request
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from night_patrol.attachments.inspection import MediaProperties, inspect_file
from night_patrol.attachments.limits import FileRefusedError
from night_patrol.attachments.models import Attachment, UploadState
from night_patrol.attachments.storage import IncomingFile, build_file_key
from night_patrol.attachments.upload_form import UploadForm
from night_patrol.core.context import AppContext
from night_patrol.core.errors import ApiError, NotFoundError
from night_patrol.incidents.models import Incident
from night_patrol.incidents.service import push_incident_change

# Bounds the memory and CPU time that decoders take from other requests.
inspection_limiter = CapacityLimiter(2)


async def receive_upload(context: AppContext, incident: Incident, request: Request) -> Attachment:
    file = await to_thread.run_sync(IncomingFile, context.settings.media_directory)
    form = UploadForm(file)
    try:
        attachment_id = await form.read_request(request)
        return await store_file(context, incident, attachment_id, file)
    except FileRefusedError as error:
        if form.attachment_id:
            await record_refusal(context, incident, form.attachment_id, error.error_code)
        raise
    finally:
        await to_thread.run_sync(file.remove_temporary_file)


async def store_file(
    context: AppContext, incident: Incident, attachment_id: UUID, file: IncomingFile
) -> Attachment:
    async with context.begin_transaction() as transaction:
        attachment = await lock_attachment(transaction.session, incident.id, attachment_id)
    if check_replay(attachment, file):
        return attachment

    await to_thread.run_sync(file.sync_to_disk)
    properties = await to_thread.run_sync(
        inspect_file, file.path, attachment.kind, limiter=inspection_limiter
    )

    async with context.begin_transaction() as transaction:
        attachment = await lock_attachment(transaction.session, incident.id, attachment_id)
        # A concurrent attempt may have finished during the inspection.
        if check_replay(attachment, file):
            return attachment
        await to_thread.run_sync(persist_file, attachment, file, properties)
        await push_incident_change(transaction, incident)
    return attachment


def persist_file(attachment: Attachment, file: IncomingFile, properties: MediaProperties) -> None:
    """Move `file` to its permanent name, which blocks, and describe it in `attachment`."""
    attachment.file_key = build_file_key(attachment.id)
    file.move_to_key(attachment.file_key)
    attachment.upload_state = UploadState.DONE
    attachment.failure_code = None
    attachment.mime = properties.mime
    attachment.duration_s = properties.duration_s
    attachment.size_bytes = file.size_bytes
    attachment.sha256 = file.sha256


def check_replay(attachment: Attachment, file: IncomingFile) -> bool:
    """Whether `file` is already stored. Raise when a different file is."""
    if attachment.upload_state != UploadState.DONE:
        return False
    if attachment.sha256 != file.sha256:
        message = f"{attachment.kind} {attachment.id} is stored and cannot be replaced"
        raise ApiError(409, "attachment_locked", message)
    return True


async def record_refusal(
    context: AppContext, incident: Incident, attachment_id: UUID, error_code: str
) -> None:
    async with context.begin_transaction() as transaction:
        attachment = await lock_attachment(transaction.session, incident.id, attachment_id)
        if attachment.upload_state != UploadState.DONE:
            attachment.upload_state = UploadState.FAILED
            attachment.failure_code = error_code
            await push_incident_change(transaction, incident)


async def lock_attachment(
    session: AsyncSession, incident_id: UUID, attachment_id: UUID
) -> Attachment:
    attachment = await session.scalar(
        select(Attachment)
        .where(Attachment.id == attachment_id, Attachment.incident_id == incident_id)
        .with_for_update()
    )
    if not attachment:
        raise NotFoundError("declared attachment", attachment_id)
    return attachment
