from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from night_patrol.core.schemas import ApiModel, constrain_text
from night_patrol.deletion_requests.models import MAX_REASON_LENGTH, DeletionState
from night_patrol.users.models import Role


class DeletionRejection(ApiModel):
    reason: Annotated[str, constrain_text(MAX_REASON_LENGTH, min_length=1)] | None = None


class Requester(ApiModel):
    name: str
    role: Role


class DeletionRequestResponse(ApiModel):
    id: UUID
    user_id: UUID
    user: Requester
    requested_at: datetime
    due_at: datetime
    state: DeletionState
    handled_by: UUID | None
    rejection_reason: str | None


class AccountIds(ApiModel):
    user_ids: list[UUID] = Field(max_length=1000)
