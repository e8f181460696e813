from datetime import datetime
from functools import cache
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field

from night_patrol.core.schemas import AdminRecordCreate, ApiModel, UpdateModel, constrain_line
from night_patrol.sites.models import MAX_SITE_NAME_LENGTH


@cache
def get_timezone_names() -> set[str]:
    # The tz database's two placeholders are unknown to a phone.
    return available_timezones() - {"Factory", "localtime"}


def validate_timezone(name: str) -> str:
    if name not in get_timezone_names():
        raise ValueError(f"{name!r} is not an IANA time zone such as 'Europe/London'")
    return name


SiteName = Annotated[str, constrain_line(MAX_SITE_NAME_LENGTH)]
Timezone = Annotated[str, constrain_line(64), AfterValidator(validate_timezone)]
RoundIntervalMinutes = Annotated[int, Field(ge=15, le=720)]


class SiteCreate(AdminRecordCreate):
    name: SiteName
    timezone: Timezone
    round_interval_minutes: RoundIntervalMinutes | None = None


class SiteUpdate(UpdateModel):
    name: SiteName = ""
    timezone: Timezone = ""
    round_interval_minutes: RoundIntervalMinutes | None = None


class SiteContact(ApiModel):
    id: UUID
    name: str
    phone: str


class SiteResponse(ApiModel):
    id: UUID
    name: str
    timezone: str
    round_interval_minutes: int | None
    created_at: datetime
    admin_ids: list[UUID] = []
    secretary_ids: list[UUID] = []
    guard_ids: list[UUID] = []
    # The active admins who saved a phone number, longest-serving first.
    admin_contacts: list[SiteContact] = []
