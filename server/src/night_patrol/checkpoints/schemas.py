from typing import Annotated
from uuid import UUID

from pydantic import Field

from night_patrol.checkpoints.models import MAX_CHECKPOINT_NAME_LENGTH, MAX_INSTRUCTIONS_LENGTH
from night_patrol.core.schemas import (
    AdminRecordCreate,
    ApiModel,
    Positioned,
    UpdateModel,
    constrain_line,
    constrain_text,
)

CheckpointName = Annotated[str, constrain_line(MAX_CHECKPOINT_NAME_LENGTH)]
Instructions = Annotated[str, constrain_text(MAX_INSTRUCTIONS_LENGTH)]
Order = Annotated[int, Field(ge=0, le=9999)]


class CheckpointCreate(AdminRecordCreate, Positioned):
    name: CheckpointName
    order: Order | None = None
    active: bool = True
    instructions: Instructions | None = None


class CheckpointUpdate(UpdateModel, Positioned):
    name: CheckpointName = ""
    order: Order = 0
    active: bool = True
    instructions: Instructions | None = None


class CheckpointResponse(ApiModel):
    id: UUID
    site_id: UUID
    name: str
    order: int
    active: bool
    instructions: str | None
    lat: float | None
    lng: float | None
    qr_payload: str | None = Field(default=None, description="For admins only")
    qr_payload_sha256: str | None = Field(default=None, description="For guards only")
