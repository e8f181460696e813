"""The text of a checkpoint's QR code: `chk:<siteId>:<checkpointId>:<secret6>`."""

import hashlib
import re
import secrets
import string
from dataclasses import dataclass
from uuid import UUID

from night_patrol.checkpoints.models import Checkpoint

SECRET_ALPHABET = string.ascii_letters + string.digits
SECRET_LENGTH = 6
UUID_PATTERN = r"[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}"
PAYLOAD_PATTERN = re.compile(
    rf"chk:({UUID_PATTERN}):({UUID_PATTERN}):([A-Za-z0-9]{{{SECRET_LENGTH}}})"
)


@dataclass(frozen=True)
class QrPayload:
    site_id: UUID
    checkpoint_id: UUID
    secret: str


def generate_secret() -> str:
    return "".join(secrets.choice(SECRET_ALPHABET) for _ in range(SECRET_LENGTH))


def format_qr_payload(checkpoint: Checkpoint) -> str:
    return f"chk:{checkpoint.site_id}:{checkpoint.id}:{checkpoint.secret}"


def hash_qr_payload(checkpoint: Checkpoint) -> str:
    return hashlib.sha256(format_qr_payload(checkpoint).encode()).hexdigest()


def parse_qr_payload(text: str) -> QrPayload | None:
    match = PAYLOAD_PATTERN.fullmatch(text.strip())
    return QrPayload(UUID(match[1]), UUID(match[2]), match[3]) if match else None
