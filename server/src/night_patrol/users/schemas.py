import enum
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated
from uuid import UUID

from email_validator import validate_email
from pydantic import AfterValidator, Field, StringConstraints

from night_patrol.core.schemas import AdminRecordCreate, ApiModel, UpdateModel, constrain_line
from night_patrol.users.models import (
    MAX_EMAIL_LENGTH,
    MAX_PHONE_LENGTH,
    MAX_USER_NAME_LENGTH,
    Role,
)

MAX_SITES_PER_REQUEST = 1000


def validate_email_syntax(email: str) -> str:
    # test_environment skips the DNS lookup and allows .test domains.
    validate_email(email, test_environment=True)
    return email


Email = Annotated[str, constrain_line(MAX_EMAIL_LENGTH), AfterValidator(str.lower)]
ValidEmail = Annotated[Email, AfterValidator(validate_email_syntax)]
UserName = Annotated[str, constrain_line(MAX_USER_NAME_LENGTH)]
Phone = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True,
        max_length=MAX_PHONE_LENGTH,
        pattern=r"^\(?\+?(?:[ ().\-]*[0-9]){3,}[ ().\-]*$",
    ),
]
SiteIds = Annotated[list[UUID], Field(max_length=MAX_SITES_PER_REQUEST)]


class UserResponse(ApiModel):
    id: UUID
    email: str
    name: str
    phone: str | None
    role: Role
    site_ids: list[UUID] = []
    active: bool
    invitation_pending: bool
    created_at: datetime


class InvitationResponse(UserResponse):
    verification_code: str | None = Field(
        description="Null unless the caller administers all of the user's sites"
    )


class UserDetailResponse(UserResponse):
    has_other_sites: bool = Field(
        description="Belongs to a site that the caller does not administer"
    )
    has_open_invitation: bool
    has_pending_media: bool
    is_on_shift: bool


class UserStatus(enum.StrEnum):
    ACTIVE = "active"
    INVITED = "invited"
    DEACTIVATED = "deactivated"


@dataclass(frozen=True)
class UserFilter:
    site_id: UUID | None
    role: Role | None
    status: UserStatus | None
    search: str


class UserInvite(AdminRecordCreate):
    email: ValidEmail
    name: UserName
    role: Role
    site_ids: SiteIds


class UserUpdate(UpdateModel):
    active: bool = True
    site_ids: SiteIds = []


class ProfileUpdate(UpdateModel):
    name: UserName = ""
    phone: Phone | None = None
    push_token: Annotated[str, constrain_line(200)] | None = None
