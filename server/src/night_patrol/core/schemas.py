"""The base model and the field types that several features' requests share."""

from datetime import UTC, date, datetime
from typing import Annotated, Self
from uuid import UUID, uuid4

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    StringConstraints,
    model_validator,
)
from pydantic.alias_generators import to_camel

# PostgreSQL text cannot hold NUL. A line also excludes the other control characters.
SINGLE_LINE_PATTERN = r"^[^\x00-\x08\x0a-\x1f\x7f\x85\u2028\u2029]*$"
MULTILINE_PATTERN = r"^[^\x00]*$"

MIN_YEAR = 1970
MAX_YEAR = 2200


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        allow_inf_nan=False,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
        serialize_by_alias=True,
        validate_by_name=True,
    )


class UpdateModel(ApiModel):
    """A PATCH body. An omitted field keeps its stored value; null clears a nullable one."""

    def apply_changes(self, record: object) -> None:
        for field_name in self.model_fields_set:
            setattr(record, field_name, getattr(self, field_name))


def constrain_line(max_length: int, min_length: int = 1) -> StringConstraints:
    return StringConstraints(
        strip_whitespace=True,
        min_length=min_length,
        max_length=max_length,
        pattern=SINGLE_LINE_PATTERN,
    )


def constrain_text(max_length: int, min_length: int = 0) -> StringConstraints:
    return StringConstraints(
        strip_whitespace=True,
        min_length=min_length,
        max_length=max_length,
        pattern=MULTILINE_PATTERN,
    )


def validate_year(value: date) -> date:
    """Keeps date arithmetic inside the range that Python and PostgreSQL share."""
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"year must be between {MIN_YEAR} and {MAX_YEAR}")
    return value


def convert_to_utc(value: datetime) -> datetime:
    return value.astimezone(UTC)


Timestamp = Annotated[AwareDatetime, AfterValidator(validate_year), AfterValidator(convert_to_utc)]
Night = Annotated[date, AfterValidator(validate_year)]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
AccuracyMeters = Annotated[float, Field(ge=0)]


class GuardRecordCreate(ApiModel):
    """A guard's write. The phone generates `id`, so a retry stores nothing twice."""

    id: UUID
    offline: bool = False


class AdminRecordCreate(ApiModel):
    """An admin's write. The form can be edited between attempts, so a replay stores its fields."""

    id: UUID = Field(default_factory=uuid4, description="The same for every attempt of one form")


class Positioned(ApiModel):
    """Both coordinates, or neither when the phone has never had a fix."""

    lat: Latitude | None = None
    lng: Longitude | None = None

    @model_validator(mode="after")
    def validate_whole_position(self) -> Self:
        is_one_omitted = len({"lat", "lng"} & self.model_fields_set) == 1
        if is_one_omitted or (self.lat is None) != (self.lng is None):
            raise ValueError("lat and lng must both be numbers, both be null or both be omitted")
        return self
