from typing import Annotated

from pydantic import Field

from night_patrol.core.schemas import MULTILINE_PATTERN, ApiModel, constrain_line
from night_patrol.users.schemas import Email

MIN_PASSWORD_LENGTH = 10
MAX_PASSWORD_LENGTH = 128

Password = Annotated[str, Field(max_length=MAX_PASSWORD_LENGTH, pattern=MULTILINE_PATTERN)]
NewPassword = Annotated[Password, Field(min_length=MIN_PASSWORD_LENGTH)]


class LoginRequest(ApiModel):
    email: Email
    password: Password


class RefreshRequest(ApiModel):
    refresh_token: Annotated[str, constrain_line(200)]


class PasswordChange(ApiModel):
    current_password: Password
    new_password: NewPassword


class PasswordResetRequest(ApiModel):
    email: Email


class PasswordResetConfirmation(ApiModel):
    email: Email
    verification_code: Annotated[str, constrain_line(40)]
    password: NewPassword


class TokenPair(ApiModel):
    access_token: str
    refresh_token: str
