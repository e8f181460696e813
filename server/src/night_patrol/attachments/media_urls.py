"""Signed URLs, because the phone's image and audio players send no Authorization header."""

from datetime import datetime
from uuid import UUID

import jwt

from night_patrol.attachments.models import Attachment, UploadState
from night_patrol.attachments.schemas import AttachmentResponse
from night_patrol.auth.caller import Caller
from night_patrol.auth.tokens import (
    ALGORITHM,
    AccessClaims,
    UnauthenticatedError,
    load_signing_key,
)
from night_patrol.core.context import Transaction
from night_patrol.core.settings import Settings

# A URL stays the same for one period, so a refetch reloads no image, and expires after the next.
PERIOD_SECONDS = 600


def build_audience(attachment_id: UUID) -> str:
    """Ties a token to one file. A token with an audience is refused as an access token."""
    return f"attachment:{attachment_id}"


def build_attachment_response(
    transaction: Transaction, caller: Caller, attachment: Attachment
) -> AttachmentResponse:
    response = AttachmentResponse.model_validate(attachment)
    if attachment.upload_state == UploadState.DONE:
        period_index = int(transaction.now.timestamp()) // PERIOD_SECONDS
        claims = {
            "aud": build_audience(attachment.id),
            "sub": str(caller.id),
            "sid": str(caller.session_id),
            "exp": (period_index + 2) * PERIOD_SECONDS,
        }
        token = jwt.encode(claims, load_signing_key(transaction.settings), ALGORITHM)
        response.url = f"/attachments/{attachment.id}/content?token={token}"
    return response


def decode_media_token(
    token: str, attachment_id: UUID, settings: Settings, now: datetime
) -> AccessClaims:
    try:
        claims = jwt.decode(
            token,
            load_signing_key(settings),
            algorithms=[ALGORITHM],
            audience=build_audience(attachment_id),
            options={"verify_exp": False},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError(f"token is not valid for attachment {attachment_id}") from error
    if claims["exp"] <= now.timestamp():
        raise UnauthenticatedError("token has expired; read the incident again for a new url")
    return AccessClaims(user_id=UUID(claims["sub"]), session_id=UUID(claims["sid"]))
