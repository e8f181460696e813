from typing import Annotated
from uuid import UUID

from pydantic import Field

from night_patrol.attachments.models import AttachmentKind, UploadState
from night_patrol.core.schemas import ApiModel, constrain_line


class AttachmentDeclaration(ApiModel):
    """A file that the phone uploads after the report is accepted."""

    id: UUID
    kind: AttachmentKind
    mime: Annotated[str, constrain_line(100)]
    size_bytes: Annotated[int, Field(ge=0)]
    duration_s: Annotated[float, Field(ge=0)] | None = None


class AttachmentResponse(ApiModel):
    id: UUID
    incident_id: UUID
    kind: AttachmentKind
    mime: str
    size_bytes: int
    duration_s: float | None
    upload_state: UploadState
    failure_code: str | None = Field(description="The errorCode with which the file was refused")
    file_key: str | None
    sha256: str | None
    url: str | None = Field(
        default=None,
        description="Set in an incident once the file is stored. Relative to the API root, valid"
        " for the caller for at least 10 minutes",
    )
